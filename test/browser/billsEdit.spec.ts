import { billDoc } from '@/lib/bills/refs';
import { editReceipt, paidBy } from '../support/bills';
import { newDevice } from '../support/guests';
import {
  choose,
  confirmShares,
  line,
  seesShares,
  setUpTable,
  sheet,
  tick,
  typeCharge,
  typeLines,
} from './bills';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';

const total = (page) => page.getByTestId('editor-total');

const twoDishes = (ana, ben) => ({
  lines: [
    { label: 'Kare-kare', total: 672_00, claims: { [ana]: 'share' } },
    {
      label: 'Sinigang',
      total: 448_00,
      claims: { [ben]: 'share' },
      doubtful: true,
    },
  ],
});

test('a gap blocks Finalize and leads to the editor, where VAT in the prices is shown and not added', async ({
  server,
  openPhone,
}) => {
  const { people, billId, path } = await setUpTable(
    server,
    ['Ana', 'Ben'],
    twoDishes,
  );
  await editReceipt(server, people[0], billId, { printedSubtotal: 1180_00 });
  const ana = await openPhone(people[0], path);
  await expect(button(ana, 'Finalize')).toBeDisabled();
  await tap(ana, 'Lines are ₱60.00 short of the subtotal');
  await tap(ana, /^Subtotal/);
  await inspect(ana, 'bills-subtotal');
  await tap(ana, 'Use the sum of the lines, ₱1,120.00');

  await typeCharge(ana, 'Service charge', '100');
  await typeCharge(ana, 'Amount due', '1,220.00');
  await tap(ana, /^VAT/);
  await field(ana, 'Amount').fill('120');
  await ana.getByRole('switch', { name: 'Already in the prices' }).click();
  await inspect(ana, 'bills-vat');
  await tap(ana, 'Done');
  await sees(ana, 'Total is ₱120.00 over the amount due');
  await inspect(ana, 'bills-editor-gap');
  await tap(ana, /^VAT/);
  await ana.getByRole('switch', { name: 'Already in the prices' }).click();
  await tap(ana, 'Done');
  await sees(ana, 'Matches the receipt');
  await tap(ana, 'Save');
  await sees(ana, 'Prices include ₱120.00 VAT');
  await confirmShares(ana);
  await seesShares(ana, people, ['₱732.00', '₱488.00']);
});

test('a voucher typed as a line is a deduction, beside a fee and rounding', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], () => ({}));
  const ana = await openPhone(people[0], path);
  await sees(ana, 'No lines yet');
  await inspect(ana, 'bills-no-lines');
  await tap(ana, 'Type the lines');
  await typeLines(ana, ['Platter', '1,200'], ['Voucher', '−₱500.00']);
  await expect(button(ana, /^Voucher.*−₱500.00/)).toBeVisible();
  await tap(ana, 'Corkage or fee');
  await field(ana, 'Name').fill('Delivery');
  await field(ana, 'Amount').fill('120.40');
  await inspect(ana, 'bills-fee');
  await tap(ana, 'Done');
  await typeCharge(ana, 'Rounding', '-0.40');
  await typeCharge(ana, 'Amount due', '820');
  await sees(ana, 'Matches the receipt');
  await tap(ana, 'Start claiming');
  await tap(ana, 'Split the rest');
  await confirmShares(ana);
  await seesShares(ana, people, ['₱410.00', '₱410.00']);
});

test('edits survive a reload, a failed save and leaving the screen', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], twoDishes);
  const ana = await openPhone(people[0], path);
  await tap(ana, 'Edit lines and charges');
  await sees(ana, 'Check 1 marked line');
  await inspect(ana, 'bills-editor');
  await tap(ana, /^Sinigang/);
  await field(ana, 'Quantity').fill('2');
  await choose(ana, 'Price of one');
  await field(ana, 'Price').fill('2,50,0');
  await tap(ana, 'Done');
  await sees(ana, 'not clear where the centavos start');
  await inspect(ana, 'bills-line');
  await field(ana, 'Price').fill('250');
  await tap(ana, 'Close');
  await tap(ana, 'Keep editing');
  await tap(ana, 'Done');
  await expect(shown(ana, 'marked line')).toHaveCount(0);

  await tap(ana, /^Kare-kare/);
  await tap(ana, 'Delete');
  await expect(total(ana)).toHaveText('₱500.00');
  await tap(ana, 'Undo');
  await expect(total(ana)).toHaveText('₱1,172.00');

  await tap(ana, 'Back');
  await sees(ana, 'edits that are not saved yet');
  await tap(ana, 'Review');
  await goOffline(ana);
  await tap(ana, 'Save');
  await sees(ana, 'Your edits are kept');
  await inspect(ana, 'bills-editor-offline');
  await ana.reload();
  await expect(total(ana)).toHaveText('₱1,172.00');
  await goOnline(ana);
  await expect(shown(ana, 'You are offline')).toHaveCount(0);
  await tap(ana, 'Save');
  await expect(line(ana, 'Sinigang')).toHaveAccessibleName(
    'Sinigang, ₱500.00, Ben',
  );
  await expect(line(ana, 'Kare-kare')).toBeChecked();
  await expect(shown(ana, 'not saved yet')).toHaveCount(0);
});

test('the organizer and the payer edit at once, and a clash is put to the second', async ({
  server,
  openPhone,
}) => {
  const { people, billId, path } = await setUpTable(
    server,
    ['Ana', 'Ben'],
    (ana, ben) => ({ ...twoDishes(ana, ben), payerId: ben }),
  );
  const [ana] = people;
  const ben = await openPhone(people[1], `${path}/edit`);
  await typeCharge(ben, 'Tip', '50');
  await tap(ben, /^Kare-kare/);
  await expect(field(ben, 'Item')).toBeVisible();
  await editReceipt(server, ana, billId, {
    lines: [
      { id: 'line-0', label: 'Kare-kare', qty: 1, total: 700_00 },
      { id: 'line-1', label: 'Sinigang', qty: 1, total: 450_00 },
    ],
  });
  await expect(total(ben)).toHaveText('₱1,200.00');
  await field(ben, 'Item').fill('Kare-kare, large');
  await tap(ben, 'Done');
  await sees(ben, 'Kare-kare is now 1 × ₱700.00');
  await inspect(ben, 'bills-clash');
  await tap(ben, 'Use theirs');
  await tap(ben, 'Save');
  await sees(ben, '₱1,200.00 · paid by you');

  await tap(ben, 'Edit lines and charges');
  await ana.send('changeBill', { billId, changes: [paidBy(ana.uid)] });
  await sees(ben, 'You cannot edit this bill');
  await inspect(ben, 'bills-editor-locked');
});

test('a draft is renamed, its diners and payer changed, and a change made offline waits', async ({
  server,
  openPhone,
}) => {
  const { people, billId, path } = await setUpTable(
    server,
    ['Ana', 'Ben', 'Cai'],
    twoDishes,
  );
  const { token } = await people[0].send('getBillLink', { billId });
  await newDevice(server, 'Mia').join({ invite: token });
  const ana = await openPhone(people[0], path);
  await expect(ana.getByRole('radio', { name: 'Mia (guest)' })).toContainText(
    'guest',
  );
  await tap(ana, 'Bill options');
  await tap(ana, 'Name and date');
  await inspect(ana, 'bills-details');
  await field(ana, 'Name of the bill').fill('Merienda');
  await tap(ana, 'Done');
  await tap(ana, 'Bill options');
  await tap(ana, 'Who was there');
  await tick(ana, /diners/, 'Ben');
  await sees(ana, '1 item unclaimed');
  await inspect(ana, 'bills-diners');
  await tick(ana, /diners/, 'Ben');
  await tap(ana, 'Done');
  await tap(ana, /^Paid by you/);
  await choose(sheet(ana), 'Cai');
  await tap(ana, 'Done');

  const stored = () => server.store.get(billDoc(billId));
  await expect
    .poll(stored)
    .toMatchObject({ title: 'Merienda', paidBy: [{ seatId: people[2].uid }] });
  await expect(button(ana, 'Finalize')).toBeEnabled();

  await goOffline(ana);
  await choose(ana, 'Everyone');
  await line(ana, 'Sinigang').click();
  await ana.reload();
  await sees(ana, 'Change pending');
  await expect(line(ana, 'Sinigang')).toBeChecked();
  await goOnline(ana);
  await expect.poll(stored).toHaveProperty('sharedAt.line-1');
});
