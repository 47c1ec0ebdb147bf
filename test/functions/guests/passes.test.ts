import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dinersOf } from '@/lib/bills/seats';
import { doubleSeats } from '@/lib/guests/moves';
import { ballotsOf } from '@/lib/plans/refs';
import { everyDocument } from '../../support/account';
import { createActor } from '../../support/actors';
import { homeOf, reopen, takeStepWith } from '../../support/ledger';
import { claim, setUp, withRegular } from './barkada';

test('signing in to an account that was there too keeps everything, and counts them once', async (t) => {
  const { server, store, ana, ben, group, dinner, jun, plan, draft, seatId } =
    await withRegular(t);
  await plan.vote(ben, ['Manam', plan.options[0].date.startsAt]);
  await takeStepWith(server, jun, 'markPaid', ana);
  const both = await dinner({
    dinerIds: [ben.uid],
    claims: [{ [ben.uid]: 'share', [ana.uid]: 'share' }, {}],
  });
  for (const line of [1, 2])
    await jun.join({ invite: both.link, first: claim(line) });
  await both.finalize();
  const posted = await both.shares();

  await ben.send('keepPass', { key: jun.key });
  assert.deepEqual((await group()).guests, []);
  const [ballot, ...others] = await store.list(ballotsOf(plan.key));
  assert.deepEqual(
    [ballot.id, Object.keys(ballot.votes).length, others],
    [ben.uid, 2, []],
  );
  assert.deepEqual(await draft.shares(), {
    [ana.uid]: 300_00,
    [ben.uid]: 620_00,
  });
  await takeStepWith(server, ana, 'markReceived', ben);
  assert.deepEqual(await both.shares(), posted);
  assert.deepEqual(await homeOf(server, ana), {
    Ben: posted[ben.uid] + posted[seatId],
  });
  await assert.rejects(jun.join({ invite: draft.link }), /deleted/);

  assert.equal(doubleSeats(await both.read()).length, 1);
  await reopen(server, ana, both.billId);
  await both.finalize();
  assert.deepEqual(await homeOf(server, ana), { Ben: 370_00 });
});

test('a bill’s guest who signs in visits that bill, and joins nothing', async (t) => {
  const { server, group, device, dinner } = await setUp(t);
  const [bill, guest, mia] = [
    await dinner(),
    device('Mia'),
    await createActor(server, 'Mia'),
  ];
  await guest.join({ invite: bill.link });
  await mia.send('keepPass', { key: guest.key });
  assert.deepEqual((await bill.read()).heldBackIds, [mia.uid]);
  assert.equal((await group()).memberIds.length, 2);
});

test('a guest who erases their name leaves it nowhere, and their amounts stand', async (t) => {
  const { server, ana, jun, draft, seatId } = await withRegular(t);
  await jun.send('erasePass', { confirmed: true });
  assert.doesNotMatch(JSON.stringify(await everyDocument(server)), /\bJun\b/);
  assert.deepEqual(await homeOf(server, ana), { 'former guest': 1240_00 });
  assert.deepEqual(await draft.shares(), {
    [ana.uid]: 300_00,
    [seatId]: 620_00,
  });
});

test('a seat that was merged on a final bill follows its guest into an account, or out of sight', async (t) => {
  const { server, ana, ben, device, dinner } = await setUp(t);
  for (const [end, diners] of [
    [(jun) => ben.send('keepPass', { key: jun.key }), ['Ana', 'Ben']],
    [
      (jun) => jun.send('erasePass', { confirmed: true }),
      ['Ana', 'former guest (2)'],
    ],
  ]) {
    const bill = await dinner({
      guests: [{ name: 'Junjun' }],
      claims: [{ 'guest-0': 1 }, {}],
    });
    const jun = device('Jun');
    await jun.join({ invite: bill.link, first: claim(2) });
    await bill.finalize();
    const [, typed, held] = (await bill.read()).seats;
    await ana.send('mergeGuests', {
      scope: bill.scope,
      seatId: typed.id,
      intoId: held.id,
    });
    await end(jun);
    await reopen(server, ana, bill.billId);
    assert.deepEqual(
      dinersOf(await bill.read()).map(({ name }) => name),
      diners,
    );
  }
});
