import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { sweep } from '@/functions/sweep';
import { rsvpDoc } from '@/lib/outings/refs';
import { planDoc } from '@/lib/plans/refs';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { setUpOuting } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

/** Ana's decided dinner with Ben and Cora, with its first notices already delivered and forgotten. */
export async function setUpDinner(t, options = {}) {
  const server = createTestServer(t);
  const [ana, ben, cora, stranger] = await createActors(
    server,
    'Ana Reyes',
    'Ben',
    'Cora',
    'Dan',
  );
  const { groupId, invite } = await setUpGroup(server, [ana, ben, cora]);
  const { key, optionId } = await setUpOuting(server, ana, groupId, options);
  await sweep(server);
  server.mails.length = server.pushes.length = 0;
  const plan = () => server.store.get(planDoc(key));
  return {
    server,
    ana,
    ben,
    cora,
    stranger,
    invite,
    key,
    optionId,
    plan,
    answer: (actor, status, guests = 0) =>
      actor.write(rsvpDoc(key, actor.uid), { status, guests, optionId }),
    pushesTo: ({ uid }) =>
      server.pushes
        .filter(({ userId }) => userId === uid)
        .map(({ title }) => title),
    async refuses(actor, name, input, sentence) {
      const before = await plan();
      await assert.rejects(actor.send(name, { ...key, ...input }), sentence);
      assert.deepEqual(await plan(), before);
    },
  };
}
