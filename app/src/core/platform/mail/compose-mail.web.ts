import { followLink } from '../follow-link.web';
import type { MailDraft, MailOutcome } from './mail-draft';

export const CAN_ATTACH: boolean = false;

/** A mailto link can't carry a file, so the attachment is downloaded for the listener to add. */
export async function composeMail(draft: MailDraft): Promise<MailOutcome> {
  const { to = '', subject, body, attachment } = draft;
  if (attachment) followLink(attachment.uri, attachment.name);
  const recipient = encodeURIComponent(to).replace('%40', '@');
  followLink(`mailto:${recipient}?subject=${encodeField(subject)}&body=${encodeField(body)}`);
  return 'opened';
}

function encodeField(text: string): string {
  return encodeURIComponent(text.toWellFormed().replace(/\r?\n/g, '\r\n'));
}
