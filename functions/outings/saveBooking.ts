import { holdsTable } from '@/lib/outings/booking';
import { bookingNotice } from '@/lib/outings/notices';
import type { Booking } from '@/lib/outings/outing';
import { canMove, stateAfter } from '@/lib/plans/moves';
import { planDoc } from '@/lib/plans/refs';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import type { Outing } from './access';

/**
 * Writes a booking with the plan state that follows from it. The group hears when
 * it gains or loses its table, and the organizer hears every answer.
 */
export function saveBooking(
  tx: Tx,
  now: Instant,
  outing: Outing,
  booking: Booking,
  by: 'organizer' | 'restaurant',
): void {
  const { key, plan, group } = outing;
  const move = holdsTable(booking) ? 'book' : 'unbook';
  const moves = canMove(plan, move);
  tx.update(planDoc(key), {
    booking: { ...booking, updatedAt: now },
    state: moves ? stateAfter(plan, move) : plan.state,
  });
  const readers = group.memberIds.filter((uid) =>
    uid === plan.organizerId ? by === 'restaurant' : moves,
  );
  notify(tx, now, readers, bookingNotice(outing, booking));
}
