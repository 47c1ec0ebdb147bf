import assert from 'node:assert/strict';
import { DAY, fromManila } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

export const FRI = fromManila('2027-02-12T19:00');
export const SAT = FRI + DAY;

export async function setUp(t, settings = {}, gateways = {}) {
  const server = createTestServer(t, gateways);
  const [ana, ben, carla, stranger] = await createActors(
    server,
    'Ana',
    'Ben',
    'Carla',
    'Sam',
  );
  const members = [ana, ben, carla];
  const { groupId } = await setUpGroup(server, members);
  const plan = await setUpVote(server, ana, groupId, {
    places: ['X', 'Y'],
    dates: [FRI, SAT],
    ...settings,
  });
  const send = (actor, name, input?, requestId?) =>
    actor.send(name, { ...plan.key, ...input }, requestId);
  return {
    ...plan,
    ...{ server, groupId, ana, ben, carla, stranger, send },
    /** How many such notices Ana, Ben and Carla each have. */
    told: (start) =>
      Promise.all(
        members.map(
          async (each) => (await noticesTo(server, each, start)).length,
        ),
      ),
    async refused(actor, name, input, reason) {
      const before = await plan.read();
      await assert.rejects(send(actor, name, input), reason);
      assert.deepEqual(await plan.read(), before);
    },
  };
}

export const refusalsOf = async (attempts) =>
  (await Promise.allSettled(attempts)).flatMap(
    ({ reason }) => reason?.message ?? [],
  );
