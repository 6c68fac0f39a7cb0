import assert from 'node:assert/strict';
import { getEventListeners } from 'node:events';
import { describe, test } from 'node:test';
import {
  MAX_HOPS,
  MAX_META_INTERVAL,
  MAX_PLAYLIST_BYTES,
  MAX_PLAYLIST_ENTRIES,
} from '../../src/stream/limits';
import { openStream } from '../../src/stream/open-stream';
import { StreamError } from '../../src/stream/stream-error';
import type { Transport } from '../../src/stream/transport';
import { fakeTransport, type FakeAnswer } from './fake-transport';
import { bytes, mp3Frames } from './sample-bytes';

const LIVE = 'http://radio.example:8000/live';
const PLS = 'https://radio.example/listen.pls';
const M3U = 'https://radio.example/listen.m3u';
const SOUND = bytes(...mp3Frames(10));
const AUDIO: FakeAnswer = { headers: { 'content-type': 'Audio/MPEG; x=1' }, body: SOUND };
const HLS: FakeAnswer = { body: '#EXTM3U\n#EXT-X-VERSION:3\n1.aac' };
const redirect = (location: string): FakeAnswer => ({ status: 301, headers: { location } });

function connect(answers: Record<string, FakeAnswer>, url = LIVE, metadata = true) {
  const { transport, requests } = fakeTransport(answers);
  const controller = new AbortController();
  const opening = openStream(transport, url, { signal: controller.signal, metadata });
  const aborted = () => requests.map(({ signal }) => signal.aborted);
  return { opening, requests, controller, aborted };
}

async function readAudio(opening: ReturnType<typeof openStream>) {
  const stream = await opening;
  assert.ok(stream.kind === 'audio');
  return { ...stream, body: bytes(...(await Array.fromAsync(stream.body))) };
}

describe('openStream', () => {
  test('asks for a plain http address as it is, and not as a browser', async () => {
    const { opening, requests } = connect({ [LIVE]: AUDIO });
    assert.deepEqual(await readAudio(opening), {
      kind: 'audio',
      url: LIVE,
      contentType: 'audio/mpeg',
      metaInterval: 0,
      body: SOUND,
    });
    assert.deepEqual(requests[0]?.headers, {
      'User-Agent': 'GreekRadio/1.0',
      Accept: 'audio/*, */*;q=0.5',
      'Cache-Control': 'no-store',
      'Icy-MetaData': '1',
    });
  });

  test('asks for metadata only when told to', () => {
    assert.equal(
      connect({ [LIVE]: AUDIO }, LIVE, false).requests[0]?.headers['Icy-MetaData'],
      undefined,
    );
  });

  test('follows http to https to a playlist, closing each hop that it leaves', async () => {
    const start = 'http://radio.example/';
    const { opening, aborted, controller } = connect(
      { [start]: redirect(PLS), [PLS]: { body: `[playlist]\r\nFile1=${LIVE}\r\n` }, [LIVE]: AUDIO },
      start,
    );
    assert.equal((await opening).url, LIVE);
    assert.deepEqual(aborted(), [true, true, false]);
    controller.abort();
    assert.deepEqual(aborted(), [true, true, true]);
  });

  test("passes over dead entries, and resolves them against the playlist's last address", async () => {
    const playlist = { url: 'http://radio.example:8000/x', body: '#EXTM3U\ndead\nlive' };
    assert.equal((await connect({ [M3U]: playlist, [LIVE]: AUDIO }, M3U).opening).url, LIVE);
  });

  test('reports HLS by content, and closes it', async () => {
    const { opening, aborted } = connect({ [LIVE]: HLS });
    assert.deepEqual(await opening, { kind: 'hls', url: LIVE });
    assert.deepEqual(aborted(), [true]);
  });

  test('reads an ICY header block inside the body, however it is cut', async () => {
    const body = bytes('ICY 200 OK\r\nContent-Type:audio/aacp\r\nicy-metaint:8192\r\n\r\n', SOUND);
    for (const chunkSizes of [[1], [0, 5], [9999]]) {
      const answer = { headers: { 'content-type': 'text/plain' }, body, chunkSizes };
      const stream = await readAudio(connect({ [LIVE]: answer }).opening);
      assert.deepEqual([stream.contentType, stream.metaInterval], ['audio/aacp', 8192]);
      assert.deepEqual(stream.body, SOUND);
    }
  });

  const failures: [string, FakeAnswer | undefined, string][] = [
    ['a refused connection', undefined, 'unreachable'],
    ["a portal's 511", { status: 511 }, 'web-page'],
    ['a 404', { status: 404 }, 'status'],
    ['an ICY refusal', { body: 'ICY 401 Service Unavailable\r\n\r\n' }, 'status'],
    ['HTML', { headers: { 'content-type': 'text/html' }, body: 'Hello' }, 'web-page'],
    ['HTML labelled as audio', { ...AUDIO, body: '\ufeff\n<!DOCTYPE html>' }, 'web-page'],
    ['plain text', { headers: { 'content-type': 'text/plain' }, body: 'Gone' }, 'web-page'],
    ['an empty body', { ...AUDIO, body: '' }, 'no-audio'],
    ['a reset before any audio', { ...AUDIO, body: '', then: 'breaks' }, 'no-audio'],
    ['an empty playlist', { body: '[playlist]\n' }, 'bad-playlist'],
    [
      'an endless playlist',
      { body: `${LIVE}\n`.repeat(MAX_PLAYLIST_BYTES / 8), then: 'stalls' },
      'bad-playlist',
    ],
    [
      'an endless ICY header',
      { body: `ICY 200 OK${'x'.repeat(9000)}`, then: 'stalls' },
      'bad-header',
    ],
    ['a cut ICY header', { body: 'ICY 200 OK\r\n' }, 'bad-header'],
    [
      'a huge metadata interval',
      { body: SOUND, headers: { 'icy-metaint': `${MAX_META_INTERVAL + 1}` } },
      'bad-header',
    ],
    ['a redirect to another scheme', redirect('file:///a'), 'forbidden-address'],
    ['a redirect loop', redirect('/live'), 'too-many-hops'],
    ['a playlist loop', { body: LIVE }, 'too-many-hops'],
  ];
  for (const [name, answer, reason] of failures) {
    test(`${name} fails as "${reason}" and leaves nothing open`, async () => {
      const { opening, aborted, controller } = connect(answer ? { [LIVE]: answer } : {});
      await assert.rejects(opening, { name: 'StreamError', reason });
      assert.ok(aborted().length <= MAX_HOPS && aborted().every(Boolean));
      assert.equal(getEventListeners(controller.signal, 'abort').length, 0);
    });
  }

  test("keeps the reason of a transport's own refusal", async () => {
    const refusal = new StreamError('forbidden-address', 'private');
    const options = { signal: new AbortController().signal, metadata: false };
    await assert.rejects(
      openStream(() => Promise.reject(refusal), LIVE, options),
      refusal,
    );
  });

  test('asks nothing once cancelled', async () => {
    const { transport, requests } = fakeTransport({ [LIVE]: AUDIO });
    await assert.rejects(
      openStream(transport, LIVE, { signal: AbortSignal.abort(), metadata: true }),
    );
    assert.equal(requests.length, 0);
  });
});

describe('the ways to the audio', () => {
  const ROOT = 'http://radio.example:8000';
  const PAGE: FakeAnswer = { body: '<html>SHOUTcast server</html>' };
  const dead = [1, 2, 3, 4, 5].map((n) => `${ROOT}/dead${n}`).join('\n');
  const cases: [string, string, FakeAnswer, string?][] = [
    ['a sixth entry', M3U, { body: `${dead}\n${LIVE}` }],
    ['a playlist with no extension', `${ROOT}/listen`, { body: `[playlist]\nFile1=${LIVE}` }],
    ['a byte-order mark and a bare relative entry', `${ROOT}/a.m3u`, { body: '\ufefflive\r\n' }],
    ['a bare path with no extension or type', `${ROOT}/listen`, { body: '\ufeff/live\r\n' }],
    ['a Shoutcast root that is a page', `${ROOT}/`, PAGE, `${ROOT}/;`],
    ['the same with no slash', ROOT, PAGE, `${ROOT}/;`],
  ];
  for (const [name, address, answer, audioAt = LIVE] of cases) {
    test(name, async () => {
      const { opening } = connect({ [address]: answer, [audioAt]: AUDIO }, address);
      assert.deepEqual((await readAudio(opening)).url, audioAt);
    });
  }

  test('a root with no audio behind it is reported as a page', async () => {
    await assert.rejects(connect({ [ROOT]: PAGE }, ROOT).opening, { reason: 'web-page' });
  });

  test('an entry that hangs is joined by the next, and closed', async () => {
    const { opening, aborted } = connect(
      {
        [M3U]: { body: `${ROOT}/hangs\n${LIVE}` },
        [`${ROOT}/hangs`]: { then: 'stalls' },
        [LIVE]: AUDIO,
      },
      M3U,
    );
    assert.equal((await opening).url, LIVE);
    assert.deepEqual(aborted(), [true, true, false]);
  });

  test('playlists that list ever more playlists come to an end', async () => {
    let requests = 0;
    const transport: Transport = (url, init) => {
      const body = [1, 2, 3].map((n) => `${ROOT}/${++requests}-${n}.m3u`).join('\n');
      return fakeTransport({ [url]: { body } }).transport(url, init);
    };
    const options = { signal: new AbortController().signal, metadata: false };
    await assert.rejects(openStream(transport, M3U, options), { reason: 'too-many-hops' });
    assert.equal(requests / 3, MAX_HOPS * MAX_PLAYLIST_ENTRIES);
  });
});
