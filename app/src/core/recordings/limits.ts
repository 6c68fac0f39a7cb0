export const MAX_BROADCAST_SECONDS = 3 * 60 * 60;
export const MIN_FREE_BYTES = 200_000_000;
export const MAX_VOICE_SECONDS = 120;
export const MAX_TITLE_LENGTH = 200;

/** Why a recording could not start, or why it ended. */
export type StopReason =
  | 'stopped'
  | 'paused'
  | 'station-changed'
  | 'dropped'
  | 'time-limit'
  | 'low-storage'
  | 'write-failed'
  | 'not-playing'
  | 'unsupported';
