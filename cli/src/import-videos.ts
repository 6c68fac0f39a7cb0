import { resolve } from 'node:path';
import { importVideos } from '@greek-radio/api/videos/import/import-videos';
import { CLIP_ENDINGS, libraryFile } from '@greek-radio/api/videos/library/library-entry';
import { findingsReport } from './findings-report';
import { withProgress } from './progress';

/** Writes or updates the folder's `videos.json`. Exits 1 if a clip or a row could not be used. */
export async function runImportVideos(
  given: string,
  { sheet, print }: { sheet?: string; print(line: string): void },
): Promise<number> {
  const folder = resolve(given);
  const report = await withProgress('clips', (onProgress) =>
    importVideos(folder, { sheet, onProgress }),
  );
  const { added, changed, unchanged, unchecked, problems } = report;
  for (const line of findingsReport(report)) print(line);

  if (added + changed + unchanged === 0) {
    print(`Nothing was written: ${folder} has no usable clip (${CLIP_ENDINGS.join(' ')}).`);
    return 1;
  }
  if (unchecked > 0) {
    print(`Not checked for whether phones play them, and given no thumbnail: ${unchecked}.`);
    print('For that, install ffmpeg with its ffprobe, and run this again.');
  }
  print(`${libraryFile(folder)}: ${added} added, ${changed} changed, ${unchanged} unchanged.`);
  print(`To serve it, set VIDEO_LIBRARY to ${folder}`);
  return problems.length > 0 ? 1 : 0;
}
