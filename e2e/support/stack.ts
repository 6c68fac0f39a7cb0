import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBackend, type Backend, type BackendOptions } from '@greek-radio/api/backend';
import { readSettings } from '@greek-radio/api/settings';
import type { Station } from '@greek-radio/domain/models/station';
import {
  startStandins,
  type Standin,
  type StandinOptions,
  type StandinServer,
} from '@greek-radio/standin/standin-server';
import { BUNDLED_DATA, WEB_BUILD } from '../../scripts/launch/paths.js';

export interface StackOptions<Id extends string> {
  /** Stand-ins by id. They are ranked in this order, unless their `station` says otherwise. */
  stations?: Record<Id, StandinOptions>;
  /** Makes the catalogue from the stand-ins' entries, to add to them or replace them. */
  catalogue?(stations: Station[], server: StandinServer): Station[] | Promise<Station[]>;
  /** The backend's settings, such as WATCH_MAX_KBPS. */
  env?: NodeJS.ProcessEnv;
  /** The app's build by default. Null runs the backend as deployed for phones, with no bridge. */
  webRoot?: string | null;
  watchTiming?: BackendOptions['watchTiming'];
}

export interface Stack<Id extends string = string> {
  /** The app and the backend, with no trailing slash. */
  url: string;
  standins: Record<Id, Standin>;
  /** Answers for every station of the world list. */
  worldStandin: Standin;
  dataDir: string;
  log: string[];
  /** An outage: open connections are cut, and new ones refused. */
  stopBackend(): Promise<void>;
  /** Starts it again on the same port, with the same data folder. */
  startBackend(): Promise<void>;
  restartBackend(): Promise<void>;
  close(): Promise<void>;
}

/** A bundled station list with no logos, and with every address replaced by a local one. */
export async function bundledStations(
  list: 'greek' | 'world',
  localUrl: (station: Station) => string,
): Promise<Station[]> {
  const text = await readFile(join(BUNDLED_DATA, `${list}-stations.json`), 'utf8');
  return (JSON.parse(text) as Station[]).map((station) => {
    const url = localUrl(station);
    const alternateStreams = station.alternateStreams?.map((stream) => ({ ...stream, url }));
    return { ...station, streamUrl: url, alternateStreams, logoUrl: undefined };
  });
}

/** Stand-in stations and the real backend, in this process, serving the app's browser build. */
export async function startStack<Id extends string>(
  options: StackOptions<Id> = {},
): Promise<Stack<Id>> {
  const folder = await mkdtemp(join(tmpdir(), 'greek-radio-stack-'));
  const server = await startStandins();
  let backend: Backend | undefined;

  async function stop(): Promise<void> {
    await backend?.close();
    backend = undefined;
  }
  async function close(): Promise<void> {
    await stop();
    await server.close();
    await rm(folder, { recursive: true, force: true });
  }
  async function writeList(name: string, stations: Station[]): Promise<string> {
    await writeFile(join(folder, name), JSON.stringify(stations));
    return join(folder, name);
  }

  try {
    const standins = Object.entries<StandinOptions>(options.stations ?? {}).map(
      ([id, plan], index) =>
        [id, server.add(id, { ...plan, station: { rank: index + 1, ...plan.station } })] as const,
    );
    const entries = standins.map(([, standin]) => standin.station);
    const catalogue = (await options.catalogue?.(entries, server)) ?? entries;
    const worldStandin = server.add('whole-world');
    const env = {
      STATIONS_FILE: await writeList('stations.json', catalogue),
      DATA_DIR: join(folder, 'data'),
      ...options.env,
    };
    const settings = {
      ...readSettings(env, { bundledDataDir: BUNDLED_DATA }),
      port: 0,
      worldStationsFile: await writeList(
        'world.json',
        await bundledStations('world', () => worldStandin.url),
      ),
    };
    const log: string[] = [];
    const start = async (): Promise<Backend> =>
      (backend ??= await startBackend(settings, {
        webRoot: options.webRoot === null ? undefined : (options.webRoot ?? WEB_BUILD),
        log: (line) => log.push(line),
        watchTiming: options.watchTiming,
      }));

    const address = new URL((await start()).url);
    settings.port = Number(address.port);
    return {
      url: address.origin,
      standins: Object.fromEntries(standins) as Record<Id, Standin>,
      worldStandin,
      dataDir: settings.dataDir,
      log,
      stopBackend: stop,
      async startBackend() {
        await start();
      },
      async restartBackend() {
        await stop();
        await start();
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
