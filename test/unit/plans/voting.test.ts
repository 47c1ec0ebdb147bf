import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  answerOf,
  markSeen,
  membersByAnswer,
  newProposalIds,
  tickOf,
  toggleNone,
  toggleOptions,
} from '@/lib/plans/ballot';
import { canMove, stateAfter } from '@/lib/plans/moves';
import { planKeyIn } from '@/lib/plans/plan';
import { explainWin } from '@/lib/plans/result';
import {
  findWinner,
  lineOf,
  pairingsOf,
  tallyOptions,
} from '@/lib/plans/voting';
import { applyPatch } from '@/lib/patch';
import cases from '../../cases/votes.json';

const plan = {
  restaurants: [
    { id: 'x', addedAt: 1 },
    { id: 'y', addedAt: 2 },
  ],
  dates: [
    { id: 'sat', startsAt: 200, addedAt: 3 },
    { id: 'fri', startsAt: 100, addedAt: 4 },
  ],
};
const options = pairingsOf(plan);
const ballotFor = (id, ...optionIds) => ({
  id,
  votes: Object.fromEntries(optionIds.map((each) => [each, true])),
});

test('`try winner` settles every worked case', () => {
  const printed = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'dev/try/index.ts', 'winner', 'test/cases/votes.json'],
    { encoding: 'utf8' },
  );
  assert.deepEqual(
    printed
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    cases.map((each) => each.expect),
  );
});

test('no option that could win beats the winner', () => {
  const people = ['a', 'b', 'c', 'd'];
  const choices = fc.array(fc.subarray(options.map(({ id }) => id)), {
    minLength: 4,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      choices,
      fc.subarray(people),
      fc.constantFrom(99, 100, 200),
      (chosen, members, now) => {
        const ballots = people.map((id, index) =>
          ballotFor(id, ...chosen[index]),
        );
        let expected;
        let best = 0;
        const inTieOrder = { x_fri: 100, y_fri: 100, x_sat: 200, y_sat: 200 };
        for (const [id, startsAt] of Object.entries(inTieOrder)) {
          const votes = ballots.filter(
            (each) => members.includes(each.id) && each.votes[id],
          ).length;
          if (startsAt > now && votes > best) [expected, best] = [id, votes];
        }
        assert.equal(
          findWinner(tallyOptions(plan, ballots, members), now)?.id,
          expected,
        );
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});

test('a win is explained by the rule that settled it', () => {
  const why = (now, ...ballots) => {
    const tallies = tallyOptions(plan, ballots, ['a', 'b']);
    return explainWin(tallies, findWinner(tallies, now), now);
  };
  assert.equal(
    why(0, ballotFor('a', 'y_sat')),
    'The only option in the running, with 1 vote.',
  );
  assert.equal(
    why(0, ballotFor('a', 'y_sat', 'x_fri'), ballotFor('b', 'y_sat')),
    'Most votes: 2, against 1 for the next best.',
  );
  assert.equal(
    why(0, ballotFor('a', 'x_sat', 'y_fri')),
    'Tied at 1; the earlier date wins.',
  );
  assert.equal(
    why(0, ballotFor('a', 'y_sat', 'x_sat')),
    'Tied at 1; the restaurant added first wins.',
  );
  assert.equal(
    why(0, ballotFor('a', 'x_fri', 'y_fri', 'x_sat')),
    'Tied at 1; the earlier date wins, then the restaurant added first.',
  );
  assert.equal(
    why(150, ballotFor('a', 'x_fri', 'y_sat'), ballotFor('b', 'x_fri')),
    'The only option in the running, with 1 vote. A date that has passed cannot win.',
  );
});

test('anywhere on Friday or Saturday is two taps, and a full line is cleared by one', () => {
  const tapLine = (ballot, id) =>
    applyPatch(ballot, toggleOptions(plan, ballot, lineOf(options, id)));
  const friday = tapLine(null, 'fri');
  assert.equal(tickOf(lineOf(options, 'x'), friday), 'mixed');
  const both = tapLine(friday, 'sat');
  assert.equal(tickOf(options, both), true);
  assert.deepEqual(tapLine(both, 'x').votes, {
    x_fri: false,
    x_sat: false,
    y_fri: true,
    y_sat: true,
  });
});

test('"none of these work" hides my ticks until I take it back, or tick afresh', () => {
  const voted = ballotFor('a', 'x_fri', 'y_sat');
  const counted = (ballot) =>
    tallyOptions(plan, [ballot], ['a']).flatMap(({ id, votes }) =>
      votes ? id : [],
    );
  const none = applyPatch(voted, toggleNone(plan, voted));
  assert.deepEqual([answerOf(options, none), counted(none)], ['none', []]);
  assert.deepEqual(counted(applyPatch(none, toggleNone(plan, none))), [
    'x_fri',
    'y_sat',
  ]);
  assert.deepEqual(
    counted(applyPatch(none, toggleOptions(plan, none, [options[0]]))),
    ['x_fri'],
  );
});

test('a member with no vote on a present option is waited for', () => {
  const ballots = [
    ballotFor('a', 'x_fri'),
    ballotFor('b', 'removed_fri'),
    { id: 'c', none: true },
    ballotFor('left', 'x_fri'),
  ];
  assert.deepEqual(membersByAnswer(plan, ballots, ['a', 'b', 'c', 'd']), {
    voted: ['a'],
    none: ['c'],
    waiting: ['b', 'd'],
  });
});

test('a later proposal is new to a voter until they touch it or dismiss it', () => {
  const grown = {
    ...plan,
    dates: [
      ...plan.dates,
      { id: 'sun', startsAt: 300, addedAt: 5 },
      { id: 'mon', startsAt: 400, addedAt: 6 },
    ],
  };
  const ballot = toggleOptions(plan, null, [options[0]]);
  const after = (id) =>
    applyPatch(ballot, toggleOptions(grown, ballot, [{ id }]));
  assert.deepEqual(newProposalIds(grown, null, 0), []);
  assert.deepEqual(newProposalIds(grown, after('y_sat'), 0), ['sun', 'mon']);
  assert.deepEqual(newProposalIds(grown, ballot, 300), ['mon']);
  assert.deepEqual(newProposalIds(grown, after('y_sun'), 0), ['mon']);
  assert.deepEqual(
    newProposalIds(grown, { ...ballot, ...markSeen(grown) }, 0),
    [],
  );
});

test('only a live booking blocks reopening, and an ended plan allows nothing', () => {
  const decided = (status) => ({
    state: 'decided',
    booking: status && { status },
    attendance: {},
  });
  for (const status of [null, 'declined', 'withdrawn'])
    assert.equal(stateAfter(decided(status), 'reopen'), 'voting');
  assert.throws(
    () => stateAfter(decided('requested'), 'reopen'),
    /Withdraw that first/,
  );
  assert.throws(
    () => stateAfter({ state: 'booked' }, 'reopen'),
    /already booked/,
  );
  for (const state of ['done', 'cancelled'])
    for (const move of [
      'propose',
      'setDeadline',
      'decide',
      'reopen',
      'book',
      'unbook',
      'finish',
      'handOver',
      'cancel',
    ])
      assert.equal(canMove({ state }, move), false);
});

test('a plan is found in its own paths and in no other text', () => {
  for (const path of [
    '/groups/g/plans/p',
    '/groups/g/plans/p/booking',
    'groups/g/plans/p/ballots/u',
  ])
    assert.deepEqual(planKeyIn(path), { groupId: 'g', planId: 'p' });
  assert.equal(planKeyIn('/groups/g/new-plan'), null);
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (text) => planKeyIn(text) === null,
    ),
    { seed: 4 },
  );
});
