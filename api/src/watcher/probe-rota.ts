import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import { hostOf } from '../network/address-scope';
import { probeAddress } from '../network/probe-address';
import { BYTES_PER_KILOBIT, type Allowance } from './allowance';
import { BackOff } from './back-off';
import type { WatchTiming } from './watch-timing';
import type { WatchedStation } from './watched-station';

/** A server sends its whole opening burst, however early a probe hangs up. */
const PROBE_BYTES = 70_000;
const MAX_PROBES_AT_ONCE = 256;
const MAX_BACK_OFF_PERIODS = 16;
/** Multiples of it fall evenly over a period, however many stations there are. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

interface Turn {
  readonly watched: WatchedStation;
  readonly isRanked: boolean;
  readonly periodMs: number;
  readonly phaseMs: number;
  readonly backOff: BackOff;
  host: string;
  /** Infinity while a probe is under way. */
  dueAt: number;
}

export interface ProbeRotaOptions {
  timing: WatchTiming;
  allowance: Allowance;
  signal: AbortSignal;
  onNoStationReachable?(): void;
}

/** Probes the ranked stations always, and the rest while song searches go on. */
export class ProbeRota {
  private readonly ranked: Turn[];
  private readonly all: Turn[];
  /** The stations that the current sweep has still to read. */
  private readonly unswept: Set<Turn>;
  private searchingUntil = 0;
  private running = 0;
  /** Cleared once a ranked station has answered, or the warning has been given. */
  private warnAt: number | undefined;

  constructor(
    stations: WatchedStation[],
    private readonly options: ProbeRotaOptions,
  ) {
    const { rankedEveryMs, othersEveryMs, patienceMs } = options.timing;
    this.all = stations.map((watched, index) => {
      const isRanked = watched.station.rank !== undefined;
      const periodMs = isRanked ? rankedEveryMs : othersEveryMs;
      const phaseMs = Math.round(((index * GOLDEN_RATIO) % 1) * periodMs);
      const backOff = new BackOff(watched.urls.length, MAX_BACK_OFF_PERIODS);
      return { watched, isRanked, periodMs, phaseMs, backOff, host: hostOf(watched.url), dueAt: 0 };
    });
    this.ranked = this.all.filter(({ isRanked }) => isRanked);
    this.unswept = new Set(this.ranked);
    if (this.ranked.length > 0) this.warnAt = Date.now() + patienceMs;
  }

  get isSweeping(): boolean {
    return this.unswept.size > 0;
  }

  noteSearch(now: number): void {
    if (now >= this.searchingUntil) {
      for (const turn of this.all) {
        if (turn.dueAt <= now && !turn.backOff.isBackingOff) this.unswept.add(turn);
      }
    }
    this.searchingUntil = now + this.options.timing.searchKeepsMs;
  }

  tick(now: number): void {
    this.warnIfCutOff(now);
    const { allowance } = this.options;
    if (!allowance.isInCredit) return;

    const due = (now < this.searchingUntil ? this.all : this.ranked)
      .filter(({ dueAt }) => dueAt <= now)
      .sort((a, b) => Number(b.isRanked) - Number(a.isRanked) || a.dueAt - b.dueAt);
    const hostsProbed = new Set<string>();
    for (const turn of due) {
      if (hostsProbed.has(turn.host)) continue;
      if (!allowance.isInCredit || this.running >= MAX_PROBES_AT_ONCE) return;
      hostsProbed.add(turn.host);
      void this.probe(turn);
    }
  }

  private async probe(turn: Turn): Promise<void> {
    const { timing, allowance, signal } = this.options;
    const { watched, backOff } = turn;
    const { url } = watched;
    let bytes = 0;
    const startedAt = performance.now();

    turn.dueAt = Infinity;
    this.running++;
    allowance.spend(PROBE_BYTES);
    const result = await probeAddress(url, timing.patienceMs, {
      signal,
      station: watched.station,
      onBytes: (count) => (bytes += count),
    }).catch(() => undefined);
    // A working station sent its burst and then live audio, whether or not all of it was read.
    const liveBytes = ((performance.now() - startedAt) / 1000) * watched.kbps * BYTES_PER_KILOBIT;
    allowance.spend(Math.max(bytes, result ? PROBE_BYTES + liveBytes : 0) - PROBE_BYTES);
    this.running--;
    if (signal.aborted) return;

    if (result && turn.isRanked) this.warnAt = undefined;
    if (result?.bitrateKbps) watched.kbps = result.bitrateKbps;
    if (result?.track !== undefined) watched.hear(result.track);
    if (givesTitles(watched, result)) {
      backOff.succeed();
      this.schedule(turn, 1);
    } else {
      watched.moveOn();
      this.schedule(turn, backOff.fail());
    }
  }

  /** Each station keeps its own place in the period, which spreads the probes out. */
  private schedule(turn: Turn, periods: number): void {
    const { periodMs, phaseMs } = turn;
    turn.host = hostOf(turn.watched.url);
    if (periods === 0) {
      turn.dueAt = 0;
      return;
    }
    turn.dueAt = (Math.floor((Date.now() - phaseMs) / periodMs) + periods) * periodMs + phaseMs;
    this.unswept.delete(turn);
  }

  private warnIfCutOff(now: number): void {
    if (this.warnAt === undefined) return;
    if (now < this.warnAt && this.ranked.some((turn) => this.unswept.has(turn))) return;
    this.warnAt = undefined;
    this.options.onNoStationReachable?.();
  }
}

/** "No song" is an advert or a talk show on a station that names songs, and is no failure there. */
function givesTitles(watched: WatchedStation, result: ProbeResult | undefined): boolean {
  return result?.track !== undefined && watched.hasNamedASong;
}
