import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { billDoc } from '@/lib/bills/refs';
import { everyDebtOfGroup } from '@/lib/ledger/refs';
import { describeLine } from '@/lib/ledger/statement';
import { inboxOf } from '@/lib/notices/refs';
import { createActors } from '../../support/actors';
import { setUpGroup } from '../../support/groups';
import {
  correctBill,
  homeOf,
  linesOn,
  setUpFinalBill,
  takeStep,
} from '../../support/ledger';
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
  const { groupId } = await setUpGroup(server, [ana, ben, cai], 'Office');
  const ledger = () => server.store.list(everyDebtOfGroup(groupId));
  return {
    ...{ server, ana, ben, cai, stranger, groupId, ledger },
    home: (actor) => homeOf(server, actor),
    /** Paid by the first, and a moment later than the bill before. */
    lunch: (diners, total, options) =>
      server.advance(1) &&
      setUpFinalBill(
        server,
        diners,
        options?.groupId ?? groupId,
        total,
        options,
      ),
    told: async ({ uid }) =>
      (await server.store.list(inboxOf(uid, 99)))
        .map(({ title, body }) => `${title} | ${body}`)
        .join('\n'),
    async refused(attempt, message) {
      const before = await ledger();
      await assert.rejects(attempt, { name: 'Refusal', message });
      assert.deepEqual(await ledger(), before);
    },
  };
}

/** A final bill that Ana paid, split equally with Ben and Cai. */
export async function setUpTable(t, total = 1500_00, options = () => ({})) {
  const people = await setUpPeople(t);
  const { server, ana, ben, cai, lunch } = people;
  const billId = await lunch([ana, ben, cai], total, options(people));
  return {
    ...people,
    billId,
    bill: () => server.store.get(billDoc(billId)),
    settle: async () =>
      (await linesOn(server, billId)).map(
        (line) => `${line.seat.name}: ${describeLine(line)}`,
      ),
    step: (actor, name, diner = actor, amount = undefined) =>
      takeStep(server, actor, name, billId, diner.uid, amount),
    correct: (how, by = ana) => correctBill(server, by, billId, how),
  };
}

export const GUEST = { uid: 'guest-0' };
