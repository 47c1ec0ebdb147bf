import '@/dev/stack/noMetadata';
import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { localServer } from '@/dev/stack/localServer';
import { tryOutUrl } from '@/dev/stack/place';
import { resetStack } from '@/dev/stack/reset';
import { newPhone } from '../support/phone';
import { untilQuiet } from '../support/untilQuiet';

export { advanceClock } from '@/dev/stack/clock';
export { expect };

/** Installing the service worker costs as much as opening the app, so it waits until a test looks for it. */
function deferServiceWorker() {
  const workers = navigator.serviceWorker;
  if (!workers) return;
  const register = workers.register.bind(workers);
  const wanted = new Promise((resolve) =>
    Object.defineProperty(workers, 'controller', {
      configurable: true,
      get() {
        resolve(delete workers.controller);
        return workers.controller;
      },
    }),
  );
  workers.register = (...given) => wanted.then(() => register(...given));
}

/** Chromium lifts its offline emulation from a page that is being replaced, which would then send its changes. */
function hideFalseReconnects() {
  addEventListener('offline', () => (window.mayReconnect = false));
  addEventListener('online', (event) => {
    if (!window.mayReconnect) event.stopImmediatePropagation();
  });
}

export const test = base.extend({
  /** This worker's stack, emptied and at the real time, to set up what a test is not about. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    await resetStack();
    await provide(localServer());
    await untilQuiet(localServer());
  },

  /** Opens a path on a new phone, signed in as `actor` unless that is null. */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async (actor, path = '/', options = {}) => {
      const context = await newPhone(browser, actor, options);
      contexts.push(context);
      context.on('weberror', (failure) =>
        crashes.push(failure.error().message),
      );
      await context.addInitScript(deferServiceWorker);
      await context.addInitScript(hideFalseReconnects);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).last().click();

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const sees = (page, text) =>
  expect(shown(page, text).first()).toBeVisible();

/** Keeps the next Undo from running out of its seven seconds. The returned function taps it. */
export async function holdUndo(page) {
  const release = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms, ...rest) =>
      ms === 7000 ? 0 : setTimeout(run, ms, ...rest);
    return () => void (window.setTimeout = setTimeout);
  });
  return async () => {
    await tap(page, 'Undo');
    await release.evaluate((run) => run());
  };
}

const ask = async (path) => (await fetch(tryOutUrl + path)).json();

export const mailsTo = (email) => ask(`/mails?to=${encodeURIComponent(email)}`);

export const pushesTo = (uid) => ask(`/pushes?userId=${uid}`);

/** Airplane mode. The page can still be reloaded, as the app can be restarted. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await sees(page, 'You are offline');
}

export async function goOnline(page) {
  for (const tab of page.context().pages())
    await tab.evaluate(() => (window.mayReconnect = true));
  await page.context().setOffline(false);
}

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const CONTROLS =
  'button, a, input:not([type=file]), textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

// A browser has no system text size, so this scales the text styles as a phone would.
export function scaleText(scale) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
}

/** For a design review: `PICTURES=1` saves each screen, and `EVERY_LOOK=1` also at 430 wide and in large text. */
async function savePictures(page, name) {
  if (process.env.PICTURES || process.env.EVERY_LOOK)
    await page.screenshot({ path: `.local/screens/${name}.png` });
  if (!process.env.EVERY_LOOK) return;
  const phone = page.viewportSize();
  await page.setViewportSize({ width: 430, height: 900 });
  await page.screenshot({ path: `.local/screens/wide/${name}.png` });
  await page.setViewportSize(phone);
  await page.evaluate(scaleText, 1.5);
  await page.screenshot({ path: `.local/screens/large-text/${name}.png` });
  await page.evaluate(scaleText, 1 / 1.5);
}

/** Runs in the page. */
async function findFaults() {
  const { axe } = window;
  await document.fonts.ready;
  const lesserRules = axe
    .getRules()
    .map(({ ruleId }) => axe.utils.getRule(ruleId))
    .filter(({ impact }) => impact === 'minor' || impact === 'moderate');
  const { violations } = await axe.run({
    rules: Object.fromEntries(
      lesserRules.map(({ id }) => [id, { enabled: false }]),
    ),
    resultTypes: ['violations'],
    selectors: false,
  });
  return {
    axe: violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
    ),
    'icons left out of the build': [...document.querySelectorAll('[data-icon]')]
      .filter((icon) => getComputedStyle(icon, '::before').content === 'none')
      .map((icon) => icon.dataset.icon),
  };
}

/** Runs in the page. */
const wrongSized = (controls) =>
  controls
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return (
        control.checkVisibility() &&
        (Math.min(width, height) < 43.5 || width > innerWidth)
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);

/** Checks a screen's access, icons, target sizes and overflow. */
export async function inspect(page, name) {
  // A list sizes its rows in script, some frames after its own size has changed.
  await expect
    .configure({ soft: true })
    .poll(
      () => page.locator(CONTROLS).evaluateAll(wrongSized),
      `controls too small or too wide on ${name}`,
    )
    .toEqual([]);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const faults = await page.evaluate(findFaults);
  await savePictures(page, name);
  for (const [kind, found] of Object.entries(faults))
    expect.soft(found, `${kind} on ${name}`).toEqual([]);
}
