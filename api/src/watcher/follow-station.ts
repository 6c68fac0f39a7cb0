import type { Track } from '@greek-radio/domain/models/now-playing';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { IcyReader } from '@greek-radio/domain/stream/icy-reader';
import { linkAbort } from '@greek-radio/domain/stream/link-abort';
import { openStream } from '@greek-radio/domain/stream/open-stream';
import { stationTransport } from '../network/station-transport';
import { BYTES_PER_KILOBIT } from './allowance';
import type { WatchedStation } from './watched-station';

const SECONDS_TO_MEASURE = 3;
/** A station that sends more than its bitrate explains, past these margins, is hung up on. */
const MAX_BURST_BYTES = 1_000_000;
const MAX_SPEED = 1.25;

export interface FollowOptions {
  signal: AbortSignal;
  patienceMs: number;
  onBytes(count: number): void;
  /** Called whenever the connection gives or confirms a title. */
  onTitle(): void;
}

/** Reads a station's titles from one connection, until that ends, fails, or is of no use. */
export async function followStation(
  watched: WatchedStation,
  options: FollowOptions,
): Promise<void> {
  const { url, station } = watched;
  const { signal, abort } = linkAbort(options.signal);
  const silence = setTimeout(abort, options.patienceMs);
  const startedAt = performance.now();
  const frames = new FrameReader();
  let latest: Track | null | undefined;
  let bytes = 0;

  try {
    const request = { signal, metadata: true, onBytes: options.onBytes };
    const stream = await openStream(stationTransport(url), url, request);
    if (stream.kind === 'hls' || stream.metaInterval === 0) return;

    const reader = new IcyReader({
      metaInterval: stream.metaInterval,
      station,
      onAudio(audio) {
        if (frames.seconds >= SECONDS_TO_MEASURE) return;
        frames.push(audio);
        watched.kbps = frames.bitrateKbps ?? watched.kbps;
      },
      onMetadata(track) {
        // An empty block confirms a title, but only one that came on this connection.
        if (track !== undefined) latest = track;
        if (latest === undefined) return;
        watched.hear(latest);
        options.onTitle();
      },
    });
    for await (const chunk of stream.body) {
      silence.refresh();
      reader.push(chunk);
      bytes += chunk.length;
      const seconds = (performance.now() - startedAt) / 1000;
      if (bytes > MAX_BURST_BYTES + seconds * watched.kbps * BYTES_PER_KILOBIT * MAX_SPEED) return;
    }
  } catch {
    // However a connection ends, the caller does the same: it waits, and tries again.
  } finally {
    clearTimeout(silence);
    abort();
  }
}
