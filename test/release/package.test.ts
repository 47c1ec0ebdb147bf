import { idTokenOf } from '@/dev/logins';
import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { exec, fork } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { LOOPBACK, ports } from '@/dev/stack/place';
import firebaseJson from '@/firebase.json';
import { billDoc } from '@/lib/bills/refs';
import { FIRST_VIEW_ID } from '@/lib/links/firstView';
import { invitePath } from '@/lib/paths';
import { createActor } from '../support/actors';
import { setUpBill } from '../support/bills';
import { launchOptions } from '../support/chromium';
import { setUpGroup } from '../support/groups';
import { drawReceipt } from '../support/receipts';
import { createTestServer } from '../support/testServer';
import { assertHoldsOnlyTheApp } from './bundleSources';
import { EXAMPLE_SETTINGS, FINGERPRINTS } from './exampleSettings';
import { packFunctions } from './pack';
import { assertIconsDrawn, untilWorkerInstalled, visit } from './visit';

const run = (command, cwd, env) =>
  promisify(exec)(command, { cwd, env: { ...process.env, ...env } });

async function servePackage(t, folder, projectId) {
  await run('npm ci --prefer-offline --no-audit', folder);
  await cp('test/release/servePackage.cjs', join(folder, 'serve.cjs'));
  const child = fork('serve.cjs', {
    cwd: folder,
    execArgv: [],
    stdio: ['ignore', 2, 2, 'ipc'],
    env: {
      ...process.env,
      GCLOUD_PROJECT: projectId,
      // Deployed, these come from Secret Manager. Nothing here uses them.
      SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
      APPLE_PRIVATE_KEY: 'unused',
    },
  });
  t.after(() => child.kill());
  const [report] = await Promise.race([
    once(child, 'message'),
    once(child, 'exit').then(() => assert.fail('The package did not load.')),
  ]);
  return report;
}

test('the package that `firebase deploy` uploads', async (t) => {
  const server = createTestServer(t);
  const { projectId } = server;
  const folder = await mkdtemp(join(tmpdir(), 'salusalo-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const command of firebaseJson.functions.predeploy)
    await run(command, '.', {
      ...EXAMPLE_SETTINGS,
      SALUSALO_PROJECT_ID: projectId,
    });
  const leftOut = await packFunctions(folder);
  // It holds the example settings, so nobody should come across it and deploy it.
  await rm(firebaseJson.functions.source, { recursive: true });

  await t.test('has everything that was built', () =>
    assert.deepEqual(leftOut, []),
  );

  await t.test(
    'has a web app with nothing from dev/, test/ or the server, and no whole font',
    async () => {
      assertHoldsOnlyTheApp('dist/source-maps', 'web');
      const files = await readdir(join(folder, 'web'), { recursive: true });
      assert.deepEqual(
        files.filter((file) => file.endsWith('.ttf')),
        [],
      );
    },
  );

  await t.test(
    'has functions with nothing from dev/, test/ or the app',
    async () => {
      // esbuild heads each source with its path.
      const sources = (
        await readFile(join(folder, 'index.js'), 'utf8')
      ).matchAll(/^\/\/ (\w+)\/\S+\.(?:ts|json)$/gm);
      const folders = new Set([...sources].map(([, top]) => top));
      folders.delete('data');
      assert.deepEqual([...folders].sort(), ['functions', 'lib']);
    },
  );

  const ana = await createActor(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid],
  });
  const { url, names, loadedAtStart } = await servePackage(
    t,
    folder,
    projectId,
  );

  await t.test(
    'loads outside the checkout, with no native module at a cold start',
    () => {
      for (const name of 'api search scan web sweep vetSignUp vetSignIn'.split(
        ' ',
      ))
        assert.ok(names.includes(name), name);
      assert.deepEqual(loadedAtStart, []);
    },
  );

  await t.test('reads a receipt', async () => {
    const items = [
      { label: 'Sisig', qty: 1, total: 380_00 },
      { label: 'Garlic Rice', qty: 3, total: 180_00 },
    ];
    const photos = [(await drawReceipt({ items })).toString('base64')];
    const response = await fetch(`${url}/functions/scan`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${idTokenOf(projectId, ana.uid)}`,
      },
      body: JSON.stringify({
        data: { name: 'scanReceipt', requestId: 'a', input: { photos } },
      }),
    });
    const { result, error } = await response.json();
    assert.ifError(error);
    await ana.send('applyScan', { billId, scanId: result.scanId });
    const { lines } = await server.store.get(billDoc(billId));
    assert.deepEqual(
      lines.map(({ label, qty, total }) => ({ label, qty, total })),
      items,
    );
  });

  await t.test(
    'serves the web app, compressed and cached, with its settings',
    async () => {
      const get = (path) =>
        fetch(url + path, { headers: { 'Accept-Encoding': 'br' } });
      const page = await (await get('/profile')).text();
      const script = await get(page.match(/src="([^"]*\/index-[^"]+)"/)[1]);
      assert.equal(script.headers.get('content-encoding'), 'br');
      assert.match(script.headers.get('cache-control'), /immutable/);
      // Earlier builds, with other settings, used the same cache.
      assert.ok((await script.text()).includes(`${projectId}.firebaseapp.com`));
      const [{ target }] = await (
        await get('/.well-known/assetlinks.json')
      ).json();
      assert.deepEqual(target.sha256_cert_fingerprints, FINGERPRINTS);
      const card = await (await get('/card.png')).blob();
      assert.equal(card.type, 'image/png');
    },
  );

  const browser = await chromium.launch(launchOptions());
  t.after(() => browser.close());

  const openHome = () =>
    visit(browser, { url, projectId, uid: ana.uid }, async (page) => {
      await page.goto('/');
      await page.getByText('Team dinner').first().waitFor();
      await assertIconsDrawn(page);
      await untilWorkerInstalled(page);
      await page.screenshot({ path: '.local/screens/release.png' });
    });

  await t.test(
    'opens Home with no failed request, draws its icons and installs its service worker',
    openHome,
  );

  await t.test('draws a link’s page, which answers a tap', async () => {
    const { token } = await ana.send('getBillLink', { billId });
    await visit(browser, { url, projectId }, async (page) => {
      const response = await page.goto(invitePath(token));
      assert.match(await response.text(), />Sisig</);
      // Until the app takes over from the server's drawing, the page holds each line twice.
      await page.locator(`#${FIRST_VIEW_ID}`).waitFor({ state: 'detached' });
      await page.getByText('Sisig').click();
      await page.getByRole('textbox').waitFor();
    });
  });

  // Last, since they spoil the package. Each takes a file that is asked for earlier than the one before.
  for (const [what, name] of [
    ['a script that only the service worker asks for', /\/groupCsv-\w+\.js/],
    ['the icons', /\/icons\.\w+\.css/],
  ])
    await t.test(`fails the browser’s check without ${what}`, async () => {
      const web = join(folder, 'web');
      for (const file of await readdir(web, { recursive: true }))
        if (name.test(file.replaceAll('\\', '/'))) await rm(join(web, file));
      await assert.rejects(openHome, name);
    });
});
