import type { Random } from '../../src/services/platform/system';

const { cos, floor, imul, log, PI, sqrt } = Math;

/** Maps two integers to a repeatable number from 0 up to 1. */
export function hashToFraction(seed: number, index: number): number {
  let hash = imul(seed ^ 0x5bd1e995, 0x9e3779b1) ^ imul(index, 0x85ebca77);
  hash = imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export class SeededRandom implements Random {
  private index = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but excluding, 1. */
  getFraction(): number {
    return hashToFraction(this.seed, this.index++);
  }

  getExponential(mean: number): number {
    return -mean * log(1 - this.getFraction());
  }

  /** Zero mean and unit variance. */
  getGaussian(): number {
    return sqrt(this.getExponential(2)) * cos(2 * PI * this.getFraction());
  }

  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => floor(this.getFraction() * 256));
  }
}
