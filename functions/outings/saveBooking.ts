import { awaitsAnswer, holdsTable } from '@/lib/outings/booking';
import { groupDoc } from '@/lib/groups/refs';
import { giveUpWaiting } from '@/lib/plans/lifecycle';
import { canMove, stateAfter } from '@/lib/plans/moves';
import { noticeOf } from '@/lib/plans/news';
import type { Booking } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import type { Instant } from '@/lib/time';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { applyTransition } from '../plans/transitions';
import type { Outing } from './access';
import { bookingRequestDoc } from './refs';

/** The table as members see it. Blank while there is none. */
const tableOf = (booking: Booking | null) =>
  booking && holdsTable(booking) ? `${booking.partySize} ${booking.note}` : '';

/**
 * Writes a booking with the plan state that follows from it. The group hears when
 * its table comes, goes or changes, and the organizer hears every answer.
 */
export function saveBooking(
  tx: Tx,
  now: Instant,
  { plan, group }: Outing,
  booking: Booking,
  by: 'organizer' | 'restaurant',
): void {
  const move = holdsTable(booking) ? 'book' : 'unbook';
  const fields = {
    booking: { ...booking, updatedAt: now },
    state: canMove(plan, move) ? stateAfter(plan, move) : plan.state,
  };
  applyTransition(tx, { now }, { plan, group }, { fields });
  const readers = voterIdsOf(group).filter((uid) =>
    uid === plan.organizerId
      ? by === 'restaurant'
      : tableOf(booking) !== tableOf(plan.booking),
  );
  notify(tx, now, readers, noticeOf('booking', { ...plan, ...fields }));
}

/** Tells the organizer to call, if the plan still waits on this request. Safe to repeat. */
export const reportUndelivered = (
  { store, clock }: Server,
  requestId: string,
) =>
  store.transact(async (tx) => {
    const request = await tx.get(bookingRequestDoc(requestId));
    if (!request) return;
    const [group, plan] = await Promise.all([
      tx.get(groupDoc(request.groupId)),
      tx.get(planDoc(request)),
    ]);
    if (!group || !plan?.open || plan.booking?.request?.id !== requestId)
      return;
    if (awaitsAnswer(plan.booking) && !plan.booking.unanswered)
      applyTransition(
        tx,
        { now: clock.now() },
        { group, plan },
        giveUpWaiting(plan, 'undelivered'),
      );
  });
