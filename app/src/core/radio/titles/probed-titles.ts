import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { probeStream } from '@greek-radio/domain/stream/probe-stream';
import type { Transport } from '@greek-radio/domain/stream/transport';
import { logFailure } from '@/core/platform/event-log';
import type { TrafficKind } from '@/core/platform/network/traffic';
import type { DirectStream } from '../station-access';

const EVERY_MS = { wifi: 20_000, cellular: 60_000 };
const DEADLINE_MS = 15_000;
/** By then the song has probably ended. */
const UNCONFIRMED_MS = 3 * 60_000;

export interface ProbePorts {
  transport: Transport;
  now(): number;
  isOnCellular(): boolean;
  isScreenOff(): boolean;
  onBytes(kind: TrafficKind, count: number): void;
}

/** Titles for direct play, where the player reports none: short reads of the same stream. */
export class ProbedTitles {
  track: Track | null = null;
  measuredKbps?: number;
  private offersTitles: boolean;
  private confirmedAt = -Infinity;
  private startedAt = -Infinity;
  private running?: AbortController;

  constructor(
    private readonly station: Station,
    private readonly stream: DirectStream,
    private readonly ports: ProbePorts,
  ) {
    this.offersTitles = stream.format !== 'hls' && !stream.isFile;
  }

  advance(isSounding: boolean, now: number): void {
    if (now - this.confirmedAt >= UNCONFIRMED_MS) this.track = null;
    const age = now - this.startedAt;
    if (age >= DEADLINE_MS) this.close();
    if (isSounding && this.offersTitles && age >= this.intervalMs) void this.probe(now);
  }

  close(): void {
    this.running?.abort();
    this.running = undefined;
  }

  private get intervalMs(): number {
    if (!this.ports.isOnCellular()) return EVERY_MS.wifi;
    return this.ports.isScreenOff() ? Infinity : EVERY_MS.cellular;
  }

  /** A failed read keeps the last title. */
  private async probe(now: number): Promise<void> {
    const { signal } = (this.running = new AbortController());
    this.startedAt = now;
    try {
      const found = await probeStream(this.ports.transport, this.stream.url, {
        signal,
        station: this.station,
        onBytes: (count) => this.ports.onBytes('title', count),
      });
      this.offersTitles = found.offersTitles;
      this.measuredKbps ??= found.bitrateKbps;
      if (found.track === undefined) return;
      this.track = found.track;
      this.confirmedAt = now;
    } catch (error) {
      logFailure('Reading the title', error);
    }
  }
}
