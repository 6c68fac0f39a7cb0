import recordingsIcon from '@iconify-icons/ic/round-graphic-eq';
import moreIcon from '@iconify-icons/ic/round-more-vert';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { IconButton } from '@/views/controls/icon-button';
import { useMenu } from '@/views/controls/use-menu';
import { Screen } from '@/views/frame/screen';
import { DeleteQuestion } from '@/views/recordings/delete-question';
import { RecordingRow } from '@/views/recordings/recording-row';
import { useRecordingActions } from '@/views/recordings/use-recording-actions';
import { useVoiceMail } from '@/views/recordings/use-voice-mail';
import { RecorderStrip, RecoveryStrip } from './recorder-strip';
import { RenameDialog } from './rename-dialog';

export function RecordingsScreen(): ReactNode {
  const { status, entries } = useStore(useServices().recordingLibrary.store);
  const { share } = useRecordingActions();
  const mail = useVoiceMail();
  const showMenu = useMenu();
  const title = useText(commonText).recordings;
  const text = useText(recordingsText);
  const { sendToStation } = useText(voiceText);
  const [renaming, setRenaming] = useState<StoredRecording>();
  const [deleting, setDeleting] = useState<StoredRecording>();

  const openMenu = (recording: StoredRecording): void => {
    const send = { label: sendToStation, run: () => mail.sendToStation(recording) };
    showMenu(recording.title, [
      ...(recording.kind === 'voice' ? [send] : []),
      { label: text.rename, run: () => setRenaming(recording) },
      { label: text.share, run: () => void share(recording) },
      { label: text.delete, run: () => setDeleting(recording), isDestructive: true },
    ]);
  };
  const placeholder = {
    loading: <LoadingState />,
    failed: <EmptyState text={text.loadFailed} />,
    ready: <EmptyState glyph={recordingsIcon} text={text.empty} detail={text.emptyHint} />,
  }[status];

  return (
    <Screen kind="tab" title={title}>
      <RecoveryStrip />
      <RecorderStrip />
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        // A new recording goes on top, where it has to be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={placeholder}
        renderItem={({ item }) => (
          <RecordingRow recording={item}>
            <IconButton
              glyph={moreIcon}
              label={text.options(item.title)}
              onPress={() => openMenu(item)}
            />
          </RecordingRow>
        )}
      />
      {mail.shareOffer}
      {renaming && <RenameDialog recording={renaming} onClose={() => setRenaming(undefined)} />}
      {deleting && <DeleteQuestion recording={deleting} onClose={() => setDeleting(undefined)} />}
    </Screen>
  );
}
