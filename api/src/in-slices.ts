import { setImmediate as letOthersRun } from 'node:timers/promises';

const SLICE_MS = 2;

/** Visits each item in turn, and lets requests be answered in between when that takes long. */
export async function inSlices<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() > sliceEnd) {
      await letOthersRun();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
}
