import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '@/lib/money';
import { sharesFor } from '@/lib/settle/issue';
import { openBills, openMoney } from '@/lib/settle/openMoney';
import { amountToPaste, waysToPay } from '@/lib/settle/payment';
import { paymentForm } from '@/lib/payqr/paymentForm';
import {
  balanceOf,
  toShare,
  totalOf,
  withoutAccount,
} from '@/lib/settle/share';
import { standingOf, statementOf, statusOf } from '@/lib/settle/statement';
import { nextStep, stepFor } from '@/lib/settle/steps';
import { seatShares, summaryText } from '@/lib/settle/summary';

const ACCOUNTS = ['ana', 'ben', 'cai'];
const STEPS = [
  'markPaid',
  'undoPaid',
  'markReceived',
  'undoReceived',
  'markNotReceived',
];

const bill = {
  id: 'bill',
  title: 'Dinner',
  payerId: 'ana',
  payerName: 'Ana',
  diners: [
    { id: 'ana', name: 'Ana' },
    { id: 'ben', name: 'Ben' },
    { id: 'cai', name: 'Cai' },
    { id: 'tito', name: 'Tito', guest: true },
    { id: 'lola', name: 'Lola', guest: true, coveredBy: 'cai' },
  ],
};

const issue = (amounts, earlier = []) =>
  sharesFor({ bill, amounts, earlier, accountIds: ACCOUNTS });

const after = (share, ...steps) =>
  steps.reduce(
    (now, [uid, name]) =>
      toShare({ ...now, payments: stepFor(now, name, uid).payments }),
    share,
  );

const stepsOpenTo = (share, uid) =>
  STEPS.filter((name) => stepFor(share, name, uid));

const PAID = ['ben', 'markPaid'];
const RECEIVED = ['ana', 'markReceived'];
const [owed] = issue({ ben: 500_00 });
const corrected = (share, amount) => issue({ ben: amount }, [share])[0];

test("the payer's own share, and a share of nothing, start received", () => {
  const shares = issue({ ana: 500_00, ben: 500_00, cai: 0, tito: 500_00 });
  assert.deepEqual(
    shares.map(({ state, openFor }) => [state, openFor]),
    [
      ['received', []],
      ['owed', ['ana', 'ben']],
      ['received', []],
      ['owed', ['ana']],
    ],
  );
  assert.deepEqual(stepsOpenTo(shares[0], 'ana'), []);
});

test('each party has only their own steps', () => {
  const open = (share) => ACCOUNTS.map((uid) => stepsOpenTo(share, uid));
  assert.deepEqual(open(owed), [['markReceived'], ['markPaid'], []]);
  assert.deepEqual(open(after(owed, PAID)), [
    ['markReceived', 'markNotReceived'],
    ['undoPaid'],
    [],
  ]);
  assert.deepEqual(open(after(owed, PAID, RECEIVED)), [
    ['undoReceived'],
    [],
    [],
  ]);
});

test('an undo goes back to just where the share was', () => {
  const UNDO = ['ana', 'undoReceived'];
  assert.deepEqual(after(owed, PAID, ['ben', 'undoPaid']), owed);
  assert.deepEqual(after(owed, RECEIVED, UNDO), owed);
  assert.deepEqual(after(owed, PAID, RECEIVED, UNDO), after(owed, PAID));
});

test('an unconfirmed payment counts after a correction, and still needs confirming', () => {
  const share = corrected(after(owed, PAID), 550_00);
  assert.equal(standingOf(share, 'Ana').amount, 50_00);
  assert.deepEqual(openMoney([share], 'ana'), {
    youOwe: 0,
    owedToYou: 550_00,
    toConfirm: 500_00,
    sent: 0,
  });
  assert.equal(balanceOf(after(share, RECEIVED)), 50_00);
  assert.equal(balanceOf(after(share, ['ana', 'markNotReceived'])), 550_00);
  assert.equal(after(share, PAID, RECEIVED).state, 'received');
});

test('a refund waits until the payment it returns is confirmed', () => {
  const share = corrected(after(owed, PAID), 400_00);
  assert.equal(nextStep(share, 'ana').question, 'Did ₱500.00 arrive?');
  const refunded = after(share, RECEIVED, ['ana', 'markPaid']);
  assert.equal(statusOf(refunded), 'refundMarked');
  assert.equal(standingOf(refunded, 'Ana').amount, 100_00);
  assert.equal(after(refunded, ['ben', 'markReceived']).state, 'received');
});

test("the payer's word settles a guest's refund, and can be taken back", () => {
  const paid = after(issue({ tito: 500_00 })[0], RECEIVED);
  const [due] = issue({ tito: 450_00 }, [paid]);
  const refunded = after(due, ['ana', 'markPaid']);
  assert.equal(refunded.state, 'received');
  assert.deepEqual(after(refunded, ['ana', 'undoPaid']), due);
});

test('a deleted account does not bring a reopened bill back into the totals', () => {
  assert.deepEqual(withoutAccount(owed, 'ana').openFor, ['ben']);
  assert.deepEqual(withoutAccount({ ...owed, openFor: [] }, 'ana').openFor, []);
});

test('through any steps and corrections no payment is lost, and every share can be settled', () => {
  const dinerId = fc.constantFrom('ana', 'ben', 'cai', 'tito');
  const amounts = fc.dictionary(dinerId, fc.nat(1000_00), { minKeys: 1 });
  const step = fc.tuple(
    fc.constantFrom(...ACCOUNTS),
    fc.constantFrom(...STEPS),
  );
  const events = fc.array(fc.oneof(amounts, step, step, step), {
    maxLength: 40,
    size: 'max',
  });
  const paidIn = (shares) =>
    sum(shares.map(({ payments }) => totalOf(payments)));

  fc.assert(
    fc.property(amounts, events, (first, rest) => {
      let shares = issue(first);
      for (const event of rest) {
        const before = shares;
        if (Array.isArray(event)) {
          shares = before.map((each) =>
            stepFor(each, event[1], event[0]) ? after(each, event) : each,
          );
        } else {
          shares = issue(event, before);
          assert.equal(paidIn(shares), paidIn(before));
          assert.equal(
            sum(shares.map(({ amount }) => amount)),
            sum(Object.values(event)),
          );
        }
        const totals = ACCOUNTS.map((uid) =>
          openMoney(
            shares.filter(({ guest }) => !guest),
            uid,
          ),
        );
        assert.equal(
          sum(totals.map(({ youOwe, sent }) => youOwe + sent)),
          sum(totals.map(({ owedToYou }) => owedToYou)),
        );
      }
      for (let share of shares) {
        for (let taps = 0; share.state !== 'received'; taps++) {
          const uid = ACCOUNTS.find((each) => nextStep(share, each));
          assert.ok(uid && taps < 4);
          share = after(share, [uid, nextStep(share, uid).name]);
        }
        if (share.dinerId !== 'ana')
          assert.equal(totalOf(share.payments), share.amount);
      }
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('a statement runs from the lines down to the difference', () => {
  const [covered] = issue({}, [after(owed, PAID, RECEIVED)]);
  assert.deepEqual(
    statementOf(covered, [{ label: 'Sisig', amount: 500_00 }]).map(
      ({ label, amount }) => [label, amount],
    ),
    [
      ['Sisig', 500_00],
      ['Covered by another', -500_00],
      ['Share', 0],
      ['Paid', -500_00],
      ['To get back', 500_00],
    ],
  );
});

test('open bills that need my money come first', () => {
  const lent = toShare({
    ...owed,
    billId: 'lent',
    dinerId: 'ana',
    payerId: 'ben',
  });
  assert.deepEqual(
    openBills([lent, owed], 'ben').map(({ billId, youOwe, owedToYou }) => [
      billId,
      youOwe,
      owedToYou,
    ]),
    [
      ['bill', 500_00, 0],
      ['lent', 0, 500_00],
    ],
  );
});

test('the summary lists the shares in seat order, with where each stands', () => {
  const shares = issue(
    { ana: 550_00, ben: 550_00, cai: 1100_00, tito: 550_00 },
    [after(owed, RECEIVED)],
  );
  assert.equal(
    summaryText(
      bill,
      seatShares(bill, shares.reverse()),
      { gcash: '09171234567' },
      'https://x.example/b',
    ),
    `Dinner: ₱2,750.00, paid by Ana

• Ana: ₱550.00, paid the bill
• Ben: ₱550.00, ₱50.00 left to pay
• Cai (with Lola): ₱1,100.00, to pay
• Tito: ₱550.00, to pay

GCash: 09171234567

See how it adds up: https://x.example/b`,
  );
});

const BLANK = {
  gcash: '',
  maya: ' ',
  bankName: '',
  bankAccount: '',
  accountName: '',
};
const typed = (fields) => paymentForm.safeParse({ ...BLANK, ...fields });

test('wallet and account numbers read the same however they are written', () => {
  for (const gcash of [
    '09171234567',
    '0917 123 4567',
    '0917-123-4567',
    '+63 917 123 4567',
    '(+63) 917 123 4567',
    '639171234567',
    '9171234567',
    '\u202A0917\u00A0123 4567\u202C',
    '０９１７１２３４５６７',
  ])
    assert.equal(typed({ gcash }).data?.gcash, '09171234567', gcash);
  for (const bankAccount of [
    '0012345678',
    ' 0012 3456 78',
    '0012-3456–78',
    '0012.3456.78',
  ])
    assert.equal(
      typed({ bankName: 'BPI', bankAccount }).data?.bankAccount,
      '0012345678',
    );
  assert.deepEqual(Object.values(typed({}).data), Array(5).fill(null));
});

test('a number that money could not reach is refused beside its field', () => {
  const wrong = (fields) =>
    typed(fields).error.issues.map(({ path }) => path[0]);
  for (const maya of [
    '0917 123 456',
    '091712345678',
    '02 8123 4567',
    '+1 415 555 2671',
    'ask me',
  ])
    assert.deepEqual(wrong({ maya }), ['maya'], maya);
  assert.deepEqual(wrong({ bankAccount: '0012345678' }), ['bankName']);
  assert.deepEqual(wrong({ bankName: 'BPI' }), ['bankAccount']);
  assert.deepEqual(wrong({ bankName: 'BPI', bankAccount: '1.2E+11' }), [
    'bankAccount',
  ]);
  assert.deepEqual(wrong({ accountName: 'x'.repeat(61) }), ['accountName']);
});

test('the payment form never throws, and keeps only digits in a number', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(09|\+639)[\d -]{8,12}$/),
  );
  fc.assert(
    fc.property(
      text,
      fc.constantFrom('gcash', 'bankAccount'),
      (value, name) => {
        const { data } = typed({
          bankName: 'BPI',
          bankAccount: '123456',
          [name]: value,
        });
        assert.match(data?.[name] ?? '', /^\d{0,20}$/);
      },
    ),
    { seed: 6, numRuns: 1000 },
  );
});

test('numbers are spaced to read and bare to paste', () => {
  assert.deepEqual(
    waysToPay({
      maya: '09171234567',
      bankName: 'BPI',
      bankAccount: '0012345678',
    }),
    [
      { label: 'Maya', number: '09171234567', shown: '0917 123 4567' },
      { label: 'BPI', number: '0012345678', shown: '0012 3456 78' },
    ],
  );
  assert.equal(amountToPaste(1_234_567_50), '1234567.50');
});
