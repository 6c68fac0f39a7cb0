import { stationMark } from '@/views/stations/station-mark';

test.each([
  ['ΣΚΑΪ 100.3', { letters: 'Σ', frequency: '100.3' }],
  ['Εν Λευκώ 87.7', { letters: 'ΕΛ', frequency: '87.7' }],
  ['Ράδιο Έβρος 97,1', { letters: 'Ε', frequency: '97,1' }],
  ['Η Φωνή της Ελλάδας', { letters: 'ΦΕ' }],
  ['Hit 88.9', { letters: 'HIT', frequency: '88.9' }],
  ['Absolute 90s', { letters: 'A9' }],
  ['Radio', { letters: 'R' }],
  ['🎵', { letters: '♪' }],
])('the tile of %s', (name, mark) => {
  expect(stationMark(name)).toEqual(mark);
});
