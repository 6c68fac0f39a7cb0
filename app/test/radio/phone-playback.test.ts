import { audioSystem } from '../support/fake-expo-audio';
import { setNetwork } from '../support/fake-netinfo';
import { eventually, lockPhone, sleep } from '../support/phone';
import { startServices } from '../support/start-services';
import { listening, openRequests, playerRequests } from './listening';

test("the player gets the station's own address, and the lock screen gets the song", async () => {
  const { app, a } = await listening({ charset: 'windows-1253' });
  expect(audioSystem.sounding).toEqual([a.url]);
  expect(audioSystem.mode).toMatchObject({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMixPersistent',
  });
  await eventually(() =>
    expect(audioSystem.radio.lockScreen).toEqual({
      metadata: { title: 'Σταλιά σταλιά', artist: 'Μαρινέλλα · Stand-in a' },
      options: { isLiveStream: true },
    }),
  );
  await eventually(() => expect(openRequests(a)).toHaveLength(1));

  app.playback.stop();
  expect(audioSystem.radio).toBeUndefined();
  await eventually(() => expect(openRequests(a)).toEqual([]));
  expect(audioSystem.isAnythingPlaying).toBe(false);
});

test.each(['pls', 'm3u', 'redirect', 'web-page-for-browsers'])('%s plays', async (fault) => {
  const { app } = await listening({ fault });
  expect(audioSystem.radio.requested).toHaveLength(1);
  await eventually(() => expect(app.titles.store.getState().track?.artist).toBe('Μαρινέλλα'));
});

test('with timers frozen, a drop is retried at 2, 4 and 8 s', async () => {
  const { a, reaches } = await listening();
  lockPhone();
  a.setFault('not-found');
  const droppedAt = Date.now();
  await reaches('unavailable');

  const times = [
    droppedAt,
    ...playerRequests(a)
      .slice(1)
      .map(({ at }) => at),
  ];
  const gaps = times.slice(1).map((at, index) => at - times[index]);
  expect(gaps.map((gap) => 2 * Math.floor((gap + 50) / 2000))).toEqual([2, 4, 8]);
  expect(audioSystem.isAnythingPlaying).toBe(false);
  expect(audioSystem.radio.lockScreen.metadata.artist).toBe('Station unavailable');

  a.setFault(null);
  audioSystem.lockScreenPlay();
  await reaches('playing');
});

// iOS sends no event for a stall, and keeps its timers running instead.
const lockAsThePlatformDoes = () => lockPhone({ freezeTimers: process.env.EXPO_OS === 'android' });

test('a stall while locked starts a retry', async () => {
  const { a, reaches } = await listening();
  lockAsThePlatformDoes();
  a.setFault('stalls');
  await reaches('retrying');
  a.setFault(null);
  await reaches('playing');
  expect(playerRequests(a).map(({ open }) => open)).toEqual([false, true]);
});

test('a stream that ends cleanly is retried', async () => {
  const { a, reaches } = await listening();
  lockAsThePlatformDoes();
  a.setFault('ends');
  await reaches('retrying');
  a.setFault(null);
  await reaches('playing');
});

test.each([
  ['a call', 'startCall', 'endCall'],
  ['a lock-screen pause', 'lockScreenPause', 'lockScreenPlay'],
])('%s frees the stream, starts no retry, and resumes live', async (_name, begin, end) => {
  const { app, a, reaches } = await listening();
  lockAsThePlatformDoes();
  audioSystem[begin]();
  await reaches('paused');
  await sleep(2500);
  expect([app.phase(), openRequests(a), playerRequests(a).length]).toEqual(['paused', [], 1]);

  audioSystem[end]();
  await reaches('playing');
  expect(playerRequests(a)).toHaveLength(2);
});

test.each([
  ['between retries', 'not-found'],
  ['while connecting', 'never-answers'],
])('a call %s keeps the radio quiet until it ends', async (_name, fault) => {
  const { app, b, reaches } = await listening();
  b.setFault(fault);
  app.tap('b');
  await sleep(700);
  lockAsThePlatformDoes();
  audioSystem.startCall();
  await reaches('paused');
  b.setFault(null);
  await sleep(2200);
  expect(audioSystem.isAnythingPlaying).toBe(false);
  audioSystem.endCall();
  await reaches('playing');
});

test('a call that ends after the listener paused starts nothing', async () => {
  const { app, a } = await listening();
  app.playback.pause();
  audioSystem.startCall();
  audioSystem.endCall();
  await sleep(800);
  expect([app.phase(), playerRequests(a).length]).toEqual(['paused', 1]);
});

test('lock-screen Pause stops the retries', async () => {
  const { a, reaches } = await listening();
  lockAsThePlatformDoes();
  a.setFault('not-found');
  await reaches('retrying');
  await sleep(200);
  audioSystem.lockScreenPause();
  await reaches('paused');
  await sleep(2500);
  expect([playerRequests(a).length, audioSystem.isAnythingPlaying]).toEqual([1, false]);
});

test('lock-screen Pause while buffering is kept, although Android sends no event', async () => {
  const { a, reaches } = await listening();
  lockAsThePlatformDoes();
  a.setFault('stalls');
  await reaches('stalled');
  audioSystem.lockScreenPause();
  await reaches('paused');
  expect(playerRequests(a)).toHaveLength(1);
});

test('a late error from the last station does not touch the next', async () => {
  const { app, b, reaches } = await listening();
  audioSystem.radio.emit({ error: 'Source error' });
  app.tap('b');
  await reaches('playing');
  expect([audioSystem.sounding, playerRequests(b).length]).toEqual([[b.url], 1]);
});

test('a quick change of station and a pause leave nothing sounding', async () => {
  const { app } = await listening();
  app.tap('b');
  app.playback.pause();
  await sleep(800);
  expect([app.phase(), audioSystem.isAnythingPlaying]).toEqual(['paused', false]);
});

test('an outage while locked ends in sound by itself', async () => {
  const { a, servers, reaches } = await listening();
  lockPhone();
  setNetwork('none');
  await servers.stopBackend();
  a.setFault('refused');
  await reaches('offline');
  a.setFault(null);
  setNetwork('cellular');
  await reaches('playing');
});

test('swiping the app away stops the sound, and the next start offers the station', async () => {
  const { app, a } = await listening();
  app.quit();
  await eventually(() => expect(openRequests(a)).toEqual([]));

  const restarted = await startServices();
  expect(restarted.playback.store.getState()).toMatchObject({
    phase: 'paused',
    station: { id: 'a' },
  });
  expect(audioSystem.isAnythingPlaying).toBe(false);
  restarted.playback.next();
  expect(restarted.playback.store.getState().station.id).toBe('b');
});
