import type { Track } from '@greek-radio/domain/models/now-playing';

/** "Artist – Title", or the raw text of a title with no separator. */
export function trackLine({ artist, title, rawTitle }: Track): string {
  return artist && title ? `${artist} – ${title}` : (title ?? rawTitle);
}
