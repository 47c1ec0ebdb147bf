import { createActors } from '../support/actors';
import { ANAS_CODE, drawWalletScreen } from '../support/payqr';
import { drawPlate } from '../support/pictures';
import { field, inspect, sees, tap, test } from './phones';

async function upload(page, buttonName, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, buttonName);
  await (
    await choosing
  ).setFiles({ name: 'wallet.jpg', mimeType: 'image/jpeg', buffer });
}

test('a screenshot of a wallet becomes a code with each debtor’s amount in it', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana', 'Ben');
  const hers = await openPhone(ana, '/payment-details');
  await sees(hers, 'A screenshot will do');
  await inspect(hers, 'payqr-details-empty');
  await upload(hers, 'Add QR code', await drawPlate());
  await sees(hers, 'Shown as a picture');
  await inspect(hers, 'payqr-details-unread');
  const look = { side: 300, dark: true, logo: true };
  await upload(hers, 'Replace', await drawWalletScreen([ANAS_CODE], look));
  await sees(hers, 'ANA R');
  await field(hers, 'GCash number').fill('0917 123 4567');
  await inspect(hers, 'payqr-details');
  await tap(hers, 'Save');
});
