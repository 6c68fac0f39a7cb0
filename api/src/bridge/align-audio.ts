import { FrameReader } from '@greek-radio/domain/stream/frame-reader';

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
      if (reader.isOtherFormat) {
        mode = 'unchanged';
        yield held;
      }
    }
  }
  if (mode === 'searching') yield held;
}
