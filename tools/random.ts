import { randomLcg } from 'd3-random';
import { shuffler } from 'd3-array';

/** Chance that comes out the same for the same seed. */
export class Random {
  readonly next: () => number;

  constructor(seed: number) {
    this.next = randomLcg(seed);
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(options: readonly T[]): T {
    return options[this.between(0, options.length - 1)] as T;
  }

  some<T>(options: readonly T[], count: number): T[] {
    return shuffler(this.next)([...options]).slice(0, count);
  }
}
