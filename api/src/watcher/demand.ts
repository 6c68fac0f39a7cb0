import type { WatchTiming } from './watch-timing';
import type { WatchedStation } from './watched-station';

/** How often each station is worth reading, going by what phones have asked lately. */
export class Demand {
  private searchingUntil = 0;
  private readonly askedUntil = new Map<WatchedStation, number>();

  constructor(private readonly timing: WatchTiming) {}

  isSearching(now: number): boolean {
    return now < this.searchingUntil;
  }

  noteSearch(now: number): void {
    this.searchingUntil = now + this.timing.searchKeepsMs;
  }

  /** Only a ranked station is woken, or scrolling through the list would wake them all. */
  noteAsked(watched: WatchedStation, now: number): void {
    if (watched.isRanked) this.askedUntil.set(watched, now + this.timing.askKeepsMs);
  }

  /** Undefined while nobody needs the station's titles. */
  periodOf(watched: WatchedStation, now: number): number | undefined {
    if (this.isSearching(now)) return this.shortestPeriodOf(watched);
    const isWanted = watched.feedsChart || now < (this.askedUntil.get(watched) ?? 0);
    return isWanted ? this.timing.rankedEveryMs : undefined;
  }

  shortestPeriodOf({ isRanked }: WatchedStation): number {
    const { rankedEveryMs, rankedInSearchEveryMs, othersEveryMs } = this.timing;
    return isRanked ? Math.min(rankedEveryMs, rankedInSearchEveryMs) : othersEveryMs;
  }
}
