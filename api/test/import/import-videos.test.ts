import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { importVideos } from '../../src/videos/import/import-videos';
import { readEntries } from '../../src/videos/library/library-entry';
import { folderWith } from '../videos/library-folder';
import { edit, listedIn } from './importing';

// With no ffmpeg any file passes for a clip. The command's system test has real ones.
process.env.PATH = '';

test('clips in subfolders are listed so that the server reads them, and the rest is named', async (t) => {
  const root = await folderWith(t, {
    'private - clip.mp4': 'private',
    [`in/${'Λαϊκά/02. Μητροπάνος - Ρόζα [4K].mp4'.normalize('NFD')}`]: 'clip',
    'in/Μητροπάνος - Ρόζα (Lyrics).MOV': 'clip',
    'in/._Μητροπάνος - Ρόζα (Lyrics).MOV': 'twin',
    'in/__MACOSX/A - B.mp4': 'twin',
    'in/cover.jpg': 'picture',
    'in/IMG_1234.mp4': 'clip',
    'in/A - Empty.mp4': '',
    'in/A - Other.mkv': 'clip',
    'in/A - Two\nlines.mp4': 'clip',
  });
  const folder = join(root, 'in');
  await symlink(join(root, 'private - clip.mp4'), join(folder, 'A - Link.mp4'));
  await symlink(folder, join(folder, 'loop'));

  const { problems, notes, ...counts } = await importVideos(folder);
  assert.deepEqual(counts, { added: 2, changed: 0, unchanged: 0, unchecked: 2 });
  assert.deepEqual(
    (await readEntries(folder, assert.fail)).map(({ videoId, artist, title }) => [
      videoId,
      artist,
      title,
    ]),
    [
      ['μητροπανος-ροζα', 'Μητροπάνος', 'Ρόζα'],
      ['μητροπανος-ροζα-2', 'Μητροπάνος', 'Ρόζα'],
    ],
  );
  assert.deepEqual(problems, [
    'A - Empty.mp4: the file is empty',
    'A - Link.mp4: must be inside the library folder',
    "A - Other.mkv: phones can't play .mkv files",
    'A - Two\nlines.mp4: its path has a stray character; rename it',
    'IMG_1234.mp4: its name is not "Artist - Title"; rename it, or give both in the spreadsheet',
  ]);
  assert.match(notes.join('\n'), /^loop: a link to a folder.*\n.*MOV: the same song as Λαϊκά/);
});

test("a second run keeps ids, the operator's edits and entries, and writes only for a change", async (t) => {
  const folder = await folderWith(t, { 'B - Two.mp4': 'clip', 'C - Gone.mp4': 'clip' });
  await importVideos(folder);
  await edit(folder, (entries) => {
    Object.assign(entries[0]!, { videoId: 'a-one', title: 'Δύο', licence: { until: 2030 } });
    entries.push({ videoId: 'remote', artist: 'D', title: 'Far', url: 'http://127.0.0.1:9/d.mp4' });
    entries.push({ videoId: 'unfinished' }, null as never);
  });
  const edited = await readFile(join(folder, 'videos.json'), 'utf8');
  assert.equal((await importVideos(folder)).unchanged, 5);
  assert.equal(await readFile(join(folder, 'videos.json'), 'utf8'), edited);

  await writeFile(join(folder, 'A - One.mp4'), 'clip');
  await rm(join(folder, 'C - Gone.mp4'));
  const { problems } = await importVideos(folder);
  assert.deepEqual(await listedIn(folder), [
    ...JSON.parse(edited),
    { videoId: 'a-one-2', artist: 'A', title: 'One', file: 'A - One.mp4' },
  ]);
  assert.match(problems.join(), /^C - Gone.mp4: no such file.*its entry is kept$/);
});

test('a clip that is moved, converted or renamed keeps its entry', async (t) => {
  const moves = {
    'A - Converted.mov': 'A - Converted.mp4',
    'A - Moved.mp4': 'old/A - Moved.mp4',
    'A - Renamed.mp4': '01. A - Renamed (HD).mp4',
  };
  const folder = await folderWith(t, moves);
  await importVideos(folder);
  await edit(folder, (entries) => entries.forEach((entry, views) => (entry.views = views)));
  const before = await listedIn(folder);
  await mkdir(join(folder, 'old'));
  for (const [from, to] of Object.entries(moves))
    await rename(join(folder, from), join(folder, to));

  assert.deepEqual((await importVideos(folder)).problems, []);
  assert.deepEqual(
    await listedIn(folder),
    Object.values(moves).map((file, at) => ({ ...before[at], file })),
  );
});

test('an unreadable videos.json or folder stops the import, and nothing is touched', async (t) => {
  const folder = await folderWith(t, { 'A - B.mp4': 'clip', 'videos.json': '[{"videoId": "a"},]' });
  await assert.rejects(importVideos(folder), /remove the comma before "]", on line 1/);
  assert.equal(await readFile(join(folder, 'videos.json'), 'utf8'), '[{"videoId": "a"},]');
  await assert.rejects(importVideos(join(folder, 'absent')), /absent: no such file or directory/);
  await assert.rejects(importVideos(join(folder, 'videos.json')), /not a directory/);
  assert.equal((await readdir(folder)).length, 2);
});
