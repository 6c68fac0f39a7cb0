import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { MissingFileError } from '@/core/recordings/recording-library';
import { audioSystem } from '../support/fake-expo-audio';
import { disk } from '../support/fake-file-system';
import { microphone } from '../support/fake-recorder';
import { eventually, lockPhone, sleep } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';
import { installVersion1Recordings } from './version-1';

const entries = (app) => app.recordingLibrary.store.getState().entries;
const toast = (app) => app.toasts.store.getState().toast?.text;
const reaches = (app, phase) => eventually(() => expect(app.phase()).toBe(phase));

async function listening() {
  const { standins } = await startServers({
    stations: { a: {}, b: { codec: 'aac' } },
    env: { WATCH_MAX_KBPS: '0' },
  });
  const app = await startServices();
  await app.recordingLibrary.recovered;
  app.tap('a');
  await reaches(app, 'playing');
  return { app, ...standins };
}

test('a recording goes on while locked, gives titles, and ends with a lock-screen pause', async () => {
  const { app, a } = await listening();
  const ended = app.broadcastRecorder.start();
  // iOS keeps its timers running, and needs one to be sure of a pause.
  lockPhone({ freezeTimers: process.env.EXPO_OS === 'android' });
  a.setTitle('Artist A - Song B');
  await eventually(() => expect(app.titles.store.getState().track?.title).toBe('Song B'));
  await eventually(() =>
    expect(app.broadcastRecorder.store.getState().active.seconds).toBeGreaterThan(2),
  );
  audioSystem.controls.pressOnLockScreen('pause');
  await ended;

  expect(toast(app)).toBe('Recording stopped with the radio. Saved to Recordings.');
  const [saved] = entries(app);
  const file = disk.read(await app.recordingLibrary.playableUri(saved));
  const frames = new FrameReader();
  expect(Buffer.concat(frames.push(file).map(({ bytes }) => bytes)).equals(file)).toBe(true);
  expect(Math.round(frames.seconds)).toBe(saved.durationSec);
  expect(a.requests).toHaveLength(1);
  expect(disk.openHandles).toBe(0);
  await eventually(() => expect(a.requests.filter(({ open }) => open)).toEqual([]));
});

test("tapping another station saves the first one's audio alone", async () => {
  const { app } = await listening();
  const ended = app.broadcastRecorder.start();
  await eventually(() => expect(disk.recordings).toHaveLength(1));
  app.tap('b');
  await ended;
  expect(entries(app)).toMatchObject([{ stationId: 'a', filePath: disk.recordings[0] }]);
  expect(disk.recordings[0]).toMatch(/\.mp3$/);
  await reaches(app, 'playing');
});

test('version 1 opens, and its unfinished recording gets its length from the frames', async () => {
  installVersion1Recordings();
  const { app } = await listening();
  expect(entries(app)).toMatchObject([
    { title: 'Ράδιο Α', state: 'saved' },
    { title: 'Χρόνια πολλά 🎉', kind: 'voice', stationId: undefined, durationSec: 12 },
    { title: 'Πρωινή εκπομπή', stationName: 'Ράδιο Α', durationSec: 3725 },
  ]);
  const [{ durationSec, sizeBytes }] = entries(app);
  expect(Math.abs(durationSec - sizeBytes / 16_000)).toBeLessThan(2);
  expect(disk.openHandles).toBe(0);
});

test('a recording takes the sound and the lock screen, and the radio takes both back', async () => {
  installVersion1Recordings();
  const { app, a } = await listening();
  const [, voice, missing] = entries(app);
  await expect(app.recordingPlayer.toggle(missing)).rejects.toThrow(MissingFileError);
  expect(app.phase()).toBe('playing');

  await app.recordingPlayer.toggle(voice);
  expect(app.phase()).toBe('paused');
  await eventually(() => expect(audioSystem.sounding).toEqual([expect.stringMatching(/\.m4a$/)]));
  await eventually(() => expect(audioSystem.lockScreen.metadata.title).toBe('Χρόνια πολλά 🎉'));
  await eventually(() => expect(app.recordingPlayer.store.getState().id).toBeUndefined());

  await app.recordingPlayer.toggle(voice);
  app.playback.resume();
  await eventually(() => expect(audioSystem.sounding).toEqual([a.url]));
  await eventually(() => expect(audioSystem.lockScreen.options.isLiveStream).toBe(true));
  expect(app.recordingPlayer.store.getState().isPlaying).toBe(false);
});

test('with no room for a named copy, the original is sent', async () => {
  installVersion1Recordings();
  const { app } = await listening();
  const [, voice] = entries(app);
  disk.isFull = true;
  const { uri, name } = await app.recordingLibrary.fileToSend(voice);
  expect([String(disk.read(uri)), name]).toEqual(['a voice', voice.filePath]);
});

describe('a voice message', () => {
  async function speaking(app, seconds) {
    const result = app.voiceRecorder.record('Γεια');
    await eventually(() => expect(microphone.isOn).toBe(true));
    microphone.speak(seconds);
    return { result };
  }

  test('pauses the radio, which afterwards plays as before', async () => {
    const { app, a } = await listening();
    const modeBefore = audioSystem.mode;
    const { result } = await speaking(app, 5);
    expect([app.phase(), audioSystem.sounding]).toEqual(['paused', []]);
    app.voiceRecorder.stop();

    expect(await result).toMatchObject({ kind: 'voice', filePath: disk.recordings[0] });
    expect([audioSystem.mode, microphone.recorder]).toEqual([modeBefore, undefined]);
    app.playback.resume();
    await eventually(() => expect(audioSystem.sounding).toEqual([a.url]));
  });

  test('is saved when the time limit, a call, the radio or the background ends it', async () => {
    const { app } = await listening();
    expect(await (await speaking(app, 119.9)).result).toMatchObject({ durationSec: 120 });
    for (const end of [() => microphone.interrupt(), () => app.playback.resume(), lockPhone]) {
      const { result } = await speaking(app, 5);
      end();
      expect(await result).toMatchObject({ state: 'saved' });
    }
    expect(disk.recordings).toHaveLength(4);
  });

  test('leaves the microphone off after a release that came before it was ready', async () => {
    const { app } = await listening();
    const result = app.voiceRecorder.record('Γεια');
    app.voiceRecorder.stop();
    expect(await result).toBe('too-short');
    await sleep(50);
    expect([microphone.recorder, entries(app)]).toEqual([undefined, []]);
  });

  test.each([
    ['denied', 'denied'],
    ['granted', 'just-allowed'],
  ])('does not begin when permission is asked and %s', async (answer, problem) => {
    const { app } = await listening();
    Object.assign(microphone, { permission: 'undetermined', answer });
    expect(await app.voiceRecorder.record('Γεια')).toBe(problem);
    expect(app.phase()).toBe('playing');
  });
});
