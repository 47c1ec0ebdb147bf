import { useMemo } from 'react';
import { applyPatch, type Patch } from '@/lib/patch';
import type { Failure } from '@/lib/queuedChange';
import type { DocRef } from '@/lib/refs';
import { useFailedChanges, useQueue } from './useQueue';
import { useSession } from './useSession';

/**
 * Changes one's own document through the queue. `pending` holds the fields that
 * the server has yet to confirm, or is null.
 */
export function useQueuedWrite<T extends { at: number }>(
  ref: DocRef<T>,
  ifRefused: string,
) {
  const session = useSession();
  const failed = useFailedChanges(ref);
  const waiting = useQueue((state) =>
    state.waiting
      .filter((change) => change.kind === 'write')
      .filter(({ path }) => path === ref.path),
  );

  const pending = useMemo(
    () =>
      waiting.length > 0
        ? (waiting
            .map(({ fields, at }) => ({ ...fields, at }))
            .reduce(applyPatch, {}) as Patch<T>)
        : null,
    [waiting],
  );

  function write(patch: Patch<Omit<T, 'at'>>) {
    if (Object.keys(patch).length > 0)
      void session.write(ref, patch, ifRefused);
  }

  // Nothing lies under an own document but its writes.
  const failures = failed as Failure[] as (Failure & { fields: Patch<T> })[];
  return { write, pending, failures };
}
