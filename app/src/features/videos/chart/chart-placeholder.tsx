import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { VIDEO_ASPECT } from '@/theme/on-picture';
import { READING_COLUMN, SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

/** The chart's outline, while the first one loads. */
export function ChartPlaceholder(): ReactNode {
  const { colors } = useAppTheme();
  const { loading } = useText(commonText);
  const block = (style: StyleProp<ViewStyle>): ReactNode => (
    <View style={[styles.block, { backgroundColor: colors.surfaceVariant }, style]} />
  );
  const card = (
    <>
      {block(styles.picture)}
      {block(styles.title)}
      {block(styles.detail)}
    </>
  );
  const pair = (
    <View style={styles.pair}>
      <View style={styles.half}>{card}</View>
      <View style={styles.half}>{card}</View>
    </View>
  );

  return (
    <View accessible role="progressbar" aria-label={loading} style={styles.page}>
      {block(styles.title)}
      {block(styles.detail)}
      <View style={styles.pair}>
        {block(styles.button)}
        {block(styles.button)}
      </View>
      {card}
      {pair}
      {pair}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    ...READING_COLUMN,
    padding: SCREEN_MARGIN,
    gap: 8,
    overflow: 'hidden',
  },
  block: { borderRadius: 12 },
  picture: { aspectRatio: VIDEO_ASPECT },
  title: { width: '70%', height: 16 },
  detail: { width: '45%', height: 12 },
  button: { flex: 1, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  pair: { flexDirection: 'row', gap: 12, marginVertical: 8 },
  half: { flex: 1, gap: 8 },
});
