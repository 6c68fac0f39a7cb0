import type { Track } from '@greek-radio/domain/models/now-playing';
import { CHART_SIZE, type ChartSong } from '@greek-radio/domain/models/video';
import { parseTrack } from '@greek-radio/domain/stream/track';
import type { Airplay } from '../../../src/videos/chart/airplay';
import { daysBefore, startOfDay } from '../../../src/videos/chart/athens-days';
import { rankChart } from '../../../src/videos/chart/chart';
import { radio } from '../radio';
import { Dice } from './dice';
import { fullName, madeUpPerson, madeUpSongs, phrase, type MadeUpSong } from './made-up-songs';
import { houseStyle } from './spellings';

const STATIONS = 30;
const SONGS = 2000;
const SECOND = 1000;
const HOUR = 3600 * SECOND;
const READ_EVERY = 110 * SECOND;

interface Read {
  stationId: string;
  track: Track;
  at: number;
}

interface SimulatedWeek {
  songs: MadeUpSong[];
  /** What a watcher would hear, in order. */
  reads: Read[];
  /** What was really played. */
  plays: Map<MadeUpSong, number>;
  songByTitle: Map<string, MadeUpSong>;
}

interface CountedWeek extends SimulatedWeek {
  airplay: Airplay;
  /** The Songs view. */
  rows: ChartSong[];
}

/**
 * Thirty stations around the clock. Between songs they send slogans, programme names and national
 * adverts, which are written just as songs are.
 */
function simulateWeek(seed: number, lastDay: string): SimulatedWeek {
  const dice = new Dice(seed);
  const songs = madeUpSongs(dice, SONGS);
  const week: SimulatedWeek = { songs, reads: [], plays: new Map(), songByTitle: new Map() };
  const adverts = Array.from({ length: 12 }, (_, n) => `Market${n} - ${phrase(dice, 3)}`);
  const [start, end] = [startOfDay(daysBefore(lastDay, 6)), startOfDay(daysBefore(lastDay, -1))];

  for (let place = 0; place < STATIONS; place++) {
    const stationId = `station-${place}`;
    const name = `${phrase(dice, 1)} ${88 + (place % 20)}.${place % 10}`;
    const fillers = [
      name,
      `${name} - ${phrase(dice, 3)}`,
      `${phrase(dice, 2)} - ${phrase(dice, 3)}`,
      'ΔΙΑΦΗΜΙΣΕΙΣ - ΕΠΙΣΤΡΕΦΟΥΜΕ',
      'Unknown - Track 01',
    ];
    const programme = `${fullName(madeUpPerson(dice))} - Πρωινή ${phrase(dice, 2)}`;
    const write = houseStyle(dice);
    const files = new Map<MadeUpSong, { sent: string; playedAt: number }>();
    let now = start;
    let nextRead = start + dice.between(0, READ_EVERY);

    const send = (sent: string, seconds: number, song?: MadeUpSong): void => {
      now += seconds * SECOND;
      if (nextRead >= Math.min(now, end)) return;
      const track = parseTrack(sent, { name });
      if (song) week.plays.set(song, (week.plays.get(song) ?? 0) + 1);
      if (song && track) week.songByTitle.set(track.rawTitle, song);
      for (; nextRead < Math.min(now, end); nextRead += READ_EVERY) {
        if (track) week.reads.push({ stationId, track, at: nextRead });
      }
    };

    while (now < end) {
      const song = songs[Math.floor(dice.roll() ** 2.5 * SONGS)]!;
      const file = files.get(song) ?? { sent: write(song), playedAt: -Infinity };
      if (now - file.playedAt < HOUR) continue;
      files.set(song, { ...file, playedAt: now });
      send(file.sent, dice.between(150, 280), song);
      if (dice.chance(0.3)) send(dice.pick(fillers), dice.between(10, 200));
      while (dice.chance(0.4)) send(dice.pick(adverts), dice.between(15, 45));
      if (dice.chance(0.02)) send(programme, 600);
    }
  }
  week.reads.sort((a, b) => a.at - b.at);
  return week;
}

/** A simulated week, heard by a backend with no library. */
export async function countWeek(seed: number, lastDay: string): Promise<CountedWeek> {
  const week = simulateWeek(seed, lastDay);
  const { airplay } = await radio();
  for (const { stationId, track, at } of week.reads) airplay.hear(stationId, track, at);
  await airplay.settle();
  const { songs: rows } = await rankChart(airplay, { order: 'airplay', today: lastDay });
  return { ...week, airplay, rows };
}

/** How many of the 50 rows are right in each way. Songs with equal plays may stand in either order. */
export function scoreChart({ airplay, rows, ...week }: CountedWeek) {
  const truePlays = [...week.plays.values()].sort((a, b) => b - a);
  const seen = new Set<MadeUpSong>();
  const score = { songs: 0, order: 0, plays: 0, names: 0, junk: 0 };
  for (const row of rows) {
    const [first] = airplay.songs.all.find(({ id }) => id === row.songId)!.titles;
    const song = week.songByTitle.get(first!.text);
    if (!song) score.junk += 1;
    if (!song || seen.has(song)) continue;
    seen.add(song);
    const plays = week.plays.get(song)!;
    if (plays >= truePlays[CHART_SIZE - 1]!) score.songs += 1;
    if (plays === truePlays[row.rank - 1]) score.order += 1;
    if (plays === row.plays) score.plays += 1;
    if (row.title.toUpperCase() === song.title.toUpperCase()) score.names += 1;
  }
  return score;
}
