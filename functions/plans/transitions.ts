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

type PlanInGroup = { plan: WithId<Plan>; group: Audience };

/** The sweep has no `uid`. */
type Cause = { now: Instant; uid?: string };

export const readOptions = async (tx: Tx, { plan, group }: PlanInGroup) =>
  tallyOptions(
    plan,
    await tx.list(ballotsOf(keyOfPlan(plan))),
    voterIdsOf(group),
  );

export function announce(
  tx: Tx,
  { now, uid }: Cause,
  { plan, group }: PlanInGroup,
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
export function applyTransition(
  tx: Tx,
  cause: Cause,
  { plan: before, group }: PlanInGroup,
  { fields, news }: Transition,
) {
  const plan = { ...before, ...fields };
  const dueAt = nextDueAt(plan, cause.now);
  tx.update(planDoc(keyOfPlan(plan)), { ...fields, dueAt });
  if (news) announce(tx, cause, { group, plan }, news);
}
