import { restaurantDoc } from '@/lib/places/refs';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { findWinner, tallyOptions } from '@/lib/plans/voting';
import { refuse } from '@/lib/refusal';
import { DAY, HOUR } from '@/lib/time';
import type { Handler } from '../core/handler';
import { groupOfMember } from '../groups/access';
import { planOfMember, planOfOrganizer } from './access';

export const createPlan: Handler<'createPlan'> = (
  { groupId, title },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    await groupOfMember(tx, groupId, uid);
    const planId = store.newId();
    tx.set(planDoc({ groupId, planId }), {
      groupId,
      title,
      organizerId: uid,
      state: 'voting',
      open: true,
      voteDeadline: now + DAY,
      restaurants: [],
      dates: [],
      decision: null,
      booking: null,
      namedGuests: [],
      attendance: {},
      dueAt: now + DAY,
      nudgeAt: null,
      revision: 0,
      createdAt: now,
    });
    return { planId };
  });

export const proposeRestaurant: Handler<'proposeRestaurant'> = (
  { restaurantId, ...key },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { plan } = await planOfMember(tx, key, uid);
    const { name, area, address, lat, lng } =
      (await store.get(restaurantDoc(restaurantId))) ??
      refuse('not-found', 'We no longer list that place.');
    const listing = { restaurantId, area, address, lat, lng };
    tx.update(planDoc(key), {
      restaurants: [
        ...plan.restaurants,
        { id: store.newId(), name, listing, addedBy: uid, addedAt: now },
      ],
    });
  });

export const proposeByName: Handler<'proposeByName'> = (
  { name, ...key },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { plan } = await planOfMember(tx, key, uid);
    tx.update(planDoc(key), {
      restaurants: [
        ...plan.restaurants,
        { id: store.newId(), name, listing: null, addedBy: uid, addedAt: now },
      ],
    });
  });

export const proposeDate: Handler<'proposeDate'> = (
  { startsAt, ...key },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { plan } = await planOfMember(tx, key, uid);
    if (startsAt <= now)
      refuse('invalid-argument', 'That time has already passed.');
    tx.update(planDoc(key), {
      dates: [
        ...plan.dates,
        { id: store.newId(), startsAt, addedBy: uid, addedAt: now },
      ],
    });
  });

export const closeVoting: Handler<'closeVoting'> = (
  { revision, ...key },
  { once, uid, now },
) =>
  once(async (tx) => {
    const { group, plan } = await planOfOrganizer(tx, key, uid);
    if (plan.revision !== revision)
      refuse('aborted', 'The plan has changed. Have another look.');
    const options = tallyOptions(
      plan,
      await tx.list(ballotsOf(key)),
      group.memberIds,
    );
    const { id, restaurant, date } =
      findWinner(options, now) ??
      refuse('failed-precondition', 'Nobody has voted yet.');
    const tallies = Object.fromEntries(
      options.map((option) => [option.id, option.voterIds.length]),
    );
    tx.update(planDoc(key), {
      state: 'decided',
      decision: {
        optionId: id,
        restaurant,
        startsAt: date.startsAt,
        how: 'closed',
        tallies,
        decidedAt: now,
      },
      dueAt: date.startsAt + 3 * HOUR,
      nudgeAt: now + DAY,
      revision: revision + 1,
    });
  });
