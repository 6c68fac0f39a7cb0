import { fileStamp } from '../file-stamp';
import { Library } from './library';
import { libraryFile, readEntries } from './library-entry';

/** Polled, since file events miss a replaced folder and most network drives. */
const CHECK_EVERY_MS = 1000;

export interface WatchedLibrary {
  readonly folder: string;
  /** The last good reading. */
  readonly current: Library;
  /** Tells `listener` the present reading, and each later one. */
  follow(listener: (library: Library) => void): void;
  close(): void;
}

/** Reads the library, and again whenever its list changes. Only the first reading can throw. */
export async function watchLibrary(
  folder: string,
  log: (line: string) => void,
): Promise<WatchedLibrary> {
  let seen = await fileStamp(libraryFile(folder));
  let current = await Library.index(await readEntries(folder, log));
  let closed = false;
  let onChange: ((library: Library) => void) | undefined;

  async function check(): Promise<void> {
    const now = await fileStamp(libraryFile(folder));
    if (now !== seen && !closed) {
      seen = now;
      try {
        current = await Library.index(await readEntries(folder, log));
        log(`The video library changed. Videos in service: ${current.videos.length}.`);
        if (!closed) onChange?.(current);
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
    follow(listener) {
      onChange = listener;
      listener(current);
    },
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
