import recordIcon from '@iconify-icons/ic/round-radio-button-checked';
import stopIcon from '@iconify-icons/ic/round-stop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { formatDuration } from '@/locales/format-duration';
import { IconButton } from '@/views/controls/icon-button';

export function RecordButton(): ReactNode {
  const { broadcastRecorder, recordingLibrary, toasts } = useServices();
  const seconds = useStore(broadcastRecorder.store, (state) => state.active?.seconds);
  const { colors } = useAppTheme();
  const text = useText(recordingsText);

  const start = (): void => {
    if (recordingLibrary.store.getState().status === 'failed')
      return toasts.show({ text: text.loadFailed });
    void broadcastRecorder.start();
  };

  if (seconds === undefined) {
    return (
      <IconButton glyph={recordIcon} label={text.record} color={colors.tertiary} onPress={start} />
    );
  }
  return (
    <View style={styles.running}>
      <IconButton
        glyph={stopIcon}
        label={text.stopRecording}
        color={colors.onTertiary}
        background={colors.tertiary}
        onPress={() => broadcastRecorder.stop()}
      />
      <Text role="timer" variant="labelLarge" style={styles.time}>
        {formatDuration(seconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  running: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  time: { fontVariant: ['tabular-nums'] },
});
