// Draws the clips and thumbnails that data/videos/videos.json lists. Needs ffmpeg built with
// librsvg, libx264 and libwebp. Run: npx tsx scripts/make-sample-videos.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import videos from '../data/videos/videos.json';
import { drawPicture } from './sample-videos/draw-picture';
import { composeTune, SAMPLE_RATE } from './sample-videos/tune';

const SECONDS = 12;
const FRAMES_PER_SECOND = 12;

const library = fileURLToPath(new URL('../data/videos', import.meta.url));
const fonts = dirname(fileURLToPath(import.meta.resolve('@expo-google-fonts/commissioner')));
const scratch = mkdtempSync(join(tmpdir(), 'sample-videos-'));
const fontConfig = join(scratch, 'fonts.conf');

function ffmpeg(options: string, output: string): void {
  mkdirSync(dirname(output), { recursive: true });
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.split(/\s+/), '-bitexact', output], {
    cwd: scratch,
    env: { ...process.env, FONTCONFIG_FILE: fontConfig },
    stdio: 'inherit',
  });
}

const SAMPLE_MARK = `
  <rect x="18" y="316" width="162" height="26" rx="13" fill="#06142b" opacity=".7"/>
  <text x="99" y="334" text-anchor="middle" font-family="Commissioner" font-weight="700"
    font-size="13" letter-spacing="1.2" fill="#fff">ΔΕΙΓΜΑ · SAMPLE</text>`;

function makeClip(seed: number, file: string): void {
  for (let frame = 0; frame < SECONDS * FRAMES_PER_SECOND; frame++) {
    const picture = drawPicture(seed, frame / FRAMES_PER_SECOND, SAMPLE_MARK);
    writeFileSync(join(scratch, `${frame}.svg`), picture);
  }
  writeFileSync(join(scratch, 'tune.raw'), composeTune(seed, SECONDS));
  // One sharp key frame and cheap changes to it keep a clip near 70 kB.
  ffmpeg(
    `-framerate ${FRAMES_PER_SECOND} -i %d.svg -f f32le -ar ${SAMPLE_RATE} -i tune.raw
     -vf scale=768:432:out_color_matrix=bt709,format=yuv420p
     -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
     -c:v libx264 -profile:v baseline -level 3.0 -preset slow -qp 33 -i_qfactor 0.3 -threads 1
     -c:a aac -b:a 24k -movflags +faststart`,
    file,
  );
}

function makeThumbnail(seed: number, file: string): void {
  writeFileSync(join(scratch, 'still.svg'), drawPicture(seed));
  ffmpeg('-i still.svg -c:v libwebp -quality 72', file);
}

try {
  writeFileSync(
    fontConfig,
    `<fontconfig><dir>${fonts}</dir><cachedir>${scratch}</cachedir></fontconfig>`,
  );
  for (const [seed, video] of videos.entries()) {
    makeThumbnail(seed, join(library, video.thumbnail));
    makeClip(seed, join(library, video.file));
    console.log(video.file);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
