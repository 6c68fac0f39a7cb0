import type { Page } from '@playwright/test';
import { button } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

async function dragUp(page: Page, name: string, distance: number): Promise<void> {
  const { x, y, width, height } = (await button(page, name).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height - 30);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height - 30 - distance, { steps: 8 });
  await page.mouse.up();
}

test('car mode starts the first favourite, and a swipe up leaves it playing', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {}, b: {} } });
  await page.goto(url);
  await button(page, 'Add Stand-in b to favourites').click();
  await button(page, 'Car mode').click();
  await expect(page.getByRole('heading', { name: 'Stand-in b' })).toHaveCSS('font-size', '40px');

  // A finger that slips on a bump has still pressed the button.
  await dragUp(page, 'Play', 20);
  await expectSound(page, { source: '/bridge/b/' });
  await dragUp(page, 'Pause', 120);
  await expect(page).toHaveURL(`${url}/`);
  await expectSound(page, { source: '/bridge/b/' });
});

test('in landscape it shows the retries and "Station unavailable", and its buttons stay put', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { dead: { fault: 'not-found' }, b: {} } });
  await page.setViewportSize({ width: 640, height: 320 });
  await page.goto(`${url}/car`);
  const before = (await button(page, 'Next station').boundingBox())!;
  expect(Math.min(before.width, before.height)).toBeGreaterThan(120);

  await button(page, 'Play').click();
  await expect(page.getByRole('status')).toHaveText('Retrying (2 of 3)…');
  await expect(page.getByRole('status')).toHaveText('Station unavailable', { timeout: 30_000 });
  expect(await button(page, 'Next station').boundingBox()).toEqual(before);

  await button(page, 'Next station').click();
  await expectSound(page, { source: '/bridge/b/' });
  await button(page, 'Pause').click();
  await expectSilence(page);
  await button(page, 'Exit car mode').click();
  await expect(page).toHaveURL(`${url}/`);
});
