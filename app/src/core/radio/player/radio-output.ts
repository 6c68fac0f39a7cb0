import type { PlayerSource } from '../station-access';

/** What the player is doing now, read afresh. Only a stream has a position, or fails. */
export interface OutputReading {
  /**
   * `interrupted`: paused by the lock screen, a call, headphones or another app.
   * `resumed`: started by one of those while parked.
   */
  condition: 'normal' | 'buffering' | 'failed' | 'interrupted' | 'resumed';
  position: number;
}

/** The sound hardware as the playback rules see it. Each command ends the one before. */
export interface RadioOutput {
  connect(source: PlayerSource): void;
  /** No stream, but sound is wanted: ticks go on, and the lock screen can still pause. */
  wait(): void;
  /** No stream and no sound, but the lock screen can still play. */
  park(cause: 'listener' | 'system'): void;
  release(): void;
  /** While a stream is silent it sends no ticks, so they must come from elsewhere. */
  setStreamSilent(isSilent: boolean): void;
  read(): OutputReading;
}
