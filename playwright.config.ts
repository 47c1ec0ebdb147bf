import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/browser-results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // The tests share one stack, and its clock.
  workers: 1,
  // The Firestore emulator can jam a document when a page closes in the middle of a commit.
  retries: 1,
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
