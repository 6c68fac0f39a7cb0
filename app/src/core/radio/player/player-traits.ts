import type { AudioPlayer, AudioStatus } from 'expo-audio';
import type { OutputReading } from './radio-output';

/** What events have told since the source was set, or last played well. They may be late ones. */
export interface SourceHistory {
  error?: string;
  hasFinished?: boolean;
  wentIdle?: boolean;
  wasLoaded?: boolean;
}

/** How one platform's player behaves, where the three differ. */
export interface PlayerTraits {
  /** How long a status stays good with no event. On a phone each read blocks JavaScript. */
  statusLastsMs: number;
  /** How long a pause must last to be one: it also shows just before an error or the end arrives. */
  pauseSettlesMs: number;
  /** The system's Play can reach this player, or needs it to hold something, while it is paused. */
  parksOnClip: boolean;
  /** Given a logo's address, the lock screen downloads it at every event until it loads. */
  needsArtworkFile: boolean;
  condition(
    player: AudioPlayer,
    status: AudioStatus,
    history: SourceHistory,
  ): OutputReading['condition'];
}
