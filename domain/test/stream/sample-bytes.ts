import * as fc from 'fast-check';

export const SEEDED = { seed: 1821, numRuns: 200 };

type Part = string | Uint8Array | number[];

export function bytes(...parts: Part[]): Buffer {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** MPEG 1 layer III at 128 kbps and 44.1 kHz, padded as an encoder pads. */
export function mp3Frames(count: number): Buffer[] {
  const endOf = (frame: number) => Math.floor((frame * 144 * 128_000) / 44_100);
  return Array.from({ length: count }, (_, index) => {
    const length = endOf(index + 1) - endOf(index);
    return bytes(
      [0xff, 0xfb, length === 418 ? 0x92 : 0x90, 0],
      Buffer.alloc(length - 4, index % 7),
    );
  });
}

/** AAC-LC in stereo at 44.1 kHz. */
export function adtsFrame(length: number): Buffer {
  const size = [0x80 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f];
  return bytes([0xff, 0xf1, 0x50, ...size, 0xfc], Buffer.alloc(length - 7, 1));
}

/** 128 kbps on average, but up to a tenth off over any half second. */
export function aacFrames(count: number): Buffer[] {
  return Array.from({ length: count }, (_, index) =>
    adtsFrame(Math.round(371.5 + 50 * Math.sin(index / 6))),
  );
}

export function metadataBlock(...parts: Part[]): Buffer {
  const text = bytes(...parts);
  const units = Math.ceil(text.length / 16);
  return Buffer.concat([Buffer.of(units), text], 1 + units * 16);
}

export function titleBlock(title: Part): Buffer {
  return metadataBlock("StreamTitle='", title, "';");
}

/** Audio with a block after every full interval; empty ones once `blocks` runs out. */
export function icyStream(audio: Uint8Array, interval: number, blocks: Uint8Array[]): Buffer {
  return bytes(
    ...cut(audio, [interval]).flatMap((part, index) =>
      part.length === interval ? [part, blocks[index] ?? metadataBlock()] : [part],
    ),
  );
}

/** Chunks of the given sizes in turn. */
export function cut(data: Uint8Array, sizes: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < data.length;) {
    const size = sizes[chunks.length % sizes.length] ?? data.length;
    chunks.push(data.subarray(offset, offset + size));
    offset += size;
  }
  return chunks;
}

/** A phone's fetch also gives empty chunks. */
export const chunkSizes = fc
  .array(fc.oneof(fc.nat(20), fc.nat(3000)), { minLength: 1 })
  .filter((sizes) => sizes.some((size) => size > 0));
