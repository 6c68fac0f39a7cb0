import type { VideoResult } from '@greek-radio/domain/models/video';
import playingIcon from '@iconify-icons/ic/round-equalizer';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT } from '@/theme/fonts';
import { ON_PICTURE } from '@/theme/on-picture';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { useWatchVideo } from './use-open-video';
import { VideoThumbnail } from './video-thumbnail';
import { WarmPlayer } from './warm-player';

/** With less width than this for each unit of text size, the text moves under the picture. */
const STACK_BELOW = 240;
const NARROW = 360;

interface Props {
  video: VideoResult;
  /** Opens the video player, unless given. */
  onPress?(video: VideoResult): void;
  isCurrent?: boolean;
  /** For a row that stands alone, where nothing else says that it plays. */
  hasPlayMark?: boolean;
  /** Shown before the picture. */
  leading?: ReactNode;
  /** A last line of text. */
  figure?: string;
}

export const videoCredit = ({ artist, channel }: VideoResult): string =>
  artist === channel ? artist : `${artist} · ${channel}`;

export function useIsTextCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < STACK_BELOW;
}

interface TextProps extends Pick<Props, 'figure' | 'isCurrent'> {
  title: string;
  credit: string;
}

/** The lines of a video's or a song's row. */
export function RowText({ title, credit, figure, isCurrent }: TextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <>
      <Text
        variant="titleMedium"
        numberOfLines={2}
        style={[styles.title, isCurrent && { color: colors.primary }]}
      >
        {title}
      </Text>
      <Text
        variant="bodySmall"
        numberOfLines={1}
        style={[styles.detail, { color: colors.onSurfaceVariant }]}
      >
        {credit}
      </Text>
      {figure !== undefined && (
        <Text variant="labelMedium" style={styles.detail}>
          {figure}
        </Text>
      )}
    </>
  );
}

export const VideoRow = memo(function VideoRow(props: Props): ReactNode {
  const { video, onPress, isCurrent = false, hasPlayMark, leading, figure } = props;
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const isStacked = useIsTextCramped();
  const watch = useWatchVideo();

  return (
    <Pressable
      role="button"
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => (onPress ?? watch)(video)}
      style={({ pressed }) => [
        styles.row,
        leading !== undefined && styles.ledRow,
        isCurrent && { backgroundColor: colors.secondaryContainer },
        pressed && styles.pressed,
      ]}
    >
      {!onPress && <WarmPlayer />}
      {leading}
      <View style={[styles.body, isStacked && styles.stacked]}>
        <VideoThumbnail video={video} style={{ width: width < NARROW && !isStacked ? 96 : 120 }}>
          {(isCurrent || hasPlayMark) && (
            <View style={styles.playing}>
              <Icon glyph={isCurrent ? playingIcon : playIcon} color={ON_PICTURE.text} />
            </View>
          )}
        </VideoThumbnail>
        <View style={!isStacked && styles.text}>
          <RowText
            title={video.title}
            credit={videoCredit(video)}
            figure={figure}
            isCurrent={isCurrent}
          />
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  ledRow: { paddingLeft: 4 },
  pressed: { opacity: 0.6 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 4 },
  playing: { padding: 6, borderRadius: 18, backgroundColor: ON_PICTURE.scrim },
  text: { flex: 1 },
  title: { fontFamily: FONT.bold, lineHeight: 20 },
  detail: { letterSpacing: 0, marginTop: 2 },
});
