import { MovingSum } from '../../dsp/MovingSum';
import type { SampleHistory } from '../../dsp/SampleHistory';

const { max } = Math;

/** Far below the noise of 16-bit audio, and far above the rounding error of a moving sum. */
export const MIN_MAGNITUDE = 1e-6;

/** The mean magnitude of a tone while it is the stronger of the two. */
class ToneLevel {
  private readonly weightedSum: MovingSum;
  private readonly weightSum: MovingSum;

  constructor(windowLength: number) {
    this.weightedSum = new MovingSum(windowLength);
    this.weightSum = new MovingSum(windowLength);
  }

  /** Returns the new level. */
  addMagnitude(magnitude: number, otherMagnitude: number): number {
    const weight = max(0, magnitude - otherMagnitude);
    const weightSum = this.weightSum.addValue(weight) + MIN_MAGNITUDE;
    return this.weightedSum.addValue(weight * magnitude) / weightSum;
  }
}

/**
 * Automatic threshold correction: weights each tone by its level in a window around the bit, so that
 * the copy continues on one tone while the other has faded.
 */
export class ThresholdCorrector {
  private readonly markLevel: ToneLevel;
  private readonly spaceLevel: ToneLevel;
  private nextIndex = 0;

  constructor(
    private readonly marks: SampleHistory,
    private readonly spaces: SampleHistory,
    private readonly halfWindowLength: number,
  ) {
    this.markLevel = new ToneLevel(2 * halfWindowLength);
    this.spaceLevel = new ToneLevel(2 * halfWindowLength);
  }

  /** Reports one soft bit for each new pair of magnitudes: about 1 for mark and -1 for space. */
  readSoftBits(onSoftBit: (softBit: number) => void): void {
    const { marks, spaces } = this;
    for (; this.nextIndex <= marks.lastIndex; this.nextIndex++) {
      const newestMark = marks.getValue(this.nextIndex);
      const newestSpace = spaces.getValue(this.nextIndex);
      const markLevel = this.markLevel.addMagnitude(newestMark, newestSpace);
      const spaceLevel = this.spaceLevel.addMagnitude(newestSpace, newestMark);
      const index = this.nextIndex - this.halfWindowLength;
      if (index < 0) continue;
      const markScore = markLevel * (2 * marks.getValue(index) - markLevel);
      const spaceScore = spaceLevel * (2 * spaces.getValue(index) - spaceLevel);
      const power = markLevel * markLevel + spaceLevel * spaceLevel + MIN_MAGNITUDE * MIN_MAGNITUDE;
      onSoftBit((markScore - spaceScore) / power);
    }
  }
}
