import { changed, isChange, liveBookingOf } from '@/lib/outings/booking';
import type { Booking } from '@/lib/outings/outing';
import type { Plan } from '@/lib/plans/plan';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { outingOfOrganizer } from './access';
import { askRestaurant } from './askRestaurant';
import { bookingContactDoc, bookingRequestDoc } from './refs';
import { releaseBooking } from './releaseBooking';
import { saveBooking } from './saveBooking';

const refuseNoBooking = () =>
  refuse('failed-precondition', 'This plan has no booking.');

function refuseSecondBooking(plan: Plan) {
  if (liveBookingOf(plan))
    refuse(
      'already-exists',
      'This plan already has a booking. Change or withdraw that one.',
    );
}

export const requestBooking: Handler<'requestBooking'> = (
  { groupId, planId, ...party },
  call,
) =>
  call.once(async (tx) => {
    const { uid, now } = call;
    const outing = await outingOfOrganizer(tx, { groupId, planId }, uid);
    refuseSecondBooking(outing.plan);
    const { listing } = outing.decision.restaurant;
    const { email } =
      (listing && (await tx.get(bookingContactDoc(listing.restaurantId)))) ??
      refuse(
        'failed-precondition',
        'This restaurant takes no requests through Salusalo. Call to book.',
      );
    const wanted: Booking = { ...party, status: 'requested', updatedAt: now };
    const booking = await askRestaurant(tx, call, outing, { wanted, email });
    saveBooking(tx, now, outing, booking, 'organizer');
  });

export const markBooked: Handler<'markBooked'> = (
  { groupId, planId, ...party },
  { once, uid, now },
) =>
  once(async (tx) => {
    const outing = await outingOfOrganizer(tx, { groupId, planId }, uid);
    refuseSecondBooking(outing.plan);
    const booking: Booking = { ...party, status: 'manual', updatedAt: now };
    saveBooking(tx, now, outing, booking, 'organizer');
  });

export const changeBooking: Handler<'changeBooking'> = (
  { groupId, planId, ...party },
  call,
) =>
  call.once(async (tx) => {
    const { uid, now } = call;
    const outing = await outingOfOrganizer(tx, { groupId, planId }, uid);
    const earlier = liveBookingOf(outing.plan) ?? refuseNoBooking();
    if (!isChange(earlier, party)) return;
    const wanted = changed(earlier, party);
    const asked =
      earlier.request && (await tx.get(bookingRequestDoc(earlier.request.id)));
    const booking = asked
      ? await askRestaurant(tx, call, outing, { wanted, email: asked.email })
      : wanted;
    saveBooking(tx, now, outing, booking, 'organizer');
  });

export const withdrawBooking: Handler<'withdrawBooking'> = (key, call) =>
  call.once(async (tx) => {
    const outing = await outingOfOrganizer(tx, key, call.uid);
    const { plan } = outing;
    const booking =
      (liveBookingOf(plan) && (await releaseBooking(tx, call, plan))) ??
      refuseNoBooking();
    saveBooking(tx, call.now, outing, booking, 'organizer');
  });
