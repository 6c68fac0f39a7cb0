import { givenName } from './given-names';
import { Likeness, likeness } from './likeness';
import { remembered } from './remembered';
import { Spelling } from './spelling';
import { splitWords } from './words';

interface Word {
  folded: string;
  spelling: Spelling;
  givenName?: Spelling[];
}
/** One performer's name, a word at a time. */
type Name = Word[];
/** Everyone who is named for a song. */
export type Credit = Name[];

const BETWEEN_NAMES =
  /[&,;+/]|\s(?:feat|ft)\.|\s(?:feat|ft|featuring|with|vs|and|x|και|kai|ke|με)\.?\s/;
const NOT_A_NAME = /^(?:the|by|οι|oi|\d{1,3}|(?:19|20)\d\d)$/;
/** "Κων/νος" is one word, cut short. */
const CONTRACTION = /(?<=κων|k[ow]n)\/(?:νοσ|να|nos|na)/;
/** "Ν. Βέρτης", "Κων. Αργυρός". */
const MAX_INITIAL_LETTERS = 3;

const readWord = remembered((folded): Word => ({
  folded,
  spelling: new Spelling(folded),
  givenName: givenName(folded),
}));

export const readCredit = remembered((folded): Credit =>
  folded
    .replace(CONTRACTION, '')
    .split(BETWEEN_NAMES)
    .map((name) => {
      const words = splitWords(name);
      const telling = words.filter((word) => !NOT_A_NAME.test(word));
      return (telling.length > 0 ? telling : words).map(readWord);
    })
    .filter((name) => name.length > 0),
);

const isInitial = ({ spelling }: Word): boolean => spelling.letters.length <= MAX_INITIAL_LETTERS;
const soundAlike = (a: Spelling, b: Spelling): boolean => likeness(a, b) >= Likeness.soundsAlike;
const sameWord = (a: Word, b: Word): boolean => soundAlike(a.spelling, b.spelling);
/** Beside a surname, "George" is Γιώργος. */
const sameName = (a: Word, b: Word): boolean =>
  (a.givenName !== undefined && a.givenName === b.givenName) || sameWord(a, b);
const isInitialOf = (word: Word, { spelling, givenName: forms = [] }: Word): boolean =>
  isInitial(word) && [spelling, ...forms].some((form) => likeness(word.spelling, form) > 0);
const inOneWord = (name: Name): Spelling =>
  new Spelling(name.map(({ folded }) => folded).join(' '));

/** More than a surname and an initial. */
export const isFullName = (name: Name): boolean =>
  name.filter((word) => !isInitial(word)).length > 1;

/** The words that may be the surname, the likeliest first, since it is written at either end. */
export function surnames(name: Name): Word[] {
  const first = name.slice(0, -1).filter((word, at) => at === 0 && !isInitial(word));
  const ends = [...name.slice(-1), ...first].filter((word) => word.givenName === undefined);
  return ends.length > 0 ? ends : name.slice(-1);
}

/** Whether every word of `heard` belongs to the performers in `known`, and one is a surname. */
export function namesOnly(heard: Name, known: Credit): boolean {
  const belongs = (word: Word): boolean =>
    known.some((name) => name.some((own) => sameName(word, own) || isInitialOf(word, own)));
  const hasSurname = known.some((name) =>
    surnames(name).some((surname) => heard.some((word) => sameWord(word, surname))),
  );
  return hasSurname && heard.every(belongs);
}

function namesOneOf(heard: Name, known: Credit): boolean {
  return (
    namesOnly(heard, known) ||
    // "ACDC" for "AC/DC", which reads as two names.
    soundAlike(inOneWord(heard), inOneWord(known.flat())) ||
    known.some(
      (name) =>
        // A full name is proof enough, whatever stands beside it.
        (name.length > 1 && name.every((own) => heard.some((word) => sameName(word, own)))) ||
        soundAlike(inOneWord(heard), inOneWord(name)),
    )
  );
}

/** Whether two credits name one performer. Either may be the fuller. */
export function sharePerformer(one: Credit, other: Credit): boolean {
  return one.some((name) => namesOneOf(name, other)) || other.some((name) => namesOneOf(name, one));
}
