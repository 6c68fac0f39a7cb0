import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';
import type { ChartItem } from './chart-item';
import { spokenStanding } from './chart-wording';
import { MovementMark } from './movement-mark';
import { PODIUM_SIZE } from './podium';

/** A row's place, over its movement. */
export function RankColumn({ item }: { item: ChartItem }): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const topLook = item.rank <= PODIUM_SIZE && [styles.top, { color: colors.tertiary }];
  return (
    <View role="img" aria-label={spokenStanding(item, text)} style={styles.rank}>
      <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={[styles.number, topLook]}>
        {item.rank}
      </Text>
      <MovementMark item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 48, alignItems: 'center' },
  number: { fontFamily: FONT.bold, fontSize: 19 },
  top: { fontSize: 28, lineHeight: 32 },
});
