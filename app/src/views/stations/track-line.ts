import type { Track } from '@greek-radio/domain/models/now-playing';

/** "Artist – Title", or the text of a title that is no song. */
export function trackLine({ artist, title, rawTitle }: Track): string {
  return artist && title ? `${artist} – ${title}` : (title ?? rawTitle);
}
