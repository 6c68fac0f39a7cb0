import { crc32 } from 'node:zlib';

export interface DemoSong {
  artist: string;
  title: string;
}

const TITLES_PER_ROTATION = 90;

const plain = ({ artist, title }: DemoSong): string => `${artist} - ${title}`;
const capitals = (song: DemoSong): string =>
  plain(song).normalize('NFD').replaceAll('\u0301', '').normalize('NFC').toUpperCase();

/** The ways in which playout systems write one song. */
const SPELLINGS: ((song: DemoSong) => string)[] = [
  plain,
  capitals,
  plain,
  (song) => `Now On Air: ${plain(song)}`,
  plain,
  (song) => `${plain(song)} [a1R]`,
];

/**
 * A station's playlist, the same on every run. Songs early in the list come up more often, which
 * gives the chart an order. `place` is the station's position in the line-up.
 */
export function demoRotation(
  songs: readonly DemoSong[],
  place: number,
): { titles: string[]; secondsPerTitle: number } {
  const spell = SPELLINGS[place % SPELLINGS.length] ?? plain;
  const titles: string[] = [];
  for (let turn = 0; turn < TITLES_PER_ROTATION; turn++) {
    const song = songs[Math.floor(chance(place, turn) ** 2 * songs.length)];
    if (song && spell(song) !== titles.at(-1)) titles.push(spell(song));
  }
  return { titles, secondsPerTitle: 20 + ((place * 8) % 21) };
}

/** Looks random in [0, 1), but depends only on its arguments. */
function chance(place: number, turn: number): number {
  return crc32(String(crc32(`${place}/${turn}`))) / 2 ** 32;
}
