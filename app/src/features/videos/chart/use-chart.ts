import { hasEarnedPlace, type ChartEntry, type ChartSong } from '@greek-radio/domain/models/video';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/core/use-services';
import { useHasPassed } from '@/views/videos/use-has-passed';
import { useSavedQuery } from '@/views/videos/use-saved-query';
import { CHART_VIEWS, type ChartItem, type ChartView } from './chart-item';

const RETRY_EVERY_MS = 10_000;
/** How long one list may keep the other from showing. */
const CHOICE_LIMIT_MS = 1000;
const VIDEOS_FOR_A_CHART = 10;

interface ShownChart {
  /** Absent until the lists say which one opens first. */
  view?: ChartView;
  choose(view: ChartView): void;
  list: UseQueryResult<readonly ChartItem[]>;
}

/** One view's list. While it is shown, a download that failed is tried again. */
export function useChartList<Row>(
  options: UseQueryOptions<Row[]>,
  isShown = true,
): UseQueryResult<Row[]> {
  const retries = useIsFocused() && isShown;
  return useSavedQuery({
    ...options,
    refetchInterval: ({ state }) => retries && state.status !== 'success' && RETRY_EVERY_MS,
  });
}

/** Songs, until the library holds enough of what is played to be a chart of its own. */
function firstView(songs: ChartSong[] = [], entries: ChartEntry[] = []): ChartView {
  const hasFewVideos = entries.filter(hasEarnedPlace).length < VIDEOS_FOR_A_CHART;
  return songs.length > 0 && hasFewVideos ? 'songs' : 'videos';
}

const isKnown = ({ data, isPending, isFetching }: UseQueryResult<unknown[]>): boolean =>
  Boolean(data?.length) || !(isPending || isFetching);

/** Once a view shows, only the viewer changes it. */
export function useChart(): ShownChart {
  const { videos } = useServices();
  const asked = useLocalSearchParams().view;
  const [view, choose] = useState(CHART_VIEWS.find((one) => one === asked));
  const songs = useChartList(videos.songChart(), view === 'songs');
  const entries = useChartList(videos.videoChart(), view === 'videos');
  const isLate = useHasPassed(CHOICE_LIMIT_MS);

  const known = [songs, entries].filter(isKnown).length;
  if (!view && known >= (isLate ? 1 : 2)) choose(firstView(songs.data, entries.data));
  return { view, choose, list: view === 'songs' ? songs : entries };
}
