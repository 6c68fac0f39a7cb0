import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Station } from '@greek-radio/domain/models/station';
import { startStandins, type StandinServer } from '@greek-radio/standin/standin-server';
import { startBackend, type Backend, type BackendOptions } from '../../src/backend';
import { readSettings, type Settings } from '../../src/settings';

export const BUNDLED_DATA = fileURLToPath(new URL('../../../data', import.meta.url));

export async function scratchFolder(t: TestContext): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'greek-radio-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function standinsFor(t: TestContext): Promise<StandinServer> {
  const server = await startStandins();
  t.after(() => server.close());
  return server;
}

export function stationAt(id: string, streamUrl: string, fields: Partial<Station> = {}): Station {
  return { id, source: 'curated', name: id, streamUrl, country: 'GR', genres: [], ...fields };
}

interface TestBackendOptions extends Partial<BackendOptions> {
  env?: NodeJS.ProcessEnv;
  world?: Station[];
}

/** Settings that list only the given stations, with the watcher off unless `env` turns it on. */
export async function settingsIn(
  folder: string,
  stations: Station[],
  { env, world = [] }: TestBackendOptions = {},
): Promise<Settings> {
  const stationsFile = join(folder, 'stations.json');
  const worldStationsFile = join(folder, 'world.json');
  await writeFile(stationsFile, JSON.stringify(stations));
  await writeFile(worldStationsFile, JSON.stringify(world));
  const settings = readSettings(
    { WATCH_MAX_KBPS: '0', ...env },
    { bundledDataDir: BUNDLED_DATA, port: 0, dataDir: folder },
  );
  return { ...settings, stationsFile, worldStationsFile };
}

export async function backendFor(
  t: TestContext,
  stations: Station[],
  options: TestBackendOptions = {},
): Promise<Backend> {
  let backend: Backend | undefined;
  // Registered first, so that the backend closes before its folder is removed.
  t.after(() => backend?.close());
  const settings = await settingsIn(await scratchFolder(t), stations, options);
  backend = await startBackend(settings, { log: () => {}, ...options });
  return backend;
}

/** Waits until `check` gives something truthy. The limit is generous, for busy machines. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<NonNullable<T>> {
  const deadline = Date.now() + 20_000;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Never became true: ${check}`);
    await sleep(20);
  }
}
