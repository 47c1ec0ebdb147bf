import type { News, Transition } from '@/lib/plans/lifecycle';
import { noticeOf, readersOf, type Audience } from '@/lib/plans/news';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { nextDueAt } from '@/lib/plans/schedule';
import { tallyOptions, voterIdsOf } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';

type Found = { plan: WithId<Plan>; group: Audience };

/** The sweep has no `uid`. */
type Actor = { now: Instant; uid?: string };

export const readOptions = async (tx: Tx, { plan, group }: Found) =>
  tallyOptions(
    plan,
    await tx.list(ballotsOf(keyOfPlan(plan))),
    voterIdsOf(group),
  );

export function announce(
  tx: Tx,
  { now, uid }: Actor,
  { plan, group }: Found,
  news: News,
) {
  notify(
    tx,
    now,
    readersOf(news, plan, voterIdsOf(group), uid),
    noticeOf(news, plan, group),
  );
}

/** Every change that may bear on when a plan is next due is written here. */
export function takeStep(
  tx: Tx,
  actor: Actor,
  { plan: before, group }: Found,
  { fields, news }: Transition,
) {
  const plan = { ...before, ...fields };
  const dueAt = nextDueAt(plan, actor.now);
  tx.update(planDoc(keyOfPlan(plan)), { ...fields, dueAt });
  if (news) announce(tx, actor, { group, plan }, news);
}
