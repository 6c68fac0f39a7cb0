import { addressKind } from '@greek-radio/domain/stream/address-kind';
import type { StationAddress } from './station-access';
import type { OutputReading } from './player/radio-output';
import { FIRST_SOUND_MS, LOW_BITRATE_KBPS, SILENT_MS, STALL_MS } from './timing';

type Progress = 'connecting' | 'playing' | 'stalled' | 'failed';

/** One connection to one address. It judges progress by the position alone. */
export class Attempt {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  /** When the present unbroken run of sound began. */
  steadySince?: number;
  hasSounded = false;
  /** The sound heard between the last two readings. */
  secondsHeard = 0;
  private isSlow: boolean;
  private position?: number;
  private rises = 0;
  private movedAt: number;

  constructor(
    readonly address: StationAddress,
    private readonly startedAt: number,
  ) {
    this.isSlow = (address.bitrateKbps ?? Infinity) <= LOW_BITRATE_KBPS;
    this.movedAt = startedAt;
    this.noteSource(address.url);
  }

  /** A playlist can turn out to lead to HLS. */
  noteSource(url: string): void {
    this.isSlow ||= addressKind(url) === 'hls';
  }

  end(): void {
    this.controller.abort();
  }

  observe({ condition, position }: OutputReading, now: number): Progress {
    this.secondsHeard = 0;
    if (condition === 'failed') return 'failed';
    this.notePosition(position, now);

    const patience = this.isSlow ? 2 : 1;
    if (!this.hasSounded) {
      return now - this.startedAt >= FIRST_SOUND_MS * patience ? 'failed' : 'connecting';
    }
    const stillFor = now - this.movedAt;
    if (stillFor >= STALL_MS * patience) return 'failed';
    if (condition === 'buffering' || stillFor >= SILENT_MS) {
      this.steadySince = undefined;
      return 'stalled';
    }
    this.steadySince ??= now;
    return 'playing';
  }

  private notePosition(position: number, now: number): void {
    const step = position - (this.position ?? position);
    this.position = position;
    if (step === 0) return;
    // One rise can be a jump to the live edge, with nothing heard yet.
    if (step > 0 && ++this.rises >= 2) this.hasSounded = true;
    // An HLS position steps back whenever its window slides.
    const elapsed = (now - this.movedAt) / 1000;
    if (this.hasSounded) this.secondsHeard = step > 0 ? Math.min(step, elapsed + 1) : elapsed;
    this.movedAt = now;
  }
}
