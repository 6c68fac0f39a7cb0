import { MAX_LETTERS, type Spelling } from './spelling';

/** How well a query's spelling agrees with a text's. The values are its share of a score. */
export const Likeness = {
  none: 0,
  startSoundsAlike: 14,
  startSpeltAlike: 22,
  soundsAlike: 30,
  speltAlike: 40,
} as const;

export function likeness(query: Spelling, text: Spelling): number {
  if (query.letters === text.letters) return Likeness.speltAlike;
  comparison += 1;
  const bySound = walk(query, 0, text, 0);
  return bySound === Likeness.startSoundsAlike && text.letters.startsWith(query.letters)
    ? Likeness.startSpeltAlike
    : bySound;
}

// Each pair of positions is visited once per comparison, however many readings lead to it, so the
// work is bounded by the product of the two lengths. Stamps spare clearing the table each time.
const ROW = MAX_LETTERS + 1;
const visitedIn = new Float64Array(ROW * ROW);
let comparison = 0;

/** Follows every pair of readings that share a sound, from position `q` and `t` onward. */
function walk(query: Spelling, q: number, text: Spelling, t: number): number {
  // Spaces don't count: "Σ' αγαπώ" is "Sagapo".
  if (query.letters[q] === ' ') q += 1;
  if (text.letters[t] === ' ') t += 1;
  const queryLetter = query.letters[q];
  const textLetter = text.letters[t];
  if (queryLetter === undefined) {
    return textLetter === undefined ? Likeness.soundsAlike : Likeness.startSoundsAlike;
  }
  if (textLetter === undefined || visitedIn[q * ROW + t] === comparison) return Likeness.none;
  visitedIn[q * ROW + t] = comparison;

  let best: number = queryLetter === textLetter ? walk(query, q + 1, text, t + 1) : Likeness.none;
  const textReadings = text.readingsAt(t);
  for (const ours of query.readingsAt(q)) {
    for (const theirs of textReadings) {
      if (best === Likeness.soundsAlike) return best;
      if (ours.sounds & theirs.sounds) {
        best = Math.max(best, walk(query, q + ours.length, text, t + theirs.length));
      }
    }
  }
  return best;
}
