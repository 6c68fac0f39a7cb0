import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import silence from '../../../../assets/silence.wav';

const TICK_MS = 250;

/**
 * A second player that loops silence while the stream is connecting or stalled. Its events are the
 * ticks, and a call, which pauses only audible players, shows on it.
 */
export class SilentTicker {
  private player?: AudioPlayer;
  private isWanted = false;
  private hasStarted = false;

  constructor(private readonly onTick: () => void) {}

  start(): void {
    if (this.isWanted) return;
    this.isWanted = true;
    this.hasStarted = false;
    if (!this.player) {
      this.player = createAudioPlayer(silence, {
        updateInterval: TICK_MS,
        keepAudioSessionActive: true,
      });
      this.player.loop = true;
      this.player.addListener('playbackStatusUpdate', () => {
        // On Android a headset button can reach this player.
        if (!this.isWanted && this.player?.playing) this.player.pause();
        this.onTick();
      });
    }
    this.player.play();
  }

  stop(): void {
    if (!this.isWanted) return;
    this.isWanted = false;
    this.player?.pause();
  }

  /** `paused` means by the system, which will start it again when a call ends. */
  read(): 'off' | 'running' | 'paused' {
    if (!this.isWanted || !this.player) return 'off';
    const { playing, timeControlStatus, isLoaded } = this.player.currentStatus;
    this.hasStarted ||= playing;
    if (playing) return 'running';
    return this.hasStarted && isLoaded && timeControlStatus === 'paused' ? 'paused' : 'off';
  }

  dispose(): void {
    this.player?.release();
    this.player = undefined;
  }
}
