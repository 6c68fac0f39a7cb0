import type { Station } from '@greek-radio/domain/models/station';
import friendIcon from '@iconify-icons/ic/round-person';
import stationIcon from '@iconify-icons/ic/round-radio';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { logFailure } from '@/core/platform/event-log';
import { CAN_ATTACH, composeMail } from '@/core/platform/mail/compose-mail';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { PillButton } from '@/views/controls/pill-button';
import { RecordingRow } from '@/views/recordings/recording-row';
import { SectionHeading } from '@/views/controls/section-heading';
import { useRecordingActions } from '@/views/recordings/use-recording-actions';

interface Props {
  clip: StoredRecording;
  /** The station that was on when the clip was recorded. */
  station?: Station;
}

export function ClipReview({ clip, station }: Props): ReactNode {
  const { recordingLibrary, toasts } = useServices();
  const { share, remove } = useRecordingActions();
  const { colors } = useAppTheme();
  const text = useText(voiceText);
  const shareLabel = useText(recordingsText).share;
  const [isSending, setSending] = useState(false);
  const [offersShare, setOffersShare] = useState(false);
  const address = station?.stationEmail ?? station?.producerEmail;

  const send = async (subject: string, to?: string): Promise<void> => {
    setSending(true);
    try {
      const attachment = await recordingLibrary.fileToSend(clip);
      const outcome = await composeMail({ to, subject, body: text.body, attachment });
      if (outcome === 'no-mail-app') setOffersShare(true);
      else if (!CAN_ATTACH) toasts.show({ text: text.attachYourself });
    } catch (error) {
      logFailure('Mailing a voice message', error);
      toasts.show({ text: text.sendFailed });
    }
    setSending(false);
  };
  const sendToStation = (): void =>
    void send(station ? text.subjectForStation(station.name) : text.title, address);

  return (
    <>
      <SectionHeading>{text.savedToRecordings}</SectionHeading>
      <RecordingRow recording={clip}>
        <View style={styles.rowEnd} />
      </RecordingRow>
      <View style={styles.actions}>
        <PillButton
          glyph={stationIcon}
          label={text.sendToStation}
          disabled={isSending}
          onPress={sendToStation}
        />
        <Text variant="bodyMedium" style={[styles.address, { color: colors.onSurfaceVariant }]}>
          {address ?? (station ? text.noAddress(station.name) : text.noStation)}
        </Text>
        <PillButton
          mode="tonal"
          glyph={friendIcon}
          label={text.sendToFriend}
          disabled={isSending}
          onPress={() => void send(text.title)}
        />
        <PillButton mode="text" label={text.recordAgain} onPress={() => void remove(clip)} />
      </View>
      {offersShare && (
        <ConfirmDialog
          title={text.noMailApp}
          message={text.shareInstead}
          confirmLabel={shareLabel}
          onCancel={() => setOffersShare(false)}
          // iOS can't show its sheet from a dialog that is closing, so the dialog waits for it.
          onConfirm={() => void share(clip).then(() => setOffersShare(false))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowEnd: { width: SCREEN_MARGIN - 4 },
  actions: { padding: SCREEN_MARGIN, gap: 12 },
  address: { textAlign: 'center' },
});
