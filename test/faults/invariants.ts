import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { billTotal } from '@/lib/bills/bill';
import { billsOfGroup } from '@/lib/bills/refs';
import { amountsOf } from '@/lib/ledger/posting';
import { everyDebtOfGroup } from '@/lib/ledger/refs';
import { LIMITS } from '@/lib/limits';
import { sum } from '@/lib/money';
import { NOTICE_KINDS } from '@/lib/notices/notice';
import { inboxOf } from '@/lib/notices/refs';
import { applyPatch } from '@/lib/patch';
import { openPlansOf } from '@/lib/plans/refs';
import { docRef, queryRef } from '@/lib/refs';

const repeated = (values) =>
  values.filter((value, index) => values.indexOf(value) !== index);
const byId = (documents) =>
  Object.fromEntries(documents.map((document) => [document.id, document]));

export async function readOutcome({ store }, groupId) {
  return {
    plans: byId(await store.list(openPlansOf(groupId))),
    bills: byId(await store.list(billsOfGroup(groupId, 1000))),
    debts: await store.list(everyDebtOfGroup(groupId)),
    settleUps: byId(await store.list(queryRef('settleUps'))),
  };
}

export async function assertPhonesAgree({ store }, phones) {
  const truth = new Map();
  for (const phone of phones) {
    assert.equal(phone.pending(), 0);
    for (const [key, ref] of phone.watched) {
      const read = ref.kind === 'doc' ? store.get : store.list;
      if (!truth.has(key)) truth.set(key, await read(ref));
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

/** Steps on debts undo each other, so `assertMoneyKept` adds those up. */
export function assertCommandsKept({ plans, bills, settleUps }, replies) {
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
    changeBill: ({ billId, changes: [{ lineIds, uid }] }) =>
      lineIds?.every((id) => id in bills[billId].sharedAt) ??
      bills[billId].peopleIds.includes(uid),
    finalizeBill: ({ billId, shares }) =>
      bills[billId].postings.some((each) =>
        isDeepStrictEqual(each.shares, shares),
      ),
    reopenBill: ({ billId, revision }) => bills[billId].revision > revision,
    settleGroup: (_input, { settleUpId }) => settleUpId in settleUps,
    undoSettleGroup: ({ settleUpId }) => settleUps[settleUpId].undone,
  };
  assert.deepEqual(
    replies.filter(
      ({ name, input, reply }) =>
        !input.personId && !tookEffect[name](input, reply),
    ),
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
  for (const { uid, email } of actors) {
    const inbox = await server.store.list(inboxOf(uid, 5000));
    const mailed = inbox.filter(({ kind }) => NOTICE_KINDS[kind].mailed);
    const onPlans = mailed.filter(({ path }) => path.includes('/plans/'));
    assert.deepEqual(
      repeated(onPlans.map(({ kind, path }) => kind + path)),
      [],
    );
    const mails = server.mails.filter(({ to }) => to === email).length;
    assert.ok(
      mails <= mailed.length &&
        mails >= Math.min(mailed.length, LIMITS.mailsToOnePersonPerDay),
      'one mail a notice, up to the daily limit',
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
    assert.equal(sum(Object.values(amountsOf(bill).shares)), billTotal(bill));
  }
}
