import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { logEvent } from '@/core/platform/event-log';
import { DirectPlay, type DirectPorts } from './direct-play';
import type { Quality } from './feed/address-choice';
import { Feed } from './feed/feed';
import { Playout } from './feed/playout';
import type { Sinks } from './feed/sink';
import type { Tape } from './feed/tape';
import type { OutagePorts } from './outage-verdict';
import type { Status } from './playback-state';
import type { OutputReading } from './player/radio-output';
import { Silence } from './silence';
import type { DirectEnd } from './station-access';

/** After a silence this long, sound would come as a surprise. */
const GIVE_UP_MS = 5 * 60_000;

export interface TunerPorts extends DirectPorts, OutagePorts {
  sinks: Sinks;
  wantedQuality(): Quality;
}

/** Whether this run's sinks give sound, once one has shown it. */
export interface SinkRecord {
  works?: boolean;
}

/** What is being heard, as a place on a tape. */
export interface Listening {
  tape: Tape;
  heardTo: number;
  /** A connection is open, so a gap in the sound may yet be filled. */
  isConnected: boolean;
}

/** Keeps one station sounding, through the feed or else directly, from a tap until it is ended. */
export class Tuner {
  private readonly feed: Feed;
  private route: Playout | DirectPlay | 'finding-direct';
  private hasSinkFailed: boolean;
  private silence?: Silence;
  private hasSounded = false;
  private soundAt: number;

  constructor(
    private readonly station: Station,
    private readonly ports: TunerPorts,
    private readonly sinkRecord: SinkRecord,
  ) {
    this.soundAt = ports.now();
    this.hasSinkFailed = sinkRecord.works === false;
    this.feed = new Feed(station, {
      ...ports,
      onBytes: (count) => ports.onBytes('stream', count),
      carries: (codec) => !this.hasSinkFailed && ports.sinks.carries(codec),
    });
    this.route = this.throughFeed();
  }

  get track(): Track | null {
    if (this.route instanceof Playout) return this.feed.tape.titleAt(this.route.heardTo);
    return this.route instanceof DirectPlay ? this.route.titles.track : null;
  }

  /** Undefined in direct play. */
  get listening(): Listening | undefined {
    if (!(this.route instanceof Playout)) return undefined;
    const { tape, connection } = this.feed;
    return { tape, heardTo: this.route.heardTo, isConnected: connection !== undefined };
  }

  advance(reading: OutputReading): Status {
    const now = this.ports.now();
    const isSounding =
      this.route instanceof DirectPlay
        ? this.followDirect(this.route, reading, now)
        : this.followFeed(reading, now);
    if (isSounding || this.feed.isFlowing) this.endSilence();
    if (isSounding) {
      this.hasSounded = true;
      this.soundAt = now;
      return { phase: 'playing' };
    }

    const waiting: Status = { phase: this.hasSounded ? 'stalled' : 'connecting' };
    const status = this.feed.isFlowing ? waiting : this.presentSilence(now).advance(now);
    if (now - this.soundAt < GIVE_UP_MS) return status;
    logEvent('There has been no sound for 5 minutes');
    return { phase: status.phase === 'stillTrying' ? 'unavailable' : 'paused' };
  }

  /** The network came back or changed kind, so the old connection is probably dead. */
  noteNewNetwork(): void {
    this.endSilence();
    this.feed.noteNewNetwork();
    if (this.route instanceof DirectPlay) this.route.noteNewNetwork(this.ports.now());
  }

  noteNewQuality(): void {
    const { feed, route } = this;
    feed.noteNewQuality();
    if (route instanceof DirectPlay && feed.hasBetterThan(route.stream.address)) {
      this.leaveDirect(route, 'The quality changed', 'broken');
    }
  }

  /** Leaves the output to the caller. */
  end(): void {
    if (this.route !== 'finding-direct') this.route.close();
    this.feed.close();
    this.endSilence();
  }

  private followFeed(reading: OutputReading, now: number): boolean {
    const { feed, route } = this;
    const playout = route instanceof Playout ? route : undefined;
    const persists = this.hasSounded || Boolean(this.silence?.isOffline);
    let event = feed.advance(playout?.heardTo ?? feed.tape.end, persists);
    const isSounding = Boolean(playout?.advance(reading, now));
    if (isSounding) this.sinkRecord.works = true;

    if (playout?.failure) {
      logEvent(`The sink failed, so the player reads the station itself: ${playout.failure}`);
      // Where sinks have sounded before, it is only this station that they can't play.
      this.sinkRecord.works ??= false;
      this.hasSinkFailed = true;
      this.route = 'finding-direct';
      event = feed.handOver() ?? event;
    }
    if (event?.kind === 'play-directly') {
      playout?.close();
      this.route = new DirectPlay(this.station, event.stream, this.ports);
    } else if (event) this.presentSilence(now).noteFailedTry(event.errors);
    return isSounding;
  }

  private followDirect(direct: DirectPlay, reading: OutputReading, now: number): boolean {
    const progress = direct.advance(reading, now);
    if (progress.kind === 'over') this.leaveDirect(direct, progress.cause, progress.end);
    return progress.kind === 'sounding';
  }

  private leaveDirect(direct: DirectPlay, cause: string, end: DirectEnd): void {
    logEvent(`Direct play ended: ${cause}`);
    direct.close();
    this.feed.noteDirectEnd(direct.stream, cause, end);
    this.route = this.throughFeed();
  }

  private throughFeed(): typeof this.route {
    this.ports.output.wait();
    return this.hasSinkFailed ? 'finding-direct' : new Playout(this.feed, this.ports);
  }

  private presentSilence(now: number): Silence {
    const tryAgain = (): void => this.feed.tryAgain();
    return (this.silence ??= new Silence(this.hasSounded, { ...this.ports, tryAgain }, now));
  }

  private endSilence(): void {
    this.silence?.end();
    this.silence = undefined;
  }
}
