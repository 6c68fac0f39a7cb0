import stopIcon from '@iconify-icons/ic/round-stop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { recoveryMessage, stopMessage } from '@/core/recordings/stop-message';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { formatDuration } from '@/locales/format-duration';
import { IconButton } from '@/views/controls/icon-button';
import { NoticeStrip } from '@/views/controls/notice-strip';

/** What was kept after the app was killed. */
export function RecoveryStrip(): ReactNode {
  const { recordingLibrary } = useServices();
  const recoveries = useStore(recordingLibrary.store, (state) => state.recoveries);
  const text = useText(recordingsText);
  if (!recoveries) return null;
  const dismiss = (): void => recordingLibrary.dismissRecoveries();
  return <NoticeStrip text={recoveryMessage(recoveries, text)} onDismiss={dismiss} />;
}

/** The recording under way, or why the last one ended by itself. */
export function RecorderStrip(): ReactNode {
  const { broadcastRecorder } = useServices();
  const { active, interrupted } = useStore(broadcastRecorder.store);
  const { colors } = useAppTheme();
  const text = useText(recordingsText);
  if (interrupted) {
    const dismiss = (): void => broadcastRecorder.dismissInterruption();
    return <NoticeStrip text={stopMessage(interrupted, text)} onDismiss={dismiss} />;
  }
  if (!active) return null;

  const ink = { color: colors.onTertiaryContainer };
  return (
    <View style={[styles.strip, { backgroundColor: colors.tertiaryContainer }]}>
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={1} style={ink}>
          {active.stationName}
        </Text>
        <Text variant="bodyMedium" style={ink}>
          {`${text.recordingNow} · ${formatDuration(active.seconds)}`}
        </Text>
      </View>
      <IconButton
        glyph={stopIcon}
        label={text.stopRecording}
        background={colors.tertiary}
        color={colors.onTertiary}
        onPress={() => broadcastRecorder.stop()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
