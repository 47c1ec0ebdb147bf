import type { Bill } from '@/lib/bills/bill';
import {
  isReadyToClaim,
  stillClaiming,
  unseatedClaimers,
} from '@/lib/bills/claims';
import { withClaimers } from '@/lib/bills/diners';
import { checkLimit } from '@/lib/bills/limits';
import { claimsOf } from '@/lib/bills/refs';
import { billPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { sendReminder } from '../notices/remind';
import { draftRunBy, draftSeenBy } from './access';
import { storeBill } from './storeBill';

const withTold = (bill: WithId<Bill>, uids: string[]) => ({
  ...bill,
  toldIds: [...new Set([...bill.toldIds, ...uids])],
});

/** Tells each diner, once, that there are lines to claim. Returns the bill to store. */
export function callToClaim(tx: Tx, { uid, now }: Call, bill: WithId<Bill>) {
  if (!isReadyToClaim(bill)) return bill;
  const untold = stillClaiming(bill, []).filter(
    (id) => id !== uid && !bill.toldIds.includes(id),
  );
  if (untold.length > 0)
    notify(tx, now, untold, {
      kind: 'billActivity',
      title: 'The bill is ready',
      body: `${bill.title}: tap what you had.`,
      path: billPath(bill.id),
    });
  return withTold(bill, [uid, ...untold]);
}

export const readClock: Handler<'readClock'> = async (_input, { now }) => ({
  now,
});

export const seatClaimers: Handler<'seatClaimers'> = (
  { billId },
  { once, uid },
) =>
  once(async (tx) => {
    const { bill, group } = await draftSeenBy(tx, billId, uid);
    const claimers = unseatedClaimers(bill, await tx.list(claimsOf(billId)));
    if (claimers.length === 0) return;
    checkLimit('diners', bill.diners.length + 1);
    storeBill(tx, withTold(withClaimers(bill, claimers, group), claimers));
  });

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
