import { isFullName, readCredit } from './artist-credit';
import { Likeness, likeness } from './likeness';
import { barestName, type Segment, toSegment } from './radio-title';
import type { SongName } from './song-index';
import { Spelling } from './spelling';
import { titleSides } from './title-sides';
import { inOrderOfWeight, isAccentedGreek, isPlainTitle, writtenName } from './written-name';

export interface ShownName extends SongName {
  /** The higher, the better it reads. */
  polish: number;
}

const soundOf = ({ text }: Segment): Spelling => new Spelling(barestName(text));

/** How a radio title writes a known song. None unless one of its sides is the song's name. */
export function readSpelling(rawTitle: string, song: SongName): ShownName | undefined {
  const sides = titleSides(rawTitle) ?? [];
  const known = soundOf(toSegment(song.title));
  const titleSide = sides.findLast(
    (side) => likeness(soundOf(side), known) >= Likeness.soundsAlike,
  );
  const artistSide = sides.find((side) => side !== titleSide);
  const name = artistSide && titleSide && writtenName(artistSide, titleSide);
  if (!name) return undefined;

  const credit = readCredit(artistSide.text);
  const isGreekArtist = isAccentedGreek(name.artist);
  const polish = inOrderOfWeight(
    isPlainTitle(name.title),
    isAccentedGreek(name.title),
    isGreekArtist,
    isGreekArtist && credit.some(isFullName),
    isGreekArtist && credit.every((words) => !words.at(-1)?.givenName),
  );
  return { ...name, polish };
}

/** Mixed-case Greek with accents, or else the most heard. */
export function bestSpelling(heard: { name: ShownName; plays: number }[]): SongName | undefined {
  const byText = new Map<string, ShownName & { text: string; plays: number }>();
  for (const { name, plays } of heard) {
    const text = `${name.artist} - ${name.title}`;
    byText.set(text, { ...name, text, plays: plays + (byText.get(text)?.plays ?? 0) });
  }
  const [best] = [...byText.values()].sort(
    (a, b) => b.polish - a.polish || b.plays - a.plays || (a.text < b.text ? 1 : -1),
  );
  return best && { artist: best.artist, title: best.title };
}
