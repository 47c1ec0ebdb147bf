import './test/support/ownPorts';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/browser-results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // Each needs a stack of its own: `npm test` starts those, and asks for as many workers.
  workers: 1,
  fullyParallel: true,
  reporter: 'list',
  use: {
    // A test's page is closed before optimizing its code would pay.
    launchOptions: launchOptions(
      '--js-flags=--no-turbofan --no-maglev --initial-old-space-size=256 --single-threaded-gc',
    ),
    actionTimeout: 20_000,
  },
});
