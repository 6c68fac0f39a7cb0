const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** The spec's retries, and nothing else. */
export class RetryLadder {
  /** Which retry is awaited or under way, from 1. */
  retry = 0;
  /** The last retry has failed. */
  isSpent = false;
  private dueAt?: number;

  /** Says whether it counted: a failure while a retry is awaited doesn't. */
  noteFailure(now: number): boolean {
    if (this.dueAt !== undefined || this.isSpent) return false;
    const delay = RETRY_DELAYS_MS[this.retry];
    if (delay === undefined) return (this.isSpent = true);
    this.retry += 1;
    this.dueAt = now + delay;
    return true;
  }

  /** True once for each retry, when its time has come. */
  takeDueRetry(now: number): boolean {
    if (now < (this.dueAt ?? Infinity)) return false;
    this.dueAt = undefined;
    return true;
  }
}
