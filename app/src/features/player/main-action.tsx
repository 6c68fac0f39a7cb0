import videoIcon from '@iconify-icons/ic/round-smart-display';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import type { PageTint } from '@/theme/station-colours';
import { PillButton } from '@/views/controls/pill-button';
import { usePlaybackStatus } from '@/views/player/use-playback';
import { useTransportButtons } from '@/views/player/use-transport-buttons';
import { useWatchSong } from '@/views/videos/use-open-video';
import { useSavedQuery } from '@/views/videos/use-saved-query';
import { WarmPlayer } from '@/views/videos/warm-player';

interface Props {
  tint: PageTint;
}

/** The one pill: the way out of a dead station, otherwise the song's video. */
export function MainAction({ tint }: Props): ReactNode {
  const { next } = useTransportButtons();
  if (usePlaybackStatus().isUnavailable) return <PillButton {...next} tint={tint} />;
  return <WatchVideo tint={tint} />;
}

/** Looks for each song's video while somebody can see the answer. */
function WatchVideo({ tint }: Props): ReactNode {
  const { titles, videos } = useServices();
  const { watchVideo } = useText(playerText);
  const { noVideoYet } = useText(videosText);
  const watchSong = useWatchSong();
  const song = useStore(titles.store, ({ track }) =>
    track?.artist && track.title ? track.rawTitle : '',
  );
  const isAppInView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isSeen = useIsFocused() && isAppInView;
  const { data: found } = useSavedQuery(videos.matches('song', song), isSeen && song !== '');

  return (
    <View style={styles.column}>
      <PillButton
        glyph={videoIcon}
        label={watchVideo}
        tint={tint}
        disabled={!song}
        onPress={() => watchSong(song)}
      />
      <View style={styles.note}>
        {found?.length === 0 && (
          <Text variant="bodySmall" style={styles.centred}>
            {noVideoYet}
          </Text>
        )}
      </View>
      {found?.[0] && <WarmPlayer />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', maxWidth: '100%' },
  // Its room is kept, so that the button doesn't move under a finger when the answer comes.
  note: { minHeight: 16, marginTop: 2, marginBottom: -4 },
  centred: { textAlign: 'center' },
});
