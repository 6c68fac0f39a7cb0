import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { chartEntrySchema } from '@greek-radio/domain/models/video';
import { backendFor } from '../support/test-backend';
import { entry, folderWith } from './library-folder';

const MARKUP = '</script><img src=x> & "quotes"';

/** The backend on the bundled samples, or on a library of `files`. */
async function serve(t: TestContext, files?: Record<string, string | object>) {
  const env = { VIDEO_LIBRARY: files && (await folderWith(t, files)) };
  const backend = await backendFor(t, [], { env, log: assert.fail });
  const get = (path: string, headers = {}) => fetch(backend.url + path, { headers });
  const ids = async (query: Record<string, string>): Promise<string[]> => {
    const answer = await get(`/videos/search?${new URLSearchParams(query)}`);
    return ((await answer.json()) as { videoId: string }[]).map(({ videoId }) => videoId);
  };
  return { get, ids, folder: env.VIDEO_LIBRARY ?? '' };
}

test('the chart is 50 ranked videos, with an ETag, and tells nothing of the disk', async (t) => {
  const { get } = await serve(t);
  const answer = await get('/videos/top-greece');
  const chart = chartEntrySchema
    .strict()
    .array()
    .parse(await answer.json());
  assert.deepEqual(
    chart.map(({ rank }) => rank),
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
  const again = await get('/videos/top-greece', { 'if-none-match': answer.headers.get('etag') });
  assert.equal(again.status, 304);
  const thumbnail = await get(chart[0]!.thumbnailUrl);
  assert.equal(thumbnail.headers.get('content-type'), 'image/webp');
});

test('search is loose and gives ten at most; a song must be that very song', async (t) => {
  const { ids } = await serve(t);
  assert.deepEqual(await ids({ q: 'SAMIOTISSA' }), ['samiotissa']);
  assert.equal((await ids({ q: 'δειγμα' })).length, 10);
  assert.deepEqual(await ids({ q: '' }), []);
  assert.deepEqual(await ids({ song: 'PENTOZALI - DEIGMA KRITIS [a1R]' }), ['pentozali']);
  assert.deepEqual(await ids({ song: 'Δείγμα Κρήτης - Ερωτόκριτος' }), []);
  assert.ok((await ids({ artist: 'Άλλος & Deigma Kritis' })).includes('pentozali'));
  assert.deepEqual(await ids({ id: 'ballos' }), ['ballos']);
  assert.deepEqual(await ids({ id: 'constructor' }), []);
});

test('a malformed or oversized question is refused with its cause', async (t) => {
  const { get } = await serve(t);
  for (const [query, cause] of [
    ['', /exactly one/],
    ['q=a&q=b', /exactly one/],
    ['q=a&song=b', /exactly one/],
    [`q=${'a'.repeat(501)}`, /longer than 500/],
  ] as const) {
    const answer = await get(`/videos/search?${query}`);
    assert.equal(answer.status, 400);
    assert.match(await answer.text(), cause);
  }
});

test('a clip is served in ranges, and only listed files can be read', async (t) => {
  const name = 'κλιπ/100% Ρόζα #1.mp4';
  const { get } = await serve(t, {
    'videos.json': [entry('ρόζα', { url: undefined, file: name }), entry('remote')],
    [name]: '0123456789',
    'unlisted.mp4': 'private',
  });
  const part = await get('/videos/media/ρόζα', { range: 'bytes=2-5' });
  assert.deepEqual(
    [part.status, part.headers.get('content-range'), part.headers.get('content-type')],
    [206, 'bytes 2-5/10', 'video/mp4'],
  );
  assert.equal(await part.text(), '2345');
  assert.equal((await get('/videos/media/ρόζα', { range: 'bytes=50-' })).status, 416);
  for (const id of ['unlisted.mp4', 'videos.json', '..%2Fvideos.json', 'remote']) {
    assert.equal((await get(`/videos/media/${id}`)).status, 404, id);
  }
});

test('a clip that is later removed, or swapped for a link that leads out, is not served', async (t) => {
  const outside = join(await folderWith(t, { 'private.mp4': 'private' }), 'private.mp4');
  const { get, folder } = await serve(t, {
    'videos.json': [entry('a', { url: undefined, file: 'a.mp4' })],
    'a.mp4': 'first',
    'b.mp4': 'second',
  });
  const clip = join(folder, 'a.mp4');
  const served = async (): Promise<string> => (await get('/videos/media/a')).text();
  await rm(clip);
  assert.match(await served(), /404.*no longer in the library/);
  await symlink(outside, clip);
  assert.match(await served(), /404.*no longer in the library/);
  await rm(clip);
  await symlink('b.mp4', clip);
  assert.equal(await served(), 'second');
});

test('a video with no thumbnail gets a plain tile, and an address is passed on', async (t) => {
  const address = 'http://127.0.0.1:9/b.jpg';
  const { get } = await serve(t, {
    'videos.json': [entry('a'), entry('b', { thumbnail: address })],
  });
  const [drawn, remote] = chartEntrySchema
    .array()
    .parse(await (await get('/videos/top-greece')).json());
  assert.match(await (await get(drawn!.thumbnailUrl)).text(), /^<svg /);
  assert.equal(remote?.thumbnailUrl, address);
});

test('the player page takes only a listed id, runs only its own script, and keeps titles as text', async (t) => {
  const { get } = await serve(t, { 'videos.json': [entry('odd', { title: MARKUP })] });
  assert.equal((await get('/videos/player?videoId=http://127.0.0.1:9/a.mp4')).status, 404);

  const answer = await get('/videos/player?videoId=odd');
  const page = await answer.text();
  const [data, script] = [...page.matchAll(/<script[^>]*>(.*?)<\/script>/gs)].map(
    ([, text]) => text!,
  );
  assert.equal(JSON.parse(data!).first.title, MARKUP);
  assert.ok(!page.includes('<img'));
  const hash = createHash('sha256').update(script!).digest('base64');
  const policy = answer.headers.get('content-security-policy') ?? '';
  assert.ok(policy.startsWith(`default-src 'none'; script-src 'sha256-${hash}';`));
});
