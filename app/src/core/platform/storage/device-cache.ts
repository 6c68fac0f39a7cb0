import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { logFailure, logged } from '../event-log';
import { openVersionedDatabase } from './database';
import type { KeyValueStore } from './key-value';

const FILE = 'cache.db';
const MIGRATIONS = ['CREATE TABLE answers (key TEXT PRIMARY KEY, json TEXT NOT NULL)'];

interface Cached<T> {
  value: T;
  savedAt: number;
}

/** True while `savedAt` is within `maxAgeMs`. A time in the future, after a clock change, is stale. */
export function isFresh(savedAt: number, maxAgeMs: number): boolean {
  const age = Date.now() - savedAt;
  return age >= 0 && age < maxAgeMs;
}

/** The backend's answers in SQLite, with their times in MMKV. A damaged cache is only a miss. */
export class DeviceCache {
  private database = openVersionedDatabase(FILE, MIGRATIONS);

  constructor(private readonly times: KeyValueStore) {
    this.database.catch(logged('Opening the cache'));
  }

  /** `check` returns the value in its type, or throws. */
  async read<T>(key: string, check: (value: unknown) => T): Promise<Cached<T> | undefined> {
    try {
      const database = await this.database;
      const row = await database.getFirstAsync<{ json: string }>(
        'SELECT json FROM answers WHERE key = ?',
        key,
      );
      if (!row) return undefined;
      const savedAt = Number(this.times.read(`savedAt:${key}`)) || 0;
      return { value: check(JSON.parse(row.json)), savedAt };
    } catch (error) {
      logFailure(`Reading the saved ${key}`, error);
      return undefined;
    }
  }

  /** Never rejects: an answer that can't be cached is still good to show. */
  async write(key: string, value: unknown): Promise<void> {
    const save = async (): Promise<void> => {
      const database = await this.database;
      await database.runAsync('REPLACE INTO answers VALUES (?, ?)', key, JSON.stringify(value));
      this.times.write(`savedAt:${key}`, Date.now());
    };
    try {
      await save();
    } catch (error) {
      logFailure(`Saving ${key}`, error);
      if (!/malformed|not a database|no such table|newer release/.test(String(error))) return;
      this.database = this.recreate();
      await save().catch(logged(`Saving ${key} in a new cache`));
    }
  }

  private async recreate(): Promise<SQLiteDatabase> {
    await this.database
      .then((damaged) => damaged.closeAsync())
      .catch(logged('Closing the damaged cache'));
    await deleteDatabaseAsync(FILE);
    return openVersionedDatabase(FILE, MIGRATIONS);
  }
}
