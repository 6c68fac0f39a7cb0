import type { TestContext } from 'node:test';
import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import type { WatchTiming } from '../../src/watcher/watch-timing';
import { backendFor } from './test-backend';

export const NEVER_MS = 1e12;

interface WatchingOptions extends Partial<WatchTiming> {
  maxKbps?: number;
  onNoStationReachable?(): void;
}

/** A backend whose watcher runs on short periods, and ways to ask it. */
export async function watching(t: TestContext, stations: Station[], options: WatchingOptions = {}) {
  const { maxKbps = 1_000_000, onNoStationReachable, ...timing } = options;
  const backend = await backendFor(t, stations, {
    env: { WATCH_MAX_KBPS: String(maxKbps) },
    watchTiming: { tickMs: 10, rankedEveryMs: 150, othersEveryMs: 300, ...timing },
    onNoStationReachable,
  });
  const request = (query: string) => fetch(`${backend.url}/stations?${query}`);
  const ask = async (query: string) => (await (await request(query)).json()) as StationOnAir[];
  return {
    ...backend,
    request,
    ask,
    nowPlaying: async (query: string) => (await ask(query))[0]?.nowPlaying,
  };
}
