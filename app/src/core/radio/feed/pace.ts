const WINDOW_MS = 1000;
/** A tunnel fills one window however long it is, so the middle of these is the usual pause. */
const RHYTHM_WINDOWS = 9;
/** Early enough for a new connection's burst, usually 4 s, to cover what was missed. */
const QUIET_MS = 1500;
/** The burst is over when the audio has not gained this much on the clock for this long. */
const BURST_GAIN = { seconds: 0.3, withinMs: 700 };
/** A studio's own dropouts put the audio behind for good, so an old lead fades. */
const LEAD_FADES_BY = 0.01;
/** Losing ground three times running is slowness. The longer steps catch the smaller shortfalls. */
const SLOW_STEPS = [1, 3, 8];
const SLOW_LOSS_SECONDS = 0.12;
const SLOW_LAG_SECONDS = 0.8;
const KEPT_WINDOWS = 25;

/** How one connection's audio arrives, measured against the clock. */
export class Pace {
  seconds = 0;
  /** Audio received less time passed, as of the last arrival. */
  ahead = 0;
  arrivedAt: number;
  /** The most that it has been ahead, which is when it had caught up with the broadcast. */
  private lead = 0;
  private gain: { ahead: number; at: number };
  private window: { startedAt: number; pauseMs: number };
  private readonly windows: { pauseMs: number; ahead: number; at: number }[] = [];
  private rhythmMs = 0;

  constructor(readonly startedAt: number) {
    this.arrivedAt = startedAt;
    this.gain = { ahead: 0, at: startedAt };
    this.window = { startedAt, pauseMs: 0 };
  }

  noteArrival(seconds: number, now: number): void {
    const pauseMs = now - this.arrivedAt;
    this.arrivedAt = now;
    this.seconds += seconds;
    const ahead = (this.ahead = this.seconds - (now - this.startedAt) / 1000);
    this.lead = Math.max(ahead, this.lead - (LEAD_FADES_BY * pauseMs) / 1000);
    if (ahead >= this.gain.ahead + BURST_GAIN.seconds) this.gain = { ahead, at: now };

    this.window.pauseMs = Math.max(this.window.pauseMs, pauseMs);
    if (now - this.window.startedAt < WINDOW_MS) return;
    this.windows.unshift({ pauseMs: this.window.pauseMs, ahead, at: now });
    this.windows.splice(KEPT_WINDOWS);
    this.window = { startedAt: now, pauseMs: 0 };
    const pauses = this.windows.slice(0, RHYTHM_WINDOWS).map((window) => window.pauseMs);
    this.rhythmMs = pauses.sort((a, b) => a - b)[(pauses.length - 1) >>> 1]!;
  }

  /** Silent for longer than its own rhythm explains. */
  isQuiet(now: number): boolean {
    return now - this.arrivedAt >= Math.max(QUIET_MS, 1.5 * this.rhythmMs);
  }

  isBurstOver(now: number): boolean {
    return now - this.gain.at >= BURST_GAIN.withinMs;
  }

  /** How much has been broadcast since the last frame that arrived. */
  secondsBehind(now: number): number {
    return this.lead - this.ahead + (now - this.arrivedAt) / 1000;
  }

  /** Seconds of audio in a second, if it steadily arrives more slowly than it plays. */
  get slowSpeed(): number | undefined {
    if (this.lead - this.ahead < SLOW_LAG_SECONDS + this.rhythmMs / 1000) return undefined;
    for (const step of SLOW_STEPS) {
      const [last, ...earlier] = [0, 1, 2, 3].flatMap((n) => this.windows[n * step] ?? []);
      const first = earlier[2];
      if (!last || !first) break;
      const losses = earlier.map(({ ahead }, n) => ahead - (earlier[n - 1] ?? last).ahead);
      if (Math.min(...losses) < SLOW_LOSS_SECONDS) continue;
      return 1 - ((first.ahead - last.ahead) * 1000) / (last.at - first.at);
    }
    return undefined;
  }
}
