import { encodePhoto } from '@/functions/photos/encodePhoto';
import { savePhoto } from '@/functions/photos/photoStore';
import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { billPath, groupPath } from '@/lib/paths';
import { createActors } from '../support/actors';
import { editReceipt, finalize, seatOn, setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { correctBill, setUpFinalBill, takeStep } from '../support/ledger';
import { drawPlate } from '../support/pictures';
import { drawReceipt } from '../support/receipts';
import { confirmShares, sheet } from './bills';
import { byId, stands } from './money';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  holdUndo,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';

const row = (page, { uid }) => byId(page, `share-${uid}`);
const openShare = (page, diner) =>
  row(page, diner).getByRole('button').first().click();
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function setUpTrio(server, names = ['Ana', 'Ben', 'Cai']) {
  const trio = await createActors(server, ...names);
  return { trio, ...(await setUpGroup(server, trio)) };
}

test('a diner sees where to pay, pays in two parts, and the payer confirms', async ({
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
  await tap(payer, 'Add payment details');
  await field(payer, 'GCash number').fill('0917 123 456');
  await field(payer, 'Account name').fill('Ana Marie Reyes');
  await tap(payer, 'Save');
  await sees(payer, 'Enter a Philippine mobile number');
  await field(payer, 'GCash number').fill('+63 917 123 4567');
  await tap(payer, 'Save');
  await sees(payer, 'They see your GCash');
  await inspect(payer, 'settle-payer');

  const diner = await openPhone(ben, billPath(billId));
  await tap(diner, 'Copy the GCash number');
  await expect.poll(() => clipboard(diner)).toBe('09171234567');
  await tap(diner, 'Copy the amount');
  await expect.poll(() => clipboard(diner)).toBe('1430.00');
  await inspect(diner, 'settle-owing');
  await openShare(diner, ben);
  await expect(diner.getByTestId('statement')).toHaveText(
    /Crispy pata.*₱900.00Pale pilsen.*₱200.00Service charge₱110.00Lola: Halo-halo.*₱200.00Lola: Service charge₱20.00Share₱1,430.00/,
  );
  await inspect(diner, 'settle-share');
  await tap(diner, 'Close');

  await tap(diner, 'I paid ₱1,430.00');
  await tap(diner, 'Undo “I paid”');
  await tap(diner, 'Other amount');
  await field(diner, 'Amount').fill('1000');
  await sees(diner, 'That leaves ₱430.00 to pay');
  await inspect(diner, 'settle-part');
  await tap(diner, 'I paid ₱1,000.00');
  await stands(diner, /You owe Ana₱430\.00.*₱1,000\.00 sent/);
  await tap(row(payer, ben), 'Received ₱1,000.00');
  await expect(row(payer, ben)).toContainText(/₱430\.00 left.*₱1,430\.00/);
  await expect(byId(diner, 'standing')).not.toContainText('₱1,000.00 sent');
  await tap(diner, 'I paid ₱430.00');
  await expect(row(payer, ben)).toContainText('Marked paid');
  await inspect(payer, 'settle-confirm');
  await tap(payer, 'Remind');
  await sees(payer, /1 person/);
  const undo = await holdUndo(payer);
  await tap(row(payer, ben), 'Received ₱430.00');
  await stands(diner, 'You are settled');
  await expect(row(payer, ben)).toContainText('Settled');
  await sees(payer, '₱430.00 received from Ben');
  await undo();
  await stands(diner, 'Waiting for them to confirm');
  await tap(row(payer, ben), 'Received ₱430.00');

  // Cash that nobody has marked takes a look at the amount first.
  await openShare(payer, cai);
  await tap(payer, 'Received ₱440.00');
  await sees(payer, 'What did Cai pay?');
  await tap(sheet(payer), 'Received ₱440.00');
  await tap(payer, 'Done');
  await stands(payer, 'Everyone is settled');
  await inspect(payer, 'settle-done');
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
  const [ana, ben] = trio;
  await ana.write(userDoc(ana.uid), { payment: { maya: '09998887777' } });
  await ana.send('setPaymentQr', {
    photo: (await drawPlate()).toString('base64'),
  });
  const billId = await setUpFinalBill(server, trio, groupId, 9_876_543_20, {
    title: "Lola's ninetieth birthday lunch and grand family reunion",
    guests: [{ name: 'Tito Boy' }],
  });
  await takeStep(server, ben, 'markPaid', billId);
  const payer = await openPhone(ana, billPath(billId));
  await sees(payer, 'They see your Maya and QR code');
  await inspect(payer, 'settle-long');

  await tap(payer, /Share summary/);
  await sees(payer, '• Tito Boy: ₱2,469,135.80, to pay');
  await expect(shown(payer, '09998887777')).toHaveCount(0);
  await payer
    .getByRole('switch', { name: 'Include my payment details' })
    .click();
  await inspect(payer, 'settle-summary');
  await tap(payer, 'Share');
  await expect.poll(() => clipboard(payer)).toContain('Maya: 09998887777');

  await openShare(payer, { uid: seatOn(billId, 'guest-0') });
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

  await tap(payer, 'Forgive ₱2,469,135.80');
  await sees(payer, 'Forgiving cannot be undone');
  await tap(sheet(payer), 'Forgive ₱2,469,135.80');
  await tap(payer, 'Done');
  await visitor.reload();
  await sees(visitor, 'This link is closed');
  await tap(payer, 'Back');
  await expect(byId(payer, 'owed-to-you')).toHaveText('₱4,938,271.60');
  await inspect(payer, 'settle-home-long');
});

test('a correction needs the payer’s consent, and leaves only the difference', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben] = trio;
  await ben.write(userDoc(ben.uid), { payment: { gcash: '09171234567' } });
  const billId = await setUpFinalBill(server, trio, groupId, 1500_00, {
    payerId: ben.uid,
  });
  const organizer = await openPhone(ana, billPath(billId));
  const payer = await openPhone(ben, billPath(billId));
  await sees(organizer, 'Ben has not shown their payment details');
  await tap(payer, 'Show my payment details');
  await sees(organizer, '0917 123 4567');

  await openShare(organizer, ana);
  await tap(organizer, 'This isn’t mine');
  await tap(organizer, 'Dispute it');
  await stands(payer, /₱500\.00Another ₱500\.00 is disputed/);
  await inspect(payer, 'settle-disputed');
  await tap(organizer, 'It is mine after all');
  await stands(payer, '₱1,000.00');
  await tap(organizer, 'Close');

  await tap(organizer, /Reopen bill/);
  await tap(organizer, 'Reopen');
  await sees(payer, 'This bill is being corrected');
  await tap(organizer, 'Settle');
  await tap(organizer, 'I paid ₱500.00');
  await stands(organizer, 'You paid Ben');
  await inspect(organizer, 'settle-correcting');
  await tap(organizer, 'Back');
  await takeStep(server, ben, 'markReceived', billId, ana.uid);
  await editReceipt(server, ana, billId, { printedSubtotal: 1200_00 });
  await sees(organizer, '₱1,200.00');
  await confirmShares(organizer);
  await sees(organizer, 'Waiting for Ben to agree');
  await expect(organizer.getByRole('dialog')).toHaveCount(0);
  await sees(payer, '₱1,500.00 → ₱1,200.00');
  await inspect(payer, 'settle-consent');
  await tap(payer, 'Decline');
  for (const page of [payer, organizer])
    await sees(page, 'This bill is being corrected');
  await confirmShares(organizer);
  await tap(payer, 'Agree');

  await stands(organizer, /Ben owes you a refund₱100\.00/);
  await inspect(organizer, 'settle-refund');
  await tap(organizer, 'Received ₱100.00 back');
  await sees(organizer, 'What did Ben pay?');
  await tap(organizer, 'Close');
  await sees(payer, 'You have ₱100.00 to pay back');
  await openShare(payer, ana);
  await sees(payer, 'To get back');
  await inspect(payer, 'settle-refund-sheet');
  await tap(payer, 'I paid ₱100.00 back');
  await stands(organizer, 'Ben paid you');
  await tap(organizer, 'Received ₱100.00 back');
  await stands(organizer, /You are settled₱400\.00/);
  await tap(organizer, /^History/);
  await sees(organizer, 'Ana corrected it');
  await sees(organizer, '₱500.00 → ₱400.00');
  await inspect(organizer, 'settle-history');
});

test('a debt opens offline, and outlives the group with a warning', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, ben] = trio;
  await ana.write(userDoc(ana.uid), { payment: { gcash: '09171234567' } });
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

  const diner = await openPhone(ben);
  const hasSaved = (text) =>
    expect
      .poll(() => diner.evaluate(() => JSON.stringify(localStorage)))
      .toContain(text);
  await sees(diner, 'Pay Ana');
  await hasSaved('Team dinner');
  await goOffline(diner);
  await diner.reload();
  await tap(diner, /^Pay Ana/);
  await stands(diner, 'You owe Ana₱500.00');
  await expect(shown(diner, 'Needs connection')).toHaveCount(0);
  await inspect(diner, 'balance-offline');
  await tap(diner, /^Team dinner/);
  await inspect(diner, 'balance-debt');
  await tap(diner, 'Open the bill');
  await sees(diner, 'The dishes and the other shares load');
  await stands(diner, 'You owe Ana₱500.00');
  await inspect(diner, 'settle-never-opened');

  await goOnline(diner);
  await hasSaved('09171234567');
  await diner.goto(groupPath(groupId));
  await sees(diner, 'Pay Ana');
  await tap(diner, 'Group menu');
  await tap(diner, 'Leave group');
  await sees(diner, 'Money is still open here. You owe ₱500.00.');
  await inspect(diner, 'settle-leave');
  await tap(diner, 'Leave');
  await sees(diner, 'Who do you eat with?');
  await tap(diner, /^Pay Ana/);
  await tap(diner, /^Team dinner/);
  await tap(diner, 'Open the bill');
  await tap(diner, 'Show receipt');
  await expect(diner.getByRole('img', { name: /receipt/i })).toBeVisible();

  await goOffline(diner);
  await diner.reload();
  await sees(diner, '0917 123 4567');
  await tap(diner, 'I paid ₱500.00');
  await sees(diner, 'Needs connection');
  await inspect(diner, 'settle-offline');
  await goOnline(diner);
  await expect(shown(diner, 'You are offline')).toHaveCount(0);
  await tap(diner, 'I paid ₱500.00');
  await expect(button(diner, 'Undo “I paid”')).toBeVisible();
});

test('a table of 200 pages to its end, and a guest who paid is paid on my word', async ({
  server,
  openPhone,
}) => {
  const { trio, groupId } = await setUpTrio(server);
  const [ana, , cai] = trio;
  const guests = Array.from({ length: 197 }, (_, index) => ({
    name: `Cousin ${index + 1}`,
  }));
  const billId = await setUpFinalBill(server, trio, groupId, 120_000_00, {
    guests,
    payerId: 'guest-0',
  });
  await correctBill(server, ana, billId, {
    changes: [{ kind: 'cover', dinerId: cai.uid, by: ana.uid }],
  });

  const page = await openPhone(ana, billPath(billId));
  await stands(page, 'You owe Cousin 1₱1,200.00');
  await expect(row(page, ana)).toContainText('With Cai');
  await inspect(page, 'settle-guest-payer');
  await tap(page, 'I paid ₱1,200.00');
  await stands(page, 'You are settled');
  for (const hidden of [187, 175, 151, 103, 7])
    await shown(page, `Show more (${hidden})`).click();
  await sees(page, 'Cousin 197');
});
