import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupCsv } from '@/lib/exports/groupCsv';
import { dueFrom } from '@/lib/ledger/debt';
import { postAmounts } from '@/lib/ledger/posting';
import { entryRows } from '@/lib/ledger/statement';
import { applyDebtCommand } from '@/lib/ledger/debtCommands';

const seats = ['ana', 'ben', 'cai'].map((id) => ({ id, uid: id, name: id }));
const bill = { id: 'bill', title: 'Lunch', date: 0, seats };

/** Ana paid for these shares, in pesos. */
function post(debts, { ben = 0, cai = 0 }) {
  return postAmounts({
    bill: { ...bill, postings: debts.length > 0 ? [{}] : [] },
    amounts: {
      shares: { ben: ben * 100, cai: cai * 100 },
      paid: { ana: (ben + cai) * 100 },
    },
    debts,
    now: 0,
  });
}

/** Ben's ₱500 share after these steps. A number corrects it, and a step with no amount is about the last payment. */
function bensDebtAfter(...steps) {
  return steps.reduce(
    (debt, step) => {
      if (typeof step === 'number') return post([debt], { ben: step })[0];
      const [uid, name, pesos] = step.split(' ');
      const last = debt.entries.findLast(({ paymentId }) => paymentId);
      return applyDebtCommand(name, {
        debts: [debt],
        uid,
        personId: uid,
        amount: Number(pesos ?? 0) * 100,
        paymentId: pesos ? null : last.paymentId,
        newId: `payment-${debt.revision}`,
        now: 0,
      }).debts[0];
    },
    post([], { ben: 500 })[0],
  );
}

for (const [owes, ...steps] of [
  [0, 'ana forgiveDebt 500', 0],
  [0, 'ana forgiveDebt 500', 400],
  [100, 'ana forgiveDebt 500', 600],
  [100, 'ana forgiveDebt 200', 300],
  [0, 'ben markPaid 300', 'ana forgiveDebt 200', 400],
  [-50, 'ben markPaid 300', 'ana forgiveDebt 200', 400, 250],
  [-300, 'ben markPaid 300', 'ana forgiveDebt 200', 0],
  [-100, 'ana forgiveDebt 200', 'ben markPaid 400', 450],
  [0, 'ben markPaid 520', 'ben forgiveDebt 20', 520],
  [500, 'ben markPaid 600', 'ben forgiveDebt 100', 'ana markNotReceived'],
  [300, 'ben markPaid 300', 'ana forgiveDebt 200', 'ben undoPaid'],
  [
    -100,
    'ana forgiveDebt 200',
    'ana markReceived 400',
    'ana markPaid 100',
    'ben markNotReceived',
  ],
])
  test(`what was forgiven is never paid back: ${steps.join(', ')} leaves ${owes}`, () =>
    assert.equal(dueFrom(bensDebtAfter(...steps), 'debtor'), owes * 100));

test('the statement and the CSV show forgiving that lapsed', () => {
  const debt = bensDebtAfter('ana forgiveDebt 500', 400);
  assert.deepEqual(
    entryRows(debt, 'debtor').map(({ label, amount }) => [label, amount]),
    [
      ['Share of the bill', 500_00],
      ['Forgiven', -500_00],
      ['Correction', -100_00],
      ['Less to forgive', 100_00],
    ],
  );
  assert.deepEqual(groupCsv([], [debt]).split('\r\n').slice(1), [
    '1970-01-01,Forgiven,Lunch,ben,ana,500.00,',
    '1970-01-01,Forgiven,Lunch,ben,ana,-100.00,Less to forgive',
  ]);
});

test('a new debt never takes the id of one that stands', () => {
  // A debt goes once neither of its people has an account, and no group shows it.
  const [, kept] = post([], { ben: 500, cai: 300 });
  const debts = post([kept], { ben: 400, cai: 300 });
  assert.equal(new Set(debts.map(({ id }) => id)).size, 2);
});
