import { useQuery } from '@tanstack/react-query';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { ON_PICTURE, VIDEO_ASPECT } from '@/theme/on-picture';
import { useAppTheme } from '@/theme/theme';
import { useVideoPlayer } from '@/views/videos/video-player';
import { useSettledVideoId } from './head-start';
import { OnAirButton } from './on-air-button';
import { Poster } from './stage-cover';
import { useStageRoom } from './stage-place';
import type { FullScreen } from './use-full-screen';
import { FullScreenControls, VideoControls } from './video-controls';

/** Of the window's height, so that the list under the player keeps some room. */
const TALLEST_STAGE = 0.4;

interface Props {
  fullScreen: FullScreen;
  /** Beside the list, and not above it. */
  isBeside: boolean;
  onTunedIn?(): void;
}

function VideoOnAir({
  videoId,
  onTunedIn,
}: Pick<Props, 'onTunedIn'> & { videoId: string }): ReactNode {
  const { data, isSuccess } = useQuery(useServices().videos.videoOnAir(videoId));
  return isSuccess && <OnAirButton stations={data[0]?.onAir ?? []} onTunedIn={onTunedIn} />;
}

/** A screen's part of the player: room for the picture, and the controls under it. */
export function PlayerPane({ fullScreen, isBeside, onTunedIn }: Props): ReactNode {
  const { session } = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const { width, height } = useWindowDimensions();
  const video = useStore(session.store, (now) => now.video);
  const isEmbedded = useStore(session.store, (now) => now.embedded);
  const settledId = useSettledVideoId(session);
  const room = useRef<ComponentRef<typeof View>>(null);
  const { isSliding, measure } = useStageRoom(room, fullScreen);

  const paneWidth = isBeside ? width * 0.56 : width;
  const stageHeight = Math.min(
    Math.ceil(paneWidth / VIDEO_ASPECT),
    height * (isBeside ? 1 : TALLEST_STAGE),
  );
  const inline = {
    backgroundColor: colors.surfaceContainer,
    width: isBeside ? paneWidth : undefined,
  };

  return (
    <>
      {/* A strip above the pane moves it with no layout event, but it resizes this. */}
      <View onLayout={measure} style={styles.gauge} />
      <View
        role="region"
        aria-label={text.player}
        aria-hidden={!video}
        style={fullScreen.isOn ? styles.fullScreen : [inline, !video && styles.closed]}
      >
        <View
          ref={room}
          onLayout={measure}
          style={[styles.room, fullScreen.isOn ? styles.fill : { height: stageHeight }]}
        >
          {video && isSliding && <Poster video={video} />}
        </View>
        {video && !fullScreen.isOn && (
          <>
            <VideoControls session={session} video={video} fullScreen={fullScreen} />
            {settledId === video.videoId && (
              <VideoOnAir videoId={settledId} onTunedIn={onTunedIn} />
            )}
          </>
        )}
        {video && fullScreen.isOn && isEmbedded && (
          <FullScreenControls session={session} video={video} fullScreen={fullScreen} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gauge: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fullScreen: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: ON_PICTURE.stage },
  // Keeps its place and size, so that these are known before the tap.
  closed: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0,
    zIndex: -1,
    pointerEvents: 'none',
  },
  room: { flexShrink: 1, alignItems: 'center', backgroundColor: ON_PICTURE.stage },
});
