import { useMemo, useSyncExternalStore } from 'react';
import { applyPatch, type Patch } from '@/lib/patch';
import type { DocRef } from '@/lib/refs';
import { toastProblem } from '@/utils/toasts';
import { useSession } from './useSession';

/**
 * Changes one's own document through the outbox. `pending` holds the fields
 * that the server has yet to confirm, or is null.
 */
export function useQueuedWrite<T extends { at: number }>(
  ref: DocRef<T>,
  ifRefused: string,
) {
  const { outbox, queue } = useSession();
  const changes = useSyncExternalStore(outbox.subscribe, outbox.changes);
  const pending = useMemo(() => {
    const own = changes.filter(({ path }) => path === ref.path);
    return own.length > 0
      ? (own.map(({ fields }) => fields).reduce(applyPatch, {}) as Patch<T>)
      : null;
  }, [changes, ref.path]);

  const write = (patch: Patch<Omit<T, 'at'>>) =>
    void queue(ref, patch, ifRefused).catch(() =>
      toastProblem(
        'This device is out of space. Keep the app open until your change is sent.',
      ),
    );

  return { write, pending };
}
