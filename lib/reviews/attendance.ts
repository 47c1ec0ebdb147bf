import type { Plan } from '../plans/plan';
import { HOUR, MINUTE, type Instant } from '../time';

export const CHECK_IN_METRES = 200;

export const checkInOpensAt = (startsAt: Instant) => startsAt - 30 * MINUTE;

export function checkInWindow(startsAt: Instant, now: Instant) {
  if (now < checkInOpensAt(startsAt)) return 'early';
  return now <= startsAt + 3 * HOUR ? 'open' : 'closed';
}

export const isVerified = (plan: Pick<Plan, 'attendance'>, uid: string) =>
  Boolean(plan.attendance[uid]?.verifiedBy);

export const hasAsked = (plan: Pick<Plan, 'attendance'>, uid: string) =>
  plan.attendance[uid]?.verifiedBy === null;

export const mayReview = (plan: Plan, uid: string, now: Instant) =>
  plan.decision !== null &&
  now >= plan.decision.startsAt &&
  isVerified(plan, uid);
