import type { ChartSong } from '@greek-radio/domain/models/video';
import type { Library } from '../library/library';
import { Airplay } from './airplay';
import { athensDay } from './athens-days';
import { rankChart } from './chart';
import { readTallies } from './tally-file';

/** The Songs view's rows that have no video. It only reads, so a server may be running. */
export async function readChartGaps(
  library: Library,
  dataDir: string,
): Promise<{ charted: number; gaps: ChartSong[] }> {
  const airplay = await Airplay.open(await readTallies(dataDir), library);
  const { songs } = await rankChart(airplay, { order: 'airplay', today: athensDay(Date.now()) });
  return { charted: songs.length, gaps: songs.filter(({ videoId }) => videoId === undefined) };
}
