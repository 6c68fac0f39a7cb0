import type { SQLiteDatabase } from 'expo-sqlite';
import { openVersionedDatabase } from './database';

// Released entries never change: a new format is a new entry.
const MIGRATIONS = [
  `CREATE TABLE favourites (
     stationId TEXT PRIMARY KEY,
     addedAt TEXT NOT NULL,
     position INTEGER NOT NULL,
     station TEXT NOT NULL
   );
   CREATE TABLE usage (
     date TEXT NOT NULL,
     network TEXT NOT NULL,
     kind TEXT NOT NULL,
     bytes INTEGER NOT NULL,
     PRIMARY KEY (date, network, kind)
   );
   CREATE TABLE recordings (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL,
     stationId TEXT,
     stationName TEXT,
     title TEXT NOT NULL,
     filePath TEXT NOT NULL,
     durationSec INTEGER NOT NULL,
     sizeBytes INTEGER NOT NULL,
     createdAt TEXT NOT NULL,
     state TEXT NOT NULL
   )`,
];

export type UserDatabase = Promise<SQLiteDatabase>;

/** What the listener made. It has a file of its own, so that a cache can be thrown away. */
export function openUserDatabase(): UserDatabase {
  return openVersionedDatabase('user.db', MIGRATIONS);
}
