import { formatAmount, sum } from '@/lib/money';
import { groupPath } from '@/lib/paths';
import { printRows, spread } from '../receipts/print';
import { takeStepWith } from '../support/ledger';
import {
  choose,
  claim,
  line,
  linesInView,
  markDiner,
  photograph,
  runningTotal,
  seesShares,
  setUpTable,
  sheet,
  WHILE_READING,
} from './bills';
import { button, expect, field, inspect, sees, tap, test } from './phones';

const ORDER = [
  [2, 'Crispy Pata', 2400_00],
  [2, 'Kare-Kare', 1800_00],
  [6, 'Pale Pilsen', 600_00],
  [1, 'Mango Shake', 200_00],
  [1, 'Lechon Belly', 2400_00],
  [2, 'Sinigang na Hipon', 1500_00],
  [1, 'Pancit Bilao', 1200_00],
  [1, 'Lumpiang Shanghai', 600_00],
  [1, 'Pinakbet', 600_00],
  [3, 'Garlic Rice Platter', 900_00],
  [1, 'Leche Flan', 600_00],
];

function familyReceipt() {
  const row = (label, amount) => spread(label, formatAmount(amount), 40);
  return printRows([
    '            KUSINA NI LOLA',
    '',
    ...ORDER.map(([qty, label, total]) => row(`${qty} ${label}`, total)),
    '-'.repeat(40),
    row('SUBTOTAL', sum(ORDER.map(([, , total]) => total))),
    row('SERVICE CHARGE', 1280_00),
    row('LESS SENIOR DISCOUNT', 500_00),
    row('TOTAL', 13_580_00),
    row('LESS DEPOSIT', 3000_00),
    row('AMOUNT DUE', 10_580_00),
  ])
    .jpeg()
    .toBuffer();
}

const pick = (page, question, name) =>
  choose(page.getByRole('radiogroup', { name: question }), name);

// ₱12,000 is shared by ten adults and four children, so with service an adult's part is ₱1,100.
test('a family of 14, from photo to settled: two seniors, children, a deposit and two cards', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { people, groupId } = await setUpTable(server, [
    'Ana',
    'Ben',
    'Cai',
    'Dee',
    'Eli',
    'Fe',
  ]);
  const [ana, dee] = await Promise.all([
    openPhone(people[0], groupPath(groupId), {
      viewport: { width: 390, height: 844 },
    }),
    openPhone(people[3]),
  ]);
  await photograph(ana, 'Scan a receipt', await familyReceipt());
  await field(ana, 'Guests without the app').fill(
    'Lola, Lolo, Tito Boy, Tita Baby, Miggy, Sofia, Enzo, Bea',
  );
  await tap(ana, 'Add');
  await sees(ana, '14 diners');
  await inspect(ana, 'bills-family-1-with-whom');
  await tap(ana, 'Shared everything');
  await expect(line(ana, 'Crispy Pata')).toBeChecked(WHILE_READING);
  await expect(button(ana, 'Finalize')).toBeDisabled();
  await expect.poll(() => linesInView(ana)).toBeGreaterThanOrEqual(8);
  await inspect(ana, 'bills-family-2-lines');

  await test.step('one row for each person', async () => {
    await tap(ana, 'Say who is a senior or PWD');
    await markDiner(ana, 'Lola', ['Senior or PWD'], 'Dee');
    await inspect(ana, 'bills-family-3-person');
    await markDiner(ana, 'Lolo', ['Senior or PWD'], 'Eli');
    const parents = { Miggy: 'Ana', Sofia: 'Ana', Enzo: 'Ben', Bea: 'Ben' };
    for (const [child, parent] of Object.entries(parents))
      await markDiner(ana, child, ['Half portion'], parent);
    await markDiner(ana, 'Tita Baby', [], 'Tito Boy');
    await markDiner(ana, 'Tita Baby', []);
    await inspect(ana, 'bills-family-4-table');
    await tap(ana, 'Done');
  });

  await test.step('a deposit and two cards', async () => {
    await tap(ana, 'Say who paid the ₱3,000.00 deposit');
    await pick(ana, /deposit/, 'Cai');
    await tap(ana, 'Another payer');
    await pick(ana, 'Who paid a part?', 'Ben');
    await field(ana, 'How much').fill('4000');
    await sees(ana, 'Paid the rest, ₱6,580.00');
    await inspect(ana, 'bills-family-5-paid-by');
    await tap(ana, 'Done');
  });

  await test.step('only the exceptions are marked', async () => {
    await choose(ana, 'Tito Boy');
    await tap(ana, 'Just 1: Pale Pilsen');
    await tap(ana, /^Only .*: Pale Pilsen/);
    await tap(dee, /Kusina ni Lola/i);
    await tap(dee, 'Only mine: Mango Shake');
    await sees(ana, 'Only Dee');
    await sees(dee, 'Only Tito Boy');
    await expect(runningTotal(dee)).toHaveText('₱2,170.00');
    await inspect(dee, 'bills-family-6-diner');
    await claim(dee, 'Pale Pilsen');
    await sees(dee, 'counted already');
    await runningTotal(dee).click();
    await sees(sheet(dee), /^Lola: .*senior/i);
    await inspect(dee, 'bills-family-7-breakdown');
    await tap(dee, 'Close');
    await tap(dee, 'I’m done');
    await sees(ana, '1 of 6 done');
  });

  await tap(ana, 'Finalize');
  await inspect(ana, 'bills-family-8-preview');
  await tap(ana, 'Add payment details');
  await field(ana, 'GCash number').fill('0917 123 4567');
  await tap(ana, 'Save and continue');
  await tap(ana, 'Confirm shares');
  await seesShares(ana, people, [
    '₱2,200.00',
    '₱2,200.00',
    '₱1,100.00',
    '₱2,170.00',
    '₱1,950.00',
    '₱1,100.00',
  ]);
  await inspect(ana, 'bills-family-9-settle');

  await test.step('all three who paid are paid back', async () => {
    for (const amount of ['₱1,900.00', '₱270.00'])
      await tap(dee, new RegExp(`^I paid .*${amount}`));
    await expect(button(dee, /^I paid/)).toHaveCount(0);
    await takeStepWith(server, people[2], 'markReceived', people[3]);
    await takeStepWith(server, people[1], 'markReceived', people[4]);
    for (const payer of people.slice(4))
      await takeStepWith(server, payer, 'markPaid', people[0]);
    for (const amount of ['₱270.00', '₱150.00', '₱1,100.00'])
      await tap(ana, `Received ${amount}`);
    await tap(ana, /^Tito Boy/);
    await tap(ana, 'Received ₱2,860.00');
    await sees(ana, 'What did Tito Boy pay?');
    await tap(sheet(ana), 'Received ₱2,860.00');
    await tap(ana, 'Done');
    await sees(ana, 'Everyone is settled');
    await inspect(ana, 'bills-family-10-settled');
  });
});
