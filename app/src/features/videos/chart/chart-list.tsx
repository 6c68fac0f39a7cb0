import { SearchIndex } from '@greek-radio/domain/matching/search-index';
import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import topIcon from '@iconify-icons/ic/round-arrow-upward';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState } from '@/views/controls/empty-state';
import { IconButton } from '@/views/controls/icon-button';
import { SectionHeading } from '@/views/controls/section-heading';
import { useIsTextCramped } from '@/views/videos/video-row';
import type { VideoSession } from '@/core/videos/video-session';
import { ChartHeader } from './chart-header';
import { ChartRow } from './chart-row';
import { isByViews } from './chart-wording';
import { Podium, PODIUM_SIZE } from './podium';
import { useFollowPlayer } from './use-follow-player';
import { useRowLayout } from './use-row-layout';

const FAR_DOWN = 900;
const HEAD_START_MS = 150;
const BUTTON_SIZE = 56;

interface Props {
  entries: readonly ChartEntry[];
  session: VideoSession;
}

/** The entries that match, still in the chart's order. */
function useFiltered(entries: readonly ChartEntry[], filter: string): readonly ChartEntry[] {
  const index = useMemo(
    () => new SearchIndex(entries, ({ title, artist, channel }) => [title, artist, channel]),
    [entries],
  );
  return useMemo(
    () => (filter ? index.search(filter).sort((a, b) => a.rank - b.rank) : entries),
    [entries, filter, index],
  );
}

/** Turns true a moment late, so that redrawing the list never holds up a video's start. */
function useIsPlayerOpen({ store }: VideoSession): boolean {
  const [isOpen, setOpen] = useState(store.getState().video !== undefined);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ video }, before) => {
      if (!video === !before.video) return;
      clearTimeout(timer);
      if (video) timer = setTimeout(() => setOpen(true), HEAD_START_MS);
      else setOpen(false);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return isOpen;
}

export function ChartList({ entries, session }: Props): ReactNode {
  const { videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const list = useRef<FlatList<ChartEntry>>(null);
  const [filter, setFilter] = useState('');
  const [isFarDown, setFarDown] = useState(false);
  const [isPulled, setPulled] = useState(false);
  const rows = useFiltered(entries, filter.trim());
  const layout = useRowLayout();
  const following = useFollowPlayer(list, rows, session);
  // Under the player, the podium's large pictures would compete with it and fill the list.
  const isPlayerOpen = useIsPlayerOpen(session);
  const isCramped = useIsTextCramped();
  const hasPodium = !isPlayerOpen && !isCramped && rows === entries && rows.length >= PODIUM_SIZE;

  const play = useCallback(
    (video: VideoResult) => {
      session.play(video, rows);
      Keyboard.dismiss();
    },
    [rows, session],
  );
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ChartEntry>) => (
      <View onLayout={(event) => layout.measureRow(item.videoId, event)}>
        {hasPodium && index < PODIUM_SIZE ? (
          index === 0 && <Podium entries={rows} onPress={play} />
        ) : (
          <ChartRow entry={item} session={session} onPress={play} />
        )}
      </View>
    ),
    [hasPodium, layout, play, rows, session],
  );
  const pull = (): void => {
    setPulled(true);
    void videos.refreshChart().then(() => setPulled(false));
  };

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={({ videoId }) => videoId}
        renderItem={renderItem}
        getItemLayout={layout.getItemLayout}
        strictMode
        initialNumToRender={PODIUM_SIZE + 1}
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
        ListHeaderComponent={
          <View onLayout={layout.measureHeader}>
            <ChartHeader
              entries={entries}
              rows={rows}
              filter={filter}
              onFilter={setFilter}
              session={session}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            text={text.noMatch(filter.trim())}
            action={{ label: text.showAll, run: () => setFilter('') }}
          />
        }
        ListFooterComponent={
          <View>
            <SectionHeading>{text.howMade}</SectionHeading>
            <Text variant="bodyMedium" style={[styles.how, { color: colors.onSurfaceVariant }]}>
              {isByViews(entries[0]) ? text.howByViews : text.howByAirplay}
            </Text>
          </View>
        }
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
  how: { paddingHorizontal: SCREEN_MARGIN },
  toTop: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
