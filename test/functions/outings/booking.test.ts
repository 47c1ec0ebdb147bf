import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { sweep } from '@/functions/sweep';
import { site } from '@/functions/web/site';
import { userDoc } from '@/lib/account/refs';
import { rsvpsOf } from '@/lib/outings/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { replyPathIn } from '../../support/outings';
import { setUpDinner } from './dinner';

const DINNER = fromManila('2027-02-13T19:30');
const DESK = 'tables@restaurant.example';

async function setUp(t) {
  const dinner = await setUpDinner(t, {
    startsAt: DINNER,
  });
  const { server, ana, key, plan } = dinner;
  await setBookingRequests(server, 'helm', DESK);
  const visit = (path, method = 'GET') =>
    site.request(path, { method }, server);
  async function letters() {
    await sweep(server);
    return server.mails.filter(({ to }) => to === DESK);
  }
  return {
    ...dinner,
    visit,
    letters,
    mailedTo: ({ email }) =>
      server.mails
        .filter(({ to }) => to === email)
        .map(({ subject }) => subject),
    move: async (to) =>
      ana.send('changeOuting', {
        ...key,
        revision: (await plan()).revision,
        ...to,
      }),
    read: async (path) => (await visit(path)).text(),
    reply: (path, answer) => visit(`${path}?answer=${answer}`, 'POST'),
    /** Returns the path of the reply link that the restaurant gets. */
    async ask(name, partySize, note = '') {
      await ana.send(name, { ...key, partySize, note });
      return replyPathIn((await letters()).at(-1));
    },
    async standing() {
      const { state, booking } = await plan();
      return `${state}, ${booking.status}, ${booking.partySize}`;
    },
  };
}

test('a request is mailed, opening its link changes nothing, and confirming books the plan', async (t) => {
  const {
    server,
    ana,
    ben,
    plan,
    ask,
    letters,
    read,
    visit,
    reply,
    standing,
    pushesTo,
  } = await setUp(t);
  await ana.write(userDoc(ana.uid), { phone: '+639171234567' });
  const link = await ask('requestBooking', 6, 'A <b>cake</b>,\nPhone: 0');
  const [mail] = await letters();
  assert.match(mail.subject, /table for 6, Saturday 13 February 2027, 7:30 pm/);
  assert.match(
    mail.text,
    /^Name: Ana Reyes\nPhone: 0917 123 4567\nNote from the guest:\n> A <b>cake<\/b>,\n> Phone: 0$/m,
  );

  const before = await plan();
  assert.match(await read(link), /A &lt;b&gt;cake/);
  await visit(`${link}?answer=confirmed`);
  await visit(link, 'HEAD');
  assert.equal((await reply(link, 'perhaps')).status, 400);
  assert.deepEqual(await plan(), before);
  assert.equal(await standing(), 'decided, requested, 6');

  await reply(link, 'confirmed');
  await reply(link, 'declined');
  assert.equal(await standing(), 'booked, confirmed, 6');
  assert.match(await read(link), /Booking confirmed/);
  assert.doesNotMatch(await read(link), /<form/);
  await sweep(server);
  for (const member of [ana, ben])
    assert.deepEqual(pushesTo(member), ['Table for 6 confirmed']);
});

test('nothing that a member can read lets them answer, or names the address or the guest', async (t) => {
  const { server, plan, ask, reply, visit, standing } = await setUp(t);
  const link = await ask('requestBooking', 6);
  const readable = JSON.stringify([
    await plan(),
    await server.store.get(restaurantDoc('helm')),
  ]);
  for (const secret of [link.split('/').at(-1), DESK, 'Ana Reyes'])
    assert.ok(!readable.includes(secret), secret);
  for (const guess of Object.values((await plan()).booking.request)) {
    await reply(`/booking/${guess}`, 'confirmed');
    assert.equal((await visit(`/booking/${guess}`)).status, 404);
  }
  assert.equal(await standing(), 'decided, requested, 6');
});

test('two staff answering at once give one answer', async (t) => {
  const { server, ana, ask, reply, standing, pushesTo } = await setUp(t);
  const link = await ask('requestBooking', 6);
  await Promise.all([reply(link, 'confirmed'), reply(link, 'declined')]);
  await sweep(server);
  assert.match(await standing(), /booked, confirmed|decided, declined/);
  assert.equal(pushesTo(ana).length, 1);
});

test('a double tap, or a late copy, sends one request', async (t) => {
  const { ana, key, letters, standing } = await setUp(t);
  const send = (id) =>
    ana.send('requestBooking', { ...key, partySize: 6, note: '' }, id);
  await Promise.all([send('tap'), send('tap')]);
  await assert.rejects(send('another'), /already has a booking/);
  assert.equal((await letters()).length, 1);
  await ana.send('withdrawBooking', key);
  await send('tap');
  assert.equal(await standing(), 'decided, withdrawn, 6');
});

test('after a decline the organizer can ask again or reopen voting', async (t) => {
  const { ana, ben, key, plan, ask, read, reply, standing, pushesTo, refuses } =
    await setUp(t);
  const { revision } = await plan();
  const first = await ask('requestBooking', 12);
  await refuses(ana, 'reopenVoting', { revision }, /Withdraw/);
  await reply(first, 'declined');
  assert.equal(await standing(), 'decided, declined, 12');

  const second = await ask('requestBooking', 8);
  assert.deepEqual([pushesTo(ana), pushesTo(ben)], [['Request declined'], []]);
  await reply(first, 'confirmed');
  assert.equal(await standing(), 'decided, requested, 8');
  await reply(second, 'declined');
  await ana.send('reopenVoting', { ...key, revision });
  assert.match(await read(second), /This request is closed/);
});

test('changing an unanswered request replaces its link', async (t) => {
  const { ask, letters, read, reply, standing } = await setUp(t);
  const first = await ask('requestBooking', 6);
  const second = await ask('changeBooking', 8);
  await ask('changeBooking', 8);
  assert.equal((await letters()).length, 2);
  await reply(first, 'confirmed');
  assert.match(await read(first), /This request was replaced/);
  assert.equal(await standing(), 'decided, requested, 8');
  await reply(second, 'confirmed');
  assert.equal(await standing(), 'booked, confirmed, 8');
});

test('a confirmed table stands until the restaurant agrees to change it', async (t) => {
  const { plan, ask, read, reply, standing } = await setUp(t);
  await reply(await ask('requestBooking', 6), 'confirmed');
  const larger = await ask('changeBooking', 10);
  assert.equal(await standing(), 'booked, confirmed, 6');
  await reply(larger, 'declined');
  assert.equal(await standing(), 'booked, confirmed, 6');
  assert.match(await read(larger), /Change declined/);
  await reply(await ask('changeBooking', 8), 'confirmed');
  assert.equal(await standing(), 'booked, confirmed, 8');
  assert.equal((await plan()).booking.change, undefined);
});

test('withdrawing tells the restaurant, even one that has since opted out, and keeps the RSVPs', async (t) => {
  const {
    server,
    ana,
    ben,
    key,
    plan,
    answer,
    ask,
    letters,
    read,
    reply,
    standing,
    refuses,
  } = await setUp(t);
  await answer(ben, 'yes', 2);
  const rsvps = await server.store.list(rsvpsOf(key));
  const link = await ask('requestBooking', 6);
  await reply(link, 'confirmed');
  await setBookingRequests(server, 'helm', null);
  await ana.send('withdrawBooking', key);
  await refuses(ana, 'withdrawBooking', {}, /no booking/);
  await reply(link, 'confirmed');

  assert.equal(await standing(), 'decided, withdrawn, 6');
  const [, ...later] = await letters();
  assert.deepEqual(
    later.map(({ subject }) => subject.split(':')[0]),
    [`Booking cancelled ${(await plan()).booking.request.reference}`],
  );
  assert.match(await read(link), /This request is closed/);
  assert.deepEqual(await server.store.list(rsvpsOf(key)), rsvps);
});

test('cancelling the plan tells the restaurant', async (t) => {
  const { ana, key, ask, letters, reply, standing } = await setUp(t);
  const link = await ask('requestBooking', 6);
  await ana.send('cancelPlan', key);
  await reply(link, 'confirmed');
  assert.equal(await standing(), 'cancelled, withdrawn, 6');
  assert.match((await letters()).at(-1).subject, /^Booking cancelled/);
});

test('a request cannot be answered or sent once the outing has started', async (t) => {
  const { server, ana, plan, ask, read, reply, standing, refuses } =
    await setUp(t);
  const link = await ask('requestBooking', 6);
  server.advance((await plan()).decision.startsAt - server.clock.now());
  await reply(link, 'confirmed');
  assert.match(await read(link), /This request has expired/);
  assert.equal(await standing(), 'decided, requested, 6');
  await refuses(
    ana,
    'changeBooking',
    { partySize: 7, note: '' },
    /already started/,
  );
});

test('a restaurant that takes no requests is booked by hand, and never mailed', async (t) => {
  const { server, ana, ben, key, letters, standing, pushesTo, refuses } =
    await setUp(t);
  await setBookingRequests(server, 'helm', null);
  const party = { partySize: 4, note: '' };
  await refuses(ana, 'requestBooking', party, /Call to book/);
  await refuses(ana, 'changeBooking', party, /no booking/);
  await ana.send('markBooked', { ...key, ...party });
  await refuses(ana, 'markBooked', party, /already has a booking/);
  await sweep(server);
  await ana.send('changeBooking', { ...key, ...party, partySize: 5 });
  assert.equal(await standing(), 'booked, manual, 5');
  await sweep(server);
  await ana.send('withdrawBooking', key);
  assert.deepEqual(await letters(), []);
  assert.deepEqual(pushesTo(ben), [
    'Table for 4 booked',
    'Table for 5 booked',
    'Booking withdrawn',
  ]);
});

test('a table got by phone settles an unanswered request, and the restaurant is never told to release it', async (t) => {
  const { ana, key, ask, letters, read, reply, standing } = await setUp(t);
  const link = await ask('requestBooking', 6);
  await ana.send('markBooked', { ...key, partySize: 6, note: '' });
  await reply(link, 'declined');
  assert.match(await read(link), /booked with you directly/);
  await ana.send('changeBooking', { ...key, partySize: 7, note: '' });
  assert.equal(await standing(), 'booked, manual, 7');
  await ana.send('cancelPlan', key);
  assert.equal((await letters()).length, 1);
});

for (const [asked, lead, patience] of [
  ['days ahead', 5 * DAY, DAY],
  ['that morning', 10 * HOUR, 7 * HOUR],
  ['an hour before', HOUR, 30 * MINUTE],
])
  test(`silence after a request made ${asked} is mailed once, and a late answer still counts`, async (t) => {
    const { server, ana, plan, ask, reply, mailedTo } = await setUp(t);
    server.advance(DINNER - lead - server.clock.now());
    const link = await ask('requestBooking', 6);
    const calls = [];
    for (const span of [patience - 1, 1, MINUTE]) {
      server.advance(span);
      await sweep(server);
      calls.push(
        mailedTo(ana).filter((each) => each === 'Call to book').length,
      );
    }
    assert.deepEqual(calls, [0, 1, 1]);
    await reply(link, 'confirmed');
    const { state, booking, dueAt } = await plan();
    assert.deepEqual(
      [state, booking.unanswered, dueAt],
      ['booked', undefined, DINNER + 3 * HOUR],
    );
  });

test('a request whose mail is refused tells the organizer to call', async (t) => {
  const { server, ana, key, plan, mailedTo } = await setUp(t);
  const { send } = server.mail;
  server.mail.send = (mail) =>
    mail.to === DESK ? Promise.reject(new Error('550')) : send(mail);
  await ana.send('requestBooking', { ...key, partySize: 6, note: '' });
  for (const minutes of [0, 1, 1, 5]) {
    server.advance(minutes * MINUTE);
    await sweep(server);
  }
  assert.deepEqual(mailedTo(ana), ['Call to book']);
  assert.equal((await plan()).booking.unanswered, 'undelivered');
});

test('the restaurant’s answers are mailed, and members hear of a new size or note', async (t) => {
  const { server, ana, ben, plan, ask, read, reply, mailedTo } = await setUp(t);
  for (const [name, size, note, answer] of [
    ['requestBooking', 9, '', 'declined'],
    ['requestBooking', 3, '', 'confirmed'],
    ['changeBooking', 4, '', 'confirmed'],
    ['changeBooking', 4, 'A cake\nNo nuts', 'confirmed'],
  ]) {
    const link = await ask(name, size, note);
    assert.equal(/A cake<br \/>No nuts/.test(await read(link)), !!note);
    await reply(link, answer);
    await sweep(server);
  }
  const confirmations = [3, 4, 4].map((size) => `Table for ${size} confirmed`);
  assert.deepEqual(mailedTo(ana), ['Request declined', ...confirmations]);
  assert.deepEqual(mailedTo(ben), confirmations);
  assert.equal((await plan()).booking.note, 'A cake\nNo nuts');
});

test('a new time asks the restaurant again, and a new place releases the table', async (t) => {
  const { plan, ask, letters, read, reply, standing, move } = await setUp(t);
  const first = await ask('requestBooking', 6);
  await reply(first, 'confirmed');
  await move({ startsAt: DINNER + 30 * MINUTE });
  const change = (await letters()).at(-1);
  assert.match(change.subject, /^Booking change .* 8:00 pm$/);
  assert.match(change.text, /no longer needs the table for 6 on .* 7:30 pm/);
  assert.match(await read(first), /was replaced/);
  assert.equal(await standing(), 'decided, requested, 6');

  await move({ place: { name: 'Lola’s', home: true } });
  assert.match(
    (await letters()).at(-1).subject,
    /^Booking cancelled .* 8:00 pm$/,
  );
  assert.match(await read(replyPathIn(change)), /is closed/);
  assert.equal((await plan()).booking, null);
});

test('each limit is named', async (t) => {
  const { server, ana, key, ask, refuses } = await setUp(t);
  for (const [partySize, note, sentence] of [
    [0, '', /at least 1 person/],
    [201, '', /at most 200 people/],
    [4, 'x'.repeat(301), /at most 300 characters/],
  ])
    await refuses(ana, 'requestBooking', { partySize, note }, sentence);
  await ask('requestBooking', 200, '🎂'.repeat(300));
  for (let partySize = 1; partySize < 10; partySize++)
    await ana.send('changeBooking', { ...key, partySize, note: '' });
  await refuses(
    ana,
    'changeBooking',
    { partySize: 10, note: '' },
    /10 booking requests an hour/,
  );
  server.advance(HOUR);
  await ask('changeBooking', 10);
});

test('the operator turns requests on and off, and is told of a slip', async (t) => {
  const { server } = await setUp(t);
  const mode = async () =>
    (await server.store.get(restaurantDoc('helm'))).bookingMode;
  assert.equal(await mode(), 'request');
  assert.equal(await setBookingRequests(server, 'helm', null), 'Helm');
  for (const address of ['', 'helm', `${DESK}, other@example.com`])
    await assert.rejects(
      setBookingRequests(server, 'helm', address),
      /not one email address/,
    );
  for (const id of ['nowhere', 'a/b', ''])
    await assert.rejects(setBookingRequests(server, id, DESK), /No restaurant/);
  assert.equal(await mode(), 'phone');
});
