import type { Notice } from '../notices/notice';
import { planPath } from '../paths';
import { whereAndWhen } from '../plans/news';
import type { Decision, Plan, PlanKey } from '../plans/plan';
import { describeBooking } from './booking';
import type { Booking } from './outing';

type Outing = { key: PlanKey; plan: Plan; decision: Decision };

export const rsvpNotice = (
  kind: 'rsvpNudge' | 'reminder',
  { key, plan, decision }: Outing,
): Notice => ({
  kind,
  title: `${plan.title}: are you going?`,
  body: `${whereAndWhen(decision)}. Your group is waiting for your RSVP.`,
  path: planPath(key),
  staleAt: decision.startsAt,
});

export function bookingNotice(
  { key, plan, decision }: Outing,
  booking: Booking,
): Notice {
  const { headline, detail } = describeBooking(booking);
  return {
    kind: 'booking',
    title: booking.change ? 'Booking change declined' : headline,
    body: `${plan.title} at ${whereAndWhen(decision)}. ${detail}`,
    path: planPath(key),
  };
}
