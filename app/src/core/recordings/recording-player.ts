import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore } from 'zustand';
import type { RecordingLibrary, StoredRecording } from './recording-library';
import { applyAudioMode } from '@/core/platform/audio-mode';
import { Emitter } from '@/core/platform/emitter';
import { logFailure, logged } from '@/core/platform/event-log';
import type { SoundFocus } from '@/core/platform/sound-focus';

interface RecordingPlayerState {
  /** The recording that is playing or paused. */
  id?: string;
  isPlaying: boolean;
  seconds: number;
}

interface Ports {
  recordingLibrary: Pick<RecordingLibrary, 'playableUri'>;
  soundFocus: SoundFocus;
  /** Makes the radio let go of the lock screen, and take it again when it next plays. */
  freeLockScreen(): void;
}

const IDLE: RecordingPlayerState = { isPlaying: false, seconds: 0 };

/** Plays saved recordings. It takes the lock screen, without which Android ends background sound. */
export class RecordingPlayer {
  readonly store = createStore<RecordingPlayerState>(() => IDLE);
  readonly failed = new Emitter();
  private player?: AudioPlayer;
  /** Counts requests, so that one which was overtaken while it found its file is dropped. */
  private request = 0;

  constructor(private readonly ports: Ports) {}

  /** Plays, pauses or resumes. Rejects if the file is missing, and the radio then plays on. */
  async toggle(recording: StoredRecording): Promise<void> {
    const { id, isPlaying } = this.store.getState();
    if (id !== recording.id) return this.load(recording);
    if (isPlaying) this.player?.pause();
    else this.player?.play();
    this.store.setState({ isPlaying: !isPlaying });
  }

  readonly stop = (): void => {
    this.request++;
    if (!this.store.getState().id) return;
    this.store.setState(IDLE, true);
    this.player?.pause();
    this.player?.replace(null);
    this.player?.clearLockScreenControls();
    this.ports.soundFocus.release(this.stop);
  };

  dispose(): void {
    this.stop();
    this.player?.release();
    this.player = undefined;
  }

  private async load(recording: StoredRecording): Promise<void> {
    const request = ++this.request;
    const uri = await this.ports.recordingLibrary.playableUri(recording);
    if (request !== this.request) return;
    this.ports.soundFocus.claim(this.stop);
    this.ports.freeLockScreen();

    const player = (this.player ??= this.createPlayer());
    player.pause();
    player.replace({ uri });
    player.play();
    this.store.setState({ id: recording.id, isPlaying: true, seconds: 0 });
    player.setActiveForLockScreen(
      true,
      { title: recording.title, artist: recording.stationName },
      { showSeekBackward: true, showSeekForward: true },
    );
  }

  private createPlayer(): AudioPlayer {
    applyAudioMode().catch(logged('Setting the audio mode'));
    const player = createAudioPlayer(null, { keepAudioSessionActive: true });
    player.addListener('playbackStatusUpdate', (status) => this.follow(player, status));
    return player;
  }

  private follow(player: AudioPlayer, { error, didJustFinish }: AudioStatus): void {
    const shown = this.store.getState();
    if (!shown.id) return;
    if (error) {
      logFailure('Playing a recording', error);
      this.failed.emit();
    }
    if (error || didJustFinish) return this.stop();
    // The event may be a late one from the recording before. Until it moves, this one is starting.
    const { currentTime, isBuffering } = player.currentStatus;
    if (currentTime === 0 || isBuffering) return;
    const next = { isPlaying: player.playing, seconds: Math.floor(currentTime) };
    if (next.isPlaying !== shown.isPlaying || next.seconds !== shown.seconds) {
      this.store.setState(next);
    }
  }
}
