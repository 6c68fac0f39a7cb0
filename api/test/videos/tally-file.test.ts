import assert from 'node:assert/strict';
import { readdir, readFile, readlink, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openTallies, readTallies } from '../../src/videos/chart/tally-file';
import { folderWith } from './library-folder';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const NOON = Date.parse('2026-03-10T10:00:00Z');
const SAMIOTISSA = 'Δείγμα Αιγαίου - Σαμιώτισσα';

test('opens a version 1 file, and does not count again the song that was on air', async () => {
  const tallies = await readTallies(FIXTURES);
  assert.equal(tallies.hear('one', SAMIOTISSA, NOON + 600_000, true), false);
  assert.deepEqual(Object.fromEntries(tallies.week('2026-03-10')), {
    'Δείγμα Κρήτης - Πεντοζάλι': 5,
    [SAMIOTISSA]: 2,
  });
});

test('closing saves the last play, in a folder that did not exist', async (t) => {
  const dataDir = join(await folderWith(t), 'new');
  const store = await openTallies(dataDir, assert.fail);
  store.tallies.hear('one', '__proto__', NOON, true);
  store.saveSoon();
  await store.close();
  assert.deepEqual([...(await readTallies(dataDir)).week('2026-03-10')], [['__proto__', 1]]);
});

test('a kill in mid-write leaves the last whole file, and its half is cleared away', async (t) => {
  const whole = await readFile(join(FIXTURES, 'chart-tallies.json'), 'utf8');
  const dataDir = await folderWith(t, {
    'chart-tallies.json': whole,
    'chart-tallies.json.2841930571': whole.slice(0, 90),
  });
  const { tallies } = await openTallies(dataDir, assert.fail);
  assert.equal(tallies.week('2026-03-10').get(SAMIOTISSA), 2);
  assert.deepEqual(await readdir(dataDir), ['chart-tallies.json']);
});

for (const [kind, content] of Object.entries({
  empty: '',
  'cut short': '{"version":1,"days":{"2026',
  'wrongly shaped': '{"version":1,"days":{"today":7},"airings":[]}',
  newer: '{"version":2,"days":{},"airings":[]}',
})) {
  test(`a file that is ${kind} is set aside whole, and counting starts afresh`, async (t) => {
    const dataDir = await folderWith(t, { 'chart-tallies.json': content });
    const log: string[] = [];
    const store = await openTallies(dataDir, (line) => log.push(line));
    store.tallies.hear('one', SAMIOTISSA, NOON, true);
    store.saveSoon();
    await store.close();

    const aside = (await readdir(dataDir)).find((name) => name.includes('damaged')) ?? '';
    assert.equal(await readFile(join(dataDir, aside), 'utf8'), content);
    assert.ok(log[0]?.includes(aside));
    assert.equal((await readTallies(dataDir)).week('2026-03-10').get(SAMIOTISSA), 1);
  });
}

test('a title that is stuck across a restart still counts once', async (t) => {
  const dataDir = await folderWith(t, {
    'chart-tallies.json': await readFile(join(FIXTURES, 'chart-tallies.json'), 'utf8'),
  });
  const store = await openTallies(dataDir, assert.fail);
  for (let minute = 10; minute < 60; minute++) {
    store.tallies.hear('one', SAMIOTISSA, NOON + minute * 60_000, true);
  }
  await store.close();
  assert.equal((await readTallies(dataDir)).hear('one', SAMIOTISSA, NOON + 3_600_000, true), false);
});

test('a second server on the same folder is named, and one that heard nothing writes nothing', async (t) => {
  const dataDir = await folderWith(t);
  const log: string[] = [];
  const open = () => openTallies(dataDir, (line) => log.push(line));
  const [first, second, idle] = [await open(), await open(), await open()];
  for (const store of [first, second]) {
    store.tallies.hear('one', SAMIOTISSA, NOON, true);
    await store.close();
  }
  await idle.close();
  assert.match(log.join('\n'), /^Something else writes .*its own DATA_DIR\.$/);
  assert.equal((await readTallies(dataDir)).week('2026-03-10').get(SAMIOTISSA), 1);
});

test('a file that the system refuses to read is named, and neither moved nor replaced', async (t) => {
  const dataDir = await folderWith(t);
  const file = join(dataDir, 'chart-tallies.json');
  // A link to itself, since no permission stops a test that runs as root.
  await symlink(file, file);
  const log: string[] = [];
  const store = await openTallies(dataDir, (line) => log.push(line));
  store.tallies.hear('one', SAMIOTISSA, NOON, true);
  await store.close();
  assert.match(log.join('\n'), /^Cannot read .*ELOOP.*No play is saved until a restart\.$/);
  assert.equal(await readlink(file), file);
});

test('a data folder that cannot be written is named at the start, once, and stops nothing', async (t) => {
  const dataDir = join(await folderWith(t), 'taken');
  await symlink('unmounted/disk', dataDir);
  const log: string[] = [];
  const store = await openTallies(dataDir, (line) => log.push(line));
  assert.equal(log.length, 1);
  store.tallies.hear('one', SAMIOTISSA, NOON, true);
  await store.close();
  assert.equal(log.length, 1);
  assert.match(log.join('\n'), /^Cannot save the chart's tallies: .*taken/);
});
