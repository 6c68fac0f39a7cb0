// expo-audio's player as its Kotlin and Swift behave. It downloads from real sockets, runs on
// timers that the app can't freeze, and queues events that don't say which source they are about.
import { Platform } from 'react-native';

const { timers, fetch } = globalThis.outside;
const IS_ANDROID = Platform.OS === 'android';
const BYTES_PER_SECOND = 16_000;
const CLIP_SECONDS = 2;
const PUMP_MS = 20;

export class FakePlayer {
  /** Every http address that this player was given. */
  requested = [];
  /** How often the lock screen has gone to the network for a picture. */
  artworkDownloads = 0;
  uri = null;
  loop = false;
  lockScreen = null;
  /** Paused by a call, and due to resume after it. */
  awaitsFocus = false;
  wantsToPlay = false;
  currentTime = 0;
  state = 'idle';
  listeners = new Set();

  constructor(system, source, { updateInterval = 500 } = {}) {
    Object.assign(this, { system, updateInterval, pumpedAt: Date.now(), reportedAt: 0 });
    this.pump = timers.setInterval(() => this.advance(), PUMP_MS);
    if (source) this.replace(source);
  }

  get playing() {
    return this.wantsToPlay && this.state === 'ready';
  }

  get duration() {
    return this.isStream || this.isUnseekable ? 0 : (this.seconds ?? 0);
  }

  /** ExoPlayer finds no length in raw AAC, and any seek in it goes to the start. */
  get isUnseekable() {
    return IS_ANDROID && /^file:.*\.aac$/.test(this.uri);
  }

  get isStream() {
    return /^https?:/.test(this.uri ?? '');
  }

  get currentStatus() {
    const { currentTime, duration, state, playing, wantsToPlay } = this;
    const isBuffering = state === 'buffering';
    const common = { currentTime, duration, isBuffering, didJustFinish: false, error: null };
    if (IS_ANDROID) {
      // While it buffers, the library repeats what it last knew.
      const said = isBuffering ? Boolean(this.wasPlaying) : playing;
      const timeControlStatus = said ? 'playing' : 'paused';
      const isLoaded = state === 'ready' || state === 'ended';
      return { ...common, playing: said, timeControlStatus, playbackState: state, isLoaded };
    }
    const waiting = wantsToPlay && isBuffering ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return {
      ...common,
      playing,
      timeControlStatus: playing ? 'playing' : waiting,
      reasonForWaitingToPlay: waiting === 'paused' ? 'unknown' : 'toMinimizeStalls',
      playbackState: 'readyToPlay',
      isLoaded: this.seconds > 0,
    };
  }

  addListener(_name, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    if (IS_ANDROID && this.system.isInCall) this.awaitsFocus = true;
    else this.setIntent(true);
  }

  pause() {
    if (IS_ANDROID) this.awaitsFocus = false;
    this.setIntent(false);
  }

  replace(source) {
    const wasPlaying = this.playing;
    this.download?.abort();
    this.uri = source?.uri ?? (typeof source === 'string' ? source : source && 'asset');
    Object.assign(this, { currentTime: 0, seconds: 0, isComplete: false });
    this.state = source ? 'buffering' : 'idle';
    if (!IS_ANDROID || !source) this.wantsToPlay = false;
    if (!IS_ANDROID && wasPlaying) this.startsWhenReady = true;
    if (IS_ANDROID && !source) this.awaitsFocus = false;
    if (this.isStream) void this.connect(source);
    else if (source)
      Object.assign(this, {
        seconds: this.uri.startsWith('file:') ? this.system.fileSeconds : CLIP_SECONDS,
        isComplete: true,
      });
    if (IS_ANDROID) this.emit();
  }

  async seekTo(seconds) {
    await new Promise((resolve) => timers.setTimeout(resolve, 30));
    this.currentTime = this.isUnseekable ? 0 : seconds;
    if (this.state === 'ended') this.state = 'ready';
    this.emit();
  }

  setActiveForLockScreen(isActive, metadata, options) {
    if (IS_ANDROID && this.system.isLocked) throw new Error('No service starts in the background');
    this.lockScreen = isActive ? { metadata, options } : null;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen) this.lockScreen.metadata = metadata;
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  /** Unregisters the player, and frees nothing. */
  remove() {}

  release() {
    timers.clearInterval(this.pump);
    this.download?.abort();
    this.listeners.clear();
    this.system.players.delete(this);
  }

  /** What the system does to a player, as opposed to the app's `play` and `pause`. */
  setIntent(wantsToPlay) {
    const before = this.playing;
    this.wantsToPlay = wantsToPlay;
    if (this.playing === before) return;
    this.wasPlaying = this.playing;
    this.emit();
  }

  /** iOS drops an item that fails in mid-play from its queue, and the library sends no error. */
  loseItem() {
    this.download.abort();
    Object.assign(this, { state: 'idle', seconds: 0, currentTime: 0, wasPlaying: false });
    if (IS_ANDROID) return this.emit({ error: 'Source error' });
    this.wantsToPlay = false;
    this.emit();
  }

  // No logo ever loads here. Android tries an address once, and iOS again at every event.
  downloadArtwork() {
    const address = this.lockScreen?.metadata.artworkUrl;
    if (!address?.startsWith('http') || (IS_ANDROID && address === this.triedArtwork)) return;
    this.triedArtwork = address;
    this.artworkDownloads += 1;
  }

  emit(extra) {
    this.downloadArtwork();
    const status = { ...this.currentStatus, ...extra };
    timers.setImmediate(() => this.listeners.forEach((listener) => listener(status)));
  }

  async connect(source) {
    const { signal } = (this.download = new AbortController());
    this.requested.push(this.uri);
    try {
      const headers = { 'User-Agent': 'Mozilla/5.0', ...source.headers };
      const response = await fetch(this.uri, { signal, headers });
      if (!/^audio\/(mpeg|aac)/.test(response.headers.get('content-type'))) throw new Error();
      for await (const chunk of response.body) this.seconds += chunk.length / BYTES_PER_SECOND;
      this.isComplete = !signal.aborted;
    } catch {
      if (signal.aborted) return;
      this.download.abort();
      this.state = 'idle';
      this.wasPlaying = false;
      if (!IS_ANDROID) this.wantsToPlay = false;
      this.emit({ error: 'Source error' });
    }
  }

  advance() {
    const now = Date.now();
    const elapsed = (now - this.pumpedAt) / 1000;
    this.pumpedAt = now;
    if (this.state === 'buffering' && this.seconds - this.currentTime >= 1) {
      this.state = 'ready';
      if (this.startsWhenReady) this.wantsToPlay = true;
      this.startsWhenReady = false;
      this.wasPlaying = this.playing;
      return this.emit();
    }
    if (!this.playing) return;

    this.currentTime = Math.min(this.seconds, this.currentTime + elapsed);
    if (this.currentTime < this.seconds) {
      if (now - this.reportedAt < this.updateInterval) return;
      this.reportedAt = now;
      this.emit();
    } else if (!this.isComplete) {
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
}
