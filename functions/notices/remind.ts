import type { ReminderSubject, Notice } from '@/lib/notices/notice';
import type { Instant } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Tx } from '../core/store';
import { notify, reachable } from './notify';

type Reminder = {
  awaited: ReminderSubject;
  userIds: string[];
  notice: Notice;
};

/** Whoever asks, a reminder of one thing is sent at most once an hour. */
export async function spendReminder(
  tx: Tx,
  now: Instant,
  awaited: ReminderSubject,
) {
  const id = 'billId' in awaited ? awaited.billId : awaited.planId;
  const spend = await checkAllowance(tx, now, {
    key: `reminder:${awaited.what}:${id}`,
    perHour: 1,
    refusal: 'A reminder went out less than an hour ago. Give them a moment.',
  });
  spend();
}

/** Reads and then writes, so call it after the transaction's other reads. */
export async function sendReminder(
  tx: Tx,
  now: Instant,
  { awaited, userIds, notice }: Reminder,
): Promise<{ reminded: number }> {
  const readers = reachable(userIds);
  if (readers.length === 0) return { reminded: 0 };
  await spendReminder(tx, now, awaited);
  notify(tx, now, readers, { ...notice, awaited });
  return { reminded: readers.length };
}
