import { groupDoc } from '@/lib/groups/refs';
import { stepDue } from '@/lib/plans/lifecycle';
import { keyOfPlan, type PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import type { Instant } from '@/lib/time';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { plansDue } from './refs';
import { readOptions, takeStep } from './steps';

async function moveOn(tx: Tx, key: PlanKey, now: Instant) {
  const [stored, plan] = await Promise.all([
    tx.get(groupDoc(key.groupId)),
    tx.get(planDoc(key)),
  ]);
  if (!plan) return;
  // The group may be half-way through being deleted.
  const found = { plan, group: stored ?? { memberIds: [] } };
  const options = plan.state === 'voting' ? await readOptions(tx, found) : [];
  const step = stepDue(plan, options, now);
  if (step) takeStep(tx, { now }, found, step);
}

/** Closes voting, asks for picks, cancels abandoned plans and finishes outings. */
export async function movePlansOn({ store }: Server, now: Instant) {
  const due = await store.list(plansDue(now));
  await finishEach('move a plan on', due, (plan) =>
    store.transact((tx) => moveOn(tx, keyOfPlan(plan), now)),
  );
}
