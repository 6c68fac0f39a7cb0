import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';
import { missingSystemPrograms } from './scripts/tasks/test-programs.js';

const PLAYBACK = ['**/playback*.spec.ts', '**/icecast.system.spec.ts'];
const cannotRun = missingSystemPrograms().length > 0 ? ['**/*.system.spec.ts'] : [];

export default defineConfig({
  testDir: 'e2e',
  projects: [
    // A race in playback is the product's fault, so a retry would hide it.
    { name: 'playback', testMatch: PLAYBACK, testIgnore: cannotRun, retries: 0 },
    {
      name: 'screens',
      testMatch: '**/*.spec.ts',
      testIgnore: [...PLAYBACK, ...cannotRun],
      // A shared machine can miss a deadline. The report still names such a test as flaky.
      retries: process.env.CI ? 1 : 0,
    },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests mostly wait for sound, so two fit even on two cores.
  workers: 2,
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
