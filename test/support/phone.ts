import { signedInState } from '@/dev/logins';
import { appUrl } from '@/dev/stack/place';

const PHONE = {
  viewport: { width: Number(process.env.PHONE_WIDTH ?? 360), height: 760 },
  timezoneId: 'Asia/Manila',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export { signedInState };

/** A new phone's browser, signed in as `actor` unless that is null. */
export async function newPhone(browser, actor, options) {
  const storageState = actor ? await signedInState(actor) : undefined;
  const context = await browser.newContext({
    ...PHONE,
    baseURL: appUrl,
    storageState,
    ...options,
  });

  // The emulator goes on serving a closed page's listeners, which slows every later write.
  const goodbyes = new Set();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (searchParams.has('SID'))
      goodbyes.add(
        `${origin}${pathname}?${new URLSearchParams({ VER: '8', RID: '1', SID: searchParams.get('SID'), TYPE: 'terminate' })}`,
      );
  });
  async function close() {
    await context.close();
    for (const url of goodbyes)
      await fetch(url, { signal: AbortSignal.timeout(1000) }).catch(() => {});
  }
  return { context, close };
}
