export const RETRY_DELAYS_MS = [2000, 4000, 8000];
/** These two are doubled for HLS and low bitrates, which fill a buffer slowly. */
export const FIRST_SOUND_MS = 10_000;
export const STALL_MS = 6000;
export const LOW_BITRATE_KBPS = 64;
/** With no progress for this long, the sound counts as stopped. */
export const SILENT_MS = 700;
/** Sound this steady starts the retry count afresh. */
export const STEADY_MS = 20_000;
/** With no answer from the station or the backend by then, the phone is offline. */
export const ANSWER_MS = 6000;
export const OFFLINE_CHECK_MS = 2000;
/** Sound that outlasts a change of network by this long is no longer living off its buffer. */
export const HANDOVER_MS = 60_000;
/** After a silence this long, or a gap between ticks this long, sound would come as a surprise. */
export const GIVE_UP_MS = 5 * 60_000;
export const SUSPENDED_MS = 30_000;
