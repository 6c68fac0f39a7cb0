import type { Connection } from './connection';
import type { Pace } from './pace';
import type { Tape } from './tape';

/** A connection that has taken over the tape: its frames and titles go on to it. */
export class Supply {
  readonly pace: Pace;
  isOpen = true;
  /** It is probably dead, or is still using the network that the phone has left. */
  isOnOldNetwork = false;
  /** Where on the tape the connection's own audio begins. */
  private readonly origin: number;
  /** Before a seam the tape holds other audio, with other titles. */
  private readonly seamAt: number;

  constructor(
    readonly connection: Connection,
    private readonly tape: Tape,
    { skipped, isExact }: { skipped: number; isExact: boolean },
  ) {
    this.pace = connection.pace!;
    const old = connection.frames.splice(0, skipped);
    this.origin = old.reduce((at, { seconds }) => at - seconds, tape.end);
    this.seamAt = isExact ? -Infinity : tape.end;
    if (!isExact || !connection.offersTitles) tape.noteTitle(tape.end, null);
  }

  draw(): void {
    const { frames, titles } = this.connection;
    this.tape.append(frames.splice(0));
    for (const { at, track } of titles.splice(0)) {
      this.tape.noteTitle(Math.max(this.seamAt, this.origin + at), track);
    }
  }

  close(): void {
    this.isOpen = false;
    this.connection.close();
  }
}
