import type { Station } from '@greek-radio/domain/models/station';
import radioIcon from '@iconify-icons/ic/round-radio';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import { stationColours } from '@/theme/station-colours';
import { useAppTheme } from '@/theme/theme';
import { CarModeButton } from '@/views/player/car-mode-button';
import { EmptyState } from '@/views/controls/empty-state';
import { Screen } from '@/views/frame/screen';
import { StationEmblem } from '@/views/stations/station-emblem';
import { ContactButton } from './contact-button';
import { DataMeter } from './data-meter';
import { HeardSongsButton } from './heard-songs-button';
import { MainAction } from './main-action';
import { PlayerControls } from './player-controls';
import { RecordButton } from './record-button';
import { ShareButton } from './share-button';
import { TrackDetails } from './track-details';
import { VoiceMessageButton } from './voice-message-button';

export function NowPlayingScreen(): ReactNode {
  const station = useStore(useServices().playback.store, (state) => state.station);
  const text = useText(playerText);
  if (station) return <Player station={station} />;
  return (
    <Screen kind="page" title={text.nowPlaying} actions={<HeardSongsButton />}>
      <EmptyState
        glyph={radioIcon}
        text={text.nothingPlaying}
        action={{ label: text.chooseStation, run: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

function Player({ station }: { station: Station }): ReactNode {
  const tint = stationColours(station.id)[useAppTheme().dark ? 'dark' : 'light'];
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <Screen kind="page" title={station.name} tint={tint.page} actions={<CarModeButton />}>
      <ScrollView contentContainerStyle={[styles.page, isLandscape && styles.sideBySide]}>
        <FittedArtwork station={station} />
        <View style={[styles.panel, isLandscape && styles.sidePanel]}>
          <TrackDetails station={station} />
          <DataMeter />
          <MainAction tint={tint} />
          <PlayerControls station={station} tint={tint} />
          <View style={styles.quietRow}>
            <RecordButton />
            <VoiceMessageButton />
            <HeardSongsButton />
            <ShareButton station={station} />
            <ContactButton station={station} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

/** Takes the room that the controls leave, so it shrinks before they do. */
function FittedArtwork({ station }: { station: Station }): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.artworkRoom}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(420, layout.width, layout.height)))
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {size > 0 && <StationEmblem station={station} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: 8 },
  sideBySide: { flexDirection: 'row' },
  artworkRoom: { flex: 1, minHeight: 96, marginHorizontal: 32, marginVertical: 16 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  panel: { alignItems: 'center', justifyContent: 'center', gap: 12, paddingHorizontal: 8 },
  sidePanel: { flex: 1.5, gap: 4 },
  quietRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
