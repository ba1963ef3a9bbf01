/** The sum of the latest values of a stream: a boxcar filter. */
export class MovingSum {
  private readonly values: Float64Array;
  private oldestIndex = 0;
  private sum = 0;

  constructor(private readonly length: number) {
    this.values = new Float64Array(length);
  }

  /** Returns the new sum. */
  addValue(value: number): number {
    const { values, oldestIndex } = this;
    this.sum += value - values[oldestIndex];
    values[oldestIndex] = value;
    this.oldestIndex = oldestIndex + 1 === this.length ? 0 : oldestIndex + 1;
    return this.sum;
  }
}
