import { readFile } from 'node:fs/promises';
import { findPayload } from '@/functions/payqr/findPayload';
import { userDoc } from '@/lib/account/refs';
import { billPath, groupPath } from '@/lib/paths';
import { withAmount } from '@/lib/payqr/payload';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpPastBill } from '../support/ledger';
import { ANAS_CODE, drawWalletScreen } from '../support/payqr';
import { drawPlate } from '../support/pictures';
import { button, expect, field, inspect, sees, tap, test } from './phones';

async function upload(page, buttonName, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (
    await choosing
  ).setFiles({ name: 'wallet.jpg', mimeType: 'image/jpeg', buffer });
}

async function saveCode(page) {
  const saving = page.waitForEvent('download');
  await tap(page, 'Save to downloads');
  return findPayload(await readFile(await (await saving).path()));
}

test('a payer is asked for their details, and a wallet’s screenshot becomes a code with each debtor’s amount', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const hers = await openPhone(ana, `${groupPath(groupId)}/new-bill`);
  await field(hers, 'Total').fill('1800');
  await tap(hers, 'Add payment details');
  await field(hers, 'GCash number').fill('0917 123 456');
  await tap(hers, 'Save and continue');
  await sees(hers, 'Enter a Philippine mobile number');
  await inspect(hers, 'payqr-sheet');
  await tap(hers, 'Close');
  await tap(hers, 'Add payment details');
  await expect(field(hers, 'GCash number')).toHaveValue('0917 123 456');

  await sees(hers, 'A screenshot will do');
  await upload(hers, 'Add QR code', await drawPlate());
  await sees(hers, 'Shown as a picture');
  await inspect(hers, 'payqr-details-unread');
  const look = { side: 300, dark: true, logo: true };
  await upload(hers, 'Replace', await drawWalletScreen([ANAS_CODE], look));
  await sees(hers, 'ANA R');
  await field(hers, 'GCash number').fill('0917 123 4567');
  await inspect(hers, 'payqr-details');
  await tap(hers, 'Save and continue');
  await expect
    .poll(() => server.store.get(userDoc(ana.uid)))
    .toMatchObject({ payment: { gcash: '09171234567', qr: ANAS_CODE } });
  await expect(button(hers, 'Add payment details')).toHaveCount(0);

  const { billId } = await setUpPastBill(
    server,
    [ana, ben],
    groupId,
    1800_00,
    'Dinner',
  );
  const his = await openPhone(ben, billPath(billId));
  await tap(his, 'Show QR code');
  const drawn = his.getByRole('img', { name: 'QR code that pays Ana ₱900.00' });
  const forHim = withAmount(ANAS_CODE, 900_00);
  expect(await findPayload(await drawn.screenshot())).toEqual(forHim);
  await inspect(his, 'payqr-amount');
  expect(await saveCode(his)).toEqual(forHim);

  await his.getByRole('radio', { name: 'Original' }).click();
  expect(await saveCode(his)).toEqual({ payload: ANAS_CODE });
  await inspect(his, 'payqr-original');
  await his.getByRole('radio', { name: 'Number' }).click();
  await tap(his, 'Copy the GCash number');
  await sees(his, 'Copied the GCash number');
});
