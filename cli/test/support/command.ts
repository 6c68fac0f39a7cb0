import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../../scripts/launch/paths.js';

export interface RunningCommand {
  process: ChildProcess;
  /** Resolves with the first match in what it has printed, and rejects if it ends without one. */
  prints(pattern: RegExp): Promise<string>;
  address(): Promise<string>;
  ended: Promise<{ code: number | null; output: string }>;
}

const leftovers: (() => void)[] = [];
process.once('exit', () => leftovers.toReversed().forEach((clean) => clean()));

/** A folder that is removed when the tests end. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'greek-radio-test-'));
  leftovers.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A catalogue of one ranked station, for commands that would otherwise use the real one. */
export function oneStationFile(streamUrl: string): string {
  const file = join(scratchFolder(), 'stations.json');
  const station = { id: 'one', source: 'curated', name: 'Ένα', country: 'GR', genres: [], rank: 1 };
  writeFileSync(file, JSON.stringify([{ ...station, streamUrl }]));
  return file;
}

/** Starts Node outside the checkout: on a free port, with no title watcher and an empty data folder. */
export function runNode(args: string[], env: NodeJS.ProcessEnv = {}): RunningCommand {
  const folder = scratchFolder();
  const child = spawn(process.execPath, args, {
    cwd: folder,
    env: { ...process.env, PORT: '0', WATCH_MAX_KBPS: '0', DATA_DIR: folder, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A group of its own, as in a terminal, so that a test can send it a Ctrl-C.
    detached: true,
  });
  leftovers.push(() => child.kill());
  let output = '';
  const streams = [child.stdout, child.stderr];
  for (const stream of streams) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended: RunningCommand['ended'] = new Promise((resolve) =>
    child.once('close', (code) => resolve({ code, output })),
  );

  const prints = (pattern: RegExp): Promise<string> =>
    new Promise((resolve, reject) => {
      const look = (): void => {
        const match = pattern.exec(output);
        if (match) resolve(match[0]);
      };
      look();
      for (const stream of streams) stream.on('data', look);
      void ended.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output}`)));
    });
  return { process: child, prints, address: () => prints(/(?<= is at )http:\S+(?=\n)/), ended };
}

/** Packs the builds as they are, installs them outside the checkout, and gives the command's path. */
export async function installPackage(): Promise<string> {
  const folder = scratchFolder();
  const npm = (cwd: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)('npm', [...args, '--offline', '--ignore-scripts', '--silent'], { cwd });
  await npm(ROOT, 'pack', '--pack-destination', folder);
  await npm(folder, 'install', '--prefix', folder, '--no-audit', ...readdirSync(folder));
  return join(folder, 'node_modules', '.bin', 'greek-radio');
}
