import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useOverlayLayer, useTopOverlay } from './layers';

export type OverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

function Layer({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}) {
  return (
    <View collapsable={false} aria-hidden={covered} style={styles.fill}>
      {children}
    </View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const covered = !!useTopOverlay();
  return (
    <PortalProvider>
      <Layer covered={covered}>{children}</Layer>
    </PortalProvider>
  );
}

// Not a Modal: iOS cannot stack those, and they would show above toasts and the lock.
export function Overlay({ onClose, children }: OverlayProps) {
  const { id, inView, covered } = useOverlayLayer();
  // Android asks the newest listener first, so listening anew would jump the queue.
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!inView) return;
    // Or typing would go on in a field underneath.
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [inView]);

  // The host lists its portals without keys of its own.
  return (
    <Portal>
      <View
        key={id}
        onAccessibilityEscape={onClose}
        style={inView ? StyleSheet.absoluteFill : styles.away}
      >
        <Layer covered={covered}>{children}</Layer>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  away: { display: 'none' },
});
