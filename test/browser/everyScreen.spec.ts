import { setUpBusyGroup } from '../support/busyGroup';
import { everyScreen } from '../support/everyScreen';
import {
  advanceClock,
  expect,
  goOffline,
  inspect,
  sees,
  shown,
  test,
} from './phones';

const LOOKS = {
  wide: { viewport: { width: 430, height: 900 } },
  laptop: { viewport: { width: 1280, height: 720 } },
  'large-text': { textScale: 1.5 },
};

// A browser has no system text size, so this scales the text styles as a phone would.
function scaleText(scale) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
}

const setUp = (server) =>
  setUpBusyGroup(
    { ...server, advance: advanceClock },
    { members: 5, lines: 4, pastDinners: 1 },
  );

const hasLoaded = (page) =>
  expect(
    page.getByRole('progressbar', { name: /Loading|Opening/ }),
  ).toHaveCount(0);

for (const [look, { textScale = 1, ...options }] of Object.entries(LOOKS)) {
  test(`every screen holds up: ${look}`, async ({ server, openPhone }) => {
    test.slow();
    const ids = await setUp(server);
    const page = await openPhone(ids, '/', options);
    for (const [name, [path, words]] of Object.entries(everyScreen(ids))) {
      await page.goto(path);
      await sees(page, words);
      await hasLoaded(page);
      await page.evaluate(scaleText, textScale);
      await inspect(page, `${look}/${name}`);
    }
  });
}

test('offline, every screen shows what is saved or says that it needs a connection', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const ids = await setUp(server);
  const page = await openPhone(ids);
  await sees(page, 'Birthday salu-salo');
  await goOffline(page);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Silantro');
  for (const [name, [path, words]] of Object.entries(everyScreen(ids))) {
    await page.goto(path);
    await expect
      .soft(
        shown(page, words)
          .or(shown(page, /connection|back online/))
          .first(),
        name,
      )
      .toBeVisible();
    await hasLoaded(page);
    await inspect(page, `offline/${name}`);
  }
});
