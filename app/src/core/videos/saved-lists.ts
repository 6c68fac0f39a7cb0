import {
  chartEntrySchema,
  chartSongSchema,
  videoResultSchema,
} from '@greek-radio/domain/models/video';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { DeviceCache } from '@/core/platform/storage/device-cache';

// Each is the first part of a query's key, and its name on the device.
export const VIDEO_CHART = 'top-greece';
export const SONG_CHART = 'top-songs';
export const SEARCHES = 'video-searches';

const SEARCHES_KEPT = 50;

/** Puts the lists that the device holds among the queries, and from then on saves each new one. */
export async function keepListsOnDevice(queries: QueryClient, device: DeviceCache): Promise<void> {
  const restoreChart = async (name: string, row: z.ZodType): Promise<void> => {
    const saved = await device.read(name, row.array().parse);
    if (saved) queries.setQueryData([name], saved.value, { updatedAt: saved.savedAt });
  };
  const restoreSearches = async (): Promise<void> => {
    const search = z.object({ key: z.string(), at: z.number(), videos: videoResultSchema.array() });
    const saved = await device.read(SEARCHES, search.array().parse);
    for (const { key, at, videos } of saved?.value ?? []) {
      queries.setQueryData([SEARCHES, key], videos, { updatedAt: at });
    }
  };

  for (const name of [VIDEO_CHART, SONG_CHART, SEARCHES]) {
    queries.setQueryDefaults([name], { gcTime: Infinity });
  }
  await Promise.all([
    restoreChart(VIDEO_CHART, chartEntrySchema),
    restoreChart(SONG_CHART, chartSongSchema),
    restoreSearches(),
  ]);

  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [name] = event.query.queryKey;
    if (name === VIDEO_CHART || name === SONG_CHART) void device.write(name, event.action.data);
    if (name === SEARCHES && hasVideos(event.query)) void device.write(name, trimSearches(queries));
  });
}

const hasVideos = ({ state: { data } }: Query): boolean => Array.isArray(data) && data.length > 0;

/** Forgets all but the latest searches that found something, and returns those. */
function trimSearches(queries: QueryClient): object[] {
  const kept = queries
    .getQueryCache()
    .findAll({ queryKey: [SEARCHES], predicate: hasVideos })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .slice(-SEARCHES_KEPT);
  queries.removeQueries({
    queryKey: [SEARCHES],
    predicate: (query) => !kept.includes(query) && query.getObserversCount() === 0,
  });
  return kept.map(({ queryKey: [, key], state }) => ({
    key,
    at: state.dataUpdatedAt,
    videos: state.data,
  }));
}
