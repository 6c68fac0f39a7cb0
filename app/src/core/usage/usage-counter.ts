import type { NetworkKind } from '@greek-radio/domain/models/usage-record';
import type { UsageEntry, UsageLog, UsageTotal } from './usage-log';
import { logFailure } from '@/core/platform/event-log';
import type { TrafficKind } from '@/core/platform/network/traffic';

/** What a killed app can lose. */
const SAVE_EVERY_MS = 5000;

/** Counts bytes by day, network and kind. It saves as they arrive, since timers stop with the screen. */
export class UsageCounter {
  private readonly unsaved = new Map<string, UsageEntry>();
  private savedAt = 0;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly log: Pick<UsageLog, 'add' | 'totals' | 'clear'>,
    private readonly now: () => number,
  ) {}

  count(network: NetworkKind, kind: TrafficKind, bytes: number): void {
    const now = this.now();
    this.hold({ date: localDate(now), network, kind, bytes });
    // The clock can be set back.
    if (Math.abs(now - this.savedAt) >= SAVE_EVERY_MS) void this.save();
  }

  /** Counts that can't be written are held for the next save. */
  save(): Promise<void> {
    this.savedAt = this.now();
    return this.inTurn(async () => {
      const entries = this.takeUnsaved();
      if (entries.length === 0) return;
      await this.log.add(entries).catch((error: unknown) => {
        logFailure('Saving the data usage', error);
        for (const entry of entries) this.hold(entry);
      });
    });
  }

  async totals(): Promise<UsageTotal[]> {
    await this.save();
    return this.log.totals(localDate(this.now()));
  }

  /** Rejects, with nothing lost, if the saved counts can't be deleted. */
  reset(): Promise<void> {
    return this.inTurn(async () => {
      await this.log.clear();
      this.unsaved.clear();
    });
  }

  private hold(entry: UsageEntry): void {
    const key = `${entry.date} ${entry.network} ${entry.kind}`;
    this.unsaved.set(key, { ...entry, bytes: entry.bytes + (this.unsaved.get(key)?.bytes ?? 0) });
  }

  private takeUnsaved(): UsageEntry[] {
    const entries = [...this.unsaved.values()];
    this.unsaved.clear();
    return entries;
  }

  // One write at a time, so that a save can't bring back what a reset deleted.
  private inTurn(write: () => Promise<void>): Promise<void> {
    const done = this.queue.then(write);
    this.queue = Promise.allSettled([done]);
    return done;
  }
}

/** The listener's own calendar day, as YYYY-MM-DD. */
function localDate(time: number): string {
  const offsetMs = new Date(time).getTimezoneOffset() * 60_000;
  return new Date(time - offsetMs).toISOString().slice(0, 10);
}
