import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { chartSongSchema, videoOfSong } from '@greek-radio/domain/models/video';
import { z } from 'zod';
import { backendFor, eventually, standinsFor } from '../support/test-backend';
import { entry, folderWith } from './library-folder';

/** What a 1.0.0 app demands of a chart. */
const firstAppsChart = z
  .object({
    videoId: z.string(),
    title: z.string(),
    channel: z.string(),
    thumbnailUrl: z.string(),
    artist: z.string(),
    rank: z.int().positive(),
    plays: z.int().nonnegative(),
  })
  .array();

test('a song that two stations play charts with no library, is on air, and then gets its video', async (t) => {
  const standins = await standinsFor(t);
  const stations = ['Helena Paparizou - Fiesta', 'Έλενα Παπαρίζου - Φιέστα', 'Άλλη - Μόνη'].map(
    (title, n) => standins.add(`s${n}`, { titles: [title], station: { rank: n + 1 } }).station,
  );
  const folder = await folderWith(t, { 'videos.json': [] });
  const env = { VIDEO_LIBRARY: folder, WATCH_MAX_KBPS: '10000' };
  const { url } = await backendFor(t, stations, { env });
  const get = async (path: string) => (await fetch(`${url}/videos/${path}`)).json();
  const songs = async () =>
    chartSongSchema
      .strict()
      .array()
      .parse(await get('top-greece?of=songs'));

  const { songId, artist, plays } = await eventually(async () => (await songs())[0]);
  assert.deepEqual([artist, plays], ['Έλενα Παπαρίζου', 2]);
  assert.deepEqual(await get('top-greece?of=on-air'), [{ songId, stationIds: ['s0', 's1'] }]);

  const fiesta = entry('fiesta', { artist, title: 'Fiesta', channel: undefined });
  await writeFile(join(folder, 'videos.json'), JSON.stringify([entry('unplayed'), fiesta]));
  const video = await eventually(async () => videoOfSong((await songs())[0]!));
  assert.deepEqual([video.videoId, video.channel], ['fiesta', artist]);
  assert.equal((await get('search?id=fiesta'))[0].onAir.length, 2);
  assert.deepEqual(
    firstAppsChart.parse(await get('top-greece')).map((row) => row.plays),
    [2, 0],
  );
});

test('an unknown view is refused with the known ones', async (t) => {
  const { url } = await backendFor(t, []);
  assert.deepEqual(await (await fetch(`${url}/videos/top-greece?of=songs`)).json(), []);
  for (const query of ['of=week', 'of=', 'of=songs&of=songs']) {
    const answer = await fetch(`${url}/videos/top-greece?${query}`);
    assert.equal(answer.status, 400);
    assert.match(await answer.text(), /videos, songs and on-air/);
  }
});
