import type { Locator, Page } from '@playwright/test';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

const stationIn = (name: string, genre: string, region?: string, country = 'GR') => ({
  title: `Artist - Song of ${name}`,
  station: { name, genres: [genre], region, country },
});
const STATIONS = {
  alpha: stationIn('Alpha', 'news', 'Crete'),
  beta: stationIn('Beta', 'music', 'Crete'),
  gamma: stationIn('Gamma', 'news', 'Attica'),
  delta: stationIn('Delta', 'news', 'Crete'),
  web: stationIn('Web', 'music'),
  island: stationIn('Island', 'music', 'Cyprus', 'CY'),
};

const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name });
const row = (page: Page, station: string): Locator => button(page, new RegExp(`^${station},`));

async function filter(page: Page, name: string, choice: string): Promise<void> {
  await button(page, `${name}:`).click();
  await page.getByRole('radio', { name: choice }).click();
}

async function expectRows(page: Page, names: string[]): Promise<void> {
  await expect(button(page, /^\w+, /)).toHaveCount(names.length);
  for (const name of names) await expect(row(page, name)).toBeVisible();
}

test('filters narrow the list, and next and previous follow it', async ({ page, startStack }) => {
  const stack = await startStack({ stations: STATIONS });
  await page.goto(`${stack.url}/browse`);
  await expectRows(page, ['Alpha', 'Beta', 'Gamma', 'Delta', 'Web']);

  await filter(page, 'Genre', 'News');
  await filter(page, 'Region', 'Crete');
  await expectRows(page, ['Alpha', 'Delta']);
  await row(page, 'Alpha').click();
  await expectSound(page, { source: '/bridge/alpha/' });
  await button(page, 'Previous station').click();
  await expectSound(page, { source: '/bridge/delta/' });
  await button(page, 'Next station').click();
  await button(page, 'Next station').click();
  await expectSound(page, { source: '/bridge/delta/' });

  await filter(page, 'Region', 'No region');
  await button(page, 'Clear filters').click();
  await filter(page, 'Region', 'No region');
  await expectRows(page, ['Web']);
  await page.getByRole('tab', { name: 'Cyprus' }).click();
  await expectRows(page, ['Island']);
});

test('rows show what is on air, and are asked about once', async ({ page, startStack }) => {
  const stack = await startStack({ stations: STATIONS, watchTiming: { rankedEveryMs: 500 } });
  await expect
    .poll(async () => (await page.request.get(`${stack.url}/stations?ids=beta`)).text())
    .toContain('Song of Beta');
  const asked: string[] = [];
  page.on('request', (request) => {
    asked.push(...(new URL(request.url()).searchParams.get('ids')?.split(',') ?? []));
  });

  await page.goto(`${stack.url}/browse`);
  await expect(row(page, 'Beta')).toContainText('Artist – Song of Beta');
  await filter(page, 'Genre', 'Music');
  await page.waitForTimeout(1500);
  expect(asked).toEqual(['alpha', 'beta', 'gamma', 'delta', 'web']);
});

test('World loads on first use, pages a genre by 50, and keeps its place', async ({
  page,
  startStack,
}) => {
  const stack = await startStack({ stations: STATIONS });
  const downloads: string[] = [];
  page.on('request', (request) => downloads.push(request.url()));
  await page.goto(`${stack.url}/browse`);
  await page.getByRole('tab', { name: 'World' }).click();
  expect(downloads.join()).not.toContain('world-stations');

  await button(page, 'Jazz').click();
  await row(page, 'Jazz Radio Blues').click();
  await expectSound(page, { source: '/bridge/w-fr-jazz-radio-blues/' });
  expect(downloads.join()).toContain('world-stations');

  for (const shown of [50, 100]) {
    await expect(page.getByText(`${shown} of 104 stations`)).toBeVisible();
    await button(page, 'Show more').click();
  }
  await expect(page.getByText('104 of 104 stations')).toBeVisible();
  await expect(button(page, 'Show more')).toBeHidden();

  await page.getByText('104 of 104 stations').scrollIntoViewIfNeeded();
  // A row counts as the listener's place once it has rested in view.
  await page.waitForTimeout(600);
  await page.getByRole('tab', { name: 'Greece' }).click();
  await expect(row(page, 'Alpha')).toBeVisible();
  await page.getByRole('tab', { name: 'World' }).click();
  await expect(row(page, 'Jazz901 Swing & Blues')).toBeInViewport();
  await button(page, 'Back to genres').click();
  await expect(button(page, 'Classical')).toBeVisible();
});
