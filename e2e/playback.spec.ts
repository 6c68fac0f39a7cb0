import { button, miniPlayer, stationButton } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

const playerRequests = (standin) => standin.requests.filter((request) => !request.wantsMetadata);
const openToPlayer = (standin) => playerRequests(standin).filter(({ open }) => open).length;

async function tapA({ page, startStack }, a = {}, options = {}) {
  const stack = await startStack({ stations: { a, b: {} }, ...options });
  await page.goto(stack.url);
  await stationButton(page, 'Stand-in a').click();
  return { stack, ...stack.standins };
}

test('acceptance check 4: after 3 retries a dead station is unavailable, with Next', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack }, { fault: 'not-found' });
  for (const retry of [1, 2, 3])
    await expect(miniPlayer(page)).toContainText(`Retrying (${retry} of 3)`);
  await expect(miniPlayer(page)).toContainText('Station unavailable');

  const times = playerRequests(a).map(({ at }) => at);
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
  'windows-1253',
  'web-page-for-browsers',
]) {
  test(`a station with ${fault} plays and names the song`, async ({ page, startStack }) => {
    await tapA({ page, startStack }, { fault, codec: 'aac', title: "Ρόκκος - Σ' αγαπώ" });
    await expectSound(page);
    await expect(miniPlayer(page)).toContainText("Ρόκκος – Σ' αγαπώ");
  });
}

for (const fault of ['refused', 'web-page', 'never-answers', 'stalls', 'resets', 'ends']) {
  test(`sound returns by itself after: ${fault}`, async ({ page, startStack }) => {
    const { a } = await tapA({ page, startStack });
    await expectSound(page);
    a.setFault(fault);
    await expect(miniPlayer(page)).toContainText('Retrying (1 of 3)', { timeout: 25_000 });
    a.setFault(null);
    await expectSound(page, { timeout: 25_000 });
    await expect.poll(() => openToPlayer(a)).toBe(1);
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

test('a dead main address gives way to the alternate', async ({ page, startStack }) => {
  await tapA(
    { page, startStack },
    { fault: 'refused' },
    {
      catalogue: ([a, b]) => [{ ...a, alternateStreams: [{ url: b.streamUrl }] }],
    },
  );
  await expectSound(page, { source: '/bridge/a/1/' });
});

test('an outage says offline, outlasts the retries, and ends in sound', async ({
  page,
  startStack,
}) => {
  const { stack } = await tapA({ page, startStack });
  await expectSound(page);
  await stack.stopBackend();
  await expect(miniPlayer(page)).toContainText('You are offline');
  await page.waitForTimeout(16_000);
  await expect(miniPlayer(page)).toContainText('You are offline');
  await stack.startBackend();
  await expectSound(page, { source: '/bridge/a/' });
});

test('Pause and Stop close the connection, and Play opens a new one', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack });
  await expectSound(page);
  await button(page, 'Pause').click();
  await expect.poll(() => openToPlayer(a)).toBe(0);
  await expectSilence(page);
  await button(page, 'Play').click();
  await expectSound(page);
  expect(playerRequests(a)).toHaveLength(2);
  await button(page, 'Stop').click();
  await expect(miniPlayer(page)).toHaveCount(0);
  await expect.poll(() => openToPlayer(a)).toBe(0);
});

test("a pause by the browser's media keys starts no retry, and their Play rejoins", async ({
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
  expect(playerRequests(a).map(({ open }) => open)).toEqual([false]);
  await page.evaluate(() => window.mediaKeys.play());
  await expectSound(page);
});

test('Now Playing follows the title, and a title with no separator has no video', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA(
    { page, startStack },
    { title: 'Now On Air: Γλυκερία - <b>Τα Δαχτυλίδια</b> [a1R]' },
  );
  await button(page, 'Open Now Playing').click();
  await expect(page.getByText('<b>Τα Δαχτυλίδια</b>', { exact: true })).toBeVisible();
  await expect(button(page, 'Watch video')).toBeEnabled();

  a.setTitle('Δελτίο Ειδήσεων');
  await expect(page.getByText('Δελτίο Ειδήσεων').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Watch video')).toBeDisabled();
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Δελτίο Ειδήσεων');
});
