import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { site } from '@/functions/web/site';
import { groupDoc } from '@/lib/groups/refs';
import { turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { planDoc } from '@/lib/plans/refs';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { finalize, setUpBill } from '../../support/bills';
import { openFormat1, seen } from '../../support/format1';
import { noticesTo, setUpVote } from '../../support/plans';
import { opinionOf } from '../../support/reviews';
import { setUpDinner } from './dinner';

const DINNER = fromManila('2027-02-13T19:30');

async function goingTo({ store }, key) {
  const [plan, rsvps, group] = await Promise.all([
    store.get(planDoc(key)),
    store.list(rsvpsOf(key)),
    store.get(groupDoc(key.groupId)),
  ]);
  return turnoutOf(plan, rsvps, group.memberIds).going;
}

async function setUp(t) {
  const dinner = await setUpDinner(t, { startsAt: DINNER });
  const { server, ana, key, plan } = dinner;
  return {
    ...dinner,
    going: () => goingTo(server, key),
    move: async (to, requestId?) =>
      ana.send(
        'changeOuting',
        { ...key, revision: (await plan()).revision, ...to },
        requestId,
      ),
    async checkIn(diner) {
      const { lat, lng } = (await plan()).decision.restaurant.listing;
      await diner.send('checkIn', { ...key, lat, lng });
    },
  };
}

test('half an hour later keeps every answer, and mails the others once', async (t) => {
  const { server, ana, ben, cora, key, answer, move, going } = await setUp(t);
  await answer(ben, 'yes', 2);
  await ana.send('addNamedGuest', { ...key, name: 'Lola' });
  const later = { startsAt: DINNER + 30 * MINUTE };
  await Promise.all([move(later, 'tap'), move(later, 'tap')]);
  await move({ ...later, place: { restaurantId: 'helm' } });
  await sweep(server);
  assert.equal(await going(), 4);
  assert.deepEqual(
    server.mails.map(({ to }) => to).sort(),
    [ben.email, cora.email].sort(),
  );
  assert.match(
    server.mails[0].text,
    /^Helm, Sat 13 Feb, 8:00 pm. Moved from Sat 13 Feb, 7:30 pm. .*“I can’t make it”/,
  );
});

test('another Manila day asks everyone again, named guests too', async (t) => {
  const { ana, ben, key, plan, answer, move, going } = await setUp(t);
  await answer(ben, 'yes');
  await ana.send('addNamedGuest', { ...key, name: 'Lola' });
  await move({ startsAt: fromManila('2027-02-13T07:00') });
  await move({ startsAt: fromManila('2027-02-13T23:59') });
  assert.equal(await going(), 2);
  await move({ startsAt: fromManila('2027-02-14T00:00') });
  assert.equal(await going(), 0);
  const [{ id: guestId }] = (await plan()).namedGuests;
  await ana.send('confirmNamedGuest', { ...key, guestId });
  assert.equal(await going(), 1);
});

test('a change is refused in the past, from an old copy, and at a home there is no booking', async (t) => {
  const { server, ana, move, refuses } = await setUp(t);
  await refuses(
    ana,
    'changeOuting',
    { revision: 1, startsAt: server.clock.now() },
    /already passed/,
  );
  await move({ place: { name: 'Lola’s', home: true } });
  await refuses(
    ana,
    'changeOuting',
    { revision: 1, startsAt: DINNER + HOUR },
    /has changed/,
  );
  await refuses(
    ana,
    'markBooked',
    { partySize: 4, note: '' },
    /needs no booking/,
  );
});

test('a plan that began decided is put to a vote as it now stands', async (t) => {
  const {
    server,
    ana,
    key: { groupId },
  } = await setUp(t);
  const { key, read } = await setUpVote(server, ana, groupId, {
    places: ['X'],
    dates: [DINNER],
    decided: true,
  });
  const to = { place: { name: 'Y' }, startsAt: DINNER + DAY };
  await ana.send('changeOuting', { ...key, revision: 1, ...to });
  await ana.send('reopenVoting', { ...key, revision: 2 });
  const { restaurants, dates } = await read();
  assert.deepEqual(
    [restaurants[0].name, dates[0].startsAt],
    ['Y', to.startsAt],
  );
});

test('a check-in stops voting from reopening, and outlives a cancellation', async (t) => {
  const { server, ana, ben, key, plan, checkIn, refuses } = await setUp(t);
  server.advance(DINNER - server.clock.now());
  await checkIn(ben);
  await refuses(ana, 'reopenVoting', { revision: 1 }, /has checked in/);
  await ana.send('cancelPlan', key);
  assert.deepEqual(Object.keys((await plan()).attendance), [ben.uid]);
});

test('a final bill stops voting from reopening', async (t) => {
  const { server, ana, ben, key, refuses } = await setUp(t);
  const { billId } = await setUpBill(server, ana, key.groupId, {
    planId: key.planId,
    mode: 'equal',
    dinerIds: [ana.uid, ben.uid],
    total: 1000_00,
  });
  await finalize(server, ana, billId);
  await refuses(ana, 'reopenVoting', { revision: 1 }, /bill .* is final/);
});

test('after the meal, verified diners who have not reviewed are mailed the way to it', async (t) => {
  const { server, ana, ben, key, checkIn } = await setUp(t);
  server.advance(DINNER - server.clock.now());
  await Promise.all([ana, ben].map(checkIn));
  await ana.send('postReview', { ...key, opinion: opinionOf() });
  const promptsAfter = async (span) => {
    server.advance(span);
    await sweep(server);
    return server.mails.filter(({ subject }) => subject === 'How was Helm?');
  };
  assert.deepEqual(await promptsAfter(3 * HOUR), [], 'not at 22:30');
  const [mail, ...others] = await promptsAfter(10 * HOUR);
  assert.deepEqual([mail.to, others], [ben.email, []]);
  assert.match(mail.text, new RegExp(`/plans/${key.planId}/review$`, 'm'));
});

test('format 1 plans move with their answers, and their requests are watched and still answerable', async (t) => {
  const { server, people } = await openFormat1(t);
  const key = { groupId: 'barkada', planId: 'decided' };
  const { revision, decision } = await server.store.get(planDoc(key));
  const going = await goingTo(server, key);
  const startsAt = decision.startsAt + 30 * MINUTE;
  await people.ana.send('changeOuting', { ...key, revision, startsAt });
  assert.ok(going > 1);
  assert.equal(await goingTo(server, key), going);

  await sweep(server);
  server.advance(DAY + 10 * HOUR);
  await sweep(server);
  assert.deepEqual((await noticesTo(server, people.ben, 'Call')).sort(), [
    'Call about the change',
    'Call to book',
  ]);
  const link = `${seen.links.bookingRequested.path}?answer=confirmed`;
  await site.request(link, { method: 'POST' }, server);
  const requested = planDoc({ groupId: 'office', planId: 'requested' });
  assert.equal((await server.store.get(requested)).state, 'booked');
});
