import { Likeness, likeness } from './likeness';
import { Spelling } from './spelling';
import { splitWords } from './words';

/** One performer's name, a word at a time. */
type Name = Spelling[];
/** Everyone who is named for a song. */
export type Credit = Name[];

const BETWEEN_NAMES = /[&,;+/]|\s(?:feat|ft|featuring|with|vs|and|x|και|kai|ke|με)\.?\s/;
const NOT_A_NAME = /^(?:the|οι|oi|\d{1,3}|(?:19|20)\d\d)$/;
/** "Ν. Βέρτης", "Κων. Αργυρός". */
const MAX_INITIAL_LETTERS = 3;

export function readCredit(folded: string): Credit {
  return folded
    .split(BETWEEN_NAMES)
    .map((name) => {
      const words = splitWords(name);
      const telling = words.filter((word) => !NOT_A_NAME.test(word));
      return (telling.length > 0 ? telling : words).map((word) => new Spelling(word));
    })
    .filter((name) => name.length > 0);
}

const sameWord = (a: Spelling, b: Spelling): boolean => likeness(a, b) >= Likeness.soundsAlike;
const inOneWord = (name: Name): Spelling =>
  new Spelling(name.map(({ letters }) => letters).join(' '));

/** Whether every word of `heard` belongs to the performers in `known`, and one is a surname. */
export function namesOnly(heard: Name, known: Credit): boolean {
  const knownWords = known.flat();
  const belongs = (word: Spelling): boolean =>
    knownWords.some((own) =>
      word.letters.length <= MAX_INITIAL_LETTERS ? likeness(word, own) > 0 : sameWord(word, own),
    );
  const hasSurname = known.some((name) =>
    name.slice(-1).some((surname) => heard.some((word) => sameWord(word, surname))),
  );
  return hasSurname && heard.every(belongs);
}

/** Whether a radio title's credit names one of a song's performers. */
export function sharePerformer(heard: Credit, known: Credit): boolean {
  return heard.some(
    (heardName) =>
      namesOnly(heardName, known) ||
      // "ACDC" for "AC/DC", which reads as two names.
      sameWord(inOneWord(heardName), inOneWord(known.flat())) ||
      known.some(
        (name) =>
          // A full name is proof enough, whatever stands beside it.
          (name.length > 1 && name.every((own) => heardName.some((word) => sameWord(word, own)))) ||
          sameWord(inOneWord(heardName), inOneWord(name)),
      ),
  );
}
