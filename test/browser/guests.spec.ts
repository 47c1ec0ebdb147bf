import { billDoc } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { billPath, invitePath, planPath } from '@/lib/paths';
import { ballotsOf } from '@/lib/plans/refs';
import { DAY } from '@/lib/time';
import { createActors } from '../support/actors';
import { finalize, previewOf, setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { newDevice } from '../support/guests';
import { ANAS_CODE, drawWalletScreen } from '../support/payqr';
import { setUpVote } from '../support/plans';
import { claim } from './bills';
import {
  appHasTakenOver,
  copied,
  IN_APP_BROWSERS,
  isAt,
  sharedMessage,
} from './links';
import {
  button,
  expect,
  field,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { askForCode, enterCode, enterName } from './signIn';

const option = (page, place) =>
  page.getByRole('checkbox', { name: place }).last();

const pick = (page, item) =>
  page.getByRole('dialog').last().getByRole('button', { name: item }).click();

async function tapOnLink(openPhone, link, row, name) {
  const page = await openPhone(null, link, {
    userAgent: IN_APP_BROWSERS.Messenger,
  });
  await appHasTakenOver(page);
  await option(page, row).click();
  await enterName(page, name);
  return page;
}

test('a guest votes, claims and pays, loses their browser, and then signs in to an account that they had', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const [ana, account] = await createActors(server, 'Ana', 'Jun Santos');
  const photo = (await drawWalletScreen([ANAS_CODE])).toString('base64');
  await ana.send('setPaymentQr', { photo });
  const { groupId, invite } = await setUpGroup(server, [ana], 'Barkada');
  const plan = await setUpVote(server, ana, groupId, {
    places: ['Manam', 'Mesa', 'Kanto'],
    dates: [Date.now() + 5 * DAY],
  });
  const { billId } = await setUpBill(server, ana, groupId, {
    title: 'Merienda',
    mode: 'itemized',
    dinerIds: [ana.uid],
    lines: [
      { label: 'Sisig', total: 300_00, claims: { [ana.uid]: 'share' } },
      { label: 'Halo-halo', total: 120_00 },
    ],
  });
  const votes = async () =>
    (await server.store.list(ballotsOf(plan.key))).map(({ id, votes }) => [
      id,
      Object.values(votes).filter(Boolean).length,
    ]);

  const hers = await openPhone(ana, billPath(billId));
  await expect(
    hers.getByRole('img', { name: 'QR code of this bill’s link' }),
  ).toBeVisible();
  await inspect(hers, 'guests-table-qr');
  const message = await sharedMessage(hers);
  expect(message).toMatch(/“Merienda”.*₱420\.00.*Tap what you had/);

  const link = invitePath(invite.token, {
    group: groupId,
    plan: plan.key.planId,
  });
  const first = await tapOnLink(openPhone, link, 'Manam', 'Jun');
  await sees(first, 'Who voted');
  await inspect(first, 'guests-ballot');
  await first.goto(message.split(' ').at(-1));
  await appHasTakenOver(first);
  await claim(first, 'Halo-halo');
  await sees(hers, '1 joined so far');
  await expect
    .poll(async () => Object.values((await previewOf(server, billId)).shares))
    .toEqual([300_00, 120_00]);
  await finalize(server, ana, billId);
  await tap(hers, 'Remind');
  await pick(hers, 'Remind guests in the chat');
  await expect
    .poll(() => copied(hers))
    .toMatch(
      /^Jun \(₱120.00\), your share of “Merienda” is still open. http.*\/j\//,
    );

  const his = await tapOnLink(openPhone, link, 'Mesa', 'Jun');
  await sees(his, 'Is that you?');
  await inspect(his, 'links-namesake');
  await tap(his, 'Yes, that is me');
  await sees(his, 'Waiting for your host');
  await inspect(his, 'guests-waiting');
  await tap(hers, 'Back');
  await sees(hers, 'Is this Jun?');
  await inspect(hers, 'guests-request');
  await tap(hers, 'Let them in');
  await isAt(his, planPath(plan.key));
  await expect(option(his, 'Manam')).toBeChecked();
  await expect(option(his, 'Mesa')).toBeChecked();
  await expect(first.getByRole('button', { name: /^I paid/ })).toBeHidden();

  await tap(his, 'Back');
  await sees(his, /^(Answered|Your plans)$/);
  await inspect(his, 'guests-home');
  await his.getByTestId(`balance-${ana.uid}`).click();
  await tap(his, 'Show QR code');
  await expect(
    his.getByRole('img', { name: 'QR code that pays Ana ₱120.00' }),
  ).toBeVisible();
  await tap(his, 'Close');
  await tap(his, 'I paid ₱120.00');
  await expect(button(his, 'I paid ₱120.00')).toBeHidden();
  await tap(his, 'Back');

  // This vote is still on the phone when he signs in.
  await shown(his, 'Team dinner').click();
  await his.route(/documents:commit/, (route) =>
    route.request().postData().includes('pass-')
      ? route.abort()
      : route.continue(),
  );
  await option(his, 'Kanto').click();
  await tap(his, 'Add place');
  await sees(his, 'Sign in to add a place');
  await inspect(his, 'guests-sign-in');
  await enterCode(his, await askForCode(his, account.email));
  await expect(button(his, 'Share link')).toBeVisible();
  await expect.poll(votes).toEqual([[account.uid, 3]]);
  await sees(hers, 'Jun Santos');

  await shown(hers, 'Office · 2 members').click();
  await tap(hers, 'Add a guest');
  await field(hers, 'Their name').fill('Lola');
  await hers.getByRole('button', { name: 'Who usually pays' }).click();
  await pick(hers, 'Jun Santos');
  await inspect(hers, 'guests-add');
  await tap(hers, 'Save');
  await shown(hers, 'Guest of Ana · Jun Santos pays').scrollIntoViewIfNeeded();
  await inspect(hers, 'guests-group');
});

test('a guest takes the seat that was kept for them, is sent to sign in for more, and erases their name', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const { groupId, invite } = await setUpGroup(server, [ana], 'Barkada');
  await ana.send('saveGuest', {
    groupId,
    name: 'Ate Mia',
    coveredBy: null,
    portion: 1,
  });
  const guests = async () =>
    (await server.store.get(groupDoc(groupId))).guests.map(({ name }) => name);
  const { key } = await setUpVote(server, ana, groupId, {
    places: ['Manam', 'Mesa'],
    dates: [Date.now() + 5 * DAY],
  });
  const link = invitePath(invite.token, { group: groupId, plan: key.planId });
  const page = await tapOnLink(openPhone, link, 'Mesa', 'Mia');
  await sees(page, 'Are you one of these?');
  await inspect(page, 'guests-one-of-these');
  await tap(page, 'Ate Mia');
  await tap(page, 'That’s me');
  await expect.poll(guests).toEqual(['Mia']);
  await tap(page, 'Plan menu');
  await pick(page, 'Open group');

  await tap(page, 'New plan');
  await sees(page, 'This needs an account');
  await inspect(page, 'guests-needs-account');
  await tap(page, 'Sign in');
  await tap(page, 'Stay a guest');
  for (const next of ['Active plans', 'Who voted', 'Keep your seat']) {
    await tap(page, 'Back');
    await sees(page, next);
  }
  await tap(page, 'Join with code');
  await field(page, 'Invite code').fill(invite.code);
  await tap(page, 'Sign in to join');
  await isAt(page, invitePath(invite.code));
  await tap(page, 'Stay a guest');
  await sees(page, 'A code needs an account.');
  await tap(page, 'Back');
  await tap(page, 'Guest menu');
  await pick(page, 'Leave and erase my name');
  await tap(page, 'Erase');
  await sees(page, 'Your name has been erased.');
  expect(await guests()).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Mia|pass/);
});

test('whoever runs a bill undoes a taken seat, merges two guests, lets one in and replaces the link', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const { billId, guestIds } = await setUpBill(server, ana, null, {
    mode: 'equal',
    total: 900_00,
    dinerIds: [ana.uid],
    guests: [{ name: 'Tito Boy' }, { name: 'Junjun' }],
  });
  const read = () => server.store.get(billDoc(billId));
  await server.store.transact(async (tx) =>
    tx.update(billDoc(billId), { photoIds: ['receipt'] }),
  );
  const { token: invite } = await ana.send('getBillLink', { billId });
  const jun = newDevice(server, 'Tito Jun');
  expect((await jun.join({ invite })).status).toBe('in');
  await newDevice(server, 'Leo').join({ invite, seatId: guestIds[0] });

  const page = await openPhone(ana, billPath(billId));
  await sees(page, 'Tito Boy’s seat was taken');
  await inspect(page, 'guests-taken');
  await tap(page, 'Undo');
  await sees(page, 'Tito Boy’s seat is free again.');
  await tap(page, 'Bill options');
  await pick(page, 'Link and guests');
  await sees(page, 'Point a camera at this');
  await inspect(page, 'guests-bill-sheet');
  await tap(page, 'Let Tito Jun in');
  await tap(page, 'Manage Junjun');
  await pick(page, 'Merge with another guest');
  await pick(page, 'Tito Jun');
  await tap(page, 'Merge');
  await sees(page, 'Merged.');
  await tap(page, 'Replace link');
  await tap(page, 'Replace');
  await sees(page, 'The bill has a new link.');

  const { seats, heldBackIds } = await read();
  expect(seats.map(({ name, uid }) => [name, uid])).toEqual([
    ['Ana', ana.uid],
    ['Tito Boy', null],
    ['Tito Jun', jun.uid],
  ]);
  expect(heldBackIds).not.toContain(jun.uid);
  await expect(newDevice(server, 'Leo').join({ invite })).rejects.toThrow(
    'Code not valid',
  );
});
