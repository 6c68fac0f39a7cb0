import { Likeness, likeness } from './likeness';
import { Spelling } from './spelling';
import { stationWords } from './station-words';
import { MAX_QUERY_LENGTH } from './words';

/** More than any station's name, town and genre have. The rest is ignored. */
const MAX_WORDS = 12;

const spellings = (words: string): Spelling[] => words.split(' ').map((one) => new Spelling(one));
const WORDS_FOR_A_STATION = spellings(
  'fm radio ραδιοφωνο ραδιοφωνικοσ σταθμοσ σταθμοι station mhz',
);
const SMALL_WORDS = spellings('ο η το τα του τησ των στο στη στην στα και the of gr live web');

export interface QueryWord {
  folded: string;
  spelling: Spelling;
  /** False for words such as "FM" and "της", which help a match and never prevent one. */
  isNeeded: boolean;
  /** True for "FM", "ράδιο" and their kin. */
  meansAnyStation: boolean;
}

export function readStationQuery(query: string): QueryWord[] {
  const typed = stationWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORDS);
  const words = typed.map((folded, place) => {
    const spelling = new Spelling(folded, { unfinished: true });
    return { folded, spelling, weight: weightOf(spelling, place === typed.length - 1) };
  });
  // "Live FM" has no word of full weight, and then goes by the best that it has.
  const most = Math.max(...words.map(({ weight }) => weight));
  return words.map(({ weight, ...word }) => ({
    ...word,
    isNeeded: weight === most,
    meansAnyStation: weight === 0,
  }));
}

/** How much a word says about which station is meant. */
function weightOf(word: Spelling, isBeingTyped: boolean): number {
  const enough = isBeingTyped ? Likeness.startSoundsAlike : Likeness.soundsAlike;
  if (WORDS_FOR_A_STATION.some((known) => likeness(word, known) >= enough)) return 0;
  return SMALL_WORDS.some((known) => likeness(word, known) >= Likeness.soundsAlike) ? 1 : 2;
}
