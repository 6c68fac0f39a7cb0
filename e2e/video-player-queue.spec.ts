import { button } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import {
  expectVideo,
  libraryOf,
  listenInFullPlayer,
  videoPosition,
  watchSongOnAir,
} from './support/videos';

const SONG = 'DEIGMA AIGAIOU - SAMIOTISSA';

test('once the filter is cleared, the whole list is the queue', async ({ page, startStack }) => {
  const { url } = await startStack();
  await page.goto(`${url}/top-50`);
  await page.getByRole('searchbox').fill('misirlou');
  await button(page, /Μισιρλού/).click();
  await expectVideo(page, 'misirlou');
  await page.getByRole('searchbox').fill('');
  await button(page, 'Next video').click();
  await expectVideo(page, 'samiotissa');
});

test('a tapped video runs on past a broken one, and Previous goes back past it', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ env: await libraryOf('good1', 'broken', 'good2') });
  await page.goto(`${url}/top-50`);
  await button(page, /good1/).click();
  await expectVideo(page, 'good1');
  await page.getByRole('slider').press('ArrowRight');
  await page.getByRole('slider').press('ArrowRight');
  await expectVideo(page, 'good2');
  await expect(page.getByText('Skipped “<b>broken</b>”')).toBeVisible();
  await button(page, 'Previous video').click();
  await expectVideo(page, 'good1');
});

test('a tap on the row that is playing lets it go on', async ({ page, startStack }) => {
  const { url } = await startStack();
  await page.goto(`${url}/top-50`);
  await button(page, /Θαλασσάκι/).click();
  await expectVideo(page, 'thalassaki');
  await page.getByRole('slider').press('ArrowRight');
  await button(page, /Θαλασσάκι/).click();
  await expectVideo(page, 'thalassaki');
  expect(await videoPosition(page)).toBeGreaterThan(5);
});

test('the offer to resume the radio comes when the last video closes', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await button(page, /^Stand-in a/).click();
  await button(page, 'Top 50 Greece').click();
  for (const videoRow of [/Θαλασσάκι/, /Μισιρλού/]) {
    await button(page, videoRow).click();
    await button(page, 'Close video').waitFor();
    expect(await button(page, 'Resume radio').count()).toBe(0);
    await button(page, 'Close video').click();
    await expect(button(page, 'Resume radio')).toBeVisible();
  }
  await button(page, 'Resume radio').click();
  await expectSound(page);
});

test('after full screen, the row that is now playing is in view', async ({ page, startStack }) => {
  const { url } = await startStack();
  await page.goto(`${url}/top-50`);
  await button(page, 'Play all').click();
  await expectVideo(page, 'thalassaki');
  await button(page, 'Full screen').click();
  for (let taps = 0; taps < 7; taps++) await button(page, 'Next video').click();
  await button(page, 'Pause').click();
  await button(page, 'Exit full screen').click();
  await expect(button(page, /Τηλλυρκώτισσα/)).toBeInViewport({ ratio: 0.9 });
});

test('a search that found no video is asked again', async ({ page, startStack }) => {
  const { url } = await startStack({ env: await libraryOf('broken') });
  async function expectFound(count: number): Promise<void> {
    await page.getByRole('searchbox').fill('good');
    await expect(page.getByRole('tab', { name: `Videos, ${count}` })).toBeVisible();
    await page.getByRole('searchbox').fill('');
  }
  await page.goto(`${url}/search`);
  await expectFound(0);
  await libraryOf('broken', 'good');
  await expect
    .poll(async () => (await fetch(`${url}/videos/search?q=good`)).json())
    .toHaveLength(1);
  await expectFound(1);
});

test('Now Playing says beforehand that a song has no video, and the tap still opens the player', async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({
    stations: { a: { title: 'Δείγμα Αιγαίου - Άλλο τραγούδι [6l6]' } },
  });
  const warning = page.getByText('This song has no video yet');
  await listenInFullPlayer(page, url);
  await expect.soft(warning).toBeVisible();
  await button(page, 'Watch video').click();
  const verdict = page.getByRole('status').filter({ hasText: 'No video found' });
  await expect(verdict).toContainText('Άλλο τραγούδι');
  await expect(verdict).not.toContainText('6l6');
  await expectSilence(page);

  await button(page, 'Back to the radio').click();
  await expectSound(page);
  await expect(button(page, 'Watch video')).toBeVisible();
  await expect(button(page, 'Resume radio')).toBeHidden();
  standins.a.setTitle(SONG);
  await expect(warning).toBeHidden({ timeout: 40_000 });
});

test('"On air now" names the station that the viewer came from', async ({ page, startStack }) => {
  const { url } = await startStack({ stations: { a: { title: SONG }, b: { title: SONG } } });
  await expect
    .poll(async () => (await (await fetch(`${url}/videos/search?id=samiotissa`)).json())[0].onAir)
    .toHaveLength(2);
  await watchSongOnAir(page, url, 'b');
  await expect(button(page, /^On air now/)).toHaveText('On air now on Stand-in b');
});
