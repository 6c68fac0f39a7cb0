import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '@/views/frame/screen';
import { FullScreenMode } from './video-player/full-screen-mode';
import { PlayerPane } from './video-player/player-pane';
import { useFullScreen } from './video-player/use-full-screen';
import type { VideoSession } from '@/core/videos/video-session';

/** Long enough for the list to be drawn first. */
const WARM_UP_DELAY_MS = 250;

interface Props extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
  session: VideoSession;
  onTunedIn(): void;
}

/** A screen whose list has the player pinned above it, or beside it in a wide window. */
export function PlayerScreen({ title, actions, session, onTunedIn, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const isOpen = useStore(session.store, (now) => now.video !== undefined);
  const fullScreen = useFullScreen(isOpen);
  const isBeside = width > height && width >= 560;
  useEffect(() => {
    const timer = setTimeout(() => session.warmUp(), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session]);

  return (
    <Screen
      title={title}
      kind={isOpen ? 'page' : 'page-with-player'}
      actions={actions}
      isBare={fullScreen.isOn}
    >
      <FullScreenMode {...fullScreen} onExit={fullScreen.exit} />
      <View style={[styles.fill, isBeside && styles.beside]}>
        <PlayerPane
          session={session}
          fullScreen={fullScreen}
          isBeside={isBeside}
          onTunedIn={onTunedIn}
        />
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
