import { use, useEffect, useRef, useSyncExternalStore } from 'react';
import {
  Keyboard,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import { createSignal } from '@/lib/signal';
import { space } from '@/theme';
import { InView } from './layers';

// Enough for a tab bar.
const LEAST_CLEARANCE = 96;
// What a toast and the status bar need, above a sheet.
const HEADROOM = 220;

/** The height of each footer and sheet that is in view. */
const obstacles = createSignal<{ current: number }[]>([]);

/** An `onLayout` that keeps toasts off a view, which stands `lift` above the bottom of the window. */
export function useAvoidedByToasts(lift = 0) {
  const inView = use(InView);
  const height = useRef(0);
  useEffect(() => {
    if (!inView) return;
    obstacles.set([...obstacles.get(), height]);
    return () =>
      obstacles.set(obstacles.get().filter((each) => each !== height));
  }, [inView]);
  return ({ nativeEvent }: LayoutChangeEvent) => {
    height.current = lift + nativeEvent.layout.height;
    obstacles.set([...obstacles.get()]);
  };
}

const keyboardHeight = () =>
  Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

/** How far up a toast sits. With no room above a sheet, it clears the sheet's footer. */
export function useToastClearance(): number {
  const highest = useWindowDimensions().height - HEADROOM;
  return useSyncExternalStore(obstacles.subscribe, () =>
    Math.max(
      LEAST_CLEARANCE,
      ...obstacles
        .get()
        .map(({ current }) => current + space.sm)
        .filter((clearance) => clearance + keyboardHeight() <= highest),
    ),
  );
}
