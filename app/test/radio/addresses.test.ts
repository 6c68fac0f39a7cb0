import { clip } from './simulator/broadcast';
import { playing, SimulatedRadio, station, urlOf } from './simulator/radio';

const [A, B, LIGHT] = ['a', 'b', 'light'].map(urlOf);
const REFUSES = { fault: 'refuses' };
const HANGS = { fault: 'hangs' };

/** A station with these addresses, tapped. `servers` may describe others too. */
function tapped(urls, servers, options) {
  const [streamUrl, ...others] = urls;
  const alternateStreams = others.map((url) => ({
    url,
    bitrateKbps: url === LIGHT ? 32 : undefined,
  }));
  const radio = new SimulatedRadio([station('a', { streamUrl, alternateStreams })], options);
  radio.network.change(LIGHT, { kbps: 32, burstSeconds: 16 });
  for (const [url, server] of Object.entries(servers)) radio.network.change(url, server);
  radio.quality = options?.quality ?? 'high';
  radio.tap('a');
  return radio;
}

describe('one try reaches', () => {
  const dead = [1, 2, 3, 4].map((n) => urlOf(`dead${n}`));
  const [LIST, ROOT] = ['http://a.example/listen', 'http://a.example:8000/'];
  const all = (server) => Object.fromEntries(dead.map((url) => [url, server]));

  test.each([
    ['a fifth address', [...dead, A], all(REFUSES), 3],
    ['a fifth address behind four that hang', [...dead, A], all(HANGS), 10],
    [
      "a playlist's second entry",
      [`${LIST}.pls`],
      { ...all(REFUSES), [`${LIST}.pls`]: { body: `[playlist]\nFile1=${dead[0]}\nFile2=${A}` } },
      2,
    ],
    [
      'the same behind one that hangs',
      [`${LIST}.m3u`],
      { ...all(HANGS), [`${LIST}.m3u`]: { body: `${dead[0]}\n${A}` } },
      3.5,
    ],
    ['a playlist with no extension', [LIST], { [LIST]: { body: A } }, 2],
    [
      'a BOM and a relative entry with no header',
      [`${LIST}.m3u`],
      { [`${LIST}.m3u`]: { body: '\ufefflive\r\n' } },
      2,
    ],
    [
      "the audio behind a Shoutcast server's page",
      [ROOT],
      { [ROOT]: { body: '<html>SHOUTcast</html>' } },
      2,
    ],
  ])('%s', async (_name, urls, servers, seconds) => {
    const radio = tapped(urls, servers);
    expect(await radio.timeUntil(() => radio.phase === 'playing')).toBeLessThan(seconds);
    expect([radio.shown, radio.player.isDirect, radio.openUrls.length]).toEqual([
      ['connecting', 'playing'],
      false,
      1,
    ]);
    expect(radio.network.link.mostOpen).toBeLessThanOrEqual(3);

    // A mend goes straight to what worked.
    const [working] = radio.openUrls;
    const asked = radio.urls.length;
    await radio.pass(3);
    radio.network.cut('reset');
    await radio.pass(10);
    expect([radio.urls.slice(asked), radio.jumps]).toEqual([[working], []]);
  });

  test('the alternate, with our backend down and the main address refusing', async () => {
    const radio = tapped([A, B], { [A]: REFUSES });
    radio.network.backend.fault = 'refuses';
    await radio.pass(2);
    expect([radio.isHearing(B), radio.shown]).toEqual([true, ['connecting', 'playing']]);
  });
});

test('an address that dies in mid-play gives way to the alternate with no gap', async () => {
  const radio = tapped([A, B], {});
  await radio.pass(10);
  radio.network.backend.fault = 'refuses';
  radio.network.change(A, REFUSES);
  await radio.pass(10);
  expect([radio.isHearing(B), radio.gapSeconds]).toEqual([true, expect.closeTo(0)]);
  expect(Math.max(0, ...radio.jumps.map(Math.abs))).toBeLessThan(0.5);
});

test('a playlist that answers after a change of station is dropped', async () => {
  const radio = new SimulatedRadio([station('p'), station('a')]);
  radio.network.change(urlOf('p'), { body: B });
  radio.tap('p');
  await radio.pass(0.3);
  radio.tap('a');
  await radio.pass(5);
  expect(radio.urls).toEqual([urlOf('p'), A]);
});

describe('quality', () => {
  test('Low comes back after its address has failed once, by itself and at the next tap', async () => {
    const radio = tapped([A, LIGHT], { [LIGHT]: REFUSES }, { quality: 'low' });
    await radio.pass(5);
    expect(radio.openUrls).toEqual([A]);
    radio.network.change(LIGHT, { fault: undefined });
    await radio.pass(55);
    expect([radio.openUrls, radio.gapSeconds]).toEqual([[LIGHT], expect.closeTo(0)]);
    radio.playback.stop();
    radio.tap('a');
    expect(radio.openUrls).toEqual([LIGHT]);
  });

  test('a change is followed at once and unheard, both ways', async () => {
    const radio = tapped([A, LIGHT], {});
    for (const [quality, url] of [
      ['low', LIGHT],
      ['high', A],
    ]) {
      await radio.pass(10);
      radio.quality = quality;
      radio.playback.noteNewQuality();
      await radio.pass(2);
      expect(radio.openUrls).toEqual([url]);
    }
    await radio.pass(10);
    expect(radio.gapSeconds).toBeCloseTo(0);
    expect(Math.max(0, ...radio.jumps.map(Math.abs))).toBeLessThan(0.5);
  });

  test('a change does nothing where there is no choice', async () => {
    const radio = await playing();
    radio.quality = 'low';
    radio.playback.noteNewQuality();
    await radio.pass(5);
    expect(radio.urls).toEqual([A]);
  });

  test('automatic follows a change of network', async () => {
    const radio = tapped([A, LIGHT], {});
    await radio.pass(10);
    radio.quality = 'low';
    radio.setOnline(true);
    await radio.pass(5);
    expect([radio.openUrls, radio.gapSeconds]).toEqual([[LIGHT], expect.closeTo(0)]);
  });

  test.each([
    [100, 15],
    [100, 0],
    [120, 15],
    [80, 15],
    [64, 15],
  ])(
    'a link of %i kbps from %i s on steps down with no gap, and up once it mends',
    async (kbps, at) => {
      const radio = tapped([A, LIGHT], {}, { trace: { slowdown: { at, kbps } }, isPhone: false });
      await radio.pass(180);
      expect([radio.isHearing(LIGHT), radio.gapSeconds]).toEqual([true, expect.closeTo(0)]);
      radio.network.trace.slowdown = undefined;
      await radio.pass(200);
      expect([radio.isHearing(A), radio.gapSeconds]).toEqual([true, expect.closeTo(0)]);
    },
  );

  test('tunnels are not taken for a slow link', async () => {
    const radio = tapped([A, LIGHT], {});
    for (const seconds of [0.4, 1, 0.4, 1.2, 0.3]) {
      await radio.pass(5);
      radio.network.tunnel(seconds);
    }
    await radio.pass(10);
    expect(radio.secondsHeardOf(LIGHT)).toBe(0);
  });

  test('with nothing lighter, a slow link gives a few long gaps and no stutter', async () => {
    const radio = tapped([A], {}, { trace: { slowdown: { at: 15, kbps: 100 } } });
    await radio.pass(180);
    expect(radio.shown.filter((state) => state !== 'playing').length).toBeLessThanOrEqual(7);
    // The server drops a listener who is 512 KiB behind.
    expect(radio.urls).toEqual([A, A]);
  });
});

describe('a file in place of the broadcast', () => {
  const file = (seconds, declaresLength = true) => {
    const body = clip('file', seconds);
    return {
      body,
      headers: {
        'content-type': 'audio/mpeg',
        ...(declaresLength && { 'content-length': body.length }),
      },
    };
  };

  test.each([
    [25, true],
    [25, false],
    [100, true],
    [200, true],
    [200, false],
  ])(
    'of %i s (length declared: %s) plays once, and is then unavailable',
    async (seconds, declared) => {
      const radio = tapped([A], { [A]: file(seconds, declared) });
      await radio.pass(seconds + 45, 0.1);
      expect(radio.phase).toBe('stillTrying');
      expect(radio.secondsHeardOf('file')).toBeGreaterThan(seconds - 1);
      // A long one with no length shows only by its speed, and the player then starts it over.
      expect(radio.secondsHeardOf('file')).toBeLessThan(
        seconds + (seconds > 100 && !declared ? 30 : 1),
      );

      radio.network.change(A, { body: undefined, headers: undefined });
      expect(await radio.timeUntil(() => radio.isHearing(A))).toBeLessThan(4.5);
    },
  );

  test('gives way to the next address', async () => {
    const radio = tapped([A, B], { [A]: file(25) });
    await radio.pass(30);
    expect([radio.isHearing(B), radio.shown]).toEqual([true, ['connecting', 'playing']]);
  });

  test('is not what a broadcast with a made-up length is', async () => {
    const radio = tapped(
      [A],
      { [A]: { headers: { 'content-length': 2 ** 31 - 1 } } },
      { trace: { closesAfter: 15 } },
    );
    await radio.pass(60);
    expect([radio.shown, radio.jumps]).toEqual([['connecting', 'playing'], []]);
  });
});
