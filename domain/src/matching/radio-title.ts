import { fold } from './fold';
import { MAX_TEXT_LENGTH, splitWords } from './words';

/** A stretch of a title between dashes: a station, an artist, an album or a song. */
export interface Segment {
  /** Folded, without its brackets. */
  text: string;
  /** Folded, with what the brackets hold. */
  fullText: string;
}

/** A song and its artist stand at the end of a title, so earlier segments are dropped. */
const MAX_SEGMENTS = 6;

const BRACKETS = /[([{][^)\]}]*(?:[)\]}]|$)/g;
const SEPARATOR = /(?:^|\s)[-/]+(?=\s|$)|-\s|--+|[–—|~•·«»"“”]|:(?!\d)/g;
const BRACKETS_OR_SEPARATOR = new RegExp(`${BRACKETS.source}|(${SEPARATOR.source})`, 'g');
const GUESTS = /\s(?:feat|ft|featuring)\b.*/;
const TRACK_NUMBER = /^\s*(?:\d{1,3}\s*[-.)]|\d\d\s|0\d+\s)/;
const YEAR = /^(?:19|20)\d\d$/;
const STATION = /(?:^|[\s\d])(?:fm|radio|ραδιο|www)(?:$|[\s\d.])|\d[.,]\d|\.(?:gr|cy|com)\b/;

/** Words that describe a recording, not a song. */
const VERSION_WORDS = new Set(
  `official video videoclip clip audio lyric lyrics visualizer hd hq 4k mp3 live unplugged acoustic
  remix edit version remaster remastered ζωντανα επισημο βιντεο κλιπ στιχοι`.split(/\s+/),
);
/** These do so only beside one of the above: "Radio Edit", "Official Music Video". */
const VERSION_QUALIFIERS = new Set(
  'music radio original extended club single album new release mix'.split(' '),
);
const VERSION_NOTE = /^\s*live (?:at|in|from|στο|στη|στην|στον) |\s(?:remix|mix|edit|version)\s*$/;
const PLACEHOLDER = /^\s*(?:unknown|unknown artist|αγνωστο|αγνωστοσ|various artists)\s*$/;

export function toSegment(folded: string): Segment {
  return { text: folded.replace(BRACKETS, ' '), fullText: folded };
}

/** A radio title's segments, without track numbers, placeholders and trailing notes. */
export function splitSegments(rawTitle: string): Segment[] {
  const folded = fold(rawTitle.slice(0, MAX_TEXT_LENGTH)).replace(/[_\s]+/g, ' ');
  const segments = folded
    .replace(BRACKETS_OR_SEPARATOR, (found, separator?: string) => (separator ? '\n' : found))
    .split('\n')
    .map(toSegment)
    .filter(({ text }) => splitWords(text).length > 0 && !PLACEHOLDER.test(text));
  return segments.slice(-MAX_SEGMENTS);
}

/** Whether a segment can follow a song's name: "Official Video", "2019", "Sfera 102.2". */
export function isNote({ text }: Segment): boolean {
  return (
    STATION.test(text) || VERSION_NOTE.test(text) || withoutVersion(splitWords(text)).length === 0
  );
}

/** The words that may be a library song's name, from the fullest reading to the barest. */
export function nameReadings(segment: Segment): string[][] {
  return distinctReadings(nameTexts(segment));
}

/** The same for a radio title, where a track number may come first. */
export function heardNameReadings(segment: Segment): string[][] {
  return distinctReadings(
    nameTexts(segment).flatMap((text) => [text, text.replace(TRACK_NUMBER, '')]),
  );
}

function nameTexts({ text, fullText }: Segment): string[] {
  return [fullText, text, text.replace(GUESTS, '')];
}

function distinctReadings(texts: string[]): string[][] {
  const readings = [...new Set(texts)].map(splitWords);
  const distinct = new Map(
    [...readings, ...readings.map(withoutVersion)].map((words) => [words.join(' '), words]),
  );
  distinct.delete('');
  return [...distinct.values()];
}

function withoutVersion(words: string[]): string[] {
  const isVersion = (word: string): boolean => VERSION_WORDS.has(word) || YEAR.test(word);
  const nameEnd = words.findLastIndex((word) => !isVersion(word) && !VERSION_QUALIFIERS.has(word));
  const tail = words.slice(nameEnd + 1);
  return tail.some(isVersion) ? words.slice(0, nameEnd + 1) : words;
}
