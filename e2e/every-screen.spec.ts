import AxeBuilder from '@axe-core/playwright';
import { stationButton } from './support/app';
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
  '/now-playing',
  '/top-50',
  '/video',
  '/voice',
  '/car',
  '/data-usage',
  '/settings',
];
const LOOKS = [
  { width: 320, locale: 'el-GR', colorScheme: 'dark', textScale: 2 },
  { width: 390, locale: 'en-GB', colorScheme: 'light', textScale: 1 },
  { width: 768, locale: 'el-GR', colorScheme: 'light', textScale: 1 },
] as const;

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

      for (const route of ROUTES) {
        await page.goto(url + route);
        await expect(page.getByRole('button').first()).toBeVisible();
        await page.waitForTimeout(1000);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
        expect.soft(serious, route).toEqual([]);

        await scaleText(page, textScale);
        expect.soft(await misfitControls(page), route).toEqual([]);
        await page.screenshot({ path: testInfo.outputPath(`${route.slice(1) || 'home'}.png`) });
      }
      expect(browserRecord.outsideRequests).toEqual([]);
    });
  });
}
