import { button, stationButton } from './support/app';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Ραδιοφωνικός Σταθμός της Εκκλησίας';
const handle = (page, id) => button(page, new RegExp(`^Move Stand-in ${id},`));
const expectOrder = (page, ids) =>
  expect(
    page
      .getByTestId('favourites')
      .filter({ visible: true })
      .getByRole('button', { name: /^Stand-in/ }),
  ).toHaveText([...ids].map((id) => new RegExp(`^Stand-in ${id}`)));

async function openFavourites(page, startStack, ids) {
  const stations = Object.fromEntries([...ids].map((id) => [id, {}]));
  await page.goto((await startStack({ stations, env: { WATCH_MAX_KBPS: '0' } })).url);
  for (const id of ids) await button(page, `Add Stand-in ${id} to favourites`).click();
  await button(page, 'See all').click();
  await expectOrder(page, ids);
}

async function pickUp(page, id, distance) {
  const { x, y } = await handle(page, id).boundingBox();
  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 24, y + 24 + distance, { steps: Math.ceil(distance / 6) });
}

test('no heart moves the grid: not the first, a long name, or the last one taken back', async ({
  page,
  startStack,
}) => {
  await page.goto(
    (await startStack({ stations: { a: {}, b: { station: { name: LONG_NAME } } } })).url,
  );
  const gridTop = async () => (await stationButton(page, 'Stand-in a').last().boundingBox()).y;
  await page.getByText('Tap ♥ on any station').waitFor();
  const before = await gridTop();
  for (const [label, count] of [
    ['Add Stand-in a to favourites', 1],
    [`Add ${LONG_NAME} to favourites`, 2],
    ['Remove Stand-in a from favourites', 1],
    [`Remove ${LONG_NAME} from favourites`, 0],
  ] as const) {
    await button(page, label).last().click();
    await expect(page.getByTestId('favourites').getByLabel(/^Remove /)).toHaveCount(count);
    expect(await gridTop(), label).toBe(before);
  }
});

test('eight favourites all show, and keep the order that a drag or the keyboard gives', async ({
  page,
  startStack,
}) => {
  await openFavourites(page, startStack, 'abcdefgh');
  await expect(handle(page, 'h')).toBeInViewport();
  await pickUp(page, 'b', 3 * 72);
  await page.mouse.up();
  await expectOrder(page, 'acdebfgh');
  await expect(button(page, 'Move up')).toBeHidden();

  await handle(page, 'h').press('Enter');
  // The menu ignores taps until it has slid into place.
  await expect(async () => {
    await button(page, 'Move to top').press('Enter', { timeout: 500 });
    await expect(handle(page, 'h')).toHaveAccessibleName(/1 of 8/, { timeout: 2000 });
  }).toPass();
  await button(page, 'Back').click();
  await expectOrder(page, 'hacdebfg');
  await page.reload();
  await expectOrder(page, 'hacdebfg');
});

test('a drag to the edge scrolls a long list to its end', async ({ page, startStack }) => {
  await openFavourites(page, startStack, 'abcdefghijklmnop');
  await expect(handle(page, 'p')).not.toBeInViewport();
  await pickUp(page, 'a', page.viewportSize().height - 110);
  await expect(handle(page, 'p')).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(1000);
  await page.mouse.up();
  await expectOrder(page, 'bcdefghijklmnopa');
});
