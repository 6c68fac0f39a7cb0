import type { StreamError, StreamErrorReason } from '@greek-radio/domain/stream/stream-error';

/** A silence shorter than this is no reason to ask. */
const FIRST_CHECK_MS = 1500;
const ANSWER_MS = 4000;
const CHECK_EVERY_MS = { unknown: 0, offline: 2000, online: 10_000 };
/** What a tunnel or a portal can make of a healthy station. */
const NETWORK_REASONS: StreamErrorReason[] = ['unreachable', 'web-page', 'too-many-hops'];

export interface OutagePorts {
  isOnline(): boolean;
  /** Whether our backend itself answers, and not a portal in its place. Never rejects. */
  backendAnswers(signal: AbortSignal): Promise<boolean>;
  onNews(): void;
}

type Verdict = keyof typeof CHECK_EVERY_MS;

/** Whether a silence is the network's fault. An answer from the station or our backend clears it. */
export class OutageVerdict {
  private found: Verdict = 'unknown';
  private hasStationAnswered = false;
  private check?: AbortController;
  private checkedAt: number;

  constructor(
    private readonly ports: OutagePorts,
    silentSince: number,
  ) {
    this.checkedAt = silentSince + FIRST_CHECK_MS;
  }

  noteFailedTry(errors: readonly StreamError[]): void {
    this.hasStationAnswered = errors.some(({ reason }) => !NETWORK_REASONS.includes(reason));
  }

  /** The network may have gone since it last answered. */
  askAgain(): void {
    if (this.found === 'online') this.found = 'unknown';
    if (!this.check) this.checkedAt = -Infinity;
  }

  advance(now: number): Verdict {
    if (this.hasStationAnswered) return 'online';
    if (!this.ports.isOnline()) return 'offline';
    if (this.check && now - this.checkedAt >= ANSWER_MS) this.settle('offline');
    if (!this.check && now - this.checkedAt >= CHECK_EVERY_MS[this.found]) this.ask(now);
    return this.found;
  }

  end(): void {
    this.check?.abort();
    this.check = undefined;
  }

  private ask(now: number): void {
    const { signal } = (this.check = new AbortController());
    this.checkedAt = now;
    void this.ports.backendAnswers(signal).then((answers) => {
      if (signal.aborted) return;
      this.settle(answers ? 'online' : 'offline');
      this.ports.onNews();
    });
  }

  private settle(found: Verdict): void {
    this.end();
    this.found = found;
  }
}
