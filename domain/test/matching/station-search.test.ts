import assert from 'node:assert/strict';
import { test } from 'node:test';
import greekStations from '../../../data/greek-stations.json';
import worldStations from '../../../data/world-stations.json';
import { StationSearch } from '../../src/matching/station-search';
import type { Station } from '../../src/models/station';
import others from '../cases/station-queries-more.json';
import wellKnown from '../cases/station-queries.json';

const catalogue = greekStations as Station[];
// The world's come first here, so that the list's order can't pass for a ranking.
const stations = new StationSearch([...(worldStations as Station[]), ...[...catalogue].reverse()]);
const ids = (query: string) => stations.search(query).map(({ id }) => id);
const names = (query: string) => stations.search(query).map(({ name }) => name);

const missesOf = ({ queries }: { queries: Record<string, string[]> }) =>
  Object.entries(queries).flatMap(([id, typed]) =>
    typed.filter((query) => !ids(query).slice(0, 5).includes(id)),
  );

test('each labelled query has its station among the first five', () => {
  assert.deepEqual(missesOf(wellKnown), []);
  assert.deepEqual(missesOf(others), []);
});

test('every station is found by its name, also joined up or with a word for radio', () => {
  const missed = catalogue.flatMap(({ id, name }) =>
    [
      name,
      `${name} FM`,
      `ραδιόφωνο ${name}`,
      name.replace(/(?<=[a-z]{3}) (?=[a-z]{2}|\d\d)|(?<=[ά-ώ]{3}) (?=[ά-ώ]{2}|\d\d)/i, ''),
    ].filter((query) => !ids(query).slice(0, 5).includes(id)),
  );
  assert.deepEqual(missed, []);
});

test('a word for radio never prevents a match, even half typed', () => {
  for (const word of ['f', 'fm', 'φμ', 'εφ εμ', 'rad', 'radio', 'ράδιο', 'ραδιόφ', 'radiofwno']) {
    assert.deepEqual(ids(`μελωδια ${word}`).sort(), ids('μελωδια').sort(), word);
  }
});

test('a Latin word for radio may be glued to a Greek name', () => {
  assert.equal(names('χανιαfm')[0], 'Ράδιο Χανιά 99.6');
  assert.equal(names('radioικαρια')[0], 'Ράδιο Ικαρία 87.6');
});

test('a word for radio helps the stations that have it', () => {
  assert.deepEqual(names('super fm').slice(0, 3).sort(), [
    'Super FM 101',
    'Super FM 104.8',
    'Super Sport FM 104',
  ]);
  assert.equal(names('metro radio')[0], 'Metro Radio 89.2');
  assert.equal(names('live radio')[0], 'Live FM 89.6');
});

test('ranked stations lead, and the world’s follow all the Greek and Cypriot ones', () => {
  for (const query of ['μελωδια fm', 'kiss fm', 'love fm', 'cosmos', 'ειδήσεις']) {
    const found = stations.search(query);
    const sources = found.map(({ source }) => source);
    assert.ok(found[0]?.rank, query);
    assert.deepEqual(sources, [...sources].sort(), query);
  }
});

test('a town or a style finds the same stations in any of its forms', () => {
  for (const forms of [
    ['λαϊκά', 'λαϊκό', 'laiko', 'λαϊκή μουσική', 'λαικα τραγουδια'],
    ['έντεχνα', 'έντεχνο', 'entexno'],
    ['ρεμπέτικα', 'ρεμπέτικο', 'rempetika'],
    ['κρητικά', 'κρητικό', 'kritika', 'cretan'],
    ['ποντιακά', 'ποντιακό', 'pontiaka'],
    ['Ιωάννινα', 'Γιάννενα', 'Ιωαννίνων', 'giannena'],
    ['Θεσσαλονίκη', 'Σαλονίκη', 'Θεσσαλονίκης', 'Θεσ/νίκη', '8essalonikhs'],
    ['Τρίπολη', 'Τρίπολης', 'Τριπόλεως', 'tripolews'],
    ['Ηράκλειο', 'Ηρακλείου', 'irakliou'],
  ]) {
    const [first, ...rest] = forms.map((form) => ids(form).sort());
    assert.ok(first && first.length > 2, forms[0]);
    rest.forEach((found, index) => assert.deepEqual(found, first, forms[index + 1]));
  }
});

test('a frequency narrows a name, and one that is not listed is passed over', () => {
  assert.deepEqual(names('sfera 96,6'), ['Sfera 96.6']);
  assert.equal(names('σκαι 92.6')[0], 'ΣΚΑΪ 100.3');
});

test('an artist, punctuation or a flood of words finds no station', () => {
  for (const query of ['Πάριος', 'Ρέμος', 'song b', '', ' ?! ', 'tralala '.repeat(10_000)]) {
    assert.deepEqual(ids(query), [], query.slice(0, 20));
  }
});

test('a query names a station by the head of its name, a phrase of it, or its frequency', () => {
  const naming = [
    'σκαι',
    'skai fm',
    'realfm',
    '102,2',
    'kiss Βόλος',
    'δεύτερο πρόγραμμα',
    'enlefko',
  ];
  assert.deepEqual(
    naming.filter((query) => !stations.namesStation(query)),
    [],
  );
  const notNaming = ['Βέρτης', 'αγάπη', 'αγάπης', 'Έλλη', 'love me', 'Το κύμα', 'Γιάννενα', ''];
  assert.deepEqual(
    notNaming.filter((query) => stations.namesStation(query)),
    [],
  );
});

test('the index is built in slices, and a search finishes what is left', () => {
  const sliced = new StationSearch(catalogue);
  assert.equal(sliced.build(100), false);
  assert.equal(sliced.search('zenith')[0]?.name, 'Zenith FM 96.4');
  assert.equal(sliced.build(0), true);
});

test('Home has laika, and the diaspora is found by town and country', () => {
  assert.ok(stations.search('λαϊκά')[0]?.rank);
  assert.ok(ids('Λονδίνο').includes('london-greek-radio-103-3'));
  assert.ok(ids('ομογένεια Αυστραλίας').includes('3xy-radio-hellas'));
});
