import { useState, type ReactNode } from 'react';
import { logFailure } from '@/core/platform/event-log';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { MAX_TITLE_LENGTH } from '@/core/recordings/limits';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { TextField } from '@/views/controls/text-field';

interface Props {
  recording: StoredRecording;
  onClose(): void;
}

export function RenameDialog({ recording, onClose }: Props): ReactNode {
  const { recordingLibrary } = useServices();
  const text = useText(recordingsText);
  const [title, setTitle] = useState(recording.title);
  const [error, setError] = useState<string>();

  const save = (): void => {
    if (!title.trim()) return setError(text.nameMissing);
    recordingLibrary.rename(recording.id, title.trim()).then(onClose, (cause: unknown) => {
      logFailure('Renaming a recording', cause);
      setError(text.renameFailed);
    });
  };

  return (
    <ConfirmDialog title={text.rename} confirmLabel={text.save} onConfirm={save} onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={text.name}
        value={title}
        error={error}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={save}
        onChangeText={(typed) => {
          setTitle(typed);
          setError(undefined);
        }}
      />
    </ConfirmDialog>
  );
}
