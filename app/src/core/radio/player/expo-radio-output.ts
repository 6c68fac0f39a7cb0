import {
  createAudioPlayer,
  type AudioMetadata,
  type AudioPlayer,
  type AudioSource,
} from 'expo-audio';
import silence from '../../../../assets/silence.wav';
import { applyAudioMode } from '@/core/platform/audio-mode';
import type { PlayerSource } from '../station-access';
import { platformPlayer } from './platform-player';
import type { SourceHistory } from './player-traits';
import type { OutputReading, RadioOutput } from './radio-output';
import { SilentTicker } from './silent-ticker';

const QUIET: OutputReading = { condition: 'normal', position: 0 };

/** The radio's one long-lived expo-audio player, which also holds the lock screen. */
export class ExpoRadioOutput implements RadioOutput {
  private createdPlayer?: AudioPlayer;
  private readonly ticker: SilentTicker;
  private content: 'nothing' | 'stream' | 'waiting' | 'parked' = 'nothing';
  private history: SourceHistory = { reportedFailure: false, wasLoaded: false };
  private isParkedBySystem = false;
  private pausedSince?: number;
  private holdsLockScreen = false;

  constructor(private readonly onTick: () => void) {
    this.ticker = new SilentTicker(onTick);
  }

  connect(source: PlayerSource): void {
    this.ticker.stop();
    this.start(source, 'stream');
    this.setStreamSilent(true);
  }

  wait(): void {
    if (platformPlayer.ticksFromSilence) this.start(silence, 'waiting');
    else this.load(null, 'nothing');
    this.ticker.stop();
  }

  // A paused stream would keep downloading, and later resume with stale sound.
  park(cause: 'listener' | 'system'): void {
    const cancelsResume = cause === 'listener' && this.isParkedBySystem;
    if (cancelsResume && !platformPlayer.pauseCancelsResume) this.dropPlayer();
    const isTickerInterrupted = cause === 'system' && this.ticker.read() === 'paused';
    // On Android `pause()` cancels resuming after a call, so what the system paused is left alone.
    const isPlayerInterrupted = cause === 'system' && !isTickerInterrupted;
    if (!isTickerInterrupted) this.ticker.stop();
    this.load(silence, 'parked', { keepIntent: isPlayerInterrupted });
    this.isParkedBySystem = cause === 'system';
  }

  release(): void {
    this.ticker.stop();
    if (!this.createdPlayer) return;
    this.load(null, 'nothing');
    this.freeLockScreen();
  }

  freeLockScreen(): void {
    this.createdPlayer?.clearLockScreenControls();
    this.holdsLockScreen = false;
  }

  setStreamSilent(isSilent: boolean): void {
    if (isSilent && platformPlayer.ticksFromSilence) this.ticker.start();
    else this.ticker.stop();
  }

  read(): OutputReading {
    if (this.content === 'nothing') return QUIET;
    if (this.content === 'parked') {
      const isResumed = this.player.playing || this.ticker.read() === 'running';
      return isResumed ? { ...QUIET, condition: 'resumed' } : QUIET;
    }
    const status = this.player.currentStatus;
    const found = platformPlayer.condition(this.player, status, this.history);
    this.history.wasLoaded ||= status.isLoaded;
    const isPaused = found === 'interrupted' || this.ticker.read() === 'paused';
    this.pausedSince = isPaused ? (this.pausedSince ?? Date.now()) : undefined;
    if (Date.now() - (this.pausedSince ?? Infinity) >= platformPlayer.pauseSettlesMs) {
      return { ...QUIET, condition: 'interrupted' };
    }
    if (this.content === 'waiting') return QUIET;
    return { condition: isPaused ? 'normal' : found, position: status.currentTime };
  }

  /** The first call must come in the foreground: it starts Android's playback service. */
  showOnLockScreen(metadata: AudioMetadata): void {
    if (this.holdsLockScreen) return this.player.updateLockScreenMetadata(metadata);
    this.holdsLockScreen = true;
    this.player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
  }

  dispose(): void {
    this.ticker.dispose();
    this.dropPlayer();
  }

  private dropPlayer(): void {
    this.createdPlayer?.release();
    this.createdPlayer = undefined;
    this.holdsLockScreen = false;
  }

  private start(source: AudioSource, content: 'stream' | 'waiting'): void {
    const wasStarted = this.content === 'stream' || this.content === 'waiting';
    // After a failure, a pause that sent no event must survive into the wait, where it shows.
    const keepIntent = wasStarted && content === 'waiting' && platformPlayer.replaceKeepsIntent;
    this.load(source, content, { keepIntent });
    if (!keepIntent) this.player.play();
  }

  private load(
    source: AudioSource,
    content: typeof this.content,
    { keepIntent = false } = {},
  ): void {
    const { player } = this;
    // On iOS, replacing while playing arms a start that a later pause doesn't cancel.
    if (!(keepIntent && platformPlayer.replaceKeepsIntent)) player.pause();
    // Looping must be off before a stream is set, or iOS queues a second copy of it.
    player.loop = false;
    player.replace(source);
    player.loop = source === silence;
    this.content = content;
    this.history = { reportedFailure: false, wasLoaded: false };
    this.isParkedBySystem = false;
    this.pausedSince = undefined;
  }

  private get player(): AudioPlayer {
    if (this.createdPlayer) return this.createdPlayer;
    void applyAudioMode();
    this.createdPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
    this.createdPlayer.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
      this.history.reportedFailure ||= Boolean(error) || didJustFinish;
      this.onTick();
    });
    return this.createdPlayer;
  }
}
