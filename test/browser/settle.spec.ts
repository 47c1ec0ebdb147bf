import { encodePhoto } from '@/functions/photos/encodePhoto';
import { savePhoto } from '@/functions/photos/photoStore';
import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { billPath } from '@/lib/paths';
import { createActors } from '../support/actors';
import { editReceipt, finalize, setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { drawPlate } from '../support/pictures';
import { drawReceipt } from '../support/receipts';
import { correctBill, setUpFinalBill, takeStep } from '../support/settle';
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

const row = (page, { uid }) => page.getByTestId(`share-${uid}`);
const openShare = (page, diner) =>
  row(page, diner).getByRole('button').first().click();
const standing = (page) => page.getByTestId('standing');
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function setUpTrio(server, names = ['Ana', 'Ben', 'Cai']) {
  const trio = await createActors(server, ...names);
  return { trio, ...(await setUpGroup(server, trio)) };
}

test('a diner sees where to pay, pays, and the payer confirms', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben, cai] = trio;
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: trio.map(({ uid }) => uid),
    guests: [{ name: 'Lola', hostId: ben.uid }],
    lines: [
      {
        label: 'Crispy pata',
        total: 1800_00,
        claims: { [ana.uid]: 'share', [ben.uid]: 'share' },
      },
      {
        label: 'Pale pilsen',
        qty: 6,
        total: 600_00,
        claims: { [ben.uid]: 2, [cai.uid]: 4 },
      },
      { label: 'Halo-halo', total: 200_00, claims: { 'guest-0': 'share' } },
    ],
    serviceCharge: 260_00,
  });
  await finalize(server, ana, billId);

  const payer = await openPhone(ana, billPath(billId));
  const diner = await openPhone(ben);
  await expect(diner.getByTestId('you-owe')).toHaveText('₱1,430.00');
  await inspect(diner, 'settle-home');
  await tap(diner, /Team dinner.*You owe/);
  await sees(diner, 'no payment details here');
  await expect(button(payer, 'Add payment details')).toBeVisible();
  await inspect(payer, 'settle-payer');

  await tap(payer, 'Add payment details');
  await field(payer, 'GCash number').fill('0917 123 456');
  await field(payer, 'Bank account number').fill('0012-3456-78');
  await field(payer, 'Account name').fill('Ana Marie Reyes');
  await tap(payer, 'Save');
  await sees(payer, 'Enter a Philippine mobile number');
  await inspect(payer, 'settle-details-wrong');
  await payer.reload();
  await expect(field(payer, 'Account name')).toHaveValue('Ana Marie Reyes');
  await field(payer, 'GCash number').fill('+63 917 123 4567');
  await field(payer, 'Bank').fill('BPI');
  const chooser = payer.waitForEvent('filechooser');
  await tap(payer, 'Add QR code');
  await (
    await chooser
  ).setFiles({
    name: 'qr.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPlate(),
  });
  await expect(button(payer, 'Replace')).toBeVisible();
  await button(payer, 'Replace').scrollIntoViewIfNeeded();
  await inspect(payer, 'settle-details');
  await tap(payer, 'Save');

  await tap(diner, 'Copy the GCash number');
  await expect.poll(() => clipboard(diner)).toBe('09171234567');
  await tap(diner, 'Copy the amount');
  await expect.poll(() => clipboard(diner)).toBe('1430.00');
  await inspect(diner, 'settle-owing');
  await tap(diner, 'Show QR code');
  await expect(diner.getByRole('img', { name: 'own QR code' })).toBeVisible();
  await inspect(diner, 'settle-qr');
  await tap(diner, 'Close');
  await openShare(diner, ben);
  await expect(diner.getByTestId('statement')).toHaveText(
    /Crispy pata.*₱900.00Pale pilsen.*₱200.00Service charge₱110.00Covering Lola₱220.00Share₱1,430.00/,
  );
  await inspect(diner, 'settle-share');
  await tap(diner, 'Close');

  await tap(diner, 'I paid');
  await tap(diner, 'Undo “I paid”');
  await tap(diner, 'I paid');
  await expect(standing(diner)).toContainText('Waiting for them to confirm');
  await inspect(diner, 'settle-marked');
  await payer.goto(billPath(billId));
  await sees(payer, 'Did ₱1,430.00 arrive?');
  await inspect(payer, 'settle-confirm');
  await tap(payer, 'Remind');
  await sees(payer, 'Reminded 1 person');
  await tap(row(payer, ben), 'Received');
  await expect(standing(diner)).toContainText('Settled with Ana');
  await tap(payer, 'Undo');
  await expect(standing(diner)).toContainText('You paid Ana');
  for (const each of [ben, cai]) {
    await tap(row(payer, each), 'Received');
    await expect(row(payer, each)).toContainText('Settled');
  }
  await expect(standing(payer)).toContainText('Everyone has paid');
  await inspect(payer, 'settle-done');
  await tap(diner, 'Back');
  await expect(diner.getByTestId('you-owe')).toHaveText('₱0.00');
});

test('the summary goes to the chat, and a guest gets a private page', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server, [
    'Maria Concepcion Dimaculangan-Villanueva',
    'Bartolome Macapagal de los Santos III',
    'Cai',
  ]);
  const [ana] = trio;
  const guest = { uid: 'guest-0' };
  await ana.write(userDoc(ana.uid), { payment: { maya: '09998887777' } });
  await ana.send('setPaymentQr', {
    photo: (await drawPlate()).toString('base64'),
  });
  const billId = await setUpFinalBill(server, trio, groupId, 9_876_543_20, {
    title: "Lola's ninetieth birthday lunch and grand family reunion",
    guests: [{ name: 'Tito Boy' }],
  });
  const payer = await openPhone(ana, billPath(billId));
  await sees(payer, 'They see your Maya and QR code');
  await inspect(payer, 'settle-long');

  await tap(payer, /Share summary/);
  await sees(payer, '• Tito Boy');
  await expect(shown(payer, '09998887777')).toHaveCount(0);
  await payer
    .getByRole('switch', { name: 'Include my payment details' })
    .click();
  await inspect(payer, 'settle-summary');
  await tap(payer, 'Share');
  await expect
    .poll(() => clipboard(payer))
    .toContain('• Tito Boy: ₱2,469,135.80, to pay\n\nMaya: 09998887777');

  await row(payer, guest).scrollIntoViewIfNeeded();
  await inspect(payer, 'settle-guest-row');
  await tap(row(payer, guest), 'Send link');
  await tap(payer, 'Send private link');
  await expect.poll(() => clipboard(payer)).toContain('/share/');
  await inspect(payer, 'settle-guest-sheet');
  const visitor = await openPhone(
    null,
    (await clipboard(payer)).match(/http\S+/)[0],
  );
  await tap(visitor, 'Copy ₱2,469,135.80');
  await expect.poll(() => clipboard(visitor)).toBe('2469135.80');
  await sees(visitor, '0999 888 7777');
  await inspect(visitor, 'settle-guest-page');

  await tap(payer.getByRole('dialog'), 'Received');
  await expect(button(payer, 'Undo “Received”')).toBeVisible();
  await inspect(payer, 'settle-guest-received');
  await visitor.reload();
  await sees(visitor, 'This link is closed');
  await inspect(visitor, 'settle-guest-closed');
  await payer.goto('/');
  await expect(payer.getByTestId('owed-to-you')).toHaveText('₱4,938,271.60');
  await inspect(payer, 'settle-home-long');
});

test('a reopened bill shows only the difference, to pay or to get back', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben] = trio;
  const billId = await setUpFinalBill(server, trio, groupId, 1500_00);
  await takeStep(server, ana, 'markReceived', billId, ben.uid);
  const payer = await openPhone(ana, billPath(billId));
  const diner = await openPhone(ben, billPath(billId));

  await tap(payer, /Reopen bill/);
  await sees(payer, 'Payments already made are kept');
  await tap(payer, 'Reopen');
  await sees(diner, 'The ₱500.00 that you paid still counts');
  await inspect(diner, 'settle-reopened');
  await editReceipt(server, ana, billId, { printedSubtotal: 1650_00 });
  await finalize(server, ana, billId);
  await expect(standing(diner)).toContainText(/You owe Ana.*₱50\.00/);
  await expect(button(diner, /Reopen bill/)).toHaveCount(0);
  await inspect(diner, 'settle-difference');

  await correctBill(server, ana, billId, { total: 1200_00 });
  await expect(standing(diner)).toContainText(
    /You get back from Ana.*₱100\.00/,
  );
  await inspect(diner, 'settle-refund');
  await sees(payer, 'You have ₱100.00 to pay back');
  await inspect(payer, 'settle-refund-payer');
  await openShare(payer, ben);
  await sees(payer, 'To get back');
  await inspect(payer, 'settle-refund-sheet');
  await tap(payer.getByRole('dialog'), 'Paid back');
  await expect(standing(diner)).toContainText('Sent back by Ana');
  await tap(diner, 'Received');
  await expect(standing(diner)).toContainText(/Settled with Ana.*₱400\.00/);
});

test('a final bill and its receipt stay reachable after leaving the group, and offline', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben] = trio;
  await ana.write(userDoc(ana.uid), { payment: { gcash: '09171234567' } });
  const diner = await openPhone(ben, '/my-bills');
  await sees(diner, 'No bills yet');
  await inspect(diner, 'settle-my-bills-empty');

  const billId = await setUpFinalBill(server, trio, groupId, 1500_00);
  const receipt = await encodePhoto(
    await drawReceipt({
      items: [{ label: 'Bilao Feast', qty: 1, total: 1500_00 }],
    }),
  );
  await server.store.transact(async (tx) => {
    savePhoto(
      tx,
      { parentPath: billDoc(billId).path, photoId: 'receipt' },
      receipt,
    );
    tx.update(billDoc(billId), { photoIds: ['receipt'] });
  });
  await ben.send('leaveGroup', { groupId });
  await sees(diner, 'You owe ₱500.00');
  await inspect(diner, 'settle-my-bills');
  await tap(diner, /Team dinner.*₱1,500\.00/);
  await tap(diner, 'Show receipt');
  await button(diner, 'Zoom in').scrollIntoViewIfNeeded();
  await inspect(diner, 'settle-receipt');

  await goOffline(diner);
  await diner.reload();
  await sees(diner, '0917 123 4567');
  await tap(diner, 'I paid');
  await sees(diner, 'Needs connection');
  await inspect(diner, 'settle-offline');
  await openShare(diner, ben);
  await expect(diner.getByTestId('statement')).toContainText('Equal share');
  await goOnline(diner);
  await expect(shown(diner, 'You are offline')).toHaveCount(0);
  await tap(diner.getByRole('dialog'), 'I paid');
  await sees(diner, 'Not confirmed yet');
});

test('a table of 200 scrolls to its end, and settles after its payer is gone', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben, cai] = trio;
  const guests = Array.from({ length: 197 }, (_, index) => ({
    name: `Cousin ${index + 1}`,
  }));
  const billId = await setUpFinalBill(server, trio, groupId, 120_000_00, {
    guests,
  });
  await correctBill(server, ana, billId, {
    changes: [{ kind: 'cover', dinerId: cai.uid, by: ben.uid }],
  });
  await ana.send('deleteAccount', { confirmed: true });

  const covered = await openPhone(cai, billPath(billId));
  await sees(covered, 'Ben covers you');
  await inspect(covered, 'settle-covered');
  await covered.mouse.move(180, 400);
  await expect(async () => {
    await covered.mouse.wheel(0, 20_000);
    await expect(shown(covered, 'Cousin 197')).toBeInViewport({ timeout: 500 });
  }).toPass();

  const diner = await openPhone(ben, billPath(billId));
  await expect(row(diner, ana)).toContainText('former member');
  await tap(diner, 'I paid');
  await expect(standing(diner)).toContainText(
    /You paid a former member.*₱1,200\.00/,
  );
  await inspect(diner, 'settle-payer-gone');
});

test('a payer named by someone else chooses to show their details', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [, ben, cai] = trio;
  await ben.write(userDoc(ben.uid), { payment: { gcash: '09171234567' } });
  const billId = await setUpFinalBill(server, trio, groupId, 1500_00, {
    payerId: ben.uid,
  });
  const diner = await openPhone(cai, billPath(billId));
  await sees(diner, 'not shown their payment details yet');
  await inspect(diner, 'settle-payer-awaited');

  const payer = await openPhone(ben, '/inbox');
  await tap(payer, /You are named as the payer/);
  await expect(button(payer, 'Show my payment details')).toBeVisible();
  await inspect(payer, 'settle-payer-named');
  await tap(payer, 'Show my payment details');
  await sees(payer, 'They see your GCash');
  await sees(diner, '0917 123 4567');
});
