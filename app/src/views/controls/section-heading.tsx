import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

export function SectionHeading({ children }: { children: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="titleSmall"
      role="heading"
      aria-level={2}
      style={[styles.heading, { color: colors.primary }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    fontFamily: FONT.bold,
    letterSpacing: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 20,
    paddingBottom: 12,
  },
});
