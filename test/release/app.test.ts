import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { expo } from '@/scripts/build/exportWeb';
import { assertHoldsOnlyTheApp } from './bundleSources';
import { EXAMPLE_SETTINGS, NO_SETTINGS } from './exampleSettings';

const npmRun = (script, settings) =>
  spawnSync(`npm run -s ${script}`, {
    shell: true,
    encoding: 'utf8',
    env: { ...process.env, ...settings },
  });

test('the configuration check names what is missing or malformed', () => {
  const { status, stderr } = npmRun('check-config', {
    ...EXAMPLE_SETTINGS,
    SALUSALO_PROJECT_ID: '',
    SALUSALO_PUBLIC_URL: 'http://127.0.0.1:4700',
    SALUSALO_APPLE_KEY_ID: '',
  });
  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/SALUSALO_\w+/g), [
    'SALUSALO_PROJECT_ID',
    'SALUSALO_PUBLIC_URL',
    'SALUSALO_APPLE_KEY_ID',
  ]);
  assert.equal(npmRun('check-config', EXAMPLE_SETTINGS).status, 0);
});

test('a production build with no settings fails', async () => {
  const { status, stderr } = npmRun('build', NO_SETTINGS);
  assert.equal(status, 1);
  assert.match(stderr, /SALUSALO_PROJECT_ID is missing/);
  await assert.rejects(
    expo(
      '.',
      ['export', '--platform', 'ios', '--output-dir', '.local/release'],
      NO_SETTINGS,
    ),
    /SALUSALO_PROJECT_ID is missing/,
  );
});

test('the phone bundles build', async (t) => {
  const folder = '.local/release';
  // A phone's release is compiled to bytecode, and is not minified either.
  await expo(
    '.',
    `export -p ios -p android --source-maps --no-bytecode --no-minify --output-dir ${folder}`.split(
      ' ',
    ),
    EXAMPLE_SETTINGS,
  );
  for (const platform of ['ios', 'android'])
    await t.test(
      `${platform}, with nothing from dev/, test/ or the server`,
      () =>
        assertHoldsOnlyTheApp(
          `${folder}/_expo/static/js/${platform}`,
          platform,
        ),
    );
});

test('the phone apps ask only for the permissions that they use', async () => {
  const config = JSON.parse(
    await expo(
      '.',
      ['config', '--type', 'introspect', '--json'],
      EXAMPLE_SETTINGS,
    ),
  );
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
