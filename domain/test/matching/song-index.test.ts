import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SongIndex } from '../../src/matching/song-index';

/** Each song, and titles that stations might send for it. */
const HEARD_AS: Record<string, string[]> = {
  'Νίκος Βέρτης|Φύγε': [
    'Νίκος Βέρτης - Φύγε',
    'ΝΙΚΟΣ ΒΕΡΤΗΣ - ΦΥΓΕ',
    'NIKOS BERTHS - FYGE [x7Q]',
    'Vertis Nikos - Fige',
    'ΒΕΡΤΗΣ - ΦΥΓΕ',
    'Ν. Βέρτης - Φύγε',
    'Φύγε - Νίκος Βέρτης',
    'Φύγε (Live) - Βέρτης',
    'Now On Air: Νίκος Βέρτης - Φύγε',
    'Wave Radio - Now On Air:Vertis - Fyge',
    'AKOYTE:VERTHS NIKOS - FYGE',
    'Νίκος Βέρτης – Φύγε - Official Lyric Video [2ab]',
    'Νίκος Βέρτης - Φύγε Official Music Video 2019',
    'Νίκος Βέρτης - Φύγε (Official Video',
    'Νίκος Βέρτης - Φύγε - Live στο Λυκαβηττό',
    'Νίκος Βέρτης - Φύγε | Wave FM 99.9',
    'Νίκος Βέρτης - Φύγε -',
    'Νίκος Βέρτης feat. Άλλος Ένας - Φύγε',
    'Άλλος Ένας & Νίκος Βέρτης - Φύγε',
    'Νίκος Βέρτης - Φύγε feat. Άλλος Ένας',
    'Νίκος Βέρτης - 02.Φύγε',
    'Νίκος Βέρτης - 05 Φύγε',
    '07 - Νίκος Βέρτης - Φύγε',
    '07. Βέρτης - Φύγε',
    'Φύγε - Νίκος Βέρτης - 2013',
    'Nikos Vertis 2013 - Nikos Vertis 2013 - 12 - Fyge',
    'Unknown - ΒΕΡΤΗΣ ΦΥΓΕ [fMx]',
    'Nikos_Vertis-Fyge.mp3',
    'Νίκος Βέρτης «Φύγε»',
    'VERTIS~Fyge~~2013~Radio X',
    'Νίκος Βέρτης - Φύγε 🎵',
    'Φύγε by Νίκος Βέρτης',
    'Νίκος Βέρτης - Φύγε ΝΕΟ',
    'VERTIS - FYGE NEW!!!',
    'Νίκος Βέρτης - Φύγε 03:45',
    'Νίκος Βέρτης - Φύγε @ Wave',
    'Νίκος Βέρτης - Φύγε - Live @ Λυκαβηττός',
    'Νίκος Βέρτης - Φύγε - DJ Kappa Mashup',
  ],
  'Νίκος Βέρτης|Φύγε Τώρα': ['Vertis - Fyge Twra', 'Βέρτης - Φύγε (Τώρα)'],
  'Σταμάτης Γονίδης|Φύγε': ['GONIDHS - FYGE'],
  "Στέλιος Ρόκκος|Σ' Αγαπώ": ['Rokos - Sagapo', 'ΡΟΚΚΟΣ - Σ ΑΓΑΠΩ', 'Ρόκκος - Σ΄αγαπώ'],
  'Χάρις Αλεξίου & Νίκος Πορτοκάλογλου|Η Αγάπη': [
    'Αλεξιου Πορτοκαλογλου - H AGAPH',
    'Portokaloglou - I Agapi',
  ],
  "Simple Minds|Don't You (Forget About Me)": [
    'SIMPLE MINDS - DONT YOU',
    "Playing: Simple Minds - Don't You Forget About Me",
  ],
  'The Cure|Live': ['Cure - Live', 'The Cure - Live - Remastered 2010'],
  'AC/DC|Intro - Part Two': ['ACDC - Intro - Part Two', 'AC/DC - Intro (Part Two)'],
  'Τρία Αδέρφια|12 Μήνες': ['TRIA ADERFIA - 12 MHNES', 'Τρία Αδέρφια - 03. 12 Μήνες'],
  'Έλενα Παπαρίζου|Φιέστα': ['Helena Paparizou - Fiesta', 'H. Paparizou - Fiesta'],
  'Γιώργος Μαζωνάκης|Ώρες Μικρές': [
    'George Mazonakis - Ores Mikres',
    'MAZONAKIS GEORGIOS - WRES MIKRES',
  ],
  'Κωνσταντίνος Αργυρός|Ελπίδα': ['ΚΩΝ/ΝΟΣ ΑΡΓΥΡΟΣ - ΕΛΠΙΔΑ', 'Kostas Argiros - Elpida'],
  'Ρέμος|Έλα': ['Αντώνης Ρέμος - Έλα', 'REMOS ANTONIS - ELA'],
  'Μαρινέλλα|Ρόζα (Official Video)': ['Marinela - Roza', 'MAPINEΛΛA - POZA'],
};

const NEVER = [
  // Another song by the same artist
  'Νίκος Βέρτης - Αστέρι',
  'Νίκος Βέρτης - Φύγε Μακριά',
  'Νίκος Βέρτης - Μη Φύγε',
  'Νίκος Βέρτης - Φύγετε',
  'Νίκος Βέρτης - Φύγ',
  'Νίκος Βέρτης - Τώρα',
  'Νίκος Βέρτης - Φύγε 2',
  'Νίκος Βέρτης - Φύγε Νέο',
  'ΒΕΡΤΗΣ - ΦΥΓΕ ΝΕΟ',
  'MARINELLA - POZA',
  'Νίκος Βέρτης - Φύγε - 03 - Αστέρι',
  'Νίκος Βέρτης - Αστέρι (Φύγε)',
  'Φύγε - Νίκος Βέρτης - Αστέρι',
  'ΒΕΡΤΗΣ ΦΥΓΕ ΜΑΚΡΙΑ',
  'Νίκος Βέρτης - LIVE',
  'Τρία Αδέρφια - Μήνες',
  'Τρία Αδέρφια - 10 Μήνες',
  'AC/DC - Intro',
  // The same title by another artist
  'Άννα Βίσση - Φύγε',
  'Νίκος Οικονομόπουλος - Φύγε',
  'Γιώργος Βέρτης - Φύγε',
  'Νίκος - Φύγε',
  'George Vertis - Fyge',
  'Helena - Fiesta',
  'Βερτόπουλος - Φύγε',
  'Άννα Βίσση - Φύγε (Νίκος Βέρτης cover)',
  'Άννα Βίσση - Βέρτης Φύγε',
  'Unknown - Φύγε',
  // Slogans and scraps
  'Φύγε',
  'Νίκος Βέρτης',
  'Νίκος Βέρτης -',
  'Wave FM 99.9 - Φύγε',
  'Wave Radio - Ο Νίκος Βέρτης και το Φύγε μόνο εδώ',
  'ΑΚΟΥΣΤΕ ΖΩΝΤΑΝΑ',
  ' - ',
  '',
];

const songs = Object.keys(HEARD_AS).map((id) => {
  const [artist = '', title = ''] = id.split('|');
  return { id, artist, title };
});
const index = new SongIndex(songs);

for (const [id, titles] of Object.entries(HEARD_AS)) {
  test(`finds ${id} however it is sent`, () => {
    assert.deepEqual(
      titles.filter((title) => index.find(title)?.id !== id),
      [],
    );
  });
}

test('another song, another artist or a slogan is never a match', () => {
  assert.deepEqual(
    NEVER.filter((title) => index.find(title)),
    [],
  );
});

test('a song is found before its other versions, then the earliest', () => {
  const versions = ['Ρόζα (Live)', 'Ρόζα', 'Ρόζα'].map((title) => ({ artist: 'Άννα', title }));
  assert.equal(new SongIndex(versions).find('Anna - Roza'), versions[1]);
  assert.equal(new SongIndex(versions).find('Anna - Roza (Live)'), versions[0]);
});

test('garbage and huge titles match nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (title) => !index.find(title)),
    { seed: 1 },
  );
  for (const piece of ['(', 'a - ', 'live ', 'a & ']) {
    assert.equal(index.find(piece.repeat(100_000)), undefined);
  }
});
