import type { Track } from '../models/now-playing';
import { FrameReader } from './frame-reader';
import type { TitleSender } from './icy-metadata';
import { IcyReader } from './icy-reader';
import { MAX_PROBE_BYTES } from './limits';
import { openStream } from './open-stream';
import { asStreamError } from './stream-error';
import type { AudioStream, RequestOptions } from './stream-requester';
import type { Transport } from './transport';

export interface ProbeResult {
  format: 'mp3' | 'aac' | 'ogg' | 'hls' | 'unknown';
  offersTitles: boolean;
  /** Undefined: no title was seen. Null: the station reports no song. */
  track: Track | null | undefined;
  bitrateKbps?: number;
}

export interface ProbeOptions extends Omit<RequestOptions, 'metadata'> {
  station: TitleSender;
}

const MAX_EMPTY_BLOCKS = 3;
/** This many frames of one size show a constant bitrate. */
const STEADY_FRAMES = 16;
/** Frames of varying size are averaged over most of a server's opening burst... */
const BYTES_TO_AVERAGE = 56 * 1024;
/** ...but a server with no burst is not waited for. */
const AVERAGING_MS = 400;

/**
 * One short read of a station: its format, title and bitrate. The connection is always closed.
 * Rejects with a StreamError. The caller's signal is the only deadline.
 */
export async function probeStream(
  transport: Transport,
  url: string,
  { station, ...options }: ProbeOptions,
): Promise<ProbeResult> {
  const stream = await openStream(transport, url, { ...options, metadata: true });
  if (stream.kind === 'hls') return { format: 'hls', offersTitles: false, track: undefined };

  const probe = new Probe(stream, station);
  try {
    for await (const chunk of stream.body) {
      probe.push(chunk);
      if (probe.isComplete) break;
    }
  } catch (error) {
    // A title already read is worth more than an exact bitrate.
    if (!probe.hasTitle) throw asStreamError(error, 'no-audio', 'The stream broke off');
  }
  return probe.result;
}

class Probe {
  private readonly startedAt = Date.now();
  private readonly frames = new FrameReader();
  private readonly icy: IcyReader;
  private readonly offersTitles: boolean;
  private readonly isOgg: boolean;
  private track: Track | null | undefined;
  private bytes = 0;
  private blocks = 0;
  private frameCount = 0;
  private shortestFrame = Infinity;
  private longestFrame = 0;

  constructor({ metaInterval, contentType }: AudioStream, station: TitleSender) {
    this.offersTitles = metaInterval > 0;
    this.isOgg = /ogg|opus/.test(contentType);
    this.icy = new IcyReader({
      metaInterval,
      station,
      onAudio: (audio) => this.measure(audio),
      onMetadata: (track) => {
        this.blocks++;
        if (track !== undefined) this.track = track;
      },
    });
  }

  push(chunk: Uint8Array): void {
    this.bytes += chunk.length;
    this.icy.push(chunk);
  }

  get hasTitle(): boolean {
    return this.track !== undefined;
  }

  get isComplete(): boolean {
    // A blank title is often an advert, or older than a song later in the same burst.
    const isTitleSettled =
      Boolean(this.track) || !this.offersTitles || this.blocks >= MAX_EMPTY_BLOCKS;
    return (isTitleSettled && this.isBitrateSettled) || this.bytes >= MAX_PROBE_BYTES;
  }

  get result(): ProbeResult {
    const { codec, bitrateKbps } = this.frames;
    const format = codec ?? (this.isOgg ? 'ogg' : 'unknown');
    const { offersTitles, track } = this;
    return { format, offersTitles, track, ...(bitrateKbps && { bitrateKbps }) };
  }

  private get isBitrateSettled(): boolean {
    if (this.isOgg || this.bytes >= BYTES_TO_AVERAGE) return true;
    if (this.frameCount < STEADY_FRAMES) return false;
    // Constant-bitrate MP3 frames differ by one padding byte at most.
    const isConstant = this.longestFrame - this.shortestFrame <= 1;
    return isConstant || Date.now() - this.startedAt >= AVERAGING_MS;
  }

  private measure(audio: Uint8Array): void {
    for (const { bytes } of this.frames.push(audio)) {
      this.frameCount++;
      this.shortestFrame = Math.min(this.shortestFrame, bytes.length);
      this.longestFrame = Math.max(this.longestFrame, bytes.length);
    }
  }
}
