import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '@/functions/sweep';
import { planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import { DAY, fromManila, HOUR, MINUTE } from '@/lib/time';
import { setUpDinner } from './dinner';

const ASKED = 'Team dinner: are you going?';

async function setUp(t) {
  const dinner = await setUpDinner(t, {
    startsAt: fromManila('2027-02-20T19:00'),
  });
  const { server, pushesTo } = dinner;
  return {
    ...dinner,
    asked: (...actors) =>
      actors.map(
        (actor) => pushesTo(actor).filter((title) => title === ASKED).length,
      ),
    async pass(...spans) {
      for (const span of spans) {
        server.advance(span);
        await sweep(server);
      }
    },
  };
}

test('pending members are nudged daily, three times, until they answer', async (t) => {
  const { server, ana, ben, cora, answer, asked, pass } = await setUp(t);
  await answer(ana, 'yes');
  await pass(DAY - MINUTE);
  assert.deepEqual(asked(ana, ben, cora), [0, 0, 0]);
  await pass(MINUTE);
  assert.deepEqual(asked(ana, ben, cora), [0, 1, 1]);
  await answer(cora, 'maybe');
  await pass(DAY, DAY, DAY, DAY);
  assert.deepEqual(asked(ana, ben, cora), [0, 3, 1]);
  assert.equal(server.mails.filter(({ to }) => to === ben.email).length, 3);
});

test('a nudge that falls in quiet hours waits for 08:00', async (t) => {
  const { ben, asked, pass } = await setUp(t);
  await pass(DAY + 13 * HOUR, 10 * HOUR - MINUTE);
  assert.deepEqual(asked(ben), [0]);
  await pass(MINUTE);
  assert.deepEqual(asked(ben), [1]);
});

test('someone who joins after the others have had their nudges gets their own', async (t) => {
  const { ben, stranger, invite, asked, pass } = await setUp(t);
  await pass(DAY, DAY, DAY, DAY);
  await stranger.send('joinGroup', { invite: invite.token });
  await pass(DAY);
  assert.deepEqual(asked(ben, stranger), [3, 1]);
});

test('overlapping and repeated sweeps nudge once', async (t) => {
  const { server, ana, ben, asked, pass } = await setUp(t);
  server.advance(DAY);
  await Promise.all([sweep(server), sweep(server), sweep(server)]);
  await pass(0, HOUR);
  assert.deepEqual(asked(ana, ben), [1, 1]);
});

test('one failed delivery holds up nobody else', async (t) => {
  const { server, ana, ben, cora, asked, pass } = await setUp(t);
  const { send } = server.push;
  server.push.send = (uid, ...message) =>
    uid === ana.uid
      ? Promise.reject(new Error('The push was refused, as this test intends.'))
      : send(uid, ...message);
  await pass(DAY);
  assert.deepEqual(asked(ana, ben, cora), [0, 1, 1]);
  server.push.send = send;
  await pass(HOUR);
  assert.deepEqual(asked(ana, ben, cora), [1, 1, 1]);
});

test('nobody is nudged after the start', async (t) => {
  const { server, ben, plan, asked, pass } = await setUp(t);
  await pass((await plan()).decision.startsAt - server.clock.now());
  assert.deepEqual(asked(ben), [0]);
  assert.equal((await plan()).nudgeAt, null);
});

test('answers and counts outlast the same decision, and start afresh with another', async (t) => {
  const { ana, ben, key, optionId, plan, answer, asked, pass } = await setUp(t);
  async function decideAgain(choose) {
    await ana.send('reopenVoting', {
      ...key,
      revision: (await plan()).revision,
    });
    if ((await plan()).dates.length === 1)
      await ana.send('proposeDate', {
        ...key,
        startsAt: fromManila('2027-02-21T19:00'),
      });
    const reopened = await plan();
    await ana.send('pickOption', {
      ...key,
      revision: reopened.revision,
      optionId: tallyOptions(reopened, [], []).find(choose).id,
    });
  }
  await answer(ana, 'yes');
  await pass(DAY, DAY, DAY);
  await decideAgain(({ id }) => id === optionId);
  await pass(DAY);
  assert.deepEqual(asked(ana, ben), [0, 3]);
  await decideAgain(({ id }) => id !== optionId);
  await pass(DAY);
  assert.deepEqual(asked(ana, ben), [1, 4]);
});

test('the organizer reminds the others who are pending, once an hour', async (t) => {
  const { ana, ben, cora, key, answer, asked, pass, refuses } = await setUp(t);
  await answer(cora, 'no');
  for (let copy = 0; copy < 2; copy++)
    assert.deepEqual(await ana.send('remindRsvps', key, 'tap'), {
      reminded: 1,
    });
  await refuses(ana, 'remindRsvps', {}, /less than an hour ago/);
  await pass(0);
  assert.deepEqual(asked(ana, ben, cora), [0, 1, 0]);
});

test('the organizer adds and removes people by name', async (t) => {
  const { server, ana, key, plan, refuses } = await setUp(t);
  for (let copy = 0; copy < 2; copy++)
    await ana.send('addNamedGuest', { ...key, name: ' Lola\n Iñigo ' }, 'tap');
  await refuses(ana, 'addNamedGuest', { name: 'LOLA IÑIGO' }, /on the list/);
  await refuses(ana, 'addNamedGuest', { name: ' ' }, /Enter their name/);
  await refuses(ana, 'addNamedGuest', { name: 'x'.repeat(41) }, /at most 40/);
  await ana.send('addNamedGuest', { ...key, name: 'Tito Boy' });
  const [lola, tito] = (await plan()).namedGuests;
  assert.deepEqual([lola.name, tito.name], ['Lola Iñigo', 'Tito Boy']);

  for (let copy = 0; copy < 2; copy++)
    await ana.send('removeNamedGuest', { ...key, guestId: lola.id });
  assert.deepEqual((await plan()).namedGuests, [tito]);

  const namedGuests = Array.from({ length: 50 }, (_, n) => ({
    id: `g${n}`,
    name: `Guest ${n}`,
  }));
  await server.store.transact(async (tx) =>
    tx.update(planDoc(key), { namedGuests }),
  );
  await refuses(ana, 'addNamedGuest', { name: 'One more' }, /at most 50/);
});

test('every command is the organizer’s, and only for an outing to come', async (t) => {
  const { ana, ben, stranger, key, plan, refuses } = await setUp(t);
  const party = { partySize: 4, note: '' };
  async function allRefuse(actor, sentence) {
    for (const [name, input] of Object.entries({
      addNamedGuest: { name: 'Lola' },
      removeNamedGuest: { guestId: 'g1' },
      remindRsvps: {},
      requestBooking: party,
      markBooked: party,
      changeBooking: party,
      withdrawBooking: {},
    }))
      await refuses(actor, name, input, sentence);
  }
  await allRefuse(stranger, { code: 'permission-denied' });
  await allRefuse(ben, /organizer/);
  await ana.send('reopenVoting', { ...key, revision: (await plan()).revision });
  await allRefuse(ana, /not decided yet/);
  await ana.send('cancelPlan', key);
  await allRefuse(ana, /over or was cancelled/);
});
