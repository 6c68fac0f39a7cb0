import { createStore } from 'zustand';
import { Emitter } from '@/core/platform/emitter';
import type { StationAccess } from '@/core/radio/station-access';
import type { Playback } from '@/core/radio/playback';
import type { Phase, PlaybackState } from '@/core/radio/playback-state';
import type { Titles } from '@/core/radio/titles/titles';
import { Capture, type CapturePorts, type CaptureResult } from './capture';
import type { StopReason } from './limits';

/** A recording outlasts only the phases that are missing here. */
const ENDED_BY: Partial<Record<Phase, StopReason>> = {
  idle: 'paused',
  paused: 'paused',
  retrying: 'dropped',
  offline: 'dropped',
  unavailable: 'dropped',
  listUnavailable: 'dropped',
};

interface RecorderPorts extends CapturePorts {
  playback: Pick<Playback, 'store'>;
  titles: Pick<Titles, 'store' | 'feed'>;
  access: Pick<StationAccess, 'rawUrl'>;
}

interface RecorderState {
  active?: { stationName: string; seconds: number };
  /** A recording that ended by itself, perhaps with the screen off, until the listener has seen it. */
  interrupted?: CaptureResult;
}

/** Records the playing station, one recording at a time, and only while it plays. */
export class BroadcastRecorder {
  readonly store = createStore<RecorderState>(() => ({}));
  readonly ended = new Emitter<[result: CaptureResult]>();
  private capture?: Capture;

  constructor(private readonly ports: RecorderPorts) {
    ports.playback.store.subscribe((state) => this.follow(state));
  }

  /** Settles when the recording has ended, or was refused. */
  async start(): Promise<void> {
    if (this.capture) return;
    const { playback, titles, access } = this.ports;
    const { phase, station, address } = playback.store.getState();
    if (!station || !address || ENDED_BY[phase]) return this.ended.emit({ reason: 'not-playing' });
    const format = titles.store.getState().stream?.format;
    if (format === 'hls' || format === 'ogg') return this.ended.emit({ reason: 'unsupported' });

    this.capture = new Capture(station, this.ports);
    this.store.setState({ active: { stationName: station.name, seconds: 0 } }, true);
    const feed = titles.feed();
    const result = await this.capture.run(access.rawUrl(station, address), feed.report);
    feed.close();
    this.capture = undefined;
    const wasAskedFor = ['stopped', 'paused', 'station-changed'].includes(result.reason);
    this.store.setState(result.saved && !wasAskedFor ? { interrupted: result } : {}, true);
    this.ended.emit(result);
  }

  stop(): void {
    this.capture?.stop('stopped');
  }

  dismissInterruption(): void {
    this.store.setState({ interrupted: undefined });
  }

  tick(): void {
    const { active } = this.store.getState();
    if (!this.capture || !active) return;
    this.capture.tick();
    const seconds = Math.floor(this.capture.elapsedSeconds);
    if (seconds !== active.seconds) this.store.setState({ active: { ...active, seconds } });
  }

  private follow({ phase, station }: PlaybackState): void {
    const isElsewhere = station && station.id !== this.capture?.station.id;
    const reason = isElsewhere ? 'station-changed' : ENDED_BY[phase];
    if (reason) this.capture?.stop(reason);
  }
}
