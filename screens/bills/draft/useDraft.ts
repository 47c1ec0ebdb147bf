import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import type { Bill, Claim, Claims } from '@/lib/bills/bill';
import { disagreements, withClaimers, writeClaim } from '@/lib/bills/claims';
import type { BillChange } from '@/lib/bills/fields';
import { claimsDoc } from '@/lib/bills/refs';
import {
  dinersOf,
  findDiner,
  mayActFor,
  runsBill,
  seatHeldBy,
} from '@/lib/bills/seats';
import { claimsByLine } from '@/lib/bills/table';
import { groupsOf } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import { haptics } from '@/utils/haptics';
import { useBillChanges } from './useBillChanges';

/** Chosen in place of a diner, it makes a tap give a line to all of them. */
export const EVERYONE = '*';

function linesNamedBy(change: BillChange): string[] {
  if (change.kind === 'claim') return [change.lineId];
  return change.kind === 'everyone' ? change.lineIds : [];
}

/** A draft as this phone shows it, and what its user can do to it. */
export function useDraft(saved: WithId<Bill>, claims: WithId<Claims>[]) {
  const { uid } = useSession();
  const group =
    useLive(groupsOf(uid)).data?.find(({ id }) => id === saved.groupId) ?? null;
  const own = useQueuedWrite(
    claimsDoc(saved.id, uid),
    'The bill was finalized before your claim arrived.',
  );
  // The server seats claimers too, a moment later.
  const seated = useMemo(
    () => withClaimers(saved, claims, group),
    [saved, claims, group],
  );
  const { bill, change, changing, failures } = useBillChanges(seated, {
    uid,
    group,
  });
  const runs = runsBill(bill, uid);
  const myId = seatHeldBy(bill, uid)?.id ?? uid;

  const [chosenId, claimFor] = useState(myId);
  const chosen = findDiner(bill, chosenId);
  const other =
    chosenId !== myId && mayActFor(bill, uid, chosen) ? chosen : undefined;
  const forEveryone = chosenId === EVERYONE && runs && bill.style === 'own';
  const dinerId = other?.id ?? myId;

  function setClaim(lineId: string, claim: Claim) {
    haptics.tap();
    // A change of mine to this line is still on its way, so this must follow it there.
    const isBehindChange =
      (bill.sharedAt[lineId] ?? 0) > saved.revision ||
      bill.assignments.some(
        (each) =>
          each.lineId === lineId &&
          each.dinerId === myId &&
          each.revision > saved.revision,
      );
    if (forEveryone)
      change({ kind: 'everyone', lineIds: [lineId], on: claim !== 0 });
    else if (other || isBehindChange)
      change({ kind: 'claim', lineId, dinerId, claim });
    else own.write({ lines: { [lineId]: writeClaim(claim, saved.revision) } });
  }

  return {
    uid,
    myId,
    group,
    bill,
    claims,
    runs,
    diners: useMemo(() => dinersOf(bill), [bill]),
    withClaims: useMemo(() => claimsByLine(bill), [bill]),
    /** The lines on which someone else's word has replaced mine. */
    overruled: disagreements(bill, claims).filter(
      ({ overruled }) => overruled === uid,
    ),
    change: useLatestCallback(change),
    /** Whose claims the lines show and take: mine, or `other`'s. */
    dinerId,
    other,
    forEveryone,
    claimFor,
    setClaim: useLatestCallback(setClaim),
    doneIds: claims.filter(({ done }) => done).map(({ id }) => id),
    setDone: (done: boolean) => own.write({ done }),
    /** My queued claims, once they are slow to arrive. */
    pendingLines: useIsSlow(!!own.pending || changing)
      ? (own.pending?.lines ?? {})
      : null,
    /** The server has yet to hear something that this phone shows. */
    sending: changing || !!own.pending,
    failures: [...own.failures, ...failures],
    failedLineIds: [
      ...own.failures.flatMap(({ fields }) => Object.keys(fields.lines ?? {})),
      ...failures.flatMap(({ input }) => input.changes).flatMap(linesNamedBy),
    ],
  };
}

export type Draft = ReturnType<typeof useDraft>;
