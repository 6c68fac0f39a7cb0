import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Standin } from '@greek-radio/standin/standin-server';
import { loadStations } from '../src/stations/catalogue';
import { HeardSongs } from '../src/watcher/heard-songs';
import { SearchIntent } from '../src/watcher/search-intent';
import { TitleWatcher } from '../src/watcher/title-watcher';
import { backendFor, BUNDLED_DATA, eventually, standinsFor } from './support/test-backend';
import { NEVER_MS, watching } from './support/watching';

const ranked = (...genres: string[]) => ({ station: { rank: 1, genres } });

/** Waits by the watcher's own pace, so that a busy machine can't make a test pass. */
async function afterMoreReads({ requests }: Standin, count: number) {
  const before = requests.length;
  await eventually(() => requests.length >= before + count);
}

test('news, sport and church stations are read only while phones ask about them', async (t) => {
  const standins = await standinsFor(t);
  const music = standins.add('music', ranked('news', 'music'));
  const untagged = standins.add('untagged', ranked());
  const speech = ['news', 'sports', 'religious'].map((genre) => standins.add(genre, ranked(genre)));
  const stations = [music, untagged, ...speech].map(({ station }) => station);
  const backend = await watching(t, stations, { askKeepsMs: 200 });
  const reads = () => speech.map(({ requests }) => requests.length);
  await Promise.all([afterMoreReads(music, 3), afterMoreReads(untagged, 3)]);
  assert.deepEqual(reads(), [0, 0, 0]);

  await eventually(() => backend.nowPlaying('ids=news'));
  await afterMoreReads(music, 4);
  const [whileAsked] = reads();
  await afterMoreReads(music, 3);
  assert.deepEqual(reads(), [whileAsked, 0, 0]);

  await eventually(async () => (await backend.ask('playing=misirlou')).length === 5);
});

test('a search does not change which stations feed the chart', async (t) => {
  const standins = await standinsFor(t);
  const all = [
    standins.add('music', ranked('music')),
    standins.add('news', ranked('news')),
    standins.add('unranked'),
  ];
  const watcher = new TitleWatcher(
    all.map(({ station }) => station),
    { maxKbps: 10_000 },
  );
  const heard = new Set<string>();
  watcher.onHeard(({ id }) => heard.add(id));
  watcher.start();
  t.after(() => watcher.stop());
  await eventually(() => watcher.search('misirlou', 10).length === 3);
  assert.deepEqual([...heard], ['music']);
});

test('a song search quickens the reading of ranked stations', async (t) => {
  const top = (await standinsFor(t)).add('top', ranked());
  const timing = { rankedEveryMs: NEVER_MS, rankedInSearchEveryMs: 50 };
  const backend = await watching(t, [top.station], timing);
  await eventually(() => backend.nowPlaying('ids=top'));
  top.setTitle('Artist - Next');
  await sleep(300);
  assert.equal(top.requests.length, 1);
  await eventually(() => backend.nowPlaying('playing=next'));
});

test('a failed read is tried twice more before the next is due', async (t) => {
  const top = (await standinsFor(t)).add('top', { ...ranked(), fault: 'not-found' });
  await watching(t, [top.station], { rankedEveryMs: NEVER_MS, rankedInSearchEveryMs: 50 });
  await eventually(() => top.requests.length >= 3);
  await sleep(400);
  assert.equal(top.requests.length, 3);
});

test("a station's name starts no sweep, unless it is a small one's and also a song's", async (t) => {
  const standins = await standinsFor(t);
  const top = standins.add('top', { station: { rank: 1, name: 'Μελωδία 99.2' } });
  const small = standins.add('small', { station: { name: 'Υπάρχω 101.4' } });
  top.setTitle('Χορωδία - Μελωδία της αυγής');
  const backend = await watching(t, [top.station, small.station]);
  await eventually(() => backend.nowPlaying('playing=melodia'));
  assert.equal((await backend.request('playing=yparxo')).headers.get('x-sweep'), 'done');

  for (const standin of [top, small]) standin.setTitle('Στέλιος Καζαντζίδης - Υπάρχω');
  await eventually(async () => (await backend.nowPlaying('ids=top'))?.title === 'Υπάρχω');
  await backend.ask('playing=υπαρχω+101,4');
  await afterMoreReads(top, 3);
  assert.equal(small.requests.length, 0);
  await eventually(async () => (await backend.ask('playing=yparxo')).length === 2);
});

test('with the real catalogue, names are told from songs as people type them', async () => {
  const stations = await loadStations(join(BUNDLED_DATA, 'greek-stations.json'), assert.fail);
  const intent = new SearchIntent(stations);
  const names = ['σκ', 'σκαι', 'sfera', 'real fm', '100,3', 'μελωδια 992', 'derti', 'παραπολιτικα'];
  const songs = [
    'ρεμος',
    'vissi',
    'σ αγαπω',
    'madonna',
    'happy pharrell',
    'love me do',
    'αθηνα μου',
  ];
  assert.deepEqual(
    [...names, ...songs].filter((text) => intent.meansStation(text)),
    names,
  );
});

test('a song counts as heard by its whole words, until thousands of others have followed', () => {
  const songs = new HeardSongs();
  songs.add('Έλλη Κοκκίνου - Sex');
  songs.add('Χάρις Αλεξίου - Σκαλοπάτι');
  const heard = () => ['elli', 'σκα', 'ελλη αλεξιου'].filter((text) => songs.haveWordsOf(text));
  for (let n = 0; n < 2000; n++) songs.add(`First - ${n}`);
  assert.deepEqual(heard(), ['elli']);
  for (let n = 0; n < 2000; n++) songs.add(`Second - ${n}`);
  assert.deepEqual(heard(), []);
});

test('a station that sends blank titles is read as often as one that names songs', async (t) => {
  const standins = await standinsFor(t);
  const good = standins.add('good', ranked());
  const blank = standins.add('blank', { ...ranked(), title: '' });
  await watching(t, [good.station, blank.station], { rankedEveryMs: 100 });
  await afterMoreReads(good, 20);
  assert.ok(blank.requests.length >= 15, `${blank.requests.length} reads`);
});

test('a station that has opted out is never contacted, and is still listed', async (t) => {
  const standins = await standinsFor(t);
  const good = standins.add('good', ranked());
  const out = standins.add('out', { station: { rank: 1, readTitles: false } });
  const backend = await watching(t, [out.station, good.station]);
  await backend.ask('playing=misirlou');
  assert.deepEqual(await backend.ask('ids=out'), [out.station]);
  await afterMoreReads(good, 3);
  assert.equal(out.requests.length, 0);
});

test("the User-Agent carries the operator's contact, if one is set", async (t) => {
  const standins = await standinsFor(t);
  for (const [contact, agent] of [
    ['', /^GreekRadio\/[\d.]+$/],
    ['radio@operator.example', /^GreekRadio\/[\d.]+ \(radio@operator\.example\)$/],
  ] as const) {
    const top = standins.add(`top${contact}`, ranked());
    await backendFor(t, [top.station], { env: { WATCH_MAX_KBPS: '9000', WATCH_CONTACT: contact } });
    assert.match((await eventually(() => top.requests[0])).userAgent, agent);
  }
});
