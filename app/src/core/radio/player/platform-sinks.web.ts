import {
  CONTENT_TYPES,
  type AudioPiece,
  type Sink,
  type SinkEvents,
  type Sinks,
} from '../feed/sink';

/** What has been played is removed in steps of this much, and this much of it always stays. */
const TRIM_SECONDS = 10;

/** A browser's sink. A SourceBuffer does one thing at a time, so the rest waits here. */
class MediaSourceSink implements Sink {
  private readonly media = new MediaSource();
  private readonly uri = URL.createObjectURL(this.media);
  private readonly waiting: AudioPiece[] = [];
  private buffer?: SourceBuffer;
  private signature?: number;
  private position = 0;
  private trimmedTo = 0;
  private isClosed = false;

  constructor(private readonly events: SinkEvents) {
    this.media.addEventListener('sourceopen', () => this.work());
    // While the tap still counts as the listener's gesture.
    this.soon(() => events.onReady(this.uri));
  }

  write(piece: AudioPiece): void {
    this.waiting.push(piece);
    this.work();
  }

  secondsPlayed(position: number): number {
    return (this.position = position);
  }

  close(): void {
    this.isClosed = true;
    URL.revokeObjectURL(this.uri);
  }

  private work(): void {
    if (this.isClosed || this.media.readyState !== 'open' || this.buffer?.updating) return;
    try {
      const piece = this.waiting.shift();
      if (piece) return this.append(piece);
      if (this.position - this.trimmedTo < 2 * TRIM_SECONDS) return;
      this.trimmedTo = this.position - TRIM_SECONDS;
      this.buffer?.remove(0, this.trimmedTo);
    } catch (error) {
      this.soon(() => this.events.onError(error));
    }
  }

  private append({ bytes, codec, signature }: AudioPiece): void {
    if (!this.buffer) {
      this.buffer = this.media.addSourceBuffer(CONTENT_TYPES[codec]);
      this.buffer.addEventListener('updateend', () => this.work());
    } else if (signature !== this.signature) this.buffer.changeType(CONTENT_TYPES[codec]);
    this.signature = signature;
    this.buffer.appendBuffer(bytes as Uint8Array<ArrayBuffer>);
  }

  private soon(report: () => void): void {
    queueMicrotask(() => this.isClosed || report());
  }
}

export const platformSinks: Sinks = {
  carries: (codec) => MediaSource.isTypeSupported(CONTENT_TYPES[codec]),
  open: (events) => new MediaSourceSink(events),
};
