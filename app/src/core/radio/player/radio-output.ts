import type { PlayerSource } from '../station-access';

/** With no progress for this long, the sound counts as stopped. */
export const SILENT_MS = 700;

/** What the player is doing with its source. `paused` is the system's doing, never the app's. */
export type OutputReading = { position: number; isLoaded: boolean } & (
  | { condition: 'normal' | 'buffering' | 'ended' | 'paused' }
  | { condition: 'failed'; cause: string }
);

export const NO_SOURCE: OutputReading = { condition: 'buffering', position: 0, isLoaded: false };

/** The sound hardware as the playback rules see it. Each command ends the one before. */
export interface RadioOutput {
  /** No source, but sound is wanted: ticks go on, and the lock screen can pause. */
  wait(): void;
  connect(source: PlayerSource): void;
  /** No source and no sound, but the lock screen can play. */
  park(): void;
  release(): void;
  read(): OutputReading;
}
