import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '@/views/frame/screen';
import { useVideoPlayer } from '@/views/videos/video-player';
import { WarmPlayer } from '@/views/videos/warm-player';
import { FullScreenMode } from './video-player/full-screen-mode';
import { PlayerPane } from './video-player/player-pane';
import { useFullScreen } from './video-player/use-full-screen';

interface Props extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
  onTunedIn?(): void;
}

/** A screen whose list has the player pinned above it, or beside it in a wide window. */
export function PlayerScreen({ title, actions, onTunedIn, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const isOpen = useStore(useVideoPlayer().session.store, (now) => now.video !== undefined);
  const fullScreen = useFullScreen(useIsFocused() && isOpen);
  const isBeside = width > height && width >= 560;

  return (
    <Screen
      title={title}
      kind={isOpen ? 'page' : 'page-with-player'}
      actions={actions}
      isBare={fullScreen.isOn}
    >
      <WarmPlayer />
      <FullScreenMode {...fullScreen} onExit={fullScreen.exit} />
      <View style={[styles.fill, isBeside && styles.beside]}>
        <PlayerPane fullScreen={fullScreen} isBeside={isBeside} onTunedIn={onTunedIn} />
        <View aria-hidden={fullScreen.isOn} style={[styles.fill, fullScreen.isOn && styles.hidden]}>
          {children}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  // Still laid out, so that the list keeps its place.
  hidden: { visibility: 'hidden' },
});
