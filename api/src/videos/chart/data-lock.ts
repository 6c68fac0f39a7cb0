import { mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { lock } from 'proper-lockfile';
import { OperatorError } from '../../operator-error';
import { fileStamp } from '../file-stamp';

/** A running server renews its lock every second, so one that stands still this long is dead. */
const RENEW_MS = 1000;
const STALE_MS = 4000;
const TRY_EVERY_MS = 200;

// Node ignores this signal, so a file size limit is an error; the lock's exit hook would die of it.
process.on('SIGXFSZ', () => {});

/** Keeps a second server from writing the same file. */
export class DataLock {
  private unlock: (() => Promise<void>) | undefined;

  constructor(private readonly file: string) {}

  /** Takes the lock unless it is held already. An OperatorError if a running server has it. */
  async hold(): Promise<void> {
    if (this.unlock) return;
    const lockFolder = `${this.file}.lock`;
    await mkdir(dirname(this.file), { recursive: true });
    const found = await fileStamp(lockFolder);
    for (let waitedMs = 0; !(await this.tryToLock()); waitedMs += TRY_EVERY_MS) {
      if (![found, ''].includes(await fileStamp(lockFolder))) {
        throw new OperatorError(
          `Another Greek Radio server is using ${dirname(this.file)}. ` +
            'Stop it, or give this one its own DATA_DIR and PORT.',
        );
      }
      // The library goes by the lock's age, which a wrong clock can put in the future.
      if (waitedMs > STALE_MS) await rm(lockFolder, { recursive: true, force: true });
      else await sleep(TRY_EVERY_MS);
    }
  }

  async release(): Promise<void> {
    const { unlock } = this;
    this.unlock = undefined;
    await unlock?.();
  }

  private async tryToLock(): Promise<boolean> {
    try {
      this.unlock = await lock(this.file, {
        realpath: false,
        stale: STALE_MS,
        update: RENEW_MS,
        // It was removed or taken over. The next `hold` finds out which.
        onCompromised: () => (this.unlock = undefined),
      });
      return true;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ELOCKED') return false;
      throw error;
    }
  }
}
