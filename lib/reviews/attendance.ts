import { z } from 'zod/v3';
import type { Plan } from '../plans/plan';
import { instant } from '../stored';
import { HOUR, MINUTE, type Instant } from '../time';

export const attendanceSchema = z.object({
  /** Null while the person has only asked the organizer. */
  verifiedBy: z.enum(['checkin', 'organizer']).nullable(),
  at: instant,
});
export type Attendance = z.infer<typeof attendanceSchema>;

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
