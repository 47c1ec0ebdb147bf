import { groupDoc } from '@/lib/groups/refs';
import { nudgeRound } from '@/lib/outings/nudges';
import { isUpcoming, turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { noticeOf } from '@/lib/plans/news';
import { keyOfPlan, type PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import type { Instant } from '@/lib/time';
import { attemptEach } from '../core/attemptEach';
import type { Handler } from '../core/handler';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { sendReminder } from '../notices/remind';
import { outingOfOrganizer, refuseOnceStarted } from './access';
import { nudgeCountsDoc, plansToNudge } from './refs';

const PLANS_PER_SWEEP = 200;

async function nudgePlan(tx: Tx, key: PlanKey, now: Instant) {
  const plan = await tx.get(planDoc(key));
  // An overlapping sweep got here first.
  if (!plan?.nudgeAt || plan.nudgeAt > now) return;
  const [group, rsvps, counts] = await Promise.all([
    tx.get(groupDoc(key.groupId)),
    tx.list(rsvpsOf(key)),
    tx.get(nudgeCountsDoc(key)),
  ]);
  if (!group || !isUpcoming(plan))
    return tx.update(planDoc(key), { nudgeAt: null });

  const { decision } = plan;
  const { pendingIds } = turnoutOf(plan, rsvps, voterIdsOf(group));
  const round = nudgeRound({ decision, pendingIds, counts }, now);
  tx.update(planDoc(key), { nudgeAt: round.nudgeAt });
  tx.set(nudgeCountsDoc(key), round.counts);
  notify(tx, now, round.userIds, noticeOf('rsvpNudge', plan));
}

export async function nudgePendingMembers({ store }: Server, now: Instant) {
  await attemptEach(
    'nudge the members of a plan',
    await store.list(plansToNudge(now, PLANS_PER_SWEEP)),
    (plan) => store.transact((tx) => nudgePlan(tx, keyOfPlan(plan), now)),
  );
}

export const remindRsvps: Handler<'remindRsvps'> = (key, { once, uid, now }) =>
  once(async (tx) => {
    const outing = await outingOfOrganizer(tx, key, uid);
    refuseOnceStarted(outing, now);
    const { pendingIds } = turnoutOf(
      outing.plan,
      await tx.list(rsvpsOf(key)),
      voterIdsOf(outing.group),
    );
    return sendReminder(tx, now, {
      awaited: { what: 'rsvps', ...key },
      userIds: pendingIds.filter((id) => id !== uid),
      notice: noticeOf('rsvpReminder', outing.plan),
    });
  });
