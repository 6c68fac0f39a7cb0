import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import { FrameReader, type AudioFrame } from '@greek-radio/domain/stream/frame-reader';

export const LOOP_BITRATES_KBPS = [128, 64, 32];
export const OGG_FILE = 'chained.ogg';
export const OGG_SECONDS = 8;

/** Encoded audio that can be sent round and round. */
export interface AudioLoop {
  bytes: Uint8Array;
  seconds: number;
  contentType: string;
  /** Empty for Ogg. */
  frames: AudioFrame[];
}

const CONTENT_TYPES = { mp3: 'audio/mpeg', aac: 'audio/aacp' };
const loopsByPath = new Map<string, AudioLoop>();

export function sourceAudioDir(): string {
  return fileURLToPath(new URL('../../data/standin', import.meta.url));
}

export function loopFileName(codec: AudioCodec, bitrateKbps: number): string {
  return `tune-${bitrateKbps}.${codec}`;
}

export function loadLoop(audioDir: string, codec: AudioCodec, bitrateKbps: number): AudioLoop {
  if (!LOOP_BITRATES_KBPS.includes(bitrateKbps)) {
    throw new Error(
      `There is no stand-in audio at ${bitrateKbps} kbps; use ${LOOP_BITRATES_KBPS.join(', ')}`,
    );
  }
  return loadOnce(join(audioDir, loopFileName(codec, bitrateKbps)), (bytes) => {
    const reader = new FrameReader();
    const frames = reader.push(bytes);
    return { bytes, frames, seconds: reader.seconds, contentType: CONTENT_TYPES[codec] };
  });
}

export function loadOggLoop(audioDir: string): AudioLoop {
  return loadOnce(join(audioDir, OGG_FILE), (bytes) => ({
    bytes,
    frames: [],
    seconds: OGG_SECONDS,
    contentType: 'application/ogg',
  }));
}

function loadOnce(path: string, describe: (bytes: Uint8Array) => AudioLoop): AudioLoop {
  const loop = loopsByPath.get(path) ?? describe(readFileSync(path));
  loopsByPath.set(path, loop);
  return loop;
}
