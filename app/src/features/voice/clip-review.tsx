import friendIcon from '@iconify-icons/ic/round-person';
import stationIcon from '@iconify-icons/ic/round-radio';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StoredRecording } from '@/core/recordings/recording-library';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { PillButton } from '@/views/controls/pill-button';
import { SectionHeading } from '@/views/controls/section-heading';
import { DeleteQuestion } from '@/views/recordings/delete-question';
import { RecordingRow } from '@/views/recordings/recording-row';
import { useVoiceMail } from '@/views/recordings/use-voice-mail';

export function ClipReview({ clip }: { clip: StoredRecording }): ReactNode {
  const { recordingPlayer } = useServices();
  const mail = useVoiceMail();
  const { colors } = useAppTheme();
  const text = useText(voiceText);
  const [isDeleting, setDeleting] = useState(false);
  // Back leads to Now Playing, where nothing could stop the clip.
  useEffect(() => recordingPlayer.stop, [recordingPlayer]);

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
          disabled={mail.isSending}
          onPress={() => mail.sendToStation(clip)}
        />
        <Text variant="bodyMedium" style={[styles.address, { color: colors.onSurfaceVariant }]}>
          {mail.stationAddress(clip) ??
            (clip.stationName ? text.noAddress(clip.stationName) : text.noStation)}
        </Text>
        <PillButton
          mode="tonal"
          glyph={friendIcon}
          label={text.sendToFriend}
          disabled={mail.isSending}
          onPress={() => mail.sendToFriend(clip)}
        />
        <PillButton mode="text" label={text.recordAgain} onPress={() => setDeleting(true)} />
      </View>
      {mail.shareOffer}
      {isDeleting && <DeleteQuestion recording={clip} onClose={() => setDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rowEnd: { width: SCREEN_MARGIN - 4 },
  actions: { padding: SCREEN_MARGIN, gap: 12 },
  address: { textAlign: 'center' },
});
