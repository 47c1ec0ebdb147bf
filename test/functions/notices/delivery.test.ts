import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliver, deliverDue } from '@/functions/notices/deliver';
import { notify, queueMail } from '@/functions/notices/notify';
import { deliveriesDue } from '@/functions/notices/refs';
import { userDoc } from '@/lib/account/refs';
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
