import { appUrl } from '@/dev/stack/place';
import { expect, sees, tap } from './phones';

export const IN_APP_BROWSERS = {
  Messenger:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/22F76 [FBAN/MessengerForiOS;FBAV/512.0.0.38.107;FBDV/iPhone15,2;FBSN/iOS;FBLC/en_PH]',
  Viber:
    'Mozilla/5.0 (Linux; Android 14; SM-A155F; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/137.0.0.0 Mobile Safari/537.36 Viber/25.6.1.0',
};

/** The name of each control pressed on this phone from its next page load on, up to any comma. */
export async function recordTaps(page) {
  const taps = [];
  await page.exposeFunction('tapped', (name) => taps.push(name?.split(',')[0]));
  await page.addInitScript(() =>
    document.addEventListener(
      'pointerdown',
      ({ target }) => window.tapped(target.closest('[aria-label]')?.ariaLabel),
      true,
    ),
  );
  return taps;
}

export const isAt = (page, path) => expect(page).toHaveURL(appUrl + path);

export const appHasTakenOver = (page) =>
  expect(page.locator('#first-view')).toHaveCount(0);

export const copied = (page) =>
  page.evaluate(() => navigator.clipboard.readText());

export async function sharedMessage(page) {
  await tap(page, 'Share link');
  await sees(page, 'Paste it into your group chat');
  return copied(page);
}
