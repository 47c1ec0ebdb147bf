import { liveBookingOf, openRequestOf, settledAs } from '@/lib/outings/booking';
import { cancellationMail } from '@/lib/outings/bookingMail';
import type { Booking, Plan } from '@/lib/plans/plan';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { queueMail } from '../notices/notify';
import { bookingRequestDoc } from './refs';

/**
 * The plan's new `booking`, for the caller to write. Tells the restaurant, if it
 * was asked. Reads nothing through `tx`, so it may follow the caller's writes.
 */
export async function releaseBooking(
  tx: Tx,
  { store, clock }: Pick<Server, 'store' | 'clock'>,
  plan: Plan,
): Promise<Booking | null> {
  const booking = liveBookingOf(plan);
  if (!booking || !plan.decision) return plan.booking;
  const now = clock.now();
  const released = { ...settledAs('withdrawn', booking), updatedAt: now };
  const request = openRequestOf(booking);
  const asked = request && (await store.get(bookingRequestDoc(request.id)));
  if (asked)
    queueMail(tx, now, {
      to: asked.email,
      ...cancellationMail(plan.decision, released),
    });
  return released;
}
