import { expect, type Locator, type Page } from '@playwright/test';

/** Chart rows, by the start of their spoken name. */
export const chartRows = (page: Page): Locator => page.getByRole('button', { name: /^Number \d/ });

export const playerOf = (page: Page): Locator => page.getByRole('region', { name: 'Video player' });

export const playerPage = (page: Page): ReturnType<Page['frameLocator']> =>
  page.frameLocator('iframe[src*="/videos/player"]');

export const videoPosition = (page: Page): Promise<number> =>
  playerPage(page)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);

async function advancingSource(page: Page): Promise<string | null> {
  return playerPage(page)
    .locator('video')
    .evaluate(async (video: HTMLVideoElement) => {
      const { src, currentTime } = video;
      await new Promise((resolve) => setTimeout(resolve, 300));
      return video.src === src && video.currentTime > currentTime ? src : null;
    });
}

/** Waits until the position of this library video really advances. */
export async function expectVideo(page: Page, videoId: string): Promise<void> {
  const ending = new RegExp(`/${videoId}$`);
  await expect
    .poll(() => advancingSource(page), { intervals: [0] })
    .toEqual(expect.stringMatching(ending));
}

export async function expectNoVideo(page: Page): Promise<void> {
  await expect.poll(() => advancingSource(page), { intervals: [0] }).toBeNull();
}
