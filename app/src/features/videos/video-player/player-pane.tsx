import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { ON_PICTURE, VIDEO_ASPECT } from '@/theme/on-picture';
import { themes, useAppTheme } from '@/theme/theme';
import { OnAirButton } from './on-air-button';
import { PlayerFrame } from './player-frame';
import { StageCover } from './stage-cover';
import { useFadingControls } from './use-fading-controls';
import type { FullScreen } from './use-full-screen';
import { VideoControls } from './video-controls';
import { isRunning, type VideoSession } from '@/core/videos/video-session';

/** Of the window's height, so that the list under the player keeps some room. */
const TALLEST_STAGE = 0.4;

interface Props {
  session: VideoSession;
  fullScreen: FullScreen;
  /** Beside the list, and not above it. */
  isBeside: boolean;
  onTunedIn(): void;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The picture and its controls. Every layout is one tree, since moving a web view reloads it. */
export function PlayerPane({ session, fullScreen, isBeside, onTunedIn }: Props): ReactNode {
  const { backend } = useServices();
  const theme = useAppTheme();
  const text = useText(videosText);
  const { width, height } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const page = useStore(session.store, (now) => now.page);
  const video = useStore(session.store, (now) => now.video);
  const isEmbedded = useStore(session.store, (now) => now.embedded);
  const isOn = useStore(session.store, isRunning);
  // An embedded player takes every touch, and has controls of its own that ours would hide.
  const areControlsOver = fullScreen.isOn && !isEmbedded;
  const controls = useFadingControls(areControlsOver && isOn);

  const paneWidth = isBeside ? width * 0.56 : width;
  const stageHeight = Math.min(
    Math.ceil(paneWidth / VIDEO_ASPECT),
    height * (isBeside ? 1 : TALLEST_STAGE),
  );
  const inline = {
    backgroundColor: theme.colors.surfaceContainer,
    width: isBeside ? paneWidth : undefined,
  };
  const togglePlaying = (): void => (isOn ? session.pause() : session.resume());

  return (
    <View
      role="region"
      aria-label={text.player}
      aria-hidden={!video}
      style={fullScreen.isOn ? styles.fullScreen : [inline, !video && styles.closed]}
    >
      <View style={[styles.stage, fullScreen.isOn ? styles.fill : { height: stageHeight }]}>
        {page && (
          <PlayerFrame
            key={page.key}
            link={page}
            url={backend.url + page.path}
            title={text.player}
          />
        )}
        {video && (
          <StageCover
            session={session}
            video={video}
            onTap={areControlsOver && isOn ? controls.toggle : togglePlaying}
          />
        )}
      </View>
      {video && (
        <View
          onFocus={controls.show}
          onTouchStart={controls.show}
          onPointerMove={areControlsOver ? controls.show : undefined}
          style={[
            fullScreen.isOn && { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
            areControlsOver && styles.over,
            !controls.isShown && styles.faded,
          ]}
        >
          <ThemeProvider theme={fullScreen.isOn ? themes.dark : theme}>
            <VideoControls session={session} video={video} fullScreen={fullScreen} />
          </ThemeProvider>
        </View>
      )}
      {video && !fullScreen.isOn && <OnAirButton videoId={video.videoId} onTunedIn={onTunedIn} />}
      {isOn && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullScreen: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: ON_PICTURE.stage },
  // Keeps its size, so that the waiting page is ready to show a picture at once.
  closed: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0,
    zIndex: -1,
    pointerEvents: 'none',
  },
  stage: { flexShrink: 1, backgroundColor: ON_PICTURE.stage },
  over: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: ON_PICTURE.scrim },
  faded: { opacity: 0, pointerEvents: 'none' },
});
