import assert from 'node:assert/strict';
import { test } from 'node:test';
import { meterStore } from '@/dev/stack/meter';
import { followBallot, followPlan } from '@/functions/plans/allAnswered';
import { ballotDoc, ballotsBy, openPlansFor } from '@/lib/plans/refs';
import { DAY } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

/** A vote on two options, in which each write is followed by its trigger. */
async function setUp(t) {
  const server = createTestServer(t);
  const people = await createActors(server, 'Ana', 'Ben', 'Cai');
  const { groupId, invite } = await setUpGroup(server, people);
  const { key, read, options } = await setUpVote(server, people[0], groupId, {
    places: ['X', 'Y'],
    dates: [server.clock.now() + 7 * DAY],
  });

  /** Gives the documents that the trigger read. */
  async function answer({ uid, write }, fields) {
    const ref = ballotDoc(key, uid);
    const before = (await server.store.get(ref)) ?? undefined;
    await write(ref, fields);
    const after = await server.store.get(ref);
    const usage = { reads: 0, writes: 0 };
    const store = meterStore(server.store, usage);
    await followBallot(
      { ...server, store },
      { ...key, uid },
      { before, after },
    );
    return usage.reads;
  }

  async function changePlan(command) {
    const before = await read();
    await command(before);
    const versions = { before, after: await read() };
    // A trigger may be delivered twice.
    await Promise.all([1, 2].map(() => followPlan(server, key, versions)));
  }

  return {
    server,
    people,
    invite,
    key,
    answer,
    changePlan,
    tick: (voter, index, works = true) =>
      answer(voter, { votes: { [options[index].id]: works } }),
    told: () =>
      Promise.all(
        people.map(
          async (each) => (await noticesTo(server, each, 'Everyone')).length,
        ),
      ),
  };
}

test('the organizer hears once that everyone has answered, and again after a reopening', async (t) => {
  const { server, people, key, answer, tick, changePlan, told } =
    await setUp(t);
  const [ana, ben, cai] = people;
  await tick(ana, 0);
  assert.ok((await tick(ben, 0)) <= 3, 'a first answer lists no ballots');
  assert.equal(await tick(ben, 1), 1);
  assert.equal(await tick(ben, 1, false), 0);
  await answer(cai, { votes: {} });
  assert.deepEqual(await told(), [0, 0, 0]);
  await answer(cai, { none: true });
  await tick(cai, 0);
  assert.deepEqual(await told(), [1, 0, 0]);

  await changePlan(({ revision }) =>
    ana.send('closeVoting', { ...key, revision }),
  );
  const voteDeadline = server.clock.now() + DAY;
  await changePlan(({ revision }) =>
    ana.send('reopenVoting', { ...key, revision, voteDeadline }),
  );
  assert.deepEqual(await told(), [2, 0, 0]);
});

test('the organizer hears when the last holdout leaves', async (t) => {
  const { people, key, tick, changePlan, told } = await setUp(t);
  const [ana, ben, cai] = people;
  await tick(ana, 0);
  await tick(ben, 0);
  await changePlan(() => cai.send('leaveGroup', { groupId: key.groupId }));
  assert.deepEqual(await told(), [1, 0, 0]);
});

test('one query finds a person’s open plans as they join and leave, and one their ballots', async (t) => {
  const { server, invite, key, tick } = await setUp(t);
  const [dee] = await createActors(server, 'Dee');
  const found = () =>
    Promise.all(
      [openPlansFor(dee.uid), ballotsBy(dee.uid, 0)].map(server.store.count),
    );
  assert.deepEqual(await found(), [0, 0]);
  await dee.send('joinGroup', { invite: invite.token });
  await tick(dee, 0);
  assert.deepEqual(await found(), [1, 1]);
  await dee.send('leaveGroup', { groupId: key.groupId });
  assert.deepEqual(await found(), [0, 0]);
});
