import sharp from 'sharp';
import { everyBillOf } from '@/lib/bills/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { groupPath, planPath } from '@/lib/paths';
import { planDoc } from '@/lib/plans/refs';
import { DAY, HOUR } from '@/lib/time';
import { printRows, spread } from '../receipts/print';
import { createActors } from '../support/actors';
import { setUpOuting } from '../support/plans';
import { drawReceipt } from '../support/receipts';
import {
  choose,
  claim,
  confirmShares,
  countTaps,
  line,
  linesInView,
  markDiner,
  photograph,
  runningTotal,
  seesShares,
  setUpTable,
  sheet,
  tick,
  typeCharge,
  typeLines,
  WHILE_READING,
} from './bills';
import {
  advanceClock,
  button,
  expect,
  field,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { choosePhoto } from './scan';

/** `guests` has a number for each person who says yes. */
async function goOut(server, names, guests) {
  const { people, groupId } = await setUpTable(server, names);
  const { key, optionId } = await setUpOuting(server, people[0], groupId);
  for (const [index, count] of guests.entries())
    await people[index].write(rsvpDoc(key, people[index].uid), {
      status: 'yes',
      guests: count,
      optionId,
    });
  return { people, key, path: planPath(key) };
}

test('acceptance 5: ₱1,000.00 among 3 is ₱333.34, ₱333.33 and ₱333.33, in 2 taps and the total', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await goOut(
    server,
    ['Ana', 'Ben', 'Cai', 'Dee'],
    [0, 0, 0],
  );
  const ana = await openPhone(people[0], path);
  const taps = await countTaps(ana);
  await tap(ana, 'Split equally');
  await expect(field(ana, 'Total')).toBeFocused();
  await ana.keyboard.type('1000');
  await tap(ana, 'Split ₱1,000.00 among 3');
  await seesShares(ana, people, ['₱333.34', '₱333.33', '₱333.33']);
  expect(await taps()).toBe(2);

  await test.step('a second bill, with its total pasted', async () => {
    await tap(ana, 'Back');
    await tap(ana, 'Split equally');
    await field(ana, 'Total').fill('12.480');
    await tap(ana, 'Split among 3');
    await sees(ana, 'That dot could mark thousands or centavos');
    await inspect(ana, 'bills-new-problem');
    await field(ana, 'Total').fill('₱12,480.50');
    await ana.reload();
    await tap(ana, 'Split ₱12,480.50 among 3');
    await seesShares(ana, people, ['₱4,160.17', '₱4,160.17', '₱4,160.16']);
    await sees(ana, 'Team dinner, bill 2');
  });
});

test('acceptance 6: with a shared item and 10% service, A owes ₱385 and B ₱275', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await goOut(server, ['Ana', 'Ben'], [0, 0]);
  const [ana, ben] = await Promise.all(
    people.map((each) => openPhone(each, path)),
  );
  await tap(ana, 'Type a bill item by item');
  await sees(ana, '2 diners');
  await inspect(ana, 'bills-new-itemized');
  await tap(ana, 'Type the lines');
  await typeLines(
    ana,
    ['Sisig', '2x100+100'],
    ['Laing', 'P 200'],
    ['Rice', '100,00'],
  );
  await tap(ana, /^Service charge/);
  await choose(ana, 'Percent');
  await field(ana, 'Percentage').fill('10');
  await sees(ana, 'With VAT, ₱60.00');
  await sees(ana, 'Without VAT, ₱53.57');
  await inspect(ana, 'bills-charge');
  await tap(ana, 'Done');
  expect(await server.store.count(everyBillOf(people[0].uid))).toBe(0);
  await tap(ana, 'Start claiming');
  await tap(ben, /^Team dinner.*₱660/);

  await Promise.all([claim(ana, 'Sisig', 'Rice'), claim(ben, 'Laing', 'Rice')]);
  await expect(runningTotal(ana)).toHaveText('₱385.00');
  await expect(runningTotal(ben)).toHaveText('₱275.00');
  await confirmShares(ana);
  for (const page of [ana, ben])
    await seesShares(page, people, ['₱385.00', '₱275.00']);
});

const DISHES = [
  'Sisig',
  'Sinigang',
  'Kare-Kare',
  'Lumpia',
  'Pancit',
  'Laing',
  'Pinakbet',
  'Bulalo',
  'Kinilaw',
  'Turon',
];
const tenDishes = () =>
  drawReceipt({
    items: DISHES.map((label) => ({ label, qty: 1, total: 300_00 })),
    serviceCharge: 300_00,
  });

test('from Home to a final bill in 6 taps, with a group to choose and three guests', async ({
  server,
  openPhone,
}) => {
  const { people } = await setUpTable(server, ['Ana', 'Ben', 'Cai']);
  for (const name of ['Titas', 'Cousins', 'In-laws'])
    await people[0].send('createGroup', { name, type: 'family' });
  const ana = await openPhone(people[0]);
  await sees(ana, 'In-laws');
  const taps = await countTaps(ana);
  await photograph(ana, 'Scan a receipt', await tenDishes());
  expect(await taps()).toBe(1);
  await expect(button(ana, 'Shared everything')).toBeDisabled();
  await ana.getByRole('radio').filter({ hasText: '3 members' }).click();
  await field(ana, 'Guests without the app').click();
  await ana.keyboard.type('Lola, Tito Boy, Jun');
  await inspect(ana, 'bills-with-whom');
  expect(await server.store.count(everyBillOf(people[0].uid))).toBe(0);
  await tap(ana, 'Shared everything');
  await expect(line(ana, 'Sisig')).toBeChecked(WHILE_READING);
  await confirmShares(ana);
  await seesShares(ana, people, Array(3).fill('₱550.00'));
  expect(await taps()).toBe(6);
});

test('with no group, one phone claims for the table and sees 8 lines at once', async ({
  server,
  openPhone,
}) => {
  const people = await createActors(server, 'Ana');
  const ana = await openPhone(people[0], '/', {
    viewport: { width: 390, height: 844 },
  });
  const photo = await tenDishes();
  await photograph(ana, 'Scan a receipt', photo);
  await sees(ana, 'With whom?');
  await tap(ana, 'Back');
  await photograph(ana, 'Scan a receipt', photo);
  await expect(field(ana, 'Guests without the app')).toBeFocused();
  await ana.keyboard.type('Mika, Jun');
  await tap(ana, 'Own orders');
  await expect(line(ana, 'Sisig')).toBeVisible(WHILE_READING);
  await sees(ana, '10 items unclaimed');
  await expect.poll(() => linesInView(ana)).toBeGreaterThanOrEqual(8);

  await claim(ana, 'Sisig');
  await choose(ana, 'Mika');
  await claim(ana, 'Sinigang', 'Lumpia', 'Pancit');
  await expect(runningTotal(ana)).toHaveText('₱990.00');
  await inspect(ana, 'bills-claim-for-guest');
  await tap(ana, 'Split the rest');
  await expect(line(ana, 'Laing')).toBeChecked();
  await confirmShares(ana);
  await seesShares(ana, people, ['₱990.00']);
  expect(await server.store.count(everyBillOf(people[0].uid))).toBe(1);

  await test.step('a receipt that does not add up is checked first', async () => {
    const rows = [
      ['1 Sisig', '380.00'],
      ['1 Laing', '240.00'],
      ['2 Rice', '120.00'],
      ['SUBTOTAL', '1,195.00'],
      ['TOTAL DUE', '1,195.00'],
    ];
    await tap(ana, 'Back');
    await photograph(
      ana,
      'Scan a receipt',
      await printRows(rows.map((row) => spread(...row, 38)))
        .jpeg()
        .toBuffer(),
    );
    await tap(ana, 'Own orders');
    await expect(button(ana, 'Zoom in')).toBeVisible(WHILE_READING);
    await inspect(ana, 'bills-editor-photo');
    await tap(ana, 'Start claiming');
    await sees(ana, '3 items unclaimed');
  });

  await test.step('backing out of the camera offers to type the lines', async () => {
    await tap(ana, 'Back');
    const camera = ana.waitForEvent('filechooser');
    await tap(ana, 'Scan a receipt');
    await (await camera).element().dispatchEvent('cancel');
    await tap(ana, 'Type the lines instead');
    await field(ana, 'Guests without the app').fill('Mika');
    await inspect(ana, 'bills-with-whom-typed');
    await tap(ana, 'Type the lines');
    await typeLines(ana, ['Taho', '60']);
    await tap(ana, 'Start claiming');
    await tap(ana, 'Split the rest');
    await expect(runningTotal(ana)).toHaveText('₱30.00');
  });
});

test('an equal split is announced if left, fresh days later, and made once though its reply is lost', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUpTable(server, [
    'Ana',
    'Ben',
    'Cai',
    'Dee',
  ]);
  const ana = await openPhone(people[0], groupPath(groupId));
  await tap(ana, 'Split equally');
  await field(ana, 'Total').fill('5000');
  await tap(ana, /^At the table/);
  await tap(ana, 'Treat all but a few');
  await tap(ana, 'Done');
  await tap(ana, 'Split ₱5,000.00 among 0');
  await sees(ana, 'Nobody is left to pay');
  await tap(ana, /^At the table/);
  await markDiner(ana, 'Ben', ['Treated', 'Only their own part']);
  await sees(sheet(ana), 'Pays only their own part');
  await expect(shown(ana, 'Nobody is left to pay')).toHaveCount(0);
  await tap(ana, 'Done');
  await tap(ana, 'Back');
  await tap(ana, 'Split equally');
  await sees(ana, 'started earlier');
  await sees(ana, '3 treated');
  await tap(ana, 'Back');
  await advanceClock(6 * DAY);
  await ana.waitForFunction((day) => localStorage['clock-skew'] > day, DAY);
  await ana.reload();
  await tap(ana, 'Split equally');
  await sees(ana, 'Each pays their own');
  await expect(shown(ana, 'started earlier')).toHaveCount(0);

  await field(ana, 'Total').fill('2 500');
  await tap(ana, 'Plus');
  await expect(field(ana, 'Total')).toBeFocused();
  await ana.keyboard.type('340');
  await tick(ana, /diners/, 'Dee');
  await tap(ana, /^Paid by you/);
  await choose(ana, 'Dee');
  await tap(ana, 'Done');
  await tap(ana, /^At the table/);
  await markDiner(ana, 'Cai', []);
  await tap(ana, 'Senior or PWD');
  await field(ana, 'Amount').fill('160');
  await inspect(ana, 'bills-discount');
  await tap(ana, 'Done');
  await inspect(ana, 'bills-new-charges');
  await tap(ana, 'Back to the split');
  await sees(ana, '1 senior or PWD');
  await inspect(ana, 'bills-new-equal');

  await ana.route('**/api', async (route) => {
    if (!route.request().postData()?.includes('createBill'))
      return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await tap(ana, 'Split ₱2,840.00 among 3');
  await sees(ana, /connection/);
  await ana.unrouteAll({ behavior: 'wait' });
  await tap(ana, 'Back');
  await tap(ana, 'Split equally');
  await tap(ana, 'Split ₱2,840.00 among 3');
  await seesShares(ana, people, ['₱1,000.00', '₱1,000.00', '₱840.00']);
  expect(await server.store.count(everyBillOf(people[0].uid))).toBe(1);
});

test('a failed scan leads to the empty editor, switching mode loses nothing, and a draft can be deleted', async ({
  server,
  openPhone,
}) => {
  const { people, key } = await goOut(server, ['Ana', 'Ben', 'Cai'], [0, 0]);
  const { decision } = await server.store.get(planDoc(key));
  await advanceClock(decision.startsAt + HOUR - Date.now());
  const tablecloth = await sharp({
    create: { width: 600, height: 800, channels: 3, background: 'tan' },
  })
    .jpeg()
    .toBuffer();
  const ana = await openPhone(people[0]);
  await photograph(ana, 'Scan a receipt', tablecloth);
  await expect(ana.getByRole('radio', { name: 'Team dinner' })).toBeChecked();
  await sees(ana, '2 diners');
  await expect(button(ana, 'Type the lines')).toBeVisible(WHILE_READING);
  await inspect(ana, 'bills-scan-failed');
  await tap(ana, 'Type the lines');
  await expect(field(ana, 'Item')).toBeFocused();
  await tap(ana, 'Close');
  await tap(ana, 'Back');
  await sees(ana, 'With whom?');
  await tap(ana, 'Back');

  await tap(ana, /Team dinner/);
  await tap(ana, 'Split equally');
  await tap(ana, 'Scan total');
  await choosePhoto(ana, await tenDishes());
  await sees(ana, 'With whom?');
  await tap(ana, 'Split equally');
  await expect(runningTotal(ana)).toHaveText('₱1,650.00', WHILE_READING);
  await tap(ana, 'Edit total and charges');
  await typeCharge(ana, 'Tip', '200');
  await tap(ana, 'Save');
  await expect(runningTotal(ana)).toHaveText('₱1,750.00');
  await inspect(ana, 'bills-equal-draft');

  await choose(ana, 'Itemized');
  await claim(ana, 'Sisig');
  await expect(runningTotal(ana)).toHaveText('₱350.00');
  await tap(ana, 'Bill options');
  await inspect(ana, 'bills-menu');
  await tap(ana, /^Split equally instead/);
  await expect(runningTotal(ana)).toHaveText('₱1,750.00');
  await choose(ana, 'Itemized');
  await expect(runningTotal(ana)).toHaveText('₱350.00');

  await tap(ana, 'Bill options');
  await tap(ana, 'Delete bill');
  await tap(ana, 'Delete');
  await expect(button(ana, 'Scan a receipt')).toBeVisible();
  expect(await server.store.count(everyBillOf(people[0].uid))).toBe(0);
});
