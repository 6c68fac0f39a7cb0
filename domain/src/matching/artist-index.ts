import { type Credit, readCredit, sharePerformer, surnames } from './artist-credit';
import { fold } from './fold';
import { SoundMap } from './sound-map';
import { MAX_QUERY_LENGTH } from './words';

/** "Ρόζα (feat. Άννα Βίσση)". */
const GUESTS_IN_TITLE = /[\s([](?:feat|ft|featuring)[.\s]([^)\]]+)/i;

interface Act<T> {
  credit: Credit;
  songs: { song: T; position: number }[];
}

const creditOf = (artist: string): Credit => readCredit(fold(artist.slice(0, MAX_QUERY_LENGTH)));
/** Only the likeliest, since no title backs the match: Pink is not Pink Floyd. */
const surnamesIn = (credit: Credit): string[] =>
  credit.flatMap((name) => surnames(name)[0]?.folded ?? []);

/** Finds songs by any of their performers, duets and guests included. */
export class ArtistIndex<T extends { artist: string; title: string }> {
  private readonly acts = new Map<string, Act<T>>();
  private readonly actsBySurname = new SoundMap<Act<T>>();
  private size = 0;

  add(song: T): void {
    const performers = [song.artist, GUESTS_IN_TITLE.exec(song.title)?.[1]].join();
    let act = this.acts.get(performers);
    if (!act) {
      act = { credit: creditOf(performers), songs: [] };
      this.acts.set(performers, act);
      for (const surname of surnamesIn(act.credit)) this.actsBySurname.add(surname, act);
    }
    act.songs.push({ song, position: this.size++ });
  }

  /** The earliest songs that share a performer with `artist`. */
  find(artist: string, limit: number): T[] {
    const credit = creditOf(artist);
    const namesakes = new Set<Act<T>>();
    for (const surname of surnamesIn(credit)) {
      this.actsBySurname.forEachMatch(surname, (act) => namesakes.add(act));
    }
    return [...namesakes]
      .filter((act) => sharePerformer(credit, act.credit))
      .flatMap(({ songs }) => songs.slice(0, limit))
      .sort((a, b) => a.position - b.position)
      .slice(0, limit)
      .map(({ song }) => song);
  }
}
