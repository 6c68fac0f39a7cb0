import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areNumbered, readClipName } from '../../src/videos/import/clip-name';

const lines = (text: string) => text.trim().split(/\n */);
const ROZA = { artist: 'Δημήτρης Μητροπάνος', title: 'Ρόζα μου' };

test('a song is read from a name as people and their programs write it', () => {
  const forms = lines(`
    A - T.MP4
    A – T.mov
    A—T.webm
    A − T.m4v
    A ‐ T.mp4
    A -- T.mp4
    A- T.mp4
    A -T.mp4
    A\u00a0-  T .mp4
    A ~ T.mp4
    A ｜ T.mp4
    A «T».mp4
    A - ＂T＂.mp4
    01 - A - T.mp4
    12 - A - T.mp4
    12. A - T.mp4
    7) A - T.mp4
    007 A - T.mp4
    [12] A - T.mp4
    1-05 A - T.mp4
    A - 03 - T.mp4
    A - T (Official Video).mp4
    A - T (Official Music Video HD) [4K].mp4
    A - T [1080p, 60fps].mp4
    A - T (ΕΠΙΣΗΜΟ ΒΙΝΤΕΟ ΚΛΙΠ 2019).mp4
    A - T (με στίχους).mp4
    [4K] A - T.mp4
    [HD] 03. A - T.mp4
    A - T - Official Video Clip.mp4
    A - T Official Lyric Video HQ.mp4
    A - T | Official Video | Label Music.mp4
    A - T _ Official Video Clip.mp4
    A - T (Official Video) [a1B_c-D2e3F].webm
    A - T (1).mp4
    A - T - Copy (2).mp4
    A - T copy 2.mp4
    A - T.mkv.mp4
  `).map((form) => form.replace(/\bA\b/, ROZA.artist).replace(/\bT\b/, ROZA.title));
  const plain = `${ROZA.artist} - ${ROZA.title}.mp4`;
  const names = [
    ...forms.flatMap((form) => [form, form.normalize('NFD'), form.replaceAll(' ', '_')]),
    ...['.', '+', '%20'].map((space) => plain.replaceAll(' ', space)),
  ];
  for (const name of names) assert.deepEqual(readClipName(name), ROZA, name);
});

test('real names come through whole', () => {
  for (const name of lines(`
    50 Cent - In Da Club
    48 Ώρες - Ποτέ
    2Pac - Changes
    Jay-Z - 99 Problems
    Blink-182 - I Miss You
    Prince - 1999
    Taylor Swift - 22
    Madonna - Music
    Άγνωστοι - Είναι επίσημο
    India.Arie - Video
    Charli XCX - Official
    The Buggles - Video Killed the Radio Star
    Rihanna - Don't Stop the Music
    Elton John - Your Song
    R.E.M. - Losing My Religion
    The Rolling Stones - (I Can't Get No) Satisfaction
    Άννα Βίσση - 12
    Άννα Βίσση - Δώδεκα (Live)
    Άννα Βίσση - Δώδεκα [Orchestrale]
    Παραδοσιακό - Γιαλό-γιαλό
    Stavento feat. Ήβη Αδάμου - Σαν έρθει η μέρα (Club Remix)
    Νότης Σφακιανάκης - Πες το «ναι»
  `)) {
    const [artist, title] = name.split(' - ');
    for (const file of [`${name}.mp4`, `14 - ${name}.mp4`, `04. ${name} (Official Video).mp4`]) {
      assert.deepEqual(readClipName(file), { artist, title }, file);
    }
  }
  assert.equal(readClipName('Άννα Βίσση - Δώδεκα - Live.mp4')?.title, 'Δώδεκα (Live)');
});

test('a name that does not plainly hold both is not guessed at', () => {
  for (const name of lines(`
    Ρόζα.mp4
    Σάλα-σάλα.mp4
    Μητροπάνος_Ρόζα.mp4
    03 - Ρόζα.mp4
    12 - Ρόζα.mp4
    Ρόζα - Official Video.mp4
    Ρόζα - Copy.mp4
    Ρόζα - Lyrics.mp4
    Ρόζα | HD.mp4
    Μητροπάνος - .mp4
    Μητροπάνος - Στου αιώνα την παράγκα - Ρόζα.mp4
    VID-20240501-WA0001.mp4
    2024-05-01 - 12.30.11.mov
  `)) {
    assert.equal(readClipName(name), undefined, name);
  }
});

test('a bare number is a track number only in a numbered folder', () => {
  const album = ['9 Άννα Βίσση - Δώδεκα.mp4', '10 50 Cent - Candy Shop.mp4', '11_U2_-_One.mp4'];
  assert.ok(areNumbered(album));
  assert.deepEqual(
    album.map((name) => readClipName(name, true)?.artist),
    ['Άννα Βίσση', '50 Cent', 'U2'],
  );
  assert.ok(!areNumbered(['A', 'B', 'C', 'D'].map((title) => `50 Cent - ${title}.mp4`)));
});
