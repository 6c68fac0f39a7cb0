import { likeness } from './likeness';
import { Spelling } from './spelling';

interface Shelf<Value> {
  firstSounds: number;
  entries: { spelling: Spelling; values: Value[] }[];
}

/** Values filed under folded words or phrases, and found by any spelling of them. */
export class Lexicon<Value> {
  private readonly valuesByWord = new Map<string, Value[]>();
  // Shelved by first letter, so that a look-up skips words that can't begin with its sound.
  private readonly shelves = new Map<string, Shelf<Value>>();

  /** The list kept under `folded`, for the caller to add to. */
  valuesOf(folded: string): Value[] {
    const known = this.valuesByWord.get(folded);
    if (known) return known;

    const spelling = new Spelling(folded);
    const values: Value[] = [];
    const firstLetter = spelling.letters.charAt(0);
    const shelf = this.shelves.get(firstLetter) ?? { firstSounds: 0, entries: [] };
    shelf.firstSounds |= spelling.firstSounds();
    shelf.entries.push({ spelling, values });
    this.shelves.set(firstLetter, shelf);
    this.valuesByWord.set(folded, values);
    return values;
  }

  /** Visits each entry that `query` matches, whole or at its start. */
  forEachMatch(query: Spelling, visit: (values: readonly Value[], score: number) => void): void {
    const firstSounds = query.firstSounds();
    this.shelves.forEach((shelf, firstLetter) => {
      if (!(shelf.firstSounds & firstSounds) && !query.letters.startsWith(firstLetter)) return;
      for (const { spelling, values } of shelf.entries) {
        const score = likeness(query, spelling);
        if (score > 0) visit(values, score);
      }
    });
  }
}
