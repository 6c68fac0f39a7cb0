import type { AudioLoop } from './audio-library';
import type { Exchange } from './exchange';

const SEGMENTS_PER_LOOP = 8;
const SEGMENTS_LISTED = 6;

export const HLS_SEGMENT_NAME = /^(\d+)\.aac$/;

/** A live playlist: a window of AAC segments that slides along with the clock. */
export function serveHlsPlaylist(exchange: Exchange, loop: AudioLoop): void {
  const seconds = loop.seconds / SEGMENTS_PER_LOOP;
  const first = Math.floor(process.uptime() / seconds);
  const segments = Array.from(
    { length: SEGMENTS_LISTED },
    (_, index) => `#EXTINF:${seconds.toFixed(3)},\n${first + index}.aac\n`,
  );
  const head = `#EXTM3U\n#EXT-X-VERSION:3\n#EXT-X-TARGETDURATION:${Math.ceil(seconds)}\n`;
  const playlist = `${head}#EXT-X-MEDIA-SEQUENCE:${first}\n${segments.join('')}`;
  exchange.reply('200 OK', headers('application/vnd.apple.mpegurl'), playlist);
}

export function serveHlsSegment(exchange: Exchange, loop: AudioLoop, sequence: number): void {
  const boundary = (index: number): number =>
    Math.round((index * loop.frames.length) / SEGMENTS_PER_LOOP);
  const index = sequence % SEGMENTS_PER_LOOP;
  const frames = loop.frames.slice(boundary(index), boundary(index + 1));
  exchange.reply('200 OK', headers('audio/aac'), Buffer.concat(frames.map(({ bytes }) => bytes)));
}

/** A browser fetches HLS from the station itself, not through the bridge. */
function headers(contentType: string): Record<string, string> {
  return { 'Content-Type': contentType, 'Access-Control-Allow-Origin': '*' };
}
