import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewOf } from '../../support/bills';
import { takeStep } from '../../support/ledger';
import { noticesTo } from '../../support/plans';
import { setUp } from './setUp';

test('finalizing is refused while blocked, or once the preview is out of date', async (t) => {
  const { server, ana, ben, billId, change, claim, shares } = await setUp(t);
  const preview = await previewOf(server, billId);
  await claim(ben, 'line-0', 'share');
  await assert.rejects(ana.send('finalizeBill', preview), /Claims changed/);
  await claim(ben, 'line-1', 0);
  await assert.rejects(ana.send('finalizeBill', preview), /1 item unclaimed/);
  await change(ana, { kind: 'everyone', lineIds: ['line-1'], on: true });
  await assert.rejects(ana.send('finalizeBill', preview), /bill changed/);
  assert.deepEqual(await shares(), {});
});

test('a double tap and a late copy make one set of shares', async (t) => {
  const { server, ana, ben, billId, shares } = await setUp(
    t,
    ({ ana, ben, cai }) => ({
      mode: 'equal',
      total: 1500_00,
      dinerIds: [ana.uid, ben.uid, cai.uid],
      guests: [],
      lines: [],
    }),
  );
  const preview = await previewOf(server, billId);
  await Promise.all(
    ['first', 'second'].map((tap) => ana.send('finalizeBill', preview, tap)),
  );
  assert.deepEqual(await shares(), { Ana: 500_00, Ben: 500_00, Cai: 500_00 });
  assert.equal((await noticesTo(server, ben, 'You owe')).length, 1);

  await takeStep(server, ben, 'markPaid', billId);
  for (const tap of ['first', 'third'])
    await ana.send('finalizeBill', preview, tap);
  await assert.rejects(
    ana.send('finalizeBill', { ...preview, shares: { [ana.uid]: 1500_00 } }),
    /Claims changed after that preview/,
  );
  assert.deepEqual(await shares('status'), {
    Ana: 'payer',
    Ben: 'marked',
    Cai: 'owes',
  });
});

test('a member who claims joins the people on the bill, at the latest when it is finalized', async (t) => {
  const asked = await setUp(t);
  await asked.seat();
  assert.ok(!(await asked.read()).peopleIds.includes(asked.cai.uid));
  await asked.claim(asked.cai, 'line-0', 'share');
  await asked.seat();
  assert.ok((await asked.read()).peopleIds.includes(asked.cai.uid));
  await asked.claim(asked.cai, 'line-0', 0);
  await asked.seat();
  assert.ok(!(await asked.read()).peopleIds.includes(asked.cai.uid));

  const { ana, ben, cai, billId, read, claim } = await setUp(t);
  await claim(cai, 'line-0', 'share');
  const shares = { [ana.uid]: 150_00, [ben.uid]: 200_00, [cai.uid]: 150_00 };
  await ana.send('finalizeBill', {
    billId,
    revision: (await read()).revision,
    shares,
  });
  assert.deepEqual(
    (await read()).seats.map(({ name }) => name),
    ['Ana', 'Ben', 'Cai', 'Pinsan'],
  );
});

test('once money has moved, a reopened bill keeps its people', async (t) => {
  const { server, ana, ben, billId, read, change, reopen } = await setUp(t);
  const preview = await previewOf(server, billId);
  await ana.send('finalizeBill', preview);
  await takeStep(server, ana, 'markReceived', billId, ben.uid);
  await reopen();
  await assert.rejects(ana.send('finalizeBill', preview), /bill changed/);
  await change(ana, { kind: 'removeDiner', dinerId: ben.uid });
  assert.ok((await read()).peopleIds.includes(ben.uid));
});
