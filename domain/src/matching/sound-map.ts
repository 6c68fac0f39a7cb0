import { Likeness, likeness } from './likeness';
import { remembered } from './remembered';
import { Spelling } from './spelling';

/** Vowels, and the consonants that some spelling drops or trades: μπ is "b", and χ may be "h". */
const UNSTEADY = /[μm][μm ]*(?=[πβφψpbvf4])|(?![λlρrμmτθδtdj])[a-zα-ωϊϋˢᶻ34 ]/g;
const STEADY: Record<string, string> = Object.fromEntries(
  ['lλ', 'rρ', 'mμ', 'tτθδdj89'].flatMap((alike) =>
    [...alike].map((one) => [one, alike.charAt(0)]),
  ),
);

/** What all the spellings of a text have in common. */
function outline({ letters }: Spelling): string {
  let kept = '';
  let last = '';
  for (const letter of letters.replace(UNSTEADY, '')) {
    const steady = STEADY[letter] ?? letter;
    if (steady !== last) kept += steady;
    last = steady;
  }
  return kept;
}

interface Entry<Value> {
  spelling: Spelling;
  values: Value[];
}

/** A query is compared with each entry once, however often it is asked. */
interface Search<Value> {
  query: Spelling;
  outline: string;
  compared: number;
  matches: { values: Value[]; score: number }[];
}

/** Values filed under folded texts, and found by any spelling of the whole text. */
export class SoundMap<Value> {
  private readonly byText = new Map<string, Value[]>();
  private readonly byOutline = new Map<string, Entry<Value>[]>();
  private readonly searchFor = remembered((folded): Search<Value> => {
    const query = new Spelling(folded);
    return { query, outline: outline(query), compared: 0, matches: [] };
  });

  add(folded: string, value: Value): void {
    if (this.byText.get(folded)?.push(value)) return;
    const entry = { spelling: new Spelling(folded), values: [value] };
    const key = outline(entry.spelling);
    this.byText.set(folded, entry.values);
    if (!this.byOutline.get(key)?.push(entry)) this.byOutline.set(key, [entry]);
  }

  /** Visits each value that was added under any spelling of `folded`. */
  forEachMatch(folded: string, visit: (value: Value, likeness: number) => void): void {
    for (const { values, score } of this.matchesOf(folded)) {
      for (const value of values) visit(value, score);
    }
  }

  /** The first value that was added under any spelling of `folded`. */
  get(folded: string): Value | undefined {
    return this.matchesOf(folded)[0]?.values[0];
  }

  private matchesOf(folded: string): Search<Value>['matches'] {
    const search = this.searchFor(folded);
    const entries = this.byOutline.get(search.outline) ?? [];
    for (const { spelling, values } of entries.slice(search.compared)) {
      const score = likeness(search.query, spelling);
      if (score >= Likeness.soundsAlike) search.matches.push({ values, score });
    }
    search.compared = entries.length;
    return search.matches;
  }
}
