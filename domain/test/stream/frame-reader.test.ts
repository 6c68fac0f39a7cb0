import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { FrameReader } from '../../src/stream/frame-reader';
import { aacFrames, adtsFrame, bytes, chunkSizes, cut, mp3Frames, SEEDED } from './sample-bytes';

function readFrames(chunks: Uint8Array[], reader = new FrameReader()): Buffer[] {
  return chunks.flatMap((chunk) => reader.push(chunk)).map((frame) => bytes(frame.bytes));
}

for (const [codec, frames, samples] of [
  ['mp3', mp3Frames(150), 1152],
  ['aac', aacFrames(150), 1024],
] as const) {
  test(`${codec}: measures the codec, bitrate and length`, () => {
    const reader = new FrameReader();
    assert.equal(reader.bitrateKbps, undefined);
    reader.push(bytes(...frames));
    assert.deepEqual([reader.codec, reader.bitrateKbps], [codec, 128]);
    assert.ok(Math.abs(reader.seconds - (150 * samples) / 44_100) < 1e-9);
  });

  test(`${codec}: joined mid-frame and cut anyhow, it gives exactly the later frames`, () => {
    const few = frames.slice(0, 12);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 300 }), chunkSizes, (skipped, sizes) => {
        assert.deepEqual(readFrames(cut(bytes(...few).subarray(skipped), sizes)), few.slice(1));
      }),
      SEEDED,
    );
  });
}

test('bytes that look like a header are not taken for a frame', () => {
  const frames = mp3Frames(5);
  assert.deepEqual(readFrames([bytes([0xff, 0xfb, 0x90, 0, 1, 2, 3], ...frames)]), frames);
});

test('it finds its step again after garbage, and after a change of codec', () => {
  const [mp3, aac] = [mp3Frames(5), aacFrames(5)];
  const stream = bytes(...mp3, Buffer.alloc(999, 0xff), ...mp3, ...aac);
  assert.deepEqual(readFrames(cut(stream, [100])), [...mp3, ...mp3, ...aac]);
});

test('a large ID3 tag is passed over, though its picture looks like frames', () => {
  const picture = bytes(...aacFrames(400));
  const size = [21, 14, 7, 0].map((shift) => (picture.length >> shift) & 0x7f);
  const tag = bytes('ID3', [4, 0, 0, ...size], picture);
  const frames = mp3Frames(5);
  for (const chunkSize of [7, 1400]) {
    const reader = new FrameReader();
    const read = readFrames(cut(bytes(tag, ...frames, tag, ...frames), [chunkSize]), reader);
    assert.deepEqual([read, reader.isOtherFormat], [[...frames, ...frames], false]);
  }
});

test('the largest AAC frames are read', () => {
  const frames = Array.from({ length: 3 }, () => adtsFrame(8191));
  assert.deepEqual(readFrames(cut(bytes(...frames), [1000])), frames);
});

test('fuzz: any mix of frames and garbage reads the same however it is cut', () => {
  const piece = fc.oneof(
    fc.constantFrom(bytes(...mp3Frames(3)), bytes(...aacFrames(3)), adtsFrame(8)),
    fc
      .tuple(fc.constantFrom(0xfb, 0xf3, 0xe3, 0xf1, 0xff), fc.uint8Array())
      .map(([second, rest]) => bytes([0xff, second], rest)),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), chunkSizes, (pieces, sizes) => {
      const stream = bytes(...pieces);
      const reader = new FrameReader();
      assert.deepEqual(readFrames(cut(stream, sizes), reader), readFrames([stream]));
      assert.ok(Number.isFinite(reader.seconds));
    }),
    SEEDED,
  );
});
