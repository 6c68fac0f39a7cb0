import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Station } from '@greek-radio/domain/models/station';
import { parseTrack } from '@greek-radio/domain/stream/track';
import { adoptTitles } from '../../src/videos/chart/adopt-titles';
import { athensDay } from '../../src/videos/chart/athens-days';
import { countTitle, rankChart } from '../../src/videos/chart/chart';
import { missingSongs } from '../../src/videos/chart/missing-songs';
import { MAX_SONGS_A_DAY, Tallies } from '../../src/videos/chart/tallies';
import { Library } from '../../src/videos/library/library';
import { entry } from './library-folder';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const NOON = Date.parse('2026-03-10T10:00:00Z');

const ROZA = entry('roza', { artist: 'Δημήτρης Μητροπάνος', title: 'Ρόζα', views: 1 });
const DODEKA = entry('dodeka', { artist: 'Άννα Βίσση', title: 'Δώδεκα', views: 3 });
const FYGE = entry('fyge', { artist: 'Σταμάτης Γονίδης', title: 'Φύγε', views: 2 });

function radio(entries = [ROZA, DODEKA, FYGE]) {
  const library = new Library(entries);
  const tallies = new Tallies();
  let stations = 0;
  return {
    library,
    tallies,
    /** On a station of its own, unless one is named. */
    hear(rawTitle: string, at = NOON, fields: Partial<Station> = {}) {
      const station = { id: `s${stations++}`, name: 'Stoxos FM', rank: 1, ...fields } as Station;
      return countTitle(library, tallies, { station, track: parseTrack(rawTitle)!, at });
    },
    chart: (at = NOON, order: 'airplay' | 'views' = 'airplay') =>
      rankChart(library, tallies, { order, today: athensDay(at) }),
  };
}

test('with no plays the chart goes by views, and shows the videos that there are', () => {
  const rows = radio().chart();
  assert.deepEqual(
    rows.map(({ rank, videoId, plays, previousRank }) => [rank, videoId, plays, previousRank]),
    [
      [1, 'dodeka', 0, undefined],
      [2, 'fyge', 0, undefined],
      [3, 'roza', 0, undefined],
    ],
  );
});

test('every way that stations write a song counts for its video', () => {
  const { hear, chart } = radio();
  const spellings = [
    'ΔΗΜΗΤΡΗΣ ΜΗΤΡΟΠΑΝΟΣ - ΡΟΖΑ',
    'Dimitris Mitropanos - Roza',
    'ΜΗΤΡΟΠΑΝΟΣ ΔΗΜΗΤΡΗΣ - ΡΟΖΑ',
    'Ρόζα - Μητροπάνος',
    'Μητροπάνος feat. Χορωδία - Ρόζα',
    'Now On Air: MITROPANOS - ROZA [a1R]',
  ];
  spellings.forEach((title) => hear(title));
  assert.deepEqual([chart()[0]?.videoId, chart()[0]?.plays], ['roza', spellings.length]);
});

test('another song by the artist, a slogan and an unranked station add nothing', () => {
  const { hear, chart, tallies } = radio();
  hear('Δημήτρης Μητροπάνος - Σβήσε το φεγγάρι');
  hear('STOXOS FM 104.9 - ALL DAY MUSIC');
  hear('RADIO GREVENA 101.5  FM STEREO');
  hear('Δημήτρης Μητροπάνος - Ρόζα', NOON, { rank: undefined });
  assert.ok(chart().every(({ plays }) => plays === 0));
  const counted = [...tallies.week(athensDay(NOON)).keys()];
  assert.deepEqual(counted, ['Δημήτρης Μητροπάνος - Σβήσε το φεγγάρι']);
});

test('of two videos of a song, the closer spelling gets the play, and then the more viewed', () => {
  const latin = entry('latin', { artist: 'Anna Vissi', title: 'Dodeka', views: 9 });
  const { library } = radio([{ ...DODEKA, videoId: 'copy', views: 2 }, DODEKA, latin]);
  assert.equal(library.findSong('ΒΙΣΣΗ - ΔΩΔΕΚΑ'), DODEKA);
  assert.equal(library.findSong('VISSI - DODEKA'), latin);
});

test('a song counts once per station in any half hour, however it is spelt', () => {
  const { hear } = radio();
  const one = { id: 'one' };
  assert.equal(hear('Άννα Βίσση - Δώδεκα', NOON, one), true);
  assert.equal(hear('ANNA VISSI - DODEKA', NOON + 20 * MINUTE, one), false);
  assert.equal(hear('Άννα Βίσση - Δώδεκα', NOON + 31 * MINUTE, one), true);
});

test('a title that is stuck on a station counts once', () => {
  const { hear, chart } = radio();
  for (let minute = 0; minute < 300; minute++) {
    hear('Άννα Βίσση - Δώδεκα', NOON + minute * MINUTE, { id: 'one' });
  }
  assert.equal(chart()[0]?.plays, 1);
});

test('movement is against yesterday, and a song with no plays then is new', () => {
  const { hear, chart } = radio();
  for (const title of ['Βίσση - Δώδεκα', 'Βίσση - Δώδεκα', 'Γονίδης - Φύγε']) {
    hear(title, NOON - DAY);
  }
  for (const title of ['Γονίδης - Φύγε', 'Γονίδης - Φύγε', 'Μητροπάνος - Ρόζα']) hear(title);
  assert.deepEqual(
    chart().map(({ videoId, plays, previousRank }) => [videoId, plays, previousRank]),
    [
      ['fyge', 3, 2],
      ['dodeka', 2, 1],
      ['roza', 1, undefined],
    ],
  );
});

test('a play lasts seven Athens days, across the change to summer time', () => {
  const { hear, chart } = radio();
  hear('Βίσση - Δώδεκα', Date.parse('2026-03-24T22:30:00Z')); // 00:30 on the 25th in Athens
  assert.equal(chart(Date.parse('2026-03-31T20:59:00Z'))[0]?.plays, 1);
  assert.equal(chart(Date.parse('2026-03-31T21:00:00Z'))[0]?.plays, 0);
});

test('ranking by views ignores plays and shows no movement', () => {
  const { hear, chart } = radio();
  hear('Μητροπάνος - Ρόζα', NOON - DAY);
  const rows = chart(NOON, 'views');
  assert.deepEqual(
    rows.map(({ videoId, views, previousRank }) => [videoId, views, previousRank]),
    [
      ['dodeka', 3, undefined],
      ['fyge', 2, undefined],
      ['roza', 1, undefined],
    ],
  );
});

test('a song with no video is listed once, and brings its plays when its video is added', async () => {
  const { hear, tallies, library } = radio([DODEKA]);
  ['Μητροπάνος - Ρόζα', 'Μητροπάνος - Ρόζα', 'MITROPANOS - ROZA', 'Γονίδης - Φύγε'].forEach(
    (title) => hear(title),
  );
  const today = athensDay(NOON);
  assert.deepEqual(missingSongs(library, tallies.week(today)), [
    { artist: 'Μητροπάνος', title: 'Ρόζα', plays: 3 },
    { artist: 'Γονίδης', title: 'Φύγε', plays: 1 },
  ]);
  const larger = new Library([DODEKA, ROZA]);
  await adoptTitles(larger, tallies);
  const [first] = rankChart(larger, tallies, { order: 'airplay', today });
  assert.deepEqual([first?.videoId, first?.plays], ['roza', 3]);
});

test('the tallies stay bounded: eight days, and a full day takes only songs with a video', () => {
  const plays = Array.from({ length: MAX_SONGS_A_DAY }, (_, n): [string, number] => [`${n}`, 1]);
  const tallies = new Tallies({
    days: { '2026-03-02': [], '2026-03-03': [], '2026-03-10': plays },
    airings: [],
  });
  assert.equal(tallies.hear('one', 'A - B', NOON, false), false);
  assert.equal(tallies.hear('one', 'C - D', NOON, true), true);
  assert.deepEqual(Object.keys(tallies.toJSON().days), ['2026-03-03', '2026-03-10']);
});
