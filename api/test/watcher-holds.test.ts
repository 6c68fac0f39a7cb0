import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Standin } from '@greek-radio/standin/standin-server';
import { MAX_HELD } from '../src/watcher/held-connections';
import { startRawServer } from './support/raw-server';
import { eventually, standinsFor, stationAt } from './support/test-backend';
import { watching } from './support/watching';

const QUICK_BLOCKS = { metaInterval: 1000 };
const isHeld = ({ requests }: Standin) => requests.some(({ open }) => open);

test('a station being listened to is followed on one connection', async (t) => {
  const standin = (await standinsFor(t)).add('a', QUICK_BLOCKS);
  const backend = await watching(t, [standin.station], { currentMs: 500 });
  const first = await eventually(() => backend.nowPlaying('listening=a'));
  await sleep(700);
  assert.deepEqual(await eventually(() => backend.nowPlaying('listening=a')), first);

  standin.setTitle('Ρόκκος - Σ’ αγαπώ');
  await eventually(async () => (await backend.nowPlaying('listening=a'))?.artist === 'Ρόκκος');
  standin.setTitle('AD_BREAK_30');
  await eventually(async () => (await backend.nowPlaying('listening=a'))?.rawTitle === '');
  assert.equal(await backend.nowPlaying('ids=a'), undefined);
  assert.equal(standin.requests.length, 1);

  await backend.close();
  await eventually(() => !isHeld(standin));
});

test('the connection is let go when the requests stop', async (t) => {
  const standin = (await standinsFor(t)).add('a');
  const backend = await watching(t, [standin.station], { holdMs: 300 });
  await eventually(() => backend.nowPlaying('listening=a'));
  await eventually(() => !isHeld(standin));
});

test('a stalled station has no current title, and is picked up again', async (t) => {
  const standin = (await standinsFor(t)).add('a', QUICK_BLOCKS);
  const backend = await watching(t, [standin.station], { currentMs: 300, patienceMs: 1000 });
  await eventually(() => backend.nowPlaying('listening=a'));
  standin.setFault('never-answers');
  await eventually(async () => !(await backend.nowPlaying('listening=a')));
  assert.ok(await backend.nowPlaying('ids=a'));
  await eventually(() => standin.requests.length > 1);
  standin.setFault(null);
  await eventually(() => backend.nowPlaying('listening=a'));
});

test('only the most requested stations are held', async (t) => {
  const standins = await standinsFor(t);
  const all = Array.from({ length: MAX_HELD + 3 }, (_, n) => standins.add(`s${n}`));
  const popular = standins.add('popular');
  const backend = await watching(
    t,
    [...all, popular].map(({ station }) => station),
  );
  for (const { station } of all) await backend.ask(`listening=${station.id}`);
  await eventually(() => all.filter(isHeld).length === MAX_HELD);
  await eventually(() => backend.nowPlaying('listening=popular'));
  await eventually(() => all.filter(isHeld).length === MAX_HELD - 1);
});

test('a station that floods its connection is hung up on', async (t) => {
  let hungUp = false;
  const url = await startRawServer(t, (socket) => {
    const flood = () => socket.write(Buffer.alloc(65_536), (error) => error ?? flood());
    socket.once('close', () => (hungUp = true));
    socket.write('ICY 200 OK\r\nicy-metaint:8192\r\n\r\n', flood);
  });
  await (await watching(t, [stationAt('a', url)])).ask('listening=a');
  await eventually(() => hungUp);
});
