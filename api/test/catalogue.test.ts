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

test('a place with no-break or doubled spaces is the same place', async (t) => {
  const pasted = { ...STATION, city: 'Nea  Moudania', region: 'Central\u00a0Macedonia' };
  const { stations } = await load(t, JSON.stringify([pasted]));
  assert.deepEqual(stations, [{ ...STATION, city: 'Nea Moudania', region: 'Central Macedonia' }]);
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

test("a producer's phone is served as one international number", async (t) => {
  const athens = '+30 21 0123 4567';
  const phones: [listed: string | number, served: string, country?: string][] = [
    ['210 1234567 - 210 7654321', athens],
    ['2310/123456', '+30 231 012 3456'],
    ['+30 (0)210 1234567', athens],
    ['Studio 2: 210 1234567', athens],
    ['Studio 1: 210 1234567, Studio 2: 210 7654321', athens],
    ['2101234567,6971234567', athens],
    ['+30 2101234567 2107654321', athens],
    ['Fax: 210 7654321, Τηλ.: 210 1234567', athens],
    ['210 7654321 (fax); 210 1234567', athens],
    ['Τηλ./Fax: 210 1234567', athens],
    ['Τηλ. 210 1234567 (εσωτ. 12)', `${athens} ext. 12`],
    ['0030 210.123.4567', athens],
    [2101234567, athens],
    ['22 123456 / 22 123457', '+357 22 123456', 'CY'],
    ['+30 000 000 0000', '+30 000 000 0000'],
  ];
  const listed = phones.map(([producerPhone, , country = 'GR'], id) => ({
    ...STATION,
    id,
    producerPhone,
    country,
  }));
  const { stations, logged } = await load(t, JSON.stringify(listed));
  assert.deepEqual(
    [stations.map(({ producerPhone }) => producerPhone), logged],
    [phones.map(([, served]) => served), []],
  );
});

test('an unclear phone is named and left out, and its station stays', async (t) => {
  for (const producerPhone of [
    '210 123456',
    '+30 210 12345678',
    '210 1234567-8',
    'SMS 54045',
    'μόνο με e-mail',
  ]) {
    const { stations, logged } = await load(t, JSON.stringify([{ ...STATION, producerPhone }]));
    assert.deepEqual(stations, [STATION]);
    assert.ok(logged[0]?.includes(`("7"): ignored producerPhone "${producerPhone}"`), logged[0]);
  }
});
