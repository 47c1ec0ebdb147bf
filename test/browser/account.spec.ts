import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { NOTICE_KINDS } from '@/lib/notices/notice';
import { billPath, groupPath } from '@/lib/paths';
import { setUpDinner } from '../support/account';
import { createActor, createActors } from '../support/actors';
import { lineOn } from '../support/ledger';
import {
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
import { askForCode, enterCode, signUp } from './signIn';

const LONG_NAME = 'Maria Concepcion Dimaculangan-Villanueva';

const profileOf = (server, { uid }) =>
  expect.poll(() => server.store.get(userDoc(uid)));

const expectNothingSavedOf = (page, { uid, email }) =>
  expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${uid}|${email}`));

async function rename(page, name) {
  await tap(page, 'Edit name and phone');
  await field(page, 'Your name').fill(name);
  await tap(page, 'Save');
}

test('a name changed offline reaches the group and its bills', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, billId } = await setUpDinner(server, [ana, ben]);
  const hers = await openPhone(ana, '/profile');
  const his = await openPhone(ben, groupPath(groupId));
  await sees(hers, 'No phone number');
  await inspect(hers, 'account-profile');

  await tap(hers, 'Edit name and phone');
  await field(hers, 'Phone (optional)').fill('+63 917-123-4567');
  await inspect(hers, 'account-edit');
  await tap(hers, 'Close');
  await sees(hers, 'Discard your changes?');
  await inspect(hers, 'account-discard');
  await tap(hers, 'Keep editing');
  await tap(hers, 'Save');
  await sees(hers, '0917 123 4567');

  await goOffline(hers);
  await rename(hers, LONG_NAME);
  await sees(hers, 'Pending');
  await inspect(hers, 'account-profile-pending');
  await goOnline(hers);
  await expect(shown(hers, 'Pending')).toHaveCount(0);
  await sees(his, LONG_NAME);
  await expect
    .poll(() => server.store.get(billDoc(billId)))
    .toMatchObject({
      seats: expect.arrayContaining([
        expect.objectContaining({ name: LONG_NAME }),
      ]),
    });
});

test('settings are stored; signing out clears this device and its push token alone, and the next person starts at Home', async ({
  server,
  openPhone,
}) => {
  const ana = await createActor(server, 'Ana');
  await ana.write(userDoc(ana.uid), { pushTokens: { a: 'her tablet' } });
  const page = await openPhone(ana, '/profile');
  await tap(page, 'Notifications');
  await sees(page, 'Email me too');
  await inspect(page, 'account-notifications');
  const notices = {};
  for (const [kind, { label }] of Object.entries(NOTICE_KINDS)) {
    await page.getByRole('switch', { name: label }).uncheck();
    notices[kind] = false;
  }
  await page.getByRole('switch', { name: 'Email me too' }).uncheck();
  await profileOf(server, ana).toMatchObject({
    notices,
    mailNotices: false,
    pushTokens: { b: expect.stringMatching(/./) },
  });
  await tap(page, 'Back');
  await tap(page, 'Delete my reviews');
  await inspect(page, 'account-delete-reviews');
  await tap(page, 'Delete reviews');
  await sees(page, 'Your reviews are deleted');
  await shown(page, 'Data credits').scrollIntoViewIfNeeded();
  await inspect(page, 'account-profile-end');

  await tap(page, 'Sign out');
  await sees(page, 'Email me a code');
  await profileOf(server, ana).toMatchObject({
    pushTokens: { a: 'her tablet', b: '' },
  });
  await expectNothingSavedOf(page, ana);
  await signUp(page, 'Ben');
  await sees(page, 'Join with code');
});

test('signing out with unsent changes asks first, then discards them', async ({
  server,
  openPhone,
}) => {
  const ana = await createActor(server, 'Ana');
  const page = await openPhone(ana, '/profile');
  await sees(page, 'No phone number');
  await goOffline(page);
  await rename(page, 'Anabel');
  await tap(page, 'Sign out');
  await sees(page, 'still waiting to be sent');
  await inspect(page, 'account-sign-out');
  await tap(page, 'Stay');
  await sees(page, 'Anabel');

  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await sees(page, 'Email me a code');
  await expectNothingSavedOf(page, ana);
  await goOnline(page);
  await enterCode(page, await askForCode(page, ana.email));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Notifications');
  // Writes arrive in order, so the discarded one would come before this.
  await page.getByRole('switch', { name: 'Email me too' }).uncheck();
  await profileOf(server, ana).toMatchObject({
    mailNotices: false,
    displayName: 'Ana',
  });
});

test('the payer deletes their account from the web page, and the others can still settle', async ({
  server,
  openPhone,
}) => {
  const [ana, ben, cai] = await createActors(server, 'Ana', 'Ben', 'Cai');
  const { billId } = await setUpDinner(server, [ana, ben, cai]);
  await setUpDinner(server, [ben, ana]);
  const phone = await openPhone(ana, '/profile');
  await sees(phone, ana.email);

  const page = await openPhone(null, '/delete-account');
  await inspect(page, 'account-web-delete');
  await page.getByRole('link', { name: 'Continue to delete' }).click();
  await enterCode(page, await askForCode(page, ana.email));
  await sees(page, 'You are owed ₱600.00');
  await sees(page, 'You owe ₱300.00');
  await inspect(page, 'account-delete');
  await tap(page, 'Delete my account');
  await inspect(page, 'account-delete-confirm');
  await tap(page, 'Delete for good');
  await sees(page, 'Your account has been deleted');
  await inspect(page, 'account-deleted');
  await sees(phone, 'Email me a code');
  for (const device of [page, phone]) await expectNothingSavedOf(device, ana);

  const his = await openPhone(ben, billPath(billId));
  await expect(his.getByTestId(`share-${ana.uid}`)).toContainText(
    'former member',
  );
  await inspect(his, 'account-former-member');
  await tap(his, /^I paid/);
  await expect
    .poll(() => lineOn(server, billId, ben.uid))
    .toMatchObject({ status: 'settled' });

  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Continue to delete' }).click();
  await enterCode(page, await askForCode(page, ana.email));
  await sees(page, 'There is no such account');
  await inspect(page, 'account-delete-unknown');
  await expect(server.auth.getUserByEmail(ana.email)).rejects.toThrow();

  await signUp(page, 'Ana', ana.email);
  await sees(page, 'Join with code');
});

test('a change queued on another device does not bring a deleted account back', async ({
  server,
  openPhone,
}) => {
  const ana = await createActor(server, 'Ana');
  const page = await openPhone(ana, '/profile');
  await tap(page, 'Delete account');
  await sees(page, 'You owe nothing');
  await goOffline(page);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await sees(page, 'Needs connection');
  await inspect(page, 'account-delete-offline');
  await tap(page, 'Back');
  await rename(page, 'Anabel');

  await ana.send('deleteAccount', { confirmed: true });
  await goOnline(page);
  await sees(page, 'Email me a code');
  await expectNothingSavedOf(page, ana);
  expect(await server.store.get(userDoc(ana.uid))).toBeNull();
});
