import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { connectUnderRules } from '@/dev/firestoreAs';
import { sweep } from '@/functions/sweep';
import { ballotDoc } from '@/lib/plans/refs';
import { DAY, HOUR } from '@/lib/time';
import { FRI, SAT, setUp } from './vote';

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
  const { phone, close } = await connectUnderRules(server.projectId, carla.uid);
  t.after(close);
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
