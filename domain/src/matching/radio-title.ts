import { fold, undisguised } from './fold';
import { MAX_TEXT_LENGTH, splitWords } from './words';

/** A stretch of a title between dashes: a station, an artist, an album or a song. */
export interface Segment {
  /** As it was sent. */
  written: string;
  /** What parted it from the segment before. */
  separator: string;
  /** Folded, without its brackets. */
  text: string;
  /** Folded, with what the brackets hold. */
  fullText: string;
}

/** A song and its artist stand at the end of a title, so earlier segments are dropped. */
const MAX_SEGMENTS = 6;

const BRACKETS = /[([{][^)\]}]*(?:[)\]}]|$)|(?<=^|\s)\*+[^*]+\*+(?=\s|$)/g;
const SEPARATOR = /(?:^|\s)[-/]+(?=\s|$)|-\s|\s-|--+|[‒–—―−|~•·«»"“”]|:(?!\d)/g;
const BRACKETS_OR_SEPARATOR = new RegExp(`${BRACKETS.source}|(${SEPARATOR.source})`, 'g');
/** A length, a place, or a shout of "NEW" that stands out from the name before it. */
const CLOSING_TAG = / (?:0\d:\d\d|@ ?\p{L}[^-–]*|(?:NEW|NEO|ΝΕΟ)!+|(?<=\p{Ll} )(?:NEW|NEO|ΝΕΟ))$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const GUESTS = /\s(?:feat|ft|featuring)\b.*/i;
const TRACK_NUMBER = /^\s*(?:\d{1,3}\s*[-.)]|\d\d\s|0\d+\s)/;
const YEAR = /^(?:19|20)\d\d$/;
const STATION = /(?:^|[\s\d])(?:fm|radio|ραδιο|www)(?:$|[\s\d.])|\d[.,]\d|\.(?:gr|cy|com)\b/;
/** "(Part 2)" is another song, so these brackets belong to the name. */
const PART =
  /^.(?:(?:part|pt|no|vol|μεροσ|meros)[. ]+(?:\d+|[ivx]+|one|two|three|\p{L})|\S+ (?:μεροσ|meros))'?.$/u;

/** Words that describe a recording, not a song. */
const VERSION_WORDS = new Set(
  `official video videoclip clip audio lyric lyrics visualizer hd hq 4k mp3 live unplugged acoustic
  remix rmx edit version remaster remastered instrumental explicit ζωντανα zontana zwntana επισημο
  βιντεο κλιπ στιχοι ηχογραφηση διασκευη`.split(/\s+/),
);
/** These do so only beside one of the above, or apart from the name: "Radio Edit", "(New)". */
const VERSION_QUALIFIERS = new Set(
  `music radio original extended club single album studio new release entry song mix cover bonus
  track exclusive premiere νεο neo τραγουδι νεα κυκλοφορια ζωντανη πρωτη μεταδοση`.split(/\s+/),
);
const VERSION_NOTE =
  /^\s*live (?:at|in|from|@|στο|στη|στην|στον|sto|sti|stin|ston) |\s(?:remix|rmx|mix|edit|version|mashup|bootleg)\s*$/;
const PLACEHOLDER = /^\s*(?:unknown|unknown artist|αγνωστο|αγνωστοσ|various artists)\s*$/;

const isVersion = (word: string): boolean => VERSION_WORDS.has(word) || YEAR.test(word);
const mayBeVersion = (word: string): boolean => isVersion(word) || VERSION_QUALIFIERS.has(word);

export function toSegment(written: string, separator = ''): Segment {
  const fullText = fold(written);
  const text = fullText.replace(BRACKETS, (brackets) => (PART.test(brackets) ? brackets : ' '));
  return { written, separator, text, fullText };
}

/** A radio title's segments, without the empty ones and placeholders. */
export function splitSegments(rawTitle: string): Segment[] {
  const pieces = undisguised(rawTitle.slice(0, MAX_TEXT_LENGTH))
    .replace(/[_\s]+/g, ' ')
    .replace(CLOSING_TAG, '')
    .replace(BRACKETS_OR_SEPARATOR, (found, separator?: string) =>
      separator ? `\n${found}\n` : found,
    )
    .split('\n');
  return pieces
    .flatMap((piece, at) => (at % 2 === 0 ? toSegment(piece, pieces[at - 1]) : []))
    .filter(({ text }) => LETTER_OR_DIGIT.test(text) && !PLACEHOLDER.test(text))
    .slice(-MAX_SEGMENTS);
}

/** For a name that holds a separator itself. */
export function joinSegments(segments: Segment[]): Segment {
  return segments.reduce((joined, next) => ({
    ...joined,
    written: joined.written + next.separator.replace(/[«»"“”]/, ' ') + next.written,
    text: `${joined.text} ${next.text}`,
    fullText: `${joined.fullText} ${next.fullText}`,
  }));
}

/** Whether a segment can follow a song's name: "Official Video", "2019", "Sfera 102.2". */
export function isNote({ text }: Pick<Segment, 'text'>): boolean {
  return STATION.test(text) || VERSION_NOTE.test(text) || splitWords(text).every(mayBeVersion);
}

/** Whether folded brackets hold more of the name, as in "Don't You (Forget About Me)". */
function isSubtitle(brackets: string): boolean {
  const text = ` ${brackets.slice(1, -1)}`;
  const isRound = brackets.startsWith('(') && brackets.endsWith(')');
  return isRound && !GUESTS.test(text) && !isNote({ text }) && !splitWords(text).some(isVersion);
}

/** Folded, and empty if there is none. */
export function subtitle({ fullText }: Segment): string {
  return splitWords(fullText.match(BRACKETS)?.find(isSubtitle) ?? '').join(' ');
}

/** A song's name as it was written, without tags, guests and notes on the recording. */
export function writtenTitle({ written }: Segment): string {
  const isOfTheName = (folded: string): boolean => PART.test(folded) || isSubtitle(folded);
  const words = written
    .replace(BRACKETS, (brackets) => (isOfTheName(fold(brackets)) ? brackets : ' '))
    .trim()
    .replace(GUESTS, '')
    .split(/ +/);
  // One such word may well end a name: "Long Live", "Καλοκαίρι 2019".
  const notes = versionLength(words.map(fold));
  return (notes > 1 && notes < words.length ? words.slice(0, -notes) : words).join(' ').trim();
}

/** An artist as written, without a track number or tags. */
export function writtenArtist({ written }: Segment): string {
  return written
    .replace(BRACKETS, ' ')
    .replace(/^\s*(?:\d{1,3}[.)]|0\d) ?(?=\p{L})/u, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** What may be a known song's name, folded, from the fullest reading to the barest. */
export function nameReadings(segment: Segment): string[] {
  return distinctReadings(nameTexts(segment));
}

/** The same for a radio title, where a track number may come first. */
export function heardNameReadings(segment: Segment): string[] {
  return distinctReadings(
    nameTexts(segment).flatMap((text) => [text, text.replace(TRACK_NUMBER, '')]),
  );
}

/** The shortest reading of a segment's `text`. */
export function barestName(text: string): string {
  return distinctReadings([text.replace(GUESTS, '')]).at(-1) ?? '';
}

function nameTexts({ text, fullText }: Segment): string[] {
  const subtitled = fullText.replace(BRACKETS, (found) => (isSubtitle(found) ? found : ' '));
  return [fullText, subtitled, text, text.replace(GUESTS, '')];
}

function distinctReadings(texts: string[]): string[] {
  const wordLists = [...new Set(texts)].map(splitWords);
  const readings = new Set(wordLists.map((words) => words.join(' ')));
  for (const words of wordLists) {
    const longestCut = versionLength(words);
    for (let cut = 1; cut <= longestCut; cut += 1) {
      if (words.slice(-cut).some(isVersion)) readings.add(words.slice(0, -cut).join(' '));
    }
  }
  readings.delete('');
  return [...readings];
}

/** How many of the last words may be a note on the recording. */
function versionLength(words: string[]): number {
  const tail = words.slice(words.findLastIndex((word) => !mayBeVersion(word)) + 1);
  return tail.some(isVersion) ? tail.length : 0;
}
