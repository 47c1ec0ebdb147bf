import {
  retryAt,
  sendableAt,
  withinMailLimit,
  type Delivery,
} from '@/lib/notices/delivery';
import { DAY, MINUTE, startOfManilaDay, type Instant } from '@/lib/time';
import { attemptEach } from '../core/attemptEach';
import { inTurn } from '../core/inTurn';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { reportUndelivered } from '../outings/saveBooking';
import { refreshReminder } from './refreshReminder';
import { deliveriesDue, deliveryDoc, mailCountsDoc } from './refs';
import { sendParcel } from './sendParcel';

// Longer than any function that delivers may run.
const LEASE = 10 * MINUTE;

/** The parcel without the mails that are over its cause's daily limit. A retry is not counted again. */
async function countMails(tx: Tx, now: Instant, delivery: Delivery) {
  const { parcel, causedBy, tries } = delivery;
  if (!causedBy || tries > 0 || 'mail' in parcel) return parcel;
  const ref = mailCountsDoc(causedBy, startOfManilaDay(now));
  const before = (await tx.get(ref))?.sent ?? {};
  const { targets, sent } = withinMailLimit(parcel.targets, before);
  tx.set(ref, { sent, expiresAt: new Date(now + 2 * DAY) });
  return { ...parcel, targets };
}

/** Of all who try at once, one gets the delivery and the rest get null. */
const takeLease = ({ store, clock }: Server, deliveryId: string) =>
  store.transact(async (tx) => {
    const ref = deliveryDoc(deliveryId);
    const delivery = await tx.get(ref);
    const now = clock.now();
    if (!delivery || delivery.dueAt > now) return null;
    const at = sendableAt(delivery.parcel, now);
    if (at === now) {
      const tries = delivery.tries + 1;
      const current = delivery.held
        ? await refreshReminder(tx, now, delivery.parcel)
        : delivery.parcel;
      const parcel = await countMails(tx, now, {
        ...delivery,
        parcel: current,
      });
      tx.update(ref, { parcel, dueAt: now + LEASE, tries });
      return { ...delivery, parcel, tries };
    }
    if (at === null) tx.delete(ref);
    else tx.update(ref, { dueAt: at, held: true });
    return null;
  });

export async function deliver(
  server: Server,
  deliveryId: string,
  causedBy?: string,
) {
  // One person's deliveries all write their count of mails.
  const delivery = await inTurn(`mails:${causedBy ?? deliveryId}`, () =>
    takeLease(server, deliveryId),
  );
  if (!delivery) return;
  const parcel = await sendParcel(server, delivery.parcel);
  const dueAt = retryAt(delivery.tries, server.clock.now());
  const ref = deliveryDoc(deliveryId);
  await server.store.transact(async (tx) =>
    parcel && dueAt
      ? tx.set(ref, { ...delivery, parcel, dueAt })
      : tx.delete(ref),
  );
  // One failure may be a hiccup, and the second try is only a minute later.
  if (parcel && delivery.bookingRequestId && delivery.tries > 1)
    await reportUndelivered(server, delivery.bookingRequestId);
}

/** Retries what failed, and sends whatever a trigger missed. */
export async function deliverDue(server: Server, now: Instant) {
  const due = await server.store.list(deliveriesDue(now));
  await attemptEach('finish a delivery', due, ({ id, causedBy }) =>
    deliver(server, id, causedBy),
  );
}
