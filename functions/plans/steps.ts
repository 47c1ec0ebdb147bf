import type { Group } from '@/lib/groups/group';
import type { News, Step } from '@/lib/plans/lifecycle';
import { noticeOf, readersOf } from '@/lib/plans/news';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';
import { notify } from '../notices/notify';

type Found = { plan: WithId<Plan>; group: Pick<Group, 'memberIds'> };

/** The sweep has no `uid`. */
type Actor = { now: Instant; uid?: string };

export const readOptions = async (tx: Tx, { plan, group }: Found) =>
  tallyOptions(
    plan,
    await tx.list(ballotsOf(keyOfPlan(plan))),
    group.memberIds,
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
    readersOf(news, plan, group.memberIds, uid),
    noticeOf(news, plan),
  );
}

export function takeStep(
  tx: Tx,
  actor: Actor,
  { plan, group }: Found,
  { fields, news }: Step,
) {
  tx.update(planDoc(keyOfPlan(plan)), fields);
  if (news) announce(tx, actor, { group, plan: { ...plan, ...fields } }, news);
}
