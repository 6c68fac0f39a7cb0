import { useSegments } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useVideoPlayer, VideoPlayer, VideoPlayerContext } from '@/views/videos/video-player';
import { Stage } from './video-player/stage';

/** The routes that draw a `PlayerScreen`. A video plays on from one of them to another. */
const PLAYER_ROUTES = ['song', 'top-50', 'video'];

/**
 * Holds the one player page above the screens. A phone's web view works only while it is in the
 * window, so no screen could have the page ready before that screen is opened.
 */
export function VideoHost({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [player] = useState(() => new VideoPlayer(services));
  useEffect(() => player.run(), [player]);
  return (
    <VideoPlayerContext value={player}>
      <View style={styles.fill}>
        {children}
        <PlayerLayer />
      </View>
    </VideoPlayerContext>
  );
}

function PlayerLayer(): ReactNode {
  const player = useVideoPlayer();
  const isOnPlayerRoute = PLAYER_ROUTES.includes(useSegments()[0] ?? '');
  useEffect(() => (isOnPlayerRoute ? () => player.close() : undefined), [isOnPlayerRoute, player]);
  return useStore(player.session.store, ({ page, video }) => Boolean(page ?? video)) && <Stage />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
