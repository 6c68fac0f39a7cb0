import type { AudioFrame } from '@greek-radio/domain/stream/frame-reader';
import { joinBytes } from '@greek-radio/domain/stream/join-bytes';

/** Frames that have arrived and are not yet due to be written. */
export class FrameQueue {
  /** The length of all that was ever added, and of all that was taken. */
  addedSeconds = 0;
  takenSeconds = 0;
  private readonly frames: AudioFrame[] = [];

  add(frames: readonly AudioFrame[]): void {
    for (const frame of frames) {
      this.frames.push(frame);
      this.addedSeconds += frame.seconds;
    }
  }

  /** The whole frames that end by that point of the recording. */
  takeUpTo(seconds: number): Uint8Array {
    let count = 0;
    for (const frame of this.frames) {
      if (this.takenSeconds + frame.seconds > seconds) break;
      this.takenSeconds += frame.seconds;
      count++;
    }
    return joinBytes(this.frames.splice(0, count).map(({ bytes }) => bytes));
  }
}
