import {
  stationOnAirSchema,
  type StationOnAir,
  type Track,
} from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { MAX_STATION_IDS } from '@greek-radio/domain/request-limits';
import { createStore } from 'zustand';
import type { Backend } from '@/core/platform/network/backend';
import type { Traffic } from '@/core/platform/network/traffic';
import { isFresh } from '@/core/platform/storage/device-cache';

const MAX_AGE_MS = 2 * 60 * 1000;

interface SongSearch {
  stations: StationOnAir[];
  /** The backend has not yet heard every station. */
  isSweeping: boolean;
}

/** What the backend has heard on stations that the listener is not tuned to. */
export class OnAir {
  /** The last known track, by station id. */
  readonly store = createStore<Record<string, Track | undefined>>(() => ({}));
  private readonly askedAt = new Map<string, number>();

  constructor(private readonly sources: { backend: Backend; traffic: Traffic }) {}

  /** Asks about the curated stations among these that were not asked about in 2 minutes. */
  async freshen(stations: readonly Station[]): Promise<void> {
    const ids = stations
      .filter(({ source }) => source === 'curated')
      .map(({ id }) => id)
      .filter((id) => !isFresh(this.askedAt.get(id) ?? 0, MAX_AGE_MS))
      .slice(0, MAX_STATION_IDS);
    if (ids.length === 0) return;
    for (const id of ids) this.askedAt.set(id, Date.now());
    try {
      const { stations: answered } = await this.ask({ ids: ids.join(',') });
      this.store.setState(Object.fromEntries(answered.map((one) => [one.id, one.nowPlaying])));
    } catch {
      // The rows go back to genre and town, since these songs are probably over.
      this.store.setState(Object.fromEntries(ids.map((id) => [id, undefined])));
      for (const id of ids) this.askedAt.delete(id);
    }
  }

  /** The stations whose current title matches, best first. */
  findSong(query: string, signal: AbortSignal): Promise<SongSearch> {
    return this.ask({ playing: query }, signal);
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
