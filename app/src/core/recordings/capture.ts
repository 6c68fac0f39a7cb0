import type { Station } from '@greek-radio/domain/models/station';
import type { AudioFrame } from '@greek-radio/domain/stream/frame-reader';
import { logFailure, logged } from '@/core/platform/event-log';
import type { Listening } from '@/core/radio/tuner';
import { CaptureFile, type CapturePorts } from './capture-file';
import { MAX_BROADCAST_SECONDS, MIN_FREE_BYTES, type StopReason } from './limits';
import type { StoredRecording } from './recording-library';

const WRITE_EVERY_SECONDS = 2;
const LONGEST_GAP_MS = 20_000;

export interface CaptureResult {
  reason: StopReason;
  saved?: StoredRecording;
}

/** One broadcast recording: it copies a tape's frames to disk as they are heard. */
export class Capture {
  seconds = 0;
  /** Settles once it has ended and is saved. Never rejects. */
  readonly result: Promise<CaptureResult>;
  private settle!: (result: Promise<CaptureResult>) => void;
  private reason?: StopReason;
  private last?: Listening;
  private unwritten: AudioFrame[] = [];
  private writtenSeconds = 0;
  private file?: CaptureFile;
  private saved?: StoredRecording;
  private work: Promise<void>;

  constructor(
    readonly station: Station,
    private readonly ports: CapturePorts,
    private soundAt: number,
  ) {
    this.result = new Promise((resolve) => (this.settle = resolve));
    this.work = this.checkStorage();
  }

  follow(listening: Listening, now: number): void {
    if (this.reason) return;
    const { tape, heardTo } = listening;
    const from = this.last?.tape === tape ? this.last.heardTo : heardTo;
    this.last = listening;
    for (const frame of tape.between(from, heardTo)) {
      if (this.seconds + frame.seconds > MAX_BROADCAST_SECONDS) return this.stop('time-limit');
      if (frame.signature !== this.unwritten[0]?.signature) this.write();
      this.unwritten.push(frame);
      this.seconds += frame.seconds;
      this.soundAt = now;
    }
    if (this.seconds - this.writtenSeconds >= WRITE_EVERY_SECONDS) this.write();
    if (now - this.soundAt >= LONGEST_GAP_MS) this.stop('dropped');
  }

  stop(reason: StopReason): void {
    if (this.reason) return;
    this.reason = reason;
    this.write();
    this.inTurn(() => this.saveFile());
    this.settle(this.work.then(() => ({ reason: this.reason ?? reason, saved: this.saved })));
  }

  private write(): void {
    const frames = this.unwritten;
    const [format] = frames;
    if (!format) return;
    this.unwritten = [];
    this.writtenSeconds = this.seconds;
    this.inTurn(async () => {
      if (this.reason === 'write-failed') return;
      // A phone's player can't follow a change of format within a file.
      if (this.file?.format.signature !== format.signature) await this.saveFile();
      await (this.file ??= new CaptureFile(this.station, format, this.ports)).append(frames);
      await this.checkStorage();
    });
  }

  private async saveFile(): Promise<void> {
    const { file } = this;
    this.file = undefined;
    this.saved = (await file?.save()) ?? this.saved;
  }

  private async checkStorage(): Promise<void> {
    const free = await this.ports.audioFolder
      .freeBytes()
      .catch(logged('Reading the free space', Infinity));
    if (free < MIN_FREE_BYTES) this.stop('low-storage');
  }

  /** Writes wait for each other, since on a phone they can otherwise change places. */
  private inTurn(step: () => Promise<void>): void {
    this.work = this.work.then(step).catch((error: unknown) => {
      logFailure('Writing the recording', error);
      this.stop('write-failed');
      this.reason = 'write-failed';
    });
  }
}
