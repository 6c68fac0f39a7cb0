import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a database at the latest version. `migrations[n]` takes version n to n + 1. */
export async function openVersionedDatabase(
  name: string,
  migrations: readonly string[],
): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  try {
    const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new Error(`${name} was written by a newer release`);
    for (const [step, sql] of migrations.slice(version).entries()) {
      await database.execAsync(
        `BEGIN; ${sql}; PRAGMA user_version = ${version + step + 1}; COMMIT`,
      );
    }
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
