import { loadLoop, sourceAudioDir } from '@greek-radio/standin/audio-library';
import { id3Tag } from '../app/test/radio/simulator/broadcast';
import { miniPlayer } from './support/app';
import { expectSound, watchForGaps } from './support/audio';
import { expect, test } from './support/fixtures';
import { openConnections, tapA } from './support/playback';

const position = (page) =>
  page.evaluate(() => Math.max(...[...window.playedMedia].map((media) => media.currentTime)));

function advert(codec, kbps) {
  const { frames } = loadLoop(sourceAudioDir(), codec, kbps);
  return Buffer.concat(frames.slice(0, 6 / frames[0].seconds).map(({ bytes }) => bytes));
}

for (const codec of ['mp3', 'aac']) {
  test(`${codec}: a reset, an end and a hang are mended with no gap`, async ({
    page,
    startStack,
  }) => {
    const { a } = await tapA({ page, startStack }, { codec, burstBytes: 128 * 1024 });
    await expectSound(page);
    const gaps = await watchForGaps(page);
    for (const fault of ['resets', 'ends', 'never-answers']) {
      const before = a.requests.length;
      a.setFault(fault);
      await expect.poll(() => a.requests.length, { intervals: [50] }).toBeGreaterThan(before);
      a.setFault(null);
      await page.waitForTimeout(1200);
    }
    await expect.poll(() => position(page)).toBeGreaterThan(14);
    expect([await gaps(), openConnections(a)]).toEqual([0, 1]);
  });
}

test('a station that is down for 25 s is still tried, and returns with no tap', async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack });
  await expectSound(page);
  a.setFault('refused');
  await page.waitForTimeout(25_000);
  await expect(miniPlayer(page)).toContainText('Station unavailable. Still trying…');
  a.setFault(null);
  await expectSound(page);
  await expect.poll(() => openConnections(a)).toBe(1);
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

test("a portal's page for everything says offline, and ends in sound", async ({
  page,
  startStack,
}) => {
  const { a } = await tapA({ page, startStack });
  await expectSound(page);
  await page.route(/\/(bridge|stations)\b/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<html>Sign in</html>' }),
  );
  a.dropConnections();
  await expect(miniPlayer(page)).toContainText('You are offline');
  await page.unrouteAll();
  await expectSound(page);
});

test('the fifth address plays when four are dead', async ({ page, startStack }) => {
  const catalogue = ([a, b]) => {
    const urls = [...[1, 2, 3].map((n) => `${a.streamUrl}?${n}`), b.streamUrl];
    return [{ ...a, alternateStreams: urls.map((url) => ({ url })) }];
  };
  const { a } = await tapA({ page, startStack }, { fault: 'not-found' }, { catalogue });
  await expectSound(page, { source: '/bridge/a/4/' });
  expect(a.requests).toHaveLength(4);
});

test('a file in place of the broadcast plays once, and is then unavailable', async ({
  page,
  startStack,
}) => {
  await tapA({ page, startStack }, { fault: 'file' });
  await expectSound(page);
  await expect(miniPlayer(page)).toContainText('Station unavailable', { timeout: 40_000 });
  expect(await position(page)).toBeLessThanOrEqual(5);
});

for (const [name, preRoll] of [
  ['at another sample rate', () => advert('mp3', 32)],
  ['in another codec', () => advert('aac', 64)],
  ['with 140 KB of cover art', () => Buffer.concat([id3Tag(140_000), advert('mp3', 64)])],
]) {
  test(`a pre-roll ${name} leads to the broadcast`, async ({ page, startStack }) => {
    const { a } = await tapA({ page, startStack }, { preRoll: preRoll() });
    await expect.poll(() => position(page), { timeout: 25_000 }).toBeGreaterThan(8);
    expect(a.requests).toHaveLength(1);
  });
}

test('behind a 16 s burst, a title waits for its song', async ({ page, startStack }) => {
  const { a } = await tapA({ page, startStack }, { burstBytes: 256_000, title: 'A - First' });
  await expect(miniPlayer(page)).toContainText('A – First');
  a.setTitle('A - Second');
  const songBegins = a.requests[0].bytesSent / 16_000;
  const shownAt = await page.waitForFunction(
    () =>
      document.body.textContent.includes('A – Second') &&
      [...window.playedMedia].at(-1).currentTime,
    undefined,
    { timeout: 40_000 },
  );
  expect(Math.abs((await shownAt.jsonValue()) - songBegins)).toBeLessThan(1.5);
});

test('a browser with no MediaSource plays directly, with titles', async ({ page, startStack }) => {
  await page.addInitScript(() => delete window.MediaSource);
  await tapA({ page, startStack }, { title: 'A - B' });
  await expectSound(page, { source: '/bridge/a/0/audio' });
  await expect(miniPlayer(page)).toContainText('A – B');
});
