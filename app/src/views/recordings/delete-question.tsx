import type { ReactNode } from 'react';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { useRecordingActions } from './use-recording-actions';

interface Props {
  recording: StoredRecording;
  onClose(): void;
}

/** The only way to delete a recording. Open while it is mounted. */
export function DeleteQuestion({ recording, onClose }: Props): ReactNode {
  const { remove } = useRecordingActions();
  const text = useText(recordingsText);
  return (
    <ConfirmDialog
      title={text.deleteQuestion}
      message={text.deleteWarning(recording.title)}
      confirmLabel={text.delete}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void remove(recording);
      }}
    />
  );
}
