import { loggedEvents } from '@/core/platform/event-log';
import { audioSystem } from '../support/fake-expo-audio';
import { downloads } from '../support/fake-expo-fetch';
import { setNetwork } from '../support/fake-netinfo';
import { tcpSockets } from '../support/fake-tcp-sockets';
import { eventually, lockPhone, sleep, unlockPhone } from '../support/phone';
import { hears, IS_ANDROID, listening, openRequests, phoneWithStations } from './listening';

const artist = (app) => app.titles.store.getState().track?.artist;

test('one connection gives the sound and the song, and Stop leaves nothing behind', async () => {
  const { app, a } = await listening({ charset: 'windows-1253' });
  expect([audioSystem.sounding, a.requests.length]).toEqual([[a.url], 1]);
  expect(audioSystem.radio.requested).toEqual([
    expect.stringMatching(/^http:\/\/127.0.0.1:\d+\/[\w-]{36}$/),
  ]);
  expect(audioSystem.mode).toMatchObject({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMixPersistent',
  });
  expect(audioSystem.lockScreen).toEqual({
    metadata: { title: 'Σταλιά σταλιά', artist: 'Μαρινέλλα · Stand-in a' },
    options: { isLiveStream: true, showNextTrack: true, showPreviousTrack: true },
  });
  // The phone's HTTP cache can't answer for a station, and no cookie is kept.
  expect(downloads.find(({ url }) => url === a.url).init).toMatchObject({
    credentials: 'omit',
    headers: expect.arrayContaining([['Cache-Control', 'no-store']]),
  });

  app.playback.stop();
  expect([audioSystem.lockScreen, audioSystem.players.size]).toEqual([undefined, 0]);
  await eventually(() => expect([openRequests(a), tcpSockets.open.size]).toEqual([[], 0]));
});

test.each(['pls', 'm3u', 'redirect', 'web-page-for-browsers', 'odd-header'])(
  '%s plays through the feed, with titles',
  async (fault) => {
    const { app, a } = await listening({ fault });
    expect([artist(app), audioSystem.radio.uri.includes('/a/')]).toEqual(['Μαρινέλλα', false]);
    expect(openRequests(a)).toHaveLength(1);
  },
);

test("`ICY 200 OK` plays, directly where the phone's fetch rejects it", async () => {
  const { a, shown } = await listening({ fault: 'icy-status' });
  expect([audioSystem.radio.uri === a.url, shown]).toEqual([
    !IS_ANDROID,
    ['connecting', 'playing'],
  ]);
});

test('HLS goes to the player', async () => {
  const { a } = await listening({ fault: 'hls' });
  expect(audioSystem.radio.uri).toBe(a.url);
});

describe('with timers frozen', () => {
  test('a cut, an end and a hang are mended unheard, and the title goes on changing', async () => {
    const { a, shown } = await listening();
    lockPhone();
    for (const fault of ['resets', 'ends', 'never-answers']) {
      const before = a.requests.length;
      a.setFault(fault);
      await eventually(() => expect(a.requests.length).toBeGreaterThan(before));
      a.setFault(null);
      await sleep(1200);
    }
    a.setTitle('Artist A - Song B');
    await eventually(() => expect(audioSystem.lockScreen.metadata.title).toBe('Song B'));
    unlockPhone();
    await sleep(300);
    expect([shown, audioSystem.radio.requested.length]).toEqual([['connecting', 'playing'], 1]);
    expect(openRequests(a)).toHaveLength(1);
  });

  test('a dead station is retried at 2, 4 and 8 s, and Play on the lock screen tries again', async () => {
    const { b, reaches } = await listening();
    lockPhone();
    b.setFault('not-found');
    audioSystem.controls.pressOnLockScreen('next');
    await reaches('unavailable');

    const gaps = b.requests.slice(1).map(({ at }, index) => at - b.requests[index].at);
    expect(gaps.map((gap) => 2 * Math.floor((gap + 50) / 2000))).toEqual([2, 4, 8]);
    expect(audioSystem.isAnythingPlaying).toBe(false);
    expect(audioSystem.lockScreen.metadata.artist).toBe('Station unavailable');

    b.setFault(null);
    audioSystem.controls.pressOnLockScreen('play');
    await hears(b);
  });

  test('an outage ends in sound by itself', async () => {
    const { a, servers, reaches } = await listening();
    lockPhone();
    setNetwork('none');
    await servers.stopBackend();
    a.setFault('refused');
    await reaches('offline');
    await sleep(3000);
    a.setFault(null);
    setNetwork('cellular');
    await hears(a);
    await reaches('playing');
  });

  test.each([
    ['is missing', () => tcpSockets.uninstall(), 'no TcpSockets module'],
    ['refuses to listen', () => (tcpSockets.listener = 'refuses'), 'EACCES'],
    ['is never read', () => (tcpSockets.listener = 'is-never-read'), 'makes no sound'],
  ])('a sink that %s ends in direct sound from the same tap', async (_name, spoil, cause) => {
    const { app, a, b, reaches, shown } = await phoneWithStations();
    spoil();
    app.tap('a');
    await eventually(() => expect(audioSystem.lockScreen).toBeDefined());
    lockPhone();
    await reaches('playing');
    expect([audioSystem.radio.uri, shown]).toEqual([a.url, ['connecting', 'playing']]);
    expect(loggedEvents().findLast(({ text }) => text.includes('sink failed')).text).toContain(
      cause,
    );
    await eventually(() => expect(artist(app)).toBe('Μαρινέλλα'));

    app.playback.next();
    await hears(b);
    expect(audioSystem.radio.requested.slice(-2)).toEqual([a.url, b.url]);
  });
});
