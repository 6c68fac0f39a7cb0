import type { Page } from '@playwright/test';
import { button } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { setNetworkType } from './support/network';
import { openConnections } from './support/playback';

const NOTICE = 'You are listening on mobile data';
const meter = (page: Page) => button(page, /^Data usage: /);

/** `place` is a period, a line and a network, as a screen reader says them. */
async function megabytes(page: Page, place: string): Promise<number> {
  return parseFloat(await page.getByRole('group', { name: `${place}:` }).innerText());
}

test('acceptance check 11: a minute at 128 kbps on cellular shows about 1.0 MB under mobile', async ({
  page,
  startStack,
}) => {
  test.slow();
  const { url, standins } = await startStack({
    stations: { a: { bitrateKbps: 128, title: 'A - B' } },
    env: { WATCH_MAX_KBPS: '0' },
  });
  await setNetworkType(page, 'cellular');
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await button(page, 'Open Now Playing').click();
  await page.waitForFunction(
    () => [...window.playedMedia].some((media) => media.currentTime >= 60),
    undefined,
    { polling: 100, timeout: 100_000 },
  );
  await button(page, 'Pause').click();
  await expect(meter(page)).toHaveText(/^1\.\d\d MB this session · Mobile data$/);
  await meter(page).click();

  const shown = await megabytes(page, 'Today, Listening, Mobile');
  expect(standins.a.requests).toHaveLength(1);
  const sent = standins.a.requests[0].bytesSent / 1e6;
  test.info().annotations.push({ type: 'MB', description: `${shown} shown, ${sent} sent` });
  // 0.96 MB, and the opening burst.
  expect(shown).toBeCloseTo(1.03, 1);
  expect(Math.abs(shown / sent - 1)).toBeLessThanOrEqual(0.01);
  expect(await megabytes(page, 'Today, Total, Wi-Fi')).toBe(0);
  expect(await megabytes(page, 'All time, Listening, Mobile')).toBe(shown);
});

test('the counts outlive a restart, and go only when a reset is confirmed', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await expectSound(page);
  await button(page, 'Pause').click();
  await button(page, 'Settings').click();
  await button(page, /^Data usage/).click();
  const total = () => megabytes(page, 'All time, Total, Wi-Fi');
  await expect.poll(total).toBeGreaterThan(0);

  await page.reload();
  await button(page, 'Reset').click();
  await button(page, 'Cancel').click();
  expect(await total()).toBeGreaterThan(0);
  await button(page, 'Reset').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  await expect.poll(total).toBe(0);
});

test('a handover to cellular brings one notice, on whichever screen is open', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {}, b: {} } });
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await button(page, 'Open Now Playing').click();
  await expect(meter(page)).toContainText('Wi-Fi');
  await expect(page.getByText(NOTICE)).toHaveCount(0);

  await setNetworkType(page, 'cellular');
  await expect(page.getByText(NOTICE)).toBeVisible();
  await button(page, 'Car mode').click();
  await expect(page.getByText(NOTICE)).toBeVisible();
  await button(page, 'Close').click();

  await setNetworkType(page, 'wifi');
  await setNetworkType(page, 'cellular');
  await button(page, 'Next station').click();
  await expectSound(page, { source: '/bridge/b/' });
  await expect(page.getByText(NOTICE)).toHaveCount(0);
});

test('while a station plays, only the meter changes; paused, it stands still', async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({
    stations: { a: { title: 'Artist A - Song B' } },
    env: { WATCH_MAX_KBPS: '0' },
  });
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await button(page, 'Open Now Playing').click();
  await expect(button(page, 'Watch video')).toBeEnabled();
  await expectSound(page);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const changed = await meter(page).evaluate(async (element) => {
    const places = new Set<string>();
    new MutationObserver((changes) => {
      for (const { target } of changes)
        places.add(element.contains(target) ? 'meter' : 'elsewhere');
    }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return [...places];
  });
  expect(changed).toEqual(['meter']);

  await button(page, 'Pause').click();
  await expectSilence(page);
  await expect.poll(() => openConnections(standins.a)).toBe(0);
  const reading = await meter(page).innerText();
  await page.waitForTimeout(2000);
  await expect(meter(page)).toHaveText(reading);
});
