import { followLink } from '../follow-link.web';
import type { NamedFile } from '../mail/mail-draft';

export async function shareFile({ uri, name }: NamedFile): Promise<void> {
  followLink(uri, name);
}
