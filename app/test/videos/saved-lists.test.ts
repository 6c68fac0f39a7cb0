import { DeviceCache } from '@/core/platform/storage/device-cache';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { sleep } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

const HOUR = 3_600_000;

/** One run of the app. `ask` gives what a screen would show, and whether the backend was asked. */
async function launch() {
  const { videos, queries, backend, quit } = await startServices();
  await queries.query(videos.savedLists());
  const get = jest.spyOn(backend, 'get');
  async function ask(options) {
    get.mockClear();
    await Promise.allSettled([queries.query(options)]);
    return { rows: queries.getQueryData(options.queryKey), asked: get.mock.calls.length > 0 };
  }
  async function restart() {
    await sleep(100);
    quit();
    return launch();
  }
  return { videos, get, ask, restart, search: (text) => ask(videos.matches('q', text)) };
}

function moveClock(hours) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + hours * HOUR);
}

afterEach(() => jest.restoreAllMocks());

test('a search is kept across a restart for 6 hours, and after that as the fallback', async () => {
  const stack = await startServers();
  const first = await launch();
  const { rows } = await first.search('samiotissa');
  expect(rows).toMatchObject([{ title: 'Σαμιώτισσα' }]);

  const { search } = await first.restart();
  moveClock(5);
  expect(await search('samiotissa')).toEqual({ rows, asked: false });
  await stack.stopBackend();
  moveClock(7);
  expect(await search('samiotissa')).toEqual({ rows, asked: true });
  expect(await search('never asked')).toEqual({ rows: undefined, asked: true });
});

test('an empty answer, and one from before the clock was put back, are asked for again', async () => {
  await startServers();
  const { search } = await launch();
  await search('zzzz');
  expect(await search('zzzz')).toEqual({ rows: [], asked: true });
  await search('ballos');
  moveClock(-24);
  expect(await search('ballos')).toMatchObject({ asked: true });
});

test('the lists that version 1.0.0 saved still serve, and only the latest 50 searches stay', async () => {
  await startServers();
  const video = { videoId: 'a', title: 'A', artist: 'B', channel: 'C', thumbnailUrl: '/a' };
  const chart = [{ ...video, rank: 1, plays: 0 }];
  const device = new DeviceCache(new KeyValueStore('cache'));
  await device.write('top-greece', chart);
  await device.write(
    'video-searches',
    Array.from({ length: 50 }, (_, n) => ({
      key: `q:old ${n}`,
      at: Date.now() - HOUR + n,
      videos: [video],
    })),
  );

  const first = await launch();
  expect(await first.ask(first.videos.videoChart())).toEqual({ rows: chart, asked: false });
  await first.search('samiotissa');
  const { search } = await first.restart();
  expect(await search('old 1')).toEqual({ rows: [video], asked: false });
  expect(await search('old 0')).toMatchObject({ asked: true });
});

test('an answer of the wrong shape leaves the last chart', async () => {
  await startServers();
  const { videos, get, ask } = await launch();
  const { rows } = await ask(videos.videoChart());
  expect(rows).toHaveLength(50);
  get.mockResolvedValue({ data: '<html>Sign in to the Wi-Fi</html>' });
  await videos.refreshCharts();
  expect(await ask(videos.videoChart())).toEqual({ rows, asked: true });
});

test.each([
  ['an hour', new Date(Date.now() - HOUR).toISOString(), true],
  ['a whole week', undefined, false],
])(
  'half an hour on, songs that were counted for %s are stale or not',
  async (_, countedSince, asked) => {
    await startServers();
    const { videos, get, ask } = await launch();
    const song = {
      songId: 's',
      artist: 'A',
      title: 'B',
      rank: 1,
      plays: 2,
      days: [],
      stations: [],
    };
    get.mockResolvedValue({ data: [{ ...song, countedSince }] });
    await ask(videos.songChart());
    moveClock(0.5);
    expect(await ask(videos.songChart())).toMatchObject({ rows: [song], asked });
  },
);
