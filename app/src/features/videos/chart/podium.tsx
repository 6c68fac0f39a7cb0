import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { ON_PICTURE } from '@/theme/on-picture';
import { SCREEN_MARGIN, SHORT_SCREEN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { videoCredit } from '@/views/videos/video-row';
import { VideoThumbnail } from '@/views/videos/video-thumbnail';
import { figureOf, spokenStanding } from './chart-wording';
import { MovementMark } from './movement-mark';

export const PODIUM_SIZE = 3;

interface Props {
  entries: readonly ChartEntry[];
  onPress(video: VideoResult): void;
}

interface CardProps extends Pick<Props, 'onPress'> {
  entry: ChartEntry;
  isLarge: boolean;
}

function Card({ entry, isLarge, onPress }: CardProps): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);

  return (
    <Pressable
      role="button"
      onPress={() => onPress(entry)}
      style={({ pressed }) => [!isLarge && styles.share, pressed && styles.pressed]}
    >
      <VideoThumbnail video={entry} style={styles.picture}>
        <View role="img" aria-label={spokenStanding(entry, text)} style={styles.plate}>
          <Text allowFontScaling={false} style={[styles.rank, isLarge && styles.largeRank]}>
            {entry.rank}
          </Text>
        </View>
        {isLarge && (
          <View style={styles.play}>
            <Icon glyph={playIcon} size={32} color={ON_PICTURE.text} />
          </View>
        )}
      </VideoThumbnail>
      <View style={styles.heading}>
        <Text
          variant={isLarge ? 'titleLarge' : 'titleMedium'}
          numberOfLines={2}
          style={styles.title}
        >
          {entry.title}
        </Text>
        {entry.previousRank !== entry.rank && <MovementMark item={entry} />}
      </View>
      <Text
        variant={isLarge ? 'bodyMedium' : 'bodySmall'}
        numberOfLines={1}
        style={[styles.detail, { color: colors.onSurfaceVariant }]}
      >
        {videoCredit(entry)}
      </Text>
      <Text variant={isLarge ? 'labelLarge' : 'labelMedium'} style={styles.detail}>
        {figureOf(entry, text)}
      </Text>
    </Pressable>
  );
}

/** Number one at full width over two and three, or all three abreast on a short screen. */
export const Podium = memo(function Podium({ entries, onPress }: Props): ReactNode {
  const largeCount = useWindowDimensions().height < SHORT_SCREEN ? 0 : 1;
  const cards = entries.map((entry, index) => (
    <Card key={entry.videoId} entry={entry} isLarge={index < largeCount} onPress={onPress} />
  ));
  return (
    <View style={styles.podium}>
      {cards.slice(0, largeCount)}
      <View style={styles.abreast}>{cards.slice(largeCount)}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  podium: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12, gap: 16 },
  abreast: { flexDirection: 'row', gap: 12 },
  share: { flex: 1 },
  pressed: { opacity: 0.6 },
  picture: { borderRadius: 14, marginBottom: 8 },
  plate: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderBottomRightRadius: 14,
    backgroundColor: ON_PICTURE.rank,
  },
  rank: {
    minWidth: 34,
    textAlign: 'center',
    fontFamily: FONT.bold,
    fontSize: 22,
    lineHeight: 34,
    color: ON_PICTURE.text,
  },
  largeRank: { minWidth: 56, fontSize: 38, lineHeight: 56 },
  play: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    padding: 10,
    borderRadius: 26,
    backgroundColor: ON_PICTURE.scrim,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1, fontFamily: FONT.bold },
  detail: { letterSpacing: 0, marginTop: 2 },
});
