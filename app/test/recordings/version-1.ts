import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { disk } from '../support/fake-file-system';
import { createMMKV } from '../support/fake-mmkv';
import { keychain } from '../support/fake-secure-store';
import { databaseFile } from '../support/fake-sqlite';
import unlock from './fixtures/unlock-v1.json';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const fileEnding = (ending) =>
  disk.path('documents', 'recordings', `0b9f6c1e-6d3a-4c57-9a41-2f8e5d7b1c${ending}`);

/** A broadcast whose file is gone, a voice message, and a broadcast that a kill cut short. */
export function installVersion1Recordings() {
  const database = new DatabaseSync(databaseFile('user.db'));
  database.exec(readFileSync(join(__dirname, 'fixtures/recordings-v1.sql'), 'utf8'));
  database.close();
  mkdirSync(disk.path('documents', 'recordings'));
  writeFileSync(fileEnding('02.m4a'), 'a voice');
  copyFileSync(join(__dirname, '../../../data/standin/tune-128.aac'), fileEnding('03.aac'));
}

/** Gives the first of them, an hour's MP3, a file. */
export function installLongBroadcast() {
  writeFileSync(fileEnding('01.mp3'), 'a show');
}

export function installVersion1Unlock() {
  for (const [key, value] of Object.entries(unlock.keychain)) keychain.set(key, value);
  for (const entry of Object.entries(unlock.settings)) createMMKV({ id: 'settings' }).set(...entry);
}
