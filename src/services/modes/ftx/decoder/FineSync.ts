import { selectQuantile } from './statistics';
import type { SignalPosition, SubBands } from './SubBands';

const { cos, max, min, PI, round, sin, sqrt } = Math;

/** How far the start is searched to each side, in symbols. */
const MAX_SHIFT_SYMBOLS = 0.3125;
/** How far the frequency is searched to each side, as the phase advance per symbol. */
const MAX_ADVANCE_RADIANS = 2.4;
const ADVANCE_STEP_RADIANS = 0.3;
/** A symbol is limited to this multiple of the power at POWER_LIMIT_QUANTILE. */
const POWER_LIMIT_RATIO = 1.5;
const POWER_LIMIT_QUANTILE = 0.63;
// The weights of the correlations between symbols 0, 1, 2 and 3 apart.
const POWER_WEIGHT = 1.2;
const LAG_2_WEIGHT = 0.8;
const LAG_3_WEIGHT = 0.6;

export interface SyncResult extends SignalPosition {
  /** How steadily the phase advances through the sync arrays: near 1 for a clean signal. */
  coherence: number;
}

/** Returns the position, from -0.5 to 0.5, of the top of a parabola through three values. */
function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = 2 * peak - before - after;
  return curvature > 0 && peak >= max(before, after) ? (after - before) / (2 * curvature) : 0;
}

/**
 * Refines a position from the phases of the sync symbols. At the right time and frequency every
 * symbol starts at the same phase, whatever its tone.
 */
export class FineSync {
  private readonly maxShift: number;
  private readonly shiftCount: number;
  private readonly prefixSums: Float64Array;
  /** For each sync symbol, its complex value at each shift. */
  private readonly values: Float32Array;
  private readonly powers: Float32Array;
  private readonly weights: Float32Array;
  /** The cosine and sine of 1, 2 and 3 times each phase advance, with their lag's weight. */
  private readonly advanceTable: Float32Array;
  private readonly advanceCount = 2 * round(MAX_ADVANCE_RADIANS / ADVANCE_STEP_RADIANS) + 1;
  private readonly advanceScores = new Float32Array(this.advanceCount);
  /** For each shift: the power, then the complex correlations at lags 1, 2 and 3. */
  private readonly correlations: Float32Array[];
  /** For each shift, a score that no phase advance can exceed. */
  private readonly scoreBounds: Float32Array;

  constructor(private readonly subBands: SubBands) {
    const { samplesPerSymbol, mode } = subBands;
    const symbolCount = mode.syncArrays.length * mode.syncArrays[0].tones.length;
    this.maxShift = round(MAX_SHIFT_SYMBOLS * samplesPerSymbol);
    this.shiftCount = 2 * this.maxShift + 1;
    this.prefixSums = new Float64Array(2 * (samplesPerSymbol + this.shiftCount));
    this.values = new Float32Array(2 * symbolCount * this.shiftCount);
    this.powers = new Float32Array(symbolCount);
    this.weights = new Float32Array(symbolCount);
    this.correlations = Array.from({ length: this.shiftCount }, () => new Float32Array(7));
    this.scoreBounds = new Float32Array(this.shiftCount);
    this.advanceTable = new Float32Array(6 * this.advanceCount);
    for (let index = 0; index < this.advanceCount; index++) {
      const radians = index * ADVANCE_STEP_RADIANS - MAX_ADVANCE_RADIANS;
      const row = [1, 2, 3].flatMap((lag) => [cos(lag * radians), sin(lag * radians)]);
      this.advanceTable.set(row, 6 * index);
    }
  }

  /** position.startSample is an integer. */
  refinePosition(position: SignalPosition): SyncResult {
    const { scoreBounds, advanceScores, shiftCount } = this;
    this.measureSymbols(position);
    this.limitSymbolPowers();
    for (let shift = 0; shift < shiftCount; shift++) this.correlateSymbols(shift);

    let bestShift = scoreBounds.indexOf(max(...scoreBounds));
    let bestScore = this.scoreAdvances(bestShift);
    for (let shift = 0; shift < shiftCount; shift++) {
      const score = scoreBounds[shift] > bestScore ? this.scoreAdvances(shift) : 0;
      if (score <= bestScore) continue;
      bestScore = score;
      bestShift = shift;
    }
    const shiftFraction = interpolatePeak(
      this.scoreAdvances(max(bestShift - 1, 0)),
      bestScore,
      this.scoreAdvances(min(bestShift + 1, shiftCount - 1)),
    );
    const peak = advanceScores.indexOf(this.scoreAdvances(bestShift));
    const advanceIndex =
      peak + interpolatePeak(advanceScores[peak - 1], bestScore, advanceScores[peak + 1]);
    const advanceRadians = advanceIndex * ADVANCE_STEP_RADIANS - MAX_ADVANCE_RADIANS;

    const { syncArrays, toneSpacingHz } = this.subBands.mode;
    const { length } = syncArrays[0].tones;
    const cleanScore =
      (length - 1 + LAG_2_WEIGHT * (length - 2) + LAG_3_WEIGHT * (length - 3)) / length;
    return {
      frequencyHz: position.frequencyHz + (toneSpacingHz * advanceRadians) / (2 * PI),
      startSample: position.startSample + bestShift + shiftFraction - this.maxShift,
      coherence: (bestScore / this.correlations[bestShift][0] - POWER_WEIGHT) / cleanScore,
    };
  }

  private measureSymbols({ frequencyHz, startSample }: SignalPosition): void {
    const { subBands, maxShift } = this;
    const { bandIndex, carrierRadians } = subBands.locateSignal(frequencyHz);
    const received = subBands.getReceivedSymbols(startSample, maxShift);
    this.powers.fill(0);
    let syncIndex = 0;
    for (const { firstSymbolIndex, tones } of subBands.mode.syncArrays) {
      for (let index = 0; index < tones.length; index++, syncIndex++) {
        const symbol = firstSymbolIndex + index;
        if (symbol < received.first || symbol >= received.end) continue;
        const firstSample = startSample + symbol * subBands.samplesPerSymbol - maxShift;
        const toneRadians = (2 * PI * tones[index]) / subBands.samplesPerSymbol;
        this.accumulateTone(subBands.samples[bandIndex], firstSample, carrierRadians, toneRadians);
        this.storeShiftedValues(syncIndex, toneRadians);
      }
    }
  }

  /** Mixes one tone to 0 Hz and stores the running sum, which gives any window in one step. */
  private accumulateTone(
    samples: Float32Array,
    firstSample: number,
    carrierRadians: number,
    toneRadians: number,
  ): void {
    const { prefixSums } = this;
    const stepReal = cos(carrierRadians + toneRadians);
    const stepImaginary = -sin(carrierRadians + toneRadians);
    let mixerReal = cos(carrierRadians * firstSample);
    let mixerImaginary = -sin(carrierRadians * firstSample);
    let sumReal = 0;
    let sumImaginary = 0;
    for (let source = 2 * firstSample, target = 2, end = prefixSums.length; target < end;) {
      const real = samples[source++];
      const imaginary = samples[source++];
      prefixSums[target++] = sumReal += real * mixerReal - imaginary * mixerImaginary;
      prefixSums[target++] = sumImaginary += real * mixerImaginary + imaginary * mixerReal;
      const crossTerm = mixerReal * stepImaginary;
      mixerReal = mixerReal * stepReal - mixerImaginary * stepImaginary;
      mixerImaginary = mixerImaginary * stepReal + crossTerm;
    }
  }

  /** Each value has the tone's phase referred to the start of its own window. */
  private storeShiftedValues(syncIndex: number, toneRadians: number): void {
    const { prefixSums, values, shiftCount } = this;
    const windowLength = 2 * this.subBands.samplesPerSymbol;
    const stepReal = cos(toneRadians);
    const stepImaginary = sin(toneRadians);
    let rotationReal = 1;
    let rotationImaginary = 0;
    let power = 0;
    let target = 2 * syncIndex * shiftCount;
    for (let start = 0, end = 2 * shiftCount; start < end; start += 2) {
      const real = prefixSums[start + windowLength] - prefixSums[start];
      const imaginary = prefixSums[start + windowLength + 1] - prefixSums[start + 1];
      values[target++] = real * rotationReal - imaginary * rotationImaginary;
      values[target++] = real * rotationImaginary + imaginary * rotationReal;
      power += real * real + imaginary * imaginary;
      const crossTerm = rotationReal * stepImaginary;
      rotationReal = rotationReal * stepReal - rotationImaginary * stepImaginary;
      rotationImaginary = rotationImaginary * stepReal + crossTerm;
    }
    this.powers[syncIndex] = power;
  }

  /** Keeps a few symbols that coincide with a stronger signal from deciding the result. */
  private limitSymbolPowers(): void {
    const { powers, weights } = this;
    const limit = POWER_LIMIT_RATIO * selectQuantile(powers.filter(Boolean), POWER_LIMIT_QUANTILE);
    for (let index = 0; index < powers.length; index++) {
      weights[index] = powers[index] > 0 ? min(limit / powers[index], 1) ** LIMIT_EXPONENT : 0;
    }
  }

  private correlateSymbols(shift: number): void {
    const { values, weights } = this;
    const arrayLength = this.subBands.mode.syncArrays[0].tones.length;
    const stride = 2 * this.shiftCount;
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
    const { advanceTable, advanceScores, advanceCount } = this;
    const correlations = this.correlations[shift];
    let bestIndex = 0;
    for (let index = 0, source = 0; index < advanceCount; index++) {
      let score = POWER_WEIGHT * correlations[0];
      for (let term = 1; term < 7; term++) score += correlations[term] * advanceTable[source++];
      advanceScores[index] = score;
      if (score > advanceScores[bestIndex]) bestIndex = index;
    }
    return advanceScores[bestIndex];
  }
}
const LIMIT_EXPONENT = 0.5;
