import { button, miniPlayer, stationButton } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { serveWeekOfSongs } from './support/song-chart';
import { chartRows, chartView, expectVideo, playerOf, rankEveryVideo } from './support/videos';

test('on day one, a song that two stations play leads Home and the chart, with no video', async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({
    stations: { a: { title: 'Μαρίνα Σάττι - Ζάρι' }, b: { title: 'MARINA SATTI - ZARI' } },
    watchTiming: { rankedEveryMs: 500 },
  });
  await expect
    .poll(async () => (await fetch(`${url}/videos/top-greece?of=songs`)).json())
    .toHaveLength(1);
  await page.goto(url);
  await page.getByText('No. 1: Ζάρι · Μαρίνα Σάττι').click();
  await expect(page.getByText(/^Most played since \d+ \w+/)).toBeVisible();
  await expect(chartRows(page)).toHaveAccessibleName(
    'Number 1, new entry Ζάρι Μαρίνα Σάττι 2 plays On air now on Stand-in a',
  );
  await expect(button(page, /^Play/)).toHaveCount(0);

  await chartRows(page).click();
  await expect(page.getByRole('heading', { name: /^2 plays since/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /day: / }).first()).toHaveAccessibleName(
    /not counted/,
  );
  await expect(page.getByText('This song has no video yet')).toBeVisible();
  await button(page, 'On air now on Stand-in a').click();
  await expectSound(page);

  for (const standin of [standins.a, standins.b]) standin.setTitle('Talk show');
  await expect(button(page, /^On air now/)).toBeHidden({ timeout: 40_000 });
});

test('the screen opens on Videos once ten have plays, and Home names no sample', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack();
  await serveWeekOfSongs(page);
  await rankEveryVideo(page);
  await page.goto(url);
  await button(page, 'Top 50 Greece').click();
  await expect(chartView(page, 'Videos')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Back').click();
  await expect(page.getByText('What Greek radio plays most')).toBeVisible();
});

test("the songs' videos are a queue, which plays on into a song's page and back", async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {}, b: {} } });
  await serveWeekOfSongs(page);
  await page.goto(`${url}/top-50`);
  await expect(chartRows(page)).toHaveCount(50);
  await button(page, 'Play the video of Θαλασσάκι').click();
  await expectVideo(page, 'thalassaki');
  await chartView(page, 'Videos').click();
  await button(page, 'Next video').click();
  await expectVideo(page, 'tzivaeri');

  await chartView(page, 'Songs').click();
  await button(page, /^Number 2,/).click();
  await expect(page.getByRole('img', { name: 'Tuesday: 56 plays' })).toBeVisible();
  await expectVideo(page, 'tzivaeri');
  await button(page, 'Back').click();
  await expectVideo(page, 'tzivaeri');

  await button(page, /^Number 2,/).click();
  await expect(button(page, /^Stand-in/)).toHaveText([/Stand-in b/, /Stand-in a/]);
  await stationButton(page, 'Stand-in b').click();
  await expectSound(page);
  await expect(playerOf(page)).toBeHidden();
  await expect(miniPlayer(page)).toContainText('Stand-in b');
});

test('saved songs can be filtered and opened offline, and the list keeps its place', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {}, b: {} } });
  await serveWeekOfSongs(page);
  await page.goto(`${url}/top-50`);
  await expect(chartRows(page)).toHaveCount(50);
  await button(page, /^Number 40,/).click();
  await button(page, 'Back').click();
  await expect(button(page, /^Number 40,/)).toBeInViewport();

  await page.route(/\/(stations|videos)\b/, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await button(page, 'Refresh').click();
  await expect(page.getByText('You are offline. This is the last saved chart.')).toBeVisible();
  await page.getByRole('searchbox').fill('misirlou');
  await chartRows(page).click();
  await expect(page.getByRole('heading', { name: 'Μισιρλού' })).toBeVisible();
  await expect(stationButton(page, 'Stand-in b')).toBeVisible();
});

test('a link to a song that has left the chart leads to the chart', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack();
  await page.goto(`${url}/song?id=gone`);
  await button(page, 'Show the whole chart').click();
  await expect(page.getByText('No songs have been counted yet')).toBeVisible();
});
