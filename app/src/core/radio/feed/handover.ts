import type { Connection } from './connection';
import { CUSHION_SECONDS, MAX_BEHIND_SECONDS } from './limits';
import type { Pace } from './pace';
import { countKnown, countOlderThan, countOverlap } from './splice';
import type { Tape } from './tape';

/** With less than this left to play, any audio is better than waiting for the right audio. */
const LOW_SECONDS = 0.8;
/** The silence that an old connection's backlog is worth. */
const WAIT_FOR_OLD_MS = 5000;

interface Situation {
  tape: Tape;
  /** The connection that brought the end of the tape. */
  old?: Pace;
  /** It is still open, on the network that it was opened on. */
  oldMayWake: boolean;
  /** The newcomer began just as one that has ended did. */
  mayBeFileAgain: boolean;
  bufferSeconds: number;
  now: number;
}

export type Handover =
  /** It has brought nothing new so far. */
  | { kind: 'behind' }
  /** It has new audio, but waiting may give a better join. */
  | { kind: 'in-reserve' }
  | { kind: 'now'; skipped: number; isExact: boolean };

/** Whether a new connection takes over the tape now, and from which of its frames. */
export function judgeHandover(newcomer: Connection, situation: Situation): Handover {
  const { tape, old, oldMayWake, mayBeFileAgain, bufferSeconds, now } = situation;
  const { frames, pace, ending } = newcomer;
  if (!pace) return { kind: 'behind' };
  if (!old) return { kind: 'now', skipped: 0, isExact: false };

  const overlap = countOverlap(tape.frames, frames);
  if (overlap !== undefined) {
    // One that still flows on the old network would bring every frame first.
    const isOldInTheWay = !oldMayWake && !old.isQuiet(now) && !ending;
    const takesOver = overlap < frames.length || isOldInTheWay;
    return takesOver ? { kind: 'now', skipped: overlap, isExact: true } : { kind: 'behind' };
  }

  const isLow = bufferSeconds < LOW_SECONDS;
  const isAwaited = oldMayWake && isWorthWaiting(old, pace, bufferSeconds, now);
  if (!ending && (isAwaited || !(isLow || pace.isBurstOver(now)))) return { kind: 'in-reserve' };

  let known = countKnown(tape.frames, frames);
  if (known === frames.length) {
    // Past what the clock allows for a burst, the station itself is playing something again.
    const burstLeft = old.ahead - (newcomer.openedAt - old.arrivedAt) / 1000 - pace.seconds;
    const isPlayedAgain = isLow && burstLeft <= -1 && pace.isBurstOver(now);
    if (mayBeFileAgain || !isPlayedAgain) return { kind: 'behind' };
    known = 0;
  }
  // Another encoding shares no frame with the tape, so the clock says how much of it is new.
  // On a slow link its burst can outlast the buffer, and then all that has come is old.
  const isStillBehind = old.slowSpeed !== undefined && !pace.isBurstOver(now);
  const missedSeconds = isStillBehind ? 0 : old.secondsBehind(now);
  const keptSeconds = Math.max(missedSeconds, CUSHION_SECONDS - bufferSeconds);
  const skipped = Math.max(known, countOlderThan(keptSeconds, frames));
  return { kind: 'now', skipped, isExact: false };
}

/**
 * A connection that survived a gap wakes at TCP's next retransmission, which is within as long
 * again. It then brings all that was missed, and the deeper buffer hides the next gap.
 */
function isWorthWaiting(old: Pace, newcomer: Pace, bufferSeconds: number, now: number): boolean {
  const gapMs = newcomer.startedAt - old.arrivedAt;
  const waitedMs = now - newcomer.startedAt;
  if (2 * gapMs > MAX_BEHIND_SECONDS * 1000 || waitedMs > gapMs) return false;
  return bufferSeconds >= LOW_SECONDS || waitedMs < WAIT_FOR_OLD_MS;
}
