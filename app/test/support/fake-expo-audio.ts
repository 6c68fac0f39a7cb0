import { MediaControls } from './fake-media-controls';
import { FakePlayer } from './fake-player';
import { FakePlaylist } from './fake-playlist';
import { recorderClass } from './fake-recorder';

export { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from './fake-recorder';
export const { RecordingPresets } = jest.requireActual(
  require.resolve('expo-audio').replace(/index(\.[jt]s)$/, 'RecordingConstants$1'),
);

/** The phone's audio system, for a test to act on. */
export const audioSystem = {
  players: new Set(),

  /** The player that has a station's audio. */
  get radio() {
    return [...this.players].find((player) => player.isStream);
  },
  get lockScreen() {
    return this.controls.holder?.lockScreen;
  },
  /** The addresses whose audio can be heard. */
  get sounding() {
    const audible = [...this.players].filter(({ isPlaying, uri }) => isPlaying && uri !== 'asset');
    return audible.map(({ audio }) => audio.origin);
  },
  get isAnythingPlaying() {
    return [...this.players].some((player) => player.isPlaying);
  },

  /** A call pauses only the players that are audibly playing. */
  startCall() {
    this.isInCall = true;
    for (const player of this.players) {
      if (!player.isPlaying) continue;
      player.awaitsFocus = true;
      player.setIntent(false);
    }
  },
  endCall() {
    this.isInCall = false;
    for (const player of this.players) {
      if (player.awaitsFocus) player.play();
      player.awaitsFocus = false;
    }
  },
  /** Another app's sound does the same. Neither cancels the resuming after a call. */
  unplugHeadphones() {
    for (const player of this.players) player.setIntent(false);
  },

  reset() {
    for (const player of this.players) player.release();
    Object.assign(this, {
      controls: new MediaControls(this),
      mode: undefined,
      isInCall: false,
      isLocked: false,
      fileSeconds: 2,
      /** How long an event waits in the queue to JavaScript. */
      eventDelayMs: 5,
      statusReads: 0,
    });
  },
};

export const AudioModule = { AudioRecorder: recorderClass(audioSystem) };
export const createAudioPlayer = (source, options) => new FakePlayer(audioSystem, source, options);
export const createAudioPlaylist = (options) => new FakePlaylist(audioSystem, options);

/** Replaces the whole mode, as the library does. */
export async function setAudioModeAsync(mode) {
  audioSystem.mode = mode;
}
