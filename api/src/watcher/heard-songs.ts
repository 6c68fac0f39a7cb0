import { Lexicon } from '@greek-radio/domain/matching/lexicon';
import { Likeness } from '@greek-radio/domain/matching/likeness';
import type { Spelling } from '@greek-radio/domain/matching/spelling';
import { prepareQuery, scoreTerms } from '@greek-radio/domain/matching/text-match';
import { textWords } from '@greek-radio/domain/matching/words';

/** An index can't forget one song, so they are kept in two batches, and the older is dropped. */
const SONGS_A_BATCH = 2000;

interface Batch {
  songs: Set<string>;
  songsByWord: Lexicon<string>;
}

const emptyBatch = (): Batch => ({ songs: new Set(), songsByWord: new Lexicon() });

/** The last few thousand different songs that the stations played. */
export class HeardSongs {
  private newer = emptyBatch();
  private older = emptyBatch();

  add(song: string): void {
    if (this.newer.songs.has(song)) return;
    if (this.newer.songs.size === SONGS_A_BATCH) {
      this.older = this.newer;
      this.newer = emptyBatch();
    }
    this.newer.songs.add(song);
    for (const word of textWords(song)) this.newer.songsByWord.valuesOf(word).push(song);
  }

  /** Whether one song has every word of the text, whole. */
  haveWordsOf(text: string): boolean {
    const query = prepareQuery(text);
    const found = new Map(query.terms.flat(2).map((word) => [word, this.songsWith(word)]));
    const hasAll = (song: string): boolean =>
      scoreTerms(query, (word) => Number(found.get(word)?.has(song))) > 0;
    return [...found.values()].some((songs) => [...songs].some(hasAll));
  }

  private songsWith(word: Spelling): Set<string> {
    const found = new Set<string>();
    for (const { songsByWord } of [this.newer, this.older]) {
      songsByWord.forEachMatch(word, (songs, likeness) => {
        if (likeness >= Likeness.soundsAlike) for (const song of songs) found.add(song);
      });
    }
    return found;
  }
}
