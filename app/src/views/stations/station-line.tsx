import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { useLanguage } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { FavouriteButton } from './favourite-button';
import { Icon } from '@/views/controls/icon';
import { StationButton } from './station-button';
import { stationSummary } from './station-summary';
import { trackLine } from './track-line';
import { useIsTunedIn } from './use-is-tuned-in';

interface Props {
  station: Station;
  list: StationList;
  /** What is on air, where the backend knows. */
  track?: Track;
}

export const StationLine = memo(function StationLine({ station, list, track }: Props): ReactNode {
  const { titles } = useServices();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const isTunedIn = useIsTunedIn(station.id);
  const onAir = useStore(titles.store, (state) => (isTunedIn ? state.track : null)) ?? track;
  const detail = onAir ? trackLine(onAir) : stationSummary(station, language);

  return (
    <View style={[styles.row, isTunedIn && { backgroundColor: colors.surfaceContainer }]}>
      <StationButton station={station} list={list} detail={detail} style={styles.fill}>
        <View style={styles.fill}>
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
      </StationButton>
      <FavouriteButton station={station} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  fill: { flex: 1 },
});
