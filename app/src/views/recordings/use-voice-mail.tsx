import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { logFailure } from '@/core/platform/event-log';
import { CAN_ATTACH, composeMail } from '@/core/platform/mail/compose-mail';
import { MissingFileError, type StoredRecording } from '@/core/recordings/recording-library';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { useRecordingActions } from './use-recording-actions';

interface VoiceMail {
  isSending: boolean;
  /** Of the station that was on when the clip was recorded. */
  stationAddress(clip: StoredRecording): string | undefined;
  sendToStation(clip: StoredRecording): void;
  sendToFriend(clip: StoredRecording): void;
  /** Draw this: with no mail account, it offers the share sheet. */
  shareOffer: ReactNode;
}

export function useVoiceMail(): VoiceMail {
  const { catalogue, recordingLibrary, toasts } = useServices();
  const stations = useStore(catalogue.store, (state) => state.byId);
  const { share } = useRecordingActions();
  const text = useText(voiceText);
  const { share: shareLabel, fileMissing } = useText(recordingsText);
  const [isSending, setSending] = useState(false);
  const [unsent, setUnsent] = useState<StoredRecording>();

  const stationAddress = ({ stationId = '' }: StoredRecording): string | undefined => {
    const station = stations.get(stationId);
    return station?.stationEmail ?? station?.producerEmail;
  };
  const send = async (clip: StoredRecording, subject: string, to?: string): Promise<void> => {
    setSending(true);
    try {
      const attachment = await recordingLibrary.fileToSend(clip);
      const outcome = await composeMail({ to, subject, body: text.body, attachment });
      if (outcome === 'no-mail-app') setUnsent(clip);
      else if (!CAN_ATTACH) toasts.show({ text: text.attachYourself });
    } catch (error) {
      logFailure('Mailing a voice message', error);
      toasts.show({ text: error instanceof MissingFileError ? fileMissing : text.sendFailed });
    }
    setSending(false);
  };

  return {
    isSending,
    stationAddress,
    sendToStation(clip) {
      const subject = clip.stationName ? text.subjectForStation(clip.stationName) : text.title;
      void send(clip, subject, stationAddress(clip));
    },
    sendToFriend: (clip) => void send(clip, text.title),
    shareOffer: unsent && (
      <ConfirmDialog
        title={text.noMailApp}
        message={text.shareInstead}
        confirmLabel={shareLabel}
        onCancel={() => setUnsent(undefined)}
        // iOS can't show its sheet from a dialog that is closing, so the dialog waits for it.
        onConfirm={() => void share(unsent).then(() => setUnsent(undefined))}
      />
    ),
  };
}
