import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { logged } from '@/core/platform/event-log';
import { composeMail } from '@/core/platform/mail/compose-mail';
import { useServices } from '@/core/use-services';
import { stationRequestText } from '@/locales/station-request';
import { useText } from '@/locales/use-text';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { NoticeStrip } from '@/views/controls/notice-strip';
import { PillButton } from '@/views/controls/pill-button';
import { Screen } from '@/views/frame/screen';
import { useShareText } from '@/views/frame/use-share-text';
import { DiscardQuestion } from './discard-question';
import { RequestTypeField, TypedField } from './request-fields';
import {
  requestDraft,
  stationRequestSchema,
  teamAddress,
  type StationRequest,
} from './station-request';

export function StationRequestScreen(): ReactNode {
  const text = useText(stationRequestText);
  const { toasts } = useServices();
  const share = useShareText();
  const { control, handleSubmit, reset, setFocus, formState } = useForm<StationRequest>({
    resolver: zodResolver(stationRequestSchema),
    defaultValues: { stationName: '', streamUrl: '', contactEmail: '' },
  });

  const openDraft = handleSubmit(async (request) => {
    Keyboard.dismiss();
    const draft = requestDraft(request, text);
    const outcome = await composeMail(draft).catch(logged('Opening a mail draft'));
    // The text stays, in case the draft is dropped, but leaving no longer needs a question.
    if (outcome === 'opened') return reset(request);
    const message = draft.to ? `${text.to}: ${draft.to}\n${draft.body}` : draft.body;
    toasts.show({
      text: text.noMailApp,
      action: { label: text.shareInstead, run: () => share(message) },
    });
  });

  return (
    // On iOS the scroll view makes room for the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={process.env.EXPO_OS === 'android'}
      style={styles.fill}
    >
      <Screen kind="page" title={text.barTitle}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <Text variant="bodyLarge">{text.intro}</Text>
          {!teamAddress() && <NoticeStrip text={text.noTeamAddress} />}
          <TypedField
            control={control}
            name="stationName"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('streamUrl')}
          />
          <TypedField
            control={control}
            name="streamUrl"
            inputMode="url"
            autoCapitalize="none"
            placeholder="https://"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('contactEmail')}
          />
          <TypedField
            control={control}
            name="contactEmail"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            enterKeyHint="done"
          />
          {/* Last, so that its error shows beside the button: it can't take the focus. */}
          <RequestTypeField control={control} />
          <PillButton label={text.submit} disabled={formState.isSubmitting} onPress={openDraft} />
        </ScrollView>
        <DiscardQuestion hasChanges={formState.isDirty} onDiscard={() => reset()} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { ...READING_COLUMN, padding: SCREEN_MARGIN, gap: 16 },
});
