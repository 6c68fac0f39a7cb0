import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { ensureServerBundle } from '../launch/builds.js';
import { tool } from '../launch/dependencies.js';
import { APP, ROOT } from '../launch/paths.js';
import { exitCodeOf, LaunchError } from '../launch/processes.js';

/** @typedef {{ command: string[], cwd: string, env: NodeJS.ProcessEnv }} Step */
/** @typedef {{ backend?: Step, app: Step }} PhonePlan */

/**
 * @param {'android' | 'ios'} platform
 * @param {string[]} args For `expo run`, such as `--device`.
 * @param {NodeJS.ProcessEnv} env
 * @returns {PhonePlan} With no backend of its own if the app is pointed at another.
 */
export function planPhoneRun(platform, args, env) {
  const app = {
    command: [...tool('expo'), `run:${platform}`, ...args],
    cwd: APP,
    env: { EXPO_NO_TELEMETRY: '1' },
  };
  if (env.EXPO_PUBLIC_API_URL) return { app };
  // A development build looks for the backend on this port of the machine that serves its code.
  const backend = {
    command: [process.execPath, join(ROOT, 'bin/greek-radio.js'), 'serve'],
    cwd: ROOT,
    env: { HOST: '0.0.0.0', PORT: '8080' },
  };
  return { backend, app };
}

/**
 * @param {Step} step
 * @returns {Promise<void>} Once it listens, which is when it first prints. It ends when we do.
 */
async function startBackend({ command: [program = '', ...args], cwd, env }) {
  const backend = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => backend.kill());
  const [greeting] = await Promise.race([once(backend.stdout, 'data'), once(backend, 'exit')]);
  if (!Buffer.isBuffer(greeting)) throw new LaunchError('The backend did not start; see above.');
  console.log(`The backend is open to your network on port ${env.PORT}.`);
  backend.stdout.destroy();
  backend.unref();
}

/**
 * @param {PhonePlan} plan
 * @returns {Promise<number>} Expo's exit code.
 */
export async function runPhonePlan({ backend, app }) {
  if (backend) {
    await ensureServerBundle();
    await startBackend(backend);
  }
  return exitCodeOf(app.command, app);
}
