import type { Station } from '../models/station';
import { Spelling } from './spelling';
import { Fit, StationIndex } from './station-index';
import { readStationQuery, type QueryWord } from './station-query';
import { isFrequency, neighbourRuns } from './station-words';

/** A query's word, with how it fits each station. */
interface FittedWord extends QueryWord {
  fits: Uint8Array;
}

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
  private indexed = 0;

  /** Nothing is indexed yet. */
  constructor(stations: readonly Station[]) {
    this.stations = stations;
  }

  /**
   * Indexes up to `count` more stations and tells whether all are done. A caller that must stay
   * responsive does this in slices; a search indexes whatever is left.
   */
  build(count = Infinity): boolean {
    for (const station of this.stations.slice(this.indexed, this.indexed + count)) {
      this.index.add(station, this.indexed);
      this.indexed += 1;
    }
    return this.indexed === this.stations.length;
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
      best === Fit.headOfName ? worst >= Fit.detail : isPhrase && worst === Fit.name,
    );
  }

  private matches(query: QueryWord[]): Match[] {
    const words = this.fit(query);
    const found = this.satisfying(words);
    if (found.some(({ station }) => station.source !== 'world')) return found;
    // The catalogue lacks many frequencies, and a station has another in each town that relays it.
    const rest = words.filter(({ folded }) => !isFrequency(folded));
    if (rest.length === words.length) return found;
    return this.satisfying(rest)
      .filter(({ station, best }) => station.source !== 'world' && best >= Fit.name)
      .concat(found);
  }

  private fit(query: QueryWord[]): FittedWord[] {
    this.build();
    const words = query.map((word) => ({ ...word, fits: new Uint8Array(this.stations.length) }));
    for (const { folded, spelling, fits } of words) {
      this.index.match(spelling, fits);
      this.index.matchStem(folded, fits);
    }
    for (const [from, to] of neighbourRuns(words.length)) {
      const run = words.slice(from, to);
      const joined = new Spelling(run.map(({ folded }) => folded).join(' '), { unfinished: true });
      for (const { fits } of run) this.index.match(joined, fits);
    }
    return words;
  }

  /** The stations that every needed word fits, in the list's order. */
  private satisfying(words: FittedWord[]): Match[] {
    const found: Match[] = [];
    const firstNeeded = words.find(({ isNeeded }) => isNeeded);
    firstNeeded?.fits.forEach((first, position) => {
      if (first === Fit.none) return;
      const station = this.stations[position] as Station;
      const match = { station, worst: first, best: first, total: 0 };
      for (const { fits, isNeeded } of words) {
        const fit = fits[position] ?? Fit.none;
        match.total += fit;
        if (isNeeded && fit < match.worst) match.worst = fit;
        if (isNeeded && fit > match.best) match.best = fit;
      }
      if (match.worst !== Fit.none) found.push(match);
    });
    return found;
  }
}

/** Higher comes first. Each part outweighs all that follow it. */
function standingOf({ station: { source, rank }, worst, total }: Match): number {
  const home = source === 'world' ? 0 : 10_000;
  return home + Math.min(worst, Fit.name) * 1000 + (rank ? 100 + 1 / rank : total);
}
