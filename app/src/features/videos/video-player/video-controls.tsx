import type { VideoResult } from '@greek-radio/domain/models/video';
import enterIcon from '@iconify-icons/ic/round-fullscreen';
import exitIcon from '@iconify-icons/ic/round-fullscreen-exit';
import pauseIcon from '@iconify-icons/ic/round-pause';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import replayIcon from '@iconify-icons/ic/round-replay';
import nextIcon from '@iconify-icons/ic/round-skip-next';
import previousIcon from '@iconify-icons/ic/round-skip-previous';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { neighbour } from '@/core/videos/video-queue';
import { isRunning, type VideoSession } from '@/core/videos/video-session';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { themes, useAppTheme } from '@/theme/theme';
import { IconButton } from '@/views/controls/icon-button';
import { videoCredit } from '@/views/videos/video-row';
import { SeekBar } from '@/views/controls/seek-bar';
import type { FullScreen } from './use-full-screen';

interface Props {
  session: VideoSession;
  video: VideoResult;
  fullScreen: FullScreen;
}

function MainButton({ session }: Pick<Props, 'session'>): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const mode = useStore(session.store, (now) =>
    isRunning(now) ? 'pause' : now.state === 'ended' ? 'replay' : 'play',
  );
  return (
    <IconButton
      glyph={{ pause: pauseIcon, play: playIcon, replay: replayIcon }[mode]}
      label={text[mode]}
      onPress={() => (mode === 'pause' ? session.pause() : session.resume())}
      iconSize={28}
      color={colors.onPrimary}
      background={colors.primary}
    />
  );
}

/** The only part of the screen that is drawn again as the video advances. */
function Progress({ session }: Pick<Props, 'session'>): ReactNode {
  return (
    <SeekBar
      label={useText(videosText).position}
      position={useStore(session.store, (now) => now.position)}
      duration={useStore(session.store, (now) => now.duration)}
      onSeek={(seconds) => session.seek(seconds)}
    />
  );
}

export const VideoControls = memo(function VideoControls({
  session,
  video,
  fullScreen,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const isEmbedded = useStore(session.store, (now) => now.embedded);
  const hasPrevious = useStore(session.store, (now) => Boolean(neighbour(now, -1)));
  const hasNext = useStore(session.store, (now) => Boolean(neighbour(now, 1)));
  const fullScreenButton = fullScreen.isOn ? (
    <IconButton glyph={exitIcon} label={text.exitFullScreen} onPress={fullScreen.exit} />
  ) : (
    <IconButton glyph={enterIcon} label={text.fullScreen} onPress={fullScreen.enter} />
  );

  return (
    <View style={styles.panel}>
      <View style={[styles.row, styles.titleRow]}>
        <View aria-live="polite" style={styles.titles}>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {video.title}
          </Text>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={{ color: colors.onSurfaceVariant }}
          >
            {videoCredit(video)}
          </Text>
        </View>
        <IconButton
          glyph={previousIcon}
          label={text.previous}
          disabled={!hasPrevious}
          onPress={() => session.previous()}
        />
        <MainButton session={session} />
        <IconButton
          glyph={nextIcon}
          label={text.next}
          disabled={!hasNext}
          onPress={() => session.next()}
        />
        {isEmbedded && fullScreenButton}
      </View>
      {!isEmbedded && (
        <View style={styles.row}>
          <Progress session={session} />
          {fullScreenButton}
        </View>
      )}
    </View>
  );
});

/** Dark in either scheme, and clear of the system's bars. */
export function FullScreenControls(props: Props): ReactNode {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingLeft: left, paddingRight: right, paddingBottom: bottom }}>
      <ThemeProvider theme={themes.dark}>
        <VideoControls {...props} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingLeft: SCREEN_MARGIN, paddingRight: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleRow: { paddingTop: 10, minHeight: 58 },
  titles: { flex: 1 },
  // The tonos of a capital hangs to its left, where one line of text would clip it.
  title: { fontFamily: FONT.bold, marginLeft: -4, paddingLeft: 4 },
});
