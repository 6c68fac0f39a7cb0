import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { StationList } from '@/core/services/playback/playback-state';
import { useServices } from '@/core/use-services';
import { useLanguage } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { FavouriteButton } from './favourite-button';
import { Icon } from './icon';
import { StationArtwork } from './station-artwork';
import { stationSummary } from './station-summary';
import { trackLine } from './track-line';
import { useIsTunedIn } from './use-playback';

interface Props {
  station: Station;
  list: StationList;
  /** What is on air, where the backend knows. */
  track?: Track;
}

export const StationRow = memo(function StationRow({ station, list, track }: Props): ReactNode {
  const { playback, titles } = useServices();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const isTunedIn = useIsTunedIn(station.id);
  const onAir = useStore(titles.store, (state) => (isTunedIn ? state.track : null)) ?? track;
  const detail = onAir ? trackLine(onAir) : stationSummary(station, language);

  return (
    <View style={[styles.row, isTunedIn && { backgroundColor: colors.surfaceContainer }]}>
      <Pressable
        role="button"
        aria-label={`${station.name}, ${detail}`}
        aria-current={isTunedIn}
        onPress={() => playback.play(station, list)}
        style={({ pressed }) => [styles.play, pressed && styles.pressed]}
      >
        <StationArtwork station={station} size={56} />
        <View style={styles.text}>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            style={isTunedIn && { color: colors.primary }}
          >
            {station.name}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
            {detail}
          </Text>
        </View>
        {isTunedIn && <Icon glyph={soundIcon} size={20} color={colors.primary} />}
      </Pressable>
      <FavouriteButton station={station} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  play: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, marginLeft: 16 },
});
