import { groupDoc } from '@/lib/groups/refs';
import { transitionDue } from '@/lib/plans/lifecycle';
import { reviewPromptOf } from '@/lib/plans/news';
import { keyOfPlan, type Plan, type PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import type { WithId } from '@/lib/refs';
import { isVerified } from '@/lib/reviews/attendance';
import type { Instant } from '@/lib/time';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';
import { hasReviewed } from '../reviews/access';
import { plansDue } from './refs';
import { readOptions, applyTransition } from './transitions';

async function yetToReview(tx: Tx, plan: WithId<Plan>, memberIds: string[]) {
  const diners = memberIds.filter((uid) => isVerified(plan, uid));
  const reviews = await Promise.all(
    diners.map((uid) => hasReviewed(tx, plan, uid)),
  );
  return diners.filter((_, index) => !reviews[index]);
}

async function moveOn(tx: Tx, key: PlanKey, now: Instant) {
  const [stored, plan] = await Promise.all([
    tx.get(groupDoc(key.groupId)),
    tx.get(planDoc(key)),
  ]);
  // An overlapping sweep got here first.
  if (!plan?.dueAt || plan.dueAt > now) return;
  // The group may be half-way through being deleted.
  const group = stored ?? { memberIds: [], members: {} };
  const options = plan.decision ? [] : await readOptions(tx, { plan, group });
  const due = transitionDue(plan, options, now) ?? { fields: {} };
  if (due.fields.state === 'done') {
    const diners = await yetToReview(tx, plan, group.memberIds);
    notify(tx, now, diners, reviewPromptOf(plan));
  }
  applyTransition(tx, { now }, { plan, group }, due);
}

/** Does what time alone does: closes voting, warns organizers, and ends plans. */
export async function movePlansOn({ store }: Server, now: Instant) {
  const due = await store.list(plansDue(now));
  await finishEach('move a plan on', due, (plan) =>
    store.transact((tx) => moveOn(tx, keyOfPlan(plan), now)),
  );
}
