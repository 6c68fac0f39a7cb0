import { linkAbort } from '@greek-radio/domain/stream/link-abort';
import type { Allowance } from './allowance';
import { BackOff } from './back-off';
import { followStation } from './follow-station';
import type { WatchTiming } from './watch-timing';
import type { WatchedStation } from './watched-station';

export const MAX_HELD = 30;
/** A held station keeps its place against one that is asked for only a little more often. */
const HOLDER_ADVANTAGE = 1.5;
/** Spent on opening, before the server's burst has arrived to be counted. */
const OPENING_BYTES = 64 * 1024;
const TICKS_TO_RETRY = 10;
const MAX_RETRY_FACTOR = 64;

interface Interest {
  readonly watched: WatchedStation;
  readonly backOff: BackOff;
  /** The number of requests, fading over about `holdMs`. */
  demand: number;
  askedAt: number;
  retryAt: number;
  titleAt: number;
  release?: () => void;
}

export interface HeldConnectionsOptions {
  timing: WatchTiming;
  allowance: Allowance;
  signal: AbortSignal;
}

/** Keeps a connection open to the stations that listeners ask about most, within an allowance. */
export class HeldConnections {
  private readonly interests = new Map<WatchedStation, Interest>();

  constructor(private readonly options: HeldConnectionsOptions) {}

  noteListener(watched: WatchedStation, now: number): void {
    let interest = this.interests.get(watched);
    if (!interest) {
      const backOff = new BackOff(watched.urls.length, MAX_RETRY_FACTOR);
      interest = { watched, backOff, demand: 0, askedAt: now, retryAt: 0, titleAt: 0 };
      this.interests.set(watched, interest);
    }
    interest.demand++;
    interest.askedAt = now;
  }

  isFollowed(watched: WatchedStation): boolean {
    const interest = this.interests.get(watched);
    return !!interest?.release && Date.now() - interest.titleAt <= this.options.timing.currentMs;
  }

  tick(now: number): void {
    const { timing, allowance } = this.options;
    const weight = ({ demand, release }: Interest): number =>
      release ? demand * HOLDER_ADVANTAGE : demand;
    let places = MAX_HELD;
    let kbpsLeft = allowance.kbps;

    for (const interest of [...this.interests.values()].sort((a, b) => weight(b) - weight(a))) {
      const { watched } = interest;
      interest.demand *= 1 - timing.tickMs / timing.holdMs;
      const isWanted = now - interest.askedAt <= timing.holdMs;
      if (!isWanted) this.interests.delete(watched);

      if (isWanted && now >= interest.retryAt && places > 0 && watched.kbps <= kbpsLeft) {
        places--;
        kbpsLeft -= watched.kbps;
        if (!interest.release && allowance.isInCredit) void this.hold(interest);
      } else interest.release?.();
    }
  }

  private async hold(interest: Interest): Promise<void> {
    const { timing, allowance } = this.options;
    const { watched, backOff } = interest;
    const { url } = watched;
    const { signal, abort } = linkAbort(this.options.signal);
    const openedAt = Date.now();
    let prepaid = OPENING_BYTES;

    interest.release = abort;
    allowance.spend(prepaid);
    await followStation(watched, {
      signal,
      patienceMs: timing.patienceMs,
      onTitle: () => (interest.titleAt = Date.now()),
      onBytes(count) {
        allowance.spend(Math.max(0, count - prepaid));
        prepaid = Math.max(0, prepaid - count);
      },
    });
    if (prepaid === OPENING_BYTES) allowance.spend(-prepaid);
    interest.release = undefined;
    if (signal.aborted) return;
    abort();

    // An address that gave titles for a while is tried again first, and soon.
    const worked = interest.titleAt - openedAt > timing.patienceMs;
    if (worked) backOff.succeed();
    else watched.moveOnFrom(url);
    interest.retryAt = Date.now() + (worked ? 1 : backOff.fail()) * TICKS_TO_RETRY * timing.tickMs;
  }
}
