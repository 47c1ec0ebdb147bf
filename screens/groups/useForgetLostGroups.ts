import { useEffect } from 'react';
import { useLive } from '@/hooks/useLive';
import { useLiveAll } from '@/hooks/useLiveAll';
import { useSavedState } from '@/hooks/useSavedState';
import { useSession } from '@/hooks/useSession';
import { readsLostWith } from '@/lib/groups/lostReads';
import { groupsOf } from '@/lib/groups/refs';
import { openPlansOf } from '@/lib/plans/refs';
import { useRecheckGroups } from './useRecheckGroups';

/** One's groups as the server has them. Undefined until it has said. */
function useConfirmedGroups(uid: string) {
  const groups = useLive(groupsOf(uid));
  // Home reads these plans anyway.
  const plans = useLiveAll(
    (groups.data ?? []).map(({ id }) => openPlansOf(id)),
  );
  useRecheckGroups(plans.some(({ status }) => status === 'denied'));
  return groups.fresh ? groups.data : undefined;
}

/**
 * When a group drops off one's list, even while the app was closed, shuts its
 * open screens and erases its saved copy. The rules alone stop only new data.
 */
export function useForgetLostGroups(): void {
  const { uid, reads } = useSession();
  const current = useConfirmedGroups(uid);
  const [knownIds, setKnownIds] = useSavedState<string[]>('groupIds');

  useEffect(() => {
    if (!current || knownIds === undefined) return;
    const ids = current.map(({ id }) => id);
    if (ids.join() === knownIds?.join()) return;
    const lostIds = (knownIds ?? []).filter((id) => !ids.includes(id));
    if (lostIds.length === 0) return setKnownIds(ids);
    void reads
      .copies()
      .then((copies) => reads.forget(readsLostWith(lostIds, uid, copies)))
      .then(() => setKnownIds(ids));
  }, [current, knownIds, setKnownIds, reads, uid]);
}
