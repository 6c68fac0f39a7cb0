import { type Credit, isFullName, readCredit } from './artist-credit';
import { barestName, type Segment, writtenArtist, writtenTitle } from './radio-title';
import { remembered } from './remembered';
import type { SongName } from './song-index';
import { SoundMap } from './sound-map';
import { titleSides } from './title-sides';

/** A person's name outweighs the order of one station, and not that of two. */
const PERSON_VOTES = 3;
const MORE_THAN_A_NAME = /^\d|[(|]|\s[-–—]\s/;
const GREEK = /[Α-ω]/;
const ACCENTED_GREEK = /[άέήίόύώΐΰ]|[ΆΈΉΊΌΎΏ][α-ω]/;

export interface HeardName extends SongName {
  /** False where the title may hold more than the song's name: a number, an album, a subtitle. */
  isPlain: boolean;
  /** The higher, the safer it is to match other spellings against this one. */
  certainty: number;
  /** The higher, the better it reads. */
  polish: number;
}

/** One text, in any spelling, on either side of a title. */
interface Phrase {
  /** The times that a station put it first, less the times that one put it second. */
  votes: number;
}

interface Side {
  segment: Segment;
  phrase: Phrase;
}

/** Each criterion outweighs all those after it. */
const inOrderOfWeight = (...criteria: (boolean | number)[]): number =>
  criteria.reduce<number>((score, criterion) => score * 4 + Math.min(Number(criterion), 3), 0);

/**
 * Reads artist and song from radio titles, with no list of songs. Most stations put the artist
 * first, so where a phrase usually stands tells which of the two it is.
 */
export class SongNamer {
  private readonly phrases = new SoundMap<Phrase>();
  private readonly phraseOf = remembered((text): Phrase => {
    const barest = barestName(text);
    const known = this.phrases.get(barest);
    if (known) return known;
    const phrase = { votes: startsWithPerson(readCredit(text)) ? PERSON_VOTES : 0 };
    this.phrases.add(barest, phrase);
    return phrase;
  });

  /**
   * Notes a title that a number of stations sent. Its name is asked for later, since each further
   * title adds evidence.
   */
  learn(rawTitle: string, stations: number): () => HeardName | undefined {
    const [first, second] = (titleSides(rawTitle) ?? []).map((segment): Side => ({
      segment,
      phrase: this.phraseOf(segment.text),
    }));
    if (!first || !second) return () => undefined;
    first.phrase.votes += stations;
    second.phrase.votes -= stations;
    return () =>
      second.phrase.votes > first.phrase.votes ? toName(second, first) : toName(first, second);
  }

  /** None if the title does not tell an artist from a song. */
  read(rawTitle: string): HeardName | undefined {
    return this.learn(rawTitle, 0)();
  }
}

function startsWithPerson([name = []]: Credit): boolean {
  return name.length === 2 && isFullName(name) && name.some(({ givenName }) => givenName);
}

function toName(artistSide: Side, titleSide: Side): HeardName | undefined {
  const artist = writtenArtist(artistSide.segment).normalize();
  const title = writtenTitle(titleSide.segment).normalize();
  if (!artist || !title || artistSide.phrase === titleSide.phrase) return undefined;

  const credit = readCredit(artistSide.segment.text);
  const fullNames = credit.filter(isFullName).length;
  const isPlain = !MORE_THAN_A_NAME.test(title);
  const [accentedArtist, accentedTitle] = [ACCENTED_GREEK.test(artist), ACCENTED_GREEK.test(title)];
  const isSurnameLast = credit.every((name) => !name.at(-1)?.givenName);
  return {
    artist,
    title,
    isPlain,
    certainty: inOrderOfWeight(
      artistSide.phrase.votes > 0,
      isPlain,
      fullNames,
      accentedTitle,
      GREEK.test(title),
    ),
    polish: inOrderOfWeight(
      titleSide.phrase.votes < 0,
      isPlain,
      accentedTitle,
      accentedArtist,
      accentedArtist && fullNames > 0,
      accentedArtist && isSurnameLast,
    ),
  };
}
