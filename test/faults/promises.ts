import assert from 'node:assert/strict';
import { billsOfGroup } from '@/lib/bills/refs';
import { billTotal } from '@/lib/bills/table';
import { sum } from '@/lib/money';
import { NOTICE_KINDS } from '@/lib/notices/notice';
import { inboxOf } from '@/lib/notices/refs';
import { applyPatch } from '@/lib/patch';
import { openPlansOf } from '@/lib/plans/refs';
import { docRef } from '@/lib/refs';
import { sharesOf } from '@/lib/settle/refs';

const repeated = (values) =>
  values.filter((value, index) => values.indexOf(value) !== index);
const byId = (documents) =>
  Object.fromEntries(documents.map((document) => [document.id, document]));

export async function readOutcome({ store }, groupId) {
  const bills = await store.list(billsOfGroup(groupId, 100));
  for (const bill of bills)
    bill.shares = byId(await store.list(sharesOf(bill.id)));
  return {
    plans: byId(await store.list(openPlansOf(groupId))),
    bills: byId(bills),
  };
}

export async function assertPhonesAgree({ store }, phones) {
  const truth = new Map();
  for (const phone of phones) {
    assert.equal(phone.pending(), 0);
    for (const [key, ref] of phone.watched) {
      if (!truth.has(key)) truth.set(key, await store.list(ref));
      assert.deepEqual(phone.look(ref), truth.get(key));
    }
  }
}

/** Each own document holds exactly the changes that its owner was not told had been refused. */
export async function assertChangesKept({ store }, phones) {
  for (const phone of phones) {
    const expected = new Map();
    for (const [, { change, outcome, problem }] of [...phone.verdicts].sort(
      ([a], [b]) => a - b,
    )) {
      assert.notEqual(
        outcome,
        'queued',
        `a change to ${change.path} was never answered`,
      );
      if (outcome === 'refused') assert.equal(problem, 'Too late.');
      else
        expected.set(
          change.path,
          applyPatch(expected.get(change.path), change.fields),
        );
    }
    for (const [path, fields] of expected) {
      assert.deepEqual(
        { ...(await store.get(docRef(path))), at: 0 },
        { ...fields, id: phone.uid, at: 0 },
      );
    }
  }
}

export function assertCommandsKept({ plans, bills }, replies) {
  const tookEffect = {
    createPlan: ({ title }, { planId }) => plans[planId].title === title,
    proposePlace: ({ planId, place: { name } }) =>
      plans[planId].restaurants.some((each) => each.name === name),
    proposeDate: ({ planId, startsAt }) =>
      plans[planId].dates.some((each) => each.startsAt === startsAt),
    closeVoting: ({ planId }) => plans[planId].state === 'decided',
    createBill: ({ title }, { billId }) => bills[billId].title === title,
    saveReceipt: ({ billId, mine }) =>
      bills[billId].lines.length === mine.lines.length,
    changeBill: ({ billId, changes }) =>
      changes[0].lineIds.every((id) =>
        bills[billId].restSharedIds.includes(id),
      ),
    finalizeBill: ({ billId, shares }) =>
      Object.entries(shares).every(
        ([id, amount]) => bills[billId].shares[id].amount === amount,
      ),
    markPaid: ({ billId, dinerId }) =>
      bills[billId].shares[dinerId].state !== 'owed',
    markReceived: ({ billId, dinerId }) =>
      bills[billId].shares[dinerId].state === 'received',
  };
  assert.deepEqual(
    replies.filter(({ name, input, reply }) => !tookEffect[name](input, reply)),
    [],
  );
}

export async function assertNothingTwice(server, { plans, bills }, actors) {
  assert.deepEqual(
    repeated(Object.values({ ...plans, ...bills }).map(({ title }) => title)),
    [],
  );
  for (const plan of Object.values(plans)) {
    assert.deepEqual(
      repeated([
        ...plan.restaurants.map(({ name }) => name),
        ...plan.dates.map(({ startsAt }) => startsAt),
      ]),
      [],
    );
  }
  for (const share of Object.values(bills).flatMap(({ shares }) =>
    Object.values(shares),
  ))
    assert.ok(share.payments.length <= 1);
  for (const { uid, email } of actors) {
    const inbox = await server.store.list(inboxOf(uid, 5000));
    const mailed = inbox.filter(({ kind }) => NOTICE_KINDS[kind].mailed);
    assert.deepEqual(repeated(mailed.map(({ kind, path }) => kind + path)), []);
    assert.equal(
      server.mails.filter(({ to }) => to === email).length,
      mailed.length,
      'one mail a notice',
    );
    assert.equal(
      server.pushes.filter(({ userId }) => userId === uid).length,
      inbox.length,
      'one push a notice',
    );
  }
}

export function assertBillsAddUp({ bills }) {
  for (const bill of Object.values(bills).filter(
    ({ state }) => state === 'final',
  )) {
    assert.equal(
      sum(Object.values(bill.shares).map(({ amount }) => amount)),
      billTotal(bill),
    );
  }
}
