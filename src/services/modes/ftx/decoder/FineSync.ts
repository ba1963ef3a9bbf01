import type { SignalPosition, SubBands } from './SubBands';
import { SyncSymbols } from './SyncSymbols';

const { cos, max, min, PI, round, sin, sqrt } = Math;

/** How far the frequency is searched to each side, as the phase advance per symbol. */
const MAX_ADVANCE_RADIANS = 2.4;
const ADVANCE_STEP_RADIANS = 0.3;
const ADVANCE_COUNT = 2 * round(MAX_ADVANCE_RADIANS / ADVANCE_STEP_RADIANS) + 1;
// Relative to the correlation of adjacent symbols: the weights of the power, and of the
// correlations of symbols 2 and 3 apart.
const POWER_WEIGHT = 1.2;
const LAG_2_WEIGHT = 0.8;
const LAG_3_WEIGHT = 0.6;

export interface SyncResult {
  position: SignalPosition;
  /** How steadily the phase advances through the sync arrays: near 1 for a clean signal. */
  coherence: number;
}

/** Returns the position, from -0.5 to 0.5, of the top of a parabola through three values. */
function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = 2 * peak - before - after;
  return curvature > 0 ? (after - before) / (2 * curvature) : 0;
}

function getAdvanceRadians(index: number): number {
  return index * ADVANCE_STEP_RADIANS - MAX_ADVANCE_RADIANS;
}

/**
 * Refines a position from the phases of the sync symbols. At the right time and frequency every
 * symbol starts at the same phase, whatever its tone.
 */
export class FineSync {
  private readonly symbols: SyncSymbols;
  /** The cosine and sine of 1, 2 and 3 times each phase advance. */
  private readonly advanceTable = new Float32Array(6 * ADVANCE_COUNT);
  private readonly advanceScores = new Float64Array(ADVANCE_COUNT);
  /** For each shift: the power, then the weighted complex correlations at lags 1, 2 and 3. */
  private readonly correlations: Float32Array[];
  /** For each shift, a score that no phase advance can exceed. */
  private readonly scoreBounds: number[] = [];

  constructor(private readonly subBands: SubBands) {
    this.symbols = new SyncSymbols(subBands);
    this.correlations = Array.from({ length: this.symbols.shiftCount }, () => new Float32Array(7));
    for (let index = 0; index < ADVANCE_COUNT; index++) {
      const radians = getAdvanceRadians(index);
      const row = [1, 2, 3].flatMap((lag) => [cos(lag * radians), sin(lag * radians)]);
      this.advanceTable.set(row, row.length * index);
    }
  }

  /** position.startSample is an integer. */
  refinePosition(position: SignalPosition): SyncResult {
    const { symbols, advanceScores } = this;
    symbols.measureSymbols(position);
    const shift = this.findBestShift();
    const scoreBefore = this.scoreAdvances(max(shift - 1, 0));
    const scoreAfter = this.scoreAdvances(min(shift + 1, symbols.shiftCount - 1));
    const score = this.scoreAdvances(shift);
    const peak = advanceScores.indexOf(score);
    const advanceRadians = getAdvanceRadians(
      peak + interpolatePeak(advanceScores[peak - 1], score, advanceScores[peak + 1]),
    );
    const delay = shift - symbols.maxShift + interpolatePeak(scoreBefore, score, scoreAfter);

    const { syncArrays, toneSpacingHz } = this.subBands.mode;
    const { length } = syncArrays[0].tones;
    const cleanCorrelation =
      (length - 1 + LAG_2_WEIGHT * (length - 2) + LAG_3_WEIGHT * (length - 3)) / length;
    return {
      position: {
        frequencyHz: position.frequencyHz + (toneSpacingHz * advanceRadians) / (2 * PI),
        startSample: position.startSample + delay,
      },
      coherence: (score / this.correlations[shift][0] - POWER_WEIGHT) / cleanCorrelation,
    };
  }

  private findBestShift(): number {
    const { scoreBounds } = this;
    const { shiftCount } = this.symbols;
    for (let shift = 0; shift < shiftCount; shift++) this.correlateSymbols(shift);
    let bestShift = scoreBounds.indexOf(max(...scoreBounds));
    let bestScore = this.scoreAdvances(bestShift);
    for (let shift = 0; shift < shiftCount; shift++) {
      if (shift === bestShift || scoreBounds[shift] <= bestScore) continue;
      const score = this.scoreAdvances(shift);
      if (score <= bestScore) continue;
      bestScore = score;
      bestShift = shift;
    }
    return bestShift;
  }

  private correlateSymbols(shift: number): void {
    const { values, weights, shiftCount } = this.symbols;
    const arrayLength = this.subBands.mode.syncArrays[0].tones.length;
    const stride = 2 * shiftCount;
    let power = 0,
      lag1Real = 0,
      lag1Imaginary = 0,
      lag2Real = 0,
      lag2Imaginary = 0,
      lag3Real = 0,
      lag3Imaginary = 0;
    for (let index = 0, source = 2 * shift, count = weights.length; index < count;) {
      // The values 1, 2 and 3 symbols earlier in the same array.
      let real1 = 0,
        imaginary1 = 0,
        real2 = 0,
        imaginary2 = 0,
        real3 = 0,
        imaginary3 = 0;
      for (const end = index + arrayLength; index < end; index++, source += stride) {
        const weight = weights[index];
        const real = weight * values[source];
        const imaginary = weight * values[source + 1];
        power += real * real + imaginary * imaginary;
        lag1Real += real * real1 + imaginary * imaginary1;
        lag1Imaginary += imaginary * real1 - real * imaginary1;
        lag2Real += real * real2 + imaginary * imaginary2;
        lag2Imaginary += imaginary * real2 - real * imaginary2;
        lag3Real += real * real3 + imaginary * imaginary3;
        lag3Imaginary += imaginary * real3 - real * imaginary3;
        real3 = real2;
        imaginary3 = imaginary2;
        real2 = real1;
        imaginary2 = imaginary1;
        real1 = real;
        imaginary1 = imaginary;
      }
    }
    const correlations = this.correlations[shift];
    correlations[0] = power;
    correlations[1] = lag1Real;
    correlations[2] = lag1Imaginary;
    correlations[3] = LAG_2_WEIGHT * lag2Real;
    correlations[4] = LAG_2_WEIGHT * lag2Imaginary;
    correlations[5] = LAG_3_WEIGHT * lag3Real;
    correlations[6] = LAG_3_WEIGHT * lag3Imaginary;
    this.scoreBounds[shift] =
      POWER_WEIGHT * power +
      sqrt(lag1Real * lag1Real + lag1Imaginary * lag1Imaginary) +
      LAG_2_WEIGHT * sqrt(lag2Real * lag2Real + lag2Imaginary * lag2Imaginary) +
      LAG_3_WEIGHT * sqrt(lag3Real * lag3Real + lag3Imaginary * lag3Imaginary);
  }

  /** Fills advanceScores for one shift and returns the best of them. */
  private scoreAdvances(shift: number): number {
    const { advanceTable, advanceScores } = this;
    const correlations = this.correlations[shift];
    const termCount = correlations.length;
    let bestScore = -Infinity;
    for (let index = 0, source = 0; index < ADVANCE_COUNT; index++) {
      let score = POWER_WEIGHT * correlations[0];
      for (let term = 1; term < termCount; term++)
        score += correlations[term] * advanceTable[source++];
      advanceScores[index] = score;
      if (score > bestScore) bestScore = score;
    }
    return bestScore;
  }
}
