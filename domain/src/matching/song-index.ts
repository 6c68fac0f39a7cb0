import { type Credit, namesOnly, readCredit, sharePerformer } from './artist-credit';
import { fold } from './fold';
import { Lexicon } from './lexicon';
import { Likeness } from './likeness';
import {
  heardNameReadings,
  isNote,
  nameReadings,
  type Segment,
  splitSegments,
  toSegment,
} from './radio-title';
import { Spelling } from './spelling';
import { MAX_TEXT_LENGTH } from './words';

/** The most words that an artist may take up in a title with no separator. */
const MAX_ARTIST_WORDS = 4;

interface Entry<T> {
  song: T;
  /** 0 under the song's full title, and more under barer ones, such as without "(Live)". */
  bareness: number;
}

/**
 * Ties a radio title to a song. The song's whole name must be there and nothing more, apart from
 * notes such as "Official Video", and the rest of the title must name one of its performers.
 */
export class SongIndex<T extends { artist: string; title: string }> {
  private readonly songsByTitle = new Lexicon<Entry<T>>();
  private readonly credits = new Map<string, Credit>();

  /** Of songs that fit equally well, the earliest is found. */
  constructor(songs: readonly T[]) {
    for (const song of songs) {
      const title = toSegment(fold(song.title.slice(0, MAX_TEXT_LENGTH)));
      nameReadings(title).forEach((words, bareness) => {
        this.songsByTitle.valuesOf(words.join(' ')).push({ song, bareness });
      });
    }
  }

  find(rawTitle: string): T | undefined {
    const segments = splitSegments(rawTitle);
    // "Live" may be a song's name, so a note is dropped only once it has been tried as one.
    for (let last = segments.pop(); last; last = segments.pop()) {
      const song = this.findEndingWith(last, segments);
      if (song || !isNote(last)) return song;
    }
    return undefined;
  }

  /** Only the last two segments can be the song: an earlier one is a station or an album. */
  private findEndingWith(last: Segment, earlier: Segment[]): T | undefined {
    const previous = earlier.at(-1);
    if (!previous) return this.findUnseparated(last);
    const nameWithDash = toSegment(`${previous.fullText} ${last.fullText}`);
    return (
      this.findNamed(nameWithDash, earlier.slice(0, -1)) ??
      this.findNamed(last, earlier) ??
      this.findNamed(previous, [last]) ??
      (earlier.every(isNote) ? this.findUnseparated(last) : undefined)
    );
  }

  private findNamed(name: Segment, artists: Segment[]): T | undefined {
    const heard = artists.flatMap(({ text }) => readCredit(text));
    if (heard.length === 0) return undefined;
    for (const words of heardNameReadings(name)) {
      const song = this.findTitled(words, (known) => sharePerformer(heard, known));
      if (song) return song;
    }
    return undefined;
  }

  /** "ΒΑΡΔΗΣ ΘΑ ΕΚΡΑΓΩ": every word must belong to the artist or to the song. */
  private findUnseparated(segment: Segment): T | undefined {
    for (const words of heardNameReadings(segment)) {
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
    const heard = readCredit(artist.join(' ')).flat();
    return this.findTitled(title, (known) => namesOnly(heard, known));
  }

  private findTitled(words: string[], isByArtist: (known: Credit) => boolean): T | undefined {
    let best: { song: T; score: number } | undefined;
    this.songsByTitle.forEachMatch(new Spelling(words.join(' ')), (entries, likeness) => {
      if (likeness < Likeness.soundsAlike) return;
      for (const { song, bareness } of entries) {
        const score = likeness - bareness;
        if ((!best || score > best.score) && isByArtist(this.creditOf(song))) {
          best = { song, score };
        }
      }
    });
    return best?.song;
  }

  private creditOf({ artist }: T): Credit {
    const credit = this.credits.get(artist) ?? readCredit(fold(artist.slice(0, MAX_TEXT_LENGTH)));
    this.credits.set(artist, credit);
    return credit;
  }
}
