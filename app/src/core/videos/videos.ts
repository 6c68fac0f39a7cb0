import {
  chartEntrySchema,
  chartSongSchema,
  songOnAirSchema,
  videoOnAirSchema,
  videoResultSchema,
  type ChartEntry,
  type ChartSong,
  type SongOnAir,
  type VideoOnAir,
  type VideoResult,
} from '@greek-radio/domain/models/video';
import { MAX_VIDEO_QUESTION_LENGTH } from '@greek-radio/domain/request-limits';
import type { QueryClient, QueryFilters, UseQueryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import { Emitter } from '@/core/platform/emitter';
import type { Backend } from '@/core/platform/network/backend';
import type { DeviceCache } from '@/core/platform/storage/device-cache';
import { keepListsOnDevice, SEARCHES, SONG_CHART, VIDEO_CHART } from './saved-lists';

const HOUR_MS = 60 * 60 * 1000;
const WEEK_MS = 7 * 24 * HOUR_MS;
const MAX_AGE_MS = 6 * HOUR_MS;
/** Songs end, so what is on air is asked again and again, and never kept. */
const LIVE = { refetchInterval: 15_000, gcTime: 0 };

export const EITHER_CHART: QueryFilters = {
  predicate: ({ queryKey: [name] }) => name === VIDEO_CHART || name === SONG_CHART,
};

/** Words to look for, a radio title whose very song is wanted, or a credit to share. */
type Question = 'q' | 'song' | 'artist';

interface Sources {
  backend: Backend;
  queries: QueryClient;
  savedAnswers: DeviceCache;
}

/** Never an empty list, which may fill at any time, nor one from before the clock was put back. */
function freshFor<Row>(
  maxAgeMs: (first: Row, savedAt: number) => number = () => MAX_AGE_MS,
): UseQueryOptions<Row[]>['staleTime'] {
  return ({ state: { data: [first] = [], dataUpdatedAt } }) =>
    first && dataUpdatedAt <= Date.now() ? maxAgeMs(first, dataUpdatedAt) : -Infinity;
}

/** A count that has just begun changes by the minute, so it earns its 6 hours over the week. */
function maxAgeOfSongs({ countedSince }: ChartSong, savedAt: number): number {
  const share = countedSince ? (savedAt - Date.parse(countedSince)) / WEEK_MS : 1;
  return MAX_AGE_MS * Math.min(Math.max(share, 0), 1);
}

/** The queries about videos. Charts and searches stay on the device, as the fallback once stale. */
export class Videos {
  /** Fires with each good answer, which shows that the backend can be reached. */
  readonly answered = new Emitter();

  constructor(private readonly sources: Sources) {}

  /** Has to succeed before a chart or a search is asked for, since the device may hold it. */
  savedLists(): UseQueryOptions<true> {
    const { queries, savedAnswers } = this.sources;
    return {
      queryKey: ['saved-video-lists'],
      queryFn: () => keepListsOnDevice(queries, savedAnswers).then(() => true),
      staleTime: 'static',
      gcTime: Infinity,
    };
  }

  videoChart(): UseQueryOptions<ChartEntry[]> {
    return {
      queryKey: [VIDEO_CHART],
      queryFn: () => this.download('top-greece', {}, chartEntrySchema),
      staleTime: freshFor(),
    };
  }

  songChart(): UseQueryOptions<ChartSong[]> {
    return {
      queryKey: [SONG_CHART],
      queryFn: () => this.download('top-greece', { of: 'songs' }, chartSongSchema),
      staleTime: freshFor(maxAgeOfSongs),
    };
  }

  refreshCharts(): Promise<void> {
    return this.sources.queries.invalidateQueries(EITHER_CHART);
  }

  /** The best answers, ten at most. */
  matches(question: Question, text: string): UseQueryOptions<VideoResult[]> {
    const asked = text.trim().slice(0, MAX_VIDEO_QUESTION_LENGTH);
    return {
      queryKey: [SEARCHES, `${question}:${asked}`],
      queryFn: ({ signal }) =>
        this.download('search', { [question]: asked }, videoResultSchema, signal),
      staleTime: freshFor(),
    };
  }

  search(query: string, signal?: AbortSignal): Promise<VideoResult[]> {
    return this.download('search', { q: query }, videoResultSchema, signal);
  }

  songsOnAir(): UseQueryOptions<SongOnAir[]> {
    return {
      queryKey: ['songs-on-air'],
      queryFn: ({ signal }) =>
        this.download('top-greece', { of: 'on-air' }, songOnAirSchema, signal),
      ...LIVE,
    };
  }

  videoOnAir(videoId: string): UseQueryOptions<VideoOnAir[]> {
    return {
      queryKey: ['video-on-air', videoId],
      queryFn: ({ signal }) => this.lookUp(videoId, signal),
      ...LIVE,
    };
  }

  /** The video with this id, if there is one, and the stations that are playing its song. */
  lookUp(videoId: string, signal?: AbortSignal): Promise<VideoOnAir[]> {
    const id = videoId.slice(0, MAX_VIDEO_QUESTION_LENGTH);
    return this.download('search', { id }, videoOnAirSchema, signal);
  }

  private async download<Row>(
    list: 'search' | 'top-greece',
    params: Record<string, string>,
    row: z.ZodType<Row>,
    signal?: AbortSignal,
  ): Promise<Row[]> {
    const { data } = await this.sources.backend.get(`/videos/${list}`, { params, signal });
    const rows = row.array().parse(data);
    this.answered.emit();
    return rows;
  }
}
