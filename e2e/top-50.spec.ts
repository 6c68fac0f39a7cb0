import AxeBuilder from '@axe-core/playwright';
import { button } from './support/app';
import { doubleTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { chartRows, expectVideo, playerOf, rankEveryVideo } from './support/videos';

const HOUR = 3_600_000;

test('acceptance check 7: Top 50, opened from the video player, lists 50 items', async ({
  page,
  startStack,
}) => {
  // With a song counted, the screen would otherwise open on a Songs view of one row.
  const song = { title: 'Μαρίνα Σάττι - Ζάρι' };
  const stack = await startStack({ stations: { a: song, b: song } });
  await expect
    .poll(async () => (await fetch(`${stack.url}/videos/top-greece?of=songs`)).json())
    .toHaveLength(1);
  await page.goto(`${stack.url}/video?id=ballos`);
  await expectVideo(page, 'ballos');

  await button(page, 'Top 50 Greece').click();
  await expect(chartRows(page)).toHaveCount(50);
  await expect(page.getByText('The videos are samples')).toBeVisible();
  await expect(page.getByRole('button', { name: /Μπάλος/ })).toHaveAttribute(
    'aria-current',
    'true',
  );
  await button(page, 'Next video').click();
  await expectVideo(page, 'chaniotikos-syrtos');
});

test('a song on air under three spellings climbs the chart, and stays after a restart', async ({
  page,
  startStack,
}) => {
  const talk = { title: 'Talk show' };
  const stack = await startStack({
    stations: { a: talk, b: talk, c: talk, d: { title: 'Δείγμα Κρήτης - Ερωτόκριτος' } },
    watchTiming: { rankedEveryMs: 500 },
  });
  const chart = async () => (await fetch(`${stack.url}/videos/top-greece`)).json();
  await page.goto(stack.url);
  await button(page, 'Top 50 Greece').click();
  await expect(page.getByText('No video has earned a place yet')).toBeVisible();
  await expect(button(page, /^Number/)).toHaveCount(0);

  stack.standins.a.setTitle('ΔΕΙΓΜΑ ΚΡΗΤΗΣ - ΠΕΝΤΟΖΑΛΙ');
  stack.standins.b.setTitle('Now On Air: Deigma Kritis - Pentozali [a1R]');
  stack.standins.c.setTitle('Πεντοζάλι - Κρήτης Δείγμα');
  await expect.poll(async () => (await chart())[0].plays).toBe(3);
  await button(page, 'Refresh').click();
  await expect(chartRows(page).first()).toHaveAccessibleName(
    /^Number 1, new entry .*Πεντοζάλι.*3 plays/,
  );
  await expect(button(page, /^Number/)).toHaveCount(1);
  await expect(page.getByTestId('chart-row').nth(1)).toContainText(
    'Videos with no plays this week',
  );

  const before = await chart();
  await stack.restartBackend();
  // The same airings are heard again, and must not count twice.
  await expect
    .poll(
      async () => (await (await fetch(`${stack.url}/videos/search?id=pentozali`)).json())[0].onAir,
    )
    .toHaveLength(3);
  expect(await chart()).toEqual(before);
});

test('the saved chart serves for 6 hours, and after that when the backend fails', async ({
  page,
  startStack,
}) => {
  const stack = await startStack();
  let requests = 0;
  let isFailing = true;
  await page.route('**/videos/top-greece', (route) => {
    requests += 1;
    return isFailing ? route.fulfill({ status: 503 }) : route.continue();
  });
  async function openAfter(hours: number): Promise<void> {
    await page.clock.setSystemTime(Date.now() + hours * HOUR + 60_000);
    await page.reload();
    await expect(page.getByText(`Updated ${hours} hours ago`)).toBeVisible();
  }

  await page.goto(`${stack.url}/top-50`);
  await expect(page.getByText("The chart couldn't be loaded.")).toBeVisible();
  isFailing = false;
  await button(page, 'Retry').click();
  await expect(chartRows(page)).toHaveCount(50);

  isFailing = true;
  await openAfter(5);
  expect(requests).toBe(2);
  await openAfter(7);
  await expect(page.getByText("The chart couldn't be refreshed.")).toBeVisible();
  await expect(chartRows(page)).toHaveCount(50);
});

test('the filter takes Greeklish, and a long list has a way back to its top', async ({
  page,
  startStack,
}) => {
  const stack = await startStack();
  await page.goto(`${stack.url}/top-50`);
  await page.getByRole('searchbox').fill('kyprou');
  await expect(chartRows(page)).toHaveCount(4);
  await expect(chartRows(page).first()).toHaveAccessibleName(/Τηλλυρκώτισσα/);
  await page.getByRole('searchbox').fill('zzz');
  await button(page, 'Show the whole chart').click();

  await chartRows(page).nth(49).scrollIntoViewIfNeeded();
  await button(page, 'Back to top').click();
  await expect(button(page, 'Play all')).toBeInViewport();
});

test('the list brings the playing row to just under the player', async ({ page, startStack }) => {
  const stack = await startStack();
  await rankEveryVideo(page);
  await page.goto(`${stack.url}/top-50`);
  const row = page.getByRole('button', { name: /^Number 14,/ });
  await row.click();
  await expectVideo(page, 'karagouna');
  const gap = async () => {
    const [player, shown] = [await playerOf(page).boundingBox(), await row.boundingBox()];
    return Math.abs(shown!.y - player!.y - player!.height);
  };
  await expect.poll(gap).toBeLessThan(10);
});

test('the chart and the open player have no serious accessibility fault', async ({
  page,
  startStack,
}) => {
  const stack = await startStack();
  const faults = async () =>
    (await new AxeBuilder({ page }).analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  await rankEveryVideo(page);
  await page.goto(`${stack.url}/top-50`);
  await expect(chartRows(page)).toHaveCount(50);
  expect(await faults()).toEqual([]);
  await button(page, 'Play all').click();
  await expectVideo(page, 'thalassaki');
  expect(await faults()).toEqual([]);
});

test('the podium keeps its badge whole beside a title of two lines', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack();
  await rankEveryVideo(page, { title: 'Μάτια σαν και τα δικά σου δεν υπάρχουν στον ντουνιά' });
  await page.goto(`${url}/top-50`);
  const badge = button(page, /^Number 2,/).getByText('NEW');
  expect((await badge.boundingBox())!.height).toBeLessThan(20);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('two quick taps on No. 16 play No. 16', async ({ page, startStack }) => {
    const { url } = await startStack();
    await rankEveryVideo(page);
    await page.goto(`${url}/top-50`);
    const row = button(page, /^Number 16,/);
    await doubleTap(row, () => playerOf(page).waitFor());
    await page.waitForTimeout(500);
    expect(await row.getAttribute('aria-current')).toBe('true');
    await expect(button(page, 'Pause')).toBeVisible();
  });
});
