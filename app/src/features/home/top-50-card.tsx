import arrowIcon from '@iconify-icons/ic/round-chevron-right';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/icon';

export function Top50Card(): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(homeText);
  const color = colors.onPrimaryContainer;
  return (
    <Pressable
      role="button"
      aria-label={text.top50}
      onPress={() => router.navigate('/top-50')}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.primaryContainer, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      <Icon glyph={videoIcon} size={36} color={colors.primary} />
      <View style={styles.text}>
        <Text variant="titleMedium" style={{ color, fontFamily: FONT.bold }}>
          {text.top50}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {text.top50Summary}
        </Text>
      </View>
      <Icon glyph={arrowIcon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 20,
    padding: 12,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
