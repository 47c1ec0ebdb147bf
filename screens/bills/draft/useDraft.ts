import { useMemo, useState } from 'react';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { useSteady } from '@/hooks/useSteady';
import {
  findDiner,
  mayActFor,
  runsBill,
  type Bill,
  type Claim,
  type Claims,
} from '@/lib/bills/bill';
import { claimsDoc } from '@/lib/bills/refs';
import { layTable } from '@/lib/bills/table';
import { groupsOf } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import { haptics } from '@/utils/haptics';
import { useBillChanges } from './useBillChanges';
import { useSeatedClaimers } from './useSeatedClaimers';
import { useServerTime } from './useServerTime';

/** A draft as this phone shows it, and what its user can do to it. */
export function useDraft(saved: WithId<Bill>, claims: WithId<Claims>[]) {
  const { uid } = useSession();
  const group =
    useLive(groupsOf(uid)).data?.find(({ id }) => id === saved.groupId) ?? null;
  const { write, pending } = useQueuedWrite(
    claimsDoc(saved.id, uid),
    'The bill was finalized before your claim arrived.',
  );
  const serverTime = useServerTime();
  const seated = useSeatedClaimers(saved, claims, { uid, group }, !pending);
  const { bill, change, changing } = useBillChanges(seated, { uid, group });
  const table = useMemo(() => layTable(bill, claims), [bill, claims]);

  const [chosenId, actFor] = useState(uid);
  const chosen = findDiner(bill, chosenId);
  const other =
    chosenId !== uid && mayActFor(bill, uid, chosen) ? chosen : undefined;
  const dinerId = other?.id ?? uid;

  function setClaim(lineId: string, claim: Claim) {
    haptics.tap();
    // My own ruling on this line is still on its way, so this must follow it there.
    const behindRuling =
      runsBill(bill, uid) &&
      bill.rulings.some(
        (ruling) =>
          ruling.lineId === lineId && ruling.revision > saved.revision,
      );
    if (other || behindRuling)
      void change({ kind: 'claim', lineId, dinerId, claim });
    else
      write({
        lines: {
          [lineId]: { claim, seen: saved.revision, madeAt: serverTime() },
        },
      });
  }

  return {
    uid,
    group,
    bill,
    claims,
    table,
    runs: runsBill(bill, uid),
    change: useSteady(change),
    /** Whose claims the lines show and take: mine, or `other`'s. */
    dinerId,
    other,
    actFor,
    setClaim: useSteady(setClaim),
    done: !!claims.find(({ id }) => id === uid)?.done,
    setDone: (done: boolean) => write({ done }),
    /** My queued claims, once they are slow to arrive. */
    pendingLines: useIsSlow(!!pending) ? (pending?.lines ?? {}) : null,
    /** The server has yet to hear something that this phone shows. */
    sending: changing || !!pending,
  };
}

export type Draft = ReturnType<typeof useDraft>;
