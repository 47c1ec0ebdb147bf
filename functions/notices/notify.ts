import { randomUUID } from 'node:crypto';
import type { Mail } from '@/lib/gateways';
import { isPass } from '@/lib/guests/pass';
import { targetsOf, type Delivery, type Target } from '@/lib/notices/delivery';
import {
  mentionedIn,
  NOTICE_KINDS,
  unmarked,
  type Notice,
} from '@/lib/notices/notice';
import { inboxDoc } from '@/lib/notices/refs';
import { DAY, type Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { deliveryDoc } from './refs';

const INBOX_KEEPS = 60 * DAY;
const QUEUE_KEEPS = 2 * DAY;

type Contents = Omit<Delivery, 'dueAt' | 'tries' | 'expiresAt'>;

function queue(tx: Tx, now: Instant, contents: Contents) {
  tx.set(deliveryDoc(randomUUID()), {
    ...contents,
    dueAt: now,
    tries: 0,
    expiresAt: new Date(now + QUEUE_KEEPS),
  });
}

function queueNotice(tx: Tx, now: Instant, notice: Notice, targets: Target[]) {
  const versions = new Set(targets.map((target) => target.notice ?? notice));
  queue(tx, now, {
    parcel: { notice, targets },
    causedBy: NOTICE_KINDS[notice.kind].mailed ? tx.callerId : undefined,
    namedIds: [...new Set([...versions].flatMap(mentionedIn))],
  });
}

export function putInInbox(
  tx: Tx,
  now: Instant,
  readerId: string,
  notice: Notice,
) {
  const { title, body } = notice;
  const namedIds = mentionedIn(notice);
  tx.set(inboxDoc(readerId, randomUUID()), {
    ...unmarked(notice),
    ...(namedIds.length > 0 && { namedIds, marked: { title, body, readerId } }),
    createdAt: now,
    expiresAt: new Date(now + INBOX_KEEPS),
  });
}

/** A guest has no inbox, and gets no mail or push. */
export const reachable = (userIds: string[]) =>
  [...new Set(userIds)].filter((uid) => !isPass(uid));

/** Written with the change that it tells of, so there is one notice or none. */
export function notify(
  tx: Tx,
  now: Instant,
  userIds: string[],
  notice: Notice,
): void {
  const readers = reachable(userIds);
  if (readers.length === 0) return;
  for (const uid of readers) putInInbox(tx, now, uid, notice);
  queueNotice(tx, now, notice, targetsOf(notice, readers));
}

/** Tells each reader their own news, at the cost of one delivery for each kind. */
export function notifyEach(
  tx: Tx,
  now: Instant,
  allNews: (readonly [uid: string, notice: Notice])[],
): void {
  const news = allNews.filter(([uid]) => !isPass(uid));
  for (const [uid, notice] of news) putInInbox(tx, now, uid, notice);
  const oneOfEachKind = new Map(news.map(([, each]) => [each.kind, each]));
  for (const [kind, sample] of oneOfEachKind) {
    const targets = news
      .filter(([, notice]) => notice.kind === kind)
      .flatMap(([uid, notice]) =>
        targetsOf(notice, [uid]).map((target) => ({ ...target, notice })),
      );
    queueNotice(tx, now, sample, targets);
  }
}

/** Mail for someone with no account. It goes out only if the transaction commits. */
export function queueMail(
  tx: Tx,
  now: Instant,
  mail: Mail,
  bookingRequestId?: string,
): void {
  queue(tx, now, { parcel: { mail }, bookingRequestId });
}
