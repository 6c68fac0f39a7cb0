import { readFile, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as letOthersRun } from 'node:timers/promises';
import { ZodError } from 'zod';
import { OperatorError } from '../../operator-error';
import { removeUnfinished, replaceFile, undefinedIfMissing } from '../../replace-file';
import { fileStamp } from '../file-stamp';
import { DataLock } from './data-lock';
import { Tallies } from './tallies';
import { formatTallies, NewerFormatError, parseTallies } from './tally-format';

const MAX_FILE_BYTES = 100_000_000;
/** A small file is saved within a second of a play; a large one less often, to spare the disk. */
const MIN_SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 60_000;
const SAVE_DELAY_MS_PER_TITLE = 5;
const NOT_SAVED = 'It is left as it is, and no play is saved until a restart';

type Log = (line: string) => void;

export const tallyFile = (dataDir: string): string => join(dataDir, 'chart-tallies.json');

/** Needs no lock. No file is no plays yet, and one that can't be used is an OperatorError. */
export async function readTallies(dataDir: string): Promise<Tallies> {
  const file = tallyFile(dataDir);
  try {
    const info = await stat(file).catch(undefinedIfMissing);
    if (!info) return new Tallies();
    if (info.size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / 1e6} MB`);
    const text = await readFile(file, 'utf8');
    await letOthersRun();
    return await parseTallies(JSON.parse(text));
  } catch (cause) {
    const [issue] = cause instanceof ZodError ? cause.issues : [];
    const why = issue
      ? `it does not hold tallies (${issue.path.join('.')}: ${issue.message})`
      : (cause as Error).message;
    throw new OperatorError(`Cannot read the tallies ${file}: ${why}.`, { cause });
  }
}

export interface TallyStore {
  tallies: Tallies;
  saveSoon(): void;
  close(): Promise<void>;
}

/** Sets a damaged file aside. Gives nothing where the file may be sound, and must stay. */
async function readOrSetAside(dataDir: string, log: Log): Promise<Tallies | undefined> {
  try {
    return await readTallies(dataDir);
  } catch (error) {
    const { message, cause } = error as OperatorError;
    if (cause instanceof NewerFormatError || (cause as NodeJS.ErrnoException).syscall) {
      log(`${message} ${NOT_SAVED}.`);
      return undefined;
    }
    const aside = `${tallyFile(dataDir)}.damaged-${Date.now()}`;
    const refusal = await rename(tallyFile(dataDir), aside).catch((failure: Error) => failure);
    log(`${message} ${refusal ? `${refusal.message}. ${NOT_SAVED}` : `It is kept as ${aside}`}.`);
    return refusal ? undefined : new Tallies();
  }
}

/** Fails only if another server has the folder. A disk that refuses is named in the log. */
export async function openTallies(dataDir: string, log: Log): Promise<TallyStore> {
  const file = tallyFile(dataDir);
  const lock = new DataLock(file);
  let isFailing = false;
  function noteFailure({ message }: Error): void {
    if (!isFailing) log(`Cannot save the chart's tallies in DATA_DIR: ${message}`);
    isFailing = true;
  }

  try {
    await lock.hold();
    await removeUnfinished(file);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    noteFailure(error as Error);
  }
  const saved = await readOrSetAside(dataDir, log);
  const tallies = saved ?? new Tallies();
  let savedStamp = await fileStamp(file);
  let saving = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function write(): Promise<void> {
    if (!saved || tallies.titles.size === 0) return;
    await lock.hold();
    // A server that was suspended may find that another has counted here since.
    if (![savedStamp, ''].includes(await fileStamp(file))) {
      throw new Error(`something else has written ${file}. Restart this server to go on from it.`);
    }
    await replaceFile(file, formatTallies(tallies));
    savedStamp = await fileStamp(file);
    if (isFailing) log("The chart's tallies are being saved again.");
    isFailing = false;
  }
  function save(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return (saving = saving.then(write).catch(noteFailure));
  }

  return {
    tallies,
    saveSoon() {
      const fitting = Math.max(MIN_SAVE_DELAY_MS, tallies.titles.size * SAVE_DELAY_MS_PER_TITLE);
      timer ??= setTimeout(save, Math.min(MAX_SAVE_DELAY_MS, fitting)).unref();
    },
    // Also with no new play: when a title was last heard tells the next run that it is stuck.
    async close() {
      await save();
      await lock.release().catch(noteFailure);
    },
  };
}
