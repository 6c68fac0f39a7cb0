// The backend refuses a request past these, so the app keeps within them.

/** Characters in `?playing=`. */
export const MAX_SONG_SEARCH_LENGTH = 200;
/** Stations in `?ids=`. */
export const MAX_STATION_IDS = 50;
export const MAX_STATION_ID_LENGTH = 100;
/** Characters in any question to `/videos/search`. */
export const MAX_VIDEO_QUESTION_LENGTH = 500;
