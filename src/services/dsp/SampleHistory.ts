/** The latest values of a stream, addressed by their index in the whole stream. */
export class SampleHistory {
  /** The index of the latest value. */
  lastIndex = -1;
  private readonly values: Float64Array;
  private readonly indexMask: number;

  constructor(minimumCapacity: number) {
    this.values = new Float64Array(2 ** Math.ceil(Math.log2(minimumCapacity)));
    this.indexMask = this.values.length - 1;
  }

  addValue(value: number): void {
    this.values[++this.lastIndex & this.indexMask] = value;
  }

  /** Values before the start of the stream are 0. */
  getValue(index: number): number {
    return this.values[index & this.indexMask];
  }

  /** A delay of 0 gives the latest value. */
  getDelayedValue(delay: number): number {
    return this.values[(this.lastIndex - delay) & this.indexMask];
  }
}
