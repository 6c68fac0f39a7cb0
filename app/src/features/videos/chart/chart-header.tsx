import infoIcon from '@iconify-icons/ic/outline-info';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import shuffleIcon from '@iconify-icons/ic/round-shuffle';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shuffled, type VideoQueue } from '@/core/videos/video-queue';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { PillButton } from '@/views/controls/pill-button';
import { SearchField } from '@/views/controls/search-field';
import { useVideoPlayer } from '@/views/videos/video-player';
import type { ChartItem } from './chart-item';
import { ageOf, leadOf } from './chart-wording';

const AGE_TICK_MS = 30_000;

interface Props {
  items: readonly ChartItem[];
  savedAt: number;
  /** The videos that pass the filter. */
  queue: VideoQueue;
  filter: string;
  onFilter(filter: string): void;
}

function useAge(savedAt: number): string {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return ageOf(now - savedAt, useText(videosText));
}

export const ChartHeader = memo(function ChartHeader(props: Props): ReactNode {
  const { items, savedAt, queue, filter, onFilter } = props;
  const { session } = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const age = useAge(savedAt);

  return (
    <View style={styles.header}>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.lead}>
          {leadOf(items[0], text)}
        </Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {age}
        </Text>
        {items.some(({ sample }) => sample) && (
          <View style={styles.cautions}>
            <Icon glyph={infoIcon} size={16} color={colors.tertiary} />
            <Text variant="bodySmall" style={[styles.caution, { color: colors.tertiary }]}>
              {text.samples}
            </Text>
          </View>
        )}
        {items.some(({ videoId }) => videoId) && (
          <View style={styles.buttons}>
            <PillButton
              glyph={playIcon}
              label={text.playAll}
              disabled={queue.videos.length === 0}
              onPress={() => session.playAll(queue)}
              style={styles.button}
            />
            <PillButton
              mode="tonal"
              glyph={shuffleIcon}
              label={text.shuffle}
              disabled={queue.videos.length === 0}
              onPress={() => session.playAll(shuffled(queue))}
              style={styles.button}
            />
          </View>
        )}
      </View>
      <SearchField label={text.filter} value={filter} onChange={onFilter} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  top: { paddingHorizontal: SCREEN_MARGIN },
  lead: { fontFamily: FONT.bold },
  cautions: { flexDirection: 'row', gap: 6, marginTop: 6 },
  caution: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
