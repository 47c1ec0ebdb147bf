import assert from 'node:assert/strict';
import { claimsOf, releaseSignedInState } from '@/dev/logins';
import { firestoreUrl } from '@/dev/stack/place';
import { REGION } from '@/lib/command';
import { EXAMPLE_SETTINGS } from './exampleSettings';

// Runs in the page. Firestore's answers are streams, which Playwright's routes cannot pass on.
function redirectOrigins(origins) {
  for (const [owner, name] of [
    [window, 'fetch'],
    [window, 'Request'],
    [XMLHttpRequest.prototype, 'open'],
  ])
    owner[name] = new Proxy(owner[name], {
      redirect(arg) {
        return typeof arg === 'string'
          ? arg.replace(/^https:\/\/[^/]+/, (from) => origins[from] ?? from)
          : arg;
      },
      apply(real, self, args) {
        return real.apply(self, args.map(this.redirect));
      },
      construct(Real, args) {
        return new Real(...args.map(this.redirect));
      },
    });
}

/** The release calls Google's own addresses. Here they lead to the package at `url` and the Firestore emulator. */
async function newPhone(browser, { url, projectId, uid }) {
  const apiKey = EXAMPLE_SETTINGS.SALUSALO_FIREBASE_API_KEY;
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    storageState:
      uid && releaseSignedInState(uid, { origin: url, apiKey, projectId }),
  });
  context.setDefaultTimeout(120_000);
  await context.addInitScript(redirectOrigins, {
    [`https://${REGION}-${projectId}.cloudfunctions.net`]: `${url}/functions`,
    'https://firestore.googleapis.com': firestoreUrl,
  });
  await context.route('**/accounts:lookup?*', (route) =>
    route.fulfill({
      json: { users: [{ localId: uid, email: claimsOf(uid).email }] },
    }),
  );
  // Google's sign-in script, and the picture that Firestore tests a slow connection with.
  await context.route(/^https?:\/\/(apis|www)\.google\.com\//, (route) =>
    route.fulfill({ body: '' }),
  );
  return context;
}

/** Runs `steps` on a new phone, signed in if `site` has a `uid`. It fails at the first failed request or crash. */
export async function visit(browser, site, steps) {
  const context = await newPhone(browser, site);
  const failure = new Promise((_resolve, reject) => {
    function fail(why, { origin, href }) {
      // Firestore's transport abandons requests as a matter of course.
      if (origin !== firestoreUrl) reject(new Error(`${href} failed: ${why}`));
    }
    context.on('weberror', (crash) => reject(crash.error()));
    context.on('requestfailed', (request) =>
      fail(request.failure().errorText, new URL(request.url())),
    );
    context.on('response', (response) => {
      if (response.status() >= 400)
        fail(response.status(), new URL(response.url()));
    });
  });
  try {
    await Promise.race([failure, context.newPage().then(steps)]);
  } finally {
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  }
}

/** The worker takes control only once it has saved every file of the app. */
export const untilWorkerInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** Each icon on the page must come out unlike the box that stands for a missing glyph. */
export async function assertIconsDrawn(page) {
  const { count, undrawn } = await page.evaluate(async () => {
    await document.fonts.load('24px icons');
    const icons = [...document.querySelectorAll('[data-icon]')];
    const missing = icons.filter((icon) => {
      const { content } = getComputedStyle(icon, '::before');
      const [drawn, fallback] = ['icons, serif', 'serif'].map((family) => {
        const pen = document.createElement('canvas').getContext('2d');
        pen.font = `24px ${family}`;
        pen.fillText(content.slice(1, -1), 0, 24);
        return pen.canvas.toDataURL();
      });
      return content === 'none' || drawn === fallback;
    });
    return {
      count: icons.length,
      undrawn: missing.map((icon) => icon.dataset.icon),
    };
  });
  assert.ok(count > 0, 'The page has no icon to check.');
  assert.deepEqual(undrawn, []);
}
