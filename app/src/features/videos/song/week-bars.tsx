import type { ChartSong } from '@greek-radio/domain/models/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLanguage, useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

const TALLEST_BAR = 80;
const FLAT_BAR = 2;

/** -1 when counting began before these days, which are dates in Athens. */
function firstCountedDay({ days, countedSince }: ChartSong): number {
  if (!countedSince) return -1;
  const dateOf = (time: string, timeZone: string): string =>
    new Date(time).toLocaleDateString('en', { timeZone });
  const first = dateOf(countedSince, 'Europe/Athens');
  return days.findIndex(({ day }) => dateOf(day, 'UTC') === first);
}

/** A song's plays on each day of the week. A day before counting began has a dash, not a nought. */
export function WeekBars({ song }: { song: ChartSong }): ReactNode {
  const { colors } = useAppTheme();
  const language = useLanguage();
  const text = useText(videosText);
  const most = Math.max(1, ...song.days.map(({ plays }) => plays));
  const firstCounted = firstCountedDay(song);
  // A bare date is read as UTC, so only there does it keep its weekday.
  const nameOf = (day: string, weekday: 'long' | 'short'): string =>
    new Date(day).toLocaleDateString(language, { weekday, timeZone: 'UTC' });

  return (
    <View style={styles.week}>
      {song.days.map(({ day, plays }, index) => {
        const isCounted = plays > 0 || index >= firstCounted;
        const height = Math.max(FLAT_BAR, (plays / most) * TALLEST_BAR);
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${nameOf(day, 'long')}: ${isCounted ? text.plays(plays) : text.notCounted}`}
            style={styles.day}
          >
            <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={styles.plays}>
              {isCounted ? plays : '–'}
            </Text>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: plays > 0 ? colors.primary : colors.outlineVariant },
              ]}
            />
            <Text
              variant="bodySmall"
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              style={[styles.name, { color: colors.onSurfaceVariant }]}
            >
              {nameOf(day, 'short')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: SCREEN_MARGIN / 2 },
  day: { flex: 1, alignItems: 'center', gap: 4 },
  plays: { fontFamily: FONT.bold, letterSpacing: 0 },
  bar: { width: '68%', maxWidth: 48, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  name: { letterSpacing: 0 },
});
