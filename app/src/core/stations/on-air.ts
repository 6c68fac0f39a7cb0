import {
  stationOnAirSchema,
  type StationOnAir,
  type Track,
} from '@greek-radio/domain/models/now-playing';
import { MAX_STATION_IDS } from '@greek-radio/domain/request-limits';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Backend } from '@/core/platform/network/backend';
import { freshSpan } from '@/core/platform/network/query-client';
import type { Traffic } from '@/core/platform/network/traffic';

const MAX_AGE_MS = 2 * 60 * 1000;
const ASK_AGAIN_MS = 10_000;
const ASK_AGAIN_WHILE_SWEEPING_MS = 2000;
/** So that a scroll costs a request a second at most. */
const GATHER_MS = 1000;

interface SongSearch {
  stations: StationOnAir[];
  /** The backend has not yet heard every station. */
  isSweeping: boolean;
}

interface Batch {
  ids: Set<string>;
  answer: Promise<StationOnAir[]>;
}

/** The queries about what the backend has heard on stations that the listener is not tuned to. */
export class OnAir {
  private gathering?: Batch;

  constructor(private readonly sources: { backend: Backend; traffic: Traffic }) {}

  /** A curated station's track. Stations that are asked about together share a request. */
  track(stationId: string): UseQueryOptions<Track | null> {
    return {
      queryKey: ['on-air', stationId],
      queryFn: async ({ signal }) => {
        const stations = await this.askWithOthers(stationId, signal);
        return stations.find(({ id }) => id === stationId)?.nowPlaying ?? null;
      },
      staleTime: ({ state }) => freshSpan(state.dataUpdatedAt, MAX_AGE_MS),
      refetchInterval: ({ state }) =>
        Math.max(state.dataUpdatedAt + MAX_AGE_MS - Date.now(), ASK_AGAIN_MS),
      gcTime: MAX_AGE_MS,
      networkMode: 'online',
    };
  }

  /** The stations whose current title matches, best first. */
  stationsPlaying(song: string): UseQueryOptions<SongSearch> {
    return {
      queryKey: ['playing', song],
      queryFn: ({ signal }) => this.ask({ playing: song }, signal),
      refetchInterval: ({ state }) =>
        !state.error && state.data?.isSweeping ? ASK_AGAIN_WHILE_SWEEPING_MS : ASK_AGAIN_MS,
      // Songs end, so an answer is not kept for a later search.
      gcTime: 0,
    };
  }

  private askWithOthers(stationId: string, signal: AbortSignal): Promise<StationOnAir[]> {
    if (!this.gathering || this.gathering.ids.size === MAX_STATION_IDS) {
      const ids = new Set<string>();
      const answer = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(async () => {
        if (this.gathering?.ids === ids) this.gathering = undefined;
        return ids.size > 0 ? (await this.ask({ ids: [...ids].join(',') })).stations : [];
      });
      this.gathering = { ids, answer };
    }
    const { ids, answer } = this.gathering;
    ids.add(stationId);
    signal.addEventListener('abort', () => ids.delete(stationId));
    return answer;
  }

  private async ask(params: Record<string, string>, signal?: AbortSignal): Promise<SongSearch> {
    const { data, headers } = await this.sources.backend.get('/stations', {
      params,
      signal,
      onBytes: (bytes) => this.sources.traffic.emit('title', bytes),
    });
    return {
      stations: stationOnAirSchema.array().parse(data),
      isSweeping: headers['x-sweep'] === 'running',
    };
  }
}
