import { createStore } from 'zustand';
import { Emitter } from '@/core/platform/emitter';
import { logEvent } from '@/core/platform/event-log';
import type { Playback } from '@/core/radio/playback';
import { SESSION_STATE, wantsSound, type PlaybackState } from '@/core/radio/playback-state';
import { Capture, type CaptureResult } from './capture';
import type { CapturePorts } from './capture-file';
import type { StopReason } from './limits';
import { SideFeed, type SideFeedPorts } from './side-feed';

interface RecorderPorts extends CapturePorts, SideFeedPorts {
  playback: Pick<Playback, 'store' | 'listening'>;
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
  private sideFeed?: SideFeed;

  constructor(private readonly ports: RecorderPorts) {
    ports.playback.store.subscribe(() => this.tick());
  }

  /** Settles when the recording has ended, or was refused. */
  async start(): Promise<void> {
    if (this.capture) return;
    const { phase, station } = this.ports.playback.store.getState();
    if (!station || !wantsSound(phase) || SESSION_STATE[phase] === 'error') {
      return this.ended.emit({ reason: 'not-playing' });
    }

    this.capture = new Capture(station, this.ports, this.ports.now());
    this.store.setState({ active: { stationName: station.name, seconds: 0 } }, true);
    this.tick();
    const result = await this.capture.result;
    logEvent(`The recording ended: ${result.reason}`);
    this.capture = undefined;
    this.closeSideFeed();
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
    const { capture, ports } = this;
    const { active } = this.store.getState();
    if (!capture || !active) return;
    const reason = this.follow(capture, ports.playback.store.getState(), ports.now());
    if (reason) capture.stop(reason);
    const seconds = Math.floor(capture.seconds);
    if (seconds !== active.seconds) this.store.setState({ active: { ...active, seconds } });
  }

  private follow(
    capture: Capture,
    { phase, station }: PlaybackState,
    now: number,
  ): StopReason | undefined {
    const hasFailed = SESSION_STATE[phase] === 'error';
    if (station && station.id !== capture.station.id) return 'station-changed';
    if (!wantsSound(phase)) return hasFailed ? 'dropped' : 'paused';

    const own = this.ports.playback.listening;
    if (own) this.closeSideFeed();
    const heard = own ?? (this.sideFeed ??= new SideFeed(capture.station, this.ports)).advance(now);
    if (typeof heard === 'string') return heard;
    capture.follow(heard, now);
    return hasFailed && !heard.isConnected ? 'dropped' : undefined;
  }

  private closeSideFeed(): void {
    this.sideFeed?.close();
    this.sideFeed = undefined;
  }
}
