import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startIcecast } from '@greek-radio/standin/icecast';
import { expect, test } from './support/fixtures';
import { listenTo, recordUntil, shareRecording } from './support/recordings';

const SAMPLES_PER_SECOND = 8000;

for (const codec of ['mp3', 'aac'] as const) {
  test(`ffmpeg decodes ${codec} recorded from Icecast with no error`, async ({
    page,
    startStack,
  }, testInfo) => {
    const icecast = await startIcecast();
    try {
      await icecast.setTitle('Μητροπάνος - Ρόζα');
      const station = { name: 'Icecast', streamUrl: icecast[`${codec}Url`] };
      await page.goto((await startStack({ stations: { ice: { station } } })).url);
      await listenTo(page, 'Icecast');
      await recordUntil(page, '0:08');
    } finally {
      await icecast.close();
    }

    const download = await shareRecording(page, 'Icecast');
    expect(download.suggestedFilename()).toBe(`Icecast.${codec}`);
    const file = testInfo.outputPath(download.suggestedFilename());
    await download.saveAs(file);
    const toSamples = ['-ac', '1', '-ar', String(SAMPLES_PER_SECOND), '-f', 'u8', '-'];
    const { stdout, stderr } = await promisify(execFile)(
      'ffmpeg',
      ['-v', 'error', '-xerror', '-i', file, ...toSamples],
      { encoding: 'latin1' },
    );
    expect(stderr).toBe('');
    expect(Math.abs(stdout.length / SAMPLES_PER_SECOND - 8)).toBeLessThanOrEqual(1.5);
  });
}
