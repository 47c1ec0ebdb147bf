// Random histories run through the real commands and sweep, beside a model that shares no code with them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { deliveriesDue, deliveryDoc } from '@/functions/notices/refs';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { nudgePendingMembers } from '@/functions/outings/nudging';
import { movePlansOn } from '@/functions/plans/movePlansOn';
import { site } from '@/functions/web/site';
import { formatBookedTime } from '@/lib/outings/bookingMail';
import { guestsGoing, turnoutOf } from '@/lib/outings/outing';
import { rsvpDoc, rsvpsOf } from '@/lib/outings/refs';
import { ballotDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { Refusal } from '@/lib/refusal';
import { DAY, formatDayAndClock, HOUR, MINUTE, toManila } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { replyPathIn } from '../../support/outings';
import { listRestaurant, noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

const PLACES = Array.from({ length: 8 }, (_, index) => `P${index}`);
const DOOR = { lat: 14.55, lng: 121.05 };
const PARTY = { partySize: 2, note: '' };
const SHIFTS = [30 * MINUTE, -30 * MINUTE, 4 * HOUR, DAY, -DAY];

const dayOf = (instant) => toManila(instant).slice(0, 10);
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
  // What people are being asked to come to.
  question: winner.join(' '),
  stalled: false,
  results: model.results + 1,
});
const isVoting = (model) => model.state === 'voting';
const isUpcoming = ({ state }) => state === 'decided' || state === 'booked';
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
  const { now, deadline, dates, winner, stalled } = model;
  if (isUpcoming(model))
    return now >= winner[1] + 3 * HOUR && { state: 'done' };
  if (!isVoting(model) || now < deadline) return false;
  if (stalled)
    return (
      now >= Math.max(deadline, ...dates) + 7 * DAY && { state: 'cancelled' }
    );
  return winnerOf(model) ? decided(model, winnerOf(model)) : { stalled: true };
}

function afterMoving(model, place, startsAt) {
  const [oldPlace, oldStart] = model.winner;
  if (place === oldPlace && startsAt === oldStart) return {};
  if (startsAt !== oldStart && startsAt <= model.now) return false;
  const sameDay = dayOf(startsAt) === dayOf(oldStart);
  const table = place === oldPlace && model.table;
  const stays = ([, at]) =>
    sameDay && place === oldPlace && startsAt - at <= 3 * HOUR;
  return {
    winner: [place, startsAt],
    question: sameDay ? model.question : Symbol('another day'),
    state: table?.byHand ? 'booked' : 'decided',
    table: table && (table.byHand ? table : { at: startsAt }),
    checkIns: new Map([...model.checkIns].filter(stays)),
  };
}

/** Each runs a step for real, and returns the model's change: false if it must be refused. */
const STEPS = {
  place: ({ model, who, a, ask }) =>
    ask(
      who,
      'proposePlace',
      { place: { restaurantId: `P${a}` } },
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
      model.state === 'decided' &&
        !model.table &&
        model.checkIns.size === 0 &&
        newRound(model),
    ),
  book: ({ model: { table, winner, state }, organize }) =>
    organize(
      'markBooked',
      PARTY,
      (state === 'decided' ||
        (state === 'booked' && table.at !== winner[1])) && {
        state: 'booked',
        table: { byHand: true, at: winner[1] },
      },
    ),
  request: ({ model: { table, winner, state, now }, organize }) =>
    organize(
      'requestBooking',
      PARTY,
      state === 'decided' &&
        !table &&
        now < winner[1] && { table: { at: winner[1] } },
    ),
  async confirm({ model, desks, server }) {
    // Staff may open any mail that they have ever had, and only the newest may count.
    for (const link of desks.links)
      await site.request(
        `${link}?answer=confirmed`,
        { method: 'POST' },
        server,
      );
    const { state, table, now } = model;
    return (
      state === 'decided' && table && now < table.at && { state: 'booked' }
    );
  },
  unbook: ({ model, organize }) =>
    organize(
      'withdrawBooking',
      {},
      isUpcoming(model) && !!model.table && { state: 'decided', table: null },
    ),
  moveTime({ model, b, organize }) {
    const [place, from] = model.winner ?? [null, model.now];
    const startsAt = from + SHIFTS[b];
    return organize(
      'changeOuting',
      { startsAt },
      isUpcoming(model) && afterMoving(model, place, startsAt),
    );
  },
  movePlace: ({ model, a, organize }) =>
    organize(
      'changeOuting',
      { place: { restaurantId: PLACES[a] } },
      isUpcoming(model) && afterMoving(model, PLACES[a], model.winner[1]),
    ),
  async rsvp({ model, who, key, plan }) {
    if (!isUpcoming(model)) return;
    const { optionId } = plan.decision;
    await who.write(rsvpDoc(key, who.uid), {
      status: 'yes',
      guests: 0,
      optionId,
    });
    model.answers.set(who.uid, model.question);
  },
  guest: ({ model, organize }) =>
    organize(
      'addNamedGuest',
      { name: `G${model.guests.length}` },
      isUpcoming(model) && { guests: [...model.guests, model.question] },
    ),
  checkIn: ({ model, model: { now, winner, checkIns }, who, ask }) =>
    isUpcoming(model) &&
    ask(
      who,
      'checkIn',
      DOOR,
      now >= winner[1] - 30 * MINUTE && {
        checkIns: new Map(checkIns).set(who.uid, now),
      },
    ),
  cancel: ({ model, organize }) =>
    organize(
      'cancelPlan',
      {},
      !['done', 'cancelled'].includes(model.state) && { state: 'cancelled' },
    ),
  wait: ({ a, wait }) => wait((a + 1) * 6 * HOUR),
  arrive: ({ model, wait }) =>
    isUpcoming(model) && wait(Math.max(0, model.winner[1] - model.now)),
};

const WHILE_VOTING = {
  ...{ vote: 16, place: 5, date: 6, wait: 5, reopen: 6, close: 3, pick: 2 },
  ...{
    leave: 2,
    extend: 2,
    book: 2,
    unbook: 2,
    cancel: 1,
    rsvp: 3,
    moveTime: 2,
  },
};

const ONCE_DECIDED = {
  ...{ moveTime: 10, movePlace: 4, rsvp: 8, guest: 2, arrive: 3, checkIn: 6 },
  ...{
    request: 6,
    confirm: 4,
    book: 2,
    unbook: 2,
    wait: 1,
    reopen: 2,
    pick: 6,
  },
};

const historiesOf = (weights) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(
        ...Object.entries(weights).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
      fc.nat(3),
      fc.nat(7),
      fc.nat(4),
    ),
    { minLength: 10, maxLength: 30, size: 'max' },
  );

/** Empties the queue of what is to be sent. */
const takeParcels = ({ store, clock }) =>
  store.transact(async (tx) => {
    const deliveries = await tx.list(deliveriesDue(clock.now()));
    for (const { id } of deliveries) tx.delete(deliveryDoc(id));
    return deliveries.map(({ parcel }) => parcel);
  });

/** Answers, tables, nudges and check-ins are all for the place and time that stand. */
function assertOuting(model, { plan, rsvps, parcels, desks, reached }) {
  const [place, startsAt] = model.winner;
  const memberIds = model.members.map(({ uid }) => uid);
  const pendingIds = memberIds.filter(
    (uid) => model.answers.get(uid) !== model.question,
  );
  assert.deepEqual(turnoutOf(plan, rsvps, memberIds).pendingIds, pendingIds);
  assert.equal(
    guestsGoing(plan).length,
    model.guests.filter((question) => question === model.question).length,
  );
  assert.deepEqual(
    Object.keys(plan.attendance).sort(),
    [...model.checkIns.keys()].sort(),
  );

  for (const { notice, targets, mail } of parcels) {
    if (notice?.kind === 'rsvpNudge') {
      reached.add('nudged');
      assert.ok(
        notice.body.startsWith(`${place}, ${formatDayAndClock(startsAt)}.`),
      );
      assert.ok(targets.every(({ uid }) => pendingIds.includes(uid)));
    }
    if (!mail) continue;
    const [, kind, reference, when] =
      /^Booking (\w+) (\w+): table for 2, (.+)/.exec(mail.subject);
    if (kind === 'cancelled') desks.asked.delete(reference);
    else {
      desks.asked.set(reference, `${mail.to} ${when}`);
      desks.links.push(replyPathIn(mail));
    }
  }
  const table = model.state !== 'cancelled' && model.table;
  if (table?.byHand) {
    // The organizer has spoken to them, which settles whatever was mailed.
    desks.asked.clear();
    assert.equal(plan.booking.heldFor ?? startsAt, table.at);
  }
  assert.deepEqual(
    [...desks.asked.values()],
    table && !table.byHand
      ? [`${place}@example.com ${formatBookedTime(startsAt)}`]
      : [],
    'what restaurants believe from our mail',
  );
}

async function replay(server, people, history, reached) {
  const { groupId } = await setUpGroup(server, people);
  const now = server.clock.now();
  const start = { places: ['P1', 'P0'], dates: [now + 4 * DAY, now + 2 * DAY] };
  const { key, read } = await setUpVote(server, people[0], groupId, {
    restaurantId: 'P1',
    dates: start.dates,
    title: groupId,
    voteDeadline: now + DAY,
  });
  await people[1].send('proposePlace', {
    ...key,
    place: { restaurantId: 'P0' },
  });
  const model = {
    ...start,
    ...newRound({ now }),
    now,
    members: people,
    votes: new Set(),
    answers: new Map(),
    checkIns: new Map(),
    guests: [],
    results: 0,
  };
  const desks = { asked: new Map(), links: [] };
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
    await nudgePendingMembers(server, model.now);
    return afterWaiting(model);
  }
  async function expect(change) {
    if (change?.checkIns?.size < model.checkIns.size)
      reached.add('checkInsDropped');
    if (change?.checkIns && change.state && model.state === 'booked')
      reached.add(model.table.byHand ? 'movedByHand' : 'movedByMail');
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
    if (!decision) return;
    const [rsvps, parcels] = await Promise.all([
      server.store.list(rsvpsOf(key)),
      takeParcels(server),
    ]);
    assertOuting(model, { plan, rsvps, parcels, desks, reached });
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
        ...{ model, who, a, b, option, optionId },
        ...{ server, key, plan, desks, ask, organize, wait },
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

/** Returns the situations that the histories reached. */
async function explore(t, histories, runs) {
  const server = createTestServer(t);
  const people = await createActors(server, 'Ana', 'Ben', 'Carla', 'Dan');
  for (const name of PLACES) {
    await listRestaurant(server, name, { name, ...DOOR });
    await setBookingRequests(server, name, `${name}@example.com`);
  }
  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(histories, (history) =>
      replay(server, people, history, reached),
    ),
    {
      seed: 4,
      numRuns: Number(process.env.PLAN_HISTORIES ?? runs),
      unbiased: true,
      endOnFailure: true,
    },
  );
  return reached;
}

const assertReached = (reached, wanted) =>
  assert.deepEqual(
    wanted.split(' ').filter((each) => !reached.has(each)),
    [],
  );

test('in any history a plan has one winner, by the rule, and comes to an end', async (t) => {
  assertReached(
    await explore(t, historiesOf(WHILE_VOTING), 16),
    'voting stalled closed deadline picked decided booked done cancelled',
  );
});

test('however an outing moves, its answers, table, nudges and check-ins follow', async (t) => {
  const opening = [
    ['pick', 0, 0, 0],
    ['rsvp', 1, 0, 0],
    ['request', 0, 0, 0],
    ['confirm', 0, 0, 0],
    ['moveTime', 0, 0, 0],
    ['wait', 0, 5, 0],
  ];
  const histories = historiesOf(ONCE_DECIDED).map((steps) => [
    ...opening,
    ...steps,
  ]);
  assertReached(
    await explore(t, histories, 12),
    'nudged checkInsDropped movedByHand movedByMail voting done',
  );
});
