import { FrameReader } from '@greek-radio/domain/stream/frame-reader';

/** MP3 and AAC show their frames well within this; a stream that does not is something else. */
const MAX_SEARCH_BYTES = 16 * 1024;
const OTHER_FORMAT = /^(?:OggS|fLaC|RIFF)/;

/**
 * Drops what comes before the first whole MP3 or AAC frame: Chromium takes seconds to start a
 * stream that begins in mid-frame, as Icecast's do. Any other format passes unchanged.
 */
export async function* alignAudio(body: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  const reader = new FrameReader();
  let mode: 'searching' | 'frames' | 'unchanged' = 'searching';
  let held = Buffer.alloc(0);

  for await (const chunk of body) {
    if (mode === 'unchanged') {
      yield chunk;
      continue;
    }
    const frames = reader.push(chunk);
    if (frames.length > 0) {
      mode = 'frames';
      yield Buffer.concat(frames.map((frame) => frame.bytes));
    } else if (mode === 'searching') {
      held = Buffer.concat([held, chunk]);
      if (held.length >= MAX_SEARCH_BYTES || OTHER_FORMAT.test(held.toString('latin1', 0, 4))) {
        mode = 'unchanged';
        yield held;
      }
    }
  }
  if (mode === 'searching') yield held;
}
