/** Counts a station's failures in a row. Each address gets a try before any wait begins. */
export class BackOff {
  private failures = 0;

  constructor(
    private readonly addressCount: number,
    private readonly maxFactor: number,
  ) {}

  get isBackingOff(): boolean {
    return this.failures >= this.addressCount;
  }

  succeed(): void {
    this.failures = 0;
  }

  /** How many periods to wait: 0 while addresses remain, then 1, 2, 4 and so on. */
  fail(): number {
    const rounds = ++this.failures / this.addressCount;
    return Number.isInteger(rounds) ? Math.min(2 ** (rounds - 1), this.maxFactor) : 0;
  }
}
