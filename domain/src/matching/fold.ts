const LATIN_LOOK_ALIKES = 'ABEZHIKMNOPTYXaikopsuvx';
const GREEK_LOOK_ALIKES = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧαικορςυνχ';
const LATIN_LETTER = /[a-z]/gi;
const GREEK_LETTER = /[Α-ω]/g;
const SCRIPTS_MEET = /[a-z]\p{M}*[Α-ω]|[Α-ω]\p{M}*[a-z]/iu;
const WORD = /[\p{L}\p{M}]+/gu;
const DISGUISED = /^[ABEZHIKMNOPTYX]+$/;
const PLAIN_ASCII = /^[ -~]*$/;

/** Letters that Unicode doesn't take apart into a plain letter and a mark. */
const PLAIN_FORMS: Record<string, string> = {
  ς: 'σ',
  '∆': 'δ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Lower case without accents or final sigma. Only ϊ and ϋ keep their mark, since it tells "λαϊκά"
 * from "λεκά". Every kind of apostrophe becomes the plain one.
 */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  const decomposed = text.replace(/[’‘ʼ´΄᾽᾿]/g, "'").normalize('NFKD');
  return (SCRIPTS_MEET.test(decomposed) ? decomposed.replace(WORD, inOneScript) : decomposed)
    .toLowerCase()
    .replace(/ι\u0308|(?<=[αεο]\u0301)ι/g, 'ϊ')
    .replace(/υ\u0308/g, 'ϋ')
    .replace(/\p{M}/gu, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** Words such as "KPHTH", typed in Latin capitals that look Greek, as Greek. */
export function disguisedGreekWords(text: string): string[] {
  // P is the one look-alike whose Greek twin is not among its readings anyway.
  if (!text.includes('P')) return [];
  return (text.match(WORD) ?? [])
    .filter((word) => word.length >= 4 && DISGUISED.test(word) && word.includes('P'))
    .map((word) => fold(toGreek(word)));
}

/** Beside a word such as "BIΣΣH", "TPENO" is Greek too. */
export function undisguised(text: string): string {
  if (!SCRIPTS_MEET.test(text)) return text;
  return text.replace(WORD, (word) => (DISGUISED.test(word) ? toGreek(word) : word));
}

/** Mends a word that was typed partly on the wrong keyboard layout, such as "BIΣΣH". */
function inOneScript(word: string): string {
  const latin = word.match(LATIN_LETTER) ?? [];
  const greek = word.match(GREEK_LETTER) ?? [];
  const mayBeGreek = latin.every((letter) => LATIN_LOOK_ALIKES.includes(letter));
  const mayBeLatin = greek.every((letter) => GREEK_LOOK_ALIKES.includes(letter));
  if (mayBeGreek && (!mayBeLatin || greek.length >= latin.length)) {
    return greek.length > 0 ? toGreek(word) : word;
  }
  return mayBeLatin && latin.length > 0 ? toLatin(word) : word;
}

const toGreek = (word: string): string =>
  word.replace(LATIN_LETTER, (letter) =>
    GREEK_LOOK_ALIKES.charAt(LATIN_LOOK_ALIKES.indexOf(letter)),
  );

const toLatin = (word: string): string =>
  word.replace(GREEK_LETTER, (letter) =>
    LATIN_LOOK_ALIKES.charAt(GREEK_LOOK_ALIKES.indexOf(letter)),
  );
