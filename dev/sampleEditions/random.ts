import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source of choices. Equal seeds give equal sequences. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Without a jump, the first values of nearby seeds are correlated.
    this.generator.jump();
  }

  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  nextFloat(): number {
    return uniformFloat32(this.generator);
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFloat() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  pickValue<T>(values: readonly T[]): T {
    return getCyclicValue(values, this.nextInteger(0, values.length - 1));
  }

  /** Favors early values, as word frequencies do. */
  pickSkewedValue<T>(values: readonly T[]): T {
    const index = Math.floor(this.nextFloat() ** 1.6 * values.length);
    return getCyclicValue(values, index);
  }
}

/** Returns the value at `index`, which wraps around. */
export function getCyclicValue<T>(values: readonly T[], index: number): T {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new RangeError('values must not be empty');
  }
  return value;
}
