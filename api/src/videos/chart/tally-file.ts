import { access, constants, mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { fileStamp } from '../file-stamp';
import { savedTalliesSchema, Tallies } from './tallies';

const FILE_NAME = 'chart-tallies.json';
/** How write-file-atomic names a file that it has not finished. */
const UNFINISHED = /^chart-tallies\.json\.\d+$/;
const MAX_FILE_BYTES = 100_000_000;
/** A small file is saved within a second of a play; a large one less often, to spare the disk. */
const MIN_SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 60_000;
const SAVED_BYTES_PER_MS = 50;

export const tallyFile = (dataDir: string): string => join(dataDir, FILE_NAME);

/** No file is no plays yet. A file that can't be used throws the reason. */
export async function readTallies(dataDir: string): Promise<Tallies> {
  const info = await stat(tallyFile(dataDir)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (!info) return new Tallies();
  if (info.size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / 1e6} MB`);
  const saved = savedTalliesSchema.safeParse(
    JSON.parse(await readFile(tallyFile(dataDir), 'utf8')),
  );
  if (!saved.success) throw new Error('it does not hold version 1 tallies');
  return new Tallies(saved.data);
}

export interface TallyStore {
  tallies: Tallies;
  saveSoon(): void;
  close(): Promise<void>;
}

/** Never fails: a damaged file is set aside, and a disk that refuses is named in the log. */
export async function openTallies(
  dataDir: string,
  log: (line: string) => void,
): Promise<TallyStore> {
  const file = tallyFile(dataDir);
  let mayWrite = true;
  const tallies = await readTallies(dataDir).catch(async (error: NodeJS.ErrnoException) => {
    const aside = `${file}.damaged-${Date.now()}`;
    // A file that the system would not let us read may be sound, so it stays where it is.
    if (error.syscall) mayWrite = false;
    else await rename(file, aside).catch(() => (mayWrite = false));
    const fate = mayWrite ? `It is kept as ${aside}` : 'No play is saved until a restart';
    log(`Cannot read the chart's tallies ${file}: ${error.message}. ${fate}.`);
    return new Tallies();
  });
  for (const name of await readdir(dataDir).catch(() => [])) {
    if (UNFINISHED.test(name)) await rm(join(dataDir, name)).catch(() => {});
  }

  let timer: NodeJS.Timeout | undefined;
  let delayMs = MIN_SAVE_DELAY_MS;
  let saving = Promise.resolve();
  let savedText = JSON.stringify(tallies);
  let savedStamp = await fileStamp(file);
  let failing = false;
  let shared = false;

  async function inDataDir(work: () => Promise<void>): Promise<void> {
    try {
      await mkdir(dataDir, { recursive: true });
      await work();
      failing = false;
    } catch (error) {
      const cause = (error as Error).message;
      if (!failing) log(`Cannot save the chart's tallies: ${cause}. Check DATA_DIR.`);
      failing = true;
    }
  }
  async function write(): Promise<void> {
    const text = JSON.stringify(tallies);
    if (!mayWrite || text === savedText) return;
    const fitting = Math.max(MIN_SAVE_DELAY_MS, text.length / SAVED_BYTES_PER_MS);
    delayMs = Math.min(MAX_SAVE_DELAY_MS, fitting);
    if (!shared && ![savedStamp, ''].includes(await fileStamp(file))) {
      shared = true;
      log(
        `Something else writes ${file}, and its plays are lost. Give each server its own DATA_DIR.`,
      );
    }
    await inDataDir(async () => {
      await writeFileAtomic(file, text);
      savedText = text;
      savedStamp = await fileStamp(file);
    });
  }
  function save(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return (saving = saving.then(write));
  }

  // The operator is watching at the start, but not at the first play.
  if (mayWrite) await inDataDir(() => access(dataDir, constants.W_OK));

  return {
    tallies,
    saveSoon() {
      timer ??= setTimeout(save, delayMs).unref();
    },
    // Also with no new play: when a title was last heard tells the next run that it is stuck.
    close: save,
  };
}
