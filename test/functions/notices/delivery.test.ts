import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliver, deliverDue } from '@/functions/notices/deliver';
import { forgetMentions } from '@/functions/notices/mentions';
import { notify, notifyEach, queueMail } from '@/functions/notices/notify';
import { deliveriesDue } from '@/functions/notices/refs';
import { userDoc } from '@/lib/account/refs';
import { mention } from '@/lib/notices/notice';
import { inboxOf } from '@/lib/notices/refs';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { createActors } from '../../support/actors';
import { createTestServer } from '../../support/testServer';

async function setUp(t) {
  const server = createTestServer(t);
  const people = await createActors(server, 'Ana', 'Ben', 'Carla');
  const nameOf = (key) =>
    people.find(({ uid, email }) => [uid, email].includes(key)).name;
  const write = (work) =>
    server.store.transact(async (tx) => work(tx, server.clock.now()));
  return {
    ...{ server, people, write },
    tell: (notice = {}) =>
      write((tx, now) =>
        notify(
          tx,
          now,
          people.map(({ uid }) => uid),
          {
            kind: 'youOwe',
            title: 'You owe',
            body: '₱100.00',
            path: '/bills/b',
            ...notice,
          },
        ),
      ),
    sweepAfter: (span) => deliverDue(server, server.advance(span)),
    queued: () => server.store.list(deliveriesDue(server.clock.now() + DAY)),
    pushed: () =>
      server.pushes
        .map(({ userId }) => nameOf(userId))
        .sort()
        .join(),
    mailed: () =>
      server.mails
        .map(({ to }) => nameOf(to))
        .sort()
        .join(),
  };
}

/** Runs `before` ahead of each send, which it may fail or hold up. */
function intercept(t, gateway, before) {
  const { send } = gateway;
  return t.mock.method(gateway, 'send', async (...message) => {
    await before(...message);
    await send(...message);
  }).mock;
}

const down = () => Promise.reject(new Error('The gateway is down.'));

test('only notices that need action are mailed, with a link', async (t) => {
  const { server, tell, sweepAfter, pushed, mailed, queued } = await setUp(t);
  await tell({ kind: 'billActivity' });
  await sweepAfter(0);
  assert.deepEqual([pushed(), mailed()], ['Ana,Ben,Carla', '']);
  await tell();
  assert.equal((await queued()).length, 1);
  await sweepAfter(0);
  assert.equal(mailed(), 'Ana,Ben,Carla');
  assert.ok(
    server.mails[0].text.includes(`${server.settings.publicUrl}/bills/b`),
  );
  assert.deepEqual(await queued(), []);
});

test('settings silence push and mail, and the inbox keeps the notice for 60 days', async (t) => {
  const { server, people, tell, sweepAfter, pushed, mailed } = await setUp(t);
  const [ana, ben] = people;
  await ana.write(userDoc(ana.uid), { notices: { youOwe: false } });
  await ben.write(userDoc(ben.uid), {
    mailNotices: false,
    notices: { booking: false },
  });
  await tell();
  await sweepAfter(0);
  assert.deepEqual([pushed(), mailed()], ['Ben,Carla', 'Carla']);
  const [notice] = await server.store.list(inboxOf(ana.uid, 5));
  assert.equal(notice.expiresAt.toMillis(), server.clock.now() + 60 * DAY);
});

test('mail goes out with no push gateway, and not to a deleted account', async (t) => {
  const { server, people, tell, write, sweepAfter, mailed, queued } =
    await setUp(t);
  delete server.push;
  await tell();
  await write((tx) => tx.delete(userDoc(people[0].uid)));
  await sweepAfter(0);
  assert.deepEqual([mailed(), await queued()], ['Ben,Carla', []]);
});

test('repeated triggers and overlapping sweeps send nothing twice', async (t) => {
  const { server, tell, sweepAfter, pushed, mailed, queued } = await setUp(t);
  await tell();
  const [{ id }] = await queued();
  await Promise.all([
    deliver(server, id),
    deliver(server, id),
    sweepAfter(0),
    sweepAfter(0),
  ]);
  await deliver(server, id);
  assert.deepEqual([pushed(), mailed()], ['Ana,Ben,Carla', 'Ana,Ben,Carla']);
});

test('a slow mail holds up nobody, and its lease keeps the next sweep off', async (t) => {
  const { server, people, tell, sweepAfter, mailed } = await setUp(t);
  let mailedMeanwhile;
  let release;
  const othersAsked = new Promise((resolve) => (release = resolve));
  let others = 0;
  intercept(t, server.mail, async ({ to }) => {
    if (to !== people[0].email) return ++others === 2 && release();
    await othersAsked;
    await sweepAfter(5 * MINUTE);
    mailedMeanwhile = mailed();
  });
  await tell();
  await sweepAfter(0);
  assert.deepEqual([mailedMeanwhile, mailed()], ['Ben,Carla', 'Ana,Ben,Carla']);
});

test('only what failed is tried again', async (t) => {
  const { server, people, tell, sweepAfter, pushed, mailed, queued } =
    await setUp(t);
  const fault = intercept(
    t,
    server.mail,
    ({ to }) => to === people[0].email && down(),
  );
  await tell();
  await sweepAfter(0);
  fault.restore();
  await sweepAfter(MINUTE - 1);
  assert.deepEqual([pushed(), mailed()], ['Ana,Ben,Carla', 'Ben,Carla']);
  await sweepAfter(1);
  assert.deepEqual(
    [pushed(), mailed(), await queued()],
    ['Ana,Ben,Carla', 'Ana,Ben,Carla', []],
  );
});

test('a push service that fails or hangs holds up no mail, and is tried again', async (t) => {
  const { server, people, tell, sweepAfter, pushed, mailed } = await setUp(t);
  const [ana, ben] = people;
  // Ben's ten seconds pass at once. Firestore's own timers are left alone.
  const { setTimeout } = globalThis;
  function hang() {
    const atOnce = (run) => setTimeout(run);
    t.mock.method(globalThis, 'setTimeout', atOnce, { times: 1 });
    return new Promise(() => {});
  }
  const faults = { [ana.uid]: down, [ben.uid]: hang };
  const fault = intercept(t, server.push, (uid) => faults[uid]?.());
  await tell();
  await sweepAfter(0);
  assert.deepEqual([pushed(), mailed()], ['Carla', 'Ana,Ben,Carla']);
  fault.restore();
  await sweepAfter(MINUTE);
  assert.deepEqual([pushed(), mailed()], ['Ana,Ben,Carla', 'Ana,Ben,Carla']);
});

test('a mail that never goes through is given up after 6 tries', async (t) => {
  const { server, write, sweepAfter, queued } = await setUp(t);
  const fault = intercept(t, server.mail, down);
  await write((tx, now) =>
    queueMail(tx, now, {
      to: 'host@example.com',
      subject: 'A table',
      text: 'For 4',
    }),
  );
  for (let sweeps = 0; sweeps < 7; sweeps++) await sweepAfter(6 * HOUR);
  assert.deepEqual([fault.callCount(), await queued()], [6, []]);
});

for (const [what, staleAt, expected] of [
  ['waits for 08:00', '2027-02-02T19:00', 'Ana,Ben,Carla'],
  ['is dropped if the outing starts first', '2027-02-02T07:30', ''],
]) {
  test(`a nudge that fails just before 22:00 ${what}`, async (t) => {
    const { server, tell, sweepAfter, pushed, queued } = await setUp(t);
    const fault = intercept(t, server.push, down);
    server.advance(fromManila('2027-02-01T21:59') - server.clock.now());
    await tell({ kind: 'rsvpNudge', staleAt: fromManila(staleAt) });
    await sweepAfter(0);
    fault.restore();
    await sweepAfter(MINUTE);
    await sweepAfter(10 * HOUR - 1);
    assert.equal(pushed(), '');
    await sweepAfter(1);
    assert.deepEqual([pushed(), await queued()], [expected, []]);
  });
}

const OWED = { kind: 'youOwe', title: 'You owe', body: '₱1', path: '/bills/b' };

test('one person causes at most 10 mails a day to another, and the inbox gets the rest', async (t) => {
  const { server, people, write, sweepAfter } = await setUp(t);
  const [ana, ben, carla] = people;
  const cause = ({ uid: callerId }, reader) =>
    write((tx, now) => notify({ ...tx, callerId }, now, [reader.uid], OWED));
  const mailsTo = ({ email }) =>
    server.mails.filter(({ to }) => to === email).length;

  for (let count = 0; count < 12; count++) await cause(ana, ben);
  await cause(ana, carla);
  await sweepAfter(0);
  assert.deepEqual([mailsTo(ben), mailsTo(carla)], [10, 1]);
  assert.equal((await server.store.list(inboxOf(ben.uid, 50))).length, 12);

  await cause(carla, ben);
  await cause(ana, ben);
  await sweepAfter(HOUR);
  assert.equal(mailsTo(ben), 11);
  await cause(ana, ben);
  await sweepAfter(DAY);
  assert.equal(mailsTo(ben), 12);
});

test('readers with words of their own share one delivery', async (t) => {
  const { server, people, write, sweepAfter, queued } = await setUp(t);
  await write((tx, now) =>
    notifyEach(
      tx,
      now,
      people.map(({ uid, name }) => [uid, { ...OWED, title: name }]),
    ),
  );
  assert.equal((await queued()).length, 1);
  await sweepAfter(0);
  for (const { email, name } of people)
    assert.equal(server.mails.find(({ to }) => to === email).subject, name);
});

test('stored and waiting notices stop naming a deleted account, and only that one', async (t) => {
  const { server, people, tell, sweepAfter } = await setUp(t);
  const [ana, ben, carla] = people;
  await tell({
    title: `${mention(ana.uid, 'Ana')} paid ${mention(ben.uid, 'Ben')}`,
    body: 'Ana’s Kitchen',
  });
  const stored = async () =>
    (await server.store.list(inboxOf(carla.uid, 1)))[0];
  assert.equal((await stored()).title, 'Ana paid Ben');

  await forgetMentions(server, ana.uid);
  await sweepAfter(0);
  const { title, body, marked, namedIds } = await stored();
  assert.deepEqual(
    [title, body, namedIds, /\bAna\b/.test(marked.title)],
    ['former member paid Ben', 'Ana’s Kitchen', [ben.uid], false],
  );
  assert.equal(server.mails[0].subject, title);
});

test('a reminder asked for at 06:17 goes out at 08:00', async (t) => {
  const { server, tell, sweepAfter, pushed } = await setUp(t);
  server.advance(fromManila('2027-02-02T06:17') - server.clock.now());
  await tell({ kind: 'reminder' });
  await sweepAfter(0);
  assert.equal(pushed(), '');
  await sweepAfter(103 * MINUTE);
  assert.equal(pushed(), 'Ana,Ben,Carla');
});
