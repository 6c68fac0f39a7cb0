import type { Locator } from '@playwright/test';

/**
 * Two taps of a finger on one spot, 120 ms apart by their own clock. The second waits for `between`,
 * so that the page has surely changed under it. The test needs `test.use({ hasTouch: true })`.
 */
export async function doubleTap(control: Locator, between: () => Promise<unknown>): Promise<void> {
  await control.scrollIntoViewIfNeeded();
  const spot = await control.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const devTools = await control.page().context().newCDPSession(control.page());
  const tapAt = async (timestamp: number): Promise<void> => {
    const touch = 'Input.dispatchTouchEvent';
    await devTools.send(touch, { type: 'touchStart', touchPoints: [spot], timestamp });
    await devTools.send(touch, { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.04 });
  };
  const start = Date.now() / 1000;
  await tapAt(start);
  await between();
  await tapAt(start + 0.12);
  await devTools.detach();
}
