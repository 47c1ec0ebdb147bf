import { BUNDLED_PLACES } from '@/functions/places/bundled';
import { importPlaces } from '@/functions/places/importPlaces';
import { inboxOf } from '@/lib/notices/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import { DAY } from '@/lib/time';

/** Puts an invented restaurant in the catalogue. */
export const listRestaurant = (server, id, facts = {}) =>
  server.store.transact(async (tx) =>
    tx.set(restaurantDoc(id), {
      ...{ name: 'Manam', area: 'BGC', lat: 14.55, lng: 121.05 },
      ...{ areas: [], cuisines: [], serves: [], osmIds: [], diets: {} },
      ...{ address: null, budget: null, hours: null, seats: null },
      ...{ phone: null, website: null, guide: null, venue: 'restaurant' },
      ...{ bookingMode: 'phone', reviews: NO_REVIEWS, updatedAt: 0 },
      ...facts,
    }),
  );

/** A plan open for votes on `places`, which are proposed by name, and `dates`. */
export async function setUpVote(
  server,
  organizer,
  groupId,
  { title = 'Team dinner', places = [], dates = [], restaurantId, ...settings },
) {
  const created = await organizer.send('createPlan', {
    groupId,
    title,
    places: [
      ...(restaurantId ? [{ restaurantId }] : []),
      ...places.map((name) => ({ name })),
    ],
    dates,
    ...settings,
  });
  const key = { groupId, ...created };
  const read = () => server.store.get(planDoc(key));
  const options = pairingsOf(await read());
  const optionId = (name, startsAt) =>
    options.find(
      ({ restaurant, date }) =>
        restaurant.name === name && date.startsAt === startsAt,
    ).id;
  return {
    key,
    read,
    options,
    optionId,
    /** Each choice is `[place, date]`. */
    vote: (voter, ...choices) =>
      voter.write(ballotDoc(key, voter.uid), {
        votes: Object.fromEntries(
          choices.map((choice) => [optionId(...choice), true]),
        ),
      }),
  };
}

/** A plan decided for one listed restaurant and time. */
export async function setUpOuting(
  server,
  organizer,
  groupId,
  {
    title = 'Team dinner',
    restaurantId = 'helm',
    startsAt = server.clock.now() + 7 * DAY,
  } = {},
) {
  if (!(await server.store.get(restaurantDoc(restaurantId))))
    await importPlaces(
      server,
      BUNDLED_PLACES.filter(({ id }) => id === restaurantId),
    );
  const { key, options } = await setUpVote(server, organizer, groupId, {
    title,
    restaurantId,
    dates: [startsAt],
  });
  const optionId = options[0].id;
  await organizer.write(ballotDoc(key, organizer.uid), {
    votes: { [optionId]: true },
  });
  await organizer.send('closeVoting', { ...key, revision: 0 });
  return { key, optionId };
}

/** The titles in someone's inbox that start with these words. */
export const noticesTo = async (server, { uid }, start = '') =>
  (await server.store.list(inboxOf(uid, 500)))
    .map(({ title }) => title)
    .filter((title) => title.startsWith(start));
