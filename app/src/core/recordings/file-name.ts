import type { Recording } from '@greek-radio/domain/models/recording';

/** At four bytes each, this many fit the 255 bytes of a file name. */
const MAX_CHARACTERS = 60;
const TO_FULL_WIDTH = 0xfee0;
/** File systems forbid the first nine, and Android's file addresses fail on the last three. */
const FORBIDDEN = /[/\\:*?"<>|[\]^]/g;

/** The title as a file name. A character that can't be in one becomes its full-width twin. */
export function fileNameFor({ title, filePath }: Pick<Recording, 'title' | 'filePath'>): string {
  const safe = title
    .replace(FORBIDDEN, (sign) => String.fromCharCode(sign.charCodeAt(0) + TO_FULL_WIDTH))
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const stem = [...safe].slice(0, MAX_CHARACTERS).join('').trim();
  return stem ? stem + filePath.slice(filePath.lastIndexOf('.')) : filePath;
}
