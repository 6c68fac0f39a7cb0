import pauseIcon from '@iconify-icons/ic/round-pause';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { dateOf, lengthOf } from './recording-facts';
import { useRecordingActions } from './use-recording-actions';

interface Props extends PropsWithChildren {
  recording: StoredRecording;
}

/** The whole row plays and pauses. Children, such as a menu button, go at its end. */
export function RecordingRow({ recording, children }: Props): ReactNode {
  const { id, kind, title, stationName } = recording;
  const { recordingPlayer } = useServices();
  const inPlayer = useStore(recordingPlayer.store, (state) =>
    (state.id ?? state.setAsideId) === id ? state : undefined,
  );
  const keptPlace = useStore(recordingPlayer.places.store, (places) => places[id]);
  const { toggle } = useRecordingActions();
  const { colors } = useAppTheme();
  const text = useText(recordingsText);

  const muted = { color: colors.onSurfaceVariant };
  const source = [text.kinds[kind], stationName].filter((part) => part && part !== title);
  const date = dateOf(recording, text);
  const length = lengthOf(recording, inPlayer?.seconds ?? keptPlace);
  const label = (inPlayer?.isPlaying ? text.pause : text.play)(title);

  return (
    <View style={[styles.row, inPlayer?.id === id && { backgroundColor: colors.surfaceContainer }]}>
      <Pressable
        role="button"
        aria-label={[label, ...source, date, length].join(', ')}
        onPress={() => void toggle(recording)}
        style={({ pressed }) => [styles.play, pressed && styles.pressed]}
      >
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {source.length > 0 && (
            <Text variant="bodyMedium" numberOfLines={1} style={muted}>
              {source.join(' · ')}
            </Text>
          )}
          <View style={styles.facts}>
            <Text variant="bodySmall" style={muted}>
              {date}
            </Text>
            <Text variant="bodySmall" style={[styles.length, muted]}>
              {length}
            </Text>
          </View>
        </View>
        <View style={[styles.pill, { backgroundColor: colors.primary }]}>
          <Icon glyph={inPlayer?.isPlaying ? pauseIcon : playIcon} color={colors.onPrimary} />
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  play: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1, gap: 2 },
  title: { fontFamily: FONT.bold },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  length: { fontVariant: ['tabular-nums'] },
  pill: { width: 52, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
});
