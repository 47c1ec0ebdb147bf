import { restaurantDoc } from '@/lib/places/refs';
import type { PlanKey, PlanRestaurant, Proposal } from '@/lib/plans/plan';
import { addDate, addRestaurant, dropProposal } from '@/lib/plans/proposals';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Reader } from '../core/store';
import { planOfMember } from './access';
import { readOptions } from './steps';

export type Place = Pick<PlanRestaurant, 'name' | 'listing'>;

// Short, since every ballot repeats it, and it need only be unique within one plan.
const ID_LENGTH = 6;

export const newProposal = ({ store, uid, now }: Call): Proposal => ({
  id: store.newId().slice(0, ID_LENGTH),
  addedBy: uid,
  addedAt: now,
});

export async function findListed(
  reader: Reader,
  restaurantId: string,
): Promise<Place | null> {
  const restaurant = await reader.get(restaurantDoc(restaurantId));
  if (!restaurant) return null;
  const { name, area, address, lat, lng } = restaurant;
  return { name, listing: { restaurantId, area, address, lat, lng } };
}

export const listedPlace = async (reader: Reader, restaurantId: string) =>
  (await findListed(reader, restaurantId)) ??
  refuse('not-found', 'We no longer list that place. Add it by name instead.');

const proposePlace = (call: Call, key: PlanKey, place: () => Promise<Place>) =>
  call.once(async (tx) => {
    const { plan } = await planOfMember(tx, key, call.uid);
    const added = { ...newProposal(call), ...(await place()) };
    tx.update(planDoc(key), addRestaurant(plan, added));
  });

export const proposeRestaurant: Handler<'proposeRestaurant'> = (
  { restaurantId, ...key },
  call,
) => proposePlace(call, key, () => listedPlace(call.store, restaurantId));

export const proposeByName: Handler<'proposeByName'> = (
  { name, ...key },
  call,
) => proposePlace(call, key, async () => ({ name, listing: null }));

export const proposeDate: Handler<'proposeDate'> = (
  { startsAt, ...key },
  call,
) =>
  call.once(async (tx) => {
    const { plan } = await planOfMember(tx, key, call.uid);
    tx.update(planDoc(key), addDate(plan, { ...newProposal(call), startsAt }));
  });

export const removeProposal: Handler<'removeProposal'> = (
  { proposalId, ...key },
  { once, uid, now },
) =>
  once(async (tx) => {
    const found = await planOfMember(tx, key, uid);
    const options = await readOptions(tx, found);
    tx.update(
      planDoc(key),
      dropProposal(found.plan, options, { proposalId, uid, now }),
    );
  });
