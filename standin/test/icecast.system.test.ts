import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startIcecast } from '../src/icecast';
import { probe, until } from './listener';

test('a real Icecast gives its formats, bitrates and Greek titles, across a restart', async (t) => {
  const icecast = await startIcecast();
  t.after(() => icecast.close());

  async function expectOnAir(title: string): Promise<void> {
    for (const [format, url] of [
      ['mp3', icecast.mp3Url],
      ['aac', icecast.aacUrl],
    ] as const) {
      // The burst is a few seconds old, and so is its title.
      await until(async () => (await probe(url)).track?.title === title);
      const result = await probe(url);
      assert.equal(result.format, format);
      assert.ok(Math.abs((result.bitrateKbps ?? 0) / 128 - 1) < 0.05);
    }
  }

  await icecast.setTitle("Παραδοσιακό - Σ' αγαπώ; Ναι & όχι");
  await expectOnAir("Σ' αγαπώ; Ναι & όχι");
  await icecast.setTitle('Παραδοσιακό - Μισιρλού');
  await expectOnAir('Μισιρλού');

  await icecast.stop();
  await assert.rejects(probe(icecast.mp3Url), { reason: 'unreachable' });
  await icecast.start();
  await expectOnAir('Μισιρλού');
});
