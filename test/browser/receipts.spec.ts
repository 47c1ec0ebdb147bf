import sharp from 'sharp';
import { billDoc } from '@/lib/bills/refs';
import { photograph } from '../receipts/photograph';
import { printRows } from '../receipts/print';
import { tableBill } from '../receipts/tableBill';
import { createActors } from '../support/actors';
import { setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { seededRandom } from '../support/random';
import { drawReceipt } from '../support/receipts';
import {
  button,
  expect,
  goOffline,
  goOnline,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { choosePhoto, READING_MS, scanPhoto } from './scan';

const SISIG = { items: [{ label: 'Sisig', qty: 1, total: 380_00 }] };

async function openScanSheet(server, openPhone) {
  const [ana] = await createActors(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid],
  });
  const page = await openPhone(ana, `/bills/${billId}/edit?start=scan`);
  await expect(button(page, 'Take a photo')).toBeEnabled();
  return { page, stored: () => server.store.get(billDoc(billId)) };
}

test('a long bill is scanned in halves, and its photo zooms', async ({
  server,
  openPhone,
}) => {
  const random = seededRandom(4);
  const { rows, truth } = tableBill(random, 14, {
    layout: 'count, name',
    wrapping: { cut: true },
  });
  const half = (some) => photograph(printRows(some), random, { tilt: 0.03 });
  const { page, stored } = await openScanSheet(server, openPhone);
  await inspect(page, 'receipts-source');

  await page.getByRole('switch', { name: 'Long receipt' }).click();
  await choosePhoto(page, await half(rows.slice(0, 18)));
  await sees(page, 'Now the bottom half');
  await inspect(page, 'receipts-second-half');
  await scanPhoto(page, await half(rows.slice(14)));
  await sees(page, truth.items[0].label);
  const bill = await stored();
  expect(bill.lines.map(({ total }) => total)).toEqual(
    truth.items.map(({ total }) => total),
  );
  expect(bill.amountDue).toBe(truth.total);

  const photo = page
    .getByRole('img', { name: 'Photo 2 of the receipt' })
    .last();
  const { width } = await photo.boundingBox();
  await inspect(page, 'receipts-photo');
  await tap(page, 'Open the receipt full screen');
  await tap(page, 'Zoom in');
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(1.5 * width);
  await inspect(page, 'receipts-full-screen');
  await tap(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a photo is shrunk before it is sent, and a cancelled scan stays off the bill', async ({
  server,
  openPhone,
}) => {
  const { page, stored } = await openScanSheet(server, openPhone);
  let holdUpload;
  const upload = new Promise((resolve) => (holdUpload = resolve));
  await page
    .context()
    .route('**/scan', (route) =>
      route.request().postData()?.includes('scanReceipt')
        ? holdUpload(route)
        : route.continue(),
    );
  const twelveMegapixels = await sharp(await drawReceipt(SISIG))
    .resize(3000, 4000, { fit: 'contain', background: 'tan' })
    .jpeg()
    .toBuffer();
  await choosePhoto(page, twelveMegapixels);
  const held = await upload;
  const [sent] = held.request().postDataJSON().data.input.photos;
  expect(await sharp(Buffer.from(sent, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    height: 2309,
  });
  await expect(
    page.getByRole('progressbar', { name: 'Reading the receipt' }),
  ).toBeVisible();
  await inspect(page, 'receipts-reading');

  await tap(page, 'Cancel');
  await expect(button(page, 'Take a photo')).toBeVisible();
  await held.continue();
  await held.request().response();
  expect((await stored()).lines).toEqual([]);

  await page.context().unroute('**/scan');
  await scanPhoto(page, twelveMegapixels);
  await sees(page, 'Sisig');
});

test('from Home: the shop titles the bill, a doubted line shows its strip, and a deposit asks who paid', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  await setUpGroup(server, [ana, ben]);
  const page = await openPhone(ana);
  const printed = printRows([
    '       BAHAY KUBO GRILL',
    '',
    'Crispy Pata               880.00',
    '4 Cheese Pizza            480.00',
    'Maya-Maya                 750.00',
    '--------------------------------',
    'Subtotal                2,110.00',
    'Corkage                   500.00',
    'Less Deposit            1,000.00',
    'AMOUNT DUE              1,610.00',
  ]);
  const buffer = await photograph(printed, seededRandom(1), {
    tilt: 0.15,
    fill: 0.8,
    quarterTurns: 1,
  });
  const [camera] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.waitForRequest(
      (request) => !!request.postData()?.includes('wakeScanner'),
    ),
    tap(page, 'Scan a receipt'),
  ]);
  await camera.setFiles({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await inspect(page, 'receipts-with-whom-reading');
  await expect(shown(page, '3 lines · ₱1,610.00')).toBeVisible({
    timeout: READING_MS,
  });
  await inspect(page, 'receipts-with-whom');
  await tap(page, 'Own orders');

  const strip = page.getByRole('img', { name: 'This line on the receipt' });
  await expect(strip.locator('img')).toHaveCount(1);
  await sees(page, 'Bahay Kubo Grill');
  await sees(page, 'Corkage');
  await inspect(page, 'receipts-strip');
  await tap(page, 'Start claiming');
  await tap(page, /who paid the ₱1,000.00 deposit/);
  await expect(page.getByRole('radiogroup', { name: /deposit/ })).toBeVisible();
  await inspect(page, 'receipts-deposit');
});

test('offline it needs connection, a PDF is refused by name, a clear PNG is read, and a cut-off file opens the empty editor', async ({
  server,
  openPhone,
}) => {
  const { page } = await openScanSheet(server, openPhone);
  await goOffline(page);
  await sees(page, 'Needs connection');
  await inspect(page, 'receipts-offline');
  await goOnline(page);

  await choosePhoto(page, Buffer.from('%PDF-1.7'), 'application/pdf');
  await sees(page, 'That file is a PDF');
  await inspect(page, 'receipts-pdf');

  await scanPhoto(page, (await drawReceipt(SISIG)).subarray(0, 100));
  await sees(page, 'That file is damaged');
  await expect(button(page, 'Add a line')).toBeVisible();
  await inspect(page, 'receipts-cut-off');

  const ink = sharp(await drawReceipt(SISIG))
    .negate()
    .extractChannel(0);
  const { data, info } = await ink.png().toBuffer({ resolveWithObject: true });
  const clear = sharp({
    create: {
      width: info.width,
      height: info.height,
      channels: 3,
      background: 'black',
    },
  }).joinChannel(data);
  await page.goto(`${page.url().split('?')[0]}?start=scan`);
  await scanPhoto(page, await clear.png().toBuffer(), 'image/png');
  await sees(page, 'Sisig');
});
