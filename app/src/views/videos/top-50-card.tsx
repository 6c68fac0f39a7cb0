import arrowIcon from '@iconify-icons/ic/round-chevron-right';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { VIDEO_ASPECT } from '@/theme/on-picture';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { VideoThumbnail } from './video-thumbnail';

/** Reading the saved chart must not slow the app's start. */
const READ_DELAY_MS = 400;

/** The way to the chart. It shows number one once a chart is saved, and downloads none itself. */
export function Top50Card({ onPress }: { onPress(): void }): ReactNode {
  const { videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const first = useStore(videos.chart, ({ entries }) => entries?.[0]);
  const color = colors.onPrimaryContainer;
  useEffect(() => {
    const timer = setTimeout(() => void videos.showCachedChart(), READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [videos]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.primaryContainer, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      {first ? (
        <VideoThumbnail video={first} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.standIn, { backgroundColor: colors.primary }]}>
          <Icon glyph={videoIcon} size={28} color={colors.onPrimary} />
        </View>
      )}
      <View style={styles.text}>
        {/* The whole card takes the tap, but the button is named by its title alone. */}
        <Pressable role="button" onPress={() => onPress()} style={styles.title}>
          <Text variant="titleMedium" style={{ color, fontFamily: FONT.bold }}>
            {text.top50}
          </Text>
        </Pressable>
        <Text variant="bodySmall" numberOfLines={2} style={{ color }}>
          {first ? text.numberOne(first.title) : text.top50Summary}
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
    padding: 8,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  picture: { width: 88 },
  standIn: {
    aspectRatio: VIDEO_ASPECT,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
  title: { paddingVertical: 12, marginVertical: -12 },
});
