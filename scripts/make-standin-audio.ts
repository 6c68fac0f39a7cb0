// Rebuilds data/standin/. Needs ffmpeg: node --import tsx scripts/make-standin-audio.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import {
  LOOP_BITRATES_KBPS,
  loopFileName,
  OGG_FILE,
  OGG_SECONDS,
  sourceAudioDir,
} from '@greek-radio/standin/audio-library';
import { SAMPLE_RATE, synthesise } from './standin-audio/synthesise';
import { HASAPIKO, KALAMATIANOS } from './standin-audio/tunes';

const ENCODERS = {
  // Without the bit reservoir no frame depends on an earlier one, so the loop's seam decodes.
  mp3: '-c:a libmp3lame -reservoir 0 -write_xing 0 -id3v2_version 0 -f mp3',
  aac: '-c:a aac -aac_pns 0 -f adts',
};
const ADTS_HEADER_BITS_PER_SAMPLE = 56 / 1024;

function encode(sound: Float32Array, repeats: number, output: string): Buffer {
  const input = Buffer.concat(Array(repeats).fill(Buffer.from(sound.buffer)));
  const args = `-loglevel error -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - ${output} -`;
  return execFileSync('ffmpeg', args.split(' '), { input, maxBuffer: 2 ** 24 });
}

/** Encodes the tune three times over and keeps the middle one, which has no lead-in or tail. */
function encodeLoop(sound: Float32Array, codec: AudioCodec, kbps: number): Buffer {
  const sampleRate = kbps <= 32 ? SAMPLE_RATE / 2 : SAMPLE_RATE;
  const overhead = codec === 'aac' ? Math.round(sampleRate * ADTS_HEADER_BITS_PER_SAMPLE) : 0;
  const shape = `-ar ${sampleRate} -ac ${kbps >= 128 ? 2 : 1} -b:a ${kbps * 1000 - overhead}`;
  const frames = new FrameReader().push(encode(sound, 3, `${shape} ${ENCODERS[codec]}`));
  const perLoop = Math.round(sound.length / SAMPLE_RATE / (frames[0]?.seconds ?? 1));
  return Buffer.concat(frames.slice(perLoop, 2 * perLoop).map(({ bytes }) => bytes));
}

function save(name: string, bytes: Buffer, seconds: number): void {
  writeFileSync(join(sourceAudioDir(), name), bytes);
  console.log(`${name}: ${((bytes.length * 8) / seconds / 1000).toFixed(1)} kbps`);
}

const sounds = { mp3: synthesise(KALAMATIANOS), aac: synthesise(HASAPIKO) };
mkdirSync(sourceAudioDir(), { recursive: true });

for (const codec of ['mp3', 'aac'] as const) {
  const sound = sounds[codec];
  for (const kbps of LOOP_BITRATES_KBPS) {
    save(loopFileName(codec, kbps), encodeLoop(sound, codec, kbps), sound.length / SAMPLE_RATE);
  }
}

const oggSongs = Object.values(sounds).map((sound, index, all) => {
  const stream = `-fflags +bitexact -serial_offset ${index + 1} -page_duration 200000 -f ogg`;
  const opening = sound.slice(0, (OGG_SECONDS / all.length) * SAMPLE_RATE);
  return encode(opening, 1, `-c:a libvorbis -b:a 64k ${stream}`);
});
save(OGG_FILE, Buffer.concat(oggSongs), OGG_SECONDS);
