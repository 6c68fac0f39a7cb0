// The lock screen and the media buttons, as expo-audio and Media3 wire them to players.
import { Platform } from 'react-native';

const { timers } = globalThis.outside;
const IS_ANDROID = Platform.OS === 'android';
const BINDING_MS = 150;

export class MediaControls {
  /** The one player on the lock screen. */
  holder = undefined;
  /** On Android every player has one. The last to have begun playing is last. */
  sessions = [];
  /** How often iOS has gone to the network for a picture. No logo ever loads here. */
  artworkDownloads = 0;
  /** What would crash the app, or leave it without its playback service. */
  faults = [];

  constructor(system) {
    this.system = system;
  }

  /** Which of Play and Pause the lock screen offers. */
  get offered() {
    return this.holder && (this.holder.isPlaying ? 'pause' : 'play');
  }

  /** `button` is 'play', 'pause', 'stop', 'next' or 'previous'. */
  pressOnLockScreen(button) {
    if (this.holder) this.send(button, this.holder);
  }

  /** A car's buttons go the same way. */
  pressOnHeadset(button) {
    const player = IS_ANDROID ? this.sessions.at(-1) : this.holder;
    if (player) this.send(button, player);
  }

  send(button, player) {
    if (button === 'play') {
      if (IS_ANDROID && player.state === 'idle' && player.source) player.load();
      if (player.source) player.play();
    } else if (button === 'pause') player.setIntent(false);
    else if (button === 'stop') player.stop();
    else if (player.skipTo) {
      const restarts = IS_ANDROID && player.currentTime > 3;
      player.skipTo(player.currentIndex + (button === 'next' ? 1 : restarts ? 0 : -1));
    }
  }

  addSession(player) {
    this.sessions.unshift(player);
  }

  removeSession(player) {
    this.clear(player);
    this.sessions = this.sessions.filter((other) => other !== player);
  }

  notePlaying(player) {
    this.sessions.sort((a, b) => Number(a === player) - Number(b === player));
  }

  noteEvent(player) {
    const address = player.lockScreen?.metadata?.artworkUrl;
    if (!IS_ANDROID && address?.startsWith('http')) this.artworkDownloads += 1;
  }

  hold(player, lockScreen) {
    if (player.isBinding) this.faults.push('The lock screen was taken twice while binding');
    if (IS_ANDROID && this.system.isLocked && !this.holder) {
      this.faults.push('No service starts in the background');
    }
    player.lockScreen = lockScreen;
    const take = () => {
      player.isBinding = false;
      if (!player.lockScreen || player === this.holder) return;
      // The evicted player's session goes with the lock screen.
      if (this.holder) this.removeSession(this.holder);
      if (!this.sessions.includes(player)) this.addSession(player);
      this.holder = player;
    };
    player.isBinding = IS_ANDROID;
    if (IS_ANDROID) timers.setTimeout(take, BINDING_MS);
    else take();
  }

  clear(player) {
    player.lockScreen = undefined;
    if (player === this.holder) this.holder = undefined;
  }
}
