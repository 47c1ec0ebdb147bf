import equal from 'fast-deep-equal';
import { holdsTable, liveBookingOf, rescheduled } from '@/lib/outings/booking';
import * as lifecycle from '@/lib/plans/lifecycle';
import {
  addressOf,
  isSamePlace,
  takesBookings,
  type PlanPlace,
} from '@/lib/plans/place';
import type { Booking, Decision } from '@/lib/plans/plan';
import { toTheMinute } from '@/lib/plans/schedule';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { checkRevision } from '../plans/access';
import { newProposal, resolvePlace } from '../plans/proposing';
import { applyTransition } from '../plans/transitions';
import { outingOfOrganizer, type Outing } from './access';
import { askAgain } from './askRestaurant';
import { releaseBooking } from './releaseBooking';

/** Another place gives up the table. Another time asks for it again. */
async function bookingAfter(
  tx: Tx,
  call: Call,
  outing: Outing,
  decision: Decision,
): Promise<Booking | null> {
  const { plan, decision: before } = outing;
  const { restaurant, startsAt } = decision;
  if (
    !isSamePlace(restaurant, before.restaurant) ||
    !takesBookings(restaurant)
  ) {
    await releaseBooking(tx, call, plan);
    return null;
  }
  if (startsAt === before.startsAt) return plan.booking;
  const live = liveBookingOf(plan);
  if (!live) return null;
  const wanted = {
    ...rescheduled(live, before.startsAt, startsAt),
    updatedAt: call.now,
  };
  return askAgain(tx, call, { ...outing, decision }, wanted);
}

const asGuestsSeeIt = (place: PlanPlace) => [
  place.name,
  addressOf(place),
  place.own?.link,
  takesBookings(place),
];

export const changeOuting: Handler<'changeOuting'> = (input, call) =>
  call.once(async (tx) => {
    const { groupId, planId } = input;
    const outing = await outingOfOrganizer(tx, { groupId, planId }, call.uid);
    const { plan, decision: before } = outing;
    checkRevision(plan, input.revision);
    const place = input.place
      ? await resolvePlace(call.store, input.place)
      : before.restaurant;
    const startsAt = toTheMinute(input.startsAt ?? before.startsAt);
    if (
      startsAt === before.startsAt &&
      isSamePlace(place, before.restaurant) &&
      equal(asGuestsSeeIt(place), asGuestsSeeIt(before.restaurant))
    )
      return;

    const dateId = newProposal(call).id;
    const fields = lifecycle.changeOuting(plan, call.now, {
      place,
      startsAt,
      dateId,
    });
    const booking = await bookingAfter(tx, call, outing, fields.decision);
    const state = booking && holdsTable(booking) ? 'booked' : 'decided';
    applyTransition(tx, call, outing, {
      fields: { ...fields, booking, state },
      news: 'changed',
    });
  });
