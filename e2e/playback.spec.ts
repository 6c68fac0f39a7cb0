import { button, miniPlayer } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { openConnections, tapA } from './support/playback';

test('acceptance check 4: after 3 retries a dead station is unavailable, with Next', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack }, { fault: 'not-found' });
  for (const retry of [1, 2, 3])
    await expect(miniPlayer(page)).toContainText(`Retrying (${retry} of 3)`);
  await expect(miniPlayer(page)).toContainText('Station unavailable');

  const times = a.requests.map(({ at }) => at);
  const gaps = times.slice(1).map((at, index) => at - times[index]);
  expect(gaps.map((gap) => 2 * Math.floor(gap / 2000))).toEqual([2, 4, 8]);
  await expect(button(page, 'Next station')).toHaveText('Next station');
  await button(page, 'Next station').click();
  await expectSound(page, { source: '/bridge/b/' });
});

for (const fault of [
  'redirect',
  'pls',
  'm3u',
  'icy-status',
  'odd-header',
  'windows-1253',
  'web-page-for-browsers',
]) {
  test(`a station with ${fault} plays and names the song`, async ({ page, startStack }) => {
    await tapA({ page, startStack }, { fault, codec: 'aac', title: "Ρόκκος - Σ' αγαπώ" });
    await expectSound(page);
    await expect(miniPlayer(page)).toContainText("Ρόκκος – Σ' αγαπώ");
  });
}

test('HLS plays directly', async ({ page, startStack }) => {
  await tapA({ page, startStack }, { fault: 'hls' });
  await expectSound(page, { source: '.m3u8' });
  await expect(miniPlayer(page)).toContainText('Live');
});

test('a chained Ogg stream is still sounding after its song changes', async ({
  page,
  startStack,
}) => {
  await tapA({ page, startStack }, { fault: 'chained-ogg' });
  await expectSound(page);
  await page.waitForTimeout(20_000);
  await expectSound(page);
});

test('Pause and Stop close the connection, and Play opens a new one', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack });
  await expectSound(page);
  await button(page, 'Pause').click();
  await expect.poll(() => openConnections(a)).toBe(0);
  await expectSilence(page);
  await button(page, 'Play').click();
  await expectSound(page);
  expect(a.requests).toHaveLength(2);
  await button(page, 'Stop').click();
  await expect(miniPlayer(page)).toHaveCount(0);
  await expect.poll(() => openConnections(a)).toBe(0);
});

test("the browser's media keys pause with no retry, rejoin, and skip", async ({
  page,
  startStack,
}) => {
  await page.addInitScript(() => {
    window.mediaKeys = {};
    navigator.mediaSession.setActionHandler = (name, handler) => (window.mediaKeys[name] = handler);
  });
  const { a } = await tapA({ page, startStack });
  await expectSound(page);
  await page.evaluate(() => window.mediaKeys.pause());
  await expect(miniPlayer(page)).toContainText('Paused');
  await page.waitForTimeout(2500);
  expect(a.requests.map(({ open }) => open)).toEqual([false]);
  await page.evaluate(() => window.mediaKeys.play());
  await expectSound(page);
  await page.evaluate(() => window.mediaKeys.nexttrack());
  await expectSound(page, { source: '/bridge/b/' });
});

test('Now Playing follows the title, and a title with no separator has no video', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA(
    { page, startStack },
    { title: 'Now On Air: Γλυκερία - Τα Δαχτυλίδια <3 [a1R]' },
  );
  await button(page, 'Open Now Playing').click();
  await expect(page.getByText('Τα Δαχτυλίδια <3', { exact: true })).toBeVisible();
  await expect(button(page, 'Watch video')).toBeEnabled();

  a.setTitle('Δελτίο Ειδήσεων');
  await expect(page.getByText('Δελτίο Ειδήσεων').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Watch video')).toBeDisabled();
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Δελτίο Ειδήσεων');
});
