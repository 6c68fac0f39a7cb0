import type { VideoResult } from '@greek-radio/domain/models/video';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { neighbour } from '@/core/videos/video-queue';
import type { VideoSession } from '@/core/videos/video-session';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { ON_PICTURE } from '@/theme/on-picture';
import { themes } from '@/theme/theme';
import { PillButton } from '@/views/controls/pill-button';
import { VideoThumbnail } from '@/views/videos/video-thumbnail';

const { primary, onPrimary, secondaryContainer, onSecondaryContainer } = themes.dark.colors;

interface Props {
  session: VideoSession;
  video: VideoResult;
  onTap(): void;
}

function Failure({ session }: Pick<Props, 'session'>): ReactNode {
  const text = useText(videosText);
  const { retry } = useText(commonText);
  const isWaiting = useStore(session.store, ({ state }) => state === 'waiting');
  const hasNext = useStore(session.store, (now) => Boolean(neighbour(now, 1)));
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.failure}
    >
      <Text variant="titleMedium" role="alert" style={styles.message}>
        {isWaiting ? text.waiting : text.failed}
      </Text>
      <View style={styles.buttons}>
        <PillButton
          label={retry}
          tint={{ button: primary, onButton: onPrimary }}
          onPress={() => session.resume()}
        />
        {hasNext && !isWaiting && (
          <PillButton
            label={text.next}
            tint={{ button: secondaryContainer, onButton: onSecondaryContainer }}
            onPress={() => session.next()}
          />
        )}
      </View>
    </ScrollView>
  );
}

export function Poster({ video }: Pick<Props, 'video'>): ReactNode {
  return <VideoThumbnail video={video} style={styles.poster} />;
}

/** What lies over the page: the thumbnail until there is a picture, a spinner, or a failure. */
export function StageCover({ session, video, onTap }: Props): ReactNode {
  const { loading } = useText(commonText);
  const state = useStore(session.store, (now) => now.state);
  const isEmbedded = useStore(session.store, (now) => now.embedded);
  const hasPicture = useStore(session.store, (now) => now.hasPicture);
  const hasStopped = state === 'failed' || state === 'waiting';
  if (isEmbedded && state === 'playing') return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      {(!hasPicture || isEmbedded) && <Poster video={video} />}
      {state === 'loading' && (
        <ActivityIndicator
          color={ON_PICTURE.text}
          aria-label={loading}
          style={[styles.spinner, styles.scrim]}
        />
      )}
      {hasStopped ? (
        <Failure session={session} />
      ) : (
        // A short cut for the finger: the controls offer the same to everyone else.
        <Pressable aria-hidden tabIndex={-1} onPress={onTap} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  poster: { height: '100%', maxWidth: '100%', borderRadius: 0 },
  scrim: { backgroundColor: ON_PICTURE.scrim },
  spinner: { position: 'absolute', width: 48, height: 48, borderRadius: 24 },
  failure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 12 },
  message: { color: ON_PICTURE.text, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
