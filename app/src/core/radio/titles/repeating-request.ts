const DEADLINE_MS = 15_000;

/** One request at a time, repeated and timed out by ticks, since timers stop with the screen. */
export class RepeatingRequest {
  private startedAt = -Infinity;
  private running?: AbortController;

  /** Starts `request` if the last one is over and began at least `intervalMs` ago. */
  runIfDue(now: number, intervalMs: number, request: (signal: AbortSignal) => Promise<void>): void {
    const age = now - this.startedAt;
    if (this.running && age >= DEADLINE_MS) this.cancel();
    if (this.running || age < intervalMs) return;

    const controller = new AbortController();
    this.running = controller;
    this.startedAt = now;
    void request(controller.signal)
      // A failed read keeps the last title.
      .catch(() => undefined)
      .then(() => {
        if (this.running === controller) this.running = undefined;
      });
  }

  cancel(): void {
    this.running?.abort();
    this.running = undefined;
  }

  /** Cancels, and makes the next one due at once. */
  reset(): void {
    this.cancel();
    this.startedAt = -Infinity;
  }

  get isRunning(): boolean {
    return this.running !== undefined;
  }
}
