import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { importVideos } from '../../src/videos/import/import-videos';
import { readEntries } from '../../src/videos/library/library-entry';
import { folderWith } from '../videos/library-folder';
import { edit, listedIn } from './importing';

process.env.PATH = '';
const URL = 'https://127.0.0.1:9/far.mp4';

const clipsFor = (t: TestContext) =>
  folderWith(t, { 'Vissi - Dodeka.mp4': 'clip', [`νέα/κλίπ 7.mp4`.normalize('NFD')]: 'clip' });

async function importWith(folder: string, sheet: string | Buffer) {
  await writeFile(join(folder, 'videos.csv'), sheet);
  const report = await importVideos(folder);
  const videos = (await readEntries(folder, assert.fail)).map((video) =>
    [video.artist, video.title, video.channel, video.views, video.url].join('|'),
  );
  return { ...report, videos: videos.toSorted() };
}

test('a sheet is read alike as Excel, Numbers and people save it', async (t) => {
  const sheets = [
    `file,artist,title,channel,views,url\nVissi - Dodeka.mp4,Βίσση,"12, ξανά",,1234,\nνέα/κλίπ 7.mp4,Α,Β,Γ,,\n,D,Far,,5,${URL}`,
    `\ufeffsep=;\r\nΤα κλιπ μας;;;;;\r\n;;;;;\r\nΑΡΧΕΙΟ;Καλλιτέχνης;Τίτλος;Κανάλι;Προβολές;Σύνδεσμος\r\nvissi - dodeka;Βίσση;12, ξανά;-;1.234;\r\n;;;;;\r\nC:\\Βίντεο\\νέα\\κλίπ 7.mp4;Α;Β;Γ;#Δ/Υ;\r\n;D;Far;;5,00;${URL}\r\n`,
    `Table 1\r\tViews \tFile Name\tSong\tArtist\tURL\tChannel\tNotes\r\t1,234\t./Vissi - Dodeka.mp4\t"12,\nξανά"\t Βίσση \r\tn/a\tκλίπ 7.mp4\tΒ\tΑ\tN/A\tΓ\tx\r\t5\t\tFar\tD\t${URL}`,
    `file, artist, title, channel, views, url\n"Vissi - Dodeka.mp4", "Βίσση", "12, ξανά", , 1234,\nκλίπ 7, Α, Β, Γ\n, D, Far, , 5, ${URL}\n`,
  ];
  for (const sheet of sheets) {
    const { videos, problems } = await importWith(await clipsFor(t), sheet);
    assert.deepEqual(problems, []);
    assert.deepEqual(videos, [`D|Far||5|${URL}`, 'Α|Β|Γ||', 'Βίσση|12, ξανά||1234|']);
  }
});

test('of an edit and a cell the later stands, and ids never change', async (t) => {
  const folder = await clipsFor(t);
  const sheet = (views: number, url: string) =>
    `file,artist,title,views,url\nκλίπ 7,A,Sheet,${views}\n,D,Far,${views},${url}`;
  await importWith(folder, sheet(1, URL));
  const ids = (await listedIn(folder)).map(({ videoId }) => videoId);
  await edit(folder, (entries) => entries.forEach((entry) => (entry.title = 'Edited')));

  const { videos } = await importWith(folder, sheet(2, `${URL}?new`));
  assert.deepEqual(videos, ['A|Edited||2|', `D|Edited||2|${URL}?new`, 'Vissi|Edited|||']);
  assert.deepEqual(
    (await listedIn(folder)).map(({ videoId }) => videoId),
    ids,
  );
});

test('a bad cell costs that cell, a bad row that row, and each is named', async (t) => {
  const folder = await folderWith(t, { 'A - B.mp4': 'x', 'a/C - D.mp4': 'x', 'b/C - D.mp4': 'x' });
  const rows: [string, RegExp][] = [
    [`A - B.mp4,????? ????,Better,lots,${URL}`, /row 2: artist has lost its letters/],
    ['A - B.mp4,A,Again', /row 3: an earlier row is for the same video/],
    ['C - D.mp4,C,Which', /row 4: it fits several videos/],
    ['b/C - D.mp4,C,D,1,234,567', /row 5: more cells than headings/],
    ['absent.mp4,A,B', /row 6: no clip fits "absent.mp4"/],
    [',E,Script,,javascript:void(0)', /row 7: url .*http or https/],
    [`,,Nameless,,${URL}`, /row 8: artist is missing/],
  ];
  const sheet = ['file,artist,title,views,url', ...rows.map(([row]) => row)].join('\n');
  const { videos, problems, notes } = await importWith(folder, sheet);
  assert.deepEqual(videos, ['A|Better|||', 'C|D|||', 'C|D|||']);
  for (const [, cause] of rows) assert.match(problems.join('\n'), cause);
  assert.match(notes.join('\n'), /row 2: ignored views "lots".*\n.*row 2: ignored url/);
});

test('a sheet that cannot be used stops the import with its cause', async (t) => {
  const folder = await clipsFor(t);
  const unusable: [string | Buffer, RegExp][] = [
    [Buffer.from('66696c652c7469746c650ad1fce6e1', 'hex'), /save it as "CSV UTF-8"/],
    [Buffer.from('\ufefffile,title\n', 'utf16le'), /save it as "CSV UTF-8"/],
    ['', /no row of headings/],
    ['a.mp4,Βίσση,Δώδεκα', /no row of headings/],
    ['file,title,song', /two of its columns mean "title"/],
    ['file,title\na,b\nc,"d\ne,f', /row 3 has a stray quotation mark/],
    [`file,title\n${'a,b\n'.repeat(20_001)}`, /over 20000 rows/],
  ];
  for (const [sheet, message] of unusable) {
    await assert.rejects(importWith(folder, sheet), { name: 'OperatorError', message });
  }
  await assert.rejects(importVideos(folder, { sheet: 'absent.csv' }), /absent.csv: no such file/);
  assert.ok(!existsSync(join(folder, 'videos.json')));
});
