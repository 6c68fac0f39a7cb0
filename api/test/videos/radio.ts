import { parseTrack } from '@greek-radio/domain/stream/track';
import { Airplay } from '../../src/videos/chart/airplay';
import { athensDay } from '../../src/videos/chart/athens-days';
import { rankChart } from '../../src/videos/chart/chart';
import { Tallies } from '../../src/videos/chart/tallies';
import { Library } from '../../src/videos/library/library';
import type { LibraryEntry } from '../../src/videos/library/library-entry';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const NOON = Date.parse('2026-03-10T10:00:00Z');

/** The chart, with the test in the watcher's place. */
export async function radio(videos: LibraryEntry[] = [], tallies = new Tallies()) {
  const airplay = await Airplay.open(tallies, await Library.index(videos));
  let stations = 0;
  /** On a station of its own, unless one is named. */
  const hear = (sent: string, at = NOON, stationId = `s${stations++}`): boolean =>
    airplay.hear(stationId, parseTrack(sent, { name: 'Stoxos FM' })!, at);
  async function chart(at = NOON, order: 'airplay' | 'views' = 'airplay') {
    await airplay.settle();
    return rankChart(airplay, { order, today: athensDay(at) });
  }
  /** The Songs view, a line a row. */
  const songs = async (at = NOON): Promise<string[]> =>
    (await chart(at)).songs.map(({ plays, artist, title }) => `${plays} ${artist}|${title}`);
  return { airplay, tallies, hear, chart, songs };
}
