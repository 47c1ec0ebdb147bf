import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Loadable } from '@/lib/loadable';
import type { Contents, Ref } from '@/lib/refs';
import { LOADING, type LiveState } from '@/services/data/liveReads';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

export type Live<T> = Loadable<T> & { fresh?: boolean };

/**
 * Follows a document or query: the device's saved copy first, then the server,
 * always with one's own queued changes laid over it. Null waits.
 */
export function useLive<R extends Ref>(wanted: R | null): Live<Contents<R>> {
  const { reads } = useSession();
  const online = useOnline();
  const key = JSON.stringify(wanted);
  const ref = useMemo(() => JSON.parse(key) as R | null, [key]);

  const state = useSyncExternalStore(
    useCallback(
      (notify) => (ref ? reads.watch(ref, notify) : () => {}),
      [reads, ref],
    ),
    () => (ref ? reads.state(ref) : LOADING) as LiveState<Contents<R>>,
  );

  return useMemo(() => {
    const retry = () => ref && reads.retry(ref);
    return state.status === 'loading' && !online
      ? { status: 'offline', retry }
      : { ...state, retry };
  }, [state, online, reads, ref]);
}

/** Keeps a read live and saved for later, without redrawing when it changes. */
export function usePrefetch(wanted: Ref | null): void {
  const { reads } = useSession();
  const key = wanted && JSON.stringify(wanted);
  useEffect(
    () => (key ? reads.watch(JSON.parse(key), () => {}) : undefined),
    [reads, key],
  );
}
