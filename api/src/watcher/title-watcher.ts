import { matchScore, prepareQuery } from '@greek-radio/domain/matching/text-match';
import type { StationOnAir, Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { USER_AGENT } from '@greek-radio/domain/stream/stream-requester';
import { Allowance } from './allowance';
import { ProbeRota } from './probe-rota';
import { SearchIntent } from './search-intent';
import { WATCH_TIMING, type WatchTiming } from './watch-timing';
import { WatchedStation } from './watched-station';

/** The rest of the budget covers what can't be counted: headers, and bytes in flight at a hang-up. */
const COUNTED_SHARE = 0.95;
const UNRANKED = Number.MAX_SAFE_INTEGER;

export type HeardListener = (station: Station, track: Track, at: number) => void;

export interface WatcherOptions {
  /** With 0, no station is ever contacted. */
  maxKbps: number;
  /** The operator's e-mail or web address, for the stations' logs. */
  contact?: string;
  timing?: Partial<WatchTiming>;
  onNoStationReachable?(): void;
}

/** Knows what the listed stations are playing. Unknown ids are left out of its answers. */
export class TitleWatcher {
  private readonly byId = new Map<string, WatchedStation>();
  private readonly readable: WatchedStation[];
  private readonly listeners: HeardListener[] = [];
  private readonly timing: WatchTiming;
  private readonly probes: ProbeRota;
  private readonly intent: SearchIntent;
  private ticker: NodeJS.Timeout | undefined;

  constructor(stations: Station[], { maxKbps, contact, ...options }: WatcherOptions) {
    const timing = (this.timing = { ...WATCH_TIMING, ...options.timing });
    for (const station of stations.toSorted((a, b) => rankOf(a) - rankOf(b))) {
      this.byId.set(station.id, new WatchedStation(station, timing.titleLifeMs));
    }
    this.readable = [...this.byId.values()].filter(({ urls }) => maxKbps && urls.length);
    this.intent = new SearchIntent(stations);
    this.probes = new ProbeRota(this.readable, {
      timing,
      allowance: new Allowance(maxKbps * COUNTED_SHARE),
      userAgent: contact && `${USER_AGENT} (${contact})`,
      onTitle: (watched, track) => this.hear(watched, track),
      onNoStationReachable: options.onNoStationReachable,
    });
  }

  start(): void {
    if (this.readable.length === 0) return;
    this.ticker = setInterval(() => this.probes.tick(), this.timing.tickMs);
  }

  stop(): void {
    clearInterval(this.ticker);
    this.probes.stop();
  }

  /** Calls `listener` on every title read from a station that feeds the chart, changed or not. */
  onHeard(listener: HeardListener): void {
    this.listeners.push(listener);
  }

  /** True until each station has had its first try since the searches began. */
  get isSweeping(): boolean {
    return this.probes.isSweeping;
  }

  /** The stations whose title matches, best first. A song search keeps them all read for a while. */
  search(text: string, limit: number): StationOnAir[] {
    if (!this.intent.meansStation(text)) this.probes.noteSearch();
    const now = Date.now();
    const query = prepareQuery(text);
    const found: { score: number; watched: WatchedStation }[] = [];
    for (const watched of this.readable) {
      const title = watched.titleAt(now);
      const score = title ? matchScore(query, title.words) : 0;
      if (score > 0) found.push({ score, watched });
    }
    found.sort((a, b) => b.score - a.score);
    return found.slice(0, limit).map(({ watched }) => withSong(watched, now));
  }

  /** The stations with the songs that are already known. Keeps the ranked ones read for a while. */
  lookUp(ids: string[]): StationOnAir[] {
    const now = Date.now();
    const asked = ids.flatMap((id) => this.byId.get(id) ?? []);
    for (const watched of asked) this.probes.noteAsked(watched);
    return asked.map((watched) => withSong(watched, now));
  }

  /** Every station, best ranked first, with the songs that are already known. Starts no reading. */
  onAir(): StationOnAir[] {
    const now = Date.now();
    return [...this.byId.values()].map((watched) => withSong(watched, now));
  }

  private hear(watched: WatchedStation, track: Track | null): void {
    const now = Date.now();
    watched.hear(track, now);
    if (!track) return;
    this.intent.noteTitle(track);
    if (watched.feedsChart) for (const tell of this.listeners) tell(watched.station, track, now);
  }
}

function withSong(watched: WatchedStation, now: number): StationOnAir {
  const nowPlaying = watched.titleAt(now)?.nowPlaying;
  return nowPlaying ? { ...watched.station, nowPlaying } : watched.station;
}

function rankOf(station: Station): number {
  return station.rank ?? UNRANKED;
}
