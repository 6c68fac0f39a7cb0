import type { Station } from '@greek-radio/domain/models/station';
import { Lead } from '@greek-radio/domain/stream/address-walk';
import { StreamError } from '@greek-radio/domain/stream/stream-error';
import { logEvent, logFailure } from '@/core/platform/event-log';
import type { DirectEnd, DirectStream, StationAccess, StationAddress } from '../station-access';
import { AddressChoice, type Quality } from './address-choice';
import { BitrateShift } from './bitrate-shift';
import { Connection, type ConnectionPorts } from './connection';
import { Dialler } from './dialler';
import { judgeHandover } from './handover';
import { KnownFiles } from './known-files';
import { MAX_BEHIND_SECONDS } from './limits';
import { Supply } from './supply';
import { Tape } from './tape';

const MAX_CONNECTIONS = 3;
const SPACING = { atFirstMs: 1000, afterMs: 30_000, laterMs: 3000 };
/** A new connection has failed when it is silent this long, or has brought nothing new by then. */
const PATIENCE = { silentMs: 10_000, fruitlessMs: 30_000 };
/** Longer than any burst, so that a new connection's old audio is recognised. */
const REMEMBERED_SECONDS = 90;

export interface FeedPorts extends ConnectionPorts {
  access: Pick<StationAccess, 'addresses' | 'playerReadsMore'>;
  wantedQuality(): Quality;
}

export type FeedEvent =
  | { kind: 'try-failed'; errors: StreamError[] }
  /** The feed can't carry the station. It rests until `noteDirectEnd`. */
  | { kind: 'play-directly'; stream: DirectStream };

/**
 * Keeps a station's tape growing, by replacing connections as they fail. It has no timer: every
 * deadline is a clock time that `advance` checks.
 */
export class Feed {
  readonly tape = new Tape();
  /** New audio is arriving, or has arrived and is held in reserve. */
  isFlowing = false;
  /** The connection that brought the end of the tape, open or not. */
  private supply?: Supply;
  /** What only a player might play, kept until the rest of the try has failed. */
  private lastResorts: DirectStream[] = [];
  private failedTry?: StreamError[];
  private audioAt: number;
  private readonly choice: AddressChoice;
  private readonly dialler: Dialler;
  private readonly shift: BitrateShift;
  private readonly files = new KnownFiles();

  constructor(
    station: Station,
    private readonly ports: FeedPorts,
  ) {
    const connect = (lead: Lead<StationAddress>): Connection =>
      new Connection(station, lead, ports);
    this.audioAt = ports.now();
    this.choice = new AddressChoice(ports.access.addresses(station), ports.wantedQuality);
    this.dialler = new Dialler(() => this.choice.ordered(ports.now()), connect);
    this.shift = new BitrateShift(this.choice, (address) =>
      connect(new Lead(address, address.url)),
    );
    this.dialler.beginTry();
  }

  /** Open, though perhaps quiet. */
  get connection(): Connection | undefined {
    return this.supply?.isOpen ? this.supply.connection : undefined;
  }

  get endsWithFile(): boolean {
    return Boolean(this.supply?.connection.isFile);
  }

  /** A feed that has had audio always persists. Otherwise a failed try waits for `tryAgain`. */
  advance(heardTo: number, persists: boolean): FeedEvent | undefined {
    const now = this.ports.now();
    this.tape.forgetBefore(heardTo - REMEMBERED_SECONDS);
    const direct = this.drawOnSupply(heardTo, now) ?? this.reviewNewcomers(heardTo, now);
    if (direct) return this.rest(direct);

    const errors = this.failedTry;
    if (errors) {
      const stream = this.tape.end - heardTo < 1 ? this.lastResorts.shift() : undefined;
      if (stream) return this.rest(stream);
      this.failedTry = undefined;
      this.lastResorts = [];
      if (this.supply) this.supply.isOnOldNetwork &&= this.supply.pace.isQuiet(now);
      return { kind: 'try-failed', errors };
    }
    if (!this.isFlowing || (this.supply?.isOnOldNetwork && this.dialler.open.length === 0)) {
      this.dial(persists || this.supply !== undefined, now);
    }
    return undefined;
  }

  tryAgain(): void {
    if (!this.supply) this.dialler.beginTry();
  }

  /** Gives up the present connection's address to a player. */
  handOver(): FeedEvent | undefined {
    return this.supply && this.rest(this.supply.connection.asDirect('frames'));
  }

  /** A stream that gave sound starts a new try. One that gave none is one more failure in this one. */
  noteDirectEnd(stream: DirectStream, cause: string, end: DirectEnd): void {
    if (end === 'silent') {
      this.failedTry ??= this.dialler.noteFailure(new StreamError('no-audio', cause));
      return;
    }
    if (end === 'finished' && stream.isFile) this.files.notePlayed(stream.url);
    this.audioAt = this.ports.now();
    this.endTry();
    this.tryAgain();
  }

  noteNewNetwork(): void {
    this.noteNewQuality();
    this.endTry();
    this.dialler.noteNewNetwork();
    if (this.supply) this.supply.isOnOldNetwork = true;
    this.tryAgain();
  }

  noteNewQuality(): void {
    this.shift.abandon(this.ports.now());
    this.choice.forget();
  }

  hasBetterThan(address: StationAddress): boolean {
    return this.choice.betterThan(address, this.ports.now()) !== undefined;
  }

  close(): void {
    this.supply?.close();
    this.shift.abandon(this.ports.now());
    this.endTry();
  }

  private drawOnSupply(heardTo: number, now: number): DirectStream | undefined {
    const { supply } = this;
    this.isFlowing = false;
    if (!supply?.isOpen) return undefined;
    const { connection, pace } = supply;
    const { ending } = connection;
    if (ending && ending.kind !== 'failed') this.files.noteEnd(connection);
    if (ending?.kind === 'uncarried' && connection.isFile) return ending.stream;
    supply.draw();
    this.audioAt = pace.arrivedAt;

    if (ending) logFailure('The connection', causeOf(connection));
    if (ending || now - pace.arrivedAt > MAX_BEHIND_SECONDS * 1000) supply.close();
    this.isFlowing = supply.isOpen && !pace.isQuiet(now);
    if (!this.isFlowing) this.shift.abandon(now);
    if (!this.isFlowing || supply.isOnOldNetwork) return undefined;

    this.endTry();
    const better = this.shift.advance(connection, this.tape.end - heardTo, now);
    if (!better) return undefined;
    // On a slow link the new connection needs all of it to get through its burst.
    supply.close();
    this.dialler.adopt(better);
    return undefined;
  }

  private reviewNewcomers(heardTo: number, now: number): DirectStream | undefined {
    const { supply, tape, files } = this;
    for (const newcomer of this.dialler.open) {
      const { ending, openedAt, activeAt = openedAt } = newcomer;
      if (files.has(newcomer)) {
        this.fail(
          newcomer,
          new StreamError('no-audio', 'The address gives a file, not a broadcast'),
        );
        continue;
      }
      if (ending?.kind === 'uncarried') {
        if (!supply) return ending.stream;
        this.lastResorts.push(ending.stream);
        this.fail(newcomer, causeOf(newcomer));
        continue;
      }

      const handover = judgeHandover(newcomer, {
        tape,
        old: supply?.pace,
        oldMayWake: Boolean(supply?.isOpen && !supply.isOnOldNetwork),
        mayBeFileAgain: files.mayHave(newcomer),
        bufferSeconds: tape.end - heardTo,
        now,
      });
      if (handover.kind === 'now') {
        const { listedUrl, kbps } = newcomer.lead.address;
        const join = handover.isExact ? ', spliced exactly' : supply ? ', with a seam' : '';
        logEvent(`Audio from ${listedUrl} at ${kbps} kbps${join}`);
        supply?.close();
        this.supply = new Supply(newcomer, tape, handover);
        this.choice.noteWorking(newcomer.lead.address, now);
        this.endTry(newcomer);
        return this.drawOnSupply(heardTo, now);
      }
      if (handover.kind === 'in-reserve') this.isFlowing = true;
      else if (
        ending ||
        now - activeAt >= PATIENCE.silentMs ||
        now - openedAt >= PATIENCE.fruitlessMs
      ) {
        this.fail(newcomer, causeOf(newcomer));
      }
    }
    return undefined;
  }

  private fail(connection: Connection, error: StreamError): void {
    const { ending, lead } = connection;
    logFailure(`Reading ${lead.address.listedUrl}`, error);
    if (ending?.kind === 'closed') this.files.noteEnd(connection);
    const wasRejected = ending?.kind === 'failed' && error.reason === 'unreachable';
    if (wasRejected && this.tape.end === 0 && this.ports.access.playerReadsMore()) {
      this.lastResorts.push(connection.asDirect('unread'));
    }
    this.dialler.drop(connection);
    this.failedTry = this.dialler.noteFailure(error, !ending) ?? this.failedTry;
  }

  private dial(persists: boolean, now: number): void {
    const spacingMs = now - this.audioAt < SPACING.afterMs ? SPACING.atFirstMs : SPACING.laterMs;
    const lead = this.supply?.connection.lead;
    // Another network may call for another quality.
    const isOutdone = lead && this.supply?.isOnOldNetwork && this.hasBetterThan(lead.address);
    this.dialler.dial(
      {
        room: MAX_CONNECTIONS - Number(this.connection !== undefined),
        spacingMs: persists ? spacingMs : undefined,
        proven: isOutdone ? undefined : lead,
      },
      now,
    );
  }

  private endTry(winner?: Connection): void {
    this.dialler.hangUp(winner);
    this.failedTry = undefined;
    this.lastResorts = [];
  }

  /** Closes every connection, but keeps the try's place. */
  private rest(stream: DirectStream): FeedEvent {
    this.supply?.close();
    this.supply = undefined;
    this.isFlowing = false;
    this.shift.abandon(this.ports.now());
    for (const connection of this.dialler.open) this.dialler.drop(connection);
    return { kind: 'play-directly', stream };
  }
}

function causeOf({ ending, activeAt }: Connection): StreamError {
  if (ending?.kind === 'failed') return ending.error;
  if (ending?.kind === 'closed')
    return new StreamError('no-audio', 'The station closed the connection');
  if (ending) return new StreamError('no-audio', 'The stream is neither MP3 nor AAC');
  if (activeAt === undefined)
    return new StreamError('unreachable', 'The station did not answer in time');
  return new StreamError('no-audio', 'The station sends no new audio');
}
