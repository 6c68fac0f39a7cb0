import { MissingFileError, type StoredRecording } from '@/core/recordings/recording-library';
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
    (failure: string, action: Action): Action =>
    (recording) =>
      action(recording).catch((error: unknown) =>
        toasts.show({ text: error instanceof MissingFileError ? text.fileMissing : failure }),
      );

  return {
    toggle: reporting(text.unplayable, (recording) => recordingPlayer.toggle(recording)),
    share: reporting(text.shareFailed, async (recording) =>
      shareFile(await recordingLibrary.fileToSend(recording), recording.title),
    ),
    remove: reporting(text.deleteFailed, async (recording) => {
      if (recordingPlayer.store.getState().id === recording.id) recordingPlayer.stop();
      await recordingLibrary.remove(recording);
    }),
  };
}
