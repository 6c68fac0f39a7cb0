import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore } from 'zustand';
import { applyAudioMode } from '@/core/platform/audio-mode';
import { Emitter } from '@/core/platform/emitter';
import { logFailure, logged } from '@/core/platform/event-log';
import type { SoundFocus } from '@/core/platform/sound-focus';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import type { RecordingGuard } from './recording-guard';
import type { RecordingLibrary, StoredRecording } from './recording-library';
import { RecordingPlaces } from './recording-places';

interface RecordingPlayerState {
  /** The recording that is playing or paused. */
  id?: string;
  /** One that was stopped but stays in the player, since no seek could find its place again. */
  setAsideId?: string;
  isPlaying: boolean;
  seconds: number;
  canSeek: boolean;
}

interface Ports {
  preferences: KeyValueStore;
  recordingGuard: Pick<RecordingGuard, 'ask'>;
  recordingLibrary: Pick<RecordingLibrary, 'playableUri'>;
  soundFocus: SoundFocus;
  /** Makes the radio let go of the lock screen, and take it again when it next plays. */
  freeLockScreen(): void;
}

const IDLE: RecordingPlayerState = { isPlaying: false, seconds: 0, canSeek: false };
/** The most of its place that a killed app loses. */
const KEEP_EVERY_SECONDS = 5;

/** Plays saved recordings. It takes the lock screen, without which Android ends background sound. */
export class RecordingPlayer {
  readonly store = createStore<RecordingPlayerState>(() => IDLE);
  readonly places: RecordingPlaces;
  readonly failed = new Emitter();
  private player?: AudioPlayer;
  /** Counts requests, so that one which was overtaken while it found its file is dropped. */
  private request = 0;
  /** Until a seek is done, the player reports where it was before. */
  private seeking?: 'once-loaded' | Promise<void>;

  constructor(private readonly ports: Ports) {
    this.places = new RecordingPlaces(ports.preferences);
  }

  /** Plays, pauses or resumes. Rejects if the file is missing, and the radio then plays on. */
  async toggle(recording: StoredRecording): Promise<void> {
    const { id, isPlaying } = this.store.getState();
    const request = ++this.request;
    if (id === recording.id) return this.setPlaying(!isPlaying);
    const uri = await this.ports.recordingLibrary.playableUri(recording);
    if (request === this.request) this.ports.recordingGuard.ask(() => this.open(recording, uri));
  }

  seek(seconds: number): void {
    const { player } = this;
    if (!player) return;
    // Given no tolerances, iOS may land anywhere.
    const seeking = player.seekTo(seconds, 0, 0).catch(logged('Seeking in a recording'));
    this.seeking = seeking;
    void seeking.then(() => {
      if (this.seeking !== seeking) return;
      this.seeking = undefined;
      player.muted = false;
    });
    this.store.setState({ seconds: Math.floor(seconds) });
    this.keepPlace();
  }

  readonly stop = (): void => {
    this.request++;
    const { id, canSeek } = this.store.getState();
    if (!id) return;
    this.setPlaying(false);
    if (canSeek || this.seeking) this.unload();
    else this.store.setState({ id: undefined, setAsideId: id });
    this.player?.clearLockScreenControls();
    this.ports.soundFocus.release(this.stop);
  };

  /** Lets go of a recording's file and its place. */
  forget(id: string): void {
    if (this.store.getState().id === id) this.stop();
    if (this.store.getState().setAsideId === id) this.unload();
    this.places.keep(id, 0);
  }

  dispose(): void {
    this.stop();
    this.unload();
  }

  private open({ id, title, stationName }: StoredRecording, uri: string): void {
    this.ports.soundFocus.claim(this.stop);
    this.ports.freeLockScreen();

    const player = (this.player ??= this.createPlayer());
    if (this.store.getState().setAsideId !== id) {
      const seconds = this.places.store.getState()[id] ?? 0;
      this.setPlaying(false);
      player.replace({ uri });
      // Its first moments are not heard on the way to the place.
      player.muted = seconds > 0;
      this.seeking = seconds > 0 ? 'once-loaded' : undefined;
      this.store.setState({ id, seconds, canSeek: false });
    }
    this.store.setState({ id, setAsideId: undefined });
    this.setPlaying(true);
    player.setActiveForLockScreen(
      true,
      { title, artist: stationName },
      { showSeekBackward: true, showSeekForward: true },
    );
  }

  private setPlaying(isPlaying: boolean): void {
    const { player } = this;
    if (isPlaying) player?.play();
    else player?.pause();
    this.store.setState({ isPlaying });
    // The last event can be half a second old.
    const seconds = isPlaying || this.seeking ? 0 : Math.floor(player?.currentTime ?? 0);
    if (seconds > 0) this.store.setState({ seconds });
    this.keepPlace();
  }

  private keepPlace(): void {
    const { id, seconds, canSeek } = this.store.getState();
    if (id && canSeek) this.places.keep(id, seconds);
  }

  /** On Android an idle player's media session could swallow a headset's button. */
  private unload(): void {
    this.seeking = undefined;
    this.store.setState(IDLE, true);
    this.player?.release();
    this.player = undefined;
  }

  private createPlayer(): AudioPlayer {
    applyAudioMode().catch(logged('Setting the audio mode'));
    const player = createAudioPlayer(null, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', (status) => this.hear(player, status));
    return player;
  }

  private hear(player: AudioPlayer, { error, didJustFinish }: AudioStatus): void {
    if (player !== this.player) return;
    const { id, setAsideId } = this.store.getState();
    // A headset's Play can reach the one set aside, which must not sound over the radio.
    if (setAsideId && player.playing) player.pause();
    if (!id) return;
    if (error) this.fail(error);
    else if (didJustFinish) this.forget(id);
    else this.follow(player);
  }

  private fail(error: string): void {
    logFailure('Playing a recording', error);
    this.stop();
    this.unload();
    this.failed.emit();
  }

  /** Reads the player itself, since an event may be a late one from the recording before. */
  private follow(player: AudioPlayer): void {
    const shown = this.store.getState();
    const { currentTime, duration, isBuffering, isLoaded } = player.currentStatus;
    // A player that finds no length, as Android's in raw AAC, can't seek either.
    if (duration > 0 && !shown.canSeek) this.store.setState({ canSeek: true });
    if (this.seeking === 'once-loaded' && isLoaded) this.seek(shown.seconds);
    // Until it moves, the recording is starting.
    if (this.seeking || currentTime === 0 || isBuffering) return;

    const next = { isPlaying: player.playing, seconds: Math.floor(currentTime) };
    if (next.isPlaying === shown.isPlaying && next.seconds === shown.seconds) return;
    this.store.setState(next);
    if (!next.isPlaying || next.seconds % KEEP_EVERY_SECONDS === 0) this.keepPlace();
  }
}
