import type { NetworkKind, UsageRecord } from '@greek-radio/domain/models/usage-record';
import type { TrafficKind } from '@/core/platform/network/traffic';
import type { UserDatabase } from '@/core/platform/storage/user-database';

export interface UsageEntry extends UsageRecord {
  kind: TrafficKind;
}

export const USAGE_PERIODS = ['today', 'month', 'allTime'] as const;
export type UsagePeriod = (typeof USAGE_PERIODS)[number];

/** The bytes of one kind of traffic on one network, in each period. */
export interface UsageTotal extends Record<UsagePeriod, number> {
  network: NetworkKind;
  kind: TrafficKind;
}

/** The saved byte counts. Each method is one statement, so a killed app leaves none half done. */
export class UsageLog {
  constructor(private readonly database: UserDatabase) {}

  async add(entries: readonly UsageEntry[]): Promise<void> {
    const database = await this.database;
    // SQLite needs the WHERE to tell this ON from a join's.
    await database.runAsync(
      `INSERT INTO usage (date, network, kind, bytes)
       SELECT value ->> 'date', value ->> 'network', value ->> 'kind', value ->> 'bytes'
       FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET bytes = bytes + excluded.bytes`,
      JSON.stringify(entries),
    );
  }

  async totals(today: UsageRecord['date']): Promise<UsageTotal[]> {
    const database = await this.database;
    return database.getAllAsync<UsageTotal>(
      `SELECT network, kind,
         total(bytes) FILTER (WHERE date = $today) AS today,
         total(bytes) FILTER (WHERE substr(date, 1, 7) = substr($today, 1, 7)) AS month,
         total(bytes) AS allTime
       FROM usage GROUP BY network, kind`,
      { $today: today },
    );
  }

  async clear(): Promise<void> {
    const database = await this.database;
    await database.runAsync('DELETE FROM usage');
  }
}
