import type { Station } from '@greek-radio/domain/models/station';
import lockIcon from '@iconify-icons/ic/round-lock';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { VoiceProblem } from '@/core/recordings/voice-recorder';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { READING_COLUMN } from '@/theme/sizes';
import { EmptyState } from '@/views/controls/empty-state';
import { goBack } from '@/views/frame/go-back';
import { Screen } from '@/views/frame/screen';
import { UnlockSheet } from '@/views/recordings/unlock-sheet';
import { ClipReview } from './clip-review';
import { RecordPanel } from './record-panel';

export function VoiceScreen(): ReactNode {
  const { isKnown, isUnlocked } = useStore(useServices().unlock.store);
  const text = useText(voiceText);
  return (
    <Screen kind="page-with-player" title={text.title}>
      {isUnlocked && <VoiceMessage />}
      {isKnown && !isUnlocked && (
        <>
          <EmptyState glyph={lockIcon} text={text.locked} />
          <UnlockSheet onClose={goBack} />
        </>
      )}
    </Screen>
  );
}

function VoiceMessage(): ReactNode {
  const { voiceRecorder, recordingLibrary, playback } = useServices();
  const text = useText(voiceText);
  const [problem, setProblem] = useState<VoiceProblem>();
  const [take, setTake] = useState<{ id: string; station?: Station }>();
  const clip = useStore(recordingLibrary.store, ({ entries }) =>
    entries.find(({ id }) => id === take?.id),
  );
  // Leaving ends the message, which is saved like any other.
  useEffect(() => voiceRecorder.stop, [voiceRecorder]);

  const record = async (): Promise<void> => {
    const { station } = playback.store.getState();
    setProblem(undefined);
    const result = await voiceRecorder.record(text.title, station);
    if (typeof result === 'string') setProblem(result);
    else setTake({ id: result.id, station });
  };

  return (
    <ScrollView contentContainerStyle={styles.page}>
      {clip ? (
        <ClipReview clip={clip} station={take?.station} />
      ) : (
        <RecordPanel problem={problem} onStart={() => void record()} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, ...READING_COLUMN },
});
