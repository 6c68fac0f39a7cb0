import { useEffect, useMemo } from 'react';
import { placeOf, type VideoQueue } from '@/core/videos/video-queue';
import { useVideoPlayer } from '@/views/videos/video-player';
import { videoOf, type ChartItem, type ChartView } from './chart-item';

export const queueOf = (list: ChartView, items: readonly ChartItem[]): VideoQueue => ({
  list,
  videos: items.flatMap((item) => videoOf(item) ?? []),
});

/**
 * The videos of the rows that pass the filter. The player's queue follows these, or the whole list
 * when the filter hides what is playing. A look at the other view leaves the queue alone.
 */
export function useChartQueue(
  view: ChartView,
  items: readonly ChartItem[],
  rows: readonly ChartItem[],
): VideoQueue {
  const { session } = useVideoPlayer();
  const shown = useMemo(() => queueOf(view, rows), [rows, view]);
  useEffect(() => {
    const { video, queue } = session.store.getState();
    if (!video || (queue.list !== view && queue.list !== 'artist')) return;
    session.follow(placeOf(shown.videos, video) < 0 ? queueOf(view, items) : shown);
  }, [items, session, shown, view]);
  return shown;
}
