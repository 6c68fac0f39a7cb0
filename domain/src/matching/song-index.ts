import { type Credit, namesOnly, readCredit, sharePerformer } from './artist-credit';
import { fold } from './fold';
import { areTwoSongs, type TitleReading } from './near-titles';
import {
  heardNameReadings,
  isNote,
  joinSegments,
  nameReadings,
  type Segment,
  splitSegments,
  toSegment,
} from './radio-title';
import { SoundMap } from './sound-map';
import { MAX_TEXT_LENGTH } from './words';

/** The most words that an artist may take up in a title with no separator. */
const MAX_ARTIST_WORDS = 5;

export interface SongName {
  artist: string;
  title: string;
}

interface Entry<T> extends TitleReading {
  song: T;
  position: number;
  /** 0 under the song's full title, and more under barer ones, such as without "(Live)". */
  bareness: number;
}

/**
 * Ties a radio title to a song. The song's whole name must be there and nothing more, apart from
 * notes such as "Official Video", and the rest of the title must name one of its performers.
 */
export class SongIndex<T extends SongName> {
  private readonly songsByTitle = new SoundMap<Entry<T>>();
  private readonly credits = new Map<string, Credit>();
  private size = 0;

  constructor(songs: readonly T[] = []) {
    for (const song of songs) this.add(song);
  }

  /** Of songs that fit equally well, the earliest is found. */
  add(song: T): void {
    const segment = toSegment(song.title.slice(0, MAX_TEXT_LENGTH));
    const position = this.size++;
    nameReadings(segment).forEach((name, bareness) => {
      this.songsByTitle.add(name, { song, position, segment, name, bareness });
    });
  }

  find(rawTitle: string): T | undefined {
    const segments = splitSegments(rawTitle);
    // "Live" may be a song's name, so a note is dropped only once it has been tried as one.
    for (let last = segments.at(-1); last; segments.pop(), last = segments.at(-1)) {
      const song = this.findEndingWith(last, segments.slice(0, -1));
      if (song || !isNote(last)) return song;
    }
    return undefined;
  }

  /** The last segment is part of the song or its artist. The first may be a station or an album. */
  private findEndingWith(last: Segment, earlier: Segment[]): T | undefined {
    for (let start = 1; start <= earlier.length; start += 1) {
      const name = joinSegments([...earlier.slice(start), last]);
      const song = this.findNamed(name, earlier.slice(0, start));
      if (song) return song;
    }
    const previous = earlier.at(-1);
    return (
      (previous && this.findNamed(previous, [last])) ??
      (earlier.every(isNote) ? this.findUnseparated(last) : undefined)
    );
  }

  private findNamed(segment: Segment, artists: Segment[]): T | undefined {
    let heard: Credit | undefined;
    const isByArtist = (known: Credit): boolean =>
      sharePerformer((heard ??= artists.flatMap(({ text }) => readCredit(text))), known);
    for (const name of heardNameReadings(segment)) {
      const song = this.findTitled({ segment, name }, isByArtist);
      if (song) return song;
    }
    return undefined;
  }

  /** "ΒΑΡΔΗΣ ΘΑ ΕΚΡΑΓΩ": every word must belong to the artist or to the song. */
  private findUnseparated(segment: Segment): T | undefined {
    for (const reading of heardNameReadings(segment)) {
      const words = reading.split(' ');
      for (let count = 1; count <= MAX_ARTIST_WORDS && count < words.length; count += 1) {
        const song =
          this.findSplit(words.slice(0, count), words.slice(count)) ??
          this.findSplit(words.slice(-count), words.slice(0, -count));
        if (song) return song;
      }
    }
    return undefined;
  }

  private findSplit(artist: string[], title: string[]): T | undefined {
    const name = title.join(' ');
    return this.findTitled({ segment: toSegment(name), name }, (known) =>
      namesOnly(readCredit(artist.join(' ')).flat(), known),
    );
  }

  private findTitled(heard: TitleReading, isByArtist: (known: Credit) => boolean): T | undefined {
    let best: { entry: Entry<T>; score: number } | undefined;
    this.songsByTitle.forEachMatch(heard.name, (entry, likeness) => {
      const score = likeness - entry.bareness;
      const isBetter = !best || (score - best.score || best.entry.position - entry.position) > 0;
      if (isBetter && isByArtist(this.creditOf(entry.song)) && !areTwoSongs(heard, entry)) {
        best = { entry, score };
      }
    });
    return best?.entry.song;
  }

  private creditOf({ artist }: T): Credit {
    const credit = this.credits.get(artist) ?? readCredit(fold(artist.slice(0, MAX_TEXT_LENGTH)));
    this.credits.set(artist, credit);
    return credit;
  }
}
