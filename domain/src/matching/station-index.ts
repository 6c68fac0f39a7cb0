import type { Station } from '../models/station';
import { everyCountryName, everyGenreName, everyPlaceName } from '../names';
import { SAME_WORDS } from '../names/same-words';
import { Lexicon } from './lexicon';
import { Likeness, likeness } from './likeness';
import { Spelling } from './spelling';
import type { QueryWord } from './station-query';
import { isFrequency, neighbourRuns, stationWords, stemOf } from './station-words';

/** How a query's word fits a station. Its details are its town, region, country and genres. */
export const Fit = {
  none: 0,
  startOfDetail: 1,
  startOfName: 2,
  detail: 3,
  /** With another ending, as another word for it, or in an alias. */
  otherFormOfName: 4,
  name: 5,
  otherFormOfHead: 6,
  /** The word that the station goes by: the first of its name, or its frequency. */
  headOfName: 7,
} as const;

// What a word earns, by the fit that it was filed with.
const AS_WHOLE = Object.values(Fit);
const AS_START = AS_WHOLE.map((fit) => (fit === Fit.detail ? Fit.startOfDetail : Fit.startOfName));
const WITH_OTHER_ENDING = AS_WHOLE.map((fit) => Math.min(fit, Fit.otherFormOfName));

interface Entry {
  word: Spelling;
  postings: number[];
}

// A posting packs a station's position, and the fit of the whole word, into one small integer.
const FIT_BITS = 3;
const FIT_MASK = (1 << FIT_BITS) - 1;
const MAY_BE_DECLINED = /^[α-ωϊϋ]{3,}$/;
/** A query is taken apart at these, so they need not be filed joined to their neighbours. */
const STANDS_APART = /^(?:radio|fm|\d+)$/;

const sameWords = new Map(
  SAME_WORDS.map((group) => stationWords(group)).flatMap((group) =>
    group.map((word) => [word, group] as const),
  ),
);

/** The words of stations, which are known here by the order of their adding. */
export class StationIndex {
  size = 0;
  private readonly words = new Lexicon<Entry>();
  private readonly stems = new Lexicon<number>();
  // Towns and genres repeat, so each is split into words once.
  private readonly listsByDetail = new Map<string, number[][]>();

  add({ name, aliases = [], city, region, country, genres, source }: Station): void {
    this.addName(name, source);
    for (const alias of aliases) this.addName(alias, 'alias');
    const places = [city, region].flatMap((place) => (place ? everyPlaceName(place) : []));
    for (const detail of [...places, everyCountryName(country), ...genres.map(everyGenreName)]) {
      this.post(this.listsOfDetail(detail), Fit.detail);
    }
    this.size += 1;
  }

  /** For each of the query's words, how it fits each station, alone or joined to its neighbours. */
  fits(query: readonly QueryWord[]): Uint8Array[] {
    const fitsByWord = query.map(() => new Uint8Array(this.size));
    query.forEach(({ folded, spelling }, place) => {
      const fits = fitsByWord[place] as Uint8Array;
      const runs = neighbourRuns(query.length)
        .filter(([from]) => from === place)
        .map(([from, to]) => ({ to, joined: spellTogether(query.slice(from, to)) }));
      this.words.forEachMatch(spelling, ([entry], score) => {
        const { word, postings } = entry as Entry;
        raise(fits, postings, earned(score));
        // Only a word that starts with the first of a run can be the whole run.
        if (score >= Likeness.soundsAlike) return;
        for (const { to, joined } of runs) {
          const joinedScore = likeness(joined, word);
          if (joinedScore === Likeness.none) break;
          for (const part of fitsByWord.slice(place, to))
            raise(part, postings, earned(joinedScore));
        }
      });
      this.stems.forEachMatch(new Spelling(stemOf(folded)), (postings, score) => {
        if (score >= Likeness.soundsAlike) raise(fits, postings, WITH_OTHER_ENDING);
      });
    });
    return fitsByWord;
  }

  private addName(name: string, kind: Station['source'] | 'alias'): void {
    const words = stationWords(name);
    const forms = words.map((word) => (kind === 'world' ? [word] : formsOf(word)));
    const head = words.find((word) => word !== 'radio' && word !== 'fm');
    const addRun = (from: number, to: number): void => {
      const first = words[from] ?? '';
      const fit = first === head || isFrequency(first) ? Fit.headOfName : Fit.name;
      phrasesOf(forms.slice(from, to)).forEach((phrase, form) => {
        const isAsShown = form === 0 && kind !== 'alias';
        this.post(this.listsOf(phrase), isAsShown ? fit : fit - 1);
      });
    };
    words.forEach((_, place) => addRun(place, place + 1));
    // The world's names are many and long, so only their first two words are filed as one.
    for (const [from, to] of neighbourRuns(
      kind === 'world' ? Math.min(2, words.length) : words.length,
    )) {
      if (![words[from], words[to - 1]].some((word = '') => STANDS_APART.test(word)))
        addRun(from, to);
    }
  }

  private post(lists: number[][], fit: number): void {
    for (const list of lists) list.push((this.size << FIT_BITS) | fit);
  }

  private listsOf(word: string): number[][] {
    const entries = this.words.valuesOf(word);
    const { postings } = (entries[0] ??= { word: new Spelling(word), postings: [] });
    return MAY_BE_DECLINED.test(word) ? [postings, this.stems.valuesOf(stemOf(word))] : [postings];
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

const spellTogether = (words: QueryWord[]): Spelling =>
  new Spelling(words.map(({ folded }) => folded).join(' '), { unfinished: true });

const earned = (score: number): number[] => (score >= Likeness.soundsAlike ? AS_WHOLE : AS_START);

function raise(fits: Uint8Array, postings: readonly number[], earnings: number[]): void {
  for (let next = 0; next < postings.length; next += 1) {
    const posting = postings[next] as number;
    const position = posting >> FIT_BITS;
    const fit = earnings[posting & FIT_MASK] as number;
    if (fit > (fits[position] as number)) fits[position] = fit;
  }
}

/** A name's word, then the other ways to write it. "88" is also "88.0", and "95.0" is "95". */
function formsOf(word: string): string[] {
  const others = isFrequency(word)
    ? [`${word}0`, word.replace(/0$/, '')].filter(isFrequency)
    : (sameWords.get(word) ?? [englishBySound(word)]);
  return [...new Set([word, ...others])];
}

const englishBySound = (word: string): string => word.replace('oo', 'ou').replace(/e[ae]/, 'i');

/** Every phrase that takes one form of each word. */
function phrasesOf(forms: string[][]): string[] {
  return forms.reduce((starts, next) =>
    starts.flatMap((start) => next.map((form) => `${start} ${form}`)),
  );
}
