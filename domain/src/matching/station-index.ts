import type { Station } from '../models/station';
import { everyCountryName, everyGenreName, everyPlaceName } from '../names';
import { SAME_WORDS } from '../names/same-words';
import { Lexicon } from './lexicon';
import { Likeness } from './likeness';
import { Spelling } from './spelling';
import { isFrequency, neighbourRuns, stationWords, stemOf } from './station-words';

/** How a query's word fits a station. Its details are its town, region, country and genres. */
export const Fit = {
  none: 0,
  startOfDetail: 1,
  startOfName: 2,
  detail: 3,
  nameWithOtherEnding: 4,
  name: 5,
  /** The word that the station goes by: the first of its name, or its frequency. */
  headOfName: 6,
} as const;

// A posting packs a station's position, and the fit of the whole word, into one small integer.
const FIT_BITS = 3;
const FIT_MASK = (1 << FIT_BITS) - 1;
const GREEK = /^[α-ωϊϋ]+$/;
/** A query is taken apart at these, so they need not be filed joined to their neighbours. */
const STANDS_APART = /^(?:radio|fm|\d+)$/;

const sameWords = new Map(
  SAME_WORDS.map((group) => stationWords(group)).flatMap((group) =>
    group.map((word) => [word, group] as const),
  ),
);

/** The words of stations, which are known here by their positions in a list. */
export class StationIndex {
  private readonly words = new Lexicon<number>();
  private readonly stems = new Lexicon<number>();
  // Towns and genres repeat, so each is split into words once.
  private readonly listsByDetail = new Map<string, number[][]>();

  add(station: Station, position: number): void {
    const { name, aliases = [], city, region, country, genres, source } = station;
    const post = (lists: number[][], fit: number): void => {
      for (const list of lists) list.push((position << FIT_BITS) | fit);
    };
    for (const text of [name, ...aliases]) {
      const words = stationWords(text);
      const forms = words.map((word) => (source === 'world' ? [word] : formsOf(word)));
      const head = words.find((word) => word !== 'radio' && word !== 'fm');
      words.forEach((word, place) => {
        const fit = word === head || isFrequency(word) ? Fit.headOfName : Fit.name;
        for (const form of forms[place] ?? []) post(this.listsOf(form), fit);
      });
      for (const [from, to] of neighbourRuns(words.length)) {
        if ([words[from], words[to - 1]].some((word = '') => STANDS_APART.test(word))) continue;
        const fit = words[from] === head ? Fit.headOfName : Fit.name;
        for (const phrase of phrasesOf(forms.slice(from, to))) post(this.listsOf(phrase), fit);
      }
    }
    const places = [city, region].flatMap((place) => (place ? everyPlaceName(place) : []));
    for (const detail of [...places, everyCountryName(country), ...genres.map(everyGenreName)]) {
      post(this.listsOfDetail(detail), Fit.detail);
    }
  }

  /** Raises each station's entry in `fits` to what `typed` earns as a word or the start of one. */
  match(typed: Spelling, fits: Uint8Array): void {
    this.words.forEachMatch(typed, (postings, score) =>
      raise(fits, postings, score >= Likeness.soundsAlike ? (fit) => fit : asStart),
    );
  }

  /** The same for the words that differ from `folded` only in their ending. */
  matchStem(folded: string, fits: Uint8Array): void {
    this.stems.forEachMatch(new Spelling(stemOf(folded)), (postings, score) => {
      if (score >= Likeness.soundsAlike) raise(fits, postings, withOtherEnding);
    });
  }

  private listsOf(word: string): number[][] {
    const whole = this.words.valuesOf(word);
    return GREEK.test(word) ? [whole, this.stems.valuesOf(stemOf(word))] : [whole];
  }

  private listsOfDetail(detail: string): number[][] {
    let lists = this.listsByDetail.get(detail);
    if (!lists) {
      lists = [...new Set(stationWords(detail).flatMap((word) => this.listsOf(word)))];
      this.listsByDetail.set(detail, lists);
    }
    return lists;
  }
}

const asStart = (fit: number): number => (fit === Fit.detail ? Fit.startOfDetail : Fit.startOfName);
const withOtherEnding = (fit: number): number => Math.min(fit, Fit.nameWithOtherEnding);

function raise(fits: Uint8Array, postings: readonly number[], earn: (fit: number) => number): void {
  for (const posting of postings) {
    const position = posting >> FIT_BITS;
    const fit = earn(posting & FIT_MASK);
    if (fit > (fits[position] ?? 0)) fits[position] = fit;
  }
}

/** The ways that people write one word of a name. "88" is also "88.0", and "95.0" is "95". */
function formsOf(word: string): string[] {
  if (!isFrequency(word)) return sameWords.get(word) ?? [word];
  return [...new Set([word, `${word}0`, word.replace(/0$/, '')])].filter(isFrequency);
}

/** Every phrase that takes one form of each word. */
function phrasesOf(forms: string[][]): string[] {
  return forms.reduce((starts, next) =>
    starts.flatMap((start) => next.map((form) => `${start} ${form}`)),
  );
}
