// Random histories run through the real commands and sweep, beside a model that shares no code with them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { deliveriesDue, deliveryDoc } from '@/functions/notices/refs';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { nudgePendingMembers } from '@/functions/outings/nudging';
import { movePlansOn } from '@/functions/plans/movePlansOn';
import { formatBookedTime } from '@/lib/outings/bookingMail';
import { guestsGoing, turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { Refusal } from '@/lib/refusal';
import { DAY, formatDayAndClock, HOUR } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { replyPathIn } from '../../support/outings';
import { listRestaurant, noticesTo, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';
import { afterWaiting, DOOR, newRound, nth, PLACES, STEPS } from './model';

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
async function takeParcels({ store, clock }) {
  const deliveries = await store.list(deliveriesDue(clock.now()));
  if (deliveries.length > 0)
    await store.transact(async (tx) =>
      deliveries.forEach(({ id }) => tx.delete(deliveryDoc(id))),
    );
  return deliveries.map(({ parcel }) => parcel);
}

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
