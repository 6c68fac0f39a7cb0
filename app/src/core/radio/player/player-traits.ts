import type { AudioPlayer, AudioStatus } from 'expo-audio';
import type { OutputReading } from './radio-output';

type StreamCondition = Exclude<OutputReading['condition'], 'resumed'>;

/** What has happened since the source was set. */
export interface SourceHistory {
  /** An error or the end has arrived. */
  reportedFailure: boolean;
  wasLoaded: boolean;
}

/** How one platform's player behaves, where the three differ. */
export interface PlayerTraits {
  /** Timers can't be trusted with the screen off, so a silent clip's events serve as ticks. */
  ticksFromSilence: boolean;
  /** `replace` keeps the intent to play, and with it a pause that sent no event. */
  replaceKeepsIntent: boolean;
  /** How long a pause must last to be one: it also shows just before an error or the end arrives. */
  pauseSettlesMs: number;
  /** Without this, a player that a call paused resumes after it, whatever it was told meanwhile. */
  pauseCancelsResume: boolean;
  /** Given a logo's address, the lock screen downloads it at every event until it loads. */
  needsArtworkFile: boolean;
  condition(player: AudioPlayer, status: AudioStatus, history: SourceHistory): StreamCondition;
}
