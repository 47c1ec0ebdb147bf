import { randomUUID } from 'node:crypto';
import type { Notice } from '@/lib/notices/notice';
import { inboxDoc } from '@/lib/notices/refs';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';

/** Written with the change that it tells of, so there is one notice or none. */
export function notify(
  tx: Tx,
  now: Instant,
  userIds: string[],
  notice: Notice,
): void {
  const noticeId = randomUUID();
  for (const uid of userIds)
    tx.set(inboxDoc(uid, noticeId), { ...notice, createdAt: now });
}
