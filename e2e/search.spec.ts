import type { Locator, Page } from '@playwright/test';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

const SONGS = {
  one: { title: 'Artist A - Song B', station: { name: 'Radio One', city: 'Athens' } },
  two: { title: 'Μιχάλης Χατζηγιάννης – Δεν Φεύγω', station: { name: 'Radio Two', city: 'Corfu' } },
};

const search = (page: Page, text: string): Promise<void> => page.getByRole('searchbox').fill(text);
const segment = (page: Page, name: string | RegExp): Locator => page.getByRole('tab', { name });
const row = (page: Page, station: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${station},`) });
const isSongSearch = (url: URL): boolean => url.searchParams.has('playing');

test('acceptance check 5: a song on air is listed under "Playing now"', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS });
  await page.goto(stack.url);
  await segment(page, 'Search').click();
  await search(page, 'song b');

  await segment(page, 'Playing now, 1').click();
  await expect(row(page, 'Radio One')).toContainText('Song B');
  await expect(row(page, 'Radio Two')).toBeHidden();
  await row(page, 'Radio One').click();
  await expectSound(page, { source: '/bridge/one/' });
});

test('Greeklish finds an unparsed Greek title, and the list follows the air', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS, watchTiming: { rankedEveryMs: 500 } });
  await page.goto(`${stack.url}/search`);
  await search(page, 'feygw xatzhgiannhs');
  await expect(row(page, 'Radio Two')).toContainText('Δεν Φεύγω');

  stack.standins.two.setTitle('Artist C - Song D');
  await expect(segment(page, 'Playing now, 0')).toBeVisible({ timeout: 30_000 });
});

test('stations are found by town in either language, world ones too, and videos open', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS });
  await page.goto(`${stack.url}/search`);
  await search(page, 'Κέρκυρα');
  await expect(segment(page, 'Stations, 1')).toHaveAttribute('aria-selected', 'true');
  await expect(row(page, 'Radio Two')).toBeVisible();

  await search(page, 'france inter');
  await expect(row(page, 'France Inter')).toBeVisible();

  await search(page, 'misirlou');
  await segment(page, 'Videos, 1').click();
  await page.getByRole('button', { name: /Μισιρλού/ }).click();
  await expect(page).toHaveURL(/\/video\?id=misirlou/);
});

test('one letter asks nothing, and a late answer never replaces a newer one', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS });
  const asked: (string | null)[] = [];
  const release = Promise.withResolvers<void>();
  const released = Promise.withResolvers<void>();
  await page.route(isSongSearch, async (route) => {
    const query = new URL(route.request().url()).searchParams.get('playing');
    asked.push(query);
    if (query !== 'song b') return route.continue();
    await release.promise;
    await route.continue();
    released.resolve();
  });
  await page.goto(`${stack.url}/search`);

  await search(page, 's');
  await page.waitForTimeout(600);
  await search(page, 'song b');
  await expect.poll(() => asked).toEqual(['song b']);
  await search(page, 'hatzigiannis');
  await expect(row(page, 'Radio Two')).toBeVisible();

  release.resolve();
  await released.promise;
  await page.waitForTimeout(500);
  await expect(row(page, 'Radio Two')).toBeVisible();
  await expect(row(page, 'Radio One')).toBeHidden();
});

test('a first sweep is not "no results", and a failure offers a retry', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS });
  await page.route(isSongSearch, (route) =>
    route.fulfill({ json: [], headers: { 'x-sweep': 'running' } }),
  );
  await page.goto(`${stack.url}/search`);
  await search(page, 'song b');
  await segment(page, /^Playing now/).click();
  await expect(page.getByText('Still checking stations')).toBeVisible();
  await expect(page.getByText('is playing that now')).toBeHidden();

  await page.route(isSongSearch, (route) => route.fulfill({ status: 500 }));
  await expect(page.getByText("The search didn't go through")).toBeVisible();
  await expect(page.getByText('is playing that now')).toBeHidden();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(row(page, 'Radio One')).toBeVisible();
});

test('offline, Search says so, still finds stations, and recovers by itself', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: SONGS });
  await page.goto(`${stack.url}/search`);
  await search(page, 'corfu');
  await expect(row(page, 'Radio Two')).toBeVisible();

  await stack.stopBackend();
  await search(page, 'αθηνα');
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(row(page, 'Radio One')).toBeVisible();
  await search(page, 'artist song b');
  await expect(page.getByText('when you are back online')).toBeVisible();

  await stack.startBackend();
  await expect(row(page, 'Radio One')).toContainText('Song B');
  await expect(page.getByText('You are offline')).toBeHidden();
});
