import type { CheckedInput } from '@/lib/commands';
import { LIMITS } from '@/lib/limits';
import { newPlan } from '@/lib/plans/lifecycle';
import { addRestaurant } from '@/lib/plans/proposals';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Reader } from '../core/store';
import { groupOfMember } from '../groups/access';
import { findListed, listedPlace, newProposal, type Place } from './proposing';
import { announce } from './steps';

async function startingPlaces(
  reader: Reader,
  { groupId, restaurantId, againFromPlanId }: CheckedInput<'createPlan'>,
): Promise<Place[]> {
  if (restaurantId) return [await listedPlace(reader, restaurantId)];
  if (!againFromPlanId) return [];
  const earlier =
    (await reader.get(planDoc({ groupId, planId: againFromPlanId }))) ??
    refuse('not-found', 'That earlier plan no longer exists.');
  // Looked up afresh, since a place may have moved or left the catalogue.
  return Promise.all(
    earlier.restaurants.map(
      async ({ name, listing }) =>
        (listing && (await findListed(reader, listing.restaurantId))) ?? {
          name,
          listing: null,
        },
    ),
  );
}

export const createPlan: Handler<'createPlan'> = (input, call) =>
  call.once(async (tx) => {
    const { groupId, title, voteDeadline } = input;
    const { store, uid, now } = call;
    const group = await groupOfMember(tx, groupId, uid);
    const open = await tx.list(openPlansOf(groupId));
    if (open.length >= LIMITS.openPlansPerGroup)
      refuse(
        'resource-exhausted',
        `A group can have at most ${LIMITS.openPlansPerGroup} open plans. One has to finish or be cancelled first.`,
      );

    const plan = {
      ...newPlan({ groupId, title, organizerId: uid }, now, voteDeadline),
      id: store.newId(),
      memberIds: group.memberIds,
    };
    for (const place of await startingPlaces(store, input))
      Object.assign(
        plan,
        addRestaurant(plan, { ...newProposal(call), ...place }),
      );
    tx.set(planDoc({ groupId, planId: plan.id }), plan);
    announce(tx, call, { group, plan }, 'opened');
    return { planId: plan.id };
  });
