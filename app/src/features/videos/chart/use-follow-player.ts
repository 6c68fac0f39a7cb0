import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { VideoSession } from '@/core/videos/video-session';

/** Lets the list settle under a player that has just opened. */
const SETTLE_MS = 350;
const MOSTLY_SEEN = { itemVisiblePercentThreshold: 80 };

type ListProps = Pick<FlatListProps<ChartEntry>, 'onViewableItemsChanged' | 'viewabilityConfig'>;

/** Keeps the playing row in view, unless the viewer has scrolled away from it to browse. */
export function useFollowPlayer(
  list: RefObject<FlatList<ChartEntry> | null>,
  rows: readonly ChartEntry[],
  session: VideoSession,
): ListProps {
  const seenIds = useRef<string[]>([]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = session.store.subscribe(({ video }, before) => {
      if (!video || video === before.video) return;
      const isSeen = ({ videoId }: VideoResult): boolean => seenIds.current.includes(videoId);
      const index = rows.findIndex(({ videoId }) => videoId === video.videoId);
      const isBrowsing = before.state === 'ended' && before.video && !isSeen(before.video);
      if (index < 0 || isBrowsing || (before.video && isSeen(video))) return;
      clearTimeout(timer);
      timer = setTimeout(() => list.current?.scrollToIndex({ index }), SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [list, rows, session]);

  return {
    viewabilityConfig: MOSTLY_SEEN,
    onViewableItemsChanged: useCallback<NonNullable<ListProps['onViewableItemsChanged']>>(
      ({ viewableItems }) => void (seenIds.current = viewableItems.map(({ key }) => key)),
      [],
    ),
  };
}
