import type { Settings } from '@greek-radio/api/settings';
import { readChartGaps } from '@greek-radio/api/videos/chart/gaps';
import { checkClip } from '@greek-radio/api/videos/import/check-clip';
import { forEachClip, hasFfmpeg } from '@greek-radio/api/videos/import/ffmpeg';
import type { Findings } from '@greek-radio/api/videos/import/findings';
import { Library, songName } from '@greek-radio/api/videos/library/library';
import { libraryFile, readEntries } from '@greek-radio/api/videos/library/library-entry';
import { CHART_SIZE } from '@greek-radio/domain/models/video';
import { findingsReport, sortInto } from './findings-report';
import { withProgress } from './progress';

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

async function checkClips(
  { videos }: Library,
  { problems, notes }: Findings,
  print: Print,
): Promise<void> {
  const files = [...new Set(videos.flatMap(({ file }) => file ?? []))];
  if (files.length === 0) return;
  if (!(await hasFfmpeg())) {
    return print('Not checked: whether phones play the files. That needs ffmpeg with its ffprobe.');
  }
  const checks = await withProgress('clips', (onProgress) =>
    forEachClip(files, onProgress, async (file) => ({ file, ...(await checkClip(file)) })),
  );
  for (const { file, problem, note } of checks) {
    if (problem) problems.push(`${file}: ${problem}`);
    if (note) notes.push(`${file}: ${note}`);
  }
  print(`Files that phones play: ${checks.filter(({ problem }) => !problem).length}`);
}

/**
 * Reads the library as the backend would, and changes nothing. Exits 1 if an entry is skipped, or
 * has a clip that phones can't play.
 */
export async function runCheckVideos(
  { videoLibrary, dataDir }: Settings,
  { print }: { print: Print },
): Promise<number> {
  const findings: Findings = { problems: [], notes: [] };
  const library = await Library.index(await readEntries(videoLibrary, sortInto(findings)));
  print(libraryFile(videoLibrary));
  describeLibrary(library, print);
  await checkClips(library, findings, print);
  for (const line of ['', ...findingsReport(findings)]) print(line);
  await listGaps(library, dataDir, print).catch((error: Error) => print(error.message));
  return findings.problems.length > 0 ? 1 : 0;
}
