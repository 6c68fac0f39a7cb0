import type { Download, Page } from '@playwright/test';
import { button } from './app';
import { expectSound } from './audio';

/** Plays a station from Home, and opens Now Playing. */
export async function listenTo(page: Page, stationName: string): Promise<void> {
  await button(page, stationName).click();
  await expectSound(page);
  await button(page, 'Open Now Playing').click();
}

/** From Now Playing: records until the button shows this time, then opens the Recordings tab. */
export async function recordUntil(page: Page, elapsed: string): Promise<void> {
  await button(page, 'Record').click();
  // Stopped from inside the page, so that a busy machine adds no time between seeing and tapping.
  await page.waitForFunction(
    (time) => {
      const stop = document.querySelector<HTMLElement>('[aria-label="Stop recording"]');
      const timer = document.querySelector<HTMLElement>('[role="timer"]');
      if (!stop || !timer || timer.innerText < time) return false;
      stop.click();
      return true;
    },
    elapsed,
    { timeout: 60_000 },
  );
  await page.getByText('Saved to Recordings.').waitFor();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Recordings' }).click();
}

export async function chooseFromMenu(page: Page, title: string, item: string): Promise<void> {
  await button(page, `Options for ${title}`).click();
  // The menu ignores taps until it has slid into place.
  await button(page, item).hover();
  await page.waitForTimeout(300);
  await button(page, item).click();
}

export async function shareRecording(page: Page, title: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await chooseFromMenu(page, title, 'Share');
  return download;
}
