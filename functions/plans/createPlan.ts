import { LIMITS } from '@/lib/limits';
import { newPlan, skipVote } from '@/lib/plans/lifecycle';
import { addDate, addRestaurant } from '@/lib/plans/proposals';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { nextDueAt } from '@/lib/plans/schedule';
import { voterIdsOf } from '@/lib/plans/voting';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { groupOfMember } from '../groups/access';
import { newProposal, resolvePlace } from './proposing';
import { announce } from './transitions';

export const createPlan: Handler<'createPlan'> = (input, call) =>
  call.once(async (tx) => {
    const { groupId, title, note } = input;
    const { store, uid, now } = call;
    const group = await groupOfMember(tx, groupId, uid);
    const open = await tx.list(openPlansOf(groupId));
    if (open.length >= LIMITS.openPlansPerGroup)
      refuse(
        'resource-exhausted',
        `A group can have at most ${LIMITS.openPlansPerGroup} open plans. One has to finish or be cancelled first.`,
      );

    const plan = {
      ...newPlan({ groupId, title, note, organizerId: uid }, now, input),
      id: store.newId(),
      memberIds: voterIdsOf(group),
    };
    const places = await Promise.all(
      input.places.map((choice) => resolvePlace(store, choice)),
    );
    for (const place of places)
      Object.assign(
        plan,
        addRestaurant(plan, { ...newProposal(call), ...place }),
      );
    for (const startsAt of input.dates)
      Object.assign(plan, addDate(plan, { ...newProposal(call), startsAt }));
    const start = input.decided ? skipVote(plan, now) : null;
    Object.assign(plan, start?.fields);
    plan.dueAt = nextDueAt(plan, now);
    tx.set(planDoc({ groupId, planId: plan.id }), plan);
    announce(tx, call, { group, plan }, start?.news ?? 'opened');
    return { planId: plan.id };
  });
