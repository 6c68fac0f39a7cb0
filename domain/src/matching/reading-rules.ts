/**
 * How Greek and Greeklish letters can be read. A spelling keeps every reading that it has: "x" is
 * χ or ξ, "h" is χ or η, "b" is β or μπ. Two spellings agree where they share a sound, so sounds
 * are bits, and a reading is a set of them.
 */
const A = 1 << 0;
const E = 1 << 1;
const I = 1 << 2;
const O = 1 << 3;
const U = 1 << 4;
// η and υ sound like ι, but only they are written "h" and "u".
const ETA = 1 << 5;
const UPSILON = 1 << 6;
/** The υ of αυ, ευ and ου. Capitals often lose the dialytika that tells it from ϋ. */
const PAIRED_UPSILON = 1 << 7;
const V = 1 << 8;
const B = 1 << 9;
const GAMMA = 1 << 10;
const G = 1 << 11;
/** The start of Γιάννης and "Yannis". */
const Y = 1 << 12;
const DELTA = 1 << 13;
const D = 1 << 14;
const Z = 1 << 15;
const THETA = 1 << 16;
const K = 1 << 17;
const L = 1 << 18;
const M = 1 << 19;
const N = 1 << 20;
const P = 1 << 21;
const R = 1 << 22;
const S = 1 << 23;
const T = 1 << 24;
const F = 1 << 25;
const CHI = 1 << 26;

/** Stands for the place before and after a word. */
export const WORD_EDGE = ' ';
/** Stands for the place after a word that may still be being typed. */
export const UNFINISHED = '…';

/** Letters that can hold two sounds get a second place, so that a query can end between them. */
export const TWO_SOUND_LETTERS: Record<string, string> = {
  ξ: 'κσ',
  ψ: 'πσ',
  x: 'xˢ',
  j: 'jᶻ',
  3: '3ˢ',
  4: '4ˢ',
};

/** Each condition lists the letters that may, or may not, stand next to the spelling. */
export interface Context {
  after?: string;
  notAfter?: string;
  before?: string;
  notBefore?: string;
}

type Rule = [spellings: string, sounds: number, context?: Context];

const END = WORD_EDGE + UNFINISHED;
const LATIN = 'abcdefghijklmnopqrstuvwxyzˢ';
const VOWELS = 'aeiouwyαεηιουωϊϋ';
const FRONT_VOWELS = 'ehiuyεηιυ';
const VOICELESS = 'cfhkpstx3489θκπστφχ';

const VOWEL_RULES: Rule[] = [
  ['α a', A],
  ['ε e αι ai ae', E],
  ['ι ϊ ει οι υι ei oi yi ui', I],
  ['η', I | ETA],
  ['i y', I | ETA | UPSILON],
  ['h', ETA, { notAfter: 'c', notBefore: 'aeiou' }],
  ['υ', I | UPSILON, { notAfter: 'αεο' }],
  ['υ', PAIRED_UPSILON],
  ['ϋ', I | UPSILON | PAIRED_UPSILON],
  ['u', UPSILON, { notAfter: 'o' }],
  ['u', PAIRED_UPSILON, { after: 'aeo' }],
  ['ο ω o w', O],
  ['ου ou oy u', U],
  ['υ y', U, { after: 'οo' }],
];

/** αυ and ευ: "av" and "ev", or "af" and "ef" before a voiceless sound. */
const AV_EV_RULES: Rule[] = [
  ['υ u y υβ uv ub yv yb', V, { after: 'αεηae' }],
  ['υ u y v', F, { after: 'αεηae', before: VOICELESS + END }],
  ['υφ uf yf vf', F, { after: 'αεae' }],
];

/** μπ, ντ and γκ: "b", "d" and "g", with or without the nasal sound before them. */
const STOP_RULES: Rule[] = [
  ['μπ mp', B],
  ['ντ nt', D],
  ['γκ γγ gk', G],
  // Before a vowel only, or "band" would find "bad".
  ['mb', B, { before: `${VOWELS}hlr` }],
  ['nd', D, { before: `${VOWELS}hlrz` }],
  ['ng ngk', G, { before: `${VOWELS}hlr` }],
  ['π p', B, { after: 'μm' }],
  ['τ t', D, { after: 'νn' }],
  ['γ κ k', G, { after: 'γg' }],
  ['γ g', N, { before: 'γκχgkx' }],
];

const GLIDE_RULES: Rule[] = [
  ['γ g', Y, { before: FRONT_VOWELS }],
  ['γι γυ γει gi gy gu gei', Y, { before: VOWELS }],
  ['y', Y, { before: `aehiouw${UNFINISHED}` }],
  ['yi', Y, { before: VOWELS }],
];

const CONSONANT_RULES: Rule[] = [
  ['β ββ v vv', V],
  ['b bb', V | B],
  ['γ gh', GAMMA],
  ['g gg', GAMMA | G],
  ['δ dh', DELTA],
  ['d dd', DELTA | D],
  ['ζ z zz ᶻ', Z],
  ['θ th τθ tth', THETA],
  ['κ κκ k kk c cc ck q x', K],
  ['λ λλ l ll', L],
  ['μ μμ m mm', M],
  ['ν νν n nn', N],
  ['π ππ p pp', P],
  ['ρ ρρ r rr', R],
  ['rh', R, { before: VOWELS }],
  ['σ σσ s ss ˢ', S],
  ['c', S, { before: 'eiy' }],
  ['z', S, { before: 'bgmv' }],
  ['τ ττ t tt', T],
  ['φ f ff ph', F],
  ['χ xˢ ch kh h', CHI],
  // τζ: "tz", "dz", "j" and "dj".
  ['τ t', D, { before: 'ζzj' }],
  ['j', T | D],
  ['jᶻ', Z, { after: 'dt' }],
];

/** Digits that look like θ, ξ and ψ, next to a letter. */
const DIGIT_RULES: Rule[] = [{ after: LATIN }, { before: LATIN }].flatMap((context): Rule[] => [
  ['8 9', THETA, context],
  ['3', K, context],
  ['4', P, context],
]);

/** The first half of "th" and "ch". */
const UNFINISHED_RULES: Rule[] = [
  ['t', THETA, { before: UNFINISHED }],
  ['c', CHI, { before: UNFINISHED }],
];

export const READING_RULES: readonly Rule[] = [
  ...VOWEL_RULES,
  ...AV_EV_RULES,
  ...STOP_RULES,
  ...GLIDE_RULES,
  ...CONSONANT_RULES,
  ...DIGIT_RULES,
  ...UNFINISHED_RULES,
];
