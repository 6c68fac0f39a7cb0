/** A file on this device, and the name that others see. */
export interface NamedFile {
  uri: string;
  name: string;
}

export interface MailDraft {
  to?: string;
  subject: string;
  body: string;
  attachment?: NamedFile;
}

/** `opened` is all that is known: Android reports every draft as sent. */
export type MailOutcome = 'opened' | 'no-mail-app';
