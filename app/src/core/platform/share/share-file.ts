import { shareAsync } from 'expo-sharing';
import type { NamedFile } from '../mail/mail-draft';

/** No type is declared: both systems read the extension, and iOS would add a second one. */
export function shareFile({ uri }: NamedFile, title: string): Promise<void> {
  return shareAsync(uri, { dialogTitle: title });
}
