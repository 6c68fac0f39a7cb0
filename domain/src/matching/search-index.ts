import { Lexicon } from './lexicon';
import type { Spelling } from './spelling';
import { FIRST_WORD_BONUS, prepareQuery, scoreTerms } from './text-match';
import { textWords } from './words';

/** Added to a match in an item's first field, its second, and so on. */
const FIELD_BONUSES = [12, 4, 2];
/** Added when the matched word is all that the field holds. */
const ONLY_WORD_BONUS = 1;
// A posting packs an item's position and its bonus into one small integer.
const BONUS_BITS = 5;
const BONUS_MASK = (1 << BONUS_BITS) - 1;

/** Finds items by the rules of `matchScore`. A query's words may match in different fields. */
export class SearchIndex<T> {
  private readonly items: readonly T[];
  private readonly fields: (item: T) => string[];
  private readonly postings = new Lexicon<number>();
  // Towns, genres and artists repeat, so each text is split into words once.
  private readonly postingsByText = new Map<string, number[][]>();
  private indexed = 0;

  /** `fields` gives an item's texts, most important first. Nothing is indexed yet. */
  constructor(items: readonly T[], fields: (item: T) => string[]) {
    this.items = items;
    this.fields = fields;
  }

  /**
   * Indexes up to `count` more items and tells whether all are done. A caller that must stay
   * responsive does this in slices; `search` indexes whatever is left.
   */
  build(count = Infinity): boolean {
    for (const item of this.items.slice(this.indexed, this.indexed + count)) {
      this.fields(item).forEach((text, field) => this.post(text, FIELD_BONUSES[field] ?? 0));
      this.indexed += 1;
    }
    const done = this.indexed === this.items.length;
    if (done) this.postingsByText.clear();
    return done;
  }

  /** The best match first; equal matches keep the items' order. */
  search(query: string, limit = Infinity): T[] {
    this.build();
    const prepared = prepareQuery(query);
    const scoresByWord = new Map<Spelling, Uint8Array>();
    const candidates = new Set<number>();
    prepared.terms.forEach((ways, term) => {
      for (const word of ways.flat()) {
        scoresByWord.set(word, this.scoreItems(word, term === 0 ? candidates : undefined));
      }
    });

    const positionsByScore = new Map<number, number[]>();
    let position = 0;
    const scoreWord = (word: Spelling): number => scoresByWord.get(word)?.[position] ?? 0;
    for (position of Uint32Array.from(candidates).sort()) {
      const score = scoreTerms(prepared, scoreWord);
      if (score === 0) continue;
      const equals = positionsByScore.get(score);
      if (equals) equals.push(position);
      else positionsByScore.set(score, [position]);
    }
    return [...positionsByScore]
      .sort(([a], [b]) => b - a)
      .flatMap(([, positions]) => positions)
      .slice(0, limit)
      .map((found) => this.items[found] as T);
  }

  private post(text: string, fieldBonus: number): void {
    let lists = this.postingsByText.get(text);
    if (!lists) {
      lists = textWords(text).map((word) => this.postings.valuesOf(word));
      this.postingsByText.set(text, lists);
    }
    let placeBonus = FIRST_WORD_BONUS + (lists.length === 1 ? ONLY_WORD_BONUS : 0);
    for (const list of lists) {
      list.push((this.indexed << BONUS_BITS) | (fieldBonus + placeBonus));
      placeBonus = 0;
    }
  }

  /** Each item's best score for one query word. The items that match are added to `matched`. */
  private scoreItems(word: Spelling, matched?: Set<number>): Uint8Array {
    const scores = new Uint8Array(this.items.length);
    this.postings.forEachMatch(word, (postings, wordScore) => {
      for (const posting of postings) {
        const position = posting >> BONUS_BITS;
        const score = wordScore + (posting & BONUS_MASK);
        if (score > (scores[position] ?? 0)) scores[position] = score;
        matched?.add(position);
      }
    });
    return scores;
  }
}
