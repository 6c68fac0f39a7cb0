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

test("a good library passes, and the chart's songs with no video are listed", async (t) => {
  const day = athensDay(Date.now());
  const titles = [
    { text: 'Artist - Ballos', counts: [[day, 'one', 9, 0]] },
    { text: 'Άλλος - Συρτός', counts: [[day, 'one', 4, 0]] },
    { text: 'ALLOS - SYRTOS', counts: [[day, 'two', 2, 0]] },
  ];
  const { code, report } = await check(
    await folderWith(t, {
      'videos.json': [entry('Ballos')],
      'chart-tallies.json': { version: 2, titles, days: { [day]: Date.now() }, airings: [] },
    }),
  );
  assert.equal(code, 0);
  assert.match(report, /Usable videos: 1 /);
  assert.match(report, /no video yet:\nRank {2}Plays\n +2 +6 {2}Άλλος - Συρτός$/);
});

test('a skipped entry fails the check, and damaged tallies are only named', async (t) => {
  const files = { 'videos.json': [entry('a'), { videoId: 'b' }], 'chart-tallies.json': '{' };
  const { code, report } = await check(await folderWith(t, files));
  assert.equal(code, 1);
  assert.match(report, /skipped entry 2 \("b"\): artist is missing/);
  assert.match(report, /Cannot read the tallies/);
});
