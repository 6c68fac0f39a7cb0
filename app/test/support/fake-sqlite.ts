// Stands in for expo-sqlite's native module only: the library's own code runs on real SQLite files.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
let folder;

/** Where this test's phone keeps a database. */
export function databaseFile(name) {
  folder ??= mkdtempSync(join(tmpdir(), 'greek-radio-phone-'));
  return join(folder, basename(name));
}

export function eraseDatabases() {
  if (folder) rmSync(folder, { recursive: true });
  folder = undefined;
}

class NativeDatabase {
  constructor(path) {
    this.file = databaseFile(path);
  }
  async initAsync() {
    this.sqlite = new DatabaseSync(this.file);
    this.sqlite.exec('PRAGMA synchronous = OFF');
  }
  async execAsync(sql) {
    this.sqlite.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
  }
  async closeAsync() {
    this.sqlite.close();
  }
}

class NativeStatement {
  pending = [];
  async runAsync(_database, values, blobs, isPositional) {
    const bound = { ...values, ...blobs };
    const parameters = isPositional ? Object.values(bound) : [bound];
    if (this.prepared.columns().length === 0) {
      const { changes, lastInsertRowid } = this.prepared.run(...parameters);
      return { changes, lastInsertRowId: Number(lastInsertRowid), firstRowValues: [] };
    }
    const [first = [], ...rest] = Array.from(this.prepared.all(...parameters), Object.values);
    this.pending = rest;
    return { changes: 0, lastInsertRowId: 0, firstRowValues: first };
  }
  async stepAsync() {
    return this.pending.shift() ?? null;
  }
  async getAllAsync() {
    return this.pending.splice(0);
  }
  async getColumnNamesAsync() {
    return Array.from(this.prepared.columns(), ({ name }) => name);
  }
  async resetAsync() {}
  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(path) {
    rmSync(databaseFile(path));
  },
};
