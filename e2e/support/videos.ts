import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { BUNDLED_DATA } from '../../scripts/launch/paths.js';
import { button, stationButton } from './app';
import { expectSound } from './audio';

export const EMBED = 'https://127.0.0.1:9/embed';
export const CLIP = join(BUNDLED_DATA, 'videos/clips/ballos.mp4');

/** The rows of the view that shows, without the songs' own play buttons. */
export const chartRows = (page: Page): Locator =>
  page.getByTestId('chart-row').getByRole('button', { name: /^(?!Play the video)/ });

export const chartView = (page: Page, name: 'Songs' | 'Videos'): Locator =>
  page.getByRole('tab', { name });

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

/** Waits until the position of this library video really advances, in view. */
export async function expectVideo(page: Page, videoId: string): Promise<void> {
  const ending = new RegExp(`/${videoId}$`);
  await expect
    .poll(() => advancingSource(page), { intervals: [0] })
    .toEqual(expect.stringMatching(ending));
  await expect(page.getByTestId('stage')).toHaveCSS('opacity', '1');
}

export async function expectNoVideo(page: Page): Promise<void> {
  await expect.poll(() => advancingSource(page), { intervals: [0] }).toBeNull();
}

export async function listenInFullPlayer(page: Page, url: string, id = 'a'): Promise<void> {
  await page.goto(url);
  await stationButton(page, `Stand-in ${id}`).click();
  await expectSound(page);
  await button(page, 'Open Now Playing').click();
}

export async function watchSongOnAir(page: Page, url: string, id?: string): Promise<void> {
  await listenInFullPlayer(page, url, id);
  await button(page, 'Watch video').click();
}

/**
 * A library in which `good` videos play, `broken` ones don't, and `embed` is another site's page.
 * An address in place of an id gives a video that is kept there. Call it again to change the list.
 */
export async function libraryOf(...ids: string[]): Promise<{ VIDEO_LIBRARY: string }> {
  const folder = test.info().outputPath('library');
  await mkdir(folder, { recursive: true });
  await copyFile(CLIP, join(folder, 'good.mp4'));
  await writeFile(join(folder, 'broken.mp4'), 'not a video');
  const entries = ids.map((id) => {
    const entry = { videoId: id, artist: 'Artist', title: `<b>${id}</b>`, channel: 'Channel' };
    if (URL.canParse(id)) return { ...entry, videoId: 'remote', url: id };
    if (id === 'embed') return { ...entry, embedUrl: EMBED };
    return { ...entry, file: id.replace(/\d*$/, '.mp4') };
  });
  await writeFile(join(folder, 'videos.json'), JSON.stringify(entries));
  return { VIDEO_LIBRARY: folder };
}

/** Gives every row of the Videos view a play, and so a rank, and any other fields. */
export async function rankEveryVideo(page: Page, fields?: object): Promise<void> {
  await page.route('**/videos/top-greece', async (route) => {
    const entries: object[] = await (await route.fetch()).json();
    await route.fulfill({ json: entries.map((entry) => ({ ...entry, plays: 1, ...fields })) });
  });
}
