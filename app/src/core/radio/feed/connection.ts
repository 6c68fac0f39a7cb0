import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import type { Lead } from '@greek-radio/domain/stream/address-walk';
import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { IcyReader } from '@greek-radio/domain/stream/icy-reader';
import { asStreamError, type StreamError } from '@greek-radio/domain/stream/stream-error';
import type { AudioStream } from '@greek-radio/domain/stream/stream-requester';
import type { Transport } from '@greek-radio/domain/stream/transport';
import type { DirectStream, StationAddress } from '../station-access';
import { Pace } from './pace';
import type { Frame } from './tape';

/** Some servers declare a huge length for a broadcast, to please old players. */
const MAX_BELIEVED_LENGTH = 50_000_000;
/** No burst is this large. It is a long file, which a phone's fetch would download without pause. */
const MAX_BYTES_AHEAD = 2_000_000;
const FNV_PRIME = 0x1000193;

export interface ConnectionPorts {
  transport: Transport;
  now(): number;
  onBytes(count: number): void;
  carries(codec: AudioCodec): boolean;
  /** Something arrived or ended, which the next `advance` will act on. */
  onNews(): void;
}

type Ending =
  | { kind: 'closed' }
  | { kind: 'failed'; error: StreamError }
  | { kind: 'uncarried'; stream: DirectStream };

/** One request to a station, read into frames and titles that wait for the feed to take them. */
export class Connection {
  readonly openedAt: number;
  /** When bytes of any kind last arrived. */
  activeAt?: number;
  /** Absent until the first frame. */
  pace?: Pace;
  firstFingerprint?: number;
  /** Equal for connections that have brought the same frames. */
  digest = 0;
  isFile = false;
  offersTitles = false;
  ending?: Ending;
  readonly frames: Frame[] = [];
  /** `at` counts this connection's own audio. */
  readonly titles: { at: number; track: Track | null }[] = [];
  private readonly controller = new AbortController();

  constructor(
    private readonly station: Station,
    readonly lead: Lead<StationAddress>,
    private readonly ports: ConnectionPorts,
  ) {
    this.openedAt = ports.now();
    void this.run();
  }

  close(): void {
    this.controller.abort();
  }

  /** What a player needs to take over. */
  asDirect(format: DirectStream['format'], url = this.lead.url): DirectStream {
    return { address: this.lead.address, url, format, isFile: this.isFile };
  }

  private async run(): Promise<void> {
    const { transport, now, onBytes, onNews } = this.ports;
    const { signal } = this.controller;
    try {
      const stream = await this.lead.open(transport, {
        signal,
        metadata: true,
        onBytes: (count) => {
          this.activeAt = now();
          onBytes(count);
        },
      });
      this.ending =
        stream.kind === 'hls'
          ? { kind: 'uncarried', stream: this.asDirect('hls', stream.url) }
          : await this.read(stream);
    } catch (cause) {
      this.ending = {
        kind: 'failed',
        error: asStreamError(cause, 'no-audio', 'The stream broke off'),
      };
    }
    if (signal.aborted) return;
    this.close();
    onNews();
  }

  private async read({ body, declaredBytes, metaInterval }: AudioStream): Promise<Ending> {
    this.isFile = (declaredBytes ?? Infinity) < MAX_BELIEVED_LENGTH;
    this.offersTitles = metaInterval > 0;
    const reader = new FrameReader();
    let lastBlockAt: number | undefined;
    const icy = new IcyReader({
      metaInterval,
      station: this.station,
      onAudio: (audio) => {
        for (const frame of reader.push(audio)) {
          const fingerprint = fingerprintOf(frame.bytes);
          this.firstFingerprint ??= fingerprint;
          this.digest = Math.imul(this.digest ^ fingerprint, FNV_PRIME);
          this.frames.push({ ...frame, fingerprint });
        }
      },
      onMetadata: (track) => {
        // The song changed somewhere between two blocks.
        const at = lastBlockAt === undefined ? 0 : (lastBlockAt + reader.seconds) / 2;
        if (track !== undefined) this.titles.push({ at, track });
        lastBlockAt = reader.seconds;
      },
    });

    for await (const chunk of body) {
      if (this.controller.signal.aborted) break;
      const before = reader.seconds;
      icy.push(chunk);
      if (reader.isOtherFormat) return { kind: 'uncarried', stream: this.asDirect('other') };
      if (!reader.codec || reader.seconds === before) continue;

      this.pace ??= new Pace(this.ports.now());
      this.pace.noteArrival(reader.seconds - before, this.ports.now());
      const bytesAhead = this.pace.ahead * (reader.bitrateKbps ?? 0) * 125;
      const isFlood = ((this.isFile && declaredBytes) || bytesAhead) > MAX_BYTES_AHEAD;
      this.isFile ||= isFlood;
      if (isFlood || !this.ports.carries(reader.codec)) {
        return { kind: 'uncarried', stream: this.asDirect('frames') };
      }
      this.ports.onNews();
    }
    return { kind: 'closed' };
  }
}

/** FNV-1a. */
function fingerprintOf(bytes: Uint8Array): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < bytes.length; index++)
    hash = Math.imul(hash ^ bytes[index]!, FNV_PRIME);
  return hash;
}
