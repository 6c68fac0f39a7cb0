import {
  hasEarnedPlace,
  videoOfSong,
  type ChartEntry,
  type ChartSong,
  type VideoResult,
} from '@greek-radio/domain/models/video';

export const CHART_VIEWS = ['songs', 'videos'] as const;
export type ChartView = (typeof CHART_VIEWS)[number];

/** A row of either view. */
export type ChartItem = ChartSong | ChartEntry;

export const isSong = (item: ChartItem): item is ChartSong => 'songId' in item;

export const keyOf = (item: ChartItem): string =>
  isSong(item) ? `song ${item.songId}` : item.videoId;

export const videoOf = (item: ChartItem): VideoResult | undefined =>
  isSong(item) ? videoOfSong(item) : item;

/** Given only when the chart is ranked by views. */
export const viewsOf = (item?: ChartItem): number | undefined =>
  item && !isSong(item) ? item.views : undefined;

export const isRanked = (item: ChartItem): boolean => isSong(item) || hasEarnedPlace(item);
