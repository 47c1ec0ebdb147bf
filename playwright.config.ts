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
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
