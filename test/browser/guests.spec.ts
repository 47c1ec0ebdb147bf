import { signedInState } from '@/dev/logins';
import { groupDoc } from '@/lib/groups/refs';
import { billPath, groupPath, planPath } from '@/lib/paths';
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
  button,
  expect,
  field,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { askForCode, enterCode } from './signIn';

const option = (page, place) =>
  page.getByRole('checkbox', { name: place }).last();

const pick = (page, item) =>
  page.getByRole('dialog').last().getByRole('button', { name: item }).click();

async function openAsGuest(openPhone, device, arrival, path) {
  await device.join(arrival);
  const storageState = await signedInState(
    { uid: device.uid, email: 'unused@example.com' },
    { vetted: false },
  );
  storageState.origins[0].localStorage.push({
    name: 'pass',
    value: JSON.stringify({ key: device.key, name: device.name }),
  });
  return openPhone(null, path, { storageState });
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

  const messenger = newDevice(server, 'Jun');
  const first = await openAsGuest(
    openPhone,
    messenger,
    { invite: invite.token },
    planPath(plan.key),
  );
  await option(first, 'Manam').click();
  await inspect(first, 'guests-ballot');
  await messenger.join({
    invite: (await ana.send('getBillLink', { billId })).token,
  });
  await tap(first, 'Back');
  await shown(first, 'Merienda').click();
  await claim(first, 'Halo-halo');
  await sees(hers, '1 joined so far');
  await expect
    .poll(async () => Object.values((await previewOf(server, billId)).shares))
    .toEqual([300_00, 120_00]);
  await finalize(server, ana, billId);
  await tap(hers, 'Remind');
  await pick(hers, 'Remind guests in the chat');
  await expect
    .poll(() => hers.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^Jun \(₱120.00\), your share of “Merienda” is still open. http.*\/j\//,
    );

  const [{ id: seatId }] = (await server.store.get(groupDoc(groupId))).guests;
  const tapped = {
    kind: 'vote',
    planId: plan.key.planId,
    optionId: plan.options[1].id,
  };
  const his = await openAsGuest(
    openPhone,
    newDevice(server, 'Jun'),
    { invite: invite.token, seatId, first: tapped },
    '/',
  );
  await sees(his, 'Waiting for your host');
  await inspect(his, 'guests-waiting');
  await tap(hers, 'Back');
  await sees(hers, 'Is this Jun?');
  await inspect(hers, 'guests-request');
  await tap(hers, 'Let them in');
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

  await hers.goto(groupPath(groupId));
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
    (await server.store.get(groupDoc(groupId))).guests.map(({ name, uid }) => [
      name,
      uid,
    ]);
  const mia = newDevice(server, 'Mia');
  const page = await openAsGuest(
    openPhone,
    mia,
    { invite: invite.token },
    groupPath(groupId),
  );
  await sees(page, 'Are you one of these?');
  await inspect(page, 'guests-one-of-these');
  await tap(page, 'Ate Mia');
  await tap(page, 'That’s me');
  await expect.poll(guests).toEqual([['Mia', mia.uid]]);

  await tap(page, 'New plan');
  await sees(page, 'This needs an account');
  await inspect(page, 'guests-needs-account');
  await tap(page, 'Sign in');
  await tap(page, 'Stay a guest');
  await tap(page, 'Back');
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
