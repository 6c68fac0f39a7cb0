import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * A hash of the names and contents of files, so that a checkout or a copy doesn't change it.
 * @param {string} root
 * @param {string[]} paths Files and folders under `root`; missing ones count as empty.
 * @param {string} [extra] Anything else that the result depends on.
 */
export function fingerprint(root, paths, extra = '') {
  const hash = createHash('sha256').update(extra);
  const add = (/** @type {string} */ path) => {
    const full = join(root, path);
    const stats = statSync(full, { throwIfNoEntry: false });
    if (stats?.isFile()) hash.update(`\0${path}\0`).update(readFileSync(full));
    if (!stats?.isDirectory()) return;
    for (const name of readdirSync(full).sort()) add(`${path}/${name}`);
  };
  paths.forEach(add);
  return hash.digest('hex').slice(0, 16);
}

/**
 * Runs `build` unless `output` was last built, to the end, from the same inputs.
 * @param {string} output
 * @param {string} inputs Their fingerprint.
 * @param {() => Promise<unknown>} build
 */
export async function buildIfStale(output, inputs, build) {
  const stamp = `${output}.stamp`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, inputs);
}
