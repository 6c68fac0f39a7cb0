import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { browseText } from '@/locales/browse';
import { useText } from '@/locales/use-text';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

const SECTIONS = ['GR', 'CY', 'world'] as const;
export type Section = (typeof SECTIONS)[number];

interface Props {
  chosen: Section;
  onChoose(section: Section): void;
}

export function SectionTabs({ chosen, onChoose }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { sections } = useText(browseText);
  return (
    <View role="tablist" style={[styles.strip, { backgroundColor: colors.surfaceContainer }]}>
      {SECTIONS.map((section) => {
        const isChosen = section === chosen;
        return (
          <Pressable
            key={section}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChoose(section)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={styles.label}>
              <Text
                variant="titleSmall"
                maxFontSizeMultiplier={1.8}
                style={{ color: isChosen ? colors.primary : colors.onSurfaceVariant }}
              >
                {sections[section]}
              </Text>
              {isChosen && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center' },
  pressed: { opacity: 0.6 },
  label: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
