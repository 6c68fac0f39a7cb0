import type { Frame } from './tape';

/** Silence and test tones repeat a few frames over and over. This many different ones are no chance. */
const DISTINCT_FRAMES_TO_TRUST = 6;

/**
 * How many of a new connection's frames lead up to the very end of the tape, if they reach it.
 * They may begin with something else, such as an advert.
 */
export function countOverlap(
  tape: readonly Frame[],
  arrived: readonly Frame[],
): number | undefined {
  const last = tape.at(-1)?.fingerprint;
  for (let count = 1; count <= arrived.length; count++) {
    if (arrived[count - 1]!.fingerprint !== last) continue;
    const distinct = new Set<number>();
    for (let back = 1; arrived[count - back]!.fingerprint === tape.at(-back)?.fingerprint; back++) {
      distinct.add(arrived[count - back]!.fingerprint);
      if (back === count || distinct.size === DISTINCT_FRAMES_TO_TRUST) return count;
    }
  }
  return undefined;
}

/** How many frames at the start of `arrived` are somewhere on the tape. */
export function countKnown(tape: readonly Frame[], arrived: readonly Frame[]): number {
  const known = new Set(tape.map(({ fingerprint }) => fingerprint));
  const firstNew = arrived.findIndex(({ fingerprint }) => !known.has(fingerprint));
  return firstNew < 0 ? arrived.length : firstNew;
}

/** How many frames come before the last `seconds` of `arrived`. */
export function countOlderThan(seconds: number, arrived: readonly Frame[]): number {
  let count = arrived.length;
  for (let kept = 0; count > 0 && kept < seconds;) kept += arrived[--count]!.seconds;
  return count;
}
