import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { balancesText, billText, chatMessage } from '@/lib/exports/chatText';
import { csvFileName, groupCsv } from '@/lib/exports/groupCsv';
import { postAmounts } from '@/lib/ledger/posting';
import { settleLines } from '@/lib/ledger/statement';
import { applyDebtCommand } from '@/lib/ledger/debtCommands';

// Already the 14th in Manila.
const NOW = Date.UTC(2027, 1, 13, 17);

function dinner({
  title = 'Dinner',
  names = ['Ana', 'Ben', 'Cai'],
  paid = { a: 1000_00 },
} = {}) {
  const seats = ['a', 'b', 'c'].map((id, at) => ({
    id,
    uid: id,
    name: names[at],
  }));
  const amounts = { shares: { a: 333_34, b: 333_33, c: 333_33 }, paid };
  const draft = { id: 'bill', title, date: NOW, seats, state: 'final' };
  return {
    bill: { ...draft, postings: [{ ...amounts, by: 'a', at: NOW }] },
    debts: postAmounts({ bill: draft, amounts, debts: [], now: NOW }),
  };
}

const after = (debt, uid, name, amount = 0, paymentId = null) =>
  applyDebtCommand(name, {
    debts: [debt],
    uid,
    personId: uid,
    amount,
    paymentId,
    newId: `payment-${debt.revision}`,
    now: NOW + 1,
  }).debts[0];

const rowsOf = (csv) => Papa.parse(csv, { header: true }).data;

test('the CSV has each share, each payment that stands and what was forgiven', () => {
  const { bill, debts } = dinner();
  const mistaken = after(debts[0], 'b', 'markPaid', 999_00);
  const undone = after(mistaken, 'b', 'undoPaid', 0, 'payment-1');
  const csv = groupCsv(
    [bill, { ...bill, id: 'draft', state: 'draft', postings: undefined }],
    [
      after(undone, 'b', 'markPaid', 300_00),
      after(debts[1], 'a', 'forgiveDebt', 33_33),
    ],
  );
  assert.deepEqual(csv.split('\r\n'), [
    '\uFEFFDate,Type,Bill,From,To,Amount (PHP),Note',
    '2027-02-14,Paid the bill,Dinner,Ana,,1000.00,',
    '2027-02-14,Share,Dinner,,Ana,333.34,',
    '2027-02-14,Share,Dinner,,Ben,333.33,',
    '2027-02-14,Share,Dinner,,Cai,333.33,',
    '2027-02-14,Payment,Dinner,Ben,Ana,300.00,Not confirmed yet',
    '2027-02-14,Forgiven,Dinner,Cai,Ana,33.33,',
  ]);
});

test('what people typed stays text in a spreadsheet', () => {
  const cellsFor = (text) => {
    const { bill, debts } = dinner({ title: text, names: [text, 'B', 'C'] });
    const [{ Bill, From }, { To }] = rowsOf(groupCsv([bill], debts));
    return [...new Set([Bill, From, To])];
  };
  const formulas = ['=1+1', '+63917', '-2+3', '@SUM(A1)', '＝1', '=A1\nB'];
  const figures = ['007', '1/2', '7-11', '1e5', 'Dec 25', '3 May', 'TRUE'];
  for (const text of [...formulas, ...figures])
    assert.deepEqual(cellsFor(text), [`'${text}`]);
  for (const text of ['Señora 🌺', 'Tito "Boy", Jr.', 'a\nb', 'May', '8 Cuts'])
    assert.deepEqual(cellsFor(text), [text]);
});

test('a group’s name cannot steer where its file is written', () => {
  assert.equal(
    csvFileName('../Niño’s: lunch 🍜', NOW),
    'salusalo-niño-s-lunch-2027-02-14.csv',
  );
});

test('the chat is told who pays whom, and what that leaves out', () => {
  const [ben, cai] = dinner().debts;
  assert.equal(
    balancesText('Office', [
      after(ben, 'b', 'markPaid', 300_00),
      after(cai, 'c', 'disputeDebt'),
    ]),
    'Office: who pays whom\n\n• Ben pays Ana ₱33.33\n\nThis leaves out ₱333.33 that is disputed, and 1 payment waiting to be confirmed.',
  );
});

test('the summary of a bill with two payers says whom to pay', () => {
  const { bill, debts } = dinner({ paid: { a: 600_00, b: 400_00 } });
  const text = billText(bill, settleLines(bill, debts));
  assert.match(text, /^Dinner: ₱1,000\.00, paid by Ana and Ben\n/);
  assert.match(text, /• Cai pays Ana ₱266\.66\n• Cai pays Ben ₱66\.67$/);
  assert.equal(
    chatMessage('Hi', 'link', { name: 'Ana', details: { maya: '0999' } }),
    'Hi\n\nTo pay Ana:\nMaya: 0999\n\nSee how it adds up: link',
  );
});
