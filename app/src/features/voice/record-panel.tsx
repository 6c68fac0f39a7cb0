import micIcon from '@iconify-icons/ic/round-mic';
import stopIcon from '@iconify-icons/ic/round-stop';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { MAX_VOICE_SECONDS } from '@/core/recordings/limits';
import { openMicrophoneSettings } from '@/core/recordings/microphone';
import type { VoiceProblem } from '@/core/recordings/voice-recorder';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { formatDuration } from '@/locales/format-duration';
import { Icon } from '@/views/controls/icon';
import { PillButton } from '@/views/controls/pill-button';
import { useHoldOrTap } from './use-hold-or-tap';

const BUTTON_SIZE = 128;

interface Props {
  problem?: VoiceProblem;
  onStart(): void;
}

export function RecordPanel({ problem, onStart }: Props): ReactNode {
  const { voiceRecorder, toasts } = useServices();
  const { phase, seconds } = useStore(voiceRecorder.store);
  const { colors } = useAppTheme();
  const text = useText(voiceText);
  const { stopRecording } = useText(recordingsText);
  const isRunning = phase !== 'idle';
  const { isHeld, handlers } = useHoldOrTap(isRunning, onStart, voiceRecorder.stop);

  const openSettings = async (): Promise<void> => {
    if (!(await openMicrophoneSettings())) toasts.show({ text: text.browserSettings });
  };

  return (
    <View style={styles.panel}>
      <View style={styles.above}>
        <Text variant="displaySmall" maxFontSizeMultiplier={1.3} style={styles.time}>
          {`${formatDuration(seconds)} / ${formatDuration(MAX_VOICE_SECONDS)}`}
        </Text>
      </View>
      <Pressable
        {...handlers}
        role="button"
        aria-label={isRunning ? stopRecording : text.hold}
        accessibilityHint={isRunning ? undefined : text.holdHint}
        cancelable={false}
        pressRetentionOffset={BUTTON_SIZE}
        style={[styles.button, { backgroundColor: isRunning ? colors.tertiary : colors.primary }]}
      >
        <Icon
          glyph={isRunning && !isHeld ? stopIcon : micIcon}
          size={56}
          color={isRunning ? colors.onTertiary : colors.onPrimary}
        />
      </Pressable>
      <View style={styles.below}>
        {problem ? (
          <Text variant="bodyLarge" role="alert" aria-live="polite" style={styles.centred}>
            {text.problems[problem]}
          </Text>
        ) : (
          <>
            <Text variant="titleMedium" style={styles.centred}>
              {!isRunning ? text.hold : isHeld ? text.releaseToStop : text.tapToStop}
            </Text>
            <Text variant="bodyMedium" style={[styles.centred, { color: colors.onSurfaceVariant }]}>
              {isRunning ? '' : text.holdHint}
            </Text>
          </>
        )}
        {problem === 'denied' && (
          <PillButton mode="tonal" label={text.openSettings} onPress={() => void openSettings()} />
        )}
      </View>
    </View>
  );
}

// The text below the button changes while it is held, so nothing above depends on its height.
const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 20, padding: SCREEN_MARGIN },
  above: { paddingTop: '15%' },
  time: { fontVariant: ['tabular-nums'], textAlign: 'center' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  below: { alignSelf: 'stretch', alignItems: 'center', gap: 8 },
  centred: { textAlign: 'center' },
});
