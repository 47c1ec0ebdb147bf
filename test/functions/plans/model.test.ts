// Random histories run through the real commands and sweep, beside a model that shares no code with them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { movePlansOn } from '@/functions/plans/movePlansOn';
import { ballotDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { Refusal } from '@/lib/refusal';
import { DAY, HOUR } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

const nth = (list, index) => list[index % list.length];

function winnerOf({ places, dates, votes, members, now }) {
  let winner = null;
  let best = 0;
  for (const date of dates.filter((each) => each > now).sort((a, b) => a - b))
    for (const place of places) {
      const count = members.filter(({ uid }) =>
        votes.has(`${uid} ${place} ${date}`),
      ).length;
      if (count > best) [winner, best] = [[place, date], count];
    }
  return winner;
}

const decided = (model, winner) => ({
  state: 'decided',
  winner,
  stalled: false,
  results: model.results + 1,
});
const isVoting = (model) => model.state === 'voting';
const takesVotes = (model) => isVoting(model) && model.now < model.deadline;
const mayAdd = (model, who, list, item) =>
  (takesVotes(model) || (isVoting(model) && who === model.members[0])) &&
  list.length < 5 &&
  !list.includes(item);
const newRound = ({ now }) => ({
  state: 'voting',
  winner: null,
  stalled: false,
  deadline: now + DAY,
});

function afterWaiting(model) {
  const { state, now, deadline, dates, winner, stalled } = model;
  if (state === 'decided' || state === 'booked')
    return now >= winner[1] + 3 * HOUR && { state: 'done' };
  if (!isVoting(model) || now < deadline) return false;
  if (stalled)
    return (
      now >= Math.max(deadline, ...dates) + 7 * DAY && { state: 'cancelled' }
    );
  return winnerOf(model) ? decided(model, winnerOf(model)) : { stalled: true };
}

/** Each runs a step for real, and returns the model's change: false if it must be refused. */
const STEPS = {
  place: ({ model, who, a, ask }) =>
    ask(
      who,
      'proposePlace',
      { place: { name: `P${a}` } },
      mayAdd(model, who, model.places, `P${a}`) && {
        places: [...model.places, `P${a}`],
      },
    ),
  date({ model, who, a, ask }) {
    const startsAt = model.now + a * 12 * HOUR;
    return ask(
      who,
      'proposeDate',
      { startsAt },
      a > 0 &&
        mayAdd(model, who, model.dates, startsAt) && {
          dates: [...model.dates, startsAt],
        },
    );
  },
  async vote({ model, who, option, optionId, key }) {
    if (!takesVotes(model)) return;
    const vote = `${who.uid} ${option.join(' ')}`;
    if (!model.votes.delete(vote)) model.votes.add(vote);
    await who.write(ballotDoc(key, who.uid), {
      votes: { [optionId]: model.votes.has(vote) },
    });
  },
  leave: ({ model: { members }, who, ask }) =>
    members.length > 1 &&
    ask(
      who,
      'leaveGroup',
      {},
      { members: members.filter((each) => each !== who) },
    ),
  close: ({ model, organize }) =>
    organize(
      'closeVoting',
      {},
      isVoting(model) && winnerOf(model) && decided(model, winnerOf(model)),
    ),
  pick: ({ model, option, optionId, organize }) =>
    organize(
      'pickOption',
      { optionId },
      isVoting(model) && option[1] > model.now && decided(model, option),
    ),
  extend: ({ model, organize }) =>
    organize(
      'setDeadline',
      { voteDeadline: model.now + DAY },
      isVoting(model) && newRound(model),
    ),
  reopen: ({ model, organize }) =>
    organize(
      'reopenVoting',
      { voteDeadline: model.now + DAY },
      model.state === 'decided' && newRound(model),
    ),
  book: ({ model, organize }) =>
    organize(
      'markBooked',
      { partySize: 2, note: '' },
      model.state === 'decided' && { state: 'booked' },
    ),
  unbook: ({ model, organize }) =>
    organize(
      'withdrawBooking',
      {},
      model.state === 'booked' && { state: 'decided' },
    ),
  cancel: ({ model, organize }) =>
    organize(
      'cancelPlan',
      {},
      !['done', 'cancelled'].includes(model.state) && { state: 'cancelled' },
    ),
  wait: ({ a, wait }) => wait((a + 1) * 6 * HOUR),
};

const WEIGHTS = {
  vote: 16,
  place: 5,
  date: 6,
  wait: 5,
  reopen: 6,
  close: 3,
  pick: 2,
  leave: 2,
  extend: 2,
  book: 3,
  unbook: 3,
  cancel: 1,
};

const histories = fc.array(
  fc.tuple(
    fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
        Array(weight).fill(name),
      ),
    ),
    fc.nat(3),
    fc.nat(7),
    fc.nat(4),
  ),
  { minLength: 10, maxLength: 30, size: 'max' },
);

async function replay(server, people, history, reached) {
  const { groupId } = await setUpGroup(server, people);
  const now = server.clock.now();
  const start = { places: ['P1', 'P0'], dates: [now + 4 * DAY, now + 2 * DAY] };
  const { key, read } = await setUpVote(server, people[0], groupId, {
    ...start,
    title: groupId,
    voteDeadline: now + DAY,
  });
  const model = {
    ...start,
    ...newRound({ now }),
    now,
    members: people,
    votes: new Set(),
    results: 0,
  };
  let plan = await read();

  async function ask(actor, name, input, change) {
    const sent = actor.send(name, {
      ...key,
      revision: plan.revision,
      ...input,
    });
    await (change
      ? sent
      : assert.rejects(sent, Refusal, `${name} should be refused`));
    return change;
  }
  const organize = (...request) => ask(model.members[0], ...request);
  async function wait(span) {
    model.now = server.advance(span);
    await movePlansOn(server, model.now);
    return afterWaiting(model);
  }
  async function expect(change) {
    Object.assign(model, change);
    plan = await read();
    const { state, decision, organizerId, open, dueAt } = plan;
    assert.deepEqual(
      [
        state,
        decision && [decision.restaurant.name, decision.startsAt],
        open && organizerId,
      ],
      [model.state, model.winner, open && model.members[0].uid],
    );
    assert.equal(
      dueAt !== null,
      open,
      'the sweep comes back to every open plan',
    );
    reached
      .add(state)
      .add(model.stalled ? 'stalled' : (decision?.how ?? state));
  }

  for (const [name, person, a, b] of history) {
    const option = [nth(model.places, a), nth(model.dates, b)];
    const optionId = pairingsOf(plan).find(
      ({ restaurant, date }) =>
        restaurant.name === option[0] && date.startsAt === option[1],
    ).id;
    const who = nth(model.members, person);
    await expect(
      await STEPS[name]({
        model,
        who,
        a,
        option,
        optionId,
        key,
        ask,
        organize,
        wait,
      }),
    );
  }

  await expect(await wait(30 * DAY));
  await expect(await wait(HOUR));
  assert.match(plan.state, /^(done|cancelled)$/, 'left alone, every plan ends');
  assert.equal(
    (await noticesTo(server, model.members[0], `Decided: ${groupId}`)).length,
    model.results,
  );
}

test('in any history a plan has one winner, by the rule, and comes to an end', async (t) => {
  const server = createTestServer(t);
  const people = await createActors(server, 'Ana', 'Ben', 'Carla', 'Dan');
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(histories, (history) =>
      replay(server, people, history, reached),
    ),
    {
      seed: 4,
      numRuns: Number(process.env.PLAN_HISTORIES ?? 25),
      unbiased: true,
      endOnFailure: true,
    },
  );
  assert.deepEqual([...reached].sort(), [
    'booked',
    'cancelled',
    'closed',
    'deadline',
    'decided',
    'done',
    'picked',
    'stalled',
    'voting',
  ]);
});
