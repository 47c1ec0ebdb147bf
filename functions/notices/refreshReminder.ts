import { isReadyToClaim, stillClaiming } from '@/lib/bills/claims';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { billReminder } from '@/lib/ledger/notices';
import { debtsOfBill } from '@/lib/ledger/refs';
import type { Parcel } from '@/lib/notices/delivery';
import type { ReminderSubject, Notice } from '@/lib/notices/notice';
import { isUpcoming, turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { membersByAnswer } from '@/lib/plans/ballot';
import { noticeOf } from '@/lib/plans/news';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { takesBallots, voterIdsOf } from '@/lib/plans/voting';
import type { Instant } from '@/lib/time';
import type { Reader } from '../core/store';
import { heldBy } from '../ledger/debts';

/** Null for someone who no longer needs reminding. */
type ReminderFor = (uid: string) => Notice | null;

const nobody: ReminderFor = () => null;

const toEach =
  (uids: string[], notice: Notice): ReminderFor =>
  (uid) =>
    uids.includes(uid) ? notice : null;

async function remindersNow(
  reader: Reader,
  now: Instant,
  awaited: ReminderSubject,
  earlier: Notice,
): Promise<ReminderFor> {
  if ('billId' in awaited) {
    const bill = await reader.get(billDoc(awaited.billId));
    if (!bill) return nobody;
    if (awaited.what === 'debts') {
      const debts = await reader.list(debtsOfBill(bill.id));
      return (uid) => billReminder(bill, uid, heldBy(uid, debts));
    }
    if (bill.state !== 'draft' || !isReadyToClaim(bill)) return nobody;
    const claims = await reader.list(claimsOf(bill.id));
    return toEach(stillClaiming(bill, claims), earlier);
  }

  const [group, plan] = await Promise.all([
    reader.get(groupDoc(awaited.groupId)),
    reader.get(planDoc(awaited)),
  ]);
  if (!group || !plan) return nobody;
  if (awaited.what === 'votes') {
    if (!takesBallots(plan, now)) return nobody;
    const ballots = await reader.list(ballotsOf(awaited));
    const { waiting } = membersByAnswer(plan, ballots, voterIdsOf(group));
    return toEach(waiting, noticeOf('voteReminder', plan));
  }
  if (!isUpcoming(plan) || plan.decision.startsAt <= now) return nobody;
  const rsvps = await reader.list(rsvpsOf(awaited));
  const { pendingIds } = turnoutOf(plan, rsvps, voterIdsOf(group));
  return toEach(pendingIds, noticeOf('rsvpReminder', plan));
}

/** A reminder that has waited, in this morning's words, and only for those who are still awaited. */
export async function refreshReminder(
  reader: Reader,
  now: Instant,
  parcel: Parcel,
): Promise<Parcel> {
  if ('mail' in parcel || !parcel.notice.awaited) return parcel;
  const { notice, targets } = parcel;
  const reminderFor = await remindersNow(
    reader,
    now,
    parcel.notice.awaited,
    notice,
  );
  return {
    notice,
    targets: targets.flatMap((target) => {
      const own = reminderFor(target.uid);
      return own ? { ...target, notice: own } : [];
    }),
  };
}
