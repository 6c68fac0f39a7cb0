import { likeness } from './likeness';
import { Spelling } from './spelling';
import { queryTerms, textWords } from './words';

export interface PreparedText {
  readonly words: readonly Spelling[];
}

export interface PreparedQuery {
  /** A text must satisfy every term, in one of the term's ways, by matching all of its words. */
  readonly terms: readonly Spelling[][][];
}

/** Added when a query word matches the word that a text starts with. */
export const FIRST_WORD_BONUS = 3;

export function prepareText(text: string): PreparedText {
  return { words: textWords(text).map((word) => new Spelling(word)) };
}

export function prepareQuery(query: string): PreparedQuery {
  const spell = (word: string): Spelling => new Spelling(word, { unfinished: true });
  return { terms: queryTerms(query).map((ways) => ways.map((words) => words.map(spell))) };
}

/**
 * 0 unless each query word matches the start of a word of the text, in any order and in either
 * alphabet. Whole words and the same spelling score higher.
 */
export function matchScore(query: PreparedQuery, text: PreparedText): number {
  return scoreTerms(query, (queryWord) => {
    let best = 0;
    text.words.forEach((word, position) => {
      const score = likeness(queryWord, word);
      if (score > 0) best = Math.max(best, position === 0 ? score + FIRST_WORD_BONUS : score);
    });
    return best;
  });
}

/** Adds up a query's score from those of its words. A way is as good as its weakest word. */
export function scoreTerms(query: PreparedQuery, scoreWord: (word: Spelling) => number): number {
  let total = 0;
  for (const ways of query.terms) {
    let best = 0;
    for (const words of ways) {
      let weakest = Infinity;
      for (const word of words) if (weakest > 0) weakest = Math.min(weakest, scoreWord(word));
      best = Math.max(best, weakest);
    }
    if (best === 0) return 0;
    total += best;
  }
  return total;
}
