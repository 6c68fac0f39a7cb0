import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addressKind } from '../../src/stream/address-kind';
import { MAX_PLAYLIST_ENTRIES } from '../../src/stream/limits';
import { parsePlaylist } from '../../src/stream/playlist';
import { SEEDED } from './sample-bytes';

const A = 'http://radio.example/a';
const parse = (text: string) => parsePlaylist(text, 'http://radio.example/listen.pls');

for (const [name, text, entries] of [
  ['PLS with CRLF', `[playlist]\r\nFile1=${A}\r\nTitle1=x\r\n`, [A]],
  ['M3U without a final newline', A, [A]],
  ['a byte-order mark, comments and a relative entry', '\ufeff#EXTM3U\n#EXTINF:-1,x\n/a\n', [A]],
  ['repeats and other schemes', `file1=file:///a\nFILE2 = ${A}\nFile3=${A}\nFile4=`, [A]],
  ['prose', 'Stream not available', []],
] as const) {
  test(name, () => assert.deepEqual(parse(text), { kind: 'playlist', entries }));
}

test('HLS is recognised, not taken apart', () => {
  assert.deepEqual(parse('#EXTM3U\n#EXT-X-TARGETDURATION:6\n1.aac'), { kind: 'hls' });
});

test('an address is judged by the end of its path alone', () => {
  assert.equal(addressKind('http://radio.example/a.M3U8?t=1'), 'hls');
  assert.equal(addressKind('http://radio.example/a.pls#x'), 'playlist');
  assert.equal(addressKind('https://radio.example:8000/a.m3u'), 'playlist');
  for (const url of ['http://radio.pls', `${A}?next=/b.m3u`, `${A}.pls/live`, `${A}/;`, '']) {
    assert.equal(addressKind(url), 'direct');
  }
});

test('fuzz: any text gives a few http or https addresses at most', () => {
  const piece = fc.oneof(
    fc.constantFrom('\n', '\r', '#EXTM3U\n', '\nFile1=', 'http://', 'javascript:', '//', '[', A),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const playlist = parse(pieces.join(''));
      if (playlist.kind === 'hls') return;
      assert.ok(playlist.entries.length <= MAX_PLAYLIST_ENTRIES);
      for (const entry of playlist.entries) assert.match(entry, /^https?:\/\/\S+$/);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
