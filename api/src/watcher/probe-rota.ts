import type { Track } from '@greek-radio/domain/models/now-playing';
import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import { hostOf } from '../network/address-scope';
import { probeAddress } from '../network/probe-address';
import { AddressChoice } from './address-choice';
import { BYTES_PER_KILOBIT, type Allowance } from './allowance';
import { Demand } from './demand';
import type { WatchTiming } from './watch-timing';
import type { WatchedStation } from './watched-station';

/** A server sends its whole opening burst, however early a probe hangs up. */
const PROBE_BYTES = 70_000;
const USUAL_KBPS = 128;
const MAX_PROBES_AT_ONCE = 256;
/** Multiples of it fall evenly over a period, however many stations there are. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

interface Turn {
  readonly watched: WatchedStation;
  readonly addresses: AddressChoice;
  /** The station's own place in any period, from 0 to 1. This spreads the probes out. */
  readonly place: number;
  host: string;
  /** When its last probe began. */
  probedAt: number;
}

export interface ProbeRotaOptions {
  timing: WatchTiming;
  allowance: Allowance;
  userAgent?: string;
  onTitle(watched: WatchedStation, track: Track | null): void;
  onNoStationReachable?(): void;
}

/** Probes each station as often as demand calls for. Setting the date does not disturb it. */
export class ProbeRota {
  private readonly ranked: Turn[];
  private readonly all: Turn[];
  private readonly demand: Demand;
  /** The stations that the current sweep has still to read. */
  private readonly unswept: Set<Turn>;
  /** A signal each: Node 22 leaks memory whenever `AbortSignal.any` is given a long-lived one. */
  private readonly running = new Map<Turn, AbortController>();
  /** Cleared once a station has answered, or the warning has been given. */
  private warnAt: number | undefined;

  constructor(
    stations: WatchedStation[],
    private readonly options: ProbeRotaOptions,
  ) {
    this.demand = new Demand(options.timing);
    this.all = stations.map((watched, index) => {
      const addresses = new AddressChoice(watched.urls, this.demand.shortestPeriodOf(watched));
      const place = (index * GOLDEN_RATIO) % 1;
      const host = hostOf(addresses.url);
      return { watched, addresses, place, host, probedAt: -Infinity };
    });
    this.ranked = this.all.filter(({ watched }) => watched.isRanked);
    this.unswept = new Set(this.ranked.filter(({ watched }) => watched.feedsChart));
    if (this.isSweeping) this.warnAt = performance.now() + options.timing.patienceMs;
  }

  get isSweeping(): boolean {
    return this.unswept.size > 0;
  }

  noteSearch(): void {
    const now = performance.now();
    const wasSearching = this.demand.isSearching(now);
    this.demand.noteSearch(now);
    if (!wasSearching) for (const turn of this.dueTurns(now)) this.unswept.add(turn);
  }

  noteAsked(watched: WatchedStation): void {
    this.demand.noteAsked(watched, performance.now());
  }

  tick(): void {
    const now = performance.now();
    const { allowance } = this.options;
    this.warnIfCutOff(now);
    if (!this.demand.isSearching(now)) {
      for (const turn of this.unswept) if (!turn.watched.feedsChart) this.unswept.delete(turn);
    }
    if (!allowance.isInCredit) return;

    const hostsProbed = new Set<string>();
    for (const turn of this.dueTurns(now).sort(byUrgency)) {
      if (hostsProbed.has(turn.host)) continue;
      if (!allowance.isInCredit || this.running.size >= MAX_PROBES_AT_ONCE) return;
      hostsProbed.add(turn.host);
      void this.read(turn, now);
    }
  }

  stop(): void {
    for (const probe of this.running.values()) probe.abort();
  }

  private dueTurns(now: number): Turn[] {
    return (this.demand.isSearching(now) ? this.all : this.ranked).filter((turn) => {
      const { watched, addresses, place, probedAt } = turn;
      const wantedMs = this.demand.periodOf(watched, now);
      if (wantedMs === undefined || this.running.has(turn) || addresses.isResting(now))
        return false;
      // A short outage must not cost a song, so a failed probe is made up for soon.
      const periodMs = addresses.hasJustFailed ? this.demand.shortestPeriodOf(watched) : wantedMs;
      const lastPlaceAt = (Math.floor(now / periodMs - place) + place) * periodMs;
      return addresses.isInRound || probedAt < lastPlaceAt;
    });
  }

  private async read(turn: Turn, now: number): Promise<void> {
    const { watched, addresses } = turn;
    const stopped = new AbortController();
    turn.probedAt = now;
    this.running.set(turn, stopped);
    const result = await this.probe(turn, stopped.signal);
    this.running.delete(turn);
    if (stopped.signal.aborted) return;

    if (result) this.warnAt = undefined;
    const isBelieved = addresses.take(result, now);
    turn.host = hostOf(addresses.url);
    if (!addresses.isInRound) this.unswept.delete(turn);
    if (isBelieved && result?.track !== undefined) this.options.onTitle(watched, result.track);
  }

  /** Undefined for a dead address. That is routine, and `check-stations` gives the causes. */
  private async probe(turn: Turn, signal: AbortSignal): Promise<ProbeResult | undefined> {
    const { timing, allowance, userAgent } = this.options;
    const { station } = turn.watched;
    const startedAt = performance.now();
    let bytes = 0;
    allowance.spend(PROBE_BYTES);
    const result = await probeAddress(turn.addresses.url, timing.patienceMs, {
      signal,
      station,
      userAgent,
      onBytes: (count) => (bytes += count),
    }).catch(() => undefined);
    // A working station sent its burst and then live audio, whether or not all of it was read.
    const kbps = result?.bitrateKbps ?? station.bitrateKbps ?? USUAL_KBPS;
    const liveBytes = ((performance.now() - startedAt) / 1000) * kbps * BYTES_PER_KILOBIT;
    allowance.spend(Math.max(bytes, result ? PROBE_BYTES + liveBytes : 0) - PROBE_BYTES);
    return result;
  }

  private warnIfCutOff(now: number): void {
    if (this.warnAt === undefined) return;
    if (now < this.warnAt && this.ranked.some((turn) => this.unswept.has(turn))) return;
    this.warnAt = undefined;
    this.options.onNoStationReachable?.();
  }
}

/** Ranked stations first, then a round that has begun, then the one that has waited longest. */
function byUrgency(a: Turn, b: Turn): number {
  return (
    Number(b.watched.isRanked) - Number(a.watched.isRanked) ||
    Number(b.addresses.isInRound) - Number(a.addresses.isInRound) ||
    Number(a.probedAt > b.probedAt) - Number(a.probedAt < b.probedAt)
  );
}
