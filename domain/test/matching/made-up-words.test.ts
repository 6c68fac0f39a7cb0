// Made-up words show that the rules hold for names that no list of cases has.
import { test } from 'node:test';
import * as fc from 'fast-check';
import { matchScore, prepareQuery, prepareText } from '../../src/matching/text-match';

/** A Greek spelling, then its Greeklish ones. */
type Part = string[];
const parts = (table: string): Part[] => table.split(' ').map((part) => part.split(','));
const oneOf = (table: string): fc.Arbitrary<Part> => fc.constantFrom(...parts(table));

const consonant = oneOf('β,v,b δ,d ζ,z θ,th,8 κ,k λ,l μ,m ν,n π,p ρ,r σ,s τ,t φ,f χ,ch,x ξ,x,ks');
const vowel = oneOf('α,a ε,e ι,i ο,o ω,o,w η,i,h υ,y,i,u αι,ai,e ει,ei,i οι,oi,i ου,ou,oy,u');
const syllable = fc.tuple(consonant, vowel);
/** Three syllables, the middle one taken from `table`. */
const wordWith = (table: string): fc.Arbitrary<Part[]> =>
  fc
    .tuple(syllable, oneOf(table), syllable)
    .map(([first, part, last]) => [...first, part, ...last]);
const anyWord = fc.tuple(syllable, syllable, syllable).map((syllables) => syllables.flat());

type Pair = [query: string, text: string];
type Pairs = fc.Arbitrary<Pair>;
const greek = (word: Part[]): string => word.map(([letters]) => letters).join('');
const greeklish = (word: Part[]): fc.Arbitrary<string> =>
  fc.tuple(...word.map((part) => fc.constantFrom(...part.slice(1)))).map((all) => all.join(''));
const typed = (words: fc.Arbitrary<Part[]>): Pairs =>
  words.chain((word) => fc.tuple(greeklish(word), fc.constant(greek(word))));
const inGreek = (pair: (word: string) => Pair): Pairs => anyWord.map((word) => pair(greek(word)));
const varied = (pair: (query: string, text: string) => Pair): Pairs =>
  typed(anyWord).map(([query, text]) => pair(query, text));
const differing = (queryParts: string[], textParts: string[]): Pairs =>
  fc
    .tuple(typed(anyWord), fc.constantFrom(...queryParts), fc.constantFrom(...textParts))
    .map(([[query, text], ours, theirs]) => [query + ours, text + theirs]);
const english = fc.stringMatching(/^[a-z]{2,9}$/);
const frequency = fc.integer({ min: 875, max: 1079 });

const MATCHING: Record<string, Pairs> = {
  accents: inGreek((word) => [word, word.replace(/[αεηιουω](?=[^αεηιουω])/, '$&\u0301')]),
  capitals: inGreek((word) => [word.toUpperCase(), word]),
  'final-sigma': inGreek((word) => [`${word}σ`, `${word}ς`]),
  dialytika: typed(wordWith('λαϊ,lai λαΐ,lai ροϊ,roi ροϋ,roy,roi ταΰ,tay,tai λεϊ,lei')),
  elot: anyWord.map((word) => [word.map((part) => part[1]).join(''), greek(word)]),
  'phonetic-vowels': typed(wordWith('λαι,le λει,li λοι,li λυ,li λη,li λω,lo λυι,li')),
  visual: typed(wordWith('θω,8w,9w ξη,3h ψυ,4u θη,8h χω,xw')),
  'chi-xi': typed(wordWith('χα,cha,ha,xa,kha ξα,xa,ksa,3a χρι,hri,xri,chri')),
  'mp-nt-gk': typed(wordWith('μπα,mpa,mba,ba ντε,nte,nde,de γκο,gko,ngo,nko,go γγι,ggi,ngi,gi')),
  'av-ev-ou': typed(wordWith('λαυρο,lavro,lauro,layro,labro λευκα,lefka,leuka,leyka,levka')),
  'greek-on-greeklish': varied((query, text) => [text, query.toUpperCase()]),
  'greeklish-on-greeklish': anyWord.chain((word) => fc.tuple(greeklish(word), greeklish(word))),
  'gi-y': typed(wordWith('για,gia,ya,yia γιω,gio,yo,yio γε,ge,ye γι,gi,yi')),
  'double-letter': typed(wordWith('σσα,sa,ssa σα,ssa λλο,lo ννη,ni κκι,ki ββα,va,ba')),
  'word-order': varied((query, text) => [`${query} nikos`, `Νίκος - ${text}`]),
  prefix: varied((query, text) => [query, `${text}πουλος`]),
  punctuation: varied((query, text) => [` ${query}; `, `02.Σ'${text}_(Live)`]),
  'look-alike-letters': inGreek((word) => [`ρα${word}λ`, `PA${word.toUpperCase()}Λ`]),
  english: english.map((word) => [word, `The ${word.toUpperCase()} - Song`]),
};

const NOT_MATCHING: Record<string, Pairs> = {
  'not-mid-word': varied((query, text) => [query, `α${text}`]),
  'not-one-word-missing': varied((query, text) => [`${query} anna`, `Έλενα ${text}`]),
  'not-near-name': differing(['rakis', 'poulos'], ['ρίδης', 'πούλου']),
  'not-vowel-differs': differing(['la', 'lou'], ['λε', 'λι', 'λω', 'λει']),
  'not-consonant-differs': differing(['tha', 'ba', 'cha', 'ga'], ['τα', 'φα', 'ξα', 'κα', 'δα']),
  'not-query-longer': varied((query, text) => [`${query}la`, text]),
  'not-digits': frequency.map((tenths) => [
    (tenths / 10).toFixed(1),
    `Radio ${((tenths + 1) / 10).toFixed(1)}`,
  ]),
  'not-english': english.map((word) => [`${word}al`, `${word}or`]),
};

for (const [kinds, expected] of [
  [MATCHING, true],
  [NOT_MATCHING, false],
] as const) {
  for (const [kind, pairs] of Object.entries(kinds)) {
    test(`200 made-up cases: ${kind}`, () => {
      const isRight = ([query, text]: Pair): boolean =>
        matchScore(prepareQuery(query), prepareText(text)) > 0 === expected;
      fc.assert(fc.property(pairs, isRight), { seed: 1, numRuns: 200 });
    });
  }
}
