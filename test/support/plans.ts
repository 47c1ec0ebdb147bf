import { restaurantDoc } from '@/lib/places/refs';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import { DAY } from '@/lib/time';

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
    await loadCatalogue(server);
  const key = {
    groupId,
    ...(await organizer.send('createPlan', { groupId, title })),
  };
  await organizer.send('proposeRestaurant', { ...key, restaurantId });
  await organizer.send('proposeDate', { ...key, startsAt });
  const plan = await server.store.get(planDoc(key));
  const [{ id: optionId }] = tallyOptions(plan, [], []);
  await organizer.write(ballotDoc(key, organizer.uid), {
    votes: { [optionId]: true },
  });
  await organizer.send('closeVoting', { ...key, revision: plan.revision });
  return { key, optionId };
}
