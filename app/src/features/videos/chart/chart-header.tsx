import type { ChartEntry } from '@greek-radio/domain/models/video';
import infoIcon from '@iconify-icons/ic/outline-info';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import shuffleIcon from '@iconify-icons/ic/round-shuffle';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { PillButton } from '@/views/controls/pill-button';
import { SearchField } from '@/views/controls/search-field';
import type { VideoSession } from '@/core/videos/video-session';
import { ageOf, isByViews } from './chart-wording';

const AGE_TICK_MS = 30_000;

interface Props {
  entries: readonly ChartEntry[];
  /** The entries that pass the filter. */
  rows: readonly ChartEntry[];
  filter: string;
  onFilter(filter: string): void;
  session: VideoSession;
}

function shuffled<T>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

function useAge(): string {
  const savedAt = useStore(useServices().videos.chart, (chart) => chart.savedAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), AGE_TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return ageOf(now - savedAt, useText(videosText));
}

export const ChartHeader = memo(function ChartHeader(props: Props): ReactNode {
  const { entries, rows, filter, onFilter, session } = props;
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const age = useAge();
  const byViews = isByViews(entries[0]);
  const cautions = [
    entries.some(({ sample }) => sample) && text.samples,
    !byViews && entries.every(({ plays }) => plays === 0) && text.noPlays,
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.lead}>
          {byViews ? text.byViews : text.byAirplay}
        </Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {age}
        </Text>
        {cautions.length > 0 && (
          <View style={styles.cautions}>
            <Icon glyph={infoIcon} size={16} color={colors.tertiary} />
            <Text variant="bodySmall" style={[styles.caution, { color: colors.tertiary }]}>
              {cautions.join(' ')}
            </Text>
          </View>
        )}
        <View style={styles.buttons}>
          <PillButton
            glyph={playIcon}
            label={text.playAll}
            disabled={rows.length === 0}
            onPress={() => session.playAll(rows)}
            style={styles.button}
          />
          <PillButton
            mode="tonal"
            glyph={shuffleIcon}
            label={text.shuffle}
            disabled={rows.length === 0}
            onPress={() => session.playAll(shuffled(rows))}
            style={styles.button}
          />
        </View>
      </View>
      <SearchField label={text.filter} value={filter} onChange={onFilter} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: 12 },
  top: { paddingHorizontal: SCREEN_MARGIN },
  lead: { fontFamily: FONT.bold },
  cautions: { flexDirection: 'row', gap: 6, marginTop: 6 },
  caution: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
