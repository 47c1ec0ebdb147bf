import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { FRI, SAT, setUp } from './vote';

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
