import { useRef, useSyncExternalStore } from 'react';
import type { QueueState } from '@/services/data/queue';
import { useSession } from './useSession';

/** Some of the queue's changes. It draws again only when those differ. */
export function useQueue<T>(select: (state: QueueState) => T[]): T[] {
  const { state } = useSession().queue;
  const last = useRef<T[]>([]);
  return useSyncExternalStore(state.subscribe, () => {
    const next = select(state.get());
    const same =
      next.length === last.current.length &&
      next.every((change, index) => change === last.current[index]);
    return same ? last.current : (last.current = next);
  });
}
