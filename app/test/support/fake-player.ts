// expo-audio's player as its Kotlin and Swift behave. It downloads from real sockets, runs on
// timers that the app can't freeze, and queues events that don't say which source they are about.
import { Platform } from 'react-native';
import { PlayerDownload } from './player-download';

const { timers } = globalThis.outside;
const IS_ANDROID = Platform.OS === 'android';
const PUMP_MS = 20;
/** ExoPlayer tries a failing address again for this long before it reports it. */
const ERROR_AFTER_MS = IS_ANDROID ? 3000 : 0;
/** The audio that a player wants before it starts, and before it goes on after running dry. */
const WANTED_SECONDS = IS_ANDROID ? { atFirst: 1, again: 2 } : { atFirst: 12, again: 12 };

export class FakePlayer {
  statusEvent = 'playbackStatusUpdate';
  clipSeconds = 2;
  /** Every http address that this player was given. */
  requested = [];
  uri = null;
  loop = false;
  /** Paused by a call, and due to resume after it. */
  awaitsFocus = false;
  wantsToPlay = false;
  currentTime = 0;
  state = 'idle';
  listeners = new Set();

  constructor(system, source, { updateInterval = 500 } = {}) {
    Object.assign(this, { system, updateInterval, pumpedAt: Date.now(), reportedAt: 0 });
    this.pump = timers.setInterval(() => this.advance(), PUMP_MS);
    system.players.add(this);
    system.controls.addSession(this);
    if (source) this.replace(source);
  }

  get isPlaying() {
    return this.wantsToPlay && this.state === 'ready';
  }

  get playing() {
    return this.read(this.isPlaying);
  }

  get currentStatus() {
    return this.read(this.status());
  }

  get duration() {
    return this.isStream || this.isUnseekable ? 0 : (this.audio?.seconds ?? 0);
  }

  /** ExoPlayer finds no length in raw AAC, and any seek in it goes to the start. */
  get isUnseekable() {
    return IS_ANDROID && /^file:.*\.aac$/.test(this.uri);
  }

  get isStream() {
    return /^https?:/.test(this.uri ?? '');
  }

  /** Each of the app's reads blocks its JavaScript. */
  read(value) {
    if (!this.system.players.has(this)) throw new Error('This shared object was released');
    this.system.statusReads += 1;
    return value;
  }

  status() {
    const { currentTime, duration, state, isPlaying, wantsToPlay } = this;
    const isBuffering = state === 'buffering';
    const common = { currentTime, duration, isBuffering, didJustFinish: false, error: null };
    if (IS_ANDROID) {
      // While it buffers, the library repeats what it last knew.
      const playing = isBuffering ? Boolean(this.wasPlaying) : isPlaying;
      const timeControlStatus = playing ? 'playing' : 'paused';
      const isLoaded = state === 'ready' || state === 'ended';
      return { ...common, playing, timeControlStatus, playbackState: state, isLoaded };
    }
    const waiting = wantsToPlay && isBuffering ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return {
      ...common,
      playing: isPlaying,
      timeControlStatus: isPlaying ? 'playing' : waiting,
      reasonForWaitingToPlay: waiting === 'paused' ? 'unknown' : 'toMinimizeStalls',
      playbackState: 'readyToPlay',
      isLoaded: Boolean(this.isItemReady),
    };
  }

  addListener(name, listener) {
    const entry = { name, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  play() {
    if (this.system.isInCall) {
      this.awaitsFocus ||= IS_ANDROID;
      return;
    }
    const wasPlaying = this.isPlaying;
    // On iOS this is `playImmediately`, which forces a start only if there is audio.
    const hasAudio = this.isItemReady && this.audio.seconds > this.currentTime;
    if (!IS_ANDROID && this.state === 'buffering' && hasAudio) this.state = 'ready';
    this.setIntent(true, wasPlaying);
  }

  pause() {
    if (IS_ANDROID) this.awaitsFocus = false;
    this.setIntent(false);
  }

  replace(source) {
    if (!IS_ANDROID && this.isPlaying) this.startsWhenReady = true;
    if (!IS_ANDROID || !source) this.wantsToPlay = false;
    if (IS_ANDROID && !source) this.awaitsFocus = false;
    this.source = source;
    this.uri = source?.uri ?? (typeof source === 'string' ? source : source && 'asset');
    if (this.isStream) this.requested.push(this.uri);
    if (source) return this.load();
    this.unload(IS_ANDROID ? 'ended' : 'idle');
    if (IS_ANDROID) this.emit({ didJustFinish: true });
  }

  async seekTo(seconds) {
    await new Promise((resolve) => timers.setTimeout(resolve, 30));
    this.currentTime = this.isUnseekable ? 0 : seconds;
    if (this.state === 'ended') this.state = 'ready';
    this.emit();
  }

  setActiveForLockScreen(isActive, metadata, options) {
    if (isActive) this.system.controls.hold(this, { metadata, options });
    else this.clearLockScreenControls();
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  clearLockScreenControls() {
    this.system.controls.clear(this);
  }

  /** Unregisters the player, and frees nothing. */
  remove() {}

  release() {
    timers.clearInterval(this.pump);
    this.unload('idle');
    this.listeners.clear();
    this.system.players.delete(this);
    this.system.controls.removeSession(this);
  }

  /** What the system does to a player, as opposed to the app's `play` and `pause`. */
  setIntent(wantsToPlay, wasPlaying = this.isPlaying) {
    this.wantsToPlay = wantsToPlay;
    if (this.isPlaying === wasPlaying) return;
    this.wasPlaying = this.isPlaying;
    if (this.isPlaying) this.system.controls.notePlaying(this);
    // iOS has no event for a pause.
    if (IS_ANDROID || this.isPlaying) this.emit();
  }

  /** Media3's `stop()`, after which only a session's Play prepares the player again. */
  stop() {
    this.unload('idle');
    this.emit();
  }

  /** iOS drops an item that fails in mid-play from its queue, and the library sends no error. */
  fail() {
    const isSilent = !IS_ANDROID && this.isItemReady;
    this.unload('idle');
    if (!IS_ANDROID) this.wantsToPlay = false;
    if (!isSilent) this.emit({ error: 'Source error' });
    this.emit();
  }

  load() {
    const { wasPlaying } = this;
    this.unload('buffering');
    const seconds = this.uri.startsWith('file:') ? this.system.fileSeconds : this.clipSeconds;
    const audio = this.isStream
      ? new PlayerDownload(this.source)
      : { origin: this.uri, seconds, end: 'complete' };
    Object.assign(this, { audio, wasPlaying });
    if (IS_ANDROID) this.emit();
  }

  unload(state) {
    this.audio?.cancel?.();
    Object.assign(this, { state, audio: undefined, currentTime: 0 });
    this.isItemReady = this.wasPlaying = false;
  }

  emit(extra, name = this.statusEvent) {
    this.system.controls.noteEvent(this);
    const event = { ...this.status(), ...extra };
    timers.setTimeout(() => {
      for (const entry of this.listeners) if (entry.name === name) entry.listener(event);
    }, this.system.eventDelayMs);
  }

  advance() {
    const now = Date.now();
    const elapsed = (now - this.pumpedAt) / 1000;
    this.pumpedAt = now;
    if (this.state === 'buffering') return this.fillBuffer(now);
    if (!this.isPlaying) return;

    this.currentTime = Math.min(this.audio.seconds, this.currentTime + elapsed);
    if (this.currentTime < this.audio.seconds) {
      if (now - this.reportedAt < this.updateInterval) return;
      this.reportedAt = now;
      this.emit();
    } else if (this.audio.end !== 'complete') {
      this.state = 'buffering';
      if (IS_ANDROID) this.emit();
    } else if (this.loop) {
      this.currentTime = 0;
    } else {
      this.state = 'ended';
      this.wasPlaying = false;
      if (!IS_ANDROID) this.wantsToPlay = false;
      this.emit({ didJustFinish: true, playing: false });
    }
  }

  fillBuffer(now) {
    const { seconds, end, brokenAt } = this.audio;
    const held = seconds - this.currentTime;
    if (end === 'broken' && held === 0) {
      // ExoPlayer drains its buffer, reconnects by itself, and counts from 0 again.
      if (IS_ANDROID && seconds > 0) this.load();
      else if (now - brokenAt >= ERROR_AFTER_MS) this.fail();
      return;
    }
    const becomesReady = !this.isItemReady && seconds > 0;
    this.isItemReady ||= becomesReady;
    if (end || held >= WANTED_SECONDS[this.currentTime > 0 ? 'again' : 'atFirst']) {
      this.state = 'ready';
      this.wantsToPlay ||= Boolean(this.startsWhenReady);
      this.startsWhenReady = false;
      this.wasPlaying = this.isPlaying;
      if (this.isPlaying) this.system.controls.notePlaying(this);
      this.emit();
    } else if (becomesReady && !IS_ANDROID) this.emit();
  }
}
