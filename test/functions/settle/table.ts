import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { billDoc } from '@/lib/bills/refs';
import { openMoney } from '@/lib/settle/openMoney';
import { openSharesOf, shareDoc, sharesOf } from '@/lib/settle/refs';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import { correctBill, setUpFinalBill, takeStep } from '../../support/settle';
import { createTestServer } from '../../support/testServer';

export async function setUpPeople(t) {
  const server = createTestServer(t);
  const [ana, ben, cai, stranger] = await createActors(
    server,
    'Ana',
    'Ben',
    'Cai',
    'Zed',
  );
  const { groupId } = await setUpGroup(server, [ana, ben, cai]);
  /** What Home shows: `[you owe, owed to you]`. */
  async function totals({ uid }) {
    const { youOwe, owedToYou } = openMoney(
      await server.store.list(openSharesOf(uid)),
      uid,
    );
    return [youOwe, owedToYou];
  }
  return { server, ana, ben, cai, stranger, groupId, totals };
}

/** A final bill that Ana paid, split equally with Ben and Cai. */
export async function setUpTable(t, total = 1500_00, options = {}) {
  const people = await setUpPeople(t);
  const { server, ana, ben, cai, groupId } = people;
  const { store } = server;
  const billId = await setUpFinalBill(
    server,
    [ana, ben, cai],
    groupId,
    total,
    options,
  );
  const everything = () =>
    Promise.all([store.get(billDoc(billId)), store.list(sharesOf(billId))]);
  return {
    ...people,
    billId,
    share: ({ uid }) => store.get(shareDoc(billId, uid)),
    step: (actor, name, diner = actor) =>
      takeStep(server, actor, name, billId, diner.uid),
    correct: (how) => correctBill(server, ana, billId, how),
    async refused(attempt, message) {
      const before = await everything();
      await assert.rejects(attempt, { name: 'Refusal', message });
      assert.deepEqual(await everything(), before);
    },
  };
}
