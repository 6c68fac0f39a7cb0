import { createHash } from 'node:crypto';

/** Chance that is the same on every run. */
export class Dice {
  private bytes = Buffer.alloc(0);
  private blocks = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to 1. */
  roll(): number {
    if (this.bytes.length === 0) {
      const hash = createHash('shake128', { outputLength: 4096 });
      this.bytes = hash.update(`${this.seed} ${this.blocks++}`).digest();
    }
    const value = this.bytes.readUInt32LE() / 2 ** 32;
    this.bytes = this.bytes.subarray(4);
    return value;
  }

  chance(probability: number): boolean {
    return this.roll() < probability;
  }

  between(least: number, most: number): number {
    return least + Math.floor(this.roll() * (most - least + 1));
  }

  pick<T>(items: ArrayLike<T>): T {
    return items[this.between(0, items.length - 1)]!;
  }
}
