import type { Bill } from '@/lib/bills/bill';
import {
  isReadyToClaim,
  stillClaiming,
  withClaimers,
} from '@/lib/bills/claims';
import { claimsOf } from '@/lib/bills/refs';
import { billPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { sendReminder } from '../notices/remind';
import { billAndGroup, draftRunBy } from './access';
import { storeBill } from './storeBill';

const withNotified = (bill: WithId<Bill>, uids: string[]) => ({
  ...bill,
  notifiedIds: [...new Set([...bill.notifiedIds, ...uids])],
});

/** Tells each diner, once, that there are lines to claim. Returns the bill to store. */
export function callToClaim(tx: Tx, { uid, now }: Call, bill: WithId<Bill>) {
  if (!isReadyToClaim(bill) || bill.unchecked) return bill;
  const unaware = stillClaiming(bill, []).filter(
    (id) => id !== uid && !bill.notifiedIds.includes(id),
  );
  if (unaware.length > 0)
    notify(tx, now, unaware, {
      kind: 'billNeedsYou',
      title: 'The bill is ready',
      body: `${bill.title}: tap what you had.`,
      path: billPath(bill.id),
    });
  return withNotified(bill, [uid, ...unaware]);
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
      subject: `claims:${billId}`,
      userIds: waiting.filter((id) => id !== uid),
      notice: {
        kind: 'reminder',
        title: 'The table is waiting for you',
        body: `${bill.title}: tap what you had, then say that you are done.`,
        path: billPath(billId),
      },
    });
  });
