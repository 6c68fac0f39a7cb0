import type { Track } from '../models/now-playing';
import { parseIcyMetadata, type TitleSender } from './icy-metadata';

const BYTES_PER_LENGTH_UNIT = 16;

export interface IcyReaderOptions {
  /** Audio bytes between metadata blocks; 0 for a stream without them. */
  metaInterval: number;
  station: TitleSender;
  /** The bytes are a view of the pushed chunk, not a copy. */
  onAudio?(bytes: Uint8Array): void;
  /** Called for every block. Undefined: an empty block, or no title in it. Null: no song. */
  onMetadata?(track: Track | null | undefined): void;
}

/** Separates an ICY stream into its audio and its titles, however it is cut into chunks. */
export class IcyReader {
  private readonly options: IcyReaderOptions;
  private audioLeft: number;
  private block: Uint8Array | undefined;
  private blockFilled = 0;

  constructor(options: IcyReaderOptions) {
    this.options = options;
    this.audioLeft = options.metaInterval > 0 ? options.metaInterval : Infinity;
  }

  push(chunk: Uint8Array): void {
    let offset = 0;
    while (offset < chunk.length) {
      offset = this.audioLeft > 0 ? this.readAudio(chunk, offset) : this.readBlock(chunk, offset);
    }
  }

  private readAudio(chunk: Uint8Array, offset: number): number {
    const end = Math.min(chunk.length, offset + this.audioLeft);
    this.audioLeft -= end - offset;
    this.options.onAudio?.(chunk.subarray(offset, end));
    return end;
  }

  private readBlock(chunk: Uint8Array, offset: number): number {
    let start = offset;
    if (!this.block) {
      this.block = new Uint8Array((chunk[start++] ?? 0) * BYTES_PER_LENGTH_UNIT);
      this.blockFilled = 0;
    }
    const { block } = this;
    const end = Math.min(chunk.length, start + block.length - this.blockFilled);
    block.set(chunk.subarray(start, end), this.blockFilled);
    this.blockFilled += end - start;

    if (this.blockFilled === block.length) {
      this.block = undefined;
      this.audioLeft = this.options.metaInterval;
      this.options.onMetadata?.(parseIcyMetadata(block, this.options.station));
    }
    return end;
  }
}
