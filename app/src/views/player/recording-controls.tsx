import broadcastIcon from '@iconify-icons/ic/round-graphic-eq';
import voiceIcon from '@iconify-icons/ic/round-mic';
import pauseIcon from '@iconify-icons/ic/round-pause';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import stopIcon from '@iconify-icons/ic/round-stop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { IconButton } from '@/views/controls/icon-button';
import { SeekBar } from '@/views/controls/seek-bar';
import { dateOf, lengthOf } from '@/views/recordings/recording-facts';

/** A key or a screen reader moves by a tenth of a short recording, and by this in a long one. */
const MAX_STEP_SECONDS = 30;

interface Props {
  recording: StoredRecording;
  isOneRow: boolean;
}

/** The mini player's content while a recording has the sound. */
export function RecordingControls({ recording, isOneRow }: Props): ReactNode {
  const { recordingPlayer } = useServices();
  const isPlaying = useStore(recordingPlayer.store, (state) => state.isPlaying);
  const { colors } = useAppTheme();
  const labels = useText(playerText);
  const text = useText(recordingsText);

  return (
    <View style={[styles.fill, isOneRow && styles.row]}>
      <View style={[styles.row, isOneRow && styles.fill]}>
        <View style={[styles.emblem, { backgroundColor: colors.tertiaryContainer }]}>
          <Icon
            glyph={recording.kind === 'voice' ? voiceIcon : broadcastIcon}
            color={colors.onTertiaryContainer}
          />
        </View>
        <View style={styles.fill}>
          <Text variant="titleMedium" numberOfLines={1}>
            {recording.title}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
            {dateOf(recording, text)}
          </Text>
        </View>
        <IconButton
          glyph={stopIcon}
          label={labels.stop}
          color={colors.onSurface}
          onPress={recordingPlayer.stop}
        />
        <IconButton
          glyph={isPlaying ? pauseIcon : playIcon}
          label={isPlaying ? labels.pause : labels.play}
          iconSize={32}
          color={colors.primary}
          onPress={() => void recordingPlayer.toggle(recording)}
        />
      </View>
      <View style={[styles.row, styles.progress, isOneRow && styles.beside]}>
        <Progress recording={recording} />
      </View>
    </View>
  );
}

function Progress({ recording }: Pick<Props, 'recording'>): ReactNode {
  const { recordingPlayer } = useServices();
  const { seconds, canSeek } = useStore(recordingPlayer.store);
  const { colors } = useAppTheme();
  const text = useText(recordingsText);
  const { durationSec } = recording;
  if (!canSeek) {
    return (
      <Text variant="labelMedium" style={[styles.time, { color: colors.onSurfaceVariant }]}>
        {lengthOf(recording, seconds)}
      </Text>
    );
  }
  return (
    <SeekBar
      label={text.position}
      position={Math.min(seconds, durationSec)}
      duration={durationSec}
      stepSeconds={Math.min(MAX_STEP_SECONDS, Math.ceil(durationSec / 10))}
      // The stored length is rounded, so its last second may lie past the file's end.
      onSeek={(place) => recordingPlayer.seek(Math.max(0, Math.min(place, durationSec - 1)))}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  emblem: { padding: 10, borderRadius: 8, marginRight: 16 },
  progress: { minHeight: TOUCH_TARGET, paddingRight: 8 },
  beside: { flex: 1, marginLeft: 8 },
  time: { fontVariant: ['tabular-nums'] },
});
