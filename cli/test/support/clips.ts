import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';

/** Makes a clip of two seconds, from an ffmpeg filter that draws its picture. */
export async function makeClip(path: string, codecs = H264, picture = 'testsrc2=320x180:r=5') {
  const inputs = ['-f', 'lavfi', '-i', picture, '-f', 'lavfi', '-i', 'sine', '-t', '2'];
  await promisify(execFile)('ffmpeg', ['-v', 'error', ...inputs, ...codecs.split(' '), path]);
}
