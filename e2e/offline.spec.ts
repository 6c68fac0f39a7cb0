import { button } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

test('acceptance check 12: in airplane mode Search says so, and Favourites and Recordings load', async ({
  page,
  context,
  startStack,
}) => {
  const stack = await startStack({ stations: { a: {}, b: {} } });
  const tab = (name: string) => page.getByRole('tab', { name });
  const offline = page.getByText('You are offline');
  await page.goto(stack.url);
  await button(page, 'Add Stand-in b to favourites').click();
  await button(page, 'Stand-in a').click();
  await expectSound(page);
  await button(page, 'Open Now Playing').click();
  await button(page, 'Record').click();
  await page.waitForTimeout(3000);
  await button(page, 'Stop recording').click();
  await button(page, 'Stop').click();

  // A phone has the app installed; here only its files are served while the rest is cut off.
  await page.route(/\/(stations|videos|bridge)\b/, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(button(page, 'Stand-in a')).toBeVisible();
  await context.setOffline(true);
  await stack.stopBackend();

  await expect(offline).toBeVisible();
  await expect(button(page, 'Stand-in b')).toHaveCount(2);
  await tab('Search').click();
  await expect(page).toHaveURL(/search/);
  await expect(offline).toBeVisible();
  await tab('Recordings').click();
  await button(page, /^Play .*Stand-in a/).click();
  await expectSound(page, { source: 'blob:' });

  await tab('Home').click();
  await button(page, 'Stand-in a').click();
  await expect(offline.filter({ visible: true })).toHaveCount(2);
  await page.unrouteAll();
  await stack.startBackend();
  await context.setOffline(false);
  await expectSound(page);
  await expect(offline).toHaveCount(0);
});
