import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { Image } from 'expo-image';
import { audioSystem } from '../support/fake-expo-audio';
import { setNetwork } from '../support/fake-netinfo';
import { tcpSockets } from '../support/fake-tcp-sockets';
import { eventually, sleep } from '../support/phone';
import { hears, IS_ANDROID, listening, phoneWithStations, testOn } from './listening';

const LOGO = 'http://127.0.0.1/logo.png';

/** What expo-image's cache holds for the logo, once it has tried to load it. */
function cacheLogoAt(path) {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(path !== null);
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(path);
}

testOn('ios')(
  'a logo that fails is not downloaded at every event for the lock screen',
  async () => {
    cacheLogoAt(null);
    await listening({ station: { logoUrl: LOGO } });
    await sleep(600);
    expect(audioSystem.controls.artworkDownloads).toBe(0);
  },
);

test('a logo that loads is shown on the lock screen', async () => {
  cacheLogoAt('/cache/logo.png');
  await listening({ station: { logoUrl: LOGO } });
  expect(audioSystem.lockScreen.metadata.artworkUrl).toBe(
    IS_ANDROID ? LOGO : 'file:///cache/logo.png',
  );
});

for (const route of ['through the feed', 'directly']) {
  testOn('ios')(`a start with no burst sounds as soon as there is audio, ${route}`, async () => {
    const { app, reaches, shown } = await phoneWithStations({ burstBytes: 0 });
    if (route === 'directly') tcpSockets.uninstall();
    app.tap('a');
    await reaches('playing');
    // Left alone, the player would wait for 12 s of it.
    expect(audioSystem.radio.audio.seconds).toBeLessThan(8);
    expect([shown, audioSystem.radio.requested.length]).toEqual([['connecting', 'playing'], 1]);
  });
}

test('connecting reads the players no more than a few times a second', async () => {
  const { app } = await phoneWithStations({ burstBytes: 0, fault: 'stalls' });
  tcpSockets.listener = 'is-never-read';
  for (const id of ['a', 'b']) {
    app.tap(id);
    const [reads, from] = [audioSystem.statusReads, Date.now()];
    await sleep(2000);
    expect(((audioSystem.statusReads - reads) * 1000) / (Date.now() - from)).toBeLessThan(4);
  }
});

test('a source that the player drops in mid-play is loaded again, on the same connection', async () => {
  const { a, shown } = await listening();
  audioSystem.radio.fail();
  await hears(a);
  expect([a.requests.length, shown.includes('paused')]).toEqual([1, false]);
});

testOn('android')(
  "the player's own reconnection, which resets its position, keeps our place",
  async () => {
    const { app, a } = await listening();
    const player = audioSystem.radio;
    const { audio } = player;
    audio.cancel();
    audio.end = 'broken';
    await eventually(() => expect(player.audio === audio).toBe(false));
    await eventually(() => expect(player.currentTime).toBeGreaterThan(2));
    expect(
      Math.abs(app.playback.listening.heardTo - audio.seconds - player.currentTime),
    ).toBeLessThan(1);
    expect([player.requested.length, a.requests.length]).toEqual([1, 1]);
  },
);

test('the listener serves nothing without its path, and each start has a new one', async () => {
  const { app, a, b } = await listening();
  const { port } = new URL(audioSystem.radio.uri);
  const stranger = connect(Number(port), '127.0.0.1');
  stranger.write('GET / HTTP/1.0\r\n\r\n');
  expect([await text(stranger), audioSystem.sounding]).toEqual(['', [a.url]]);

  app.tap('b');
  await hears(b);
  const paths = audioSystem.radio.requested.map((uri) => new URL(uri).pathname);
  expect(new Set(paths).size).toBe(2);
});

test('a late error from the last station does not touch the next', async () => {
  const { app, b, reaches } = await listening();
  audioSystem.eventDelayMs = 300;
  audioSystem.radio.emit({ error: 'Source error', playbackState: 'idle' });
  app.tap('b');
  await reaches('playing');
  await sleep(600);
  expect([audioSystem.sounding, audioSystem.radio.requested.length]).toEqual([[b.url], 2]);
});

test('a quick change of station and a pause leave nothing sounding', async () => {
  const { app } = await listening();
  app.tap('b');
  app.playback.pause();
  await sleep(800);
  expect([app.phase(), audioSystem.isAnythingPlaying]).toEqual(['paused', false]);
  expect(tcpSockets.open.size).toBe(0);
});

test('a network of a kind that the system does not name is not offline', async () => {
  const { app } = await phoneWithStations();
  setNetwork('unknown');
  expect(app.network.store.getState().online).toBe(true);
});
