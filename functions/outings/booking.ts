import {
  awaitsAnswer,
  changed,
  isChange,
  liveBookingOf,
} from '@/lib/outings/booking';
import { takesBookings } from '@/lib/plans/place';
import type { Booking } from '@/lib/plans/plan';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { outingOfOrganizer } from './access';
import { askAgain, askRestaurant } from './askRestaurant';
import { bookingContactDoc } from './refs';
import { releaseBooking } from './releaseBooking';
import { saveBooking } from './saveBooking';

const refuseNoBooking = () =>
  refuse('failed-precondition', 'This plan has no booking.');

const refuseSecondBooking = () =>
  refuse(
    'already-exists',
    'This plan already has a booking. Change or withdraw that one.',
  );

export const requestBooking: Handler<'requestBooking'> = (
  { groupId, planId, ...party },
  call,
) =>
  call.once(async (tx) => {
    const { uid, now } = call;
    const outing = await outingOfOrganizer(tx, { groupId, planId }, uid);
    if (liveBookingOf(outing.plan)) refuseSecondBooking();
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

/** Also settles, with no mail, whatever the organizer has now agreed by phone. */
export const markBooked: Handler<'markBooked'> = (
  { groupId, planId, ...party },
  { once, uid, now },
) =>
  once(async (tx) => {
    const outing = await outingOfOrganizer(tx, { groupId, planId }, uid);
    if (!takesBookings(outing.decision.restaurant))
      refuse('failed-precondition', 'Someone’s home needs no booking.');
    const live = liveBookingOf(outing.plan);
    if (live && !awaitsAnswer(live) && !live.heldFor) refuseSecondBooking();
    // The request stays, so that its link can say that the table was booked directly.
    const booking: Booking = {
      ...party,
      status: 'manual',
      updatedAt: now,
      request: live?.request,
    };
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
    const booking = await askAgain(tx, call, outing, changed(earlier, party));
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
