import { joinBytes } from '@greek-radio/domain/stream/join-bytes';
import { describeError, logEvent } from '@/core/platform/event-log';
import { SILENT_MS, type OutputReading, type RadioOutput } from '../player/radio-output';
import type { Feed } from './feed';
import { CUSHION_SECONDS, MAX_BEHIND_SECONDS } from './limits';
import type { Sink, Sinks } from './sink';

/**
 * How far ahead of the sound the player is fed. The rest waits on the tape, so that in a tunnel
 * Android's player, which gives up on a socket after 10 s, goes on receiving.
 */
const LEAD_SECONDS = 8;
/** On a link that can't keep up, a few long gaps are better than many short ones. */
const SLOW_CUSHION_SECONDS = 6;
/** A player with this much audio that stays still for this long is stuck. */
const STUCK = { seconds: 3, ms: 4000 };
/** A frame that a decoder refuses is somewhere just ahead of the sound. */
const SKIPPED_AFTER_ERROR_SECONDS = 1;
const MAX_SOUNDLESS_SINKS = 2;
/** A player that has run dry can still hold this much. */
const DREGS_SECONDS = 1;

/** One sink, and what it has been given of the tape. */
interface Run {
  sink: Sink;
  from?: number;
  to: number;
  signature?: number;
  /** When the player got it. */
  loadedAt?: number;
  hasSounded: boolean;
  isFinished: boolean;
  error?: string;
}

/** Plays the feed's tape through a sink, and knows which place on it is being heard. */
export class Playout {
  heardTo = 0;
  /** Why sinks give no sound. It ends the playout. */
  failure?: string;
  private run?: Run;
  private movedAt = -Infinity;
  private owedSince?: number;
  private isRefilling = true;
  private soundlessSinks = 0;

  constructor(
    private readonly feed: Feed,
    private readonly ports: { output: RadioOutput; sinks: Sinks; now(): number; onNews(): void },
  ) {}

  /** Says whether there is sound. */
  advance(reading: OutputReading, now: number): boolean {
    if (this.run) this.follow(this.run, reading, now);
    const { tape, endsWithFile, connection } = this.feed;
    if (tape.end - this.heardTo > MAX_BEHIND_SECONDS && !endsWithFile) {
      this.restartAt(tape.end - MAX_BEHIND_SECONDS / 2);
    }
    const cushion = connection?.pace?.slowSpeed ? SLOW_CUSHION_SECONDS : CUSHION_SECONDS;
    this.isRefilling &&= tape.end - this.heardTo < cushion;
    if (!this.failure) this.run ??= this.open();
    if (this.run && !this.isRefilling) this.fill(this.run);
    return now - this.movedAt < SILENT_MS;
  }

  /** Drops what has not been heard. The output is left to the caller. */
  close(): void {
    this.run?.sink.close();
    this.run = undefined;
    this.heardTo = this.feed.tape.end;
    this.isRefilling = true;
  }

  private follow(run: Run, reading: OutputReading, now: number): void {
    if (run.loadedAt !== undefined && run.from !== undefined) {
      const heardTo = Math.min(run.to, run.from + run.sink.secondsPlayed(reading.position));
      if (heardTo > Math.max(run.from, this.heardTo)) {
        this.heardTo = heardTo;
        this.movedAt = now;
        this.owedSince = undefined;
        this.soundlessSinks = 0;
        run.hasSounded = true;
      }
      const isStill = now - Math.max(this.movedAt, run.loadedAt) >= SILENT_MS;
      const isDry = isStill && run.to - this.heardTo < DREGS_SECONDS;
      if (run.isFinished && (isDry || reading.condition === 'ended' || heardTo === run.to)) {
        return this.restartAt(run.to);
      }
      this.isRefilling ||= isDry;
      if (reading.condition === 'ended') run.error ??= 'The player came to an end';
      if (reading.condition === 'failed') run.error ??= reading.cause;
    }

    const isOwed = !this.isRefilling && this.feed.tape.end - this.heardTo >= STUCK.seconds;
    this.owedSince = isOwed ? (this.owedSince ?? now) : undefined;
    if (now - (this.owedSince ?? now) >= STUCK.ms) {
      this.owedSince = undefined;
      this.replace('The player has audio and makes no sound', run.hasSounded, 0);
    } else if (run.error) {
      const mayWork = run.hasSounded || ++this.soundlessSinks < MAX_SOUNDLESS_SINKS;
      this.replace(run.error, mayWork, SKIPPED_AFTER_ERROR_SECONDS);
    }
  }

  private replace(cause: string, mayWork: boolean, skippedSeconds: number): void {
    if (mayWork) logEvent(`Starting the player again: ${cause}`);
    else this.failure = cause;
    this.restartAt(Math.min(this.feed.tape.end, this.heardTo + skippedSeconds));
    this.isRefilling = true;
  }

  private restartAt(place: number): void {
    this.ports.output.wait();
    this.run?.sink.close();
    this.run = undefined;
    this.heardTo = place;
  }

  private open(): Run | undefined {
    const { output, sinks, now, onNews } = this.ports;
    try {
      const sink = sinks.open({
        onReady(uri) {
          run.loadedAt = now();
          output.connect({ uri });
        },
        onError(error) {
          run.error ??= describeError(error);
          onNews();
        },
      });
      const run: Run = { sink, to: this.heardTo, hasSounded: false, isFinished: false };
      return run;
    } catch (error) {
      this.failure = describeError(error);
      return undefined;
    }
  }

  private fill(run: Run): void {
    const frames = this.feed.tape.between(run.to, this.heardTo + LEAD_SECONDS);
    const [first] = frames;
    if (!first || run.isFinished) return;
    const { codec, signature } = first;
    if ((run.signature ??= signature) !== signature && run.sink.finish) {
      run.isFinished = true;
      return run.sink.finish();
    }
    const nextFormat = frames.findIndex((frame) => frame.signature !== signature);
    const alike = nextFormat < 0 ? frames : frames.slice(0, nextFormat);
    const last = alike.at(-1)!;
    run.from ??= first.at;
    run.to = last.at + last.seconds;
    const bytes = joinBytes(alike.map((frame) => frame.bytes));
    run.sink.write({ bytes, codec, signature, seconds: run.to - first.at });
    if (nextFormat >= 0) this.fill(run);
  }
}
