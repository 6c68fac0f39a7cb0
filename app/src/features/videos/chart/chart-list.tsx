import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import topIcon from '@iconify-icons/ic/round-arrow-upward';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useServices } from '@/core/use-services';
import type { VideoQueue } from '@/core/videos/video-queue';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { IconButton } from '@/views/controls/icon-button';
import { useVideoPlayer } from '@/views/videos/video-player';
import { useIsTextCramped } from '@/views/videos/video-row';
import { useSongsOnAir } from '../use-on-air';
import { useSettledVideoId } from '../video-player/head-start';
import { isRanked, isSong, keyOf, type ChartItem } from './chart-item';
import { ChartSongRow } from './chart-song-row';
import { ChartVideoRow, UnrankedDivider } from './chart-video-row';
import { Podium, PODIUM_SIZE } from './podium';
import { useFollowPlayer } from './use-follow-player';
import { useRowLayout } from './use-row-layout';

const FAR_DOWN = 900;
const BUTTON_SIZE = 56;
/** As many as fit under the header on a tall phone. */
const FIRST_ROWS = 7;

interface Props {
  rows: readonly ChartItem[];
  queue: VideoQueue;
  header: ReactNode;
  empty: ReactNode;
  footer: ReactNode;
}

/** The first three videos, once all three have earned their places. */
function usePodium(rows: readonly ChartItem[]): ChartEntry[] | undefined {
  // Under the player, the podium's large pictures would compete with it and fill the list.
  const isPlayerOpen = useSettledVideoId(useVideoPlayer().session) !== undefined;
  const hasRoom = !useIsTextCramped() && !isPlayerOpen;
  return useMemo(() => {
    const top = rows.filter(
      (item): item is ChartEntry => !isSong(item) && isRanked(item) && item.rank <= PODIUM_SIZE,
    );
    return hasRoom && top.length === PODIUM_SIZE ? top : undefined;
  }, [hasRoom, rows]);
}

export function ChartList({ rows, queue, header, empty, footer }: Props): ReactNode {
  const { videos } = useServices();
  const { session } = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const list = useRef<FlatList<ChartItem>>(null);
  const [isFarDown, setFarDown] = useState(false);
  const [isPulled, setPulled] = useState(false);
  const layout = useRowLayout();
  const following = useFollowPlayer(list, rows, session);
  const podium = usePodium(rows);
  const onAir = useSongsOnAir(rows.some(isSong));

  const play = useCallback(
    (video: VideoResult) => {
      session.play(video, queue);
      Keyboard.dismiss();
    },
    [queue, session],
  );
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ChartItem>) => {
      const row = (): ReactNode => {
        if (isSong(item))
          return <ChartSongRow song={item} onAir={onAir.get(item.songId)} onPlay={play} />;
        if (podium?.includes(item))
          return index === 0 && <Podium entries={podium} onPress={play} />;
        return <ChartVideoRow entry={item} onPress={play} />;
      };
      return (
        <View testID="chart-row" onLayout={(event) => layout.measureRow(item, event)}>
          {item === rows.find((one) => !isRanked(one)) && <UnrankedDivider first={item} />}
          {row()}
        </View>
      );
    },
    [layout, onAir, play, podium, rows],
  );
  const pull = (): void => {
    setPulled(true);
    void videos.refreshCharts().then(() => setPulled(false));
  };

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        getItemLayout={layout.getItemLayout}
        strictMode
        initialNumToRender={podium ? PODIUM_SIZE + 1 : FIRST_ROWS}
        {...following}
        onScroll={({ nativeEvent }) => setFarDown(nativeEvent.contentOffset.y > FAR_DOWN)}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={pull}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surfaceContainer}
          />
        }
        ListHeaderComponent={<View onLayout={layout.measureHeader}>{header}</View>}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={<View>{footer}</View>}
      />
      {isFarDown && (
        <IconButton
          glyph={topIcon}
          label={text.toTop}
          size={BUTTON_SIZE}
          color={colors.onPrimary}
          background={colors.primary}
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          style={styles.toTop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...READING_COLUMN,
    paddingBottom: BUTTON_SIZE + 2 * SCREEN_MARGIN,
  },
  toTop: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
