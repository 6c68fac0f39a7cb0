import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { FRAME_SYNC_BYTE } from '@greek-radio/domain/stream/frame-header';
import type { AudioLoop } from './audio-library';

export type Charset = 'utf-8' | 'windows-1253';

export interface LiveFeedOptions {
  loop: AudioLoop;
  /** How far into the loop the broadcast is now. Without it the feed begins with the loop. */
  onAirSeconds?: number;
  burstBytes: number;
  preRoll?: Uint8Array;
  metadata?: { interval: number; title(): Uint8Array };
}

const EMPTY_BLOCK = Buffer.of(0);
const MAX_BLOCK_BYTES = 255 * 16;
const encodeWindows1253 = createSinglebyteEncoder('windows-1253');

export function encodeTitle(title: string, charset: Charset): Uint8Array {
  if (charset === 'utf-8') return Buffer.from(title);
  return Buffer.concat([...title].map(inWindows1253));
}

function inWindows1253(character: string): Uint8Array {
  try {
    return encodeWindows1253(character);
  } catch {
    return Buffer.from('?');
  }
}

/** One listener's bytes, as Icecast sends them: a burst from mid-frame, then real time. */
export class LiveFeed {
  private readonly options: LiveFeedOptions;
  private readonly startedAt = performance.now();
  private readonly bytesPerSecond: number;
  private readonly start: number;
  private audioSent = 0;
  private lastBlock: Buffer = EMPTY_BLOCK;

  constructor(options: LiveFeedOptions) {
    const { loop, onAirSeconds, burstBytes } = options;
    this.options = options;
    this.bytesPerSecond = loop.bytes.length / loop.seconds;
    this.start =
      onAirSeconds === undefined
        ? 0
        : midFrame(loop.bytes, Math.floor(onAirSeconds * this.bytesPerSecond) - burstBytes);
  }

  /** Everything that has come due since the last call. */
  take(): Buffer {
    const { loop, burstBytes, metadata, preRoll = new Uint8Array() } = this.options;
    const elapsedSeconds = (performance.now() - this.startedAt) / 1000;
    const due = preRoll.length + burstBytes + Math.floor(elapsedSeconds * this.bytesPerSecond);
    const parts: Uint8Array[] = [];
    while (this.audioSent < due) {
      const [source, offset] =
        this.audioSent < preRoll.length
          ? [preRoll, this.audioSent]
          : [loop.bytes, (this.start + this.audioSent - preRoll.length) % loop.bytes.length];
      const untilBlock = metadata
        ? metadata.interval - (this.audioSent % metadata.interval)
        : Infinity;
      const audio = source.subarray(offset, offset + Math.min(due - this.audioSent, untilBlock));
      parts.push(audio);
      this.audioSent += audio.length;
      if (metadata && audio.length === untilBlock) parts.push(this.nextBlock(metadata.title()));
    }
    return Buffer.concat(parts);
  }

  /** The first block carries the title; later ones are empty until it changes. */
  private nextBlock(title: Uint8Array): Buffer {
    const block = metadataBlock(title);
    if (block.equals(this.lastBlock)) return EMPTY_BLOCK;
    this.lastBlock = block;
    return block;
  }
}

function midFrame(bytes: Uint8Array, position: number): number {
  let offset = ((position % bytes.length) + bytes.length) % bytes.length;
  while (bytes[offset] === FRAME_SYNC_BYTE) offset++;
  return offset;
}

function metadataBlock(title: Uint8Array): Buffer {
  const text = Buffer.concat([Buffer.from("StreamTitle='"), title, Buffer.from("';")]);
  const units = Math.ceil(Math.min(text.length, MAX_BLOCK_BYTES) / 16);
  return Buffer.concat([Buffer.of(units), text], 1 + units * 16);
}
