import dotIcon from '@iconify-icons/ic/round-fiber-manual-record';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { useAppTheme } from '@/theme/theme';
import { formatDuration } from '@/locales/format-duration';
import { Icon } from '@/views/controls/icon';

/** A dot and the elapsed time, while a broadcast is being recorded. */
export function RecordingMark(): ReactNode {
  const seconds = useStore(useServices().broadcastRecorder.store, (state) => state.active?.seconds);
  const { colors } = useAppTheme();
  if (seconds === undefined) return null;
  return (
    <View testID="recording-mark" style={styles.mark}>
      <Icon glyph={dotIcon} size={16} color={colors.tertiary} />
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.5}
        style={[styles.time, { color: colors.tertiary }]}
      >
        {formatDuration(seconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 8 },
  time: { fontVariant: ['tabular-nums'] },
});
