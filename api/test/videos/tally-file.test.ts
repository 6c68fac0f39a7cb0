import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, readlink, symlink, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { openTallies, readTallies, tallyFile } from '../../src/videos/chart/tally-file';
import { entry, folderWith } from './library-folder';
import { MINUTE, NOON, radio } from './radio';

const FILE = 'chart-tallies.json';
const fixture = (name: string) => readFile(join(import.meta.dirname, 'fixtures', name), 'utf8');
const VERSION_1 = await fixture(FILE);
const SAMIOTISSA = 'Δείγμα Αιγαίου - Σαμιώτισσα';
const VIDEOS = [entry('samiotissa', { artist: 'Δείγμα Αιγαίου', title: 'Σαμιώτισσα' })];

/** A server's run, in which each title is heard once. Gives its log. */
async function countIn(dataDir: string, ...titles: string[]): Promise<string> {
  const log: string[] = [];
  const store = await openTallies(dataDir, (line) => log.push(line));
  const { hear, chart } = await radio(VIDEOS, store.tallies);
  for (const title of titles) hear(title);
  await chart();
  await store.close();
  return log.join('\n');
}

const savedSongs = async (dataDir: string): Promise<string[]> =>
  (await radio(VIDEOS, await readTallies(dataDir))).songs();

/** A process of its own that opens the store, after the shell command `limit`, and runs `code`. */
function elsewhere(dataDir: string, code: string, limit = ':') {
  const script = `
    import { openTallies } from ${JSON.stringify(import.meta.resolve('../../src/videos/chart/tally-file.ts'))};
    const store = await openTallies(process.argv[1], console.log);
    ${code}`;
  const node = [process.execPath, '--import', 'tsx', '--input-type=module', '-e', script, dataDir];
  return spawn('sh', ['-c', `${limit}; exec "$@"`, 'sh', ...node], {
    env: { ...process.env, TSX_DISABLE_CACHE: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

test('version 1 opens whole, and the song that was on air is not counted again', async (t) => {
  const dataDir = await folderWith(t, { [FILE]: VERSION_1 });
  const { hear, songs, chart } = await radio(VIDEOS, await readTallies(dataDir));
  assert.equal(hear(SAMIOTISSA, NOON + 10 * MINUTE, 'one'), false);
  assert.deepEqual(await songs(), ['2 Δείγμα Αιγαίου|Σαμιώτισσα']);
  assert.equal((await chart()).songs[0]?.countedSince, '2026-03-08T22:00:00.000Z');
});

test('version 1 is saved as version 2, and its songs chart once two stations are known', async (t) => {
  const dataDir = await folderWith(t, { [FILE]: VERSION_1 });
  assert.equal(await countIn(dataDir), '');
  assert.equal(JSON.parse(await readFile(tallyFile(dataDir), 'utf8')).version, 2);
  await countIn(dataDir, 'DEIGMA KRITIS - PENTOZALI', 'ΔΕΙΓΜΑ ΚΡΗΤΗΣ - ΠΕΝΤΟΖΑΛΙ');
  assert.deepEqual(await savedSongs(dataDir), [
    '7 Δείγμα Κρήτης|Πεντοζάλι',
    '2 Δείγμα Αιγαίου|Σαμιώτισσα',
  ]);
});

test('version 2 opens with its ids and stations', async (t) => {
  const dataDir = await folderWith(t, { [FILE]: await fixture('chart-tallies-2.json') });
  const [row] = (await (await radio([], await readTallies(dataDir))).chart()).songs;
  assert.deepEqual(
    [row?.songId, row?.title, row?.plays, row?.stations.map(({ stationId }) => stationId)],
    ['5f0c2a9be417', 'Πεντοζάλι', 7, ['two', 'one']],
  );
});

test('closing saves the last play, in a folder that did not exist', async (t) => {
  const dataDir = join(await folderWith(t), 'new');
  await countIn(dataDir, 'constructor');
  assert.deepEqual([...(await readTallies(dataDir)).titles.keys()], ['constructor']);
  assert.deepEqual(await readdir(dataDir), [FILE]);
});

test('a title that is stuck across a restart still counts once', async (t) => {
  const dataDir = await folderWith(t, { [FILE]: VERSION_1 });
  const store = await openTallies(dataDir, assert.fail);
  const before = await radio(VIDEOS, store.tallies);
  for (let minute = 10; minute < 60; minute++)
    before.hear(SAMIOTISSA, NOON + minute * MINUTE, 'one');
  await store.close();
  const after = await radio(VIDEOS, await readTallies(dataDir));
  assert.equal(after.hear(SAMIOTISSA, NOON + 60 * MINUTE, 'one'), false);
});

test('a disk that takes only part of a save leaves the good file, and is named', async (t) => {
  const plays = Array.from({ length: 100 }, (_, n) => [`Artist - Song ${n}`, 1]);
  const good = JSON.stringify({ version: 1, days: { '2026-03-10': plays }, airings: [] });
  const dataDir = await folderWith(t, { [FILE]: good });
  // A limit on file size cuts a write short, just as a full disk does.
  const log = await text(elsewhere(dataDir, 'await store.close()', 'ulimit -f 2').stdout);
  assert.match(log, /^Cannot save the chart's tallies.*EFBIG/);
  assert.equal(await readFile(tallyFile(dataDir), 'utf8'), good);
  assert.deepEqual(await readdir(dataDir), [FILE]);
});

test('a second server is refused, a reader is not, and a killed server blocks nobody', async (t) => {
  const dataDir = await folderWith(t, { [FILE]: VERSION_1 });
  const first = elsewhere(dataDir, 'console.log("open"); process.stdin.resume()');
  t.after(() => first.kill());
  await once(first.stdout, 'data');
  await assert.rejects(countIn(dataDir), /Another Greek Radio server is using .*own DATA_DIR/);
  assert.equal((await savedSongs(dataDir)).length, 1);

  first.kill('SIGKILL');
  await once(first, 'exit');
  await writeFile(join(dataDir, `${FILE}.${first.pid}.unfinished`), VERSION_1.slice(0, 90));
  assert.equal(await countIn(dataDir, SAMIOTISSA), '');
  assert.deepEqual(await savedSongs(dataDir), ['3 Δείγμα Αιγαίου|Σαμιώτισσα']);
  assert.deepEqual(await readdir(dataDir), [FILE]);
});

test('a lock that was left while the clock was ahead blocks nobody', async (t) => {
  const dataDir = await folderWith(t);
  const ahead = new Date('2100-01-01');
  await mkdir(`${tallyFile(dataDir)}.lock`);
  await utimes(`${tallyFile(dataDir)}.lock`, ahead, ahead);
  assert.equal(await countIn(dataDir, SAMIOTISSA), '');
});

test('a file that something else wrote meanwhile is not overwritten', async (t) => {
  const dataDir = await folderWith(t);
  const log: string[] = [];
  const store = await openTallies(dataDir, (line) => log.push(line));
  (await radio(VIDEOS, store.tallies)).hear(SAMIOTISSA);
  await writeFile(tallyFile(dataDir), VERSION_1);
  await store.close();
  assert.match(log.join('\n'), /something else has written/);
  assert.equal(await readFile(tallyFile(dataDir), 'utf8'), VERSION_1);
});

test('a file from a newer version is left alone', async (t) => {
  const newer = '{"version":3,"weeks":[]}';
  const dataDir = await folderWith(t, { [FILE]: newer });
  assert.match(await countIn(dataDir, SAMIOTISSA), /from a newer version.*no play is saved/);
  assert.equal(await readFile(tallyFile(dataDir), 'utf8'), newer);
  assert.deepEqual(await readdir(dataDir), [FILE]);
});

for (const [kind, content] of Object.entries({
  empty: '',
  'cut short': '{"version":1,"days":{"2026',
  'wrongly shaped': '{"version":1,"days":{"today":7},"airings":[]}',
  'wrong in one row': '{"version":2,"titles":[{"text":"a"}],"days":{},"airings":[]}',
})) {
  test(`a file that is ${kind} is set aside whole, and counting starts afresh`, async (t) => {
    const dataDir = await folderWith(t, { [FILE]: content });
    const log = await countIn(dataDir, SAMIOTISSA);
    const aside = (await readdir(dataDir)).find((name) => name.includes('damaged')) ?? '';
    assert.equal(await readFile(join(dataDir, aside), 'utf8'), content);
    assert.ok(log.includes(aside));
    assert.deepEqual(await savedSongs(dataDir), ['1 Δείγμα Αιγαίου|Σαμιώτισσα']);
  });
}

test('a file that the system refuses to read is named, and neither moved nor replaced', async (t) => {
  const dataDir = await folderWith(t);
  const file = tallyFile(dataDir);
  // A link to itself, since no permission stops a test that runs as root.
  await symlink(file, file);
  assert.match(await countIn(dataDir, SAMIOTISSA), /Cannot read .*ELOOP.*no play is saved/);
  assert.equal(await readlink(file), file);
});

test('a data folder that cannot be written is named once, and stops nothing', async (t) => {
  const dataDir = join(await folderWith(t), 'taken');
  await symlink('unmounted/disk', dataDir);
  assert.match(await countIn(dataDir), /^Cannot save the chart's tallies.*taken.*$/);
  assert.match(await countIn(dataDir, SAMIOTISSA), /^Cannot save the chart's tallies.*$/);
});
