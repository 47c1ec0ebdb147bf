import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passOnBills, passOnGroupBills } from '@/functions/bills/passOnBills';
import { renameDiner } from '@/functions/bills/renameDiner';
import { userDoc } from '@/lib/account/refs';
import { mainPayer } from '@/lib/bills/paidBy';
import { billDoc } from '@/lib/bills/refs';
import { runsBill } from '@/lib/bills/seats';
import { addMembers } from '@/lib/bills/start';
import { FORMER_MEMBER } from '@/lib/groups/group';
import { paidBy } from '../../support/bills';
import { setUp } from './setUp';

test('the draft of someone who is removed passes on, and they run only final bills that they paid', async (t) => {
  const { server, ana, ben, cai, groupId, billId, read, change, start } =
    await setUp(t);
  const everyone = addMembers([ana.uid, ben.uid, cai.uid]);
  const finals = [
    await start(ana, {}),
    await start(ana, { changes: [...everyone, paidBy(cai.uid)] }),
  ];
  await ana.send('handOverGroup', { groupId, memberId: cai.uid });
  await cai.send('removeMember', { groupId, memberId: ana.uid });
  await passOnGroupBills(server, ana.uid, groupId);

  assert.equal((await read()).organizerId, ben.uid);
  await assert.rejects(change(ana, { kind: 'title', title: 'Mine' }), {
    code: 'permission-denied',
  });
  await ben.send('deleteBill', { billId });
  const bills = await server.store.getAll(
    finals.map((each) => billDoc(each.billId)),
  );
  assert.deepEqual(
    bills.map((bill) => runsBill(bill, ana.uid)),
    [true, false],
  );
});

test('a deleted account leaves no name on a bill, and no draft without someone to run it', async (t) => {
  const { server, ana, ben, cai, read } = await setUp(t);
  async function close({ uid }) {
    await passOnBills(server, uid);
    await renameDiner(server, uid, FORMER_MEMBER);
    await server.store.deleteTree(userDoc(uid));
  }
  await close(ana);
  const bill = await read();
  assert.doesNotMatch(JSON.stringify(bill), /"Ana"/);
  assert.deepEqual(
    [bill.organizerId, mainPayer(bill).id, mainPayer(bill).name],
    [ben.uid, ana.uid, FORMER_MEMBER],
  );
  await close(ben);
  assert.equal((await read()).organizerId, cai.uid);
  assert.deepEqual(
    (await read()).seats.map(({ name, uid }) => [name, uid]),
    [
      [FORMER_MEMBER, null],
      [`${FORMER_MEMBER} (2)`, null],
      ['Pinsan', null],
    ],
  );
  await close(cai);
  assert.equal(await read(), null);
});
