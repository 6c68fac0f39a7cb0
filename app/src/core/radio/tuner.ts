import type { Station } from '@greek-radio/domain/models/station';
import type { StationAccess, StationAddress } from './station-access';
import type { AddressBook } from './address-book';
import { AnswerCheck } from './answer-check';
import { Attempt } from './attempt';
import type { Phase } from './playback-state';
import type { OutputReading, RadioOutput } from './player/radio-output';
import { GIVE_UP_MS, HANDOVER_MS, OFFLINE_CHECK_MS, RETRY_DELAYS_MS, STEADY_MS } from './timing';

export interface TunerPorts {
  output: RadioOutput;
  access: Pick<StationAccess, 'playerSource' | 'anythingAnswers'>;
  addresses: Pick<AddressBook, 'ordered' | 'noteWorked'>;
  now(): number;
  isOnline(): boolean;
  onHeard(seconds: number): void;
}

/**
 * Keeps one station sounding, through retries, other addresses and outages, until it gives up.
 * It has no timer: every deadline is a clock time that `advance` checks.
 */
export class Tuner {
  phase: Phase = 'connecting';
  retry = 0;
  address: StationAddress;
  private addresses: StationAddress[];
  private attempt?: Attempt;
  private check?: AnswerCheck;
  /** Where things stood before the failures that the open check has yet to explain. */
  private unproven?: { retry: number; address: StationAddress };
  private retryAt?: number;
  private handoverAt = -Infinity;
  private heardAt: number;

  /** `onNews` asks for a call to `advance`. */
  constructor(
    private readonly station: Station,
    private readonly ports: TunerPorts,
    private readonly onNews: () => void,
  ) {
    this.heardAt = ports.now();
    this.addresses = ports.addresses.ordered(station);
    this.address = this.addresses[0]!;
    this.connect();
  }

  advance(reading: OutputReading): void {
    const now = this.ports.now();
    if (this.attempt) this.follow(this.attempt, reading, now);
    if (now - this.heardAt >= GIVE_UP_MS) return this.giveUp('paused');
    if (this.check) this.weigh(this.check, now);
    if (this.retryAt !== undefined && now >= this.retryAt) this.connect();
  }

  /** The network came back or changed kind, so the old connection is probably dead. */
  noteNewNetwork(): void {
    if (this.phase === 'playing') this.handoverAt = this.ports.now();
    else this.startAfresh();
  }

  noteNewQuality(): void {
    const [best] = this.ports.addresses.ordered(this.station);
    if (best?.index !== this.address.index) this.startAfresh();
  }

  /** Leaves the output to the caller. */
  end(): void {
    this.attempt?.end();
    this.attempt = undefined;
    this.retryAt = undefined;
    this.endCheck();
  }

  private startAfresh(): void {
    this.end();
    this.retry = 0;
    this.handoverAt = -Infinity;
    this.addresses = this.ports.addresses.ordered(this.station);
    this.address = this.addresses[0]!;
    this.phase = 'connecting';
    this.connect();
  }

  private connect(): void {
    const { output, access, now } = this.ports;
    const attempt = new Attempt(this.address, now());
    this.attempt = attempt;
    this.retryAt = undefined;

    const source = access.playerSource(this.station, this.address, attempt.signal);
    if (!(source instanceof Promise)) return output.connect(source);
    output.wait();
    source.then(
      (resolved) => {
        if (attempt.signal.aborted) return;
        attempt.noteSource(resolved.uri);
        output.connect(resolved);
      },
      () => {
        if (attempt.signal.aborted) return;
        this.fail(attempt, now());
        this.onNews();
      },
    );
  }

  private follow(attempt: Attempt, reading: OutputReading, now: number): void {
    const hadSounded = attempt.hasSounded;
    const progress = attempt.observe(reading, now);
    if (attempt.secondsHeard > 0) this.ports.onHeard(attempt.secondsHeard);
    if (progress === 'connecting') return;

    if (progress === 'playing') {
      if (!hadSounded) this.ports.addresses.noteWorked(this.station, attempt.address);
      if (now - (attempt.steadySince ?? now) >= STEADY_MS) this.retry = 0;
      this.endCheck();
      this.heardAt = now;
    } else if (!this.ports.isOnline()) {
      return this.fail(attempt, now);
    } else if (now - this.handoverAt < HANDOVER_MS) {
      return this.startAfresh();
    } else if (progress === 'failed') {
      return this.fail(attempt, now);
    }
    this.phase = progress;
    this.ports.output.setStreamSilent(progress === 'stalled');
  }

  private fail(attempt: Attempt, now: number): void {
    attempt.end();
    this.attempt = undefined;
    this.ports.output.wait();
    this.phase = 'retrying';
    // An earlier check that is still open is nearer to its verdict.
    this.check ??= this.startCheck(now);
    this.unproven ??= { retry: this.retry, address: this.address };

    const delay = RETRY_DELAYS_MS[this.retry];
    if (delay === undefined) return;
    if (!(attempt.hasSounded && this.retry === 0)) {
      const next = (this.addresses.indexOf(this.address) + 1) % this.addresses.length;
      this.address = this.addresses[next]!;
    }
    this.retry += 1;
    this.retryAt = now + delay;
  }

  private weigh(check: AnswerCheck, now: number): void {
    const answered = check.verdict(now);
    if (answered === undefined) return;

    if (answered) {
      this.endCheck();
      if (this.phase === 'offline') {
        this.phase = 'connecting';
        this.connect();
      } else if (!this.attempt && this.retryAt === undefined) this.giveUp('unavailable');
    } else if (this.phase !== 'offline') {
      // The failures since the check began were the network's, and cost no retry.
      Object.assign(this, this.unproven);
      if (this.attempt) this.ports.output.wait();
      this.end();
      this.phase = 'offline';
      this.check = this.startCheck(now);
    } else if (now - check.startedAt >= OFFLINE_CHECK_MS) {
      this.endCheck();
      this.check = this.startCheck(now);
    }
  }

  private startCheck(now: number): AnswerCheck {
    const ask = (signal: AbortSignal): Promise<boolean> =>
      this.ports.access.anythingAnswers(this.address, signal);
    return new AnswerCheck(ask, now, this.onNews);
  }

  private endCheck(): void {
    this.check?.end();
    this.check = undefined;
    this.unproven = undefined;
  }

  private giveUp(phase: 'paused' | 'unavailable'): void {
    this.end();
    this.phase = phase;
  }
}
