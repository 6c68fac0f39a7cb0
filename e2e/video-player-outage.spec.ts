import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { button } from './support/app';
import { expect, test } from './support/fixtures';
import { CLIP, expectVideo, libraryOf, playerOf, videoPosition } from './support/videos';

const WAITING = 'The video will go on when the connection returns.';

/** Serves a clip as a slow link would have: until `mend`, its second half has not arrived. */
async function startSlowHost() {
  const clip = await readFile(CLIP);
  let state: 'slow' | 'cut' | 'whole' = 'slow';
  const server = createServer((request, response) => {
    if (state === 'cut') return void request.destroy();
    const from = Number(request.headers.range?.match(/\d+/)?.[0] ?? 0);
    response.writeHead(206, {
      'content-type': 'video/mp4',
      'content-length': clip.length - from,
      'content-range': `bytes ${from}-${clip.length - 1}/${clip.length}`,
    });
    if (state === 'whole') response.end(clip.subarray(from));
    else response.write(clip.subarray(from, clip.length * 0.6));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/remote`,
    cut() {
      state = 'cut';
      server.closeAllConnections();
    },
    mend: () => void (state = 'whole'),
  };
}

test('a video that loses the network waits, skips nothing, and goes on from where it was', async ({
  page,
  startStack,
}) => {
  const host = await startSlowHost();
  const stack = await startStack({ env: await libraryOf(host.url, 'good1', 'good2') });
  await page.goto(`${stack.url}/top-50`);
  await button(page, 'Play all').click();
  await expect.poll(() => videoPosition(page), { intervals: [100] }).toBeGreaterThan(3);

  host.cut();
  await stack.stopBackend();
  await expect(page.getByText(WAITING)).toBeVisible({ timeout: 30_000 });
  await expect(playerOf(page)).toContainText(host.url);
  const stoppedAt = Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  expect(stoppedAt).toBeGreaterThanOrEqual(3);

  host.mend();
  await stack.startBackend();
  await expectVideo(page, 'remote');
  expect(await videoPosition(page)).toBeGreaterThan(stoppedAt - 0.5);
});

test('the pictures and the notice recover by themselves when the backend is back', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack();
  let failing = /thumbnails/;
  await page.route(/\/videos\/(thumbnails|top-greece)/, (route) =>
    failing.test(route.request().url()) ? route.fulfill({ status: 502 }) : route.continue(),
  );
  const picture = button(page, /Θαλασσάκι/).locator('img');
  const notice = page.getByText("The chart couldn't be refreshed.");
  await page.goto(`${url}/top-50`);
  await button(page, /Θαλασσάκι/).waitFor();
  await expect(picture).toHaveCount(0);
  failing = /videos/;
  await button(page, 'Refresh').click();
  await expect(notice).toBeVisible();

  failing = /nothing/;
  await expect.soft(notice).toBeHidden();
  await expect(picture).toHaveJSProperty('complete', true);
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});
