import { Likeness, likeness } from './likeness';
import { type Segment, subtitle } from './radio-title';
import { Spelling } from './spelling';

/** A title's segment, and the folded name that was read from it. */
export interface TitleReading {
  segment: Segment;
  name: string;
}

/** In a longer name, another spelling of the same sounds is a slip. */
const SHORT_GREEK_NAME = /^[α-ωϊϋ]+(?: [α-ωϊϋ]+)?$/;
const MAX_SHORT_NAME_LENGTH = 9;

const plainLetters = (name: string): string =>
  name.normalize('NFD').replace(/[ \u0308]|(.)(?=\1)/g, '');

/** Where the first word has its accent, or -1. */
function stress({ written }: Segment): number {
  return /[\p{L}\p{M}]+/u.exec(written.normalize('NFD'))?.[0].indexOf('\u0301') ?? -1;
}

/** "Φιλί" and "Φίλοι", or "Πότε" and "Ποτέ". */
function areOtherWords(one: TitleReading, other: TitleReading): boolean {
  const isShortGreek = ({ name }: TitleReading): boolean =>
    name.length <= MAX_SHORT_NAME_LENGTH && SHORT_GREEK_NAME.test(name);
  if (!isShortGreek(one) || !isShortGreek(other)) return false;
  if (one.name !== other.name) return plainLetters(one.name) !== plainLetters(other.name);
  const [ours, theirs] = [stress(one.segment), stress(other.segment)];
  return ours >= 0 && theirs >= 0 && ours !== theirs;
}

/** "Συρτός (Χανιώτικος)" and "Συρτός (Σηλυβριανός)". */
function haveOtherSubtitles(one: Segment, other: Segment): boolean {
  const [ours, theirs] = [subtitle(one), subtitle(other)];
  if (!ours || !theirs) return false;
  return likeness(new Spelling(ours), new Spelling(theirs)) < Likeness.soundsAlike;
}

/** Whether two titles whose names sound alike are still written as two songs. */
export function areTwoSongs(one: TitleReading, other: TitleReading): boolean {
  return areOtherWords(one, other) || haveOtherSubtitles(one.segment, other.segment);
}
