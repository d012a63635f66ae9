import { v4 as createUuid } from 'uuid';

const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const UUID_BYTE_COUNT = 16;

/** A Park–Miller generator: equal seeds give equal sequences on every JavaScript engine. */
export class SeededRandom {
  private state: number;

  /** seed: a non-negative integer. */
  constructor(seed: number) {
    this.state = (seed % (MODULUS - 1)) + 1;
  }

  nextFloat(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (this.state / MODULUS);
  }

  /** min and max are inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextFloat(min, max + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  /** Uses the Box–Muller transform. */
  nextGaussian(mean: number, standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.nextFloat()));
    return mean + standardDeviation * radius * Math.cos(this.nextFloat(0, 2 * Math.PI));
  }

  nextElement<T>(elements: readonly T[]): T {
    return elements[this.nextInteger(0, elements.length - 1)];
  }

  nextUuid(): string {
    const bytes = new Uint8Array(UUID_BYTE_COUNT).map(() => this.nextInteger(0, 255));
    return createUuid({ random: bytes });
  }
}
