import { setUpBusyGroup } from '../support/busyGroup';
import { everyScreen } from '../support/everyScreen';
import {
  advanceClock,
  expect,
  goOffline,
  inspect,
  scaleText,
  sees,
  shown,
  test,
} from './phones';

const VIEWPORTS = {
  wide: { width: 430, height: 900 },
  laptop: { width: 1280, height: 720 },
};
// Each part is a test, so that the workers share the screens.
const PARTS = 2;
// Pictures and the answers of functions are never saved. These screens say so, and show the rest.
const PARTLY_SAVED = {
  Search: /^Search$/,
  Guide: /Guide picks/,
  Join: /Join a group/,
  PaymentDetails: /GCash number/,
};
const NOT_SAVED = /^We will load .* as soon as you are back online/;

const setUp = (server) =>
  setUpBusyGroup(
    { ...server, advance: advanceClock },
    { members: 5, lines: 4, pastDinners: 1 },
  );

const hasLoaded = (page) =>
  expect(
    page.getByRole('progressbar', { name: /Loading|Opening/ }),
  ).toHaveCount(0);

async function inspectEachLook(page, name) {
  const phone = page.viewportSize();
  for (const [look, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await inspect(page, `${look}/${name}`);
  }
  await page.setViewportSize(phone);
  await page.evaluate(scaleText, 1.5);
  await inspect(page, `large-text/${name}`);
}

for (let part = 0; part < PARTS; part++) {
  test(`every screen holds up wide and in large text, and is there offline: part ${part + 1}`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const ids = await setUp(server);
    const screens = Object.entries(everyScreen(ids)).filter(
      (_, index) => index % PARTS === part,
    );
    const page = await openPhone(ids, 'about:blank');
    for (const [name, [path, words]] of screens) {
      await page.goto(path);
      await sees(page, words);
      await hasLoaded(page);
      await inspectEachLook(page, name);
    }

    await goOffline(page);
    for (const [name, [path, words]] of screens) {
      await page.goto(path);
      const rest = PARTLY_SAVED[name];
      await expect.soft(shown(page, rest ?? words).first(), name).toBeVisible();
      await hasLoaded(page);
      await expect.soft(shown(page, NOT_SAVED), name).toHaveCount(rest ? 1 : 0);
      await inspect(page, `offline/${name}`);
    }
  });
}

test('offline, a screen that was never opened shows what Home saved, or names what it lacks', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const ids = await setUp(server);
  const page = await openPhone(ids);
  await sees(page, 'Birthday salu-salo');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/^(?=.*Silantro)(?=.*Dinner 2)/);
  await goOffline(page);
  for (const [name, [path, whole]] of Object.entries(everyScreen(ids))) {
    // Of a final bill, Home holds my debt alone.
    const words = ['BillFinal', 'Settle'].includes(name)
      ? 'You owe Ben'
      : whole;
    await page.goto(path);
    await expect
      .soft(shown(page, words).or(shown(page, NOT_SAVED)).first(), name)
      .toBeVisible();
    await hasLoaded(page);
    if ((await shown(page, NOT_SAVED).count()) > 0)
      await inspect(page, `not-saved/${name}`);
  }
});
