import type { Station } from '@greek-radio/domain/models/station';
import { createStore } from 'zustand';
import { logEvent } from '@/core/platform/event-log';
import { neighbours } from './neighbours';
import { wantsSound, type PlaybackState, type StationList, type Status } from './playback-state';
import type { Titles } from './titles/titles';
import { Tuner, type Listening, type SinkRecord, type TunerPorts } from './tuner';

/** A gap between ticks this long means that the system had suspended the app. */
const SUSPENDED_MS = 30_000;

export type PlaybackPorts = Omit<TunerPorts, 'onNews'> & { titles: Titles };

/** The one playback state, and the listener's commands. The player, clock and network are handed in. */
export class Playback {
  readonly store = createStore<PlaybackState>(() => ({ phase: 'idle' }));
  private readonly failedIds = new Set<string>();
  private readonly sinkRecord: SinkRecord = {};
  private tuner?: Tuner;
  private tickedAt = 0;

  constructor(private readonly ports: PlaybackPorts) {}

  /** Undefined unless the feed is playing. */
  get listening(): Listening | undefined {
    return this.tuner?.listening;
  }

  /** Plays a station, a failed one too. A tap on the one that is sounding only adopts the list. */
  play(station: Station, list: StationList): void {
    const current = this.store.getState();
    const isSame = current.station?.id === station.id;
    if (isSame && (current.phase === 'playing' || current.phase === 'connecting')) {
      return this.store.setState({ list });
    }
    const startedAt = (isSame && current.startedAt) || this.ports.now();
    logEvent(`Tuning to ${station.name}`);
    this.failedIds.delete(station.id);
    this.tuner?.end();
    this.tickedAt = this.ports.now();
    this.tuner = new Tuner(station, { ...this.ports, onNews: () => this.tick() }, this.sinkRecord);
    this.ports.titles.show(null);
    this.store.setState({ phase: 'connecting', station, list, startedAt }, true);
    this.tick();
  }

  /** Shows a station, silent until the listener asks for it. */
  offer(station: Station, list: StationList): void {
    const { phase, startedAt } = this.store.getState();
    if (phase === 'idle' || (phase === 'paused' && !startedAt)) {
      this.store.setState({ phase: 'paused', station, list }, true);
    }
  }

  /** Next and previous follow a list as it is now, if it is the one in use. */
  updateList(list: StationList): void {
    if (this.store.getState().list?.id === list.id) this.store.setState({ list });
  }

  /** Rejoins the live broadcast. */
  resume(): void {
    const { station, list } = this.store.getState();
    if (station && !this.tuner) this.play(station, list);
  }

  pause(): void {
    if (this.tuner) this.show({ phase: 'paused' });
  }

  toggle(): void {
    if (this.tuner) this.pause();
    else this.resume();
  }

  stop(): void {
    logEvent('Playback: stopped');
    this.tuner?.end();
    this.tuner = undefined;
    this.ports.output.release();
    this.store.setState({ phase: 'idle' }, true);
    this.ports.titles.show(null);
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
    this.tuner?.noteNewNetwork();
    this.tick();
  }

  noteNewQuality(): void {
    this.tuner?.noteNewQuality();
    this.tick();
  }

  /** Safe to call at any time, from any source. */
  tick(): void {
    const { tuner } = this;
    if (!tuner) return;
    const reading = this.ports.output.read();
    const now = this.ports.now();
    const isSounding = this.store.getState().phase === 'playing' && reading.condition === 'normal';
    const wasSuspended = now - this.tickedAt >= SUSPENDED_MS && !isSounding;
    this.tickedAt = now;
    if (wasSuspended || reading.condition === 'paused') {
      logEvent(wasSuspended ? 'The system had suspended the app' : 'The system paused the player');
      return this.pause();
    }
    const status = tuner.advance(reading);
    this.ports.titles.show(tuner.track);
    // Someone who heard of the title may have given a command.
    if (tuner === this.tuner) this.show(status);
  }

  private step(direction: 1 | -1): void {
    const { station, list } = this.store.getState();
    if (!station) return;
    const others = neighbours(list.stations, station, direction);
    const untried = others.find(({ id }) => !this.failedIds.has(id));
    if (untried) return this.play(untried, list);
    // All the others have failed once, so each gets another chance.
    const hasFailedToo = this.failedIds.has(station.id);
    this.failedIds.clear();
    if (hasFailedToo) this.show({ phase: 'listUnavailable' });
    else this.play(others[0] ?? station, list);
  }

  private show(status: Status): void {
    const { phase, retry, station, list, startedAt } = this.store.getState();
    if (!station || (status.phase === phase && status.retry === retry)) return;
    logEvent(`Playback: ${status.phase} ${status.retry ?? ''}`.trim());
    if (status.phase === 'playing') this.failedIds.delete(station.id);
    if (status.phase === 'unavailable' || status.phase === 'stillTrying')
      this.failedIds.add(station.id);
    if (!wantsSound(status.phase) && this.tuner) {
      this.tuner.end();
      this.tuner = undefined;
      this.ports.output.park();
    }
    this.store.setState({ ...status, station, list, startedAt }, true);
  }
}
