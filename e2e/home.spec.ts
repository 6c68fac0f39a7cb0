import { button, miniPlayer, stationButton } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { bundledStations } from './support/stack';

const stations = { a: { title: 'Artist A - Song B' }, b: {}, c: {} };
const favourites = (page) =>
  page.getByTestId('favourites').getByRole('button', { name: /^Stand-in/ });

test('acceptance check 1: Home shows the top stations and the favourites hint', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({
    stations: {
      a: { station: { rank: 2 } },
      b: { station: { rank: 1 } },
      c: { station: { rank: undefined } },
    },
  });
  await page.goto(url);
  await expect(page.getByText('Tap ♥ on any station')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Stand-in/ })).toHaveText([
    /Stand-in b/,
    /Stand-in a/,
  ]);
});

test('acceptance check 2: a tap plays within 5 s and the mini player names the station', async ({
  page,
  startStack,
}) => {
  await page.goto((await startStack({ stations })).url);
  await stationButton(page, 'Stand-in a').click();
  await expectSound(page, { source: '/bridge/a/', timeout: 5000 });
  await expect(miniPlayer(page)).toContainText('Stand-in a');
  await expect(miniPlayer(page)).toContainText('Artist A – Song B');
});

test('acceptance check 3: a favourite is still there after a restart', async ({
  page,
  startStack,
}) => {
  await page.goto((await startStack({ stations })).url);
  await stationButton(page, 'Stand-in b').click();
  await expectSound(page);
  await miniPlayer(page).getByRole('button', { name: 'Add Stand-in b to favourites' }).click();
  await expect(favourites(page)).toHaveCount(1);
  await expectSound(page);
  await page.reload();
  await expect(favourites(page)).toHaveText([/Stand-in b/]);

  // The last station is offered, and is silent until tapped.
  await expect(miniPlayer(page)).toContainText('Stand-in b');
  await expectSilence(page);
  await button(page, 'Play').click();
  await expectSound(page, { source: '/bridge/b/' });
});

test('Undo puts a favourite back in its place, and next follows the favourites', async ({
  page,
  startStack,
}) => {
  await page.goto((await startStack({ stations })).url);
  for (const id of ['c', 'a']) await button(page, `Add Stand-in ${id} to favourites`).click();
  await button(page, 'Remove Stand-in c from favourites').first().click();
  await expect(favourites(page)).toHaveText([/Stand-in a/]);
  await button(page, 'Undo').click();
  await expect(favourites(page)).toHaveText([/Stand-in c/, /Stand-in a/]);

  await favourites(page).last().click();
  await button(page, 'Next station').click();
  await expectSound(page, { source: '/bridge/c/' });
});

test('with no cache a failure offers a retry, and with one the list stays', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations });
  // If the check for a connection failed too, its recovery would load the list with no tap.
  await page.route('**/stations', (route) =>
    route.request().method() === 'GET' ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await page.goto(url);
  await expect(page.getByText("The stations couldn't be loaded")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await stationButton(page, 'Stand-in a').click();
  await expectSound(page);

  // Two days on, the refresh hangs.
  await page.clock.setSystemTime(Date.now() + 48 * 3_600_000);
  await page.route('**/stations', () => {});
  const refresh = page.waitForRequest('**/stations');
  await page.reload();
  await refresh;
  await expect(stationButton(page, 'Stand-in c')).toBeVisible({ timeout: 5000 });
});

test('the whole real catalogue goes through the app', async ({
  page,
  startStack,
  browserRecord,
}) => {
  test.slow();
  let real = [];
  const { url } = await startStack({
    env: { WATCH_MAX_KBPS: '0' },
    async catalogue(_none, server) {
      const standin = server.add('all');
      return (real = await bundledStations('greek', () => standin.url));
    },
  });
  await page.goto(url);
  expect(real.length).toBeGreaterThan(500);

  const ranked = real.filter(({ rank }) => rank).sort((a, b) => a.rank - b.rank);
  await stationButton(page, ranked[0].name).click();
  for (const { id, name } of ranked) {
    await expect(miniPlayer(page)).toContainText(name);
    await expectSound(page, { source: `/bridge/${id}/` });
    await button(page, 'Next station').click();
  }
  await expect(miniPlayer(page)).toContainText(ranked[0].name);

  // Every station, ranked or not, can be shown and started.
  await page.getByRole('tab', { name: 'Browse' }).click();
  const seen = new Set();
  for (const tab of ['Greece', 'Cyprus']) {
    await page.getByRole('tab', { name: tab }).click();
    const listed = real.filter(({ country }) => (country === 'CY') === (tab === 'Cyprus'));
    await stationButton(page, listed[0].name).click();
    const names = await miniPlayer(page).evaluate(async (bar, count) => {
      const shown = [];
      while (shown.length < count) {
        shown.push(bar.querySelector('[data-testid="mini-player-station"]').textContent);
        bar.querySelector('[aria-label="Next station"]').click();
        await new Promise((resolve) => setTimeout(resolve, 20));
      }
      return shown;
    }, listed.length);
    for (const name of names) seen.add(name);
    await expectSound(page);
  }
  expect(seen).toEqual(new Set(real.map(({ name }) => name)));
  expect(browserRecord.outsideRequests).toEqual([]);
});

test.describe('on a Greek phone', () => {
  test.use({ locale: 'el-GR' });
  test('the app is in Greek', async ({ page, startStack }) => {
    await page.goto((await startStack({ stations })).url);
    await expect(page.getByText('Πατήστε ♥ σε οποιονδήποτε σταθμό')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'el');
  });
});
