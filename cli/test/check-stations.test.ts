import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { Station } from '@greek-radio/domain/models/station';
import { scratchFolder, settingsIn, standinsFor } from '../../api/test/support/test-backend';
import { runCheckStations, type CheckStationsOptions } from '../src/check-stations';

async function check(t: TestContext, stations: Station[], options?: Partial<CheckStationsOptions>) {
  const lines: string[] = [];
  const settings = await settingsIn(await scratchFolder(t), stations);
  const print = (line: string) => void lines.push(line);
  const code = await runCheckStations(settings, { timeout: '15', print, ...options });
  return { code, output: lines.join('\n') };
}

test('reports dead addresses, working alternates, real bitrates and titles', async (t) => {
  const standins = await standinsFor(t);
  const alternateStreams = [{ url: standins.add('spare', { fault: 'icy-status' }).url }];
  const all = [
    standins.add('slow', { bitrateKbps: 64, title: 'Α - Β', station: { bitrateKbps: 320 } }),
    standins.add('mute', { metadata: false }),
    standins.add('hls', { fault: 'hls' }),
    standins.add('moved', { fault: 'not-found', station: { alternateStreams } }),
    standins.add('page', { fault: 'web-page' }),
    standins.add('shut', { fault: 'refused' }),
  ];
  const { code, output } = await check(
    t,
    all.map(({ station }) => station),
  );
  assert.equal(code, 1);
  assert.match(output, /slow\/live {2}MP3 64 kbps \(listed 320\), title "Α - Β"/);
  assert.match(output, /mute\/live {2}MP3 128 kbps, no titles/);
  assert.match(output, /live.m3u8 {2}HLS, no titles/);
  assert.match(output, /alternate works: 1\n.*moved.*\n.*DEAD: .*404\n.*spare\/live {2}MP3/);
  assert.match(output, /No address works: 2\n.*\n.*DEAD: .*web page.*\n.*\n.*DEAD: .*ECONNREFUSED/);
  assert.match(output, /Sending a title now: 2\nDead addresses: 3 of 7$/);
});

test('gives up on a station that never answers', async (t) => {
  const { station } = (await standinsFor(t)).add('hung', { fault: 'never-answers' });
  assert.match((await check(t, [station], { timeout: '0.2' })).output, /No audio within 0.2 s/);
});

test('exits with 0 when all is well, and can print JSON', async (t) => {
  const { station } = (await standinsFor(t)).add('a', { codec: 'aac' });
  const { code, output } = await check(t, [station], { json: true });
  assert.equal(code, 0);
  assert.equal(JSON.parse(output).stations[0].addresses[0].found.format, 'aac');
});

test('refuses a timeout that is no number of seconds', async (t) => {
  await assert.rejects(check(t, [], { timeout: 'soon' }), /--timeout must be/);
});
