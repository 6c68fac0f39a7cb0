import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { isRunning } from '@/core/videos/video-session';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { ON_PICTURE, VIDEO_ASPECT } from '@/theme/on-picture';
import { useVideoPlayer } from '@/views/videos/video-player';
import { PlayerFrame } from './player-frame';
import { StageCover } from './stage-cover';
import { stagePlace } from './stage-place';
import { useFadingControls } from './use-fading-controls';
import { FullScreenControls } from './video-controls';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The picture, and what lies over it. It is always one tree, since moving a web view reloads it. */
export function Stage(): ReactNode {
  const { backend } = useServices();
  const { session } = useVideoPlayer();
  const text = useText(videosText);
  const { frame, fullScreen } = useStore(stagePlace);
  const page = useStore(session.store, (now) => now.page);
  const video = useStore(session.store, (now) => frame && now.video);
  const isEmbedded = useStore(session.store, (now) => now.embedded);
  const isOn = useStore(session.store, isRunning);
  // An embedded player takes every touch, and has controls of its own that ours would hide.
  const areControlsOver = fullScreen !== undefined && fullScreen.isOn && !isEmbedded;
  const controls = useFadingControls(areControlsOver && isOn);
  const togglePlaying = (): void => (isOn ? session.pause() : session.resume());

  return (
    <View
      testID="stage"
      collapsable={false}
      aria-hidden={!video}
      style={[styles.stage, video ? frame : styles.waiting]}
    >
      {page && (
        <PlayerFrame key={page.key} link={page} url={backend.url + page.path} title={text.player} />
      )}
      {video && (
        <StageCover
          session={session}
          video={video}
          onTap={areControlsOver && isOn ? controls.toggle : togglePlaying}
        />
      )}
      {video && areControlsOver && (
        <View
          onFocus={controls.show}
          onTouchStart={controls.show}
          onPointerMove={controls.show}
          style={[styles.over, !controls.isShown && styles.faded]}
        >
          <FullScreenControls session={session} video={video} fullScreen={fullScreen} />
        </View>
      )}
      {isOn && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', backgroundColor: ON_PICTURE.stage },
  // Keeps a size, so that the page is ready to show a picture at once.
  waiting: {
    top: 0,
    width: '100%',
    maxHeight: '100%',
    aspectRatio: VIDEO_ASPECT,
    opacity: 0,
    pointerEvents: 'none',
  },
  over: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: ON_PICTURE.scrim },
  faded: { opacity: 0, pointerEvents: 'none' },
});
