import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { replaceFile } from '../../replace-file';
import { locateFile } from '../library/locate-file';
import { asInput, runProgram } from './ffmpeg';
import type { Clip } from './find-clips';

/** Shares of the clip's length. Its start comes last: that is often black, or a label's logo. */
const PLACES = [0.4, 0.6, 0.8, 0.2, 0];
/** A frame of one colour, as in a fade, makes a smaller picture than this. */
const PLAIN_FRAME_BYTES = 5000;
/** Within 960 by 540, in square pixels: a DVD's are not. */
const FIT = "scale='min(960,540*dar)':'min(540,960/dar)',setsar=1,format=yuvj420p";

function frameAt(path: string, seconds: number): Promise<Buffer> {
  return runProgram('ffmpeg', [
    ...['-nostdin', '-threads', '1', '-skip_frame', 'noref', '-ss', seconds.toFixed(2)],
    ...asInput(path),
    ...['-map', '0:V:0', '-frames:v', '1', '-vf', FIT, '-threads', '1', '-q:v', '5'],
    ...['-f', 'mjpeg', '-'],
  ]);
}

/** Saves a frame of the clip in the library, and gives its path as `videos.json` lists it. */
export async function takeThumbnail(folder: string, clip: Clip, seconds: number): Promise<string> {
  // Named for the clip as it is now, so that a run that was stopped need not be repeated.
  const { size, mtimeMs } = await stat(clip.realPath);
  const name = createHash('sha1').update(`${clip.file} ${size} ${mtimeMs}`).digest('hex');
  const listed = `thumbnails/${name.slice(0, 16)}.jpg`;
  const path = join(folder, listed);

  if (!existsSync(path)) {
    let best: Buffer = Buffer.alloc(0);
    for (const place of PLACES) {
      const frame = await frameAt(clip.realPath, place * seconds);
      if (frame.length > best.length) best = frame;
      if (best.length > PLAIN_FRAME_BYTES) break;
    }
    if (best.length === 0) throw new Error('ffmpeg found no frame');
    await mkdir(dirname(path), { recursive: true });
    await replaceFile(path, [best]);
  }
  // A thumbnail that the server would refuse would cost the whole entry.
  locateFile(folder, listed);
  return listed;
}
