import { tryOutUrl } from '@/dev/stack/place';
import { createActor } from '../support/actors';
import {
  expect,
  field,
  goOffline,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { signUp } from './signIn';

test('an open sheet is out of sight and reach behind the lock, and is still there after it', async ({
  openPhone,
}) => {
  const page = await openPhone(null, tryOutUrl, {
    viewport: { width: 1440, height: 900 },
  });
  const phone = page.locator('iframe').first().contentFrame();
  const controls = page.locator('form').first();
  await signUp(phone, 'Ana');
  await phone.getByRole('tab', { name: 'Profile' }).click();
  const lockSwitch = phone.getByRole('switch', { name: 'Face ID lock' });
  await controls.getByLabel('Face ID matches').uncheck();
  await lockSwitch.click();
  await sees(phone, 'so the lock is still off');
  await controls.getByLabel('Face ID matches').check();
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await tap(phone, 'Edit name and phone');
  await field(phone, 'Your name').fill('Anabel');

  await controls.getByLabel('Face ID matches').uncheck();
  await tap(controls, 'Away for 6 minutes');
  await sees(phone, 'Not unlocked');
  await expect(shown(phone, /Name and phone|Profile/)).toHaveCount(0);
  await expect(phone.getByRole('button')).toHaveText([/Unlock/, 'Sign out']);
  await phone.getByRole('button').first().press('Escape');

  await controls.getByLabel('Face ID matches').check();
  await phone.getByRole('button').first().press('Enter');
  await expect(field(phone, 'Your name')).toHaveValue('Anabel');
  await expect(shown(phone, 'Discard your changes?')).toHaveCount(0);
});

test('signing out from the lock asks in place when a change is unsent', async ({
  server,
  openPhone,
}) => {
  const ana = await createActor(server, 'Ana');
  const page = await openPhone(ana, '/profile/notifications');
  await sees(page, 'Email me too');
  await goOffline(page);
  await page.getByRole('switch', { name: 'Email me too' }).uncheck();
  // A browser has no Face ID, so every check fails here.
  await page.evaluate(
    (uid) => localStorage.setItem(`${uid}:lock`, 'on'),
    ana.uid,
  );
  await page.reload();
  await sees(page, 'Not unlocked');
  await inspect(page, 'account-lock');

  await tap(page, 'Sign out');
  await sees(page, 'still waiting to be sent');
  await inspect(page, 'account-lock-sign-out');
  await tap(page, 'Sign out anyway');
  await sees(page, 'Email me a code');
});
