import type { FrequencyRange } from '../common/numbers';

const { abs, floor, max, min, round } = Math;

/** Signals rarely cover more than three quarters of a spectrum. */
const NOISE_PERCENTILE = 0.25;
const NOISE_FLOOR_SMOOTHING = 0.1;
/** The level at which the noise floor is drawn, out of 255. */
const NOISE_LEVEL = 36;

/** The recent rows of a waterfall, as levels from 0 to 255 above an automatic noise floor. */
export class WaterfallHistory {
  /** A ring of rows. Older rows follow the newest. */
  readonly levels: Uint8Array;
  newestRowIndex = 0;

  private readonly histogram = new Uint16Array(256);
  private noiseFloor?: number;
  private range?: FrequencyRange;

  constructor(
    readonly columnCount: number,
    readonly rowCount: number,
  ) {
    this.levels = new Uint8Array(columnCount * rowCount).fill(NOISE_LEVEL);
  }

  /**
   * Adds a spectrum of columnCount amplitudes and returns its row. dynamicRange is the amplitude
   * above the noise floor that gets the highest level.
   */
  addRow(amplitudes: Uint8Array, range: FrequencyRange, dynamicRange: number): Uint8Array {
    this.alignRows(range);
    const noiseFloor = this.updateNoiseFloor(amplitudes);
    const scale = (255 - NOISE_LEVEL) / dynamicRange;
    this.newestRowIndex = (this.newestRowIndex + this.rowCount - 1) % this.rowCount;
    const row = this.getRow(this.newestRowIndex);
    const clampedRow = new Uint8ClampedArray(row.buffer, row.byteOffset, row.length);
    for (let index = 0; index < row.length; index++) {
      clampedRow[index] = NOISE_LEVEL + (amplitudes[index] - noiseFloor) * scale;
    }
    return row;
  }

  private getRow(rowIndex: number): Uint8Array {
    return this.levels.subarray(rowIndex * this.columnCount, (rowIndex + 1) * this.columnCount);
  }

  private updateNoiseFloor(amplitudes: Uint8Array): number {
    const histogram = this.histogram.fill(0);
    for (let index = 0; index < amplitudes.length; index++) histogram[amplitudes[index]]++;
    // A row of digital silence, as during a transmission, says nothing about the noise.
    if (histogram[0] === amplitudes.length) return this.noiseFloor ?? 0;
    let amplitude = 0;
    let remainingCount = floor(amplitudes.length * NOISE_PERCENTILE);
    while (remainingCount > histogram[amplitude]) remainingCount -= histogram[amplitude++];
    this.noiseFloor ??= amplitude;
    this.noiseFloor += NOISE_FLOOR_SMOOTHING * (amplitude - this.noiseFloor);
    return this.noiseFloor;
  }

  /** Shifts the stored rows to range, so that a signal's past stays under it while tuning. */
  private alignRows(range: FrequencyRange): void {
    const spanHz = range.upperHz - range.lowerHz;
    if (!this.range || abs(this.range.upperHz - this.range.lowerHz - spanHz) > 1) {
      this.range = range;
      this.levels.fill(NOISE_LEVEL);
      return;
    }
    const columnWidthHz = spanHz / this.columnCount;
    const shift = round((range.lowerHz - this.range.lowerHz) / columnWidthHz);
    if (shift === 0) return;
    const lowerHz = this.range.lowerHz + shift * columnWidthHz;
    this.range = { lowerHz, upperHz: lowerHz + spanHz };
    for (let rowIndex = 0; rowIndex < this.rowCount; rowIndex++) {
      const row = this.getRow(rowIndex).copyWithin(max(0, -shift), max(0, shift));
      if (shift > 0) row.fill(NOISE_LEVEL, max(0, this.columnCount - shift));
      else row.fill(NOISE_LEVEL, 0, min(this.columnCount, -shift));
    }
  }
}
