import { MissingFileError, type StoredRecording } from '@/core/recordings/recording-library';
import { logFailure } from '@/core/platform/event-log';
import { shareFile } from '@/core/platform/share/share-file';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';

type Action = (recording: StoredRecording) => Promise<void>;

/** None rejects: each says in a toast what went wrong. */
export function useRecordingActions(): Record<'toggle' | 'share' | 'remove', Action> {
  const { recordingLibrary, recordingPlayer, toasts } = useServices();
  const text = useText(recordingsText);
  const reporting =
    (doing: string, failure: string, action: Action): Action =>
    (recording) =>
      action(recording).catch((error: unknown) => {
        logFailure(doing, error);
        toasts.show({ text: error instanceof MissingFileError ? text.fileMissing : failure });
      });

  return {
    toggle: reporting('Opening a recording', text.unplayable, (recording) =>
      recordingPlayer.toggle(recording),
    ),
    share: reporting('Sharing a recording', text.shareFailed, async (recording) =>
      shareFile(await recordingLibrary.fileToSend(recording), recording.title),
    ),
    remove: reporting('Deleting a recording', text.deleteFailed, async (recording) => {
      recordingPlayer.forget(recording.id);
      await recordingLibrary.remove(recording);
    }),
  };
}
