import { disguisedGreekWords, fold } from './fold';

/** Text past this many characters is not searched. */
export const MAX_TEXT_LENGTH = 1000;
/** A query's characters past this many are ignored. */
export const MAX_QUERY_LENGTH = 200;

const WORD = /[\p{L}\p{N}]+/gu;
/** Words that punctuation ties together: "AC/DC", "Σ' αγαπώ", "102.2". */
const COMPOUND = /[\p{L}\p{N}]+(?:(?:' ?|[-./&`]|,(?=\d))[\p{L}\p{N}]+)*/gu;
const ONE_WORD = /^(?:[a-zα-ω]+|\d+)$/;
/** Where a name runs into a number: "Radio1", "90FM". The digits of "3an8h" are letters. */
const NUMBER_EDGE = /(?<=\D{3})(?=\d+$)|(?<=^\d{2,4})(?=\D)/;
const DECIMAL_MARK = /(?<=\d)[.,](?=\d)/g;

export function splitWords(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

/** A compound may be typed as one word or as its parts. */
function waysToType(compound: string): string[][] {
  if (ONE_WORD.test(compound)) return [[compound]];
  const parts = splitWords(compound).flatMap((word) => word.split(NUMBER_EDGE));
  return parts.length === 1 ? [parts] : [[...new Set(parts)], [parts.join('')]];
}

/** Every folded word that a query may match in `text`, the first word first. */
export function textWords(text: string): string[] {
  const searched = text.slice(0, MAX_TEXT_LENGTH);
  const words: string[] = [];
  for (const compound of fold(searched).match(COMPOUND) ?? []) {
    for (const way of waysToType(compound)) words.push(...way);
  }
  return words.concat(disguisedGreekWords(searched));
}

/** A query's terms. Each lists the ways to satisfy it, and each way the words that it needs. */
export function queryTerms(query: string): string[][][] {
  // A frequency stays whole, or the last digit of "102.1" would be found at the start of "102.2".
  const folded = fold(query.slice(0, MAX_QUERY_LENGTH)).replace(DECIMAL_MARK, '');
  return [...new Set(folded.match(COMPOUND))].map(waysToType);
}
