import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { IcyReader } from '@greek-radio/domain/stream/icy-reader';
import { loadLoop, LOOP_BITRATES_KBPS, sourceAudioDir } from '../src/audio-library';
import { startStandins, type StandinOptions } from '../src/standin-server';
import { Listener, probe, until } from './listener';

const server = await startStandins();
after(() => server.close());
let added = 0;
const add = (options?: StandinOptions) => server.add(`σταθμός ${added++}`, options);

function titlesIn(body: Uint8Array): (string | undefined)[] {
  const titles: (string | undefined)[] = [];
  const onMetadata = (track?: { rawTitle: string } | null) => titles.push(track?.rawTitle);
  new IcyReader({
    metaInterval: 16_000,
    station: { name: 'Stand-in', country: 'GR' },
    onMetadata,
  }).push(body);
  return titles;
}

describe('a healthy stand-in', { concurrency: true }, () => {
  for (const codec of ['mp3', 'aac'] as const) {
    test(`${codec} loops are whole frames at their stated bitrates`, () => {
      for (const kbps of LOOP_BITRATES_KBPS) {
        const { bytes, frames, seconds } = loadLoop(sourceAudioDir(), codec, kbps);
        assert.ok(Buffer.concat(frames.map((frame) => frame.bytes)).equals(bytes));
        assert.ok(Math.abs((bytes.length * 8) / seconds / 1000 / kbps - 1) < 0.02);
      }
    });

    test(`${codec} begins mid-frame with a burst, then keeps to real time`, async () => {
      const standin = add({ codec });
      const startedAt = performance.now();
      const listener = await new Listener(standin.url, 'User-Agent: player').hasBurst();
      await until(() => listener.body.length > 70_000);
      const reader = new FrameReader();
      assert.notEqual(reader.push(listener.body)[0]?.bytes.byteOffset, listener.body.byteOffset);
      assert.equal(reader.codec, codec);
      assert.ok(listener.body.length <= 65_536 + (performance.now() - startedAt) * 16);
      const [{ wantsMetadata, userAgent, open } = assert.fail()] = standin.requests;
      assert.deepEqual([wantsMetadata, userAgent, open], [false, 'player', true]);
    });
  }

  test('the title is in the first block, and again only when it changes', async () => {
    const standin = add({ title: 'Α - Β' });
    const listener = await new Listener(standin.url).hasBurst();
    standin.setTitle('Γ - Δ');
    await until(() => titlesIn(listener.body).includes('Γ - Δ'));
    assert.deepEqual(titlesIn(listener.body).slice(0, 3), ['Α - Β', undefined, undefined]);
  });

  test('a list of titles is played in turn', async () => {
    const { url } = add({ titles: ['Α - Β', 'Γ - Δ'], secondsPerTitle: 0.2 });
    await until(async () => (await probe(url)).track?.title === 'Δ');
    await until(async () => (await probe(url)).track?.title === 'Β');
  });

  test('a listener who leaves is seen to have left', async () => {
    const standin = add();
    await probe(standin.url);
    await until(() => standin.requests[0]?.open === false);
  });
});

describe('faults', { concurrency: true }, () => {
  test('refused: that station alone, until it is lifted', async () => {
    const [standin, neighbour] = [add(), add()];
    const before = await new Listener(standin.url).hasBurst();
    standin.setFault('refused');
    const during = new Listener(standin.url);
    await until(() => before.ending && during.ending);
    assert.equal(during.ending, 'ECONNREFUSED');
    await probe(neighbour.url);
    standin.setFault(null);
    await probe(standin.url);
  });

  test('refused: also among hundreds added at once', async (t) => {
    const crowded = await startStandins();
    t.after(() => crowded.close());
    const standins = Array.from({ length: 550 }, (_, index) => crowded.add(`${index}`));
    const [last = assert.fail(), neighbour = assert.fail()] = standins.reverse();
    last.setFault('refused');
    await assert.rejects(probe(last.url), { reason: 'unreachable' });
    await probe(neighbour.url);
  });

  for (const [fault, reason] of [
    ['not-found', 'status'],
    ['web-page', 'web-page'],
  ] as const) {
    test(fault, () => assert.rejects(probe(add({ fault }).url), { reason }));
  }

  test('web-page-for-browsers', async () => {
    const { url } = add({ fault: 'web-page-for-browsers' });
    const browser = new Listener(url, 'User-Agent: Mozilla/5.0');
    await until(() => browser.received.includes('<!DOCTYPE html>'));
    assert.equal((await probe(url)).format, 'mp3');
  });

  test('never-answers', async () => {
    const standin = add({ fault: 'never-answers' });
    const listener = new Listener(standin.url);
    await until(() => standin.requests.length);
    await sleep(300);
    assert.deepEqual([listener.received.length, listener.ending], [0, undefined]);
  });

  test('stalls: an open connection falls silent, and goes on when it is lifted', async () => {
    const standin = add();
    const listener = await new Listener(standin.url).hasBurst();
    standin.setFault('stalls');
    const sent = standin.requests[0]?.bytesSent ?? 0;
    await sleep(300);
    assert.deepEqual([standin.requests[0]?.bytesSent, listener.ending], [sent, undefined]);
    standin.setFault(null);
    await until(() => listener.body.length > sent);
  });

  for (const [fault, ending] of [
    ['resets', 'ECONNRESET'],
    ['ends', 'end'],
  ] as const) {
    test(`${fault}: open connections, and new ones after the burst`, async () => {
      const standin = add();
      const before = await new Listener(standin.url).hasBurst();
      standin.setFault(fault);
      const during = await new Listener(standin.url).hasBurst();
      await until(() => before.ending && during.ending);
      assert.deepEqual([before.ending, during.ending], [ending, ending]);
    });
  }

  for (const [fault, ending] of [
    ['redirect', 'live'],
    ['pls', '.pls'],
    ['m3u', '.m3u'],
  ] as const) {
    test(`${fault}: leads to the audio, also when switched on later`, async () => {
      const [fromStart, switched] = [add({ fault }), add()];
      switched.setFault(fault);
      assert.ok(fromStart.url.endsWith(ending));
      for (const { url, requests } of [fromStart, switched]) {
        assert.deepEqual([(await probe(url)).format, requests.length], ['mp3', 2]);
      }
    });
  }

  for (const [fault, format] of [
    ['garbage', 'unknown'],
    ['hls', 'hls'],
    ['chained-ogg', 'ogg'],
  ] as const) {
    test(`${fault}: probes as ${format}`, async () => {
      assert.equal((await probe(add({ fault }).url)).format, format);
    });
  }

  test('chained-ogg: a second logical stream follows the first', async () => {
    const { body } = await new Listener(add({ fault: 'chained-ogg' }).url).hasBurst();
    assert.ok(body.toString('latin1').split('OggS\0\x02').length > 2);
  });

  test('icy-status', async () => {
    const { received } = await new Listener(add({ fault: 'icy-status' }).url).hasBurst();
    assert.equal(received.indexOf('ICY 200 OK\r\n'), 0);
  });

  test('no-metadata', async () => {
    assert.equal((await probe(add({ fault: 'no-metadata' }).url)).offersTitles, false);
  });

  test('windows-1253', async () => {
    const { url } = add({ fault: 'windows-1253', title: 'Ρόζα' });
    assert.ok((await new Listener(url).hasBurst()).body.includes('d1fce6e1', 'hex'));
  });
});
