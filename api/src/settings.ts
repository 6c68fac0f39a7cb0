import { basename, join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export interface Settings {
  port: number;
  host: string;
  stationsFile: string;
  worldStationsFile: string;
  videoLibrary: string;
  dataDir: string;
  watchMaxKbps: number;
  /** How a station's owner can reach the operator. It goes in the watcher's User-Agent. */
  watchContact?: string;
  chart: 'airplay' | 'views';
}

export interface SettingDefaults {
  /** The package's `data/` folder. */
  bundledDataDir: string;
  port?: number;
  dataDir?: string;
}

const wholeNumber = (max: number): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(max));
const hostName = z.union([z.ipv4(), z.ipv6(), z.hostname()]);
const libraryFolder = z.string().refine((path) => basename(path) !== 'videos.json');
// Visible ASCII, and nothing that would end a header's comment.
const contact = z
  .string()
  .regex(/^[!-'*-[\]-~]{1,200}$/)
  .pipe(z.union([z.email(), z.url({ protocol: /^(https?|mailto)$/ })]));
const chartOrder = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['airplay', 'views']));

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv, defaults: SettingDefaults): Settings {
  const given = (name: string): string | undefined => env[name]?.trim() || undefined;
  const path = (name: string, fallback: string): string => resolve(given(name) ?? fallback);
  const bundled = (name: string): string => join(defaults.bundledDataDir, name);

  function checked<T>(name: string, schema: z.ZodType<T>, expected: string): T | undefined {
    const value = given(name);
    if (value === undefined) return undefined;
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new OperatorError(`${name} must be ${expected}, not ${JSON.stringify(value)}.`);
  }

  return {
    port: checked('PORT', wholeNumber(65_535), 'a number from 0 to 65535') ?? defaults.port ?? 8080,
    host: checked('HOST', hostName, 'an IP address or a host name, with no port') ?? '127.0.0.1',
    stationsFile: path('STATIONS_FILE', bundled('greek-stations.json')),
    worldStationsFile: bundled('world-stations.json'),
    videoLibrary: resolve(
      checked('VIDEO_LIBRARY', libraryFolder, 'the folder that holds videos.json') ??
        bundled('videos'),
    ),
    dataDir: path('DATA_DIR', defaults.dataDir ?? envPaths('greek-radio', { suffix: '' }).data),
    watchMaxKbps:
      checked(
        'WATCH_MAX_KBPS',
        wholeNumber(Number.MAX_SAFE_INTEGER),
        'a whole number of kilobits a second, such as 10000 (0 turns the title watcher off)',
      ) ?? 10_000,
    watchContact: checked(
      'WATCH_CONTACT',
      contact,
      'an e-mail or web address in Latin letters, with no space or bracket',
    ),
    chart: checked('CHART', chartOrder, '"airplay" or "views"') ?? 'airplay',
  };
}
