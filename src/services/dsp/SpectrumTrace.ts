const { floor, max } = Math;

const RISE_SMOOTHING = 0.6;
const FALL_SMOOTHING = 0.2;

/** A smoothed spectrum line. It keeps the higher of each two columns, which halves the drawing. */
export class SpectrumTrace {
  readonly levels: Float32Array;

  constructor(columnCount: number) {
    this.levels = new Float32Array(floor(columnCount / 2));
  }

  addRow(row: Uint8Array): void {
    const { levels } = this;
    for (let index = 0; index < levels.length; index++) {
      const difference = max(row[2 * index], row[2 * index + 1]) - levels[index];
      levels[index] += difference * (difference > 0 ? RISE_SMOOTHING : FALL_SMOOTHING);
    }
  }
}
