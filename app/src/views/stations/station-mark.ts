const FREQUENCY = /(?<![\d.,])(?:8[7-9]|9\d|10[0-8])(?:[.,]\d)?(?![\d.,]|s\b)/;
const COMMON_WORD = /^(?:RADIO|ΡΑΔΙΟ|FM|THE|Η|Ο|ΤΟ|ΤΗΣ|ΤΟΥ)$/;

interface StationMark {
  /** Up to three capitals, without the tonos. */
  letters: string;
  frequency?: string;
}

/** The short mark on a station's generated tile. */
export function stationMark(name: string): StationMark {
  const frequency = FREQUENCY.exec(name)?.[0];
  const capitals = name
    .replace(FREQUENCY, ' ')
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toUpperCase();
  const allWords = capitals.match(/[\p{L}\p{N}]+/gu) ?? ['♪'];
  const telling = allWords.filter((word) => !COMMON_WORD.test(word));
  const [first = '', second] = (telling.length > 0 ? telling : allWords).map((word) => [...word]);
  const letters = second ? [first[0], second[0]] : first.length <= 3 ? [...first] : [first[0]];
  return { letters: letters.join(''), frequency };
}
