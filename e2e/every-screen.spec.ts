import AxeBuilder from '@axe-core/playwright';
import { button, miniPlayer, stationButton } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { scaleText } from './support/screenshot';

const LONG_NAME = 'Ραδιοφωνικός Σταθμός της Ιεράς Μητροπόλεως Αλεξανδρουπόλεως 94.8';
const stations = {
  long: {
    title:
      'Ορχήστρα Νυκτών Εγχόρδων του Δήμου Πατρέων - Της Καληνύχτας Τα Φιλιά (Ζωντανή Ηχογράφηση)',
    station: {
      name: LONG_NAME,
      logoUrl: 'http://127.0.0.1:9/missing.png',
      city: 'Athens',
      region: 'Attica',
      producerEmail: 'producer@radio.example',
    },
  },
  b: {},
  c: {},
};
const ROUTES = [
  '/',
  '/browse',
  '/search',
  '/recordings',
  '/favourites',
  '/now-playing',
  '/recent-songs',
  '/top-50',
  '/video',
  '/voice',
  '/car',
  '/data-usage',
  '/settings',
  '/station-request',
];
const LOOKS = [
  { width: 320, locale: 'el-GR', colorScheme: 'dark', textScale: 2 },
  { width: 390, locale: 'en-GB', colorScheme: 'light', textScale: 1 },
  { width: 768, locale: 'el-GR', colorScheme: 'light', textScale: 1 },
] as const;

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** Controls that are too small for a thumb, or that reach past the side of the screen. */
function misfitControls(page) {
  return page.locator('[role=button], [role=tab], [role=radio], button').evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => {
        const { width, height, left, right } = control.getBoundingClientRect();
        let scrolls = false;
        for (let box = control; box; box = box.parentElement) {
          scrolls ||= getComputedStyle(box).overflowX === 'auto';
        }
        return width < 47.5 || height < 47.5 || (!scrolls && (left < -1 || right > innerWidth + 1));
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

for (const { width, textScale, ...look } of LOOKS) {
  test.describe(`${width} wide, ${look.locale}, ${look.colorScheme}, text at ${textScale}×`, () => {
    test.use({ ...look, viewport: { width, height: 844 } });

    test('every route is accessible, and its controls fit', async ({
      page,
      startStack,
      browserRecord,
    }, testInfo) => {
      test.slow();
      const { url } = await startStack({ stations });
      await page.goto(url);
      await stationButton(page, LONG_NAME).click();
      await miniPlayer(page).getByRole('button', { name: LONG_NAME }).click();
      await page.getByTestId('favourites').waitFor();

      for (const route of ROUTES) {
        await page.goto(url + route);
        await expect(page.getByRole('button').first()).toBeVisible();
        await page.waitForTimeout(1000);
        expect.soft(await seriousViolations(page), route).toEqual([]);

        await scaleText(page, textScale);
        expect.soft(await misfitControls(page), route).toEqual([]);
        await page.screenshot({ path: testInfo.outputPath(`${route.slice(1) || 'home'}.png`) });
      }
      expect(browserRecord.outsideRequests).toEqual([]);
    });
  });
}

test('screens with sound, a recording and results on them are accessible too', async ({
  page,
  startStack,
}) => {
  test.slow();
  const { url } = await startStack({ stations });
  const check = async (name) => expect.soft(await seriousViolations(page), name).toEqual([]);
  await page.goto(url);
  await stationButton(page, LONG_NAME).click();
  await button(page, 'Open Now Playing').click();
  await expectSound(page);
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await check('recording');
  await button(page, 'Stop recording').click();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Recordings' }).click();
  await page.getByRole('button', { name: /^Play Ραδιοφωνικός/ }).waitFor();
  await check('recordings');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('καληνυχτας');
  await stationButton(page, LONG_NAME).waitFor();
  await check('songs');
  await page.goto(`${url}/top-50`);
  await page.getByText(/^On air now/).waitFor();
  await check('song chart');
  await page.getByRole('tab', { name: 'Videos' }).click();
  await button(page, 'Play all').click();
  await button(page, 'Next video').waitFor();
  await check('video');
});
