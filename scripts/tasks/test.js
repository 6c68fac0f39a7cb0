import { globSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ensureServerBundle, ensureWebBuild } from '../launch/builds.js';
import { tool } from '../launch/dependencies.js';
import { exportApp } from '../launch/expo.js';
import { APP, CACHE, ROOT } from '../launch/paths.js';
import { LaunchError, runStep } from '../launch/processes.js';
import { ensureChromium, missingSystemPrograms } from './test-programs.js';

const IN_CI = Boolean(process.env.CI);
const PHONES = ['android', 'ios'];
const SUITES = '{api,bench,cli,domain,scripts,standin}/test/**/*.test.ts';

/** @param {boolean} withSystemTests */
async function runNodeTests(withSystemTests) {
  const files = globSync(SUITES, { cwd: ROOT })
    .filter((file) => withSystemTests || !file.endsWith('.system.test.ts'))
    .sort();
  await runStep('Testing the domain, the backend and the tools', [
    ...[process.execPath, '--import', 'tsx', '--test', '--test-concurrency=2'],
    ...['--test-reporter=spec', '--test-timeout=300000', ...files],
  ]);
}

/** Catches imports that only the browser accepts. It needs neither platform's tools. */
async function exportForPhones() {
  const output = join(CACHE, 'phone-export');
  rmSync(output, { recursive: true, force: true });
  await exportApp('Bundling the app for Android and iOS', {
    platforms: PHONES,
    output,
    env: {
      EXPO_PUBLIC_API_URL: 'https://radio.example',
      EXPO_PUBLIC_TEAM_EMAIL: 'team@radio.example',
    },
  });
  for (const platform of PHONES) {
    const bundles = globSync(`_expo/static/js/${platform}/*.{hbc,js}`, { cwd: output });
    if (!bundles.some((file) => statSync(join(output, file)).size > 0)) {
      throw new LaunchError(`The export made no bundle for ${platform}.`);
    }
  }
}

/**
 * Runs the parts that are named, or all of them, and goes on after a failure.
 * @param {string[]} names
 */
export async function runTests(names) {
  const missing = missingSystemPrograms();
  const lack = `${missing.join(', ')} not found on PATH`;
  if (IN_CI && missing.length > 0) throw new LaunchError(`CI must run the system tests: ${lack}.`);

  /** @type {Record<string, () => Promise<void>>} */
  const parts = {
    format: () => runStep('Checking the formatting', [...tool('prettier'), '--check', '.']),
    lint: () => runStep('Linting', [...tool('eslint'), '--max-warnings=0', '.']),
    async types() {
      await runStep('Type-checking', [...tool('typescript', 'tsc'), '-p', '.']);
      await runStep('Type-checking the app', [...tool('typescript', 'tsc'), '-p', 'app']);
    },
    async node() {
      await ensureServerBundle();
      await ensureWebBuild();
      await runNodeTests(missing.length === 0);
    },
    app() {
      const skipped = missing.length > 0 ? ['--testPathIgnorePatterns=system.test'] : [];
      return runStep('Testing the app as on a phone', [...tool('jest'), ...skipped], { cwd: APP });
    },
    async browser() {
      await ensureChromium();
      await ensureWebBuild();
      await runStep('Testing in a browser', [...tool('@playwright/test', 'playwright'), 'test']);
    },
    phones: exportForPhones,
  };
  const all = Object.keys(parts);
  const unknown = names.find((name) => !all.includes(name));
  if (unknown) throw new LaunchError(`"${unknown}" is not one of: ${all.join(', ')}.`);
  const chosen = names.length > 0 ? names : all.filter((name) => IN_CI || name !== 'phones');

  const failed = [];
  for (const name of chosen) {
    try {
      await parts[name]?.();
    } catch (error) {
      if (!(error instanceof LaunchError)) throw error;
      console.error(error.message);
      failed.push(name);
    }
  }
  if (missing.length > 0) console.log(`\nThe system tests were skipped: ${lack}.`);
  if (failed.length > 0) {
    throw new LaunchError(`\nFailed. To repeat only what failed: npm test -- ${failed.join(' ')}`);
  }
  console.log(`\nPassed: ${chosen.join(', ')}.`);
}
