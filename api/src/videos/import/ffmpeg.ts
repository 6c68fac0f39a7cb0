import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

const PATIENCE_MS = 120_000;

export type OnProgress = (done: number, total: number) => void;

/** Gives what the program printed. Rejects with its last complaint. */
export function runProgram(program: 'ffmpeg' | 'ffprobe', args: string[]): Promise<Buffer> {
  const options = { encoding: 'buffer', timeout: PATIENCE_MS, maxBuffer: 20_000_000 } as const;
  return new Promise((resolve, reject) => {
    execFile(program, ['-v', 'error', ...args], options, (error, output, complaints) => {
      if (!error) return resolve(output);
      const complaint = complaints.toString().trim().split(/\n|: /).at(-1);
      reject(new Error(complaint || `${program} ended with ${error.code ?? error.signal}`));
    });
  });
}

/** A playlist that is named like a clip must not lead ffmpeg to other files or to the network. */
export const asInput = (path: string): string[] => [
  ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
  ...['-i', `file:${path}`],
];

export async function hasFfmpeg(): Promise<boolean> {
  const tries = [runProgram('ffmpeg', ['-version']), runProgram('ffprobe', ['-version'])];
  return (await Promise.allSettled(tries)).every(({ status }) => status === 'fulfilled');
}

/** Works on a clip for each core at a time, and begins no more after a failure. */
export async function forEachClip<T, R>(
  clips: T[],
  onProgress: OnProgress | undefined,
  work: (clip: T) => Promise<R>,
): Promise<R[]> {
  const limit = pLimit(availableParallelism());
  let done = 0;
  try {
    return await limit.map(clips, async (clip) => {
      const result = await work(clip);
      onProgress?.(++done, clips.length);
      return result;
    });
  } finally {
    limit.clearQueue();
  }
}
