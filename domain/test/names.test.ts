import assert from 'node:assert/strict';
import { test } from 'node:test';
import greekStations from '../../data/greek-stations.json';
import worldStations from '../../data/world-stations.json';
import { countryName, genreName, placeName } from '../src/names';

const stations: { country: string; genres: string[]; city?: string; region?: string }[] = [
  ...greekStations,
  ...worldStations,
];

test('every bundled town and region has a Greek name, and is found again by it', () => {
  for (const place of new Set(stations.flatMap(({ city, region }) => [city, region]))) {
    if (!place) continue;
    const greek = placeName(place, 'el');
    assert.match(greek, /^[\p{Script=Greek} ]+$/u);
    assert.equal(placeName(greek, 'en'), place);
  }
});

test('every bundled genre has a Greek name', () => {
  for (const id of new Set(stations.flatMap(({ genres }) => genres))) {
    assert.match(genreName(id, 'el'), /\p{Script=Greek}/u);
  }
});

test('every bundled country has a Greek name', () => {
  for (const code of new Set(stations.map(({ country }) => country))) {
    assert.match(countryName(code, 'el'), /\p{Script=Greek}/u);
  }
});

test('names are translated, not transliterated', () => {
  assert.equal(placeName('Κέρκυρα', 'en'), 'Corfu');
  assert.equal(genreName('news', 'el'), 'Ειδήσεις');
});

test('an unknown name stays as it is', () => {
  assert.equal(placeName('Atlantis', 'el'), 'Atlantis');
  assert.equal(genreName('constructor', 'en'), 'constructor');
});
