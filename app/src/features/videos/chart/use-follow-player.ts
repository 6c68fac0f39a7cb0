import type { VideoResult } from '@greek-radio/domain/models/video';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { VideoSession } from '@/core/videos/video-session';
import { stagePlace } from '../video-player/stage-place';
import type { ChartItem } from './chart-item';

/** Lets the list settle under a player that has just opened, or left full screen. */
const SETTLE_MS = 350;
const MOSTLY_SEEN = { itemVisiblePercentThreshold: 80 };

type ListProps = Pick<FlatListProps<ChartItem>, 'onViewableItemsChanged' | 'viewabilityConfig'>;

/** Keeps the playing row in view, unless the viewer has scrolled away from it to browse. */
export function useFollowPlayer(
  list: RefObject<FlatList<ChartItem> | null>,
  rows: readonly ChartItem[],
  session: VideoSession,
): ListProps {
  const seen = useRef<ChartItem[]>([]);
  const wasFullScreen = useRef(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isSeen = (video: VideoResult): boolean =>
      seen.current.some(({ videoId }) => videoId === video.videoId);
    const show = (video: VideoResult | undefined): void => {
      const index = rows.findIndex(({ videoId }) => video && videoId === video.videoId);
      clearTimeout(timer);
      if (index >= 0) timer = setTimeout(() => list.current?.scrollToIndex({ index }), SETTLE_MS);
    };
    const stops = [
      session.store.subscribe(({ video }, before) => {
        if (!video || video === before.video) return;
        const isBrowsing = before.state === 'ended' && before.video && !isSeen(before.video);
        if (!isBrowsing && !(before.video && isSeen(video))) show(video);
      }),
      stagePlace.subscribe(({ fullScreen }) => {
        if (!fullScreen) return;
        if (wasFullScreen.current && !fullScreen.isOn) show(session.store.getState().video);
        wasFullScreen.current = fullScreen.isOn;
      }),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [list, rows, session]);

  return {
    viewabilityConfig: MOSTLY_SEEN,
    onViewableItemsChanged: useCallback<NonNullable<ListProps['onViewableItemsChanged']>>(
      ({ viewableItems }) => void (seen.current = viewableItems.map(({ item }) => item)),
      [],
    ),
  };
}
