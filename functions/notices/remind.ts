import type { Notice } from '@/lib/notices/notice';
import type { Instant } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Tx } from '../core/store';
import { notify, reachable } from './notify';

type Reminder = {
  /** What is waited for, such as one plan's votes. Whoever asks, it is sent at most once an hour. */
  subject: string;
  userIds: string[];
  notice: Notice;
};

export async function spendReminder(tx: Tx, now: Instant, subject: string) {
  const spend = await checkAllowance(tx, now, {
    key: `reminder:${subject}`,
    perHour: 1,
    refusal: 'A reminder went out less than an hour ago. Give them a moment.',
  });
  spend();
}

/** Reads and then writes, so call it after the transaction's other reads. */
export async function sendReminder(
  tx: Tx,
  now: Instant,
  { subject, userIds, notice }: Reminder,
): Promise<{ reminded: number }> {
  const readers = reachable(userIds);
  if (readers.length === 0) return { reminded: 0 };
  await spendReminder(tx, now, subject);
  notify(tx, now, readers, notice);
  return { reminded: readers.length };
}
