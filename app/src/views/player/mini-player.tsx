import type { Station } from '@greek-radio/domain/models/station';
import { router, useNavigation } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN, SHORT_SCREEN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { FavouriteButton } from '@/views/stations/favourite-button';
import { IconButton } from '@/views/controls/icon-button';
import { Marquee } from '@/views/controls/marquee';
import { PillButton } from '@/views/controls/pill-button';
import { RecordingMark } from '@/views/recordings/recording-mark';
import { StationEmblem } from '@/views/stations/station-emblem';
import { trackLine } from '@/views/stations/track-line';
import { RecordingControls } from './recording-controls';
import { usePlaybackStatus } from './use-playback';
import { useTransportButtons } from './use-transport-buttons';

const CONTROLS_WIDTH = 5 * TOUCH_TARGET;

/** Goes back to Now Playing where it lies beneath this screen, so that copies never pile up. */
function useExpandPlayer(): () => void {
  const navigation = useNavigation();
  return () => {
    const isBeneath = navigation.getState()?.routes.some(({ name }) => name === 'now-playing');
    if (isBeneath) router.dismissTo('/now-playing');
    else router.navigate('/now-playing');
  };
}

/** Shows the recording that has the sound, else the station. Hidden with neither. */
export const MiniPlayer = memo(function MiniPlayer(): ReactNode {
  const { playback, recordingLibrary, recordingPlayer } = useServices();
  const station = useStore(playback.store, (state) => state.station);
  const recordingId = useStore(recordingPlayer.store, (state) => state.id);
  const recording = useStore(recordingLibrary.store, ({ entries }) =>
    entries.find(({ id }) => id === recordingId),
  );
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  if (!station && !recording) return null;

  const isOneRow = height < SHORT_SCREEN || width >= 700;
  return (
    <View testID="mini-player" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {recording ? (
        <RecordingControls recording={recording} isOneRow={isOneRow} />
      ) : (
        station && <Radio station={station} isOneRow={isOneRow} />
      )}
    </View>
  );
});

function Radio({ station, isOneRow }: { station: Station; isOneRow: boolean }): ReactNode {
  const { width } = useWindowDimensions();
  const expandPlayer = useExpandPlayer();
  // On a narrow phone the five controls need the whole width, so the artwork joins the text.
  const hasLargeArtwork = !isOneRow && width >= CONTROLS_WIDTH + 88 + 2 * SCREEN_MARGIN;
  return (
    <>
      {hasLargeArtwork && (
        <Pressable accessible={false} tabIndex={-1} onPress={expandPlayer}>
          <StationEmblem station={station} size={88} />
        </Pressable>
      )}
      <View style={[styles.fill, isOneRow && styles.row]}>
        <Summary station={station} showsArtwork={!hasLargeArtwork} />
        <View style={[styles.row, isOneRow && styles.sideControls]}>
          <Controls station={station} />
        </View>
      </View>
    </>
  );
}

function Summary({
  station,
  showsArtwork,
}: {
  station: Station;
  showsArtwork: boolean;
}): ReactNode {
  const track = useStore(useServices().titles.store, (state) => state.track);
  const { colors } = useAppTheme();
  const text = useText(playerText);
  const { status, isWaiting, isTrouble } = usePlaybackStatus();
  const expandPlayer = useExpandPlayer();
  const line = status ?? (track ? trackLine(track) : text.live);

  return (
    <View style={[styles.row, styles.summary]}>
      {showsArtwork && <StationEmblem station={station} size={44} />}
      <View style={[styles.fill, styles.text]}>
        <Text testID="mini-player-station" variant="titleMedium" numberOfLines={1}>
          {station.name}
        </Text>
        <View aria-live={isTrouble ? 'polite' : 'off'}>
          <Marquee style={{ color: isTrouble ? colors.error : colors.onSurfaceVariant }}>
            {line}
          </Marquee>
        </View>
      </View>
      <RecordingMark />
      {isWaiting && <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
      {/* Over the text and not around it, which leaves the song to be read out. */}
      <Pressable
        role="button"
        aria-label={text.expandPlayer}
        onPress={expandPlayer}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.surfaceContainer, opacity: 0.5 },
        ]}
      />
    </View>
  );
}

function Controls({ station }: { station: Station }): ReactNode {
  const { colors } = useAppTheme();
  const { stop, previous, toggle, next } = useTransportButtons();
  const { isUnavailable } = usePlaybackStatus();
  const look = { color: colors.onSurface, style: isUnavailable ? undefined : styles.fill };

  return (
    <>
      <IconButton {...stop} {...look} />
      {!isUnavailable && <IconButton {...previous} {...look} />}
      <IconButton {...toggle} {...look} iconSize={32} color={colors.primary} />
      {isUnavailable ? (
        <PillButton label={next.label} onPress={next.onPress} style={styles.nextStation} />
      ) : (
        <>
          <IconButton {...next} {...look} />
          <FavouriteButton station={station} style={styles.fill} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    paddingVertical: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  sideControls: { width: CONTROLS_WIDTH + 40 },
  summary: { minHeight: TOUCH_TARGET, flexGrow: 1, flexShrink: 1 },
  text: { marginLeft: 16 },
  spinner: { marginHorizontal: 12 },
  nextStation: { flex: 1, paddingHorizontal: 8, marginHorizontal: 8 },
});
