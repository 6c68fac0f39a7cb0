import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { IcyReader } from '../../src/stream/icy-reader';
import {
  bytes,
  chunkSizes,
  cut,
  icyStream,
  metadataBlock,
  SEEDED,
  titleBlock,
} from './sample-bytes';

function readAll(chunks: Uint8Array[], metaInterval: number) {
  const audio: Uint8Array[] = [];
  const titles: (string | null | undefined)[] = [];
  const reader = new IcyReader({
    metaInterval,
    station: { name: 'Stand-in', country: 'GR' },
    onAudio: (part) => audio.push(part),
    onMetadata: (track) => titles.push(track && track.rawTitle),
  });
  for (const chunk of chunks) reader.push(chunk);
  return { audio: bytes(...audio), titles };
}

const AUDIO = Buffer.from(Array.from({ length: 70 }, (_, index) => index));

test('without an interval everything is audio', () => {
  assert.deepEqual(readAll([AUDIO], 0), { audio: AUDIO, titles: [] });
});

test('a pre-roll advert, a song, an empty block and a break are told apart', () => {
  const blocks = [
    metadataBlock("StreamTitle='';adw_ad='true';durationMilliseconds='30000';"),
    titleBlock('A - B'),
    metadataBlock(),
    titleBlock('AD_BREAK_30'),
  ];
  assert.deepEqual(readAll(cut(icyStream(AUDIO, 16, blocks), [1]), 16), {
    audio: AUDIO,
    titles: [null, 'A - B', undefined, null],
  });
});

test('the length byte is unsigned', () => {
  const title = 'x'.repeat(3180);
  assert.equal(titleBlock(title)[0], 200);
  assert.deepEqual(readAll([icyStream(AUDIO, 64, [titleBlock(title)])], 64), {
    audio: AUDIO,
    titles: [title],
  });
});

test('however the stream is cut into chunks, the audio and the titles are the same', () => {
  const title = fc.constantFrom('Α - Β', "Σ' αγαπώ;", 'Ώ'.repeat(1500), undefined);
  const audio = fc.uint8Array({ maxLength: 1000, size: 'max' });
  const interval = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(audio, interval, fc.array(title), chunkSizes, (sent, every, titles, sizes) => {
      const blocks = titles.map((text) => (text ? titleBlock(text) : metadataBlock()));
      assert.deepEqual(readAll(cut(icyStream(sent, every, blocks), sizes), every), {
        audio: bytes(sent),
        titles: Array.from({ length: Math.floor(sent.length / every) }, (_, at) => titles[at]),
      });
    }),
    SEEDED,
  );
});

test('fuzz: any block gives clean text or nothing, and leaves the audio aligned', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      "StreamTitle='",
      "';",
      ' - ',
      '&#0;',
      '&#7;',
      '&#xd800;',
      '[a1R]',
      'ÔÏËÇ',
      'a=',
    ),
    fc.uint8Array(),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const stream = icyStream(AUDIO, 64, [metadataBlock("StreamTitle='", ...pieces)]);
      const { audio, titles } = readAll([stream], 64);
      assert.deepEqual(audio, AUDIO);
      assert.doesNotMatch(titles[0] ?? 'none', /^$|^\s|\s$|[\p{Cc}\p{Cs}\ufffd]/u);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
