import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startRawServer } from './support/raw-server';
import { eventually, standinsFor, stationAt } from './support/test-backend';
import { NEVER_MS, watching } from './support/watching';

const RANKED = { station: { rank: 1 } };

test('ranked stations are probed always, and the rest only after a song search', async (t) => {
  const standins = await standinsFor(t);
  const top = standins.add('top', { ...RANKED, title: 'Artist A - Song B' });
  const other = standins.add('other', { title: 'Χατζηγιάννης - Χέρια ψηλά' });
  const backend = await watching(t, [other.station, top.station]);

  const first = await eventually(() => backend.nowPlaying('ids=top,other'));
  assert.deepEqual([first.artist, first.title], ['Artist A', 'Song B']);
  await eventually(() => top.requests.length >= 3);
  assert.deepEqual(await backend.nowPlaying('ids=top'), first, 'updatedAt waits for a change');
  assert.equal(other.requests.length, 0);

  assert.equal((await backend.request('playing=song+b')).headers.get('x-sweep'), 'running');
  assert.equal((await eventually(() => backend.nowPlaying('playing=xatzig'))).stationId, 'other');
  assert.equal((await backend.request('playing=song+b')).headers.get('x-sweep'), 'done');

  top.setTitle('Artist C - Tune D');
  await eventually(() => backend.nowPlaying('playing=tune'));
  assert.deepEqual(await backend.ask('playing=song+b'), []);
});

test('the unranked stations are left alone once the searches stop', async (t) => {
  const other = (await standinsFor(t)).add('other');
  const backend = await watching(t, [other.station], { searchKeepsMs: 200, othersEveryMs: 50 });
  await eventually(() => backend.nowPlaying('playing=misirlou'));
  await sleep(600);
  const count = other.requests.length;
  await sleep(300);
  assert.equal(other.requests.length, count);
});

test('hung, endless and garbage stations on the same host cost the others nothing', async (t) => {
  const standins = await standinsFor(t);
  const endless = await startRawServer(t, (socket) => {
    const flood = () => socket.write(Buffer.alloc(65_536), (error) => error ?? flood());
    socket.write('ICY 200 OK\r\nicy-metaint:100000\r\n\r\n', flood);
  });
  const faults = ['never-answers', 'garbage', 'web-page', 'resets', 'refused'] as const;
  const bad = faults.flatMap((fault) =>
    [1, 2, 3, 4].map((n) => standins.add(`${fault}${n}`, { ...RANKED, fault }).station),
  );
  const good = standins.add('good', { station: { rank: 99 } });
  const stations = [...bad, stationAt('endless', endless, { rank: 1 }), good.station];
  const backend = await watching(t, stations, { patienceMs: 600_000 });
  for (const word of ['first', 'second']) {
    good.setTitle(`Good - ${word}`);
    await eventually(() => backend.nowPlaying(`playing=${word}`));
  }
});

test('an alternate is read when the main address is dead or sends no titles', async (t) => {
  const standins = await standinsFor(t);
  const mute = standins.add('mute', { metadata: false });
  const alternateStreams = [{ url: mute.url }, { url: standins.add('alternate').url }];
  const main = standins.add('a', { fault: 'not-found', station: { rank: 1, alternateStreams } });
  const backend = await watching(t, [main.station], { rankedEveryMs: NEVER_MS });
  await eventually(() => backend.nowPlaying('ids=a'));
});

test('dead stations and those without titles are probed less and less', async (t) => {
  const standins = await standinsFor(t);
  const good = standins.add('good', RANKED);
  const dead = standins.add('dead', { ...RANKED, fault: 'not-found' });
  const mute = standins.add('mute', { ...RANKED, metadata: false });
  const stations = [good.station, dead.station, mute.station];
  const backend = await watching(t, stations, { rankedEveryMs: 100 });
  await eventually(() => good.requests.length >= 16);
  assert.ok(dead.requests.length <= 10 && mute.requests.length <= 10);

  dead.setFault(null);
  await eventually(() => backend.nowPlaying('ids=dead'));
});

test('a title that is no longer confirmed is dropped', async (t) => {
  const standin = (await standinsFor(t)).add('a', RANKED);
  const backend = await watching(t, [standin.station], { titleLifeMs: 500 });
  await eventually(() => backend.nowPlaying('playing=misirlou'));
  standin.setFault('refused');
  await eventually(async () => !(await backend.nowPlaying('ids=a')));
  assert.deepEqual(await backend.ask('playing=misirlou'), []);
});

test('the budget holds under searches, and ranked stations come first', async (t) => {
  const standins = await standinsFor(t);
  const all = Array.from({ length: 60 }, (_, n) => standins.add(`s${n}`));
  const top = standins.add('top', RANKED);
  const startedAt = performance.now();
  const stations = [top, ...all].map(({ station }) => station);
  const backend = await watching(t, stations, { maxKbps: 4000, rankedEveryMs: 500 });

  await eventually(async () => {
    await backend.ask('playing=anything');
    return top.requests.length >= 5;
  });
  const sent = [top, ...all].flatMap(({ requests }) => requests.map((one) => one.bytesSent));
  // The allowance starts with a second in hand, and may run one read into debt.
  const allowed = ((performance.now() - startedAt) / 1000 + 2) * 4000 * 125;
  assert.ok(sent.reduce((sum, bytes) => sum + bytes) <= allowed);
});

test('with a budget of 0 nothing is contacted, and no sweep is running', async (t) => {
  const standin = (await standinsFor(t)).add('a', RANKED);
  const onNoStationReachable = t.mock.fn();
  const backend = await watching(t, [standin.station], { maxKbps: 0, onNoStationReachable });
  assert.equal((await backend.request('playing=song')).headers.get('x-sweep'), 'done');
  assert.deepEqual(await backend.ask('ids=a'), [standin.station]);
  await sleep(200);
  assert.equal(standin.requests.length + onNoStationReachable.mock.callCount(), 0);
});

test('says once that no ranked station can be reached, and never if one can', async (t) => {
  const standins = await standinsFor(t);
  const dead = standins.add('dead', { ...RANKED, fault: 'refused' }).station;
  const hung = standins.add('hung', { ...RANKED, fault: 'never-answers' }).station;
  const mute = standins.add('mute', { ...RANKED, metadata: false }).station;
  const [refused, silent, reached] = [t.mock.fn(), t.mock.fn(), t.mock.fn()];
  await watching(t, [dead, mute], { onNoStationReachable: reached });
  await watching(t, [dead], { onNoStationReachable: refused, patienceMs: 600_000 });
  await watching(t, [dead, hung], { onNoStationReachable: silent, patienceMs: 100 });
  await eventually(() => refused.mock.callCount() && silent.mock.callCount());
  await sleep(400);
  assert.deepEqual(
    [refused, silent, reached].map((fn) => fn.mock.callCount()),
    [1, 1, 0],
  );
});
