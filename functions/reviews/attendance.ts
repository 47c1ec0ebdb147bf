import { planPath } from '@/lib/paths';
import { keyOfPlan, type Attendance, type Plan } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { checkInWindow, isVerified } from '@/lib/reviews/attendance';
import { checkInProblem } from '@/lib/reviews/checkIn';
import type { Instant } from '@/lib/time';
import type { Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { planOfMember, planOfOrganizer } from '../plans/access';
import { hasReviewed, onceInTurn, outingOf } from './access';

function setAttendance(
  tx: Tx,
  plan: WithId<Plan>,
  uid: string,
  entry: Attendance | null,
) {
  const attendance = { ...plan.attendance };
  if (entry) attendance[uid] = entry;
  else delete attendance[uid];
  tx.update(planDoc(keyOfPlan(plan)), { attendance });
}

function refuseBeforeTheMeal(plan: Plan, now: Instant) {
  if (checkInWindow(outingOf(plan).startsAt, now) === 'early')
    refuse(
      'failed-precondition',
      'Attendance opens 30 minutes before the start.',
    );
}

/** The position is judged and forgotten. */
export const checkIn: Handler<'checkIn'> = (
  { lat, lng, ...key },
  { once, uid, now },
) =>
  onceInTurn(once, key, async (tx) => {
    const { plan } = await planOfMember(tx, key, uid);
    const problem = checkInProblem(outingOf(plan), { lat, lng }, now);
    if (problem) refuse('failed-precondition', problem);
    setAttendance(tx, plan, uid, { verifiedBy: 'checkin', at: now });
  });

export const askToVerify: Handler<'askToVerify'> = (key, { once, uid, now }) =>
  onceInTurn(once, key, async (tx) => {
    const { plan } = await planOfMember(tx, key, uid);
    refuseBeforeTheMeal(plan, now);
    if (plan.attendance[uid]) return;
    setAttendance(tx, plan, uid, { verifiedBy: null, at: now });
    notify(tx, now, [plan.organizerId], {
      kind: 'booking',
      title: 'Who was there?',
      body: `${plan.title}: someone asks you to verify that they came, so that they can review it.`,
      path: planPath(key),
    });
  });

export const markAttendance: Handler<'markAttendance'> = (
  { memberId, attended, ...key },
  { once, uid, now },
) =>
  onceInTurn(once, key, async (tx) => {
    const { group, plan } = await planOfOrganizer(tx, key, uid);
    refuseBeforeTheMeal(plan, now);
    if (!group.memberIds.includes(memberId))
      refuse('not-found', 'That person is no longer in this group.');
    if (attended === isVerified(plan, memberId)) return;

    if (!attended) {
      if (plan.attendance[memberId]?.verifiedBy === 'checkin')
        refuse('failed-precondition', 'They checked in at the restaurant.');
      if (await hasReviewed(tx, plan, memberId))
        refuse('failed-precondition', 'They have already reviewed this meal.');
      return setAttendance(tx, plan, memberId, null);
    }
    setAttendance(tx, plan, memberId, { verifiedBy: 'organizer', at: now });
    if (memberId !== uid)
      notify(tx, now, [memberId], {
        kind: 'booking',
        title: 'You are a verified diner',
        body: `${plan.title}: after the meal, tell others how it was.`,
        path: planPath(key),
      });
  });
