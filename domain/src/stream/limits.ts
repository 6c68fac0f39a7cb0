/** Requests on one way to the audio: redirects and playlists together. */
export const MAX_HOPS = 8;
export const MAX_PLAYLIST_BYTES = 64 * 1024;
export const MAX_PLAYLIST_ENTRIES = 12;
/** How long an address or a playlist's entry is tried alone, before the next one joins it. */
export const HEAD_START_MS = 2000;
/** An `ICY 200 OK` header block that arrives inside the body. */
export const MAX_ICY_HEADER_BYTES = 8 * 1024;
/** Servers use 8,192 to 32,768. A probe must be able to reach the first block. */
export const MAX_META_INTERVAL = 128 * 1024;
/** A probe stops with the chunk that takes it past this. */
export const MAX_PROBE_BYTES = 192 * 1024;
