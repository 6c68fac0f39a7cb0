import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseIcyMetadata } from '../../src/stream/icy-metadata';
import { parseTrack } from '../../src/stream/track';
import cases from '../cases/stream-titles.json';
import { bytes } from './sample-bytes';

const read = (title: string | Uint8Array, country = 'GR') =>
  parseIcyMetadata(bytes("StreamTitle='", title, "';"), { name: 'Stand-in', country });
const halves = (title: string) => [read(title)?.artist, read(title)?.title];

describe('model-labelled metadata blocks', () => {
  for (const { kind, preview, metadataHex, rawTitle, artist, title } of cases) {
    test(`${kind}: ${preview.slice(0, 60)}`, () => {
      const expected = rawTitle && { rawTitle, ...(artist && { artist, title }) };
      assert.deepEqual(
        parseIcyMetadata(Buffer.from(metadataHex, 'hex'), { name: 'Stand-in', country: 'GR' }),
        expected,
      );
    });
  }
});

describe('artist and title', () => {
  const rows = [
    ["Ρόκκος - Σ' αγαπώ", 'Ρόκκος', "Σ' αγαπώ"],
    ['Καρράς - Γιατί; Πες μου', 'Καρράς', 'Γιατί; Πες μου'],
    ["Α - Τι θες απ'; Πες", 'Α', "Τι θες απ'; Πες"],
    ['Χάρης &amp; Πάνος - Φάνης', 'Χάρης & Πάνος', 'Φάνης'],
    ['X - &#929;&#972;&#950;&#945;', 'X', 'Ρόζα'],
    ['Rock&reggae - R&B', 'Rock&reggae', 'R&B'],
    ['Jay-Z - Intro - Live', 'Jay-Z', 'Intro - Live'],
    ['Ρόζα - Μητροπάνος', 'Ρόζα', 'Μητροπάνος'],
    ['Now On Air: A - B', 'A', 'B'],
    ['Radio X - Now On Air:A - B', 'A', 'B'],
    ['Playing: A - B', 'A', 'B'],
    ['ΑΚΟΥΤΕ:A - B', 'A', 'B'],
    ['Playing For Change - B', 'Playing For Change', 'B'],
    ['- A - B -', 'A', 'B'],
    ['A - B (Live) [a1R]', 'A', 'B (Live)'],
    ['A - B [blCg]', 'A', 'B'],
    ...['Live', 'LIVE', 'Remix', 'Mix', 'Edit', '2019', 'II', 'Official Remix'].map((part) => [
      `A - B [${part}]`,
      'A',
      `B [${part}]`,
    ]),
  ];
  for (const [sent = '', ...expected] of rows) {
    test(sent, () => assert.deepEqual(halves(sent), expected));
  }

  test('playout noise leaves the raw title too', () => {
    assert.equal(parseTrack('Now On Air: A - B [a1R]')?.rawTitle, 'A - B');
  });

  test('other separators give the raw text alone, trimmed', () => {
    for (const rawTitle of ['DEMY~Ela~~2019~Radio X', 'Αργυρός – Αθήνα Μου']) {
      assert.deepEqual(read(`${rawTitle}\n`), { rawTitle });
    }
  });

  test('an advert marker or a bare prefix is no song', () => {
    for (const sent of ['AD_BREAK_30', 'Now On Air: ', 'Now On Air: - ']) {
      assert.equal(read(sent), null);
    }
  });

  test('garbage before the terminator shows no control characters', () => {
    const track = read(bytes("A - B'", [0xb1, 0x07]));
    assert.equal(track?.artist, 'A');
    assert.doesNotMatch(track.rawTitle, /\p{Cc}/u);
  });

  test('a block without a title is not the same as no song', () => {
    assert.equal(
      parseIcyMetadata(bytes("StreamUrl='x';"), { name: 'Stand-in', country: 'GR' }),
      undefined,
    );
  });

  test('a title that lost its terminator is still read', () => {
    assert.equal(
      parseIcyMetadata(bytes("StreamTitle='A - B", [0, 0]), { name: 'Stand-in', country: 'GR' })
        ?.title,
      'B',
    );
  });
});

describe('character sets', () => {
  test('Windows-1253 for Greece and Cyprus', () => {
    for (const country of ['GR', 'CY']) {
      assert.equal(read(Buffer.from('d1fce6e1', 'hex'), country)?.rawTitle, 'Ρόζα');
    }
  });

  test('Windows-1252 elsewhere', () => {
    assert.equal(read(Buffer.from('436166e9', 'hex'), 'FR')?.rawTitle, 'Café');
  });

  test('Greek that the server misread as Latin-1 is mended, for Greek stations only', () => {
    assert.equal(read('Ñüæá')?.rawTitle, 'Ρόζα');
    assert.equal(read(Buffer.from('Ρόζα').toString('latin1'))?.rawTitle, 'Ρόζα');
    assert.equal(read('Ñüæá', 'FR')?.rawTitle, 'Ñüæá');
    assert.equal(read('Sigur Rós - Ágætis byrjun')?.title, 'Ágætis byrjun');
  });
});
