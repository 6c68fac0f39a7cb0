import { fold } from './fold';
import { splitWords } from './words';

const SPELT_OUT_FM = /(?<!\p{L})(?:εφ ?εμ|ef ?em|f\.m)(?!\p{L})/gu;
/** Folding would take "Χανιάfm" for one Latin word that was typed with Greek look-alikes. */
const CHANGE_OF_ALPHABET = /(?<=[Ά-ώ])(?=fm|radio)|(?<=radio)(?=[Ά-ώ])/gi;
const DECIMAL_MARK = /(?<=\d)[.,](?=\d)/g;
const GLUED_FM = /(?:fm|φμ)(?!\p{L})/gu;
/** "Ραδιόφωνο" is one word, also while it is being typed. */
const GLUED_RADIO =
  /(?<!\p{L})(?:radio|ραδιο)(?=\p{L}{2})(?!φ[ωο]|f[ow]|ph)|(?:radio|ραδιο)(?!\p{L})/gu;
/** "Kiss929", "Kanali6", "88μισό". A lone digit among letters is one of them, as in "ru8mos". */
const NUMBER_EDGE = /(?<=\p{L})(?=\d{2})|(?<=\p{L}{3})(?=\d\b)|(?<=\d{2})(?=\p{L}{2})/gu;
const HAS_DIGIT = /\d/;
/** The endings of Greek nouns and adjectives, in both alphabets, after a stem with a vowel in it. */
const DECLINED =
  /^(.*?(?:[αεηιουωaeiouwy]|(?<!c)h).*?)(?:εωσ|ουσ?|οι|[αεηοω]σ?|ων|ews|o[uy]s?|oi|[aehiow]s?|[ow]n)$/;
const MOST_WORDS_JOINED = 3;

/** The folded words of a name or a query. "Real FM 97.8" and "realfm97,8" give the same three. */
export function stationWords(text: string): string[] {
  const folded = fold(text.replace(CHANGE_OF_ALPHABET, ' '))
    .replaceAll("'", '')
    .replace(SPELT_OUT_FM, 'fm');
  const apart = folded.replace(GLUED_FM, ' fm ').replace(GLUED_RADIO, ' radio ');
  return splitWords(
    HAS_DIGIT.test(apart) ? apart.replace(DECIMAL_MARK, '').replace(NUMBER_EDGE, ' ') : apart,
  );
}

/** A folded word without its Greek ending: "Ελλάδος" and "Ελλάδας" share one. */
export function stemOf(word: string): string {
  return DECLINED.exec(word)?.[1] ?? word;
}

/** Whether a word of `stationWords` lies on the FM dial: "88", or "1003" for 100.3. */
export function isFrequency(word: string): boolean {
  return /^(?:8[7-9]|9\d|10[0-8])\d?$/.test(word);
}

/** The places of neighbouring words that someone might type as one. `to` is past the last. */
export function neighbourRuns(wordCount: number): [from: number, to: number][] {
  const runs: [number, number][] = [];
  for (let from = 0; from < wordCount; from += 1) {
    const furthest = Math.min(wordCount, from + MOST_WORDS_JOINED);
    for (let to = from + 2; to <= furthest; to += 1) runs.push([from, to]);
  }
  return runs;
}
