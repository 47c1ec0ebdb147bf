import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { restaurantDoc } from '@/lib/places/refs';
import { choiceOf } from '@/lib/plans/place';
import { ballotDoc, openPlansOf, planDoc } from '@/lib/plans/refs';
import { DAY, fromManila, HOUR } from '@/lib/time';
import { listRestaurant, setUpVote } from '../../support/plans';
import { FRI, refusalsOf, SAT, setUp } from './vote';

test('a plan needs only a title, and a repeated request makes one', async (t) => {
  const { server, groupId, ben, send, told } = await setUp(t);
  const create = () =>
    send(ben, 'createPlan', { title: '  Ramen\nnight ' }, 'same');
  const { planId } = await create();
  assert.deepEqual(await create(), { planId });
  const plan = await server.store.get(planDoc({ groupId, planId }));
  assert.deepEqual(
    [plan.title, plan.organizerId, plan.voteDeadline],
    ['Ramen night', ben.uid, fromManila('2027-02-02T09:00')],
  );
  assert.deepEqual(await told('New plan: Ramen'), [1, 0, 1]);
  await assert.rejects(
    send(ben, 'createPlan', { title: ' ' }),
    /Enter a title/,
  );
  await assert.rejects(
    send(ben, 'createPlan', { title: 'x'.repeat(61) }),
    /at most 60/,
  );
  await assert.rejects(
    send(ben, 'createPlan', {
      title: 'Late',
      voteDeadline: server.clock.now(),
    }),
    /already passed/,
  );
});

test('a group has at most 50 open plans, also when two are made at once', async (t) => {
  const { server, groupId, ana, ben, send, read } = await setUp(t);
  const plan = await read();
  await server.store.transact(async (tx) => {
    for (let copy = 0; copy < 48; copy++)
      tx.set(planDoc({ groupId, planId: `copy${copy}` }), plan);
  });
  const refusals = await refusalsOf(
    [ana, ben].map((each) => send(each, 'createPlan', { title: 'More' })),
  );
  assert.match(refusals.join(), /at most 50 open plans/);
  assert.equal(await server.store.count(openPlansOf(groupId)), 50);
  await send(ana, 'cancelPlan');
  assert.ok(await send(ben, 'createPlan', { title: 'Room again' }));
});

test('a plan starts from earlier places as they are now listed, or else by name', async (t) => {
  const { server, groupId, ben, send, read } = await setUp(t);
  for (const restaurantId of ['manam', 'closed']) {
    await listRestaurant(server, restaurantId, { name: restaurantId });
    await send(ben, 'proposePlace', { place: { restaurantId } });
  }
  await listRestaurant(server, 'manam', { area: 'Makati' });
  await server.store.transact(async (tx) => tx.delete(restaurantDoc('closed')));
  const places = (await read()).restaurants.map(choiceOf);
  const { planId } = await send(ben, 'createPlan', { title: 'Again', places });
  const { restaurants } = await server.store.get(planDoc({ groupId, planId }));
  assert.deepEqual(
    restaurants.map(({ name, listing }) => listing?.area ?? name),
    ['X', 'Y', 'Makati', 'closed'],
  );
});

test('a new plan names what is wrong with its places and dates', async (t) => {
  const { server, groupId, ben, send } = await setUp(t);
  const named = (letters) => [...letters].map((name) => ({ name }));
  for (const [input, reason] of [
    [{ places: named('ABCDEF') }, /at most 5 places/],
    [{ places: named('Aa') }, /already in this plan/],
    [{ places: [{ name: 'https://maps.app.goo.gl/x' }] }, /Enter the name/],
    [{ places: [{ name: 'A', link: 'tel:911' }] }, /http or https/],
    [{ dates: Array(6).fill(FRI) }, /at most 5 dates/],
    [{ dates: [server.clock.now()] }, /already passed/],
    [{ decided: true, places: named('A') }, /one place and one time/],
    [
      { decided: true, places: named('AB'), dates: [FRI] },
      /one place and one time/,
    ],
  ])
    await assert.rejects(
      send(ben, 'createPlan', { title: 'T', ...input }),
      reason,
    );
  assert.equal(await server.store.count(openPlansOf(groupId)), 1);
});

test('a new plan is mailed, and one that is already decided invites with no vote', async (t) => {
  const { server, ben, carla, read } = await setUp(t, {
    title: 'Lola turns 80',
    note: 'Tower 2, 14F\r\nbring  drinks',
    places: ['X'],
    dates: [FRI],
    decided: true,
  });
  const { state, decision, dueAt, nudgeAt, groupId } = await read();
  assert.deepEqual(
    [state, decision.how, dueAt, nudgeAt],
    ['decided', 'set', FRI + 3 * HOUR, server.clock.now() + DAY],
  );
  await sweep(server);
  await setUpVote(server, carla, groupId, { places: ['X', 'Y'], dates: [SAT] });
  await sweep(server);
  const [invitation, vote] = server.mails.filter(({ to }) => to === ben.email);
  assert.equal(invitation.subject, 'You are invited: Lola turns 80');
  assert.match(
    invitation.text,
    /^X, Fri 12 Feb, 7:00 pm. “Tower 2, 14F\nbring drinks”/,
  );
  assert.match(vote.text, /^X or Y\? .*From Carla, Office/);
});

test('a title is corrected quietly, and a new note on an outing is news', async (t) => {
  const { ana, send, read, told } = await setUp(t, {
    places: ['X'],
    dates: [FRI],
    decided: true,
  });
  await send(ana, 'rewordPlan', { note: 'Bring drinks' });
  await send(ana, 'rewordPlan', { title: 'Despedida' });
  const { title, note } = await read();
  assert.deepEqual([title, note], ['Despedida', 'Bring drinks']);
  await send(ana, 'rewordPlan', { note: '' });
  assert.equal((await read()).note, '');
  assert.deepEqual(await told('New note'), [0, 1, 1]);
});

test('past dates and duplicates are refused with the reason', async (t) => {
  const { server, ben, send, refused, read } = await setUp(t, {
    places: ['Café Juanita & Co.'],
  });
  await refused(
    ben,
    'proposeDate',
    { startsAt: server.clock.now() + 59_000 },
    /already passed/,
  );
  await refused(
    ben,
    'proposeDate',
    { startsAt: FRI + 400 * DAY },
    /within the next year/,
  );
  await refused(
    ben,
    'proposeDate',
    { startsAt: FRI + 30_000 },
    /Fri 12 Feb, 7:00 pm is already in/,
  );
  await refused(
    ben,
    'proposePlace',
    { place: { name: ' cafe  JUANITA and co' } },
    /Café Juanita & Co. is already in/,
  );
  await refused(
    ben,
    'proposePlace',
    { place: { restaurantId: 'nowhere' } },
    /no longer list/,
  );
  for (const restaurantId of ['manam', 'manam-branch']) {
    await listRestaurant(server, restaurantId);
    await send(ben, 'proposePlace', { place: { restaurantId } }, restaurantId);
    await send(ben, 'proposePlace', { place: { restaurantId } }, restaurantId);
  }
  await refused(
    ben,
    'proposePlace',
    { place: { restaurantId: 'manam' } },
    /already in/,
  );
  await refused(
    ben,
    'proposePlace',
    { place: { name: 'manam' } },
    /already in/,
  );
  assert.equal((await read()).restaurants.length, 3);
});

test('two people adding at once get no duplicate and no sixth', async (t) => {
  const { ben, carla, send, read } = await setUp(t, {
    places: ['A', 'B', 'C', 'D'],
    dates: [FRI, SAT, SAT + DAY],
  });
  const race = async (name, first, second) =>
    (
      await refusalsOf([send(ben, name, first), send(carla, name, second)])
    ).join();
  assert.match(
    await race('proposeDate', { startsAt: FRI - DAY }, { startsAt: FRI - DAY }),
    /already in/,
  );
  assert.match(
    await race(
      'proposeDate',
      { startsAt: FRI + HOUR },
      { startsAt: SAT + HOUR },
    ),
    /at most 5 dates/,
  );
  assert.match(
    await race(
      'proposePlace',
      { place: { name: 'E' } },
      { place: { name: 'F' } },
    ),
    /at most 5 places/,
  );
  const { restaurants, dates } = await read();
  assert.deepEqual([restaurants.length, dates.length], [5, 5]);
});

test('a proposer removes until someone else votes, and the organizer always', async (t) => {
  const { ana, ben, carla, send, refused, read, key } = await setUp(t);
  async function proposeAndVote(voter) {
    await send(ben, 'proposePlace', { place: { name: 'Z' } });
    const { restaurants, dates } = await read();
    const proposalId = restaurants[2].id;
    await voter?.write(ballotDoc(key, voter.uid), {
      votes: { [`${proposalId}_${dates[0].id}`]: true },
    });
    return { proposalId };
  }
  const first = await proposeAndVote(ben);
  await refused(carla, 'removeProposal', first, /whoever proposed it/);
  await send(ben, 'removeProposal', first);
  await refused(ben, 'removeProposal', first, /already been removed/);

  const second = await proposeAndVote(carla);
  await refused(ben, 'removeProposal', second, /Someone else has voted/);
  await send(ana, 'removeProposal', second);

  await proposeAndVote(null);
  await refused(ana, 'closeVoting', { revision: 0 }, /Pick one instead/);
});
