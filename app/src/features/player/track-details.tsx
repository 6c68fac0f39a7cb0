import type { Station } from '@greek-radio/domain/models/station';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useLanguage, useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { stationSummary } from '@/views/stations/station-summary';
import { usePlaybackStatus } from '@/views/player/use-playback';

/** The song and its artist, or the station when it names none, over the playback state. */
export function TrackDetails({ station }: { station: Station }): ReactNode {
  const track = useStore(useServices().titles.store, (state) => state.track);
  const { colors } = useAppTheme();
  const language = useLanguage();
  const text = useText(playerText);
  const { status, isWaiting, isTrouble } = usePlaybackStatus();

  return (
    <View style={styles.details}>
      <Text variant="headlineSmall" numberOfLines={2} style={styles.centred}>
        {track ? (track.title ?? track.rawTitle) : station.name}
      </Text>
      <Text variant="titleMedium" numberOfLines={2} style={styles.centred}>
        {track?.artist ?? stationSummary(station, language)}
      </Text>
      <View role="status" aria-live="polite" style={styles.status}>
        {isWaiting && <ActivityIndicator aria-hidden size={16} color={colors.onSurfaceVariant} />}
        <Text
          variant="bodyMedium"
          style={[styles.centred, { color: isTrouble ? colors.error : colors.onSurfaceVariant }]}
        >
          {status ?? text.live}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', paddingHorizontal: 16, gap: 4 },
  centred: { textAlign: 'center', flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
