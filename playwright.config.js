import { defineConfig } from '@playwright/test';
import { launchOptions, TABLET } from './e2e/support/browser.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...TABLET, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'quick', testDir: 'e2e', testMatch: '*.spec.js', testIgnore: 'slow/**' },
    { name: 'slow', testDir: 'e2e/slow', testMatch: '*.spec.js', timeout: 30 * 60_000 },
  ],
});
