import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ArtistIndex } from '../../src/matching/artist-index';

const index = new ArtistIndex<{ artist: string; title: string }>();
for (const [artist, title] of [
  ['Έλενα Παπαρίζου', 'solo'],
  ['Σάκης Ρουβάς & Helena Paparizou', 'duet'],
  ['ΡΟΥΒΑΣ ΣΑΚΗΣ', 'partner'],
  ['Onirama', 'guest (feat. Έλενα Παπαρίζου)'],
  ['Έλενα Τσαγκρινού', 'same given name'],
  ['Αντώνης Βαρδής', 'father'],
  ['Pink Floyd', 'band'],
] as const) {
  index.add({ artist, title });
}
const titlesBy = (artist: string, limit = 10): string[] =>
  index.find(artist, limit).map(({ title }) => title.split(' (')[0]!);

test("an artist's songs include duets and guest parts, in the order given", () => {
  for (const artist of ['Έλενα Παπαρίζου', 'HELENA PAPARIZOU', 'Παπαρίζου']) {
    assert.deepEqual(titlesBy(artist), ['solo', 'duet', 'guest']);
  }
});

test("a duet leads to each partner's songs, up to the limit", () => {
  assert.deepEqual(titlesBy('Sakis Rouvas feat. Έλενα Παπαρίζου', 3), ['solo', 'duet', 'partner']);
});

test('a shared given name, surname or first word is another artist', () => {
  for (const artist of ['Έλενα', 'Γιάννης Βαρδής', 'Pink', '', '&']) {
    assert.deepEqual(titlesBy(artist), [], artist);
  }
});
