import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

interface Props<Choice extends string> {
  choices: readonly Choice[];
  names: Record<Choice, string>;
  chosen: Choice;
  onChoose(choice: Choice): void;
  /** Adds a number under each name, or a dash while it is unknown. */
  countOf?(choice: Choice): number | undefined;
}

/**
 * Switches between views of one list, and brings its own margins. Paper's segmented buttons are
 * too low for a thumb, cut their labels, and don't tell a browser which one is chosen.
 */
export function Segments<Choice extends string>(props: Props<Choice>): ReactNode {
  const { choices, names, chosen, onChoose, countOf } = props;
  const { colors } = useAppTheme();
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
      {choices.map((choice) => {
        const isChosen = choice === chosen;
        const count = countOf?.(choice);
        const text = [
          styles.text,
          { color: isChosen ? colors.onPrimary : colors.onSurfaceVariant },
        ];
        return (
          <TouchableRipple
            key={choice}
            borderless
            role="tab"
            aria-selected={isChosen}
            aria-label={count === undefined ? names[choice] : `${names[choice]}, ${count}`}
            onPress={() => onChoose(choice)}
            style={[
              styles.segment,
              isChosen && styles.chosen,
              { backgroundColor: isChosen ? colors.primary : colors.surfaceContainer },
            ]}
          >
            <View>
              <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={text}>
                {names[choice]}
              </Text>
              {countOf && (
                <Text variant="bodySmall" maxFontSizeMultiplier={1.5} style={text}>
                  {count ?? '–'}
                </Text>
              )}
            </View>
          </TouchableRipple>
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
  text: { textAlign: 'center' },
});
