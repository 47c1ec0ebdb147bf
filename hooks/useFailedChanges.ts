import { useMemo } from 'react';
import type { Failure, QueuedChange } from '@/lib/queuedChange';
import type { DocRef } from '@/lib/refs';
import { useQueue } from './useQueue';
import { useSession } from './useSession';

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
