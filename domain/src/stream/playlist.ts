import { MAX_PLAYLIST_ENTRIES } from './limits';

export type Playlist = { kind: 'hls' } | { kind: 'playlist'; entries: string[] };

const PLS_ENTRY = /^file\d+\s*=(.*)/i;
/** One word, as a path or a file name is. */
const RELATIVE_ADDRESS = /^[^\s#<>[\]=]+(?:\?\S*)?$/;
const WEB_ADDRESS = /^https?:\/\//i;

/** Reads a PLS or M3U playlist. Its entries come back as absolute http or https addresses. */
export function parsePlaylist(text: string, playlistUrl: string): Playlist {
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  if (lines.some((line) => line.startsWith('#EXT-X-'))) return { kind: 'hls' };

  const entries = new Set<string>();
  for (const entry of listedEntries(lines)) {
    const url = resolveWebAddress(entry, playlistUrl);
    if (url) entries.add(url);
    if (entries.size === MAX_PLAYLIST_ENTRIES) break;
  }
  return { kind: 'playlist', entries: [...entries] };
}

function listedEntries(lines: string[]): string[] {
  const plsEntries = lines.flatMap((line) => PLS_ENTRY.exec(line)?.[1] ?? []);
  if (plsEntries.length > 0) return plsEntries;
  // Without a header, any line of prose would pass for a relative address.
  return lines.some((line) => line.startsWith('#EXTM3U'))
    ? lines.filter((line) => !line.startsWith('#'))
    : lines.filter((line) => WEB_ADDRESS.test(line) || RELATIVE_ADDRESS.test(line));
}

/** `address` made absolute, or undefined unless that gives an http or https address. */
export function resolveWebAddress(address: string, base: string): string | undefined {
  if (!address.trim()) return undefined;
  try {
    const { href } = new URL(address.trim(), base);
    return WEB_ADDRESS.test(href) ? href : undefined;
  } catch {
    return undefined;
  }
}
