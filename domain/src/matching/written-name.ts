import { type Segment, writtenArtist, writtenTitle } from './radio-title';
import type { SongName } from './song-index';

const MORE_THAN_A_NAME = /^\P{L}|[(|]|\s[-–—]\s/u;
const ACCENTED_GREEK = /[άέήίόύώΐΰ]|[ΆΈΉΊΌΎΏ][α-ω]/;
const TWO_SYLLABLES = /[αεηιουω][βγδζθκλμνξπρστφχψ]+[αεηιουω]/i;

/** False where a title may hold more than the song's name: a number, an album, a subtitle. */
export const isPlainTitle = (title: string): boolean => !MORE_THAN_A_NAME.test(title);

/** Greek in mixed case, with accents unless its words are too short to take one. */
export const isProperGreek = (text: string): boolean =>
  ACCENTED_GREEK.test(text) || (/[α-ω]/.test(text) && !TWO_SYLLABLES.test(text));

/** Each criterion outweighs all those after it. */
export const inOrderOfWeight = (...criteria: (boolean | number)[]): number =>
  criteria.reduce<number>((score, criterion) => score * 4 + Math.min(Number(criterion), 3), 0);

/** None if only tags and notes stand on one of the sides. */
export function writtenName(artistSide: Segment, titleSide: Segment): SongName | undefined {
  const artist = writtenArtist(artistSide).normalize();
  const title = writtenTitle(titleSide).normalize();
  return artist && title ? { artist, title } : undefined;
}
