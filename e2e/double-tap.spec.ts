import { button, miniPlayer } from './support/app';
import { doubleTap } from './support/double-tap';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test.beforeEach(async ({ page, startStack }) => {
  await page.goto((await startStack({ stations: { a: {}, b: {}, c: {} } })).url);
});

test('a double tap on a heart removes one favourite, though the next slides under it', async ({
  page,
}) => {
  for (const id of 'abc') await button(page, `Add Stand-in ${id} to favourites`).click();
  const hearts = page.getByTestId('favourites').getByRole('button', { name: /^Remove/ });
  await expect(hearts).toHaveCount(3);
  await doubleTap(hearts.first(), () => expect(hearts).toHaveCount(2));
  await page.waitForTimeout(500);
  await expect(hearts).toHaveCount(2);
  await hearts.first().tap();
  await expect(hearts).toHaveCount(1);
});

test('a second tap on the same control counts, also when its icon has changed', async ({
  page,
}) => {
  await button(page, 'Stand-in a').click();
  await doubleTap(button(page, 'Next station'), () =>
    expect(miniPlayer(page)).toContainText('Stand-in b'),
  );
  await expect(miniPlayer(page)).toContainText('Stand-in c');
  await doubleTap(button(page, 'Pause'), () => button(page, 'Play').waitFor());
  await expect(button(page, 'Pause')).toBeVisible();
});
