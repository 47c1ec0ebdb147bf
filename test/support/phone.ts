import { signedInState } from '@/dev/logins';
import { appUrl } from '@/dev/stack/place';

const PHONE = {
  viewport: { width: Number(process.env.PHONE_WIDTH ?? 360), height: 760 },
  timezoneId: 'Asia/Manila',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** A new phone's browser, signed in as `actor` unless that is null. */
export async function newPhone(browser, actor, options) {
  const storageState = actor ? await signedInState(actor) : undefined;
  return browser.newContext({
    ...PHONE,
    baseURL: appUrl,
    storageState,
    ...options,
  });
}
