const { cos, PI } = Math;

/** A finite impulse response filter with real, symmetric taps, for complex samples. */
export class ComplexFir {
  /** The result of the latest computeOutput. */
  real = 0;
  imaginary = 0;
  // Each sample is stored twice, so that the latest taps.length samples are always contiguous.
  private readonly realHistory: Float32Array;
  private readonly imaginaryHistory: Float32Array;
  private readonly taps: Float32Array;
  private oldestIndex = 0;

  /** getTap receives positions between -1 and 1. The taps are scaled to unit gain at 0 Hz. */
  constructor(tapCount: number, getTap: (position: number) => number) {
    const taps = Float32Array.from({ length: tapCount }, (_, index) =>
      getTap((2 * index + 1) / tapCount - 1),
    );
    const gain = taps.reduce((sum, tap) => sum + tap);
    this.taps = taps.map((tap) => tap / gain);
    this.realHistory = new Float32Array(2 * tapCount);
    this.imaginaryHistory = new Float32Array(2 * tapCount);
  }

  addSample(real: number, imaginary: number): void {
    const { realHistory, imaginaryHistory, oldestIndex } = this;
    const tapCount = this.taps.length;
    realHistory[oldestIndex] = realHistory[oldestIndex + tapCount] = real;
    imaginaryHistory[oldestIndex] = imaginaryHistory[oldestIndex + tapCount] = imaginary;
    this.oldestIndex = oldestIndex + 1 === tapCount ? 0 : oldestIndex + 1;
  }

  computeOutput(): void {
    const { taps, realHistory, imaginaryHistory, oldestIndex } = this;
    const tapCount = taps.length;
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < tapCount; index++) {
      const tap = taps[index];
      real += tap * realHistory[oldestIndex + index];
      imaginary += tap * imaginaryHistory[oldestIndex + index];
    }
    this.real = real;
    this.imaginary = imaginary;
  }
}

/** Returns the Hann window at a position between -1 and 1. */
export function getHannWeight(position: number): number {
  return (1 + cos(PI * position)) / 2;
}
