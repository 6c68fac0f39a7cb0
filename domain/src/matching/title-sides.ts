import { isNote, joinSegments, type Segment, splitSegments } from './radio-title';

const DASH = /[-‒–—―−]/;
const NUMBER = /^[\s\d.#]+$/;

/** Sister stations share a slogan, and many stations share an advert or the news. */
const NO_SONG = new RegExp(
  [
    /(?:^|[\s\d])fm(?:$|[\s\d])|\b(?:8[7-9]|9\d|10[0-8])[.,]\d|www\.|\.(?:gr|cy|com)\b|\d{7}/,
    /διαφημι|diaf[ih]mi|advert|commercial|σποτ(?!\p{L})|χορηγ|δελτιο (?:ειδησεων|καιρου)/u,
    /^\s*(?:ads?|spots?|jingles?|promo|news|ειδησεισ)[\s\d]*$/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'u',
);

/** A radio title's artist and song, in the order sent. None if it does not hold both. */
export function titleSides(rawTitle: string): [Segment, Segment] | undefined {
  let segments = splitSegments(rawTitle);
  const dropIfSpare = (isSpare: (segment: Segment, at: number) => boolean): void => {
    const kept = segments.filter((segment, at) => !isSpare(segment, at));
    if (kept.length >= 2) segments = kept;
  };
  if (segments.length > 2) {
    dropIfSpare(isNote);
    dropIfSpare(({ text }) => NUMBER.test(text));
    // What is left of "Queen - Radio Ga Ga - Live" must be a song, though it reads like a note.
    dropIfSpare((segment, at) => at > 1 && isNote(segment));
  }
  if (segments.length < 2 || segments.some(({ text }) => NO_SONG.test(text))) return undefined;

  // Other separators also stand between performers, and inside names.
  const firstDash = segments.findIndex(({ separator }, at) => at > 0 && DASH.test(separator));
  const middle = Math.max(firstDash, 1);
  return [joinSegments(segments.slice(0, middle)), joinSegments(segments.slice(middle))];
}
