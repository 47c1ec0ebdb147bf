import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { userDoc } from '@/lib/account/refs';
import { paymentsIn } from '@/lib/ledger/payments';
import { everyDebtOfGroup, openDebtsOfGroup } from '@/lib/ledger/refs';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpPastBill, takeStepWith } from '../support/ledger';
import { sheet } from './bills';
import { byId, stands } from './money';
import { button, expect, inspect, sees, shown, tap, test } from './phones';

/** Who paid, by place in the crew, and what each of the five owes for it. */
const LUNCHES = [
  ['Jollibee', 0, 210_00],
  ['Mang Inasal', 1, 245_50],
  ['Ramen Nagi', 2, 520_00],
  ['Jollijeep', 3, 95_00],
  ['Manam', 1, 610_40],
  ['Chowking', 4, 185_00],
  ['Pancake House', 0, 430_25],
  ['Army Navy', 2, 340_00],
  ['Mendokoro', 1, 580_00],
  ['Max’s', 0, 455_00],
  ['Tapa King', 3, 230_00],
  ['Samgyupsal', 0, 599_00],
];

test('twelve lunches among five people are settled in at most four transfers', async ({
  server,
  openPhone,
}) => {
  const crew = await createActors(server, 'Ana', 'Ben', 'Cai', 'Dee', 'Eli');
  const [ana, , cai] = crew;
  const { groupId } = await setUpGroup(server, crew, 'Lunch crew');
  await ana.write(userDoc(ana.uid), { payment: { gcash: '09171234567' } });
  for (const [title, payer, each] of LUNCHES) {
    const diners = [crew[payer], ...crew.toSpliced(payer, 1)];
    await setUpPastBill(server, diners, groupId, 5 * each, title);
  }

  const page = await openPhone(cai);
  await expect(byId(page, `balance-${ana.uid}`)).toContainText(
    'Pay Ana6 bills₱834.25',
  );
  await sees(page, 'In all, you are ₱200.15 behind');
  await inspect(page, 'money-home');
  await tap(page, /^Lunch crew/);
  await sees(page, 'Ana paid');
  await inspect(page, 'money-group');
  await tap(page, 'See everyone and settle up');
  await tap(page, /^Dee pays Ana/);
  await expect(byId(page, 'statement')).toContainText('To pay₱1,369.25');
  await tap(page, 'Close');
  await button(page, /^Ana .* to get/).scrollIntoViewIfNeeded();
  await inspect(page, 'money-balances');

  await tap(page, 'Settle the group');
  await sees(page, '4 transfers, not 10');
  await inspect(page, 'money-settle-group');
  await tap(page, 'Confirm and tell everyone');
  await sees(page, 'You turned 48 debts into 4 transfers');
  await inspect(page, 'money-settled-up');
  await tap(page, 'Undo');
  await tap(page, 'Undo it');
  await tap(page, 'Settle the group');
  await tap(page, 'Confirm and tell everyone');
  await sees(page, 'You turned 48 debts');
  await tap(page, 'Back');
  await sees(page, 'In settle-up');
  await tap(page, 'See everyone and settle up');
  await tap(page, /^Share balances/);
  await expect(sheet(page)).toContainText(/• Cai pays \w+ ₱200\.15/);
  await tap(page, 'Close');

  await tap(page, /^You pay/);
  await tap(page, 'I paid ₱200.15');
  await stands(page, 'Waiting for them to confirm');
  const actorOf = ({ uid }) => crew.find((actor) => actor.uid === uid);
  for (const debt of await server.store.list(openDebtsOfGroup(groupId))) {
    const [from, to] = [debt.debtor, debt.creditor].map(actorOf);
    if (from !== cai) await takeStepWith(server, from, 'markPaid', to);
    await takeStepWith(server, to, 'markReceived', from);
  }
  await stands(page, 'are settled');
  await tap(page, 'Back');
  await sees(page, 'Nobody has anything to pay');
  const ledger = await server.store.list(everyDebtOfGroup(groupId));
  expect(ledger.filter(({ open }) => open)).toEqual([]);
  expect(paymentsIn(ledger).length).toBeLessThanOrEqual(4);

  await tap(page, /^Export/);
  await sees(page, '12 bills');
  await inspect(page, 'money-export');
  const saving = page.waitForEvent('download');
  await tap(page, 'Save CSV');
  const csv = await readFile(await (await saving).path(), 'utf8');
  const types = Papa.parse(csv, { header: true }).data.map(({ Type }) => Type);
  expect(types.filter((type) => type === 'Share')).toHaveLength(60);
  expect(types.filter((type) => type === 'Payment')).toHaveLength(4);
});

test('one “I paid” and one “Received” settle every bill between two people, across groups', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  await ana.write(userDoc(ana.uid), { payment: { gcash: '09171234567' } });
  const office = await setUpGroup(server, [ana, ben], 'Lunch crew');
  const club = await setUpGroup(server, [ana, ben], 'Badminton');
  const lunch = (diners, { groupId }, each, title) =>
    setUpPastBill(server, diners, groupId, 2 * each, title);
  // More than a page of them, so that the payment has to be put together from two.
  for (const [title] of LUNCHES.slice(0, 10))
    await lunch([ana, ben], office, 100_00, title);
  await lunch([ben, ana], club, 410_73, 'Merienda');

  const [his, hers] = await Promise.all([openPhone(ben), openPhone(ana)]);
  await tap(his, /^Pay Ana 11 bills ₱589\.27/);
  await sees(his, '0917 123 4567');
  await inspect(his, 'balance-owing');
  await tap(his, 'I paid ₱589.27');
  await tap(hers, /^Ben paid you/);
  await inspect(hers, 'balance-confirm');
  await tap(hers, 'Received ₱589.27');
  await stands(his, 'You and Ana are settled');
  await inspect(his, 'balance-settled');
  await tap(hers, /^Ben paid you.*· confirmed ₱589\.27/);
  await expect(byId(hers, 'statement')).toContainText(/Merienda.*₱410\.73/);
  await expect(button(hers, 'Undo “Received”')).toBeVisible();
  await inspect(hers, 'balance-payment');
  await tap(hers, 'Close');

  await lunch([ana, ben], office, 150_00, 'Coffee');
  await expect(button(hers, 'Received ₱150.00')).toBeVisible();
  await tap(hers, 'Stop reminders');
  await expect(button(hers, 'Resume reminders')).toBeVisible();
  await inspect(hers, 'balance-owed');
  await lunch([ben, ana], club, 150_00, 'Milk tea');
  await tap(his, 'Call it even');
  await tap(hers, 'Yes, we’re even');
  await stands(his, 'You and Ana are settled');
  await tap(his, 'Back');
  await expect(byId(his, 'you-owe')).toHaveText('₱0.00');
  await expect(shown(his, 'Pay Ana')).toHaveCount(0);
});
