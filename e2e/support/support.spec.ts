// Other tests are only as good as these helpers, so they are tried here on a bare page.
import { expectSilence, expectSound, soundingSources } from './audio';
import { expect, test } from './fixtures';
import { setNetworkType } from './network';
import { scaleText } from './screenshot';

test('hears sound, and silence once the station is gone', async ({ page, startStack }) => {
  const { url, standins } = await startStack({ stations: { one: { codec: 'aac' } } });
  const source = `${url}/bridge/one/0/audio`;
  await page.goto(`${url}/stations`);
  expect(await soundingSources(page, source)).toEqual([]);
  await page.evaluate((address) => new Audio(address).play(), source);
  await expectSound(page, { source });
  standins.one.setFault('stalls');
  await expectSilence(page, { source });
});

test('reaches only loopback addresses, and notes the rest', async ({
  page,
  startStack,
  browserRecord,
}) => {
  const { url } = await startStack({ stations: { one: {} } });
  // Left alone, Chromium would resolve this name to the same server.
  const byName = `http://outside.localhost:${new URL(url).port}/stations`;
  await page.goto(`${url}/stations`);
  await expect(page.goto(byName)).rejects.toThrow('ERR_NAME_NOT_RESOLVED');
  expect(browserRecord.outsideRequests).toContain(byName);
});

test('stops the backend, and starts it again at the same address', async ({ startStack }) => {
  const stack = await startStack({ stations: { one: {} } });
  await stack.stopBackend();
  await expect(fetch(`${stack.url}/stations`)).rejects.toThrow();
  await stack.startBackend();
  expect((await fetch(`${stack.url}/stations`)).ok).toBe(true);
});

test('keeps the network type over a reload', async ({ page }) => {
  await setNetworkType(page, 'cellular');
  await page.reload();
  expect(await page.evaluate('navigator.connection.type')).toBe('cellular');
});

test('scales text once, nested text too', async ({ page }) => {
  await page.setContent('<div dir="auto" style="font: 14px/20px serif">a <span>b</span></div>');
  await scaleText(page, 2);
  await scaleText(page, 2);
  await expect(page.locator('span')).toHaveCSS('font-size', '28px');
  await expect(page.locator('span')).toHaveCSS('line-height', '40px');
});
