import type { Station } from '@greek-radio/domain/models/station';
import { createStore } from 'zustand';
import { neighbour } from './neighbour';
import { wantsSound, type Phase, type PlaybackState, type StationList } from './playback-state';
import { SUSPENDED_MS } from './timing';
import { Tuner, type TunerPorts } from './tuner';

/** The one playback state, and the listener's commands. The player, clock and network are handed in. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({ phase: 'idle', retry: 0 }));
  private readonly failedIds = new Set<string>();
  private tuner?: Tuner;
  private tickedAt = 0;

  constructor(private readonly ports: TunerPorts) {}

  /** Plays a station, a failed one too. A tap on the one that is sounding only adopts the list. */
  play(station: Station, list: StationList): void {
    const current = this.store.getState();
    const isSame = current.station?.id === station.id;
    if (isSame && (current.phase === 'playing' || current.phase === 'connecting')) {
      return this.store.setState({ list });
    }
    const startedAt = (isSame && current.startedAt) || this.ports.now();
    this.failedIds.delete(station.id);
    this.tuner?.end();
    this.tickedAt = this.ports.now();
    this.tuner = new Tuner(station, this.ports, () => this.tick());
    const { phase, retry, address } = this.tuner;
    this.store.setState({ phase, retry, address, station, list, startedAt });
  }

  /** Shows a station, silent until the listener asks for it. */
  offer(station: Station, list: StationList): void {
    const { phase, startedAt } = this.store.getState();
    if (phase === 'idle' || (phase === 'paused' && !startedAt)) {
      this.store.setState({ phase: 'paused', station, list });
    }
  }

  /** Rejoins the live broadcast. */
  resume(): void {
    const { station, list } = this.store.getState();
    if (station && list) this.play(station, list);
  }

  /** Also cancels the resume that would follow a call. */
  pause(): void {
    const { phase, startedAt } = this.store.getState();
    if (this.tuner || (phase === 'paused' && startedAt)) this.rest('paused', 'listener');
  }

  toggle(): void {
    if (this.tuner) this.pause();
    else this.resume();
  }

  stop(): void {
    this.tuner?.end();
    this.tuner = undefined;
    this.ports.output.release();
    this.store.setState({ phase: 'idle', retry: 0 }, true);
  }

  next(): void {
    this.step(1);
  }

  previous(): void {
    this.step(-1);
  }

  /** The network came back or changed kind. */
  noteNewNetwork(): void {
    this.failedIds.clear();
    // A suspended app hears of the network before its first tick, and must not start sounding.
    this.tick();
    this.tuner?.noteNewNetwork();
    this.publish();
  }

  noteNewQuality(): void {
    this.tuner?.noteNewQuality();
    this.publish();
  }

  /** Safe to call at any time, from any source. */
  tick(): void {
    const reading = this.ports.output.read();
    const now = this.ports.now();
    const wasSuspended = now - this.tickedAt >= SUSPENDED_MS;
    this.tickedAt = now;

    if (!this.tuner) {
      if (reading.condition === 'resumed') this.resume();
      return;
    }
    if (reading.condition === 'interrupted') return this.rest('paused', 'system');
    const isSounding = this.tuner.phase === 'playing' && reading.condition === 'normal';
    if (wasSuspended && !isSounding) return this.rest('paused', 'listener');
    this.tuner.advance(reading);
    if (wasSuspended && this.tuner.phase !== 'playing') return this.rest('paused', 'listener');
    this.publish();
  }

  private step(direction: 1 | -1): void {
    const { station, list } = this.store.getState();
    if (!station || !list) return;
    const target = neighbour(list.stations, station, direction, this.failedIds);
    if (target) this.play(target, list);
    else this.rest('listUnavailable', 'listener');
  }

  private publish(): void {
    if (!this.tuner) return;
    const { phase, address } = this.tuner;
    const retry = phase === 'retrying' ? this.tuner.retry : 0;
    const shown = this.store.getState();
    if (phase === 'unavailable' && shown.station) this.failedIds.add(shown.station.id);
    if (!wantsSound(phase)) return this.rest(phase, 'listener');
    if (phase !== shown.phase || retry !== shown.retry || address !== shown.address) {
      this.store.setState({ phase, retry, address });
    }
  }

  private rest(phase: Phase, cause: 'listener' | 'system'): void {
    this.tuner?.end();
    this.tuner = undefined;
    this.ports.output.park(cause);
    this.store.setState({ phase, retry: 0 });
  }
}
