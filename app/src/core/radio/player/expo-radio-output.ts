import {
  createAudioPlayer,
  type AudioMetadata,
  type AudioPlayer,
  type AudioSource,
  type AudioStatus,
} from 'expo-audio';
import { applyAudioMode } from '@/core/platform/audio-mode';
import { Emitter } from '@/core/platform/emitter';
import { logged } from '@/core/platform/event-log';
import silence from '../../../../assets/silence.wav';
import type { PlayerSource } from '../station-access';
import { platformPlayer } from './platform-player';
import type { SourceHistory } from './player-traits';
import { NO_SOURCE, type OutputReading, type RadioOutput } from './radio-output';
import type { RemoteCommand } from './remote';
import { SystemRemote } from './system-remote';

const UPDATE_MS = 250;

/** The radio on expo-audio: one player for the sound, and the system's controls beside it. */
export class ExpoRadioOutput implements RadioOutput {
  /** Fires several times a second while sound is wanted, on a phone with the screen off too. */
  readonly ticks = new Emitter();
  /** From the lock screen, a headset, a car, a call or another app. */
  readonly commands = new Emitter<[command: RemoteCommand]>();
  private readonly remote = new SystemRemote({
    soundPlayer: () => this.player,
    onCommand: (command) => this.commands.emit(command),
    onTick: () => this.ticks.emit(),
  });
  private createdPlayer?: AudioPlayer;
  private source: AudioSource = null;
  private history: SourceHistory = {};
  private lastRead?: { reading: OutputReading; at: number };
  private pausedSince?: number;

  constructor(private readonly now: () => number) {
    this.ticks.subscribe(() => this.remote.review(now()));
  }

  wait(): void {
    this.load(null);
    this.remote.start();
  }

  connect(source: PlayerSource): void {
    this.load(source);
    this.player.play();
  }

  // A paused stream would keep downloading, and later resume with stale sound.
  park(): void {
    this.load(platformPlayer.parksOnClip ? silence : null);
    this.remote.pause();
  }

  /** Also leaves the lock screen, and every media button, to whatever plays next. */
  release(): void {
    this.remote.release();
    this.createdPlayer?.pause();
    this.createdPlayer?.clearLockScreenControls();
    this.createdPlayer?.release();
    this.createdPlayer = undefined;
    this.source = null;
  }

  read(): OutputReading {
    if (this.source === null || this.source === silence) return NO_SOURCE;
    const now = this.now();
    if (!this.lastRead || now - this.lastRead.at >= platformPlayer.statusLastsMs) {
      this.lastRead = { reading: this.readAfresh(now), at: now };
    }
    return this.lastRead.reading;
  }

  showOnLockScreen(metadata: AudioMetadata): void {
    if (this.createdPlayer) this.remote.show(metadata);
  }

  private readAfresh(now: number): OutputReading {
    const { player, history } = this;
    const status = player.currentStatus;
    const { currentTime: position, isLoaded } = status;
    const condition = platformPlayer.condition(player, status, history);
    if (condition === 'normal') this.history = {};
    this.history.wasLoaded = history.wasLoaded || isLoaded;
    // With audio in hand iOS waits for more, for many seconds on a weak signal, unless told again.
    if (isLoaded && status.reasonForWaitingToPlay === 'toMinimizeStalls') player.play();

    this.pausedSince = condition === 'paused' ? (this.pausedSince ?? now) : undefined;
    if (now - (this.pausedSince ?? -Infinity) < platformPlayer.pauseSettlesMs) {
      return { condition: 'buffering', position, isLoaded };
    }
    if (condition !== 'failed') return { condition, position, isLoaded };
    return { condition, position, isLoaded, cause: history.error ?? 'The player lost its source' };
  }

  private load(source: AudioSource): void {
    const { player } = this;
    if (source === this.source) return;
    // On iOS, replacing while playing arms a start that a later pause doesn't cancel.
    player.pause();
    player.replace(source);
    this.source = source;
    this.history = {};
    this.lastRead = this.pausedSince = undefined;
  }

  private hear({ error, didJustFinish, playbackState, playing }: AudioStatus): void {
    this.history.error ??= error ?? undefined;
    this.history.hasFinished ||= didJustFinish;
    this.history.wentIdle ||= playbackState === 'idle';
    this.lastRead = undefined;
    // Deferred, since the player can send an event from inside one of our own calls.
    void Promise.resolve().then(() => {
      if (playing && this.source === silence && this.player.playing) this.commands.emit('resume');
      this.ticks.emit();
    });
  }

  private get player(): AudioPlayer {
    if (this.createdPlayer) return this.createdPlayer;
    applyAudioMode().catch(logged('Setting the audio mode'));
    const player = createAudioPlayer(null, {
      keepAudioSessionActive: true,
      updateInterval: UPDATE_MS,
    });
    player.addListener('playbackStatusUpdate', (status) => this.hear(status));
    return (this.createdPlayer = player);
  }
}
