import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';
import { ROOT } from './paths.js';

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv }} RunOptions `env` adds to our own. */

const WINDOWS = process.platform === 'win32';
export const STOP_SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);

/** A failure that is told in one message, with no stack. */
export class LaunchError extends Error {}

/**
 * @param {string} name
 * @returns {string | undefined} The program's full path, if it is on PATH.
 */
export function findProgram(name) {
  const files = WINDOWS ? [`${name}.exe`, `${name}.cmd`] : [name];
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => files.map((file) => join(folder, file)))
    .find((path) => existsSync(path));
}

/**
 * Runs a program on our terminal. A signal to stop is passed on to it, and ends us once it is gone.
 * @param {string[]} command
 * @param {RunOptions} [options]
 * @returns {Promise<number>} Its exit code.
 */
export async function exitCodeOf([program = '', ...args], { cwd = ROOT, env } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // On Windows npm is a batch file, which only a shell can start.
    shell: WINDOWS && program === 'npm',
  });
  let stopping = false;
  const passOn = (/** @type {NodeJS.Signals} */ signal) => {
    stopping = true;
    child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  try {
    const [code, signal] = await once(child, 'exit').catch((error) => {
      throw new LaunchError(`Could not start ${program}: ${error.message}`);
    });
    const exitCode = code ?? 128 + constants.signals[/** @type {NodeJS.Signals} */ (signal)];
    if (stopping) process.exit(exitCode);
    return exitCode;
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  }
}

/**
 * Announces a step, runs it, and throws if it fails.
 * @param {string} step Such as "Installing dependencies".
 * @param {string[]} command
 * @param {RunOptions} [options]
 */
export async function runStep(step, command, options) {
  console.error(`${step}…`);
  const code = await exitCodeOf(command, options);
  if (code !== 0) throw new LaunchError(`${step} failed (exit code ${code}); see above.`);
}

/**
 * Runs a script's work and sets the exit code that it returns.
 * @param {() => Promise<number | void>} work
 */
export async function runMain(work) {
  try {
    process.exitCode = (await work()) ?? 0;
  } catch (error) {
    if (!(error instanceof LaunchError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
