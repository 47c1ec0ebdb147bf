import { Portal, PortalProvider } from '@gorhom/portal';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { createSignal } from '@/lib/signal';
import { InView } from './inView';

export type OverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

/** The ids of the overlays in view, lowest first. */
const stack = createSignal<string[]>([]);

/** Screen readers reach only the top layer. The screens are the layer with no id. */
function Layer({ id, children }: { id?: string; children: ReactNode }) {
  const ids = useSyncExternalStore(stack.subscribe, stack.get);
  return (
    <View
      collapsable={false}
      aria-hidden={ids.at(-1) !== id}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <PortalProvider>
      <Layer>{children}</Layer>
    </PortalProvider>
  );
}

// Not a Modal: iOS cannot stack those, and they would show above toasts and the lock.
export function Overlay({ onClose, children }: OverlayProps) {
  const id = useId();
  const inView = use(InView);
  // Android asks the newest listener first, so listening anew would jump the queue.
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!inView) return;
    // Or typing would go on in a field underneath.
    Keyboard.dismiss();
    stack.set([...stack.get(), id]);
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      stack.set(stack.get().filter((each) => each !== id));
    };
  }, [id, inView]);

  // The host lists its portals without keys of its own.
  return (
    <Portal>
      <View
        key={id}
        onAccessibilityEscape={onClose}
        style={inView ? StyleSheet.absoluteFill : styles.away}
      >
        <Layer id={id}>{children}</Layer>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  away: { display: 'none' },
});
