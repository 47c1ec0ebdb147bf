import { billTotal, type Bill } from '@/lib/bills/bill';
import {
  disagreements,
  isReadyToClaim,
  stillClaiming,
  withClaimers,
} from '@/lib/bills/claims';
import { claimsDoc, claimsOf } from '@/lib/bills/refs';
import { findSeat, seatHeldBy } from '@/lib/bills/seats';
import { listNames } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { mention } from '@/lib/notices/notice';
import { billPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { sendReminder } from '../notices/remind';
import { billAndGroup, draftRunBy } from './access';
import { storeBill } from './storeBill';

const WHAT_TO_DO = {
  own: 'Tap what you had',
  shared: 'Untick what you skipped',
};

const withNotified = (bill: WithId<Bill>, uids: string[]) => ({
  ...bill,
  notifiedIds: [...new Set([...bill.notifiedIds, ...uids])],
});

const nameOn = (bill: Bill, uid: string) =>
  mention(uid, seatHeldBy(bill, uid)?.name ?? 'The organizer');

const titleInGroup = ({ title, groupName }: Bill) =>
  groupName ? `${title} in ${groupName}` : title;

/** Tells each diner, once, that there are lines to claim. Returns the bill to store. */
export function askDinersToClaim(
  tx: Tx,
  { uid, now }: Call,
  bill: WithId<Bill>,
) {
  if (!isReadyToClaim(bill) || bill.unchecked) return bill;
  const unaware = stillClaiming(bill, []).filter(
    (id) => id !== uid && !bill.notifiedIds.includes(id),
  );
  if (unaware.length > 0)
    notify(tx, now, unaware, {
      kind: 'billNeedsYou',
      title: 'The bill is ready',
      body: `${nameOn(bill, uid)} added ${titleInGroup(bill)}, ${formatPesos(billTotal(bill))}. ${WHAT_TO_DO[bill.style]}.`,
      path: billPath(bill.id),
    });
  return withNotified(bill, [uid, ...unaware]);
}

/** Tells each diner whose own claim this revision has just replaced. Reads, then writes. */
export async function tellOverruled(
  tx: Tx,
  { uid, now }: Call,
  bill: WithId<Bill>,
) {
  const assignments = bill.assignments.filter(
    ({ revision }) => revision === bill.revision,
  );
  const uids = new Set(
    assignments.flatMap(({ dinerId }) => findSeat(bill, dinerId)?.uid ?? []),
  );
  const documents = await tx.getAll(
    [...uids].map((each) => claimsDoc(bill.id, each)),
  );
  for (const own of documents) {
    const lineIds = disagreements(
      { ...bill, assignments },
      own ? [own] : [],
    ).map(({ lineId }) => lineId);
    const labels = bill.lines
      .filter(({ id }) => lineIds.includes(id))
      .map(({ label }) => label);
    if (own && labels.length > 0)
      notify(tx, now, [own.id], {
        kind: 'billActivity',
        title: `${nameOn(bill, uid)} changed your claim`,
        body: `${listNames(labels, 3)}, on ${titleInGroup(bill)}. You can change it back.`,
        path: billPath(bill.id),
      });
  }
}

/** Makes diners of the members who have claimed a line, and takes off those who have dropped their last. */
export async function seatClaimers(tx: Tx, billId: string): Promise<void> {
  const { bill, group } = await billAndGroup(tx, billId);
  if (bill?.state !== 'draft') return;
  const claims = await tx.list(claimsOf(billId));
  const seated = withClaimers(bill, claims, group);
  if (seated !== bill)
    storeBill(
      tx,
      withNotified(
        seated,
        claims.map(({ id }) => id),
      ),
    );
}

export const remindClaims: Handler<'remindClaims'> = (
  { billId },
  { once, uid, now },
) =>
  once(async (tx) => {
    const bill = await draftRunBy(tx, billId, uid);
    if (!isReadyToClaim(bill))
      refuse('failed-precondition', 'This bill has no lines to claim.');
    const waiting = stillClaiming(bill, await tx.list(claimsOf(billId)));
    return sendReminder(tx, now, {
      awaited: { what: 'claims', billId },
      userIds: waiting.filter((id) => id !== uid),
      notice: {
        kind: 'reminder',
        title: 'The table is waiting for you',
        body: `${nameOn(bill, uid)} is finishing ${titleInGroup(bill)}. ${WHAT_TO_DO[bill.style]}, then say that you are done.`,
        path: billPath(billId),
      },
    });
  });
