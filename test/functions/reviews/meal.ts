import '@/dev/stack/noMetadata';
import { restaurantDoc } from '@/lib/places/refs';
import { planDoc } from '@/lib/plans/refs';
import { reviewDoc } from '@/lib/reviews/refs';
import { DAY } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { drawPlate } from '../../support/pictures';
import { setUpOuting } from '../../support/plans';
import { opinionOf, verify } from '../../support/reviews';
import { createTestServer } from '../../support/testServer';

/** Ana's dinner at Helm with Ben, Cai and Dee, a day away. */
export async function setUpMeal(t) {
  const server = createTestServer(t);
  const { store } = server;
  const [stranger, ...diners] = await createActors(
    server,
    'Zed',
    'Ana',
    'Ben',
    'Cai',
    'Dee',
  );
  const [ana, ben, cai, dee] = diners;
  const { groupId, invite } = await setUpGroup(server, diners);
  const { key } = await setUpOuting(server, ana, groupId, {
    startsAt: server.clock.now() + DAY,
  });
  const { lat, lng } = await store.get(restaurantDoc('helm'));
  return {
    server,
    ana,
    ben,
    cai,
    dee,
    diners,
    stranger,
    key,
    invite,
    atTheDoor: { ...key, lat, lng },
    attendance: async () => (await store.get(planDoc(key))).attendance,
    summary: async () => (await store.get(restaurantDoc('helm'))).reviews,
    post: async (actor, fields, requestId) =>
      (
        await actor.send(
          'postReview',
          { ...key, opinion: opinionOf(fields) },
          requestId,
        )
      ).reviewId,
    async edit(actor, reviewId, fields) {
      const { revision } = await store.get(reviewDoc(reviewId));
      await actor.send('editReview', {
        reviewId,
        revision,
        opinion: opinionOf(fields),
      });
    },
    upload: async (actor) =>
      (
        await actor.send('addReviewPhoto', {
          photo: (await drawPlate()).toString('base64'),
        })
      ).photoId,
  };
}

/** The same dinner as it starts, with all four verified. */
export async function setUpEatenMeal(t) {
  const meal = await setUpMeal(t);
  meal.server.advance(DAY);
  await verify(meal.ana, meal.key, ...meal.diners);
  return meal;
}
