import {
  createContext,
  use,
  useEffect,
  useId,
  useSyncExternalStore,
} from 'react';
import { createSignal } from '@/lib/signal';

/** False inside a screen that another has covered, or on a tab that was left. */
export const InView = createContext(true);

/** The ids of the overlays in view, lowest first. Screen readers reach only the last. */
const overlays = createSignal<string[]>([]);

export const useTopOverlay = () =>
  useSyncExternalStore(overlays.subscribe, () => overlays.get().at(-1));

/** Puts an overlay on top whenever its screen comes into view. */
export function useOverlayLayer() {
  const id = useId();
  const inView = use(InView);
  useEffect(() => {
    if (!inView) return;
    overlays.set([...overlays.get(), id]);
    return () => overlays.set(overlays.get().filter((each) => each !== id));
  }, [id, inView]);
  const covered = useSyncExternalStore(overlays.subscribe, () =>
    overlays.get().slice(0, -1).includes(id),
  );
  return { id, inView, covered };
}
