export const BYTES_PER_KILOBIT = 125;

/** A download allowance that refills at a steady rate and saves up one second's worth at most. */
export class Allowance {
  private readonly bytesPerSecond: number;
  private balance: number;
  private refilledAt = performance.now();

  constructor(kbps: number) {
    this.bytesPerSecond = kbps * BYTES_PER_KILOBIT;
    this.balance = this.bytesPerSecond;
  }

  get isInCredit(): boolean {
    this.refill();
    return this.balance > 0;
  }

  /** May go into debt, which later work waits out. A negative amount is a refund. */
  spend(bytes: number): void {
    this.refill();
    this.balance -= bytes;
  }

  private refill(): void {
    const now = performance.now();
    const earned = ((now - this.refilledAt) / 1000) * this.bytesPerSecond;
    this.balance = Math.min(this.bytesPerSecond, this.balance + earned);
    this.refilledAt = now;
  }
}
