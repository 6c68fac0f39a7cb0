import { AddressWalk, type Lead } from '@greek-radio/domain/stream/address-walk';
import { HEAD_START_MS } from '@greek-radio/domain/stream/limits';
import type { StreamError } from '@greek-radio/domain/stream/stream-error';
import type { StationAddress } from '../station-access';
import type { Connection } from './connection';

/** A second download would only slow down one that has begun, unless that leads nowhere. */
const RECEIVING = { pauseMs: 1000, forMs: 6000 };

interface Manners {
  /** How many connections may be open. */
  room: number;
  /** The least time between two. With it one try follows another, and without it there is one try. */
  spacingMs?: number;
  /** What worked last, which gets every other turn. */
  proven?: Lead<StationAddress>;
}

/** Opens connections to a station's addresses in turn, and says when a whole try has failed. */
export class Dialler {
  /** Oldest first. */
  open: readonly Connection[] = [];
  private walk?: AddressWalk<StationAddress>;
  private hasTriedAll = false;
  private failures: StreamError[] = [];
  private dialledAt = -Infinity;
  private wasProvenLast = false;

  constructor(
    private readonly addresses: () => StationAddress[],
    private readonly connect: (lead: Lead<StationAddress>) => Connection,
  ) {}

  beginTry(): void {
    this.walk = new AddressWalk(this.addresses());
  }

  dial({ room, spacingMs, proven }: Manners, now: number): void {
    const isBusy = this.open.some(
      ({ openedAt, activeAt = -Infinity }) =>
        now - openedAt < (now - activeAt < RECEIVING.pauseMs ? RECEIVING.forMs : HEAD_START_MS),
    );
    if (isBusy || now - this.dialledAt < (spacingMs ?? 0)) return;
    const lead = spacingMs === undefined ? this.walk?.next() : this.nextInRound(proven);
    if (!lead) return;
    // The oldest is left its time, since on a very slow network only it can succeed.
    if (this.open.length >= room) this.drop(this.open[1]!);
    this.adopt(this.connect(lead));
  }

  adopt(connection: Connection): void {
    this.open = [...this.open, connection];
    this.dialledAt = connection.openedAt;
  }

  drop(connection: Connection): void {
    connection.close();
    this.open = this.open.filter((other) => other !== connection);
  }

  /** Gives the try's failures if this ends it. Where all hang, one that ran out of time does. */
  noteFailure(error: StreamError, isOutOfTime = false): StreamError[] | undefined {
    this.failures.push(error);
    const isAllOver = this.open.length === 0 && !this.walk?.hasNext;
    if (!isAllOver && !(this.hasTriedAll && (isOutOfTime || this.open.length === 0)))
      return undefined;
    this.hasTriedAll = false;
    if (isAllOver) this.walk = undefined;
    return this.failures.splice(0);
  }

  /** Ends the try, and closes every connection but `kept`. */
  hangUp(kept?: Connection): void {
    for (const connection of this.open) if (connection !== kept) connection.close();
    this.open = [];
    this.walk = undefined;
    this.failures = [];
    this.hasTriedAll = this.wasProvenLast = false;
  }

  /** Nothing that was under way can have survived, and the station has yet to hear from here. */
  noteNewNetwork(): void {
    this.hangUp();
    this.dialledAt = -Infinity;
  }

  private nextInRound(proven?: Lead<StationAddress>): Lead<StationAddress> | undefined {
    if (!this.walk?.hasNext) {
      this.hasTriedAll ||= this.walk !== undefined;
      this.walk = new AddressWalk(this.addresses().filter(({ url }) => url !== proven?.url));
    }
    this.wasProvenLast = proven !== undefined && !(this.wasProvenLast && this.walk.hasNext);
    return this.wasProvenLast ? proven?.again() : this.walk.next();
  }
}
