import type { Station } from '@greek-radio/domain/models/station';
import type { ChartSong } from '@greek-radio/domain/models/video';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { SectionHeading } from '@/views/controls/section-heading';
import { StationButton } from '@/views/stations/station-button';
import { useIsTunedIn } from '@/views/stations/use-is-tuned-in';

interface LineProps {
  station: Station;
  plays: number;
  list: StationList;
}

function StationPlays({ station, plays, list }: LineProps): ReactNode {
  const { colors } = useAppTheme();
  const isTunedIn = useIsTunedIn(station.id);
  const detail = useText(videosText).plays(plays);
  return (
    <StationButton
      station={station}
      list={list}
      detail={detail}
      style={[styles.row, isTunedIn && { backgroundColor: colors.surfaceContainer }]}
    >
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {station.name}
        </Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {detail}
        </Text>
      </View>
      <Icon glyph={isTunedIn ? soundIcon : playIcon} color={colors.primary} />
    </StationButton>
  );
}

/** The stations that play a song most. A tap tunes in, and Next station stays among them. */
export function SongStations({ song }: { song: ChartSong }): ReactNode {
  const text = useText(videosText);
  const byId = useStore(useServices().catalogue.store, (state) => state.byId);
  const lines = song.stations.flatMap(({ stationId, plays }) => {
    const station = byId.get(stationId);
    return station ? { station, plays } : [];
  });
  if (lines.length === 0) return null;

  const list = { id: `song/${song.songId}`, stations: lines.map(({ station }) => station) };
  return (
    <>
      <SectionHeading>{text.playedMostOn}</SectionHeading>
      {lines.map((line) => (
        <StationPlays key={line.station.id} {...line} list={list} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SCREEN_MARGIN }, text: { flex: 1 } });
