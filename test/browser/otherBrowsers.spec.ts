import { readFile } from 'node:fs/promises';
import { userDoc } from '@/lib/account/refs';
import { billPath, planPath } from '@/lib/paths';
import { setUpDinner } from '../support/account';
import { createActors } from '../support/actors';
import { readIcs } from '../support/outings';
import { setUpOuting } from '../support/plans';
import { IN_APP_BROWSERS } from './links';
import { button, expect, field, sees, shown, tap, test } from './phones';
import { newAddress } from './signIn';

const SAFARI =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Mobile/15E148 Safari/604.1';

test('a chat app’s browser gets a file by a link, is told of a refused copy, and is not offered Google', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  await ana.write(userDoc(ana.uid), { payment: { gcash: '09171234567' } });
  const { groupId, billId } = await setUpDinner(server, [ana, ben]);
  const { key } = await setUpOuting(server, ana, groupId);
  const page = await openPhone(ben, planPath(key), {
    userAgent: IN_APP_BROWSERS.Messenger,
  });

  const saving = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  const file = await saving;
  expect(file.url()).toMatch(/^http:[^?]+\/download\/[\w-]+$/);
  expect(readIcs(await readFile(await file.path(), 'utf8'))).toMatchObject({
    title: 'Team dinner',
  });

  await page.goto(billPath(billId));
  await page.evaluate(() => {
    navigator.clipboard.writeText = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await tap(page, 'Copy the GCash number');
  await sees(page, 'Copied the GCash number');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '09171234567',
  );
  await page.evaluate(() => void (document.execCommand = () => false));
  await tap(page, 'Copy the amount');
  await sees(page, 'Nothing was copied');
  await expect(shown(page, 'Copied the amount')).toHaveCount(0);

  await page.goto('/profile');
  await tap(page, 'Sign out');
  await sees(page, 'Email me a code');
  await expect(button(page, 'Continue with Google')).toHaveCount(0);
});

/** As much of Google's script as @firebase/auth uses, and a popup that opens only if `allowPopups`. */
function standInForGoogle(onLoad) {
  const iframe = {
    restyle: async () => {},
    ping: async () => {},
    send() {},
    register: (_name, handler) => (window.fromGoogle = handler),
  };
  const context = { open: (_options, onOpen) => onOpen(iframe) };
  window.gapi = {
    load: (_module, { callback }) => callback(),
    iframes: { getContext: () => context },
  };
  window.open = (url) =>
    window.allowPopups ? (window.popup = { url, close() {} }) : null;
  window[onLoad]();
}

test('Safari loads Google’s script before the tap, and its popup signs in for good', async ({
  openPhone,
}) => {
  const page = await openPhone(null, '/terms', { userAgent: SAFARI });
  await page.route(/apis\.google\.com/, (route) => {
    const onLoad = new URL(route.request().url()).searchParams.get('onload');
    return route.fulfill({
      contentType: 'text/javascript',
      body: `(${standInForGoogle})('${onLoad}')`,
    });
  });
  await page.goto('/');
  await page.waitForFunction(() => !!window.fromGoogle);
  await tap(page, 'Continue with Google');
  await sees(page, 'blocked the sign-in window');

  await page.evaluate(() => (window.allowPopups = true));
  await tap(page, 'Continue with Google');
  await page.waitForFunction(() => !!window.popup);
  const profile = {
    sub: crypto.randomUUID(),
    email: newAddress(),
    email_verified: true,
    name: 'Ana Cruz',
  };
  await page.evaluate((idToken) => {
    const query = new URLSearchParams({
      providerId: 'google.com',
      id_token: idToken,
    });
    window.fromGoogle({
      authEvent: {
        type: 'signInViaPopup',
        eventId: new URL(window.popup.url).searchParams.get('eventId'),
        urlResponse: `${location.origin}/?${query}`,
        sessionId: 'session',
      },
    });
  }, JSON.stringify(profile));
  await expect(field(page, 'Your name')).toHaveValue('Ana Cruz');
  await tap(page, 'Continue');
  await sees(page, 'Join with code');
  await page.goto('/profile');
  await tap(page, 'Delete my reviews');
  await tap(page, 'Delete reviews');
  await sees(page, 'Your reviews are deleted');
});
