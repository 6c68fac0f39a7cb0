import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Library } from '../../src/videos/library/library';
import { entry } from './library-folder';
import { DAY, MINUTE, NOON, radio } from './radio';

const ROZA = entry('roza', { artist: 'Δημήτρης Μητροπάνος', title: 'Ρόζα' });

/** Hears each title on a station of its own, in many orders, and expects the same rows. */
function inAnyOrder(titles: string[], rows: string[]): Promise<void> {
  const orders = fc.shuffledSubarray(titles, { minLength: titles.length });
  const givesRows = fc.asyncProperty(orders, async (order) => {
    const { hear, songs } = await radio();
    for (const title of order) hear(title);
    assert.deepEqual((await songs()).sort(), rows.toSorted());
  });
  return fc.assert(givesRows, { seed: 1, numRuns: 20, endOnFailure: true });
}

const ONE_SONG: Record<string, string[]> = {
  'Νίκος Βέρτης|Φύγε Τώρα': [
    'Νίκος Βέρτης - Φύγε Τώρα (Official Video)',
    'ΒΕΡΤΗΣ ΝΙΚΟΣ - ΦΥΓΕ ΤΩΡΑ',
    'Βέρτης Νίκος - Φύγε Τώρα',
    'VERTHS - FYGE TWRA [x7Q]',
    'Fige Tora - Nikos Vertis',
    'Φύγε Τώρα - Βέρτης',
    'N. Vertis – Fyge Tora | New Single',
    'ΒΕΡΤΗΣ ΦΥΓΕ ΤΩΡΑ',
    'Nikos Vertis - Best Of - 12 - Fyge Tora',
    'Vertis - 12 Fyge Tora *NEW*',
  ],
  'Ζαφείρης Μελάς|Πάλι': ['Πάλι - Ζαφείρης Μελάς', 'MELAS - PALI', 'ΜΕΛΑΣ Ζ. - ΠΑΛΙ'],
  'Έλενα Παπαρίζου|Φιέστα': ['Helena Paparizou - Fiesta', 'Φιέστα - Έλενα Παπαρίζου'],
  'Onirama|Μαρία Μου': ['Onirama - Μαρία Μου', 'ONIRAMA - MARIA MOU'],
  'Άννα Βίσση & Νίκος Καρβέλας|Βρε Κουτό': [
    'Άννα Βίσση & Νίκος Καρβέλας - Βρε Κουτό',
    'ANNA VISSI - VRE KOUTO',
    'NIKOS KARVELAS - VRE KOUTO',
    'Karvelas / Vissi - Vre Kouto',
  ],
  'Πυξ Λαξ|Φταις': ['PYX LAX - FTAIS', 'PYX LAX - FTAIS', 'Πυξ Λαξ - Φταις'],
  'Πάολα|Μοίρα': ['Πάολα - Μοίρα', 'Πάολα - Μοίρα', 'Πάολα feat. Νίκος Βέρτης - Μοίρα'],
  'Adele|Hello': ['Adele - Hello', 'Adele - Hello', 'Adele & Νίκος Βέρτης - Hello'],
  'Γιώργος Μαζωνάκης|Ώρες Μικρές': [
    'George Μαζωνάκης - Ώρες Μικρές',
    'George Μαζωνάκης - Ώρες Μικρές',
    'Γιώργος Μαζωνάκης - ΩΡΕΣ ΜΙΚΡΕΣ',
  ],
  'Νίκος Βέρτης|Αστέρι': [
    '6 Νίκος Βέρτης - Νίκος Βέρτης - Αστέρι',
    'VERTIS - VERTIS 2011 - ASTERI',
  ],
  'Prince|1999': ['Prince - 1999 - Live', 'Prince - 1999'],
  'Queen|Radio Ga Ga': ['Queen - Radio Ga Ga - Live', 'Queen - Radio Ga Ga', 'QUEEN - RADIO GAGA'],
};

for (const [shown, titles] of Object.entries(ONE_SONG)) {
  test(`${shown} is one row, in its best spelling`, () =>
    inAnyOrder(titles, [`${titles.length} ${shown}`]));
}

for (const pair of [
  ['Νίκος Βέρτης - Φύγε', 'Νίκος Βέρτης - Φύγε Τώρα'],
  ['Νίκος Βέρτης - Φιλί', 'Νίκος Βέρτης - Φίλοι'],
  ['Νίκος Βέρτης - Πότε', 'Νίκος Βέρτης - Ποτέ'],
  ['Νίκος Βέρτης - Γράμμα', 'Νίκος Βέρτης - Γράμμα (Part 2)'],
  ['Νίκος Βέρτης - 10 Μήνες', 'Νίκος Βέρτης - 12 Μήνες'],
  ['Νίκος Βέρτης - Συρτός (Χανιώτικος)', 'Νίκος Βέρτης - Συρτός (Σηλυβριανός)'],
  ['Νίκος Βέρτης - Φύγε', 'Νίκος Οικονομόπουλος - Φύγε'],
]) {
  test(`${pair.join(' and ')} are two rows`, () =>
    inAnyOrder(
      [...pair, ...pair],
      pair.map((title) => `2 ${title.replace(' - ', '|')}`),
    ));
}

test('two songs by one artist stay apart when stations put the title first', () =>
  inAnyOrder(
    ['Φύγε Τώρα - Νίκος Βέρτης', 'Τώρα - Νίκος Βέρτης', 'VERTIS - FYGE TORA', 'VERTIS - TORA'],
    ['2 Νίκος Βέρτης|Φύγε Τώρα', '2 Νίκος Βέρτης|Τώρα'],
  ));

test('a title that fits two songs does not join them', async () => {
  const { hear, songs } = await radio();
  const [father, son] = ['Αντώνης Βαρδής - Φεύγω', 'Γιάννης Βαρδής - Φεύγω'];
  for (const title of ['Βαρδής - Φεύγω', father, father, father, son, son]) hear(title);
  assert.deepEqual(await songs(), ['4 Αντώνης Βαρδής|Φεύγω', '2 Γιάννης Βαρδής|Φεύγω']);
});

test('a song needs two stations in the week, or a video', async () => {
  const { hear, songs } = await radio([ROZA]);
  hear('Βίσση - Δώδεκα', NOON - 7 * DAY, 'two');
  for (const at of [NOON - DAY, NOON]) hear('Βίσση - Δώδεκα', at, 'one');
  hear('MITROPANOS - ROZA', NOON, 'one');
  assert.deepEqual(await songs(), ['1 Δημήτρης Μητροπάνος|Ρόζα']);
  hear('VISSI - DODEKA', NOON, 'two');
  assert.equal((await songs())[0], '3 Βίσση|Δώδεκα');
});

test('what sister stations and advertisers send to many stations does not chart', async () => {
  const { hear, songs } = await radio();
  const junk = [
    'Sfera 102.2 - Μόνο επιτυχίες',
    'Δελτίο Ειδήσεων - 12:00',
    'Αγορά - Σποτ Πάσχα',
    'AGORA SPOT - PASXA',
    'DELTIO EIDHSEWN - TITLOI',
    'Καλέστε μας - 210 123 4567',
    'Web Radio - Η καλύτερη μουσική',
    'Μουσικό Πρόγραμμα - Non Stop',
    'Ώρα Ελλάδος - 12:00',
  ];
  for (const title of [...junk, ...junk]) hear(title);
  assert.deepEqual(await songs(), []);
});

test('an advert that is written like a song gives itself away by never lasting', async () => {
  const { hear, songs } = await radio();
  for (let hour = 0; hour < 10; hour++) {
    for (const station of ['one', 'two']) {
      ['Βίσση - Δώδεκα', 'Βίσση - Δώδεκα', 'Αγορά - Όλα Μισή Τιμή'].forEach((title, read) =>
        hear(title, NOON + (hour * 60 + read * 2) * MINUTE, station),
      );
    }
  }
  assert.deepEqual(await songs(), ['20 Βίσση|Δώδεκα']);
});

test('a row has its seven days, and the five stations that played it most', async () => {
  const { hear, chart } = await radio();
  for (const back of [7, 6, 2]) hear('Βίσση - Δώδεκα', NOON - back * DAY, 'keen');
  for (const station of 'abcde') hear('VISSI - DODEKA', NOON, station);
  const [row] = (await chart()).songs;
  assert.deepEqual(
    row?.days.map(({ day, plays }) => `${day.slice(5)}:${plays}`),
    ['03-04:1', '03-05:0', '03-06:0', '03-07:0', '03-08:1', '03-09:0', '03-10:5'],
  );
  assert.deepEqual(
    row.stations.map(({ stationId, plays }) => `${stationId}:${plays}`),
    ['keen:2', 'a:1', 'b:1', 'c:1', 'd:1'],
  );
});

test('a song keeps its id and plays through a better spelling, and a video that comes and goes', async () => {
  const { hear, chart, airplay } = await radio();
  const first = async () => {
    const [row] = (await chart()).songs;
    return [row?.songId, row?.artist, row?.plays, row?.videoId];
  };
  for (const title of ['MITROPANOS - ROZA', 'MITROPANOS - ROZA']) hear(title);
  const [id] = await first();
  hear('Μήτσος Μητροπάνος - Ρόζα');
  assert.deepEqual(await first(), [id, 'Μήτσος Μητροπάνος', 3, undefined]);

  const live = { ...ROZA, videoId: 'live', title: 'Roza (Live)' };
  await airplay.changeLibrary(await Library.index([live, ROZA]));
  assert.deepEqual(await first(), [id, ROZA.artist, 3, 'roza']);
  assert.equal((await chart()).videos[0]?.plays, 3);
  await airplay.changeLibrary(await Library.index([]));
  assert.deepEqual(await first(), [id, 'Μήτσος Μητροπάνος', 3, undefined]);
});
