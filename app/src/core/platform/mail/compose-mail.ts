import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { logged } from '../event-log';
import type { MailDraft, MailOutcome } from './mail-draft';

export const CAN_ATTACH: boolean = true;

/** Settles once the composer has closed. Rejects if it is there but fails. */
export async function composeMail(draft: MailDraft): Promise<MailOutcome> {
  const { to, subject, body, attachment } = draft;
  const hasMailApp = await isAvailableAsync().catch(logged('Looking for a mail app', false));
  if (!hasMailApp) return 'no-mail-app';
  await composeAsync({
    recipients: to ? [to] : [],
    subject,
    body,
    attachments: attachment ? [attachment.uri] : [],
  });
  return 'opened';
}
