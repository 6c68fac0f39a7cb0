import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Station } from '@greek-radio/domain/models/station';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { probeStream } from '@greek-radio/domain/stream/probe-stream';
import type { Transport } from '@greek-radio/domain/stream/transport';
import { MAX_BRIDGE_CONNECTIONS } from '../src/bridge/bridge-routes';
import { stationTransport } from '../src/network/station-transport';
import { startRawServer } from './support/raw-server';
import {
  backendFor,
  eventually,
  scratchFolder,
  standinsFor,
  stationAt,
} from './support/test-backend';

const OWN_PAGE = { 'sec-fetch-site': 'same-origin' };

async function bridgeTo(t: TestContext, stations: Station[], world: Station[] = []) {
  const backend = await backendFor(t, stations, { webRoot: await scratchFolder(t), world });
  const send = (path: string, headers: Record<string, string> = OWN_PAGE) =>
    get(`${backend.url}/bridge/${path}`, { headers, agent: false }).on('error', () => {});
  const open = async (...args: Parameters<typeof send>) =>
    (await once(send(...args), 'response'))[0] as IncomingMessage;
  const probe = (path: string) => {
    const url = `${backend.url}/bridge/${path}`;
    const asPage: Transport = (to, { signal }) =>
      stationTransport(url)(to, { signal, headers: OWN_PAGE });
    return probeStream(asPage, url, {
      signal: t.signal,
      station: { name: 'Stand-in', country: 'GR' },
    });
  };
  return { ...backend, send, open, probe };
}

async function firstBytes(response: IncomingMessage): Promise<Buffer> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of response) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > 40_000) break;
  }
  return bytes;
}

test('audio is whole frames from the first byte, and leaving closes the station', async (t) => {
  const standins = await standinsFor(t);
  const all = [
    standins.add('mp3'),
    standins.add('aac', { codec: 'aac' }),
    ...(['redirect', 'pls', 'm3u', 'icy-status'] as const).map((f) =>
      standins.add(f, { fault: f }),
    ),
  ];
  const bridge = await bridgeTo(
    t,
    all.map(({ station }) => station),
  );
  for (const { station, requests } of all) {
    const response = await bridge.open(`${station.id}/0/audio`);
    assert.equal(response.headers['x-content-type-options'], 'nosniff');
    const bytes = await firstBytes(response);
    const frames = Buffer.concat(new FrameReader().push(bytes).map((frame) => frame.bytes));
    assert.ok(frames.length > 30_000 && frames.equals(bytes.subarray(0, frames.length)));
    await eventually(() => requests.every(({ open, wantsMetadata }) => !open && !wantsMetadata));
  }
});

test("raw carries the titles of a world station's alternate address", async (t) => {
  const standins = await standinsFor(t);
  const alternateStreams = [{ url: standins.add('b', { title: 'Ά - Β' }).url }];
  const { station } = standins.add('ράδιο/1', {
    fault: 'not-found',
    station: { alternateStreams },
  });
  const bridge = await bridgeTo(t, [], [station]);
  const { track } = await bridge.probe(`${encodeURIComponent(station.id)}/1/raw`);
  assert.equal(track?.rawTitle, 'Ά - Β');
});

test('HLS is handed back to the page, and Ogg passes unchanged', async (t) => {
  const standins = await standinsFor(t);
  const hls = standins.add('hls', { fault: 'hls' });
  const ogg = standins.add('ogg', { fault: 'chained-ogg' });
  const bridge = await bridgeTo(t, [hls.station, ogg.station]);
  assert.equal((await bridge.open('hls/0/audio')).headers.location, hls.url);
  assert.equal((await bridge.probe('hls/0/raw')).format, 'hls');
  const [start] = await once(await bridge.open('ogg/0/audio'), 'data');
  assert.equal(start.toString('latin1', 0, 4), 'OggS');
});

test('a failing station is a 502 with no retry, and an unlisted one a 404', async (t) => {
  const standins = await standinsFor(t);
  const faults = ['refused', 'not-found', 'web-page'] as const;
  const all = faults.map((fault) => standins.add(fault, { fault }));
  const bridge = await bridgeTo(
    t,
    all.map(({ station }) => station),
  );
  for (const { station, requests } of all) {
    assert.equal((await bridge.open(`${station.id}/0/audio`)).statusCode, 502);
    assert.ok(requests.length <= 1);
  }
  for (const path of ['other/0/audio', 'refused/1/raw', 'refused/length/raw', 'refused/0/page']) {
    assert.equal((await bridge.open(path)).statusCode, 404);
  }
});

test('a stall stays open, a reset breaks, and a clean end delivers every byte', async (t) => {
  let station!: Socket;
  const url = await startRawServer(t, (socket) => {
    station = socket;
    socket.write('ICY 200 OK\r\ncontent-type: text/javascript\r\n\r\n' + '\0'.repeat(100));
  });
  const bridge = await bridgeTo(t, [stationAt('a', url)]);

  const broken = await bridge.open('a/0/raw');
  assert.equal(broken.headers['content-type'], 'application/octet-stream');
  const reading = buffer(broken);
  assert.equal(await Promise.race([reading, sleep(200, 'stalled')]), 'stalled');
  station.resetAndDestroy();
  await assert.rejects(reading);

  const unread = await bridge.open('a/0/raw');
  station.end(Buffer.alloc(64_000_000));
  await sleep(300);
  assert.ok(station.writableLength > 0, 'a page that does not read holds the station back');
  assert.equal((await buffer(unread)).length, 64_000_100);
});

test("only the app's own page is answered", async (t) => {
  const { station, requests } = (await standinsFor(t)).add('a');
  const bridge = await bridgeTo(t, [station]);
  const strangers: Record<string, string>[] = [
    {},
    { 'sec-fetch-site': 'cross-site', referer: `${bridge.url}/` },
    { 'sec-fetch-site': 'same-site' },
    { 'sec-fetch-site': 'none' },
    { referer: `${bridge.url}.other.example/` },
    { ...OWN_PAGE, host: 'rebound.example' },
  ];
  for (const headers of strangers) {
    assert.equal((await bridge.open('a/0/audio', headers)).statusCode, 403);
  }
  assert.equal(requests.length, 0);
  assert.equal((await bridge.open('a/0/audio', { referer: `${bridge.url}/` })).statusCode, 200);
});

test('there is no bridge without the browser build', async (t) => {
  const { url } = await backendFor(t, [(await standinsFor(t)).add('a').station]);
  assert.equal((await fetch(`${url}/bridge/a/0/audio`, { headers: OWN_PAGE })).status, 404);
});

test('connections are capped, freed when the page gives up, and cut by close', async (t) => {
  const standins = await standinsFor(t);
  const hung = standins.add('hung', { fault: 'never-answers' });
  const live = standins.add('live');
  const bridge = await bridgeTo(t, [hung.station, live.station]);
  const waiting = Array.from({ length: MAX_BRIDGE_CONNECTIONS }, () => bridge.send('hung/0/audio'));
  await eventually(() => hung.requests.length === MAX_BRIDGE_CONNECTIONS);
  assert.equal((await bridge.open('live/0/audio')).statusCode, 503);

  waiting[0]?.destroy();
  await eventually(() => hung.requests.some(({ open }) => !open));
  assert.equal((await bridge.open('live/0/audio')).statusCode, 200);
  await bridge.close();
  await eventually(() => [...hung.requests, ...live.requests].every(({ open }) => !open));
});
