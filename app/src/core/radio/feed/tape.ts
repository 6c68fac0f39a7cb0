import type { Track } from '@greek-radio/domain/models/now-playing';
import type { AudioFrame } from '@greek-radio/domain/stream/frame-reader';

export interface Frame extends AudioFrame {
  /** Equal for frames with equal bytes. */
  fingerprint: number;
}

export interface TapeFrame extends Frame {
  at: number;
}

/** The station's audio as one unbroken run, with its titles. A place on it is a time in seconds. */
export class Tape {
  end = 0;
  private readonly kept: TapeFrame[] = [];
  private readonly titles: { at: number; track: Track | null }[] = [];

  get frames(): readonly TapeFrame[] {
    return this.kept;
  }

  append(frames: readonly Frame[]): void {
    for (const frame of frames) {
      this.kept.push({ ...frame, at: this.end });
      this.end += frame.seconds;
    }
  }

  /** The frames that begin from `from` on, and before `to`. */
  between(from: number, to: number): TapeFrame[] {
    return this.kept.slice(this.countBefore(from), this.countBefore(to));
  }

  /** A new connection's burst retells the past, which must not bring an old title back. */
  noteTitle(at: number, track: Track | null): void {
    if (at >= (this.titles.at(-1)?.at ?? -Infinity)) this.titles.push({ at, track });
  }

  titleAt(at: number): Track | null {
    return this.titles.findLast((title) => title.at <= at)?.track ?? null;
  }

  forgetBefore(at: number): void {
    // In batches, since each removal moves every frame.
    if ((this.kept[0]?.at ?? at) > at - 10) return;
    this.kept.splice(0, this.countBefore(at));
    while ((this.titles[1]?.at ?? at) < at) this.titles.shift();
  }

  private countBefore(at: number): number {
    let low = 0;
    for (let high = this.kept.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (this.kept[middle]!.at < at) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
