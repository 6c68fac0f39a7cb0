import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { CACHE, IS_CHECKOUT } from './paths.js';
import { exitCodeOf, findProgram, LaunchError, runStep } from './processes.js';

const OLDEST = '22.13';

/** @param {string} version Such as "20.11.1". */
export function isSupportedNode(version) {
  return version.localeCompare(OLDEST, 'en', { numeric: true }) >= 0;
}

/** @returns {Promise<string>} The path of a Node that is new enough, fetched on first use. */
async function fetchedNode() {
  // An installed package's own folder may not be writable.
  const userCache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  const prefix = join(IS_CHECKOUT ? CACHE : join(userCache, 'greek-radio'), 'node-22');
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  const finished = join(prefix, '.finished');
  if (existsSync(finished) && existsSync(node)) return node;

  const micromamba = findProgram('micromamba');
  if (!micromamba) {
    throw new LaunchError(
      `Greek Radio needs Node ${OLDEST} or later and this is ${process.versions.node}: install a newer Node, or install micromamba and one will be fetched for you.`,
    );
  }
  rmSync(prefix, { recursive: true, force: true });
  await runStep(`Fetching Node 22 into ${prefix}`, [
    micromamba,
    ...['create', '--yes', '--quiet', '--prefix', prefix],
    ...['--override-channels', '--channel', 'conda-forge', `nodejs>=${OLDEST},<23`],
  ]);
  writeFileSync(finished, '');
  return node;
}

/**
 * Does `work` here if this Node is new enough, and otherwise runs the whole script again on one that is.
 * @param {() => Promise<number | void>} work
 * @returns {Promise<number | void>} The exit code.
 */
export async function onSupportedNode(work) {
  if (isSupportedNode(process.versions.node)) return work();
  const node = await fetchedNode();
  return exitCodeOf([node, ...process.argv.slice(1)], {
    cwd: process.cwd(),
    env: { PATH: `${dirname(node)}${delimiter}${process.env.PATH}` },
  });
}
