import { useEffect } from 'react';
import { z } from 'zod/v3';
import { useLive } from '@/hooks/useLive';
import { useSavedState } from '@/hooks/useSavedState';
import { useSession } from '@/hooks/useSession';
import { readsLostWith } from '@/lib/groups/lostReads';
import { groupsOf } from '@/lib/groups/refs';

const idsSchema = z.array(z.string());

/**
 * When a group drops off one's list, even while the app was closed, shuts its
 * open screens and erases its saved copy. The rules alone stop only new data.
 */
export function useForgetLostGroups(): void {
  const { uid, reads } = useSession();
  const groups = useLive(groupsOf(uid));
  const current = groups.fresh ? groups.data : undefined;
  const [knownIds, setKnownIds] = useSavedState('groupIds', idsSchema);

  useEffect(() => {
    if (!current || knownIds === undefined) return;
    const ids = current.map(({ id }) => id);
    if (ids.join() === knownIds?.join()) return;
    const lostIds = (knownIds ?? []).filter((id) => !ids.includes(id));
    if (lostIds.length === 0) return setKnownIds(ids);
    void reads
      .forget(readsLostWith(lostIds, uid, reads.copies()))
      .then(() => setKnownIds(ids));
  }, [current, knownIds, setKnownIds, reads, uid]);
}
