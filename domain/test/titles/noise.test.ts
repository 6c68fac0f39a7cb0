import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { parseIcyMetadata } from '../../src/stream/icy-metadata';
import moreCases from '../cases/title-noise-more.json';
import cases from '../cases/title-noise.json';
import { bytes, SEEDED } from '../stream/sample-bytes';

const blockOf = (...title: Parameters<typeof bytes>) => bytes("StreamTitle='", ...title, "';");
const read = (...title: Parameters<typeof bytes>) =>
  parseIcyMetadata(blockOf(...title), { name: 'Κύμα 90.3', country: 'GR' });

describe('model-labelled noisy titles and awkward names', () => {
  for (const row of [...cases, ...moreCases]) {
    const { kind, preview, metadataHex, station, country, artist, title, text } = row;
    test(`${kind}: ${JSON.stringify(preview)} on ${station}`, () => {
      const block = metadataHex ? Buffer.from(metadataHex, 'hex') : blockOf(preview);
      const song = artist && { artist, title, rawTitle: `${artist} - ${title}` };
      assert.deepEqual(
        parseIcyMetadata(block, { name: station, country }),
        song ?? (text ? { rawTitle: text } : null),
      );
    });
  }
});

const GREEK = 'Χαρούλα Αλεξίου - Όλα σε θυμίζουν';
const SENT = Buffer.from(GREEK);

test('UTF-8 that is cut anywhere loses only the cut letter', () => {
  for (let length = 2; length <= SENT.length; length++) {
    const whole = SENT.toString('utf8', 0, length).replace(/[ \ufffd-]+$/, '');
    assert.equal(read(SENT.subarray(0, length))?.rawTitle, whole);
  }
});

test('any stray byte between two letters of UTF-8 is dropped', () => {
  for (let at = 0; at <= GREEK.length; at++) {
    for (let stray = 0x80; stray <= 0xff; stray++) {
      assert.equal(read(GREEK.slice(0, at), [stray], GREEK.slice(at))?.rawTitle, GREEK);
    }
  }
});

test('noise of several kinds at once comes off a song', async () => {
  const maybe = (...choices: string[]) => fc.constantFrom('', ...choices);
  const noisy = fc.tuple(
    maybe('KYMA FM - ', 'Ράδιο Κύμα - ', 'www.radio.example - '),
    maybe('Now On Air: ', 'Unknown - ', '- '),
    maybe('03 - ', '12. '),
    fc.constant(GREEK),
    maybe('.mp3'),
    maybe(' [a1R]'),
    maybe(' *** www.radio.example', ' -', ' id="7"', "';ld title", '\r\n'),
  );
  await fc.assert(
    fc.property(noisy, (parts) => assert.equal(read(...parts)?.rawTitle, GREEK)),
    SEEDED,
  );
});

test('any title gives nothing, or one tidy line that is split on its first separator', async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...' - |-| |\n|\t|?|01|%20|<b>|text="|Unknown|Κύμα FM|Ρόζα|.mp3|&#7;'.split('|'),
    ),
    fc.uint8Array({ maxLength: 3 }),
  );
  await fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const track = read(...pieces);
      if (!track) return;
      assert.match(track.rawTitle, /^\S+( \S+)*$/);
      assert.doesNotMatch(track.rawTitle, /[\p{Cc}\ufffd]|^- | -$/u);
      if (track.artist === undefined) return;
      const [artist, ...rest] = track.rawTitle.split(' - ');
      assert.deepEqual([track.artist, track.title], [artist, rest.join(' - ')]);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
