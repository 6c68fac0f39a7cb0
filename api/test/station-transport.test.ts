import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openStream } from '@greek-radio/domain/stream/open-stream';
import { stationTransport } from '../src/network/station-transport';
import { startRawServer } from './support/raw-server';

const get = (url: string, signal = new AbortController().signal) =>
  stationTransport(url)(url, { headers: { 'User-Agent': 'Test' }, signal });

const HEADS = {
  'an ICY status line': 'ICY 200 OK\r\nicy-metaint:8192\r\n\r\n',
  'bare line feeds': 'HTTP/1.0 200 OK\nicy-metaint: 8192\n\n',
  'lines that are no header':
    'ICY 200 OK\r\nicy-notice:<BR>\r\nRadio X\r\nicy-metaint : 8192\r\n\r\n',
  'control and 8-bit characters':
    'ICY 200 OK\r\nicy-name:\xd1\xfc\r\nicy-url:\x01\r\nicy-metaint:8192\r\n\r\n',
  'a negative length': 'HTTP/1.1 200\r\nContent-Length: -1\r\nicy-metaint: 8192\r\n\r\n',
  'a repeated header': 'HTTP/1.1 200 OK\r\nicy-metaint: 8192\r\nIcy-MetaInt: 8192\r\n\r\n',
};
for (const [name, head] of Object.entries(HEADS)) {
  test(`reads an answer with ${name}`, async (t) => {
    const url = await startRawServer(t, async (socket) => {
      socket.write(head.slice(0, 2), 'latin1');
      await sleep(5);
      socket.end(`${head.slice(2)}audio`, 'latin1');
    });
    const response = await get(url);
    await sleep(20);
    assert.equal(response.status, 200);
    assert.equal(response.header('icy-metaint'), '8192');
    assert.equal(await text(response.body), 'audio');
  });
}

test('sends the path, host and credentials, and decodes a chunked body', async (t) => {
  let sent = '';
  const url = await startRawServer(t, (socket, request) => {
    sent = request;
    socket.write('HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\nContent-Length: 1\r\n\r\n');
    socket.write('2\r\nau\r\n3\r\ndio\r\n0\r\n\r\n');
  });
  const response = await get(`${url.replace('127.0.0.1', 'a:b@localhost')};?type=http`);
  assert.equal(await text(response.body), 'audio');
  assert.match(sent, /^GET \/;\?type=http HTTP\/1.1\r\nHost: localhost:\d+\r\n/);
  assert.match(sent, /Authorization: Basic YTpi/);
});

test('refuses an answer that is not HTTP, or whose head never ends', async (t) => {
  for (const answer of ['SSH-2.0\r\n\r\n', `ICY 200 OK\r\n${'x'.repeat(20_000)}`]) {
    await assert.rejects(get(await startRawServer(t, (s) => s.write(answer))), /not HTTP/);
  }
});

test('a reset fails the body, unlike a clean end', async (t) => {
  let station!: Socket;
  const url = await startRawServer(t, (socket) => (station = socket).write('ICY 200 OK\r\n\r\nau'));
  const { body } = await get(url);
  station.resetAndDestroy();
  await assert.rejects(text(body), { code: 'ECONNRESET' });
});

for (const [stage, answer] of [
  ['head', ''],
  ['body', 'ICY 200 OK\r\n\r\n'],
] as const) {
  test(`an abort while waiting for the ${stage} fails it and closes the socket`, async (t) => {
    const controller = new AbortController();
    let closed: Promise<unknown> | undefined;
    const url = await startRawServer(t, (socket) => {
      closed = once(socket, 'close');
      socket.write(answer);
      setTimeout(() => controller.abort(), 30);
    });
    await assert.rejects(get(url, controller.signal).then(({ body }) => text(body)));
    await closed;
  });
}

test('a listed name that resolves to this machine is never connected to', async (t) => {
  let reached = false;
  const local = await startRawServer(t, (socket) => {
    reached = true;
    socket.end();
  });
  const url = local.replace('127.0.0.1', 'radio.example');
  const transport = stationTransport(url, async () => ['127.0.0.1']);
  const options = { signal: new AbortController().signal, metadata: false };
  await assert.rejects(openStream(transport, url, options), { reason: 'forbidden-address' });
  await assert.rejects(openStream(transport, local, options), { reason: 'forbidden-address' });
  assert.equal(reached, false);
});
