import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parse } from 'dotenv';
import { expo } from '@/scripts/build/exportWeb';
import { readSettings } from '@/scripts/settings';
import { EXAMPLE_SETTINGS, FINGERPRINTS, NO_SETTINGS } from './exampleSettings';

const root = process.cwd();
const folder = mkdtempSync(join(tmpdir(), 'salusalo-'));
after(() => rmSync(folder, { recursive: true }));
for (const name of Object.keys(EXAMPLE_SETTINGS)) delete process.env[name];

const npmRun = (script, settings) =>
  spawnSync(`npm run -s ${script}`, {
    shell: true,
    encoding: 'utf8',
    env: { ...process.env, ...settings },
  });

const linesOf = (changes) =>
  Object.entries({ ...EXAMPLE_SETTINGS, ...changes }).map((pair) =>
    pair.join('='),
  );

function readEnvFile(text) {
  writeFileSync(join(folder, '.env'), text);
  process.chdir(folder);
  try {
    return readSettings();
  } finally {
    process.chdir(root);
  }
}

test('.env means the same however it was typed or saved', () => {
  const lines = linesOf();
  const expected = Object.fromEntries(
    lines.map((line) => line.replace('SALUSALO_', '').split('=')),
  );
  const forms = {
    clean: lines.join('\n'),
    'a byte-order mark': `\uFEFF${lines.join('\r\n')}\r\n`,
    'lines of spaces': lines.join('\n  \t\n'),
    'indents and comments': lines.join(' # ours\n  # SALUSALO_APP_ID=old\n  '),
    'shell style': lines
      .map((line) => line.replace(/(.*)=(.*)/, 'export $1 = "$2" '))
      .join('\n'),
    'pasted values': linesOf({
      SALUSALO_PUBLIC_URL: 'https://Eat.Example.com/',
      SALUSALO_ANDROID_CERT_FINGERPRINTS: `${FINGERPRINTS.join(', ').toLowerCase()},`,
    }).join('\n'),
  };
  for (const [form, text] of Object.entries(forms))
    assert.deepEqual(readEnvFile(text), expected, form);
  assert.deepEqual(parse(readFileSync('.env.example')), NO_SETTINGS);
});

test('the configuration check names what is missing or malformed', () => {
  const wrong = {
    SALUSALO_PROJECT_ID: '',
    SALUSALO_PUBLIC_URL: 'http://127.0.0.1:4700',
    SALUSALO_APP_ID: 'com.example.salu_salo',
    SALUSALO_ANDROID_CERT_FINGERPRINTS: Array(20).fill('AB').join(':'),
    SALUSALO_APPLE_KEY_ID: '',
  };
  const { status, stderr } = npmRun('check-config', {
    ...EXAMPLE_SETTINGS,
    ...wrong,
  });
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/SALUSALO_\w+/g), Object.keys(wrong));
  assert.equal(npmRun('check-config', EXAMPLE_SETTINGS).status, 0);
});

test('a production build with no settings fails', async () => {
  const { status, stderr } = npmRun('build', NO_SETTINGS);
  assert.equal(status, 1);
  assert.match(stderr, /SALUSALO_PROJECT_ID is missing/);
  await assert.rejects(
    expo('.', ['config'], NO_SETTINGS),
    /SALUSALO_PROJECT_ID is missing/,
  );
});

test('previewing a catalogue needs no project, and importing one asks for it', () => {
  const file = join(folder, 'places.json');
  const tags = { amenity: 'restaurant', name: 'Kusina ni Lola' };
  const elements = [{ type: 'node', id: 1, lat: 14.5654, lon: 121.0305, tags }];
  writeFileSync(file, `\uFEFF${JSON.stringify({ elements })}`);
  const preview = npmRun(`catalogue -- preview "${file}"`, NO_SETTINGS);
  assert.equal(JSON.parse(preview.stdout).name, tags.name);
  const imported = npmRun(`catalogue -- import "${file}"`, NO_SETTINGS);
  assert.equal(imported.status, 1);
  assert.match(imported.stderr, /^Set SALUSALO_PROJECT_ID/m);
});

test('the deployment guide covers each setting, and what the stores and Gmail ask for', () => {
  const guide = readFileSync('docs/deploy.md', 'utf8');
  const needed = [
    ...Object.keys(EXAMPLE_SETTINGS).map((name) =>
      name.replace('SALUSALO_', ''),
    ),
    'ordinary Google account',
    'Hide My Email',
    'DMARC',
  ];
  assert.deepEqual(
    needed.filter((words) => !guide.includes(words)),
    [],
  );
});
