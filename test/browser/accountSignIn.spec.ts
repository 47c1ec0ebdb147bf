import { signedInState } from '@/dev/logins';
import { userDoc } from '@/lib/account/refs';
import { backupCodeIn, lockOut, otherThan } from '../support/account';
import { createActor } from '../support/actors';
import {
  button,
  expect,
  field,
  goOnline,
  inspect,
  mailsTo,
  sees,
  tap,
  test,
} from './phones';
import { askForCode, enterCode, newAddress } from './signIn';

test('a new person gives an email, a code and a name, through mistakes and a reload', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(null);
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await inspect(page, 'account-sign-in');

  await field(page, 'Email').fill('ana@example');
  await field(page, 'Email').press('Enter');
  await sees(page, 'Enter an email address');
  await inspect(page, 'account-sign-in-wrong');
  const mistyped = newAddress();
  await askForCode(page, mistyped);
  await tap(page, 'Change email');
  await expect(field(page, 'Email')).toHaveValue(mistyped);

  const email = newAddress();
  const code = await askForCode(page, email);
  await sees(page, email);
  await page.reload();
  await expect(field(page, '6-digit code')).toBeFocused();
  await inspect(page, 'account-code');
  await page.keyboard.type(otherThan(code));
  await sees(page, 'You have 4 tries left');
  await expect(field(page, '6-digit code')).toHaveValue('');
  await inspect(page, 'account-code-wrong');
  await tap(page, 'Send a new code');
  await sees(page, 'A new code is on its way');
  await enterCode(page, (await mailsTo(email))[1].subject);

  await expect(field(page, 'Your name')).toBeFocused();
  await inspect(page, 'account-name');
  await field(page, 'Phone (optional)').fill('0917 123');
  await tap(page, 'Continue');
  await sees(page, 'Enter your name');
  await sees(page, 'Enter one full number');
  await inspect(page, 'account-name-wrong');
  await field(page, 'Your name').fill(' Niño  Cruz ');
  await field(page, 'Phone (optional)').fill('(+63) 917-123-4567');
  await tap(page, 'Continue');
  await sees(page, 'Join with code');

  const { uid } = await server.auth.getUserByEmail(email);
  await expect
    .poll(() => server.store.get(userDoc(uid)))
    .toMatchObject({
      displayName: 'Niño Cruz',
      phone: '+639171234567',
    });
  expect([...hosts]).toEqual(['127.0.0.1']);
});

test('sign-in gets through a lost connection and lost replies, with one email', async ({
  server,
  openPhone,
}) => {
  const { email } = await createActor(server, 'Ana');
  const page = await openPhone(null);
  await field(page, 'Email').fill(email);
  await page.context().setOffline(true);
  await tap(page, 'Email me a code');
  await sees(page, 'Needs connection');
  await inspect(page, 'account-sign-in-offline');
  await goOnline(page);

  const answered = new Set();
  await page.route('**/api', async (route) => {
    const { name } = route.request().postDataJSON().data;
    if (answered.has(name)) return route.continue();
    answered.add(name);
    await route.fetch();
    await route.abort();
  });
  await page.route(/signInWithEmailLink/, (route) => route.abort(), {
    times: 1,
  });
  await enterCode(page, await askForCode(page, email));
  await sees(page, 'We could not reach Salusalo');
  await tap(page, 'Sign in');
  await sees(page, 'Join with code');
  expect(await mailsTo(email)).toHaveLength(1);
});

test('with Google out of reach and a stranger guessing, the backup code lets the owner in', async ({
  server,
  openPhone,
}) => {
  const { email } = await createActor(server, 'Ana');
  const page = await openPhone(null);
  await page.route(/google\.com/, (route) => route.abort());
  await tap(page, 'Continue with Google');
  await sees(page, 'We could not reach Google');

  const code = await askForCode(page, email);
  await lockOut(server, email);
  await enterCode(page, code);
  await sees(page, 'Enter the backup code');
  const backup = backupCodeIn((await mailsTo(email)).at(-1));
  await field(page, '16-digit backup code').pressSequentially(
    backup.slice(0, -1),
  );
  await inspect(page, 'account-backup-code');
  await page.keyboard.type(backup.at(-1));
  await sees(page, 'Join with code');
});

test('someone signed in under the first release signs in once more, and their unsent change arrives', async ({
  server,
  openPhone,
}) => {
  const ana = await createActor(server, 'Ana');
  const { uid, email } = ana;
  const fields = { displayName: 'Anabel', at: Date.now(), v: 1 };
  const storageState = await signedInState(ana, { vetted: false });
  storageState.origins[0].localStorage.push(
    { name: 'signed-in', value: JSON.stringify({ uid, email }) },
    {
      name: `${uid}:outbox:launch`,
      value: JSON.stringify([
        { path: `users/${uid}`, fields, ifRefused: 'Lost.' },
      ]),
    },
  );
  const page = await openPhone(null, '/', { storageState });
  await sees(page, 'Please sign in again');
  await expect(field(page, 'Email')).toHaveValue(email);
  await inspect(page, 'account-sign-in-again');
  await enterCode(page, await askForCode(page, email));
  await expect
    .poll(() => server.store.get(userDoc(uid)))
    .toMatchObject({ displayName: 'Anabel' });
});

test('terms, privacy and credits read the same in the app and on the web', async ({
  openPhone,
}) => {
  const app = await openPhone(null);
  const web = await openPhone(null, '/terms');
  for (const [title, name, words] of [
    ['Terms', 'terms', 'hello@salusalo.example'],
    ['Privacy', 'privacy', 'Usage data'],
    ['Data credits', 'credits', '© OpenStreetMap contributors'],
  ]) {
    await web.goto(`/${name}`);
    await sees(web, words);
    await inspect(web, `account-web-${name}`);
    await tap(app, title);
    for (const text of await web.locator('p').allInnerTexts())
      await sees(app, text);
    await inspect(app, `account-${name}`);
    await tap(app, 'Close');
  }
});
