import { button } from './support/app';
import { expectSilence, expectSound, soundingSources } from './support/audio';
import { expect, test } from './support/fixtures';
import {
  chartRows,
  EMBED,
  expectNoVideo,
  expectVideo,
  libraryOf,
  playerOf,
  playerPage,
  videoPosition,
  watchSongOnAir,
} from './support/videos';

const SONG = 'DEIGMA AIGAIOU - SAMIOTISSA';

test('acceptance check 6: Watch video opens the player, and the radio pauses', async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({ stations: { a: { title: SONG } } });
  await watchSongOnAir(page, url);

  await expectVideo(page, 'samiotissa');
  await expectSilence(page);
  await expect.poll(() => standins.a.requests.filter(({ open }) => open)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Resume radio').click();
  await expectSound(page);
  await button(page, 'Back').click();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test("a video ends the radio's retries, and closing it offers the radio", async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({ stations: { a: { fault: 'not-found' } } });
  await page.goto(url);
  await page.getByRole('button', { name: /^Stand-in a/ }).click();
  await button(page, 'Top 50 Greece').click();
  await button(page, 'Shuffle').click();
  standins.a.setFault(null);

  // The longest wait between retries is 8 s.
  await expect
    .poll(() => videoPosition(page), { intervals: [200], timeout: 40_000 })
    .toBeGreaterThan(9);
  expect(await soundingSources(page)).toEqual([]);
  await button(page, 'Close video').click();
  await expectNoVideo(page);
  await button(page, 'Resume radio').click();
  await expectSound(page);
});

test('"On air now" tunes in and stops the video', async ({ page, startStack }) => {
  const { url } = await startStack({ stations: { a: { title: SONG } } });
  await expect
    .poll(async () => (await (await fetch(`${url}/videos/search?id=samiotissa`)).json())[0].onAir)
    .toHaveLength(1);
  await page.goto(`${url}/top-50`);
  await button(page, 'Play the video of Σαμιώτισσα').click();
  await expectVideo(page, 'samiotissa');

  await button(page, 'On air now on Stand-in a').click();
  await expectSound(page);
  await expectNoVideo(page);
});

test('pause, seek, automatic advance, next, previous and full screen all use one page', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack();
  await page.goto(`${url}/top-50`);
  await button(page, 'Play all').click();
  await expectVideo(page, 'thalassaki');
  let pageLoads = 0;
  page.on('framenavigated', () => (pageLoads += 1));

  await button(page, 'Pause').click();
  await expectNoVideo(page);
  const slider = page.getByRole('slider');
  await slider.click();
  await expect.poll(() => videoPosition(page)).toBeCloseTo(6, 0);
  await slider.press('ArrowRight');
  await expect.poll(() => videoPosition(page)).toBeCloseTo(11, 0);
  await button(page, 'Play').click();
  await expectVideo(page, 'misirlou');
  await expect(chartRows(page).nth(1)).toHaveAttribute('aria-current', 'true');

  await button(page, 'Next video').click();
  await expectVideo(page, 'samiotissa');
  await button(page, 'Full screen').click();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement !== null)).toBe(true);
  await button(page, 'Previous video').click();
  await expectVideo(page, 'misirlou');
  await button(page, 'Exit full screen').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(() => page.locator('iframe').boundingBox())
    .toEqual({ x: 0, y: 0, width: 844, height: 390 });
  expect(pageLoads).toBe(0);
});

test('a failed video offers retry and next, and play all skips it', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ env: await libraryOf('broken1', 'broken2', 'good') });
  await page.goto(`${url}/top-50`);
  await expect(chartRows(page)).toHaveCount(3);
  await chartRows(page).nth(1).click();
  await expect(page.getByText("This video couldn't be played.")).toBeVisible();
  await expect(playerOf(page).getByText('<b>broken2</b>')).toBeVisible();
  await button(page, 'Next video').first().click();
  await expectVideo(page, 'good');

  await button(page, 'Play all').click();
  await expect(page.getByText('Skipped “<b>broken2</b>”')).toBeVisible();
  await expectVideo(page, 'good');
});

test('with the backend down the saved chart stays, and a tapped video plays once it is back', async ({
  page,
  startStack,
}) => {
  const stack = await startStack();
  await page.goto(stack.url);
  await button(page, 'Top 50 Greece').click();
  await expect(chartRows(page)).toHaveCount(50);
  await button(page, 'Back').click();
  await stack.stopBackend();

  await button(page, 'Top 50 Greece').click();
  await chartRows(page).first().click();
  await expect(page.getByText('when the connection returns')).toBeVisible();
  await stack.startBackend();
  await expectVideo(page, 'thalassaki');
});

test.describe('an embedded page', () => {
  test.use({ expectedConsole: /sandbox/ });

  test('is shown, cannot take the viewer away, and is removed by Pause', async ({
    page,
    startStack,
  }) => {
    const { url } = await startStack({ env: await libraryOf('embed', 'good') });
    const body = `<a href="${EMBED}/site" target="_top">Leave</a>`;
    await page.route(`${EMBED}**`, (route) => route.fulfill({ contentType: 'text/html', body }));
    await page.goto(`${url}/video?id=embed`);

    const leave = playerPage(page).frameLocator('iframe').getByRole('link', { name: 'Leave' });
    await leave.click();
    await expect(page.getByRole('slider')).toBeHidden();
    await button(page, 'Pause').click();
    await expect(playerPage(page).locator('iframe')).toHaveCount(0);
    await button(page, 'Play').click();
    await expect(leave).toBeVisible();
    await button(page, 'Next video').click();
    await expectVideo(page, 'good');
    expect(page.url()).toBe(`${url}/video?id=embed`);
  });
});

test('the player page plays by itself from a videoId', async ({ page, startStack }) => {
  const { url } = await startStack();
  await page.goto(`${url}/videos/player?videoId=ballos`);
  await page.waitForFunction(() => document.querySelector('video')!.currentTime > 0);
  await expect(page).toHaveTitle('Μπάλος');
});
