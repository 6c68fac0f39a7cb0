import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { tool } from './dependencies.js';
import { APP, CACHE } from './paths.js';
import { runStep } from './processes.js';
import { fingerprint } from './staleness.js';

/**
 * Identifies the EXPO_PUBLIC_* settings, which Expo writes into the bundle.
 * @param {NodeJS.ProcessEnv} env
 */
export function publicSettingsKey(env) {
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const envFiles = readdirSync(APP).filter((name) => name.startsWith('.env'));
  return fingerprint(APP, envFiles.sort(), JSON.stringify(settings.sort()));
}

/**
 * Bundles the app, with no network.
 * @param {string} step
 * @param {{ platforms: string[], output: string, env?: NodeJS.ProcessEnv, project?: string }} options
 */
export async function exportApp(step, { platforms, output, env, project = APP }) {
  // Metro's cache, which it keeps in the temporary folder, holds modules with the settings already
  // written in and doesn't notice when they change. So each set of settings gets its own.
  const cache = join(CACHE, 'metro', publicSettingsKey({ ...process.env, ...env }));
  mkdirSync(cache, { recursive: true });
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  await runStep(step, [...tool('expo'), 'export', ...platformFlags, '--output-dir', output], {
    cwd: project,
    env: {
      ...env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'production',
      TMPDIR: cache,
      TEMP: cache,
    },
  });
}
