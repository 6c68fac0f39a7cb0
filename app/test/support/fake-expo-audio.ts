import { FakePlayer } from './fake-player';
import { recorderClass } from './fake-recorder';

export { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from './fake-recorder';
export const { RecordingPresets } = jest.requireActual(
  require.resolve('expo-audio').replace(/index(\.[jt]s)$/, 'RecordingConstants$1'),
);

/** The phone's audio system, for a test to act on. */
export const audioSystem = {
  players: new Set(),
  mode: undefined,
  isInCall: false,
  isLocked: false,
  fileSeconds: 2,

  /** The player that holds the lock screen. */
  get radio() {
    return [...this.players].find((player) => player.lockScreen);
  },
  /** The addresses that can be heard. */
  get sounding() {
    return [...this.players].filter((p) => p.playing && p.uri !== 'asset').map((p) => p.uri);
  },
  get isAnythingPlaying() {
    return [...this.players].some((player) => player.playing);
  },

  lockScreenPause() {
    this.radio.setIntent(false);
  },
  lockScreenPlay() {
    this.radio.setIntent(true);
  },
  /** A call pauses only the players that are audibly playing. */
  startCall() {
    this.isInCall = true;
    for (const player of this.players) {
      if (!player.playing) continue;
      player.awaitsFocus = true;
      player.setIntent(false);
    }
  },
  endCall() {
    this.isInCall = false;
    for (const player of this.players) {
      if (player.awaitsFocus) player.setIntent(true);
      player.awaitsFocus = false;
    }
  },
  /** Unplugged headphones do the same. */
  otherAppTakesOver() {
    for (const player of this.players) player.setIntent(false);
  },

  reset() {
    for (const player of this.players) player.release();
    Object.assign(this, { mode: undefined, isInCall: false, isLocked: false, fileSeconds: 2 });
  },
};

export const AudioModule = { AudioRecorder: recorderClass(audioSystem) };

export function createAudioPlayer(source, options) {
  const player = new FakePlayer(audioSystem, source, options);
  audioSystem.players.add(player);
  return player;
}

/** Replaces the whole mode, as the library does. */
export async function setAudioModeAsync(mode) {
  audioSystem.mode = mode;
}
