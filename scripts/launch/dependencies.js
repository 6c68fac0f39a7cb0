import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths.js';
import { runStep } from './processes.js';

/** @typedef {Record<string, { version?: string, optional?: boolean, extraneous?: boolean }>} LockedPackages */

/**
 * @param {string} lockfile
 * @returns {LockedPackages}
 */
function readPackages(lockfile) {
  try {
    return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
  } catch {
    return {};
  }
}

/**
 * Compares the lockfile with npm's record of what it installed, which npm writes last.
 * @param {string} root
 */
export function areDependenciesCurrent(root) {
  const installed = readPackages(join(root, 'node_modules', '.package-lock.json'));
  const wanted = Object.entries(readPackages(join(root, 'package-lock.json')));
  return wanted
    .filter(([path, { extraneous }]) => path.includes('node_modules/') && !extraneous)
    .every(([path, { version, optional }]) =>
      path in installed ? installed[path]?.version === version : optional,
    );
}

export async function ensureDependencies() {
  if (areDependenciesCurrent(ROOT)) return;
  await runStep('Installing dependencies', [
    ...['npm', 'ci', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'],
    // An outer npm hands down its own settings, and NODE_ENV=production would leave out the build tools.
    ...['--include=dev', '--global=false', '--dry-run=false'],
  ]);
}

/**
 * @param {string} name An installed package.
 * @param {string} [program] Its program, where the name differs.
 * @returns {string[]} The command that runs it on this Node.
 */
export function tool(name, program = name) {
  const folder = join(ROOT, 'node_modules', name);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  return [process.execPath, join(folder, typeof bin === 'string' ? bin : bin[program])];
}
