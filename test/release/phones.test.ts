import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { version } from '@/package.json';
import { expo } from '@/scripts/build/exportWeb';
import { assertHoldsOnlyTheApp } from './bundleSources';
import { EXAMPLE_SETTINGS } from './exampleSettings';

// React Native's own compiler. It is not published for Linux on Arm.
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];
const BYTECODE_MAGIC = 'c61fbc03c103191f';

async function assertCompiles(folder) {
  const bundle = (await readdir(folder)).find((file) => file.endsWith('.js'));
  // Optimizing takes seven times as long.
  await promisify(execFile)(
    require.resolve(`hermes-compiler/hermesc/${HERMESC}`),
    ['-w', '-O0', '-emit-binary', '-out', 'index.hbc', bundle],
    { cwd: folder },
  );
  const bytecode = await readFile(join(folder, 'index.hbc'));
  assert.equal(bytecode.toString('hex', 0, 8), BYTECODE_MAGIC);
}

test('the phone bundles build', async (t) => {
  const output = '.local/release';
  // Each further worker would warm up a Babel of its own.
  await expo(
    '.',
    `export -p ios -p android --source-maps --no-bytecode --no-minify --max-workers 1 --output-dir ${output}`.split(
      ' ',
    ),
    EXAMPLE_SETTINGS,
  );
  for (const platform of ['ios', 'android']) {
    const folder = `${output}/_expo/static/js/${platform}`;
    await t.test(
      `${platform}, with nothing from dev/, test/ or the server`,
      () => assertHoldsOnlyTheApp(folder, platform),
    );
    if (HERMESC)
      await t.test(`${platform}, to Hermes bytecode`, () =>
        assertCompiles(folder),
      );
    else
      t.diagnostic(
        `${platform} was not compiled: this computer has no hermesc.`,
      );
  }
});

let introspected;

/** The app's config, with the Info.plist and the manifest that its plugins would write. */
const introspect = () =>
  (introspected ??= expo(
    '.',
    ['config', '--type', 'introspect', '--json'],
    EXAMPLE_SETTINGS,
  ).then(JSON.parse));

test('the iOS app uses scenes, and both apps are numbered from the version', async () => {
  const config = await introspect();
  const { infoPlist } = config._internal.modResults.ios;
  assert.match(
    JSON.stringify(infoPlist.UIApplicationSceneManifest),
    /ExpoAppSceneDelegate/,
  );
  const [major, minor, patch] = version.split('.').map(Number);
  const build = major * 1e6 + minor * 1e3 + patch;
  assert.ok(Number.isInteger(build));
  assert.equal(infoPlist.CFBundleShortVersionString, version);
  assert.equal(infoPlist.CFBundleVersion, String(build));
  assert.equal(config.android.versionCode, build);
});

test('the phone apps ask only for the permissions that they use', async () => {
  const config = await introspect();
  const { ios, android } = config._internal.modResults;

  // The dev client's own build phase strips this one from a release.
  const { NSLocalNetworkUsageDescription: _devOnly, ...infoPlist } =
    ios.infoPlist;
  const asked = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(asked.sort(), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for, but Apple refuses an upload without it.
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) assert.match(ios.infoPlist[key], /^Salusalo /);
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
    'applinks:eat.example.com',
  ]);
  assert.deepEqual(ios.entitlements['com.apple.developer.applesignin'], [
    'Default',
  ]);

  const unlinked =
    config.ios.privacyManifests.NSPrivacyCollectedDataTypes.filter(
      (type) => !type.NSPrivacyCollectedDataTypeLinked,
    );
  assert.deepEqual(
    unlinked.map((type) => type.NSPrivacyCollectedDataType),
    ['NSPrivacyCollectedDataTypeProductInteraction'],
  );

  const granted = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  assert.deepEqual(
    granted.map(({ $ }) => $['android:name'].split('.').at(-1)).sort(),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ],
  );
});
