import {
  FRAME_HEADER_BYTES,
  FRAME_SYNC_BYTE,
  readFrameHeader,
  type AudioCodec,
} from './frame-header';
import { joinBytes } from './join-bytes';

export interface AudioFrame {
  /** May be a view of the pushed chunk. */
  bytes: Uint8Array;
  seconds: number;
}

/** Audio data often looks like one header by chance, but not like three that lead to each other. */
const HEADERS_TO_TRUST = 3;

/**
 * Cuts MP3 or ADTS AAC into whole frames, from the first true boundary on, and skips garbage.
 * Between pushes it holds at most two frames and a header: about 16 KiB.
 */
export class FrameReader {
  private pending: Uint8Array = new Uint8Array(0);
  /** Set while the reader is in step with the frames. */
  private signature: number | undefined;
  private lastCodec: AudioCodec | undefined;
  private totalBytes = 0;
  private totalSeconds = 0;

  get codec(): AudioCodec | undefined {
    return this.lastCodec;
  }

  /** The mean of all frames so far. */
  get bitrateKbps(): number | undefined {
    if (this.totalSeconds === 0) return undefined;
    return Math.round((this.totalBytes * 8) / this.totalSeconds / 1000);
  }

  get seconds(): number {
    return this.totalSeconds;
  }

  push(chunk: Uint8Array): AudioFrame[] {
    const bytes = joinBytes([this.pending, chunk]);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const frames: AudioFrame[] = [];
    let offset = 0;

    while (offset + FRAME_HEADER_BYTES <= bytes.length) {
      const header = readFrameHeader(view, offset);
      const verdict =
        header &&
        (header.signature === this.signature || startsRun(view, offset, header.signature));
      if (verdict === 'undecided') break;
      if (!header || !verdict) {
        this.signature = undefined;
        const next = bytes.indexOf(FRAME_SYNC_BYTE, offset + 1);
        offset = next < 0 ? bytes.length : next;
        continue;
      }

      this.signature = header.signature;
      if (offset + header.length > bytes.length) break;
      frames.push({
        bytes: bytes.subarray(offset, offset + header.length),
        seconds: header.seconds,
      });
      this.lastCodec = header.codec;
      this.totalBytes += header.length;
      this.totalSeconds += header.seconds;
      offset += header.length;
    }

    // A copy, so that the rest of a large chunk can be freed.
    this.pending = new Uint8Array(bytes.subarray(offset));
    return frames;
  }
}

function startsRun(view: DataView, start: number, signature: number): boolean | 'undecided' {
  let offset = start;
  for (let seen = 0; seen < HEADERS_TO_TRUST; seen++) {
    if (offset + FRAME_HEADER_BYTES > view.byteLength) return 'undecided';
    const header = readFrameHeader(view, offset);
    if (header?.signature !== signature) return false;
    offset += header.length;
  }
  return true;
}
