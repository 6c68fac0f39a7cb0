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
import { NoticeStrip } from '@/views/controls/notice-strip';
import { goBack } from '@/views/frame/go-back';
import { Screen } from '@/views/frame/screen';
import { RadioBreak } from '@/views/recordings/radio-break';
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
  const services = useServices();
  const { voiceRecorder, recordingLibrary, playback } = services;
  const [radioBreak] = useState(() => new RadioBreak(services));
  const text = useText(voiceText);
  const [problem, setProblem] = useState<VoiceProblem>();
  const [clipId, setClipId] = useState<string>();
  const clip = useStore(recordingLibrary.store, ({ entries }) =>
    entries.find(({ id }) => id === clipId),
  );
  // Leaving ends the message, which is saved like any other.
  useEffect(() => voiceRecorder.stop, [voiceRecorder]);
  useEffect(() => () => radioBreak.end(), [radioBreak]);

  const record = async (): Promise<void> => {
    const { station } = playback.store.getState();
    setProblem(undefined);
    radioBreak.begin();
    const result = await voiceRecorder.record(text.title, station);
    if (typeof result === 'string') setProblem(result);
    else setClipId(result.id);
  };

  return (
    <ScrollView contentContainerStyle={styles.page}>
      {clip ? (
        <>
          <ResumeStrip radioBreak={radioBreak} />
          <ClipReview clip={clip} />
        </>
      ) : (
        <RecordPanel problem={problem} onStart={() => void record()} />
      )}
    </ScrollView>
  );
}

function ResumeStrip({ radioBreak }: { radioBreak: RadioBreak }): ReactNode {
  // The offer depends on the radio's state.
  useStore(useServices().playback.store);
  const offer = radioBreak.offer();
  return offer && <NoticeStrip {...offer} />;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, ...READING_COLUMN },
});
