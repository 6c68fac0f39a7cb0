import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

const HOUR = 3_600_000;

afterEach(() => jest.restoreAllMocks());

test('a search is kept across a restart for 6 hours, and after that as the fallback', async () => {
  const stack = await startServers();
  const first = await startServices();
  const found = await first.videos.search('samiotissa');
  expect(found).toMatchObject([{ title: 'Σαμιώτισσα' }]);
  await first.videos.refreshChart();
  first.quit();

  const { videos, backend } = await startServices();
  const get = jest.spyOn(backend, 'get');
  const now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now + 5 * HOUR);
  expect(await videos.search('samiotissa')).toEqual(found);
  expect(get).not.toHaveBeenCalled();

  await stack.stopBackend();
  clock.mockReturnValue(now + 7 * HOUR);
  expect(await videos.search('samiotissa')).toEqual(found);
  expect(get).toHaveBeenCalledTimes(1);
  await expect(videos.search('never asked')).rejects.toThrow();
});

test('an answer of the wrong shape leaves the last chart', async () => {
  await startServers();
  const { videos, backend } = await startServices();
  await videos.refreshChart();
  jest.spyOn(backend, 'get').mockResolvedValue({ data: '<html>Sign in to the Wi-Fi</html>' });
  await videos.refreshChart();
  const { entries, download } = videos.chart.getState();
  expect([entries.length, download]).toEqual([50, 'failed']);
});
