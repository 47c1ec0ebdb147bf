import { useMemo, useRef, useSyncExternalStore } from 'react';
import type { Failure, QueuedChange } from '@/lib/queuedChange';
import type { DocRef } from '@/lib/refs';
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

/** The changes that were not saved: all of them, or those to one document and what lies under it. */
export function useFailedChanges(
  under?: DocRef<unknown>,
): (QueuedChange & Failure)[] {
  const { dismiss } = useSession().queue;
  const failed = useQueue(({ failed }) =>
    failed.filter(
      ({ path }) => !under || `${path}/`.startsWith(`${under.path}/`),
    ),
  );
  return useMemo(
    () => failed.map((each) => ({ ...each, dismiss: () => dismiss(each.id) })),
    [failed, dismiss],
  );
}
