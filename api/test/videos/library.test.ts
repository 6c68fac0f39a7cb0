import assert from 'node:assert/strict';
import { stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { Library, songName } from '../../src/videos/library/library';
import { readEntries } from '../../src/videos/library/library-entry';
import { watchLibrary } from '../../src/videos/library/watched-library';
import { BUNDLED_DATA, eventually } from '../support/test-backend';
import { entry, folderWith } from './library-folder';

const local = (videoId: string, file: string) => entry(videoId, { url: undefined, file });

test('the bundled samples are 60 marked clips in 5 MB, each found by its name in capitals', async () => {
  const folder = join(BUNDLED_DATA, 'videos');
  const videos = await readEntries(folder, assert.fail);
  const files = await Promise.all(videos.flatMap((v) => [stat(v.file!), stat(v.thumbnail!)]));
  assert.equal(videos.filter((video) => video.sample).length, 60);
  assert.ok(files.reduce((bytes, { size }) => bytes + size, 0) <= 5_000_000);
  const library = await Library.index(videos);
  for (const video of videos) assert.equal(library.findSong(songName(video).toUpperCase()), video);
});

test('a bad entry is skipped, and named with its cause', async (t) => {
  const bad: [object, RegExp][] = [
    [entry('untitled', { title: ' ' }), /title is missing/],
    [entry('a/b'), /videoId "a\/b": must be up to 64 letters/],
    [entry('good'), /same videoId/],
    [entry('none', { url: undefined }), /exactly one of file, url and embedUrl/],
    [entry('both', { file: 'clips/a.mp4' }), /exactly one of/],
    [entry('script', { url: 'javascript:void(0)' }), /http or https/],
    [entry('plain', { url: undefined, embedUrl: 'http://127.0.0.1/p' }), /must be an https/],
    [entry('long', { title: 'α'.repeat(201) }), /title .*200/],
    [entry('drawn', { thumbnail: 'a.svg' }), /thumbnail "a.svg": must end in/],
    [entry('cut', { thumbnail: 'https://' }), /thumbnail .*not a valid address/],
    [local('hollow', 'empty.mp4'), /the file is empty/],
    [local('absent', 'clips/b.mp4'), /no such file/],
    [local('list', 'videos.json'), /must end in/],
    [local('above', '../outside.mp4'), /inside the library folder/],
    [local('linked', 'link.mp4'), /inside the library folder/],
  ];
  const root = await folderWith(t, {
    'outside.mp4': 'private',
    'library/empty.mp4': '',
    'library/clips/a.mp4': 'clip',
    'library/videos.json': [local('good', 'clips\\a.mp4'), ...bad.map(([fields]) => fields)],
  });
  await symlink(join(root, 'outside.mp4'), join(root, 'library/link.mp4'));

  const log: string[] = [];
  const videos = await readEntries(join(root, 'library'), (line) => log.push(line));
  assert.deepEqual(
    videos.map(({ videoId }) => videoId),
    ['good'],
  );
  bad.forEach(([, cause], index) => assert.match(log[index] ?? '', cause));
});

test('a path may mix names typed on Windows with names copied from a Mac', async (t) => {
  const stored = `Βίντεο/${'Λαϊκά'.normalize('NFD')}/νέα/${'Ρόζα  1.mp4'.normalize('NFD')}`;
  const root = await folderWith(t, {
    [stored]: 'clip',
    'Βίντεο/videos.json': [local('a', 'Λαϊκά/νέα/Ρόζα  1.mp4')],
  });
  const [video] = await readEntries(join(root, 'Βίντεο'), assert.fail);
  assert.ok(video?.file?.endsWith(join(stored)));
});

test('views are read as spreadsheets write them, and the channel may be left out', async (t) => {
  const views = ['1.234', '1,234', '1\u00a0234', '1234,00', '1,234.0', 1234, 'n/a', '1.2K', '1,5'];
  const videos = views.map((views, n) => ({ ...entry(`v${n}`), channel: undefined, views }));
  const read = await readEntries(await folderWith(t, { 'videos.json': videos }), () => {});
  assert.deepEqual(
    read.map(({ views }) => views),
    [...Array(6).fill(1234), undefined, undefined, undefined],
  );
});

test('pasted text loses its line breaks and control codes', async (t) => {
  const title = '\u001b[32mΤο\u00a0γιασεμί\n\tτης Κύπρου\u0000';
  const folder = await folderWith(t, { 'videos.json': [entry('a', { title })] });
  assert.equal((await readEntries(folder, assert.fail))[0]?.title, 'Το γιασεμί της Κύπρου');
});

test('a library that is missing or too long is refused with its cause', async (t) => {
  await assert.rejects(readEntries(await folderWith(t), assert.fail), /no such file/);
  const folder = await folderWith(t, { 'videos.json': Array(20_001).fill(0) });
  await assert.rejects(readEntries(folder, assert.fail), /over 20000 entries/);
});

test('a change is picked up, and a broken file leaves the last good library', async (t) => {
  const folder = await folderWith(t, { 'videos.json': [entry('one')] });
  const log: string[] = [];
  const library = await watchLibrary(folder, (line) => log.push(line));
  t.after(library.close);
  async function save(text: string, answer: RegExp): Promise<void> {
    await writeFile(join(folder, 'videos.json'), text);
    await eventually(() => log.some((line) => answer.test(line)));
  }

  await save('[{"videoId": ', /not valid JSON.*last good library stays/);
  assert.ok(library.current.get('one'));
  await save(JSON.stringify([entry('two')]), /Videos in service: 1/);
  assert.deepEqual(
    [library.current.get('one'), library.current.get('two')?.title],
    [undefined, 'two'],
  );
});
