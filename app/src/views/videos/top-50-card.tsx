import { videoOfSong } from '@greek-radio/domain/models/video';
import arrowIcon from '@iconify-icons/ic/round-chevron-right';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { VIDEO_ASPECT } from '@/theme/on-picture';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { useHasPassed } from './use-has-passed';
import { useSavedQuery } from './use-saved-query';
import { VideoThumbnail } from './video-thumbnail';

/** Loading the chart must not slow the app's start, or a video's. */
const LOAD_DELAY_MS = 400;

/** The way to the chart. It names the most played song, unless a sample stands for that. */
export function Top50Card({ onPress }: { onPress(): void }): ReactNode {
  const { videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const { data: [top] = [] } = useSavedQuery(videos.songChart(), useHasPassed(LOAD_DELAY_MS));
  const first = top?.sample ? undefined : top;
  const video = first && videoOfSong(first);
  const color = colors.onPrimaryContainer;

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
      {video ? (
        <VideoThumbnail video={video} style={styles.picture} />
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
          {first ? `${text.shortPlace(1)}: ${first.title} · ${first.artist}` : text.top50Summary}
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
