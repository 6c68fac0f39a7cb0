import type { Station } from '../models/station';
import { Fit, StationIndex } from './station-index';
import { readStationQuery, type QueryWord } from './station-query';
import { isFrequency } from './station-words';

interface Match {
  station: Station;
  /** The worst and the best fit among the needed words. */
  worst: number;
  best: number;
  /** The fits of all the words, added up. */
  total: number;
}

/** Finds stations as people type them. docs/stations.md has the rules. */
export class StationSearch {
  private readonly stations: readonly Station[];
  private readonly index = new StationIndex();

  /** Nothing is indexed yet. */
  constructor(stations: readonly Station[]) {
    this.stations = stations;
  }

  /**
   * Indexes up to `count` more stations and tells whether all are done. A caller that must stay
   * responsive does this in slices; a search indexes whatever is left.
   */
  build(count = Infinity): boolean {
    const { index, stations } = this;
    for (const station of stations.slice(index.size, index.size + count)) index.add(station);
    return index.size === stations.length;
  }

  /** The catalogue's stations, then the world's. Among equal fits, the ranked ones lead. */
  search(query: string): Station[] {
    // Without a JIT, sorting a thousand matches one by one takes longer than a frame.
    const groups = new Map<number, Station[]>();
    for (const match of this.matches(readStationQuery(query))) {
      const standing = standingOf(match);
      const group = groups.get(standing);
      if (group) group.push(match.station);
      else groups.set(standing, [match.station]);
    }
    return [...groups].sort(([a], [b]) => b - a).flatMap(([, stations]) => stations);
  }

  /**
   * Whether the query calls a station by its name or frequency, as "σκαι fm" and "kiss Βόλος" do.
   * A town, a genre, the start of a word or one word from the middle of a name is not enough.
   */
  namesStation(query: string): boolean {
    // Here an article counts: "Το κύμα" is a song, though it finds Κύμα 90.3.
    const words = readStationQuery(query).map((word) => ({
      ...word,
      isNeeded: word.isNeeded || !word.meansAnyStation,
    }));
    const isPhrase = words.filter(({ isNeeded }) => isNeeded).length > 1;
    return this.matches(words).some(({ worst, best }) =>
      best >= Fit.otherFormOfHead ? worst >= Fit.detail : isPhrase && worst === Fit.name,
    );
  }

  private matches(words: QueryWord[]): Match[] {
    this.build();
    const all = this.index.fits(words);
    const needed = all.filter((_, place) => words[place]?.isNeeded);
    const found = this.satisfying(needed, all);
    if (found.some(({ station }) => station.source !== 'world')) return found;

    // The catalogue lacks many frequencies, and a station has another in each town that relays it.
    const frequencies = all.filter((_, place) => isFrequency(words[place]?.folded ?? ''));
    if (frequencies.length === 0) return found;
    const rest = needed.filter((fits) => !frequencies.includes(fits));
    return this.satisfying(rest, all)
      .filter(({ station, best }) => station.source !== 'world' && best >= Fit.name)
      .concat(found);
  }

  /** The stations that every needed word fits. Plain loops, since iterators are slow with no JIT. */
  private satisfying(needed: Uint8Array[], all: Uint8Array[]): Match[] {
    const found: Match[] = [];
    const [first = []] = needed;
    for (let position = 0, count = first.length; position < count; position += 1) {
      if (first[position] === 0) continue;
      let worst = first[position] as number;
      let best = worst;
      for (let word = 1; worst > 0 && word < needed.length; word += 1) {
        const fit = needed[word]?.[position] as number;
        if (fit < worst) worst = fit;
        if (fit > best) best = fit;
      }
      if (worst === 0) continue;
      let total = 0;
      for (let word = 0; word < all.length; word += 1) total += all[word]?.[position] as number;
      found.push({ station: this.stations[position] as Station, worst, best, total });
    }
    return found;
  }
}

/** Higher comes first. Each part outweighs all that follow it. */
function standingOf({ station: { source, rank }, worst, total }: Match): number {
  const home = source === 'world' ? 0 : 10_000;
  return home + Math.min(worst, Fit.otherFormOfName) * 1000 + (rank ? 100 + 1 / rank : total);
}
