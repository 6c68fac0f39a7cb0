import type { Page } from '@playwright/test';

/**
 * Imitates the phone's large-text setting on the text that is on the page now. react-native-web
 * sets sizes in pixels, which no browser setting scales. Call it again after the screen changes.
 */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate((scale) => {
    const unscaled = [
      ...document.querySelectorAll<HTMLElement>(
        ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-text-scaled])',
      ),
    ].filter((element) => !element.parentElement?.closest('[data-text-scaled]'));
    // Read every size before writing any, since nested text inherits.
    const sizes = unscaled.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.dataset.textScaled = '';
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, factor);
}

/** Saves a PNG once the fonts are in and the layout has settled. */
export async function screenshot(
  page: Page,
  path: string,
  { textScale }: { textScale?: number } = {},
): Promise<void> {
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  if (textScale) await scaleText(page, textScale);
  await page.waitForTimeout(400);
  await page.screenshot({ path, animations: 'disabled' });
}
