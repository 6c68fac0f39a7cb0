import type { Settings } from '@greek-radio/api/settings';
import { readChartGaps } from '@greek-radio/api/videos/chart/gaps';
import { Library, songName } from '@greek-radio/api/videos/library/library';
import { libraryFile, readEntries } from '@greek-radio/api/videos/library/library-entry';
import { CHART_SIZE } from '@greek-radio/domain/models/video';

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

async function listGaps(library: Library, dataDir: string, print: Print): Promise<void> {
  const { charted, gaps } = await readChartGaps(library, dataDir);
  if (charted === 0) return print(`No song has charted in the last 7 days, going by ${dataDir}.`);
  if (gaps.length === 0) return print('Every song in the chart has a video.');
  print(`Of the ${charted} songs in the chart, these have no video yet:`);
  print('Rank  Plays');
  for (const song of gaps) {
    print(`${String(song.rank).padStart(4)} ${String(song.plays).padStart(6)}  ${songName(song)}`);
  }
}

/** Reads the library as the backend would, and changes nothing. Exits 1 if an entry is skipped. */
export async function runCheckVideos(
  { videoLibrary, dataDir }: Settings,
  { print }: { print: Print },
): Promise<number> {
  const problems: string[] = [];
  const library = await Library.index(
    await readEntries(videoLibrary, (line) => problems.push(line)),
  );
  print(libraryFile(videoLibrary));
  describeLibrary(library, print);
  for (const problem of problems) print(problem);
  print('');
  await listGaps(library, dataDir, print).catch((error: Error) => print(error.message));
  return problems.length > 0 ? 1 : 0;
}
