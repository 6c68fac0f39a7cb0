import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { UsageLog } from '@/core/usage/usage-log';
import { UsageCounter } from '@/core/usage/usage-counter';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import { dataSize } from '@/locales/data-size';
import { databaseFile } from '../support/fake-sqlite';
import { sleep } from '../support/phone';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const PER_SECOND = 16_000;
let now;

/** One run of the app, on this test's phone. */
function run() {
  const log = new UsageLog(openUserDatabase());
  const counter = new UsageCounter(log, () => now);
  return {
    log,
    counter,
    async listen(seconds, network = 'cellular') {
      for (let second = 0; second < seconds; second++) {
        counter.count(network, 'stream', PER_SECOND);
        now += 1000;
        await sleep(0);
      }
    },
    /** Today, this month and all time, in seconds of listening. */
    async heard(network = 'cellular') {
      const row = (await counter.totals()).find((total) => total.network === network);
      return [row?.today, row?.month, row?.allTime].map((bytes) => (bytes ?? 0) / PER_SECOND);
    },
  };
}

beforeEach(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  now = Date.parse('2027-01-31T12:00:00+02:00');
});
afterEach(() => Date.prototype.getTimezoneOffset.mockRestore());

test.each([
  ['2027-01-15T23:59:57+02:00', [4, 7, 7]],
  ['2027-01-31T23:59:57+02:00', [4, 4, 7]],
  ['2027-01-15T23:59:57Z', [7, 7, 7]],
])(
  "the day turns at the listener's midnight, also between saves (from %s)",
  async (start, expected) => {
    now = Date.parse(start);
    const app = run();
    await app.listen(7);
    expect(await app.heard()).toEqual(expected);
  },
);

test('bytes on either side of a handover keep their network', async () => {
  const app = run();
  await app.listen(3, 'wifi');
  await app.listen(1, 'cellular');
  await app.listen(4, 'wifi');
  expect(await app.heard('wifi')).toEqual([7, 7, 7]);
  expect(await app.heard('cellular')).toEqual([1, 1, 1]);
});

test('a kill at any second loses at most 5 s, also after the clock is set back', async () => {
  const app = run();
  for (let second = 1; second <= 24; second++) {
    if (second === 13) now -= 3_600_000;
    await app.listen(1);
    const [, , saved] = await run().heard();
    expect(saved).toBeGreaterThanOrEqual(second - 5);
    expect(saved).toBeLessThanOrEqual(second);
  }
});

test('counts that a full disk refused are saved later, once', async () => {
  const app = run();
  const add = jest.spyOn(app.log, 'add').mockRejectedValue(new Error('database or disk is full'));
  await app.listen(12);
  add.mockRestore();
  await app.listen(1);
  expect(await app.heard()).toEqual([13, 13, 13]);
});

test('a reset takes a save that is under way with it, and a failed one loses nothing', async () => {
  const app = run();
  await app.listen(3);
  jest.spyOn(app.log, 'clear').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(app.counter.reset()).rejects.toThrow();
  expect(await app.heard()).toEqual([3, 3, 3]);

  await app.listen(2);
  await Promise.all([app.counter.save(), app.counter.reset()]);
  await app.listen(1);
  expect(await app.heard()).toEqual([1, 1, 1]);
});

test('a version 1 table opens, and is added to', async () => {
  const file = new DatabaseSync(databaseFile('user.db'));
  file.exec(readFileSync(join(__dirname, '../fixtures/usage-v1.sql'), 'utf8'));
  file.close();
  const { counter } = run();
  counter.count('wifi', 'title', 550);
  expect(await counter.totals()).toEqual([
    { network: 'cellular', kind: 'stream', today: 960_000, month: 1e6, allTime: 5_001_000_000 },
    { network: 'wifi', kind: 'recording', today: 0, month: 0, allTime: 480_000 },
    { network: 'wifi', kind: 'title', today: 70_550, month: 70_550, allTime: 70_550 },
  ]);
});

test.each([
  [0, 'en', '0.00 MB'],
  [960_000, 'el', '0,96 MB'],
  [99_999_000, 'en', '100.0 MB'],
  [999_990_000, 'en', '1.00 GB'],
  [5_001_000_000, 'el', '5,00 GB'],
])('%i bytes in %s read %s', (bytes, language, shown) => {
  expect(dataSize(bytes, language)).toBe(shown);
});
