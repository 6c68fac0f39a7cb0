import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';
import { missingSystemPrograms } from './scripts/tasks/test-programs.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  testIgnore: missingSystemPrograms().length > 0 ? '**/*.system.spec.ts' : [],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests mostly wait for sound, so two fit even on two cores.
  workers: 2,
  // Real sound on a shared machine can miss a deadline. The report still names such a test as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
