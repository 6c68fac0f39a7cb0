import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { backendFor, scratchFolder, stationAt } from './support/test-backend';

const STATIONS = Array.from({ length: 60 }, (_, n) => stationAt(`s${n}`, 'http://radio.example/'));

test('the catalogue is compressed on request, and every answer is conditional', async (t) => {
  const { url } = await backendFor(t, STATIONS);
  for (const encoding of ['gzip', 'identity']) {
    const response = await fetch(`${url}/stations`, { headers: { 'accept-encoding': encoding } });
    assert.equal(response.headers.get('content-encoding') ?? 'identity', encoding);
    assert.deepEqual(await response.json(), STATIONS);
  }
  for (const query of ['', '?ids=s1', '?playing=song']) {
    const { headers } = await fetch(`${url}/stations${query}`, { method: 'HEAD' });
    assert.match(headers.get('cache-control') ?? '', /^public, max-age=0, s-maxage=\d+$/);
    const conditional = { headers: { 'if-none-match': headers.get('etag') ?? '' } };
    assert.equal((await fetch(`${url}/stations${query}`, conditional)).status, 304);
  }
});

test('ids are answered in order, once each, and unknown ones are left out', async (t) => {
  const { url } = await backendFor(t, STATIONS);
  const ask = async (query: string) => (await fetch(`${url}/stations?${query}`)).json();
  assert.deepEqual(await ask('ids=s2,__proto__,s1,s2,'), [STATIONS[2], STATIONS[1]]);
  assert.deepEqual(await ask('playing=%ff%00(*'), []);
});

test('an unclear or overlong query is a 400 that says why', async (t) => {
  const { url } = await backendFor(t, STATIONS);
  const refusals = {
    [`playing=${'α'.repeat(201)}`]: '"playing" has 201 characters; the limit is 200.',
    [`ids=${STATIONS.map(({ id }) => id)}`]: '"ids" lists 60 stations; the limit is 50.',
    [`ids=${'a'.repeat(101)}`]: 'An id has 101 characters; the limit is 100.',
    'playing=+': '"playing" is empty.',
    'ids=a&ids=b': 'Give "ids" only once.',
    'ids=a&playing=b': 'Give either "playing" or "ids", not both.',
  };
  for (const [query, message] of Object.entries(refusals)) {
    const response = await fetch(`${url}/stations?${query}`);
    assert.deepEqual([response.status, (await response.json()).message], [400, message]);
  }
});

test("a 1.0.0 app's poll for its station's title is a 400 that says why", async (t) => {
  const { url } = await backendFor(t, STATIONS);
  const response = await fetch(`${url}/stations?listening=s1`);
  assert.equal(response.status, 400);
  assert.match((await response.json()).message, /^"listening" is no longer served, so that/);
});

test('malformed and oversized requests are refused, and nothing is logged', async (t) => {
  const log = t.mock.fn();
  const { url } = await backendFor(t, STATIONS, { log, webRoot: await scratchFolder(t) });
  const request = (line: string, rest = '\r\n') =>
    `${line} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n${rest}`;
  const hugeBody = 'Content-Type: application/json\r\nContent-Length: 900000000\r\n\r\n[';
  const refusals: [string, RegExp][] = [
    ['\0\x01 not HTTP\r\n\r\n', /400/],
    [request('GET /%zz'), /400/],
    [request(`GET /stations?playing=${'a'.repeat(17_000)}`), /431/],
    [request('POST /stations', hugeBody), /404|413/],
    [request('GET /../stations.json'), /40[034]/],
    [request('GET /a%00.js'), /40[034]/],
  ];
  for (const [sent, status] of refusals) {
    const socket = connect(Number(new URL(url).port), '127.0.0.1');
    socket.write(sent);
    assert.match((await text(socket)).slice(0, 12), status);
  }
  assert.equal((await fetch(`${url}/stations`)).status, 200);
  assert.equal(log.mock.callCount(), 0);
});

test("serves the browser build, with its page for the app's routes only", async (t) => {
  const webRoot = await scratchFolder(t);
  const wasm = `sqlite.${'0a'.repeat(16)}.wasm`;
  await writeFile(join(webRoot, 'index.html'), '<title>App</title>');
  await writeFile(join(webRoot, wasm), '');
  const { url } = await backendFor(t, STATIONS, { webRoot });

  for (const path of ['/', '/now-playing', '/video?q=a.b']) {
    const page = await fetch(url + path);
    assert.equal(await page.text(), '<title>App</title>');
    assert.equal(page.headers.get('cache-control'), 'no-cache');
    assert.equal(page.headers.get('cross-origin-embedder-policy'), null);
  }
  const { headers } = await fetch(`${url}/${wasm}`);
  assert.equal(headers.get('content-type'), 'application/wasm');
  assert.match(headers.get('cache-control') ?? '', /immutable/);
  for (const path of ['/old.js', '/stations/a', '/videos/other', '/bridge/a']) {
    assert.equal((await fetch(url + path)).status, 404);
  }
});

test('says so when the port is taken', async (t) => {
  const { port } = new URL((await backendFor(t, [])).url);
  await assert.rejects(backendFor(t, [], { env: { PORT: port } }), {
    name: 'OperatorError',
    message: new RegExp(`^Port ${port} is already in use`),
  });
});
