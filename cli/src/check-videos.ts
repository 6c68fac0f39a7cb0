import type { Settings } from '@greek-radio/api/settings';
import { athensDay } from '@greek-radio/api/videos/chart/athens-days';
import { missingSongs } from '@greek-radio/api/videos/chart/missing-songs';
import { readTallies, tallyFile } from '@greek-radio/api/videos/chart/tally-file';
import { Library, songName } from '@greek-radio/api/videos/library/library';
import { libraryFile, readEntries } from '@greek-radio/api/videos/library/library-entry';
import { CHART_SIZE } from '@greek-radio/domain/models/video';

const MISSING_SONGS_SHOWN = 25;

type Print = (line: string) => void;

function describeLibrary({ videos }: Library, print: Print): void {
  const count = (field: 'file' | 'url' | 'embedUrl' | 'sample'): number =>
    videos.filter((video) => video[field]).length;
  print(
    `Usable videos: ${videos.length} ` +
      `(file: ${count('file')}, url: ${count('url')}, embedUrl: ${count('embedUrl')})`,
  );
  if (count('url') + count('embedUrl') > 0) print('Addresses are checked for form, not opened.');
  if (count('sample') > 0) print(`Marked as samples: ${count('sample')}`);
  if (videos.length < CHART_SIZE) print(`The chart shows fewer than ${CHART_SIZE} videos.`);
}

async function listMissingSongs(library: Library, dataDir: string, print: Print): Promise<void> {
  let week: Map<string, number>;
  try {
    week = (await readTallies(dataDir)).week(athensDay(Date.now()));
  } catch (error) {
    return print(`Cannot read the tallies ${tallyFile(dataDir)}: ${(error as Error).message}.`);
  }
  if (week.size === 0) return print(`No plays in the last 7 days in ${tallyFile(dataDir)}.`);
  const missing = missingSongs(library, week).slice(0, MISSING_SONGS_SHOWN);
  if (missing.length === 0) return print('Every song played in the last 7 days has a video.');
  print('Most played in the last 7 days, with no video yet:');
  for (const song of missing) print(`${String(song.plays).padStart(6)}  ${songName(song)}`);
}

/** Reads the library as the backend would, and changes nothing. Exits 1 if an entry is skipped. */
export async function runCheckVideos(
  { videoLibrary, dataDir }: Settings,
  { print }: { print: Print },
): Promise<number> {
  const problems: string[] = [];
  const library = new Library(await readEntries(videoLibrary, (line) => problems.push(line)));
  print(libraryFile(videoLibrary));
  describeLibrary(library, print);
  for (const problem of problems) print(problem);
  print('');
  await listMissingSongs(library, dataDir, print);
  return problems.length > 0 ? 1 : 0;
}
