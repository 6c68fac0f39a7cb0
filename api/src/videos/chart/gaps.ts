import { CHART_SIZE, type ChartSong } from '@greek-radio/domain/models/video';
import { OperatorError } from '../../operator-error';
import type { Library } from '../library/library';
import { athensDay } from './athens-days';
import { missingSongs } from './missing-songs';
import { readTallies, tallyFile } from './tally-file';

/** The most played songs that have no video. It only reads, so a server may be running. */
export async function readChartGaps(
  library: Library,
  dataDir: string,
): Promise<{ charted: number; gaps: Pick<ChartSong, 'rank' | 'plays' | 'artist' | 'title'>[] }> {
  const tallies = await readTallies(dataDir).catch(({ message }: Error) => {
    throw new OperatorError(`Cannot read the tallies ${tallyFile(dataDir)}: ${message}.`);
  });
  const week = tallies.week(athensDay(Date.now()));
  const missing = missingSongs(library, week).slice(0, CHART_SIZE);
  return { charted: week.size, gaps: missing.map((song, index) => ({ ...song, rank: index + 1 })) };
}
