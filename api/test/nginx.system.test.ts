import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { startNginx } from './support/nginx';
import { eventually, standinsFor } from './support/test-backend';
import { watching } from './support/watching';

test('the documented nginx absorbs searches, answers 304, and still shows a new title', async (t) => {
  const standin = (await standinsFor(t)).add('a', { title: 'Artist - First' });
  const nginx = await startNginx((await watching(t, [standin.station])).url);
  t.after(() => nginx.close());
  const poll = (headers = {}) => fetch(`${nginx.url}/stations?playing=artist`, { headers });
  const shows = (title: string) =>
    eventually(async () => (await (await poll()).text()).includes(title));
  await shows('First');

  let reachedBackend = 0;
  const count = () => void reachedBackend++;
  subscribe('http.server.request.start', count);
  t.after(() => unsubscribe('http.server.request.start', count));
  const conditional = { 'if-none-match': (await poll()).headers.get('etag') };
  for (let n = 0; n < 100; n++) assert.equal((await poll(conditional)).status, 304);
  assert.ok(reachedBackend < 50);

  standin.setTitle('Artist - Second');
  await shows('Second');
});
