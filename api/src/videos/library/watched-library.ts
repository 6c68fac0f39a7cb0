import { fileStamp } from '../file-stamp';
import { Library } from './library';
import { libraryFile, readEntries } from './library-entry';

/** Polled, since file events miss a replaced folder and most network drives. */
const CHECK_EVERY_MS = 1000;

export interface WatchedLibrary {
  readonly folder: string;
  /** The last good reading. */
  readonly current: Library;
  close(): void;
}

/** Reads the library, and again whenever its list changes. Only the first reading can throw. */
export async function watchLibrary(
  folder: string,
  log: (line: string) => void,
  onChange?: () => void,
): Promise<WatchedLibrary> {
  let seen = await fileStamp(libraryFile(folder));
  let current = new Library(await readEntries(folder, log));
  let closed = false;

  async function check(): Promise<void> {
    const now = await fileStamp(libraryFile(folder));
    if (now !== seen && !closed) {
      seen = now;
      try {
        current = new Library(await readEntries(folder, log));
        log(`The video library changed. Videos in service: ${current.videos.length}.`);
        if (!closed) onChange?.();
      } catch (error) {
        log(`${(error as Error).message} The last good library stays in service.`);
      }
    }
    if (!closed) timer.refresh();
  }
  const timer = setTimeout(check, CHECK_EVERY_MS).unref();

  return {
    folder,
    get current() {
      return current;
    },
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
