import type { Station } from '@greek-radio/domain/models/station';
import { logEvent } from '@/core/platform/event-log';
import { SILENT_MS, type OutputReading, type RadioOutput } from './player/radio-output';
import type { DirectEnd, DirectStream, StationAccess } from './station-access';
import { ProbedTitles, type ProbePorts } from './titles/probed-titles';

/** These two are doubled for HLS and low bitrates, which fill a buffer slowly. */
const FIRST_SOUND_MS = 10_000;
const STALL_MS = 6000;
const LOW_KBPS = 64;
/** Sound that outlasts a change of network by this long is no longer living off its buffer. */
const HANDOVER_MS = 60_000;

export interface DirectPorts extends ProbePorts {
  output: RadioOutput;
  access: StationAccess;
}

type Progress = { kind: 'sounding' | 'waiting' } | { kind: 'over'; end: DirectEnd; cause: string };

/** One stream that the player reads by itself. Only the position tells how that is going. */
export class DirectPlay {
  readonly titles: ProbedTitles;
  private position?: number;
  private rises = 0;
  private movedAt: number;
  private wasLoaded = false;
  private newNetworkAt = -Infinity;

  constructor(
    station: Station,
    readonly stream: DirectStream,
    private readonly ports: DirectPorts,
  ) {
    logEvent(`Playing ${stream.address.listedUrl} directly (${stream.format})`);
    this.movedAt = ports.now();
    this.titles = new ProbedTitles(station, stream, ports);
    ports.output.connect(ports.access.playerSource(stream));
  }

  advance(reading: OutputReading, now: number): Progress {
    if (reading.condition === 'failed') return this.over(reading.cause, 'broken');
    if (reading.condition === 'ended') return this.over('The stream came to an end', 'finished');
    this.notePosition(reading.position, now);
    // The first audio has arrived, which is progress too.
    if (reading.isLoaded && !this.wasLoaded && !this.hasSounded) this.movedAt = now;
    this.wasLoaded ||= reading.isLoaded;

    const stillMs = now - this.movedAt;
    const isSounding = this.hasSounded && stillMs < SILENT_MS && reading.condition === 'normal';
    this.titles.advance(isSounding, now);
    if (isSounding) return { kind: 'sounding' };
    if (now - this.newNetworkAt < HANDOVER_MS) {
      return { kind: 'over', end: 'broken', cause: 'The network changed' };
    }
    const patience = this.stream.format === 'hls' || this.stream.address.kbps <= LOW_KBPS ? 2 : 1;
    if (stillMs < patience * (this.hasSounded ? STALL_MS : FIRST_SOUND_MS))
      return { kind: 'waiting' };
    return this.over('The player made no progress', 'broken');
  }

  noteNewNetwork(now: number): void {
    this.newNetworkAt = now;
  }

  close(): void {
    this.titles.close();
  }

  /** One rise can be a jump to the live edge, with nothing heard yet. */
  private get hasSounded(): boolean {
    return this.rises >= 2;
  }

  private over(cause: string, end: DirectEnd): Progress {
    return { kind: 'over', cause, end: this.hasSounded ? end : 'silent' };
  }

  private notePosition(position: number, now: number): void {
    const step = position - (this.position ?? position);
    this.position = position;
    if (step === 0) return;
    if (step > 0) this.rises += 1;
    // An HLS position steps back whenever its window slides.
    const elapsed = (now - this.movedAt) / 1000;
    const seconds = step > 0 ? Math.min(step, elapsed + 1) : elapsed;
    // The player reports no bytes, so they are reckoned.
    const kbps = this.titles.measuredKbps ?? this.stream.address.kbps;
    if (this.hasSounded) this.ports.onBytes('stream', Math.round((seconds * kbps * 1000) / 8));
    this.movedAt = now;
  }
}
