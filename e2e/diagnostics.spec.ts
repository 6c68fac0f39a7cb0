import app from '../app/app.json' with { type: 'json' };
import { button } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the diagnostics give the version, the browser and what failed, and go to no server', async ({
  page,
  startStack,
  browserRecord,
}) => {
  const stack = await startStack({
    stations: { a: {} },
    catalogue: ([a]) => [{ ...a, streamUrl: `${a.streamUrl}?token=mystiko` }],
  });
  const uploads = [];
  page.on('request', (request) => request.postData() && uploads.push(request.url()));
  await page.goto(stack.url);
  await button(page, 'Stand-in a').click();
  await expectSound(page);

  await stack.stopBackend();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('kryfo');
  await page.getByRole('tab', { name: /^Videos/ }).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Settings').click();
  await button(page, /^Share diagnostics/).click();
  await expect(page.getByRole('alert')).toContainText('Copied');

  const report = await page.evaluate(() => navigator.clipboard.readText());
  expect(report).toContain(`Greek Radio ${app.expo.version}\nBrowser: Mozilla`);
  expect(report).toMatch(/Loading .* failed: /);
  expect(report).not.toMatch(/mystiko|kryfo/);
  expect([...uploads, ...browserRecord.outsideRequests]).toEqual([]);
});
