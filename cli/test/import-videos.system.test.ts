import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { importVideos } from '@greek-radio/api/videos/import/import-videos';
import { edit, listedIn } from '../../api/test/import/importing';
import { eventually } from '../../api/test/support/test-backend';
import { ROOT } from '../../scripts/launch/paths.js';
import { H264, makeClip } from './support/clips';
import { runNode, scratchFolder } from './support/command';

const COMMAND = join(ROOT, 'bin/greek-radio.js');
const importing = (folder: string, env = {}) => runNode([COMMAND, 'import-videos', folder], env);
const checking = (folder: string, env = {}) =>
  runNode([COMMAND, 'check-videos'], { VIDEO_LIBRARY: folder, ...env }).ended;

async function libraryOfOne() {
  const folder = scratchFolder();
  await makeClip(join(folder, 'A - First.mp4'));
  assert.equal((await importing(folder).ended).code, 0);
  const addClip = (title: string) =>
    copyFileSync(join(folder, 'A - First.mp4'), join(folder, `A - ${title}.mp4`));
  return { folder, addClip };
}

test("both commands name the clips that phones can't play, or say that they did not look", async () => {
  const folder = scratchFolder();
  const unplayable = [
    ['A - ProRes.mov', '-c:v prores', "phones can't play prores video"],
    ['A - Dolby.mp4', `${H264} -c:a ac3`, "phones can't play ac3 sound"],
    ['A - Deep.mp4', `${H264}10le`, "phones can't play h264 video with yuv420p10le"],
    ['A - Renamed.mp4', `${H264} -f matroska`, "phones can't play h264 video in a WebM"],
    ['A - Broadcast.mp4', `${H264} -f mpegts`, 'it is damaged, or not MP4'],
    ['A - Sound.mp4', '-vn', 'it has no picture'],
    ['A - Half.mp4', `${H264} -movflags +faststart`, 'it is cut short'],
  ] as const;
  for (const [name, codecs] of unplayable) await makeClip(join(folder, name), codecs);
  const half = join(folder, 'A - Half.mp4');
  truncateSync(half, statSync(half).size >> 1);
  await makeClip(join(folder, 'A - 100%d: Good.mp4'));
  await makeClip(join(folder, 'A - Newer.webm'), '-c:v libvpx-vp9 -deadline realtime -c:a libopus');
  function namesThem({ code, output }: { code: number | null; output: string }) {
    assert.equal(code, 1);
    for (const [name, , cause] of unplayable)
      assert.ok(output.includes(`${name}: ${cause}`), output);
    assert.match(output, /Newer.webm: not every phone plays vp9 with opus/);
  }

  namesThem(await importing(folder).ended);
  assert.deepEqual(
    (await listedIn(folder)).map(({ title }) => title),
    ['100%d: Good', 'Newer'],
  );
  assert.equal((await checking(folder)).code, 0);

  assert.match(
    (await importing(folder, { PATH: '' }).ended).output,
    /Not checked .*: 7\.\n.*ffmpeg/,
  );
  assert.match((await checking(folder, { PATH: '' })).output, /Not checked: whether phones play/);
  namesThem(await checking(folder));
});

test("a thumbnail is the clip's own picture, in its shape, and not a black frame", async () => {
  const folder = scratchFolder();
  const blackAtFirst = "drawbox=c=black:t=fill:enable='lt(t,1.1)'";
  await makeClip(join(folder, 'A - Bars.mp4'), H264, `smptebars=320x180:r=5,${blackAtFirst}`);
  await makeClip(join(folder, 'A - Card.mp4'), H264, `testsrc2=320x180:r=5,${blackAtFirst}`);
  await makeClip(join(folder, 'A - Disc.mp4'), `${H264} -aspect 16:9`, 'testsrc=720x576:r=5');
  await makeClip(join(folder, 'A - Tall.mp4'), H264, 'testsrc2=180x360:r=5');
  await importing(folder, { PATH: '' }).ended;
  assert.match((await importing(folder).ended).output, /0 added, 4 changed/);

  const pictures = (await listedIn(folder)).map(({ thumbnail }) => join(folder, `${thumbnail}`));
  assert.equal(new Set(pictures.map((file) => readFileSync(file, 'base64'))).size, 4);
  const ask = '-v error -show_entries stream=width,height -of csv=p=0'.split(' ');
  assert.deepEqual(
    pictures.map((file) => String(execFileSync('ffprobe', [...ask, file])).trim()),
    ['960,540', '960,540', '960,540', '270,540'],
  );
});

test('a killed run leaves the library whole, and the next goes on from its thumbnails', async () => {
  const { folder, addClip } = await libraryOfOne();
  await edit(folder, ([first]) => (first!.views = 7));
  const before = await listedIn(folder);
  const count = 5 * availableParallelism();
  for (let n = 0; n < count; n++) addClip(`Number ${n}`);
  const thumbnails = () =>
    readdirSync(join(folder, 'thumbnails'))
      .filter((name) => name.endsWith('.jpg'))
      .map((name) => `${name} ${statSync(join(folder, 'thumbnails', name)).mtimeMs}`);

  const run = importing(folder);
  await eventually(() => thumbnails().length > 1);
  process.kill(-run.process.pid!, 'SIGKILL');
  await run.ended;
  assert.deepEqual(await listedIn(folder), before);

  const taken = thumbnails();
  assert.match((await importing(folder).ended).output, RegExp(`${count} added, 0 changed, 1 unch`));
  assert.equal(new Set([...taken, ...thumbnails()]).size, count + 1);
});

test('a write that is cut short, as on a full disk, leaves the old file', async () => {
  const { folder, addClip } = await libraryOfOne();
  await edit(folder, ([first]) => (first!.notes = 'x'.repeat(300_000)));
  const before = await listedIn(folder);
  addClip('Second');

  const limited = ['-c', 'ulimit -f 200; exec "$@"', 'sh', process.execPath, COMMAND];
  const { status, stderr } = spawnSync('sh', [...limited, 'import-videos', folder]);
  assert.match(String(stderr), /^Cannot write .*videos.json: file too large. It is left as it was/);
  assert.equal(status, 1);
  assert.deepEqual(await listedIn(folder), before);
  assert.equal(readdirSync(folder).length, 4);
});

test('an edit that is saved during an import is not overwritten', async () => {
  const { folder, addClip } = await libraryOfOne();
  addClip('Second');
  const onProgress = () => writeFileSync(join(folder, 'videos.json'), '[{"videoId":"mine"}]');
  await assert.rejects(importVideos(folder, { onProgress }), /changed during the import/);
  assert.deepEqual(await listedIn(folder), [{ videoId: 'mine' }]);
});
