import { retryAt, sendableAt } from '@/lib/notices/delivery';
import { MINUTE, type Instant } from '@/lib/time';
import { attemptEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import { deliveriesDue, deliveryDoc } from './refs';
import { sendParcel } from './sendParcel';

// Longer than any function that delivers may run.
const LEASE = 10 * MINUTE;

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
      tx.update(ref, { dueAt: now + LEASE, tries });
      return { ...delivery, tries };
    }
    if (at === null) tx.delete(ref);
    else tx.update(ref, { dueAt: at });
    return null;
  });

export async function deliver(server: Server, deliveryId: string) {
  const delivery = await takeLease(server, deliveryId);
  if (!delivery) return;
  const parcel = await sendParcel(server, delivery.parcel);
  const dueAt = retryAt(delivery.tries, server.clock.now());
  const ref = deliveryDoc(deliveryId);
  await server.store.transact(async (tx) =>
    parcel && dueAt
      ? tx.set(ref, { ...delivery, parcel, dueAt })
      : tx.delete(ref),
  );
}

/** Retries what failed, and sends whatever a trigger missed. */
export async function deliverDue(server: Server, now: Instant) {
  const due = await server.store.list(deliveriesDue(now));
  await attemptEach('finish a delivery', due, ({ id }) => deliver(server, id));
}
