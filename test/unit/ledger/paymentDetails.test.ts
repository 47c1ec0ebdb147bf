import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountToPaste, waysToPay } from '@/lib/ledger/paymentDetails';
import { paymentForm } from '@/lib/payqr/paymentForm';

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
