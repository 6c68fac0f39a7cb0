import { isFullName, readCredit } from './artist-credit';
import { fold } from './fold';
import { Likeness, likeness } from './likeness';
import { barestName, type Segment, toSegment } from './radio-title';
import type { SongName } from './song-index';
import { Spelling } from './spelling';
import { titleSides } from './title-sides';
import { inOrderOfWeight, isPlainTitle, isProperGreek, writtenName } from './written-name';

export interface HeardSpelling extends SongName {
  plays: number;
}

const soundOf = ({ text }: Segment): Spelling => new Spelling(barestName(text));

/** How a radio title writes a known song. None unless one of its sides is the song's name. */
export function readSpelling(rawTitle: string, song: SongName): SongName | undefined {
  const sides = titleSides(rawTitle) ?? [];
  const known = soundOf(toSegment(song.title));
  const titleSide = sides.findLast(
    (side) => likeness(soundOf(side), known) >= Likeness.soundsAlike,
  );
  const artistSide = sides.find((side) => side !== titleSide);
  return artistSide && titleSide && writtenName(artistSide, titleSide);
}

/** The higher, the better it reads. */
const POLISH: Record<keyof SongName, (text: string) => number> = {
  title: (title) => inOrderOfWeight(isPlainTitle(title), isProperGreek(title)),
  // Judged by its worst name, so that naming a guest is no merit.
  artist(artist) {
    const credit = readCredit(fold(artist));
    if (!isProperGreek(artist) || credit.flat().some(({ folded }) => /[a-z]/.test(folded)))
      return 0;
    const isSurnameLast = credit.every((name) => name.length === 1 || !name.at(-1)?.givenName);
    return inOrderOfWeight(true, credit.every(isFullName), isSurnameLast);
  },
};

/** Mixed-case Greek with accents, or else the most heard. */
export function bestSpelling(heard: HeardSpelling[], part: keyof SongName): string | undefined {
  const plays = new Map<string, number>();
  for (const one of heard) plays.set(one[part], (plays.get(one[part]) ?? 0) + one.plays);
  return [...plays]
    .map(([text, count]) => ({ text, count, polish: POLISH[part](text) }))
    .sort((a, b) => b.polish - a.polish || b.count - a.count || (a.text < b.text ? 1 : -1))[0]
    ?.text;
}
