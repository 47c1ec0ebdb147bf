import sharp from 'sharp';
import { rsvpDoc } from '@/lib/outings/refs';
import { groupPath, planPath } from '@/lib/paths';
import { setUpOuting } from '../support/plans';
import { drawReceipt } from '../support/receipts';
import {
  choose,
  claim,
  confirmShares,
  runningTotal,
  seesShares,
  setUpTable,
  tick,
  typeCharge,
  typeLines,
} from './bills';
import { button, expect, field, inspect, sees, tap, test } from './phones';
import { scanPhoto } from './scan';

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
  return { people, path: planPath(key) };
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
  await ana.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await tap(ana, 'Split equally');
  await expect(field(ana, 'Total')).toBeFocused();
  await ana.keyboard.type('1000');
  await tap(ana, 'Split ₱1,000.00 among 3');
  await seesShares(ana, people, ['₱333.34', '₱333.33', '₱333.33']);
  expect(await ana.evaluate(() => window.taps)).toBe(2);

  await test.step('R03: a second bill, with its total pasted', async () => {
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
  const [ana, ben] = await Promise.all([
    openPhone(people[0], path),
    openPhone(people[1]),
  ]);
  await tap(ana, 'Split by item');
  await sees(ana, '2 diners');
  await inspect(ana, 'bills-new-itemized');
  await tap(ana, 'Type the lines');
  await tap(ben, /Team dinner.*Draft/);
  await sees(ben, 'The receipt is not in yet');
  await inspect(ben, 'bills-no-lines');

  await typeLines(
    ana,
    ['Sisig', '300'],
    ['Laing', 'P 200'],
    ['Rice', '100,00'],
  );
  await tap(ana, /^Service charge/);
  await choose(ana, 'Percent');
  await field(ana, 'Percentage').fill('10');
  await sees(ana, 'That is ₱60.00');
  await inspect(ana, 'bills-charge');
  await tap(ana, 'Done');
  await tap(ana, 'Start claiming');

  await Promise.all([claim(ana, 'Sisig', 'Rice'), claim(ben, 'Laing', 'Rice')]);
  await expect(runningTotal(ana)).toHaveText('₱385.00');
  await expect(runningTotal(ben)).toHaveText('₱275.00');
  await confirmShares(ana);
  for (const page of [ana, ben])
    await seesShares(page, people, ['₱385.00', '₱275.00']);
});

test('R01: a meal that nobody planned, paid by the last to join', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUpTable(server, [
    'Ana',
    'Ben',
    'Cai',
    'Dee',
    'Eli',
    'Fe',
    'Gio',
    'Hana',
  ]);
  const ana = await openPhone(people[0], groupPath(groupId));
  await tap(ana, 'Split a bill');
  await field(ana, 'Total').fill('2 500');
  await tick(ana, /diners/, 'Hana');
  await tap(ana, /^Paid by you/);
  await tap(ana, 'Gio');
  await tap(ana, 'Split ₱2,500.00 among 7');
  await seesShares(ana, people, [
    '₱357.15',
    '₱357.15',
    ...Array(5).fill('₱357.14'),
  ]);
  const gio = await openPhone(people[6]);
  await expect(gio.getByTestId('owed-to-you')).toContainText('₱2,142.86');
});

test('guests are named, covered by their host, or pay for themselves', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await goOut(server, ['Ana', 'Ben'], [0, 2]);
  const ana = await openPhone(people[0], path);
  await tap(ana, 'Split equally');
  await field(ana, 'Total').fill('1000');
  await tap(ana, 'Guest 2');
  await field(ana, 'Guest’s name').fill('Pinsan Jun');
  await tick(ana, 'Who pays for them', 'Themselves');
  await inspect(ana, 'bills-guest');
  await tap(ana, 'Done');
  await tap(ana, 'Add guest');
  await field(ana, 'Guest’s name').fill('Lola');
  await tick(ana, 'Who pays for them', 'Ana');
  await tap(ana, 'Done');
  await sees(ana, 'Ana covers Lola. Ben covers Guest 1.');
  await inspect(ana, 'bills-new-equal');
  await tap(ana, 'Split ₱1,000.00 among 5');
  await seesShares(
    ana,
    [...people, { uid: `guest-${people[1].uid}-1` }],
    ['₱400.00', '₱400.00', /Pinsan Jun.*₱200.00/],
  );
});

test('a guest who pays for themselves is left out of the siblings’ treat', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUpTable(server, [
    'Ana',
    'Ben',
    'Nanay',
    'Tatay',
  ]);
  const ana = await openPhone(people[0], groupPath(groupId));
  await tap(ana, 'Split a bill');
  await field(ana, 'Total').fill('5000');
  await tap(ana, 'Add guest');
  await field(ana, 'Guest’s name').fill('Mike');
  await tap(ana, 'Done');
  await tap(ana, /^Who pays/);
  await tick(ana, 'Who is treated', 'Nanay');
  await tick(ana, 'Who is treated', 'Tatay');
  await tap(ana, 'Someone pays only their own part');
  await tick(ana, 'Who pays only their own part', 'Mike');
  await sees(
    ana,
    'Mike pays only their own part. Ana and Ben pay for everyone else.',
  );
  await inspect(ana, 'bills-who-pays-own-only');
  await tap(ana, 'Done');
  await tap(ana, 'Split ₱5,000.00 among 3');
  await expect(ana.getByTestId(/^share-/)).toContainText([
    /Ana.*₱2,000.00/,
    /Ben.*₱2,000.00/,
    /Nanay.*Treated.*₱0.00/,
    /Tatay.*Treated.*₱0.00/,
    /Mike.*₱1,000.00/,
  ]);
});

test('an equal total is scanned, and switching mode loses nothing', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await goOut(server, ['Ana', 'Ben'], [0, 0]);
  const items = [
    { label: 'Sisig', qty: 1, total: 380_00 },
    { label: 'Sinigang', qty: 1, total: 520_00 },
  ];
  const ana = await openPhone(people[0], path);
  await tap(ana, 'Split equally');
  await tap(ana, 'Scan total');
  await scanPhoto(ana, await drawReceipt({ items, serviceCharge: 90_00 }));
  await sees(ana, 'Matches the receipt');
  await typeCharge(ana, 'Tip', '10');
  await tap(ana, 'Save');
  await expect(runningTotal(ana)).toHaveText('₱500.00');
  await inspect(ana, 'bills-equal-draft');

  await choose(ana, 'Itemized');
  await claim(ana, 'Sisig');
  await expect(runningTotal(ana)).toHaveText('₱422.22');
  await tap(ana, 'Bill options');
  await inspect(ana, 'bills-menu');
  await tap(ana, /^Split equally instead/);
  await expect(runningTotal(ana)).toHaveText('₱500.00');
  await choose(ana, 'Itemized');
  await expect(runningTotal(ana)).toHaveText('₱422.22');

  await test.step('a rescan asks before replacing claimed lines', async () => {
    await tap(ana, 'Edit');
    await expect(button(ana, 'Zoom in')).toBeVisible();
    await inspect(ana, 'bills-editor-photo');
    await tap(ana, 'Scan again');
    await sees(ana, 'replaces 1 claimed line');
    await tap(ana, 'Replace');
    await scanPhoto(ana, await drawReceipt({ items }));
    await tap(ana, 'Save');
    await sees(ana, '2 items unclaimed');
  });
});

test('a failed scan opens the empty editor, and a draft can be deleted', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await goOut(server, ['Ana'], [0]);
  const tablecloth = await sharp({
    create: { width: 600, height: 800, channels: 3, background: 'tan' },
  })
    .jpeg()
    .toBuffer();
  const ana = await openPhone(people[0], path);
  await tap(ana, 'Split by item');
  await tap(ana, 'Scan receipt');
  await scanPhoto(ana, tablecloth);
  await expect(
    ana.getByRole('status').filter({ hasText: /photo/ }),
  ).toBeVisible();
  await expect(button(ana, 'Add a line')).toBeVisible();
  await inspect(ana, 'bills-scan-failed');

  await tap(ana, 'Back');
  await sees(ana, 'No lines yet');
  await inspect(ana, 'bills-empty');
  await tap(ana, 'Bill options');
  await tap(ana, 'Delete bill');
  await tap(ana, 'Delete');
  await expect(button(ana, 'Split by item')).toBeVisible();
  await expect(button(ana, /Draft/)).toHaveCount(0);
});
