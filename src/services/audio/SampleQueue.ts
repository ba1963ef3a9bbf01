/** A first-in, first-out queue of samples. When it is full, the oldest samples are dropped. */
export class SampleQueue {
  length = 0;
  private readonly buffer: Float32Array;

  constructor(capacity: number) {
    this.buffer = new Float32Array(capacity);
  }

  write(samples: Float32Array): void {
    const newest = samples.subarray(Math.max(0, samples.length - this.buffer.length));
    this.discard(Math.max(0, this.length + newest.length - this.buffer.length));
    this.buffer.set(newest, this.length);
    this.length += newest.length;
  }

  /** Moves the oldest samples to the start of output, and returns their count. */
  read(output: Float32Array): number {
    const sampleCount = Math.min(this.length, output.length);
    output.set(this.buffer.subarray(0, sampleCount));
    this.discard(sampleCount);
    return sampleCount;
  }

  private discard(sampleCount: number): void {
    this.buffer.copyWithin(0, sampleCount, this.length);
    this.length -= sampleCount;
  }
}
