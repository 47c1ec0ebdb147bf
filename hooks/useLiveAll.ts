import { useMemo, useSyncExternalStore } from 'react';
import type { Loadable } from '@/lib/loadable';
import type { Contents, Ref } from '@/lib/refs';
import type { LiveState } from '@/services/data/liveReads';
import type { Session } from '@/services/session';
import { useOnline } from './useOnline';
import { useSession } from './useSession';

function followAll(reads: Session['reads'], refs: Ref[]) {
  let states: { ref: Ref; state: LiveState<unknown> }[] = [];
  return {
    subscribe(notify: () => void) {
      const stops = refs.map((ref) => reads.watch(ref, notify));
      return () => stops.forEach((stop) => stop());
    },
    // React needs the same array back for as long as nothing in it has changed.
    get() {
      const next = refs.map((ref) => ({ ref, state: reads.state(ref) }));
      if (next.some(({ state }, index) => state !== states[index]?.state))
        states = next;
      return states;
    },
  };
}

/** `useLive` for a list of refs whose length can change. */
export function useLiveAll<R extends Ref>(wanted: R[]) {
  const { reads } = useSession();
  const online = useOnline();
  const key = JSON.stringify(wanted);
  const all = useMemo(() => followAll(reads, JSON.parse(key)), [reads, key]);
  const states = useSyncExternalStore(all.subscribe, all.get);
  return useMemo(
    () =>
      states.map(({ ref, state }) => ({
        ...(state.status === 'loading' && !online
          ? { status: 'offline' }
          : state),
        retry: () => reads.retry(ref),
      })) as Loadable<Contents<R>>[],
    [states, online, reads],
  );
}
