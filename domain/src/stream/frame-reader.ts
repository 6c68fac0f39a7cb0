import {
  FRAME_HEADER_BYTES,
  FRAME_SYNC_BYTE,
  readFrameHeader,
  type AudioCodec,
  type FrameHeader,
} from './frame-header';
import { joinBytes } from './join-bytes';

export interface AudioFrame extends Pick<FrameHeader, 'codec' | 'seconds' | 'signature'> {
  /** May be a view of the pushed chunk. */
  bytes: Uint8Array;
}

/** Audio data often looks like one header by chance, but not like three that lead to each other. */
const HEADERS_TO_TRUST = 3;
const MAX_STRAY_BYTES = 16 * 1024;
/** "OggS", "fLaC" and "RIFF". */
const OTHER_FORMAT_MARKS = [0x4f676753, 0x664c6143, 0x52494646];
const ID3_MARK = 0x494433;
const ID3_HEADER_BYTES = 10;

/**
 * Cuts MP3 or ADTS AAC into whole frames, from the first true boundary on, and skips garbage
 * and ID3 tags. Between pushes it holds at most two frames and a header: about 16 KiB.
 */
export class FrameReader {
  private pending: Uint8Array = new Uint8Array(0);
  /** Set while the reader is in step with the frames. */
  private signature: number | undefined;
  private lastCodec: AudioCodec | undefined;
  private totalBytes = 0;
  private totalSeconds = 0;
  private tagBytesLeft = 0;
  private strayBytes = 0;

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

  /** Too much has come since the last frame, if any, for the stream to be MP3 or AAC. */
  get isOtherFormat(): boolean {
    return this.strayBytes >= MAX_STRAY_BYTES;
  }

  push(chunk: Uint8Array): AudioFrame[] {
    const bytes = joinBytes([this.pending, chunk]);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const frames: AudioFrame[] = [];
    let offset = this.tagBytesLeft;

    while (offset + FRAME_HEADER_BYTES <= bytes.length) {
      const header = readFrameHeader(view, offset);
      if (!header && view.getUint32(offset) >>> 8 === ID3_MARK) {
        if (offset + ID3_HEADER_BYTES > bytes.length) break;
        offset += id3Length(view, offset);
        continue;
      }
      const verdict =
        header &&
        (header.signature === this.signature || startsRun(view, offset, header.signature));
      if (verdict === 'undecided') break;
      if (!header || !verdict) {
        this.signature = undefined;
        const next = bytes.indexOf(FRAME_SYNC_BYTE, offset + 1);
        const stray = (next < 0 ? bytes.length : next) - offset;
        this.strayBytes += OTHER_FORMAT_MARKS.includes(view.getUint32(offset)) ? Infinity : stray;
        offset += stray;
        continue;
      }

      this.signature = header.signature;
      if (offset + header.length > bytes.length) break;
      frames.push({
        bytes: bytes.subarray(offset, offset + header.length),
        seconds: header.seconds,
        codec: header.codec,
        signature: header.signature,
      });
      this.strayBytes = 0;
      this.lastCodec = header.codec;
      this.totalBytes += header.length;
      this.totalSeconds += header.seconds;
      offset += header.length;
    }

    this.tagBytesLeft = Math.max(0, offset - bytes.length);
    // A copy, so that the rest of a large chunk can be freed.
    this.pending = new Uint8Array(bytes.subarray(offset));
    return frames;
  }
}

/** A tag's size has seven bits in each byte. A size that breaks that rule is not believed. */
function id3Length(view: DataView, start: number): number {
  const sizeBytes = [6, 7, 8, 9].map((index) => view.getUint8(start + index));
  if (sizeBytes.some((byte) => byte > 0x7f)) return ID3_HEADER_BYTES;
  return ID3_HEADER_BYTES + sizeBytes.reduce((size, byte) => size * 0x80 + byte);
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
