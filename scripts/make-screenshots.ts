// Takes the README's screenshots: npx tsx scripts/make-screenshots.ts
// The stations are the real list, played by stand-ins, so they show no logos.
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { withBrowserStack } from '../bench/support/browser-bench';
import samples from '../data/videos/videos.json';
import { button, stationButton } from '../e2e/support/app';
import { expectSound } from '../e2e/support/audio';
import { openPhone } from '../e2e/support/browser';
import { screenshot } from '../e2e/support/screenshot';
import { bundledStations, type StackOptions } from '../e2e/support/stack';
import { ROOT } from './launch/paths.js';

const FIRST_SWEEP_MS = 35_000;
const file = (name: string): string => join(ROOT, 'docs', 'screenshots', `${name}.png`);

const options: StackOptions<string> = {
  catalogue(_none, server) {
    const songs = samples
      .slice(0, 8)
      .map(({ videoId, artist, title }) => server.add(videoId, { title: `${artist} - ${title}` }));
    const untitled = server.add('untitled', { metadata: false });
    return bundledStations(
      'greek',
      ({ rank }) =>
        (rank ? songs[Math.floor(Math.sqrt(rank * 1.5)) % songs.length]! : untitled).url,
    );
  },
};

await withBrowserStack(options, async (browser, { url }) => {
  await sleep(FIRST_SWEEP_MS);
  const page = await openPhone(browser);
  await page.goto(url);
  await stationButton(page, 'Μελωδία 99.2').click();
  await expectSound(page);
  await screenshot(page, file('home'));
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('samiotissa');
  await sleep(2000);
  await screenshot(page, file('search'));
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Top 50 Greece').click();
  await sleep(1000);
  await screenshot(page, file('top-50'));

  const night = await openPhone(browser, { colorScheme: 'dark', locale: 'el-GR' });
  await night.goto(url);
  await stationButton(night, 'Μέντα 88').click();
  await night.getByRole('button', { name: /Παίζει τώρα/ }).click();
  await sleep(3000);
  await screenshot(night, file('now-playing'));
});
