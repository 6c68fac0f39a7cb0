import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';

/** What a probe gave, from the least useful up. */
const Worth = { noTitles: 0, blank: 1, text: 2, song: 3 } as const;
/** Rounds end up this many periods apart for each address, so many addresses cost no more. */
const MAX_PERIODS_AN_ADDRESS = 8;

function worthOf(result: ProbeResult | undefined): number {
  if (result?.track) return result.track.artist ? Worth.song : Worth.text;
  return result?.offersTitles ? Worth.blank : Worth.noTitles;
}

/**
 * Which of a station's addresses to read. The best one is read for as long as it offers titles,
 * blank or not. Until one has named a song, a round tries them all, ever more rarely.
 */
export class AddressChoice {
  private best: { url: string; worth: number; hasNamedASong: boolean };
  /** What is left of the round under way. */
  private untried: string[] = [];
  private roundsWithNoSong = 0;
  private nextRoundAt = 0;

  constructor(
    private readonly urls: readonly string[],
    private readonly periodMs: number,
  ) {
    this.best = { url: urls[0] ?? '', worth: Worth.noTitles, hasNamedASong: false };
  }

  /** The address to probe next. */
  get url(): string {
    return this.untried[0] ?? this.best.url;
  }

  get isInRound(): boolean {
    return this.untried.length > 0;
  }

  /** True after one or two rounds in a row in which no address offered titles. */
  get hasJustFailed(): boolean {
    return this.best.worth === Worth.noTitles && [1, 2].includes(this.roundsWithNoSong);
  }

  /** A station that is dead, or offers no titles, is left alone between rounds. */
  isResting(now: number): boolean {
    return this.best.worth === Worth.noTitles && !this.isInRound && now < this.nextRoundAt;
  }

  /** Takes what `url` gave, and tells whether that address is the one to believe. */
  take(result: ProbeResult | undefined, now: number): boolean {
    const { url, best } = this;
    const worth = worthOf(result);
    if (this.isInRound) {
      this.untried.shift();
      if (worth > best.worth) this.best = { url, worth, hasNamedASong: false };
    } else {
      const hasFailed = worth === Worth.noTitles;
      if (hasFailed && best.worth !== Worth.noTitles) this.roundsWithNoSong = 0;
      best.worth = worth;
      // An advert or a talk show is no reason to look elsewhere on an address that names songs.
      const mayStay = !hasFailed && (best.hasNamedASong || now < this.nextRoundAt);
      if (mayStay && worth !== Worth.song) return true;
      this.untried = this.urls.filter((other) => other !== url);
    }

    if (worth === Worth.song) {
      this.best.hasNamedASong = true;
      this.untried = [];
    } else if (!this.isInRound) {
      const most = MAX_PERIODS_AN_ADDRESS * this.urls.length;
      this.nextRoundAt = now + Math.min(2 ** this.roundsWithNoSong++ - 1, most) * this.periodMs;
    }
    return this.best.url === url;
  }
}
