import { randomUUID } from 'node:crypto';
import type { Mail } from '@/lib/gateways';
import { targetsOf, type Parcel } from '@/lib/notices/delivery';
import type { Notice } from '@/lib/notices/notice';
import { inboxDoc } from '@/lib/notices/refs';
import { DAY, type Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { deliveryDoc } from './refs';

const INBOX_KEEPS = 60 * DAY;
const QUEUE_KEEPS = 2 * DAY;

function queue(tx: Tx, now: Instant, parcel: Parcel) {
  tx.set(deliveryDoc(randomUUID()), {
    parcel,
    dueAt: now,
    tries: 0,
    expiresAt: new Date(now + QUEUE_KEEPS),
  });
}

/** Written with the change that it tells of, so there is one notice or none. */
export function notify(
  tx: Tx,
  now: Instant,
  userIds: string[],
  notice: Notice,
): void {
  const readers = [...new Set(userIds)];
  if (readers.length === 0) return;
  const noticeId = randomUUID();
  const expiresAt = new Date(now + INBOX_KEEPS);
  for (const uid of readers)
    tx.set(inboxDoc(uid, noticeId), { ...notice, createdAt: now, expiresAt });
  queue(tx, now, { notice, targets: targetsOf(notice, readers) });
}

/** Mail for someone with no account. It goes out only if the transaction commits. */
export function queueMail(tx: Tx, now: Instant, mail: Mail): void {
  queue(tx, now, { mail });
}
