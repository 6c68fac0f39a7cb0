import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';
import type { ChartItem } from './chart-item';
import { movementOf } from './chart-wording';

const OUTLINES = { up: 'M4.5 1L9 8H0z', down: 'M4.5 8L0 1h9z', steady: 'M0 3.5h9v2H0z' };

/** Up, down, steady or new since yesterday. The rank's label says the same in words. */
export function MovementMark({ item }: { item: ChartItem }): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const movement = movementOf(item);
  if (!movement) return null;

  if (movement.kind === 'new') {
    const look = { color: colors.onTertiaryContainer, backgroundColor: colors.tertiaryContainer };
    return (
      <Text aria-hidden variant="labelSmall" maxFontSizeMultiplier={1.3} style={[styles.new, look]}>
        {text.new}
      </Text>
    );
  }
  const color = { up: colors.primary, down: colors.tertiary, steady: colors.outline }[
    movement.kind
  ];
  return (
    <View aria-hidden style={styles.mark}>
      <Svg width={9} height={9}>
        <Path d={OUTLINES[movement.kind]} fill={color} />
      </Svg>
      {'places' in movement && (
        <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={[styles.places, { color }]}>
          {movement.places}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 3 },
  places: { fontFamily: FONT.bold },
  new: {
    flexShrink: 0,
    fontFamily: FONT.bold,
    fontSize: 10,
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
