import { AREA_LABELS } from '@/lib/places/areas';
import { restaurantDoc } from '@/lib/places/refs';
import { positionOf } from '@/lib/places/restaurant';
import type { CheckedPlace } from '@/lib/plans/commands';
import type { PlanPlace } from '@/lib/plans/place';
import type { Proposal } from '@/lib/plans/plan';
import { addDate, addRestaurant, dropProposal } from '@/lib/plans/proposals';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Reader } from '../core/store';
import { LANDMARKS } from '../places/bundled';
import { openingWeekOf } from '../places/openingWeek';
import { planOfMember } from './access';
import { readOptions, applyTransition } from './transitions';

// Short, since every ballot repeats it, and it need only be unique within one plan.
const ID_LENGTH = 6;

export const newProposal = ({ store, uid, now }: Call): Proposal => ({
  id: store.newId().slice(0, ID_LENGTH),
  addedBy: uid,
  addedAt: now,
});

/** A listed place is looked up afresh, since it may have moved or left the catalogue. */
export async function resolvePlace(
  reader: Reader,
  choice: CheckedPlace,
): Promise<PlanPlace> {
  if (!('restaurantId' in choice)) {
    const { name, ...own } = choice;
    return { name, listing: null, own };
  }
  const { restaurantId } = choice;
  const restaurant = await reader.get(restaurantDoc(restaurantId));
  if (!restaurant)
    return choice.name
      ? { name: choice.name, listing: null }
      : refuse(
          'not-found',
          'We no longer list that place. Add it by name instead.',
        );
  const { name, area, address, cuisines, budget, hours } = restaurant;
  const facts = { restaurantId, cuisines, budget };
  const position = positionOf(restaurant);
  if (position) {
    const week = await openingWeekOf(hours);
    return { name, listing: { ...facts, ...position, area, address, week } };
  }
  const mall =
    LANDMARKS.find(({ id }) => id === choice.landmarkId) ??
    refuse('invalid-argument', `Choose which branch of ${name} you mean.`);
  const { id: landmarkId, lat, lng, radius } = mall;
  return {
    name,
    listing: {
      ...facts,
      landmarkId,
      lat,
      lng,
      radius,
      area: AREA_LABELS[mall.areas[0]],
      address: mall.name,
    },
  };
}

export const proposePlace: Handler<'proposePlace'> = (
  { place: choice, ...key },
  call,
) =>
  call.once(async (tx) => {
    const { plan } = await planOfMember(tx, key, call.uid);
    const place = await resolvePlace(call.store, choice);
    tx.update(
      planDoc(key),
      addRestaurant(plan, { ...newProposal(call), ...place }),
    );
  });

export const proposeDate: Handler<'proposeDate'> = (
  { startsAt, ...key },
  call,
) =>
  call.once(async (tx) => {
    const found = await planOfMember(tx, key, call.uid);
    const fields = addDate(found.plan, { ...newProposal(call), startsAt });
    const isSooner = fields.voteDeadline < found.plan.voteDeadline;
    applyTransition(tx, call, found, {
      fields,
      news: isSooner ? 'deadlineSooner' : undefined,
    });
  });

export const removeProposal: Handler<'removeProposal'> = (
  { proposalId, ...key },
  { once, uid, now },
) =>
  once(async (tx) => {
    const found = await planOfMember(tx, key, uid);
    const options = await readOptions(tx, found);
    applyTransition(tx, { now }, found, {
      fields: dropProposal(found.plan, options, { proposalId, uid, now }),
    });
  });
