import type { StreamError } from '@greek-radio/domain/stream/stream-error';
import { OutageVerdict, type OutagePorts } from './outage-verdict';
import type { Status } from './playback-state';
import { RetryLadder } from './retry-ladder';

/** One spell without sound: what the listener is told about it, and when the next try is due. */
export class Silence {
  isOffline = false;
  private ladder = new RetryLadder();
  private hasFailed = false;
  private readonly outage: OutageVerdict;

  constructor(
    /** Such a station is tried all the time, and the ladder only counts. */
    private readonly wasSounding: boolean,
    private readonly ports: OutagePorts & { tryAgain(): void },
    now: number,
  ) {
    this.outage = new OutageVerdict(ports, now);
  }

  noteFailedTry(errors: readonly StreamError[]): void {
    this.outage.noteFailedTry(errors);
    this.hasFailed = true;
  }

  advance(now: number): Status {
    const verdict = this.outage.advance(now);
    if (this.isOffline && verdict !== 'offline') this.ports.tryAgain();
    this.isOffline = verdict === 'offline';
    // A failure counts against a station that was sounding only once the network is known to work.
    this.hasFailed &&= this.wasSounding ? verdict === 'online' : !this.isOffline;
    if (this.isOffline) {
      this.ladder = new RetryLadder();
      return { phase: 'offline' };
    }

    const { ladder } = this;
    if (ladder.takeDueRetry(now)) this.ports.tryAgain();
    const hasClimbed = this.hasFailed && ladder.noteFailure(now);
    if (this.wasSounding) {
      if (ladder.isSpent) return { phase: 'stillTrying' };
    } else {
      this.hasFailed = false;
      if (hasClimbed) this.outage.askAgain();
      if (ladder.isSpent && this.outage.advance(now) === 'online') return { phase: 'unavailable' };
    }
    if (ladder.retry > 0) return { phase: 'retrying', retry: ladder.retry };
    return { phase: this.wasSounding ? 'stalled' : 'connecting' };
  }

  end(): void {
    this.outage.end();
  }
}
