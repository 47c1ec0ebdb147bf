import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { claimsOf } from '@/dev/logins';
import { sweep } from '@/functions/sweep';
import { restaurantDoc } from '@/lib/places/refs';
import { choiceOf } from '@/lib/plans/place';
import { ballotDoc, openPlansOf, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { listRestaurant, noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

const FRI = fromManila('2027-02-12T19:00');
const SAT = FRI + DAY;

async function setUp(t, settings = {}, gateways = {}) {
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

const refusalsOf = async (attempts) =>
  (await Promise.allSettled(attempts)).flatMap(
    ({ reason }) => reason?.message ?? [],
  );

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

test('noon today on the automatic deadline is decided before lunch', async (t) => {
  const { server, ana, ben, carla, send, vote, read, key, told } =
    await setUp(t);
  const noon = fromManila('2027-02-01T12:00');
  await vote(carla, ['X', SAT]);
  await send(ben, 'proposeDate', { startsAt: noon });
  assert.deepEqual(await told('New deadline'), [1, 0, 1]);
  const [lunch] = pairingsOf(await read());
  for (const voter of [ana, ben])
    await voter.write(ballotDoc(key, voter.uid), {
      votes: { [lunch.id]: true },
    });
  server.advance(2 * HOUR);
  await sweep(server);
  assert.equal((await read()).decision.startsAt, noon);
});

test('an organizer who set the deadline is told once before a leading date passes', async (t) => {
  const noon = fromManila('2027-02-01T12:00');
  const { server, ana, ben, carla, vote, read, told } = await setUp(t, {
    dates: [noon, SAT],
    openFor: '3 days',
  });
  const wait = (span) => (server.advance(span), sweep(server));
  await vote(carla, ['X', SAT]);
  await wait(2 * HOUR);
  assert.deepEqual(await told('Close voting now'), [0, 0, 0]);
  await vote(ben, ['Y', noon]);
  for (const span of [5, 5, 55]) await wait(span * MINUTE);
  assert.deepEqual(await told('Close voting now'), [1, 0, 0]);
  assert.equal(server.mails.at(-1).to, ana.email);
  const { state, voteDeadline, dueAt } = await read();
  assert.deepEqual(
    [state, voteDeadline, dueAt],
    ['voting', fromManila('2027-02-04T09:00'), voteDeadline],
  );
});

test('a span counts from when it is sent, however long the form was open', async (t) => {
  const { server, ana, send, read } = await setUp(t);
  const now = server.advance(2 * HOUR);
  await send(ana, 'setDeadline', { openFor: '15 minutes' });
  assert.equal((await read()).voteDeadline, now + 15 * MINUTE);
});

test('a reminder at 06:17 waits for 08:00', async (t) => {
  const { server, ana, send } = await setUp(t);
  const reminders = async (time) => {
    server.advance(fromManila(`2027-02-02T${time}`) - server.clock.now());
    await sweep(server);
    return server.mails.filter(({ subject }) => /^Your vote/.test(subject))
      .length;
  };
  await reminders('06:17');
  await send(ana, 'remindVoters');
  assert.deepEqual(
    [await reminders('07:59'), await reminders('08:00')],
    [0, 2],
  );
});

test('strangers can do nothing, and members cannot organize', async (t) => {
  const { ana, ben, stranger, refused, optionId, options, vote } =
    await setUp(t);
  await vote(ana, ['X', FRI]);
  const input = {
    ...{
      title: 'Mine',
      place: { name: 'Z' },
      startsAt: SAT + DAY,
      voteDeadline: FRI,
    },
    ...{
      revision: 0,
      optionId: optionId('X', FRI),
      proposalId: options[0].date.id,
      memberId: ben.uid,
    },
  };
  const organizing = [
    'setDeadline',
    'closeVoting',
    'pickOption',
    'reopenVoting',
    'handOverPlan',
    'rewordPlan',
    'changeOuting',
    'cancelPlan',
  ];
  const takingPart = [
    'createPlan',
    'proposePlace',
    'proposeDate',
    'removeProposal',
    'remindVoters',
  ];
  for (const name of [...organizing, ...takingPart])
    await refused(stranger, name, input, /not in this group/);
  for (const name of organizing)
    await refused(ben, name, input, /Only the plan’s organizer/);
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

test('a reminder reaches those yet to answer, at most once an hour', async (t) => {
  const { server, ana, ben, carla, send, told, key } = await setUp(t);
  await ben.write(ballotDoc(key, ben.uid), { none: true });
  assert.deepEqual(await send(ana, 'remindVoters', {}, 'same'), {
    reminded: 1,
  });
  assert.deepEqual(await send(ana, 'remindVoters', {}, 'same'), {
    reminded: 1,
  });
  server.advance(59 * MINUTE);
  await assert.rejects(send(carla, 'remindVoters'), /less than an hour ago/);
  server.advance(MINUTE);
  await send(ben, 'remindVoters');
  assert.deepEqual(await told('Your vote is needed'), [1, 0, 2]);
});

test('closing refuses a winner that the organizer was not shown', async (t) => {
  const { ana, ben, vote, refused, optionId } = await setUp(t);
  await vote(ana, ['Y', SAT]);
  await vote(ben, ['X', FRI]);
  await refused(
    ana,
    'closeVoting',
    { revision: 0, optionId: optionId('Y', SAT) },
    /taken the lead/,
  );
});

test('the deadline closes by the rule, and an unbooked outing ends 3 hours in', async (t) => {
  const { server, ana, ben, vote, read, told, refused, optionId } =
    await setUp(t);
  await vote(ben, ['Y', FRI], ['X', SAT]);
  const stateAt = async (instant) => {
    server.advance(instant - server.clock.now());
    await sweep(server);
    return (await read()).state;
  };
  const { voteDeadline } = await read();
  assert.equal(await stateAt(voteDeadline - 1), 'voting');
  assert.equal(await stateAt(voteDeadline), 'decided');
  const { decision, nudgeAt } = await read();
  assert.deepEqual(
    [decision.optionId, nudgeAt],
    [optionId('Y', FRI), voteDeadline + DAY],
  );
  assert.deepEqual(await told('Decided'), [1, 1, 1]);
  assert.equal(
    server.pushes.at(-1).body,
    'Y, Fri 12 Feb, 7:00 pm. Are you going? From Ana, Office.',
  );
  await refused(
    ben,
    'proposePlace',
    { place: { name: 'Z' } },
    /already decided/,
  );
  assert.equal(await stateAt(FRI + 3 * HOUR - 1), 'decided');
  assert.equal(await stateAt(FRI + 3 * HOUR), 'done');
  await refused(ana, 'cancelPlan', {}, /is over/);
});

test('with no winner the organizer is asked once, and an abandoned plan is cancelled', async (t) => {
  const { server, ana, ben, send, refused, read, told, optionId } =
    await setUp(t);
  for (const days of [1, 1, 10]) {
    server.advance(days * DAY);
    await sweep(server);
  }
  assert.deepEqual(await told('Your pick'), [1, 0, 0]);
  await refused(
    ben,
    'proposeDate',
    { startsAt: SAT + DAY },
    /Voting has closed/,
  );
  await refused(ana, 'remindVoters', {}, /Voting has closed/);
  await refused(
    ana,
    'pickOption',
    { revision: 0, optionId: optionId('X', FRI) },
    /already passed/,
  );
  await refused(
    ana,
    'pickOption',
    { revision: 0, optionId: 'gone' },
    /removed/,
  );

  await send(ana, 'proposeDate', { startsAt: SAT + DAY });
  server.advance(SAT + 8 * DAY - 1 - server.clock.now());
  await sweep(server);
  assert.equal((await read()).state, 'voting');
  server.advance(1);
  await sweep(server);
  assert.equal((await read()).state, 'cancelled');
});

test('reopening keeps the votes, and a late close cannot undo it', async (t) => {
  const { ana, ben, vote, send, refused, read, optionId, told } =
    await setUp(t);
  await vote(ben, ['Y', SAT]);
  const pick = () =>
    send(
      ana,
      'pickOption',
      { revision: 0, optionId: optionId('X', FRI) },
      'same',
    );
  await pick();
  await send(ana, 'reopenVoting', { revision: 1, voteDeadline: FRI - DAY });
  await pick();
  await refused(ana, 'closeVoting', { revision: 0 }, /plan has changed/);
  const { state, decision, nudgeAt, dueAt } = await read();
  assert.deepEqual(
    [state, decision, nudgeAt, dueAt],
    ['voting', null, null, FRI - DAY],
  );
  assert.deepEqual(await told('Voting reopened'), [0, 1, 1]);

  await send(ana, 'closeVoting', { revision: 2 });
  assert.equal((await read()).decision.optionId, optionId('Y', SAT));
  await send(ana, 'markBooked', { partySize: 3, note: '' });
  await refused(
    ana,
    'reopenVoting',
    { revision: (await read()).revision },
    /already booked/,
  );
});

test('a plan is handed to a member, who alone can then cancel it', async (t) => {
  const { ana, ben, stranger, send, refused, told } = await setUp(t);
  await refused(
    ana,
    'handOverPlan',
    { memberId: stranger.uid },
    /not in this group/,
  );
  await send(ana, 'handOverPlan', { memberId: ben.uid });
  assert.deepEqual(await told('You now organize'), [0, 1, 0]);
  await refused(ana, 'cancelPlan', {}, /Only the plan’s organizer/);
  await send(ben, 'cancelPlan');
  await refused(ben, 'cancelPlan', {}, /was cancelled/);
  assert.deepEqual(await told('Cancelled'), [1, 0, 1]);
});

test('one damaged plan does not hold up the sweep', async (t) => {
  const { server, groupId, ben, vote, read } = await setUp(t);
  await vote(ben, ['X', FRI]);
  await server.store.transact(async (tx) =>
    tx.set(planDoc({ groupId, planId: 'damaged' }), {
      groupId,
      state: 'voting',
      dueAt: 0,
    }),
  );
  server.advance(DAY);
  await sweep(server);
  assert.equal((await read()).state, 'decided');
  assert.equal(server.mails.length, 3);
});

test('close, pick, two sweeps and a last vote give one result and one notice each', async (t) => {
  // The rules read real time, so they still take the vote when our clock reaches the deadline.
  let ahead = 0;
  const date = Math.ceil(Date.now() / DAY + 7) * DAY;
  const { server, ana, ben, carla, vote, send, read, told, key, optionId } =
    await setUp(
      t,
      { dates: [date], voteDeadline: Date.now() + HOUR },
      { clock: { now: () => Date.now() + ahead } },
    );
  setLogLevel('silent');
  const rules = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  t.after(() => rules.cleanup());
  const phone = rules
    .authenticatedContext(carla.uid, claimsOf(carla.uid))
    .firestore();
  const cast = (votes) =>
    setDoc(doc(phone, ballotDoc(key, carla.uid).path), {
      votes,
      at: Date.now(),
      v: 2,
    });
  const [x, y] = ['X', 'Y'].map((name) => optionId(name, date));
  await vote(ben, ['Y', date]);
  await cast({});
  ahead = HOUR;

  const [lastVote, closed, picked, ...sweeps] = (
    await Promise.allSettled([
      cast({ [x]: true }),
      send(ana, 'closeVoting', { revision: 0 }),
      send(ana, 'pickOption', { revision: 0, optionId: y }),
      sweep(server),
      sweep(server),
    ])
  ).map(({ status }) => status === 'fulfilled');
  await sweep(server);

  const { decision, revision } = await read();
  assert.deepEqual([revision, ...sweeps], [1, true, true]);
  assert.deepEqual(
    [closed, picked],
    [decision.how === 'closed', decision.how === 'picked'],
  );
  assert.equal(
    decision.tallies[x],
    Number(lastVote),
    'a vote is counted exactly when it was accepted',
  );
  assert.equal(decision.optionId, lastVote && !picked ? x : y);
  assert.deepEqual(await told('Decided'), [1, 1, 1]);
  assert.equal(
    server.pushes.filter(({ title }) => title.startsWith('Decided')).length,
    3,
  );
  assert.equal(server.mails.length, 3);
  await assert.rejects(cast({ [y]: true }), { code: 'permission-denied' });
});
