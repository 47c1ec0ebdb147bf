import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliverDue } from '@/functions/notices/deliver';
import { claimsDoc } from '@/lib/bills/refs';
import { fromManila, HOUR } from '@/lib/time';
import { setUpBill } from '../../support/bills';
import { setUpTable } from '../ledger/table';
import { setUpDinner } from '../outings/dinner';

/** Reminds at 23:00, and gives the pushes of 08:00 by reader. */
async function overnight(server, remind, meanwhile) {
  server.advance(fromManila('2027-02-01T23:00') - server.clock.now());
  assert.equal((await remind()).reminded, 2);
  await meanwhile();
  await deliverDue(server, server.clock.now());
  server.pushes.length = 0;
  await deliverDue(server, server.advance(9 * HOUR));
  return Object.fromEntries(
    server.pushes.map(({ userId, title, body }) => [
      userId,
      `${title} ${body}`,
    ]),
  );
}

test('a held RSVP reminder has the plan’s new time, and skips whoever has answered', async (t) => {
  const { server, ana, ben, cora, key, plan, answer } = await setUpDinner(t, {
    startsAt: fromManila('2027-02-20T19:00'),
  });
  const pushes = await overnight(
    server,
    () => ana.send('remindRsvps', key),
    async () => {
      await answer(cora, 'yes');
      await ana.send('changeOuting', {
        ...key,
        revision: (await plan()).revision,
        startsAt: fromManila('2027-02-20T19:30'),
      });
    },
  );
  assert.deepEqual(Object.keys(pushes), [ben.uid]);
  assert.match(pushes[ben.uid], /7:30/);
});

test('a held vote reminder is dropped once the plan is cancelled', async (t) => {
  const { server, ana, key, plan } = await setUpDinner(t);
  const seen = async () => ({ ...key, revision: (await plan()).revision });
  await ana.send('reopenVoting', await seen());
  const pushes = await overnight(
    server,
    () => ana.send('remindVoters', key),
    async () => ana.send('cancelPlan', await seen()),
  );
  assert.deepEqual(pushes, {});
});

test('a held reminder to pay asks only for what is left', async (t) => {
  const { server, ana, ben, cai, billId, step } = await setUpTable(t);
  const pushes = await overnight(
    server,
    () => ana.send('remindDebts', { billId }),
    async () => {
      await step(ben, 'markPaid', ben, 400_00);
      await step(cai, 'markPaid');
    },
  );
  assert.deepEqual(Object.keys(pushes), [ben.uid]);
  assert.match(pushes[ben.uid], /You owe Ana ₱100\.00/);
});

test('a held reminder to claim skips whoever is done', async (t) => {
  const { server, ana, ben, cai, groupId } = await setUpTable(t);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid, cai.uid],
    lines: [{ label: 'Sisig', total: 300_00 }],
  });
  const pushes = await overnight(
    server,
    () => ana.send('remindClaims', { billId }),
    () => cai.write(claimsDoc(billId, cai.uid), { done: true }),
  );
  assert.deepEqual(Object.keys(pushes), [ben.uid]);
});
