import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_META_INTERVAL, MAX_PROBE_BYTES } from '../../src/stream/limits';
import { probeStream } from '../../src/stream/probe-stream';
import { fakeTransport, type FakeAnswer } from './fake-transport';
import { aacFrames, bytes, icyStream, metadataBlock, mp3Frames, titleBlock } from './sample-bytes';

const LIVE = 'http://radio.example/live';
const CHUNK = 1400;
const MP3 = bytes(...mp3Frames(1000)).subarray(100);
const AAC = bytes(...aacFrames(1000)).subarray(100);
const SONG = titleBlock('Α - Β');
const TRACK = { artist: 'Α', title: 'Β', rawTitle: 'Α - Β' };

function station(audio: Uint8Array, blocks: Uint8Array[], interval = 16_000): FakeAnswer {
  return { headers: { 'icy-metaint': `${interval}` }, body: icyStream(audio, interval, blocks) };
}

async function probe(answer: FakeAnswer, onChunk?: () => void) {
  const { transport, requests } = fakeTransport({ [LIVE]: answer });
  let received = 0;
  const result = await probeStream(transport, LIVE, {
    signal: new AbortController().signal,
    station: { name: 'Stand-in', country: 'GR' },
    onBytes: (count) => {
      received += count;
      onChunk?.();
    },
  });
  assert.ok(requests.every(({ signal }) => signal.aborted));
  return { result, received };
}

test('constant-bitrate MP3 is done at the first title', async () => {
  const { result, received } = await probe(station(MP3, [SONG]));
  assert.deepEqual(result, { format: 'mp3', offersTitles: true, track: TRACK, bitrateKbps: 128 });
  assert.equal(received, 12 * CHUNK);
});

test('AAC is averaged to within 2% inside the burst', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const { result, received } = await probe(station(AAC, [SONG]));
  assert.equal(result.format, 'aac');
  assert.ok(Math.abs((result.bitrateKbps ?? 0) / 128 - 1) <= 0.02);
  assert.ok(received < 64 * 1024);
});

test('AAC that arrives in real time is not waited for past the title', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const { received } = await probe(station(AAC, [SONG]), () => t.mock.timers.tick(CHUNK / 16));
  assert.equal(received, 12 * CHUNK);
});

test('empty blocks and blank titles are read past, up to three blocks', async () => {
  const [empty, blank] = [metadataBlock(), titleBlock('')];
  assert.deepEqual((await probe(station(MP3, [empty, blank, SONG]))).result.track, TRACK);
  assert.equal((await probe(station(MP3, [blank, empty, empty, SONG]))).result.track, null);
  assert.equal((await probe(station(MP3, [empty, empty, empty, SONG]))).result.track, undefined);
});

test('a station without metadata is left after a few frames', async () => {
  const { result, received } = await probe({ body: MP3 });
  assert.deepEqual([result.offersTitles, result.bitrateKbps], [false, 128]);
  assert.ok(received < 10_000);
});

test('Ogg, HLS and garbage are named', async () => {
  const ogg = {
    headers: { 'content-type': 'application/ogg' },
    body: bytes('OggS', Buffer.alloc(99)),
  };
  assert.equal((await probe({ ...ogg, then: 'stalls' })).result.format, 'ogg');
  assert.equal((await probe({ body: '#EXTM3U\n#EXT-X-VERSION:3' })).result.format, 'hls');
  assert.equal(
    (await probe({ body: Buffer.alloc(60_000), then: 'stalls' })).result.format,
    'unknown',
  );
});

test('the bytes read are capped', async () => {
  const { received } = await probe(station(MP3, [], MAX_META_INTERVAL));
  assert.ok(received < MAX_PROBE_BYTES + CHUNK);
});

test('a break fails the probe only if it comes before the title', async () => {
  const cutAt = (length: number): FakeAnswer => ({
    ...station(AAC.subarray(0, length), [SONG]),
    then: 'breaks',
  });
  await assert.rejects(probe(cutAt(9000)), { reason: 'no-audio' });
  assert.deepEqual((await probe(cutAt(17_000))).result.track, TRACK);
});
