import { type Credit, isFullName, readCredit } from './artist-credit';
import { barestName, type Segment } from './radio-title';
import { remembered } from './remembered';
import type { SongName } from './song-index';
import { SoundMap } from './sound-map';
import { titleSides } from './title-sides';
import { inOrderOfWeight, isPlainTitle, isProperGreek, writtenName } from './written-name';

/** A person's name outweighs the order of one station, and not that of two. */
const PERSON_VOTES = 3;
const GREEK = /[Α-ω]/;

export interface HeardName extends SongName {
  isPlain: boolean;
  /** The higher, the safer it is to match other spellings against this one. */
  certainty: number;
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
}

function startsWithPerson([name = []]: Credit): boolean {
  return name.length === 2 && isFullName(name) && name.some(({ givenName }) => givenName);
}

function toName(artistSide: Side, titleSide: Side): HeardName | undefined {
  const name = writtenName(artistSide.segment, titleSide.segment);
  if (!name || artistSide.phrase === titleSide.phrase) return undefined;
  const isPlain = isPlainTitle(name.title);
  const certainty = inOrderOfWeight(
    artistSide.phrase.votes > 0,
    isPlain,
    readCredit(artistSide.segment.text).filter(isFullName).length,
    isProperGreek(name.title),
    GREEK.test(name.title),
  );
  return { ...name, isPlain, certainty };
}
