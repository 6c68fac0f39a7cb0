import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMMKV } from '../support/fake-mmkv';
import { databaseFile } from '../support/fake-sqlite';
import { eventually } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name), 'utf8');
const serve = () =>
  startServers({ stations: { a: {}, b: {}, c: {} }, env: { WATCH_MAX_KBPS: '0' } });
const idsOf = ({ catalogue }) => catalogue.store.getState().stations.map(({ id }) => id);
const favouritesOf = ({ favourites }) =>
  favourites.store.getState().entries.map(({ position, station }) => `${position} ${station.name}`);

async function restart(app) {
  app?.quit();
  const restarted = await startServices();
  await eventually(() => expect(restarted.queries.isFetching()).toBe(0));
  await eventually(() => expect(restarted.favourites.store.getState().status).not.toBe('loading'));
  return restarted;
}

function editDatabase(name, sql) {
  const database = new DatabaseSync(databaseFile(name));
  database.exec(sql);
  database.close();
}

afterEach(() => jest.restoreAllMocks());

describe('the catalogue', () => {
  test('is not asked for again within 24 h, and is after', async () => {
    await serve();
    let app = await restart();
    const requests = jest.spyOn(globalThis, 'fetch');
    app = await restart(app);
    expect([idsOf(app), requests.mock.calls.length]).toEqual([['a', 'b', 'c'], 0]);

    const tomorrow = Date.now() + 24.1 * 3_600_000;
    jest.spyOn(Date, 'now').mockReturnValue(tomorrow);
    await restart(app);
    expect(requests).toHaveBeenCalledTimes(1);
  });

  test.each(['<html>', '[]', '[{"id":1}]', '{}'])('stays when the answer is %s', async (body) => {
    await serve();
    const app = await restart();
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
    expect(await app.catalogue.refresh()).toBe(false);
    expect(idsOf(await restart(app))).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['a file of garbage', () => writeFileSync(databaseFile('cache.db'), 'x'.repeat(9000))],
    ['broken JSON', () => editDatabase('cache.db', `UPDATE answers SET json = '[{"id'`)],
    ['a wrong shape', () => editDatabase('cache.db', `UPDATE answers SET json = '[{"id":"a"}]'`)],
    ['a lost table', () => editDatabase('cache.db', 'DROP TABLE answers')],
  ])('is rebuilt from %s, and no favourite is lost', async (_name, damage) => {
    const servers = await serve();
    let app = await restart();
    await app.favourites.add(servers.standins.b.station);
    damage();
    app = await restart(app);
    await servers.stopBackend();
    app = await restart(app);
    expect([idsOf(app), favouritesOf(app)]).toEqual([['a', 'b', 'c'], ['0 Stand-in b']]);
  });
});

describe('favourites', () => {
  test('keep their order, are re-numbered on removal, and come back in place', async () => {
    const { standins } = await serve();
    let app = await restart();
    await Promise.all(['c', 'a', 'b'].map((id) => app.favourites.add(standins[id].station)));
    const [first] = app.favourites.store.getState().entries;
    await app.favourites.remove('c');
    app = await restart(app);
    expect(favouritesOf(app)).toEqual(['0 Stand-in a', '1 Stand-in b']);

    await app.favourites.restore(first);
    expect(favouritesOf(await restart(app))).toEqual([
      '0 Stand-in c',
      '1 Stand-in a',
      '2 Stand-in b',
    ]);
  });

  test('a change that cannot be saved is refused and taken back', async () => {
    const { standins } = await serve();
    const app = await restart();
    editDatabase(
      'user.db',
      `CREATE TRIGGER disk BEFORE INSERT ON favourites BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
    );
    await expect(app.favourites.add(standins.a.station)).rejects.toThrow('disk is full');
    expect(favouritesOf(app)).toEqual([]);
  });

  test('a store from a newer release is left untouched', async () => {
    const { standins } = await serve();
    editDatabase('user.db', `${fixture('favourites-v1.sql')} PRAGMA user_version = 99;`);
    const before = readFileSync(databaseFile('user.db'));
    const app = await restart();
    await expect(app.favourites.add(standins.a.station)).rejects.toThrow('could not be read');
    expect(readFileSync(databaseFile('user.db'))).toEqual(before);
  });
});

test('version 1 favourites and last station open, also one that left the catalogue', async () => {
  await serve();
  editDatabase('user.db', fixture('favourites-v1.sql'));
  createMMKV({ id: 'cache' }).set('lastStation', fixture('last-station-v1.json'));
  const app = await restart();
  expect(favouritesOf(app)).toEqual(['0 Stand-in b', '1 Ράδιο «Κύμα» & φίλοι']);
  expect(app.playback.store.getState()).toMatchObject({
    phase: 'paused',
    station: { name: 'Stand-in b' },
    list: { stations: [{ id: 'a' }, { id: 'b' }] },
  });
});
