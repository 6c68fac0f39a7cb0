import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { loadStations } from '../src/stations/catalogue';
import { BUNDLED_DATA, scratchFolder, stationAt } from './support/test-backend';

const STATION = stationAt('7', 'http://radio.example/live', { name: 'Δρόμος', rank: 3 });

async function load(t: TestContext, content: string | Buffer) {
  const file = join(await scratchFolder(t), 'list.json');
  await writeFile(file, content);
  const logged: string[] = [];
  return { stations: await loadStations(file, (line) => logged.push(line)), logged };
}

test('every bundled station is valid', async () => {
  const read = (name: string) => loadStations(join(BUNDLED_DATA, name), assert.fail);
  assert.equal((await read('greek-stations.json')).length, 575);
  assert.ok((await read('world-stations.json')).length > 0);
});

test('reads a list as people and spreadsheets write it', async (t) => {
  const typed = {
    id: 7,
    name: ' \u001b[32mΔρόμος\u0000\n'.normalize('NFD'),
    streamUrl: `${STATION.streamUrl} `,
    country: 'gr',
    rank: '3',
    logoUrl: '',
    city: null,
    genres: [' '],
    notes: 'not ours',
  };
  const text = `\ufeff${JSON.stringify([typed], null, 2).replaceAll('\n', '\r\n')}`;
  assert.deepEqual(await load(t, text), { stations: [STATION], logged: [] });
});

test('a bad entry is skipped and named, and the rest is kept', async (t) => {
  const bad: [unknown, RegExp][] = [
    [{ ...STATION, name: 'Again' }, /entry 2 \("7"\): an earlier entry has the same id/],
    [{ ...STATION, id: 'b', streamUrl: 'file:///a.mp3' }, /\("b"\): streamUrl .*http or https/],
    [{ ...STATION, id: 'c', name: '' }, /\("c"\): name is missing/],
    [{ ...STATION, id: 'e', name: 'x'.repeat(10_000) }, /name "x{50,60}: .*200/],
    [null, /entry 6: .*expected object/],
  ];
  const { stations, logged } = await load(t, JSON.stringify([STATION, ...bad.map(([e]) => e)]));
  assert.deepEqual(stations, [STATION]);
  bad.forEach(([, pattern], index) => assert.match(logged[index] ?? '', pattern));
});

test('an unusable file is refused with its name and the cause', async (t) => {
  const unusable: [string | Buffer, string][] = [
    ['', 'it is empty'],
    ['[{"id": "a",}]', 'it is not valid JSON'],
    ['[\r\n{},\r\n{},\r\n]', 'it is not valid JSON .remove the comma before "]", on line 3'],
    ['{"stations": []}', 'it must hold a JSON array'],
    [Buffer.from('5b22d1fc225d', 'hex'), 'save it as UTF-8'],
    ['[{"title": "a"}]', 'no entry is valid; entry 1: id is missing'],
    ['['.repeat(50_000) + ']'.repeat(50_000), 'no entry is valid'],
    [`[${'0,'.repeat(20_000)}0]`, 'it has over 20000 entries'],
    [Buffer.alloc(20_000_001), 'it is over 20 MB'],
  ];
  for (const [content, cause] of unusable) {
    const message = new RegExp(`list\\.json: ${cause}`);
    await assert.rejects(load(t, content), { name: 'OperatorError', message });
  }
  await assert.rejects(loadStations('absent.json', assert.fail), /absent.json: no such file/);
  await assert.rejects(loadStations(BUNDLED_DATA, assert.fail), /it is not a file/);
});

test('a contact on a .ελ domain loads', async (t) => {
  const listed = { ...STATION, producerEmail: 'studio@ράδιο.ελ', stationEmail: 'info@ράδιο.ελ' };
  assert.deepEqual(await load(t, JSON.stringify([listed])), { stations: [listed], logged: [] });
});
