import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { sweep } from '@/functions/sweep';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { seededRandom } from '../support/random';
import { createTestServer } from '../support/testServer';
import { startFlakyApi } from './flakyApi';
import { createHeadlessPhone } from './headlessPhone';
import { assertMoneyKept } from './money';
import { nextMove } from './nextMove';
import * as invariants from './invariants';

const PHONES = 20;
const MOVES = Number(process.env.FAULT_MOVES ?? 400);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const MOST_IN_FLIGHT = 4;
const PATIENTLY = { retries: 90, maxTimeout: 1000 };

test(`${PHONES} phones make ${MOVES} moves through faults, seed ${SEED}`, async (t) => {
  const random = seededRandom(SEED);
  const met = { moves: 0, cuts: 0, restarts: 0, failedMails: 0, lateCopies: 0 };
  // Each failed mail is logged, as it should be.
  t.mock.method(process.stderr, 'write', () => true);
  let mailIsDown = true;
  const server = createTestServer(t, {
    mail: {
      async send(mail) {
        if (mailIsDown && ++met.failedMails) throw new Error('Mail is down.');
        server.mails.push(mail);
      },
    },
  });
  // The rules read real time.
  server.advance(Math.ceil(Date.now() / HOUR) * HOUR - server.clock.now());
  const actors = await createActors(
    server,
    ...Array.from({ length: PHONES }, (_, index) => `Diner ${index}`),
  );
  const { groupId } = await setUpGroup(server, actors);
  const api = await startFlakyApi(t, {
    server,
    random: seededRandom(SEED + 1),
  });
  const phones = actors.map(({ uid }) =>
    createHeadlessPhone(uid, { server, api }),
  );
  t.after(() => Promise.all(phones.map((phone) => phone.quit())));

  const inFlight = new Set();
  const start = (work) => {
    const running = work().finally(() => inFlight.delete(running));
    inFlight.add(running);
  };
  const overlappingSweeps = () => Promise.all([sweep(server), sweep(server)]);
  const replies = () => phones.flatMap((phone) => phone.replies);
  const setting = {
    groupId,
    memberIds: actors.map(({ uid }) => uid),
    firstDate: server.clock.now() + 30 * DAY,
  };

  // Timing is not seeded, so a short run goes on until a dinner has reached a payment.
  const reached = () =>
    ['closeVoting', 'markPaid'].every((wanted) =>
      replies().some(({ name }) => name === wanted),
    ) && met.failedMails > 0;
  for (let step = 0; met.moves < MOVES || !reached(); step++) {
    assert.ok(step < 20 * MOVES, 'the group got stuck');
    const organizes = random.chance(met.moves < MOVES ? 0.25 : 0.6);
    const phone = random.pick(organizes ? phones.slice(0, 2) : phones);
    if (random.chance(0.4)) phone.online.set(true);
    else if (phone.online.get() && random.chance(0.12) && ++met.cuts)
      phone.online.set(false);
    const move = nextMove(phone, random, {
      ...setting,
      organizes,
      title: `Number ${step}`,
    });
    if (move && ++met.moves) start(move);
    await sleep(random.between(0, 20));

    if (random.chance(0.03) && ++met.restarts) await phone.restart();
    if (random.chance(0.05) && api.lateCopies.length > 0 && ++met.lateCopies)
      start(api.lateCopies.shift());
    if (random.chance(0.01)) {
      mailIsDown = met.failedMails === 0 || !mailIsDown;
      server.advance(MINUTE);
      start(overlappingSweeps);
    }
    while (inFlight.size >= MOST_IN_FLIGHT) await Promise.race(inFlight);
  }

  api.faulty = mailIsDown = false;
  for (const phone of phones) phone.online.set(true);
  await Promise.all(inFlight);
  for (const copy of api.lateCopies) await copy();
  server.advance(3 * HOUR);
  await overlappingSweeps();
  await pRetry(
    () => assert.ok(phones.every((phone) => phone.pending() === 0)),
    PATIENTLY,
  );

  await t.test('every phone ends up agreeing with the server', () =>
    pRetry(() => invariants.assertPhonesAgree(server, phones), PATIENTLY),
  );
  const outcome = await invariants.readOutcome(server, groupId);
  await t.test('no acknowledged vote, RSVP or claim is lost', () =>
    invariants.assertChangesKept(server, phones),
  );
  await t.test('no acknowledged command is lost', () =>
    invariants.assertCommandsKept(outcome, replies()),
  );
  await t.test('nothing happens twice', () =>
    invariants.assertNothingTwice(server, outcome, actors),
  );
  await t.test('every final bill adds up', () =>
    invariants.assertBillsAddUp(outcome),
  );
  await t.test('no money is lost or doubled', () =>
    assertMoneyKept(server, outcome, replies()),
  );
  await t.test('no command crashes', () => assert.deepEqual(api.crashes, []));

  const tally = { ...met, lostReplies: api.lostReplies };
  const names = [
    ...replies().map(({ name }) => name),
    ...phones.flatMap((phone) =>
      [...phone.verdicts.values()].map((each) => each.outcome),
    ),
  ];
  for (const name of names) tally[name] = (tally[name] ?? 0) + 1;
  t.diagnostic(JSON.stringify(tally));
});
