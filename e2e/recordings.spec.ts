import { readFile } from 'node:fs/promises';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { button, miniPlayer } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, listenTo, recordUntil, shareRecording } from './support/recordings';

const RECORDING = { source: 'blob:' };

test('acceptance check 8: 30 s of recording gives an entry of about 30 s that plays back', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await listenTo(page, 'Stand-in a');
  await recordUntil(page, '0:30');

  const entry = button(page, /^Play Stand-in a/);
  await expect(entry).toContainText(/0:(29|30|31)$/);
  await entry.click();
  await expectSound(page, RECORDING);
  await expectSilence(page);

  const frames = new FrameReader();
  frames.push(await readFile(await (await shareRecording(page, 'Stand-in a')).path()));
  expect(Math.abs(frames.seconds - 30)).toBeLessThanOrEqual(1.5);

  await button(page, /^Pause Stand-in a/).click();
  await expectSilence(page, RECORDING);
  await entry.click();
  await expectSound(page, RECORDING);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(miniPlayer(page)).not.toContainText('Paused');
  await button(page, 'Stop').click();
  await expectSilence(page, RECORDING);
  await button(page, 'Play').click();
  await expectSound(page);
});

for (const codec of ['mp3', 'aac'] as const) {
  test(`a seek in an ${codec} recording is kept through the radio and a restart`, async ({
    page,
    startStack,
  }) => {
    const { url } = await startStack({ stations: { a: { codec } } });
    await page.goto(url);
    await listenTo(page, 'Stand-in a');
    await recordUntil(page, '0:20');
    await button(page, /^Play Stand-in a/).click();
    await button(page, 'Pause').click();
    await page.getByRole('slider', { name: 'Position' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, 'Stand-in a').click();
    await expectSound(page);

    await page.goto(`${url}/recordings`);
    const firstHeardAt = page.waitForFunction(
      () => [...window.playedMedia].find((media) => !media.paused && !media.muted)?.currentTime,
    );
    await button(page, /^Play Stand-in a.* 0:(09|10) \/ 0:(19|20|21)$/).click();
    expect(await (await firstHeardAt).jsonValue()).toBeGreaterThanOrEqual(9);
    await expectSound(page, RECORDING);
  });
}

test('a recording is renamed, shared, played offline to its end and deleted', async ({
  page,
  context,
  startStack,
}) => {
  const name = `Σ' αγαπώ / "Ρόζα" & <b>φίλοι</b> 🎶`;
  const stack = await startStack({ stations: { a: { codec: 'aac' } } });
  await page.goto(stack.url);
  await listenTo(page, 'Stand-in a');
  await recordUntil(page, '0:03');

  await chooseFromMenu(page, 'Stand-in a', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Save').click();
  await expect(button(page, `Options for ${name}`)).toBeVisible();
  await page.reload();
  expect((await shareRecording(page, name)).suggestedFilename()).toBe(
    "Σ' αγαπώ ／ ＂Ρόζα＂ & ＜b＞φίλοι＜／b＞ 🎶.aac",
  );

  await stack.stopBackend();
  await context.setOffline(true);
  await button(page, /^Play Σ/).click();
  await expectSound(page, RECORDING);
  await expect(button(page, /^Play Σ/)).toContainText(/\d0:0[345]$/);

  await chooseFromMenu(page, name, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this recording?' })
    .getByText('Delete', { exact: true })
    .click();
  await expect(page.getByText('No recordings yet')).toBeVisible();
  const filesLeft = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('recordings');
    return !(await folder.keys().next()).done;
  });
  expect(filesLeft).toBe(false);
});

test('a recording cut short by a closed page is there at the next start', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await listenTo(page, 'Stand-in a');
  await button(page, 'Record').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('recording-mark')).toHaveText(/0:(0[6-9]|1\d)/);
  await page.goto(`${url}/recordings`);
  await expect(page.getByRole('status').filter({ hasText: 'The app closed' })).toContainText(
    /Saved the first 0:\d\d/,
  );
  await button(page, /^Play Stand-in a/).click();
  await expectSound(page, RECORDING);
});

test('a recording runs on through a drop, and is saved when the station has gone', async ({
  page,
  startStack,
}) => {
  const { url, standins } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await listenTo(page, 'Stand-in a');
  await button(page, 'Record').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Recordings' }).click();
  await expect(page.getByText(/^Recording · 0:(0[2-9]|1\d)/)).toBeVisible();

  standins.a.dropConnections();
  await expect(page.getByText(/^Recording · 0:(09|[1-5]\d)/)).toBeVisible();
  standins.a.setFault('not-found');
  await expect(page.getByRole('status').filter({ hasText: 'was lost. Saved' })).toBeVisible();
  await expect(button(page, /^Play Stand-in a/)).toBeVisible();
  standins.a.setFault(null);
  await expectSound(page);
});

test('Record says why an HLS station cannot be recorded', async ({ page, startStack }) => {
  const { url } = await startStack({ stations: { a: { fault: 'hls' } } });
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await button(page, 'Open Now Playing').click();
  await button(page, 'Record').click();
  await expect(page.getByText("This station's stream can't be recorded")).toBeVisible();
  await expect(button(page, 'Record')).toBeVisible();
});
