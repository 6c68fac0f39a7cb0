import { isNote, joinSegments, type Segment, splitSegments } from './radio-title';

const DASH = /[-‒–—―−]/;
const NUMBER = /^[\s\d.#]+$/;

/** Sister stations share a slogan, and many stations share an advert or the news. */
const NO_SONG = new RegExp(
  [
    /(?:^|[\s\d])fm(?:$|[\s\d])|\b(?:8[7-9]|9\d|10[0-8])[.,]\d|web ?radio|live stream/,
    /www\.|\.(?:gr|cy|com)\b|\d{3} ?\d{3} ?\d{4}|\d{7}|\b(?:sms|viber)\W*\d/,
    /διαφημι|diaf[ih]mi|advert|commercial|σποτ(?!\p{L})|\bspots?\b|χορηγ/u,
    /ειδησε|e?id[ih]se(?:is|[ow]n)|εκπομπ|ekpomp|μουσικο προγραμμα/,
    /^\s*(?:(?:ads?|jingles?|promo|trailer|news|sms|viber)[\s\d]*|\d\d:[03]0\s*)$/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'u',
);

/** An album is often named for its artist: "Μελάς - Μελάς 1998 - Πάλι". */
function artistsAlbum([first, second]: Segment[]): Segment | undefined {
  const letters = ({ text }: Segment): string => text.replace(/\P{L}/gu, '');
  if (!first || !second || letters(first) !== letters(second)) return undefined;
  return first.text.trim().length > second.text.trim().length ? first : second;
}

/** A radio title's artist and song, in the order sent. None if it does not hold both. */
export function titleSides(rawTitle: string): [Segment, Segment] | undefined {
  let segments = splitSegments(rawTitle);
  const dropIfSpare = (isSpare: (segment: Segment, at: number) => boolean): void => {
    const kept = segments.filter((segment, at) => !isSpare(segment, at));
    if (kept.length >= 2) segments = kept;
  };
  if (segments.length > 2) {
    dropIfSpare(isNote);
    // What is left of "Queen - Radio Ga Ga - Live" must be a song, though it reads like a note.
    dropIfSpare((segment, at) => at > 1 && isNote(segment));
    dropIfSpare(({ text }) => NUMBER.test(text));
    dropIfSpare((segment) => segment === artistsAlbum(segments));
  }
  if (segments.length < 2 || segments.some(({ text }) => NO_SONG.test(text))) return undefined;

  // Other separators also stand between performers, and inside names.
  const firstDash = segments.findIndex(({ separator }, at) => at > 0 && DASH.test(separator));
  const middle = Math.max(firstDash, 1);
  return [joinSegments(segments.slice(0, middle)), joinSegments(segments.slice(middle))];
}
