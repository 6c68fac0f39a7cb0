import { button, miniPlayer } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { listenTo } from './support/recordings';

const stations = { a: { title: 'Artist A - Song B' }, b: {}, c: {} };

test.beforeEach(async ({ page, startStack }) => {
  await page.goto((await startStack({ stations })).url);
});

test('a double click presses one button, and never the one that takes its place', async ({
  page,
}) => {
  await button(page, 'Stand-in a').click();
  await expect(miniPlayer(page)).toContainText('Song B');
  await button(page, 'Open Now Playing').dblclick({ delay: 50 });
  await expect(page).toHaveURL(/now-playing/);
  await expectSound(page);

  await button(page, 'Record').dblclick({ delay: 50 });
  await expect(page.getByText(/^0:0[2-9]$/).filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Stop recording')).toBeVisible();
  await button(page, 'Next station').dblclick({ delay: 50 });
  await expectSound(page, { source: '/bridge/c/' });
});

test('the mini player goes back to Now Playing instead of opening a second one', async ({
  page,
}) => {
  await listenTo(page, 'Stand-in a');
  await button(page, /^Data usage/).click();
  await button(page, 'Open Now Playing').click();
  await button(page, 'Stop').click();
  await expect(page.getByRole('heading', { name: 'Top stations' })).toBeVisible();
});

test('the offer to resume the radio goes once the radio plays', async ({ page }) => {
  await listenTo(page, 'Stand-in a');
  await button(page, 'Watch video').click();
  await expect(page.getByText('No video found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Resume radio')).toBeVisible();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  // Counted once, since every toast goes by itself in the end.
  expect(await button(page, 'Resume radio').count()).toBe(0);
});

test('Escape closes a sheet', async ({ page }) => {
  await button(page, 'Settings').click();
  await button(page, /^Theme/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/settings/);
});

test('Browse says when the device is offline', async ({ page, context }) => {
  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('tab', { name: 'World' }).click();
  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
});

test('in landscape a toast sits just above the mini player', async ({ page }) => {
  await button(page, 'Stand-in a').click();
  await miniPlayer(page).getByRole('button', { name: /^Add/ }).click();
  await page.setViewportSize({ width: 740, height: 360 });
  await miniPlayer(page)
    .getByRole('button', { name: /^Remove/ })
    .click();
  const toast = await page.getByRole('alert').boundingBox();
  const bar = await miniPlayer(page).boundingBox();
  const gap = Number(bar?.y) - Number(toast?.y) - Number(toast?.height);
  expect(gap).toBeGreaterThanOrEqual(0);
  expect(gap).toBeLessThan(24);
});

test.describe('a second tab', () => {
  test('blames the first tab, and not a full disk, for what it cannot save', async ({
    page,
    context,
  }) => {
    await expect(page.getByText('Tap ♥ on any station')).toBeVisible();
    const second = await context.newPage();
    await second.goto(page.url());
    await button(second, 'Add Stand-in b to favourites').click();
    await expect(second.getByRole('alert')).toContainText(/favourites.*Close any other copy/);
    await listenTo(second, 'Stand-in a');
    await button(second, 'Record').click();
    await expect(second.getByRole('alert')).toContainText(/recordings.*Close any other copy/);
  });
});
