import type { StationAddress } from '../station-access';
import type { AddressChoice } from './address-choice';
import type { Connection } from './connection';

/** A heavier address has proved itself by a burst, or by keeping up for this long without one. */
const PROOF = { aheadSeconds: 1.5, ms: 8000 };
const FALLEN_BEHIND_SECONDS = 0.7;
/** A buffer this deep can wait for a slow spell to pass. */
const DEEP_SECONDS = 10;

/** Tries a better bitrate beside a working connection: lighter on a slow link, heavier after it. */
export class BitrateShift {
  private trial?: Connection;

  constructor(
    private readonly choice: AddressChoice,
    private readonly connect: (address: StationAddress) => Connection,
  ) {}

  /** Gives the connection to move to, once there is one. */
  advance(current: Connection, bufferSeconds: number, now: number): Connection | undefined {
    const from = current.lead.address;
    const { trial } = this;
    if (!trial) {
      const speed = bufferSeconds < DEEP_SECONDS ? current.pace?.slowSpeed : undefined;
      if (speed !== undefined) this.choice.noteThroughput(speed * from.kbps, now);
      const better = this.choice.betterThan(from, now);
      if (better && now - current.openedAt >= 1000) this.trial = this.connect(better);
      return undefined;
    }

    const isTimeUp = now - trial.openedAt >= PROOF.ms;
    const ahead = trial.pace?.ahead ?? (isTimeUp ? -Infinity : undefined);
    if (trial.ending || trial.isFile || (ahead ?? 0) < -FALLEN_BEHIND_SECONDS) {
      return void this.abandon(now);
    }
    const isLighter = trial.lead.address.kbps < from.kbps;
    if (ahead === undefined || !(isLighter || isTimeUp || ahead >= PROOF.aheadSeconds))
      return undefined;
    this.trial = undefined;
    return trial;
  }

  abandon(now: number): void {
    if (!this.trial) return;
    this.trial.close();
    this.choice.rest(this.trial.lead.address, now);
    this.trial = undefined;
  }
}
