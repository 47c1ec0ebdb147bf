import isEqual from 'fast-deep-equal';
import type { Bill, Claims } from '@/lib/bills/bill';
import { applyClaims, withClaimers } from '@/lib/bills/claims';
import { previewBill } from '@/lib/bills/preview';
import { claimsOf } from '@/lib/bills/refs';
import type { Shares } from '@/lib/bills/split';
import type { Group } from '@/lib/groups/group';
import { guestsAfter } from '@/lib/groups/guests';
import { groupDoc } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { postBill } from '../ledger/posting';
import { billRunBy, groupOfBill } from './access';
import { storeBill } from './storeBill';

export function sharesOrRefusal(bill: Bill, claims: WithId<Claims>[]): Shares {
  const { shares, blockers } = previewBill(bill, applyClaims(bill, claims));
  return shares ?? refuse('failed-precondition', blockers);
}

export async function makeFinal(
  tx: Tx,
  { uid, now }: Pick<Call, 'uid' | 'now'>,
  bill: WithId<Bill>,
  shares: Shares,
  group: WithId<Group> | null,
) {
  // The revision stays, so that the claims are read ever after as they were just now.
  const posted = await postBill(tx, { uid, now }, bill, shares);
  // Finalizing vouches for everyone who holds a seat.
  storeBill(
    tx,
    posted.state === 'final' ? { ...posted, heldBackIds: undefined } : posted,
  );
  const guests = group && !bill.finalizedAt && guestsAfter(group, bill);
  if (guests && !isEqual(guests, group.guests))
    tx.update(groupDoc(group.id), { guests });
}

export const finalizeBill: Handler<'finalizeBill'> = (
  { billId, revision, shares },
  { once, uid, now },
) =>
  once(async (tx) => {
    const stored = await billRunBy(tx, billId, uid);
    if (stored.revision !== revision)
      refuse(
        'aborted',
        'The bill changed after that preview. Check the new shares.',
      );

    const [claims, group] = await Promise.all([
      tx.list(claimsOf(billId)),
      groupOfBill(tx, stored),
    ]);
    const isDraft = stored.state === 'draft';
    const bill = isDraft ? withClaimers(stored, claims, group) : stored;
    const current = sharesOrRefusal(bill, claims);
    if (!isEqual(current, shares))
      refuse(
        'aborted',
        'Claims changed after that preview. Check the new shares.',
      );
    // A second tap on the same preview changes nothing.
    if (!isDraft) return;
    const groupName = group?.name ?? bill.groupName;
    await makeFinal(tx, { uid, now }, { ...bill, groupName }, current, group);
  });
