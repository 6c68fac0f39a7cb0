import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasEarnedPlace } from '@greek-radio/domain/models/video';
import { MAX_NEW_TITLES_A_STATION_DAY } from '../../src/videos/chart/tallies';
import { Library } from '../../src/videos/library/library';
import { entry } from './library-folder';
import { DAY, MINUTE, NOON, radio } from './radio';

const ROZA = entry('roza', { artist: 'Δημήτρης Μητροπάνος', title: 'Ρόζα', views: 1 });
const DODEKA = entry('dodeka', { artist: 'Άννα Βίσση', title: 'Δώδεκα', views: 3 });
const FYGE = entry('fyge', { artist: 'Σταμάτης Γονίδης', title: 'Φύγε', views: 2 });
const VIDEOS = [ROZA, DODEKA, FYGE];

test('videos with no plays follow the played ones by views, and have earned no place', async () => {
  const { hear, chart } = await radio(VIDEOS);
  hear('Μητροπάνος - Ρόζα');
  assert.deepEqual(
    (await chart()).videos.map((row) => [row.rank, row.videoId, row.plays, hasEarnedPlace(row)]),
    [
      [1, 'roza', 1, true],
      [2, 'dodeka', 0, false],
      [3, 'fyge', 0, false],
    ],
  );
});

test('every way that stations write a song counts for its video', async () => {
  const { hear, chart } = await radio(VIDEOS);
  const spellings = [
    'ΜΗΤΡΟΠΑΝΟΣ ΡΟΖΑ',
    'ΔΗΜΗΤΡΗΣ ΜΗΤΡΟΠΑΝΟΣ - ΡΟΖΑ',
    'Dimitris Mitropanos - Roza',
    'ΜΗΤΡΟΠΑΝΟΣ ΔΗΜΗΤΡΗΣ - ΡΟΖΑ',
    'Ρόζα - Μητροπάνος',
    'Μητροπάνος feat. Χορωδία - Ρόζα',
    'Now On Air: MITROPANOS - ROZA [a1R]',
  ];
  spellings.forEach((title) => hear(title));
  const [first] = (await chart()).videos;
  assert.deepEqual([first?.videoId, first?.plays], ['roza', spellings.length]);
});

test('another song by the artist adds nothing to a video, and a slogan is not even kept', async () => {
  const { hear, chart, tallies } = await radio(VIDEOS);
  hear('Δημήτρης Μητροπάνος - Σβήσε το φεγγάρι');
  hear('STOXOS FM 104.9 - ALL DAY MUSIC');
  assert.ok((await chart()).videos.every(({ plays }) => plays === 0));
  assert.deepEqual([...tallies.titles.keys()], ['Δημήτρης Μητροπάνος - Σβήσε το φεγγάρι']);
});

test('of two videos of a song, the closer spelling is found, and then the more viewed', async () => {
  const latin = entry('latin', { artist: 'Anna Vissi', title: 'Dodeka', views: 9 });
  const library = await Library.index([{ ...DODEKA, videoId: 'copy', views: 2 }, DODEKA, latin]);
  assert.equal(library.findSong('ΒΙΣΣΗ - ΔΩΔΕΚΑ'), DODEKA);
  assert.equal(library.findSong('VISSI - DODEKA'), latin);
});

test('a song counts once per station in any half hour, however it is spelt', async () => {
  const { hear } = await radio();
  const afterAnother = (title: string, minute: number): boolean => {
    hear('Γονίδης - Φύγε', NOON + (minute - 4) * MINUTE, 'one');
    return hear(title, NOON + minute * MINUTE, 'one');
  };
  assert.equal(afterAnother('Άννα Βίσση - Δώδεκα', 0), true);
  assert.equal(afterAnother('ANNA VISSI - DODEKA', 20), false);
  assert.equal(afterAnother('Άννα Βίσση - Δώδεκα', 31), true);
});

for (const [how, minutes, titles] of [
  ['is read seldom', 20, ['Άννα Βίσση - Δώδεκα']],
  ['takes turns with a slogan', 2, ['Άννα Βίσση - Δώδεκα', 'STOXOS FM 104.9 - ALL DAY MUSIC']],
] as const) {
  test(`a stuck title counts once, also if it ${how}`, async () => {
    const { hear, songs } = await radio(VIDEOS);
    for (let read = 0; read < 30; read++) {
      hear(titles[read % titles.length]!, NOON + read * minutes * MINUTE, 'one');
    }
    assert.deepEqual(await songs(), ['1 Άννα Βίσση|Δώδεκα']);
  });
}

test('movement is against yesterday, and a song with no plays then is new', async () => {
  const { hear, chart } = await radio(VIDEOS);
  for (const title of ['Βίσση - Δώδεκα', 'Βίσση - Δώδεκα', 'Γονίδης - Φύγε']) {
    hear(title, NOON - DAY);
  }
  for (const title of ['Γονίδης - Φύγε', 'Γονίδης - Φύγε', 'Μητροπάνος - Ρόζα']) hear(title);
  const { videos, songs } = await chart();
  for (const rows of [videos, songs]) {
    assert.deepEqual(
      rows.map(({ videoId, plays, previousRank }) => [videoId, plays, previousRank]),
      [
        ['fyge', 3, 2],
        ['dodeka', 2, 1],
        ['roza', 1, undefined],
      ],
    );
  }
});

test('a play lasts seven Athens days across the change to summer time, and leaves no arrow', async () => {
  const { hear, chart } = await radio(VIDEOS);
  hear('Βίσση - Δώδεκα', Date.parse('2026-03-24T22:30:00Z')); // 00:30 on the 25th in Athens
  assert.equal((await chart(Date.parse('2026-03-31T20:59:00Z'))).videos[0]?.plays, 1);
  const [expired] = (await chart(Date.parse('2026-03-31T21:00:00Z'))).videos;
  assert.deepEqual([expired?.plays, expired?.previousRank], [0, undefined]);
});

test('ranking by views ignores plays and shows no movement, in the Videos view only', async () => {
  const { hear, chart } = await radio(VIDEOS);
  hear('Μητροπάνος - Ρόζα', NOON - DAY);
  const { videos, songs } = await chart(NOON, 'views');
  assert.deepEqual(
    videos.map(({ videoId, views, previousRank }) => [videoId, views, previousRank]),
    [
      ['dodeka', 3, undefined],
      ['fyge', 2, undefined],
      ['roza', 1, undefined],
    ],
  );
  assert.equal(songs[0]?.videoId, 'roza');
});

test('both views say since when they count, until a whole week has been counted', async () => {
  const { hear, chart } = await radio(VIDEOS);
  for (let day = 0; day <= 7; day++) {
    hear('Βίσση - Δώδεκα', NOON + day * DAY);
    const { videos, songs } = await chart(NOON + day * DAY);
    const since = day < 7 ? new Date(NOON).toISOString() : undefined;
    assert.deepEqual([videos[2]?.countedSince, songs[0]?.countedSince], [since, since]);
  }
});

for (const days of [1, 2, 9, 400, -3, -400]) {
  test(`plays counted while the clock is ${days} days out cost none of the week's`, async () => {
    const { hear, chart } = await radio(VIDEOS);
    for (let back = 7; back >= 0; back--) hear('Βίσση - Δώδεκα', NOON - back * DAY);
    hear('Γονίδης - Φύγε', NOON + days * DAY, 'one');
    await chart(NOON + days * DAY);

    assert.equal(hear('Γονίδης - Φύγε', NOON, 'one'), true);
    const [first] = (await chart()).videos;
    assert.deepEqual([first?.plays, first?.countedSince], [7, undefined]);
  });
}

test('old days and their titles are forgotten, also on a server that runs now and then', async () => {
  for (const [every, kept] of [
    [1, 9],
    [3, 30],
  ] as const) {
    const { hear, chart, tallies } = await radio();
    for (let run = 0; run < 40; run++) {
      hear(`Βίσση - Τραγούδι ${run}`, NOON + run * every * DAY);
      await chart();
    }
    assert.deepEqual([tallies.days.size, tallies.titles.size], [kept, kept]);
  }
});

test('a station that sends endless new titles crowds out no other, and no video', async () => {
  const { hear } = await radio(VIDEOS);
  for (let n = 0; n < MAX_NEW_TITLES_A_STATION_DAY; n++) hear(`Ώρα ${n}`, NOON, 'clock');
  assert.equal(hear('Βέρτης - Αστέρι', NOON, 'clock'), false);
  assert.equal(hear('Βίσση - Δώδεκα', NOON, 'clock'), true);
  assert.equal(hear('Βέρτης - Αστέρι', NOON, 'other'), true);
  assert.equal(hear('Βέρτης - Φύγε', NOON + DAY, 'clock'), true);
});
