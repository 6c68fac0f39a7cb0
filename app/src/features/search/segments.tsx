import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { searchText } from '@/locales/search';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import type { Search } from './use-search';

export const SEGMENTS = ['stations', 'playing', 'videos'] as const;
export type Segment = (typeof SEGMENTS)[number];

interface Props {
  search: Search;
  chosen: Segment;
  onChoose(segment: Segment): void;
}

export function Segments({ search, chosen, onChoose }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { segments } = useText(searchText);
  return (
    // Large text widens the segments, and the strip then scrolls.
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.segments}
    >
      {SEGMENTS.map((segment) => {
        const isChosen = segment === chosen;
        const count = search[segment].items?.length;
        const colour = { color: isChosen ? colors.onPrimary : colors.onSurfaceVariant };
        return (
          <Pressable
            key={segment}
            role="tab"
            aria-selected={isChosen}
            aria-label={count === undefined ? segments[segment] : `${segments[segment]}, ${count}`}
            onPress={() => onChoose(segment)}
            style={({ pressed }) => [
              styles.segment,
              isChosen && styles.chosen,
              { backgroundColor: isChosen ? colors.primary : colors.surfaceContainer },
              pressed && styles.pressed,
            ]}
          >
            <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={[styles.text, colour]}>
              {segments[segment]}
            </Text>
            <Text variant="bodySmall" maxFontSizeMultiplier={1.5} style={[styles.text, colour]}>
              {count ?? '–'}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  segments: { flexGrow: 1, gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  segment: {
    flexGrow: 1,
    minWidth: 84,
    paddingHorizontal: 8,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: 12,
  },
  chosen: { borderRadius: TOUCH_TARGET / 2 },
  pressed: { opacity: 0.7 },
  text: { textAlign: 'center' },
});
