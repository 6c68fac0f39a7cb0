import { matchScore, prepareQuery } from '@greek-radio/domain/matching/text-match';
import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { Allowance } from './allowance';
import { ProbeRota } from './probe-rota';
import { WATCH_TIMING, type WatchTiming } from './watch-timing';
import { WatchedStation, type HeardListener } from './watched-station';

/** The rest of the budget covers what can't be counted: headers, and bytes in flight at a hang-up. */
const COUNTED_SHARE = 0.95;
const UNRANKED = Number.MAX_SAFE_INTEGER;

export interface WatcherOptions {
  /** With 0, no station is ever contacted. */
  maxKbps: number;
  timing?: Partial<WatchTiming>;
  onNoStationReachable?(): void;
}

/** Knows what the listed stations are playing. Unknown ids are left out of its answers. */
export class TitleWatcher {
  private readonly byId = new Map<string, WatchedStation>();
  private readonly readable: Set<WatchedStation>;
  private readonly listeners: HeardListener[] = [];
  private readonly stopped = new AbortController();
  private readonly timing: WatchTiming;
  private readonly probes: ProbeRota;
  private ticker: NodeJS.Timeout | undefined;

  constructor(stations: Station[], { maxKbps, onNoStationReachable, ...options }: WatcherOptions) {
    const timing = (this.timing = { ...WATCH_TIMING, ...options.timing });
    const announce: HeardListener = (...heard) => this.listeners.forEach((tell) => tell(...heard));
    for (const station of stations.toSorted((a, b) => rankOf(a) - rankOf(b))) {
      this.byId.set(station.id, new WatchedStation(station, timing.titleLifeMs, announce));
    }
    this.readable = new Set([...this.byId.values()].filter(({ urls }) => maxKbps && urls.length));

    this.probes = new ProbeRota([...this.readable], {
      timing,
      allowance: new Allowance(maxKbps * COUNTED_SHARE),
      signal: this.stopped.signal,
      onNoStationReachable,
    });
  }

  start(): void {
    if (this.readable.size === 0) return;
    this.ticker = setInterval(() => this.probes.tick(Date.now()), this.timing.tickMs);
  }

  stop(): void {
    clearInterval(this.ticker);
    this.stopped.abort();
  }

  /** Calls `listener` on every read that confirms a song's title, changed or not. */
  onHeard(listener: HeardListener): void {
    this.listeners.push(listener);
  }

  /** True until each station has had its first try since the searches began. */
  get isSweeping(): boolean {
    return this.probes.isSweeping;
  }

  /** The stations whose title matches, best first. Keeps every station probed for a while. */
  search(text: string, limit: number): StationOnAir[] {
    const now = Date.now();
    this.probes.noteSearch(now);
    const query = prepareQuery(text);
    const found: { score: number; watched: WatchedStation }[] = [];
    for (const watched of this.readable) {
      const title = watched.titleAt(now);
      const score = title ? matchScore(query, title.words) : 0;
      if (score > 0) found.push({ score, watched });
    }
    found.sort((a, b) => b.score - a.score);
    return found.slice(0, limit).map(({ watched }) => this.withSong(watched, now));
  }

  /** The stations with the songs that are already known. Starts no reading. */
  lookUp(ids: string[]): StationOnAir[] {
    const now = Date.now();
    return ids.flatMap((id) => this.byId.get(id) ?? []).map((one) => this.withSong(one, now));
  }

  /** Every station, best ranked first, with the songs that are already known. */
  onAir(): StationOnAir[] {
    return this.lookUp([...this.byId.keys()]);
  }

  private withSong(watched: WatchedStation, now: number): StationOnAir {
    const nowPlaying = watched.titleAt(now)?.nowPlaying;
    return nowPlaying ? { ...watched.station, nowPlaying } : watched.station;
  }
}

function rankOf(station: Station): number {
  return station.rank ?? UNRANKED;
}
