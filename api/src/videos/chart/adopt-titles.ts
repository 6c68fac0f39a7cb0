import { setImmediate as letOthersRun } from 'node:timers/promises';
import { songName, type Library } from '../library/library';
import type { Tallies } from './tallies';

const SLICE_MS = 2;

/**
 * Moves the plays of songs that had no video to the videos that they have now. A week of titles
 * takes seconds to match, so it works in slices between requests, until done or `signal` aborts.
 */
export async function adoptTitles(
  library: Library,
  tallies: Tallies,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEnd = 0;
  for (const name of tallies.songs()) {
    if (performance.now() > sliceEnd) {
      await letOthersRun();
      if (signal?.aborted) return;
      sliceEnd = performance.now() + SLICE_MS;
    }
    const video = library.findSong(name);
    if (video && songName(video) !== name) tallies.rename(name, songName(video));
  }
}
