import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { claimsOf } from '@/dev/logins';
import { LOOPBACK, ports } from '@/dev/stack/place';
import { billDoc } from '@/lib/bills/refs';
import { FIRST_VIEW_FILE } from '@/lib/links/firstView';
import { createActor } from '../support/actors';
import { setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { drawReceipt } from '../support/receipts';
import { createTestServer } from '../support/testServer';
import { assertHoldsOnlyTheApp } from './bundleSources';
import { EXAMPLE_SETTINGS } from './exampleSettings';

const run = async (command, cwd, env) =>
  (await promisify(exec)(command, { cwd, env: { ...process.env, ...env } }))
    .stdout;

test('the built functions package', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'salusalo-'));
  t.after(() => rm(folder, { recursive: true }));
  await run('npm run -s build', '.', EXAMPLE_SETTINGS);
  await cp('dist/functions', folder, { recursive: true });
  // It holds the example settings, so nobody should come across it and deploy it.
  await rm('dist/functions', { recursive: true });

  await t.test(
    'has a web app with nothing from dev/, test/ or the server',
    () => assertHoldsOnlyTheApp('dist/source-maps', 'web'),
  );

  await t.test(
    'keeps nothing where `firebase deploy` would leave it out, and no whole font',
    async () => {
      const files = await readdir(join(folder, 'web'), { recursive: true });
      assert.deepEqual(
        files.filter((file) => /node_modules|\.ttf$/.test(file)),
        [],
      );
      assert.ok(files.includes(FIRST_VIEW_FILE));
    },
  );

  await t.test('holds nothing from dev/, test/ or the app', async () => {
    // esbuild heads each source with its path.
    const sources = (await readFile(join(folder, 'index.js'), 'utf8')).matchAll(
      /^\/\/ (\w+)\/\S+\.(?:ts|json)$/gm,
    );
    const folders = new Set([...sources].map(([, top]) => top));
    folders.delete('data');
    assert.deepEqual([...folders].sort(), ['functions', 'lib']);
  });

  const server = createTestServer(t);
  const ana = await createActor(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid],
  });
  const items = [
    { label: 'Sisig', qty: 1, total: 380_00 },
    { label: 'Garlic Rice', qty: 3, total: 180_00 },
  ];
  await writeFile(join(folder, 'receipt.jpg'), await drawReceipt({ items }));
  await cp('test/release/runPackage.cjs', join(folder, 'run.cjs'));
  await run('npm ci --prefer-offline --no-audit', folder);
  const output = await run(`node run.cjs ${ana.uid}`, folder, {
    CLAIMS: JSON.stringify(claimsOf(ana.uid)),
    GCLOUD_PROJECT: server.projectId,
    // Deployed, these come from Secret Manager. Nothing here uses them.
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    APPLE_PRIVATE_KEY: 'unused',
  });
  const report = JSON.parse(output.split('\n').at(-1));

  await t.test(
    'loads outside the checkout, with no native module at a cold start',
    () => {
      assert.deepEqual(report.names.slice(0, 5), [
        'api',
        'search',
        'scan',
        'web',
        'sweep',
      ]);
      assert.deepEqual(report.loadedAtStart, []);
    },
  );

  await t.test('reads a receipt', async () => {
    await ana.send('applyScan', { billId, scanId: report.scan.scanId });
    const { lines } = await server.store.get(billDoc(billId));
    assert.deepEqual(
      lines.map(({ label, qty, total }) => ({ label, qty, total })),
      items,
    );
  });

  await t.test(
    'serves the web app, compressed and cached, with its settings',
    () => {
      assert.deepEqual(report.script, {
        encoding: 'br',
        caching: 'public, max-age=31536000, immutable',
        hasSettings: true,
      });
      assert.deepEqual(report.appLinks[0].target.sha256_cert_fingerprints, [
        'AA:BB',
        'CC:DD',
      ]);
    },
  );
});
