import assert from 'node:assert/strict';
import { test } from 'node:test';
import { athensDay } from '@greek-radio/api/videos/chart/athens-days';
import { settingsIn } from '../../api/test/support/test-backend';
import { entry, folderWith } from '../../api/test/videos/library-folder';
import { runCheckVideos } from '../src/check-videos';

async function check(folder: string): Promise<{ code: number; report: string }> {
  const lines: string[] = [];
  const settings = await settingsIn(folder, [], { env: { VIDEO_LIBRARY: folder } });
  const code = await runCheckVideos(settings, { print: (line) => lines.push(line) });
  return { code, report: lines.join('\n') };
}

test('a good library passes, and the most played songs with no video are listed', async (t) => {
  const plays = [
    ['Artist - Ballos', 9],
    ['Other - Rare', 1],
    ['Άλλος - Συρτός', 4],
    ['ALLOS - SYRTOS', 2],
  ];
  const { code, report } = await check(
    await folderWith(t, {
      'videos.json': [entry('Ballos')],
      'chart-tallies.json': { version: 1, days: { [athensDay(Date.now())]: plays }, airings: [] },
    }),
  );
  assert.equal(code, 0);
  assert.match(report, /Usable videos: 1 /);
  assert.match(report, /no video yet:\n +6 {2}Άλλος - Συρτός\n +1 {2}Other - Rare$/);
});

test('a skipped entry fails the check, and damaged tallies are only named', async (t) => {
  const files = { 'videos.json': [entry('a'), { videoId: 'b' }], 'chart-tallies.json': '{' };
  const { code, report } = await check(await folderWith(t, files));
  assert.equal(code, 1);
  assert.match(report, /skipped entry 2 \("b"\): artist is missing/);
  assert.match(report, /Cannot read the tallies/);
});
