import type { FtxMode } from '../ftxModes';
import type { ToneWeighting } from './ToneWeighting';

const { atan2, cos, exp, log, sin, sqrt } = Math;

/** sqrt(x² + BESSEL_OFFSET) approximates ln I0(x), apart from a constant. */
const BESSEL_OFFSET = 4;
const UNKNOWN_TONE = -1;

/**
 * Follows the carrier phase through a signal, so that tones can be detected coherently. A phase
 * reference is a complex number: its angle is the expected phase and its length the certainty.
 * phaseVariance is how far the phase wanders per symbol, in square radians.
 */
export class PhaseTracker {
  /** For each data symbol, the log-likelihood of each value of its bits. */
  readonly symbolMetrics: Float32Array;

  /** The tone of each sync symbol, and UNKNOWN_TONE for each data symbol. */
  private readonly syncTones: Int8Array;
  private readonly firstSymbol: number;
  private readonly lastSymbol: number;
  /** For each symbol, the reference from the symbols before it, and from those after it. */
  private readonly forwardReferences: Float32Array;
  private readonly backwardReferences: Float32Array;

  constructor(
    private readonly mode: FtxMode,
    private readonly weighting: ToneWeighting,
  ) {
    this.syncTones = new Int8Array(mode.symbolCount).fill(UNKNOWN_TONE);
    for (const { firstSymbolIndex, tones } of mode.syncArrays)
      this.syncTones.set(tones, firstSymbolIndex);
    this.firstSymbol = mode.syncArrays[0].firstSymbolIndex;
    this.lastSymbol = mode.symbolCount - 1 - this.firstSymbol;
    this.symbolMetrics = new Float32Array(mode.symbolCount * mode.toneCount);
    this.forwardReferences = new Float32Array(2 * mode.symbolCount);
    this.backwardReferences = new Float32Array(2 * mode.symbolCount);
  }

  /** Returns the log-likelihood ratio of a signal with any data to noise alone. */
  trackForward(phaseVariance: number): number {
    return this.trackPhase(phaseVariance, this.firstSymbol, 1, this.forwardReferences);
  }

  /** Fills symbolMetrics. It follows trackForward with the same phaseVariance. */
  computeSymbolMetrics(phaseVariance: number): void {
    const { symbolMetrics, syncTones, forwardReferences, backwardReferences } = this;
    const { values, penalties } = this.weighting;
    const { toneCount, grayCode } = this.mode;
    this.trackPhase(phaseVariance, this.lastSymbol, -1, backwardReferences);
    for (let symbol = this.firstSymbol, target = 0; symbol <= this.lastSymbol; symbol++) {
      if (syncTones[symbol] !== UNKNOWN_TONE) continue;
      const referenceReal = forwardReferences[2 * symbol] + backwardReferences[2 * symbol];
      const referenceImaginary =
        forwardReferences[2 * symbol + 1] + backwardReferences[2 * symbol + 1];
      for (let value = 0; value < toneCount; value++) {
        const cell = symbol * toneCount + grayCode[value];
        const real = values[2 * cell] + referenceReal;
        const imaginary = values[2 * cell + 1] + referenceImaginary;
        symbolMetrics[target++] =
          sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell];
      }
    }
  }

  /**
   * Removes the remaining frequency error from the weighted values. It follows computeSymbolMetrics,
   * whose references lag behind and run ahead of a drifting phase.
   */
  removeFrequencyError(): void {
    const { forwardReferences, backwardReferences } = this;
    const { values } = this.weighting;
    const { symbolCount, toneCount } = this.mode;
    let sumReal = 0;
    let sumImaginary = 0;
    for (let symbol = this.firstSymbol; symbol + FREQUENCY_LAG <= this.lastSymbol; symbol++) {
      const earlier = 2 * symbol;
      const later = 2 * (symbol + FREQUENCY_LAG);
      sumReal +=
        backwardReferences[later] * forwardReferences[earlier] +
        backwardReferences[later + 1] * forwardReferences[earlier + 1];
      sumImaginary +=
        backwardReferences[later + 1] * forwardReferences[earlier] -
        backwardReferences[later] * forwardReferences[earlier + 1];
    }
    const advanceRadians = atan2(sumImaginary, sumReal) / (FREQUENCY_LAG + REFERENCE_DELAY);
    for (let symbol = 0, index = 0; symbol < symbolCount; symbol++) {
      const rotationReal = cos(advanceRadians * symbol);
      const rotationImaginary = -sin(advanceRadians * symbol);
      for (const end = index + 2 * toneCount; index < end; index += 2) {
        const real = values[index];
        const imaginary = values[index + 1];
        values[index] = real * rotationReal - imaginary * rotationImaginary;
        values[index + 1] = real * rotationImaginary + imaginary * rotationReal;
      }
    }
  }

  /**
   * Returns the log-likelihood ratio of tones to random data, in nats. Each symbol is predicted from
   * earlier ones only, so a wrong codeword exceeds x with a probability below exp(-x).
   */
  measureEvidence(tones: Uint8Array, phaseVariance: number): number {
    const { values, penalties } = this.weighting;
    const { toneCount } = this.mode;
    let evidence = 0;
    let referenceReal = 0;
    let referenceImaginary = 0;
    for (let symbol = this.firstSymbol; symbol <= this.lastSymbol; symbol++) {
      const sentCell = symbol * toneCount + tones[symbol];
      if (this.syncTones[symbol] === UNKNOWN_TONE) {
        let likelihoodSum = 0;
        for (let cell = symbol * toneCount, end = cell + toneCount; cell < end; cell++) {
          const real = values[2 * cell] + referenceReal;
          const imaginary = values[2 * cell + 1] + referenceImaginary;
          const metric =
            sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell];
          likelihoodSum += exp(metric);
          if (cell === sentCell) evidence += metric;
        }
        evidence -= log(likelihoodSum / toneCount);
      }
      const real = referenceReal + values[2 * sentCell];
      const imaginary = referenceImaginary + values[2 * sentCell + 1];
      const decay = 1 / (1 + phaseVariance * sqrt(real * real + imaginary * imaginary));
      referenceReal = decay * real;
      referenceImaginary = decay * imaginary;
    }
    return evidence;
  }

  /** Adds each symbol's tones to the reference in proportion to their likelihood. */
  private trackPhase(
    phaseVariance: number,
    startSymbol: number,
    direction: number,
    references: Float32Array,
  ): number {
    const { syncTones, firstSymbol, lastSymbol } = this;
    const { values, penalties } = this.weighting;
    const { toneCount } = this.mode;
    let logLikelihood = 0;
    let referenceReal = 0;
    let referenceImaginary = 0;
    for (
      let symbol = startSymbol;
      symbol >= firstSymbol && symbol <= lastSymbol;
      symbol += direction
    ) {
      references[2 * symbol] = referenceReal;
      references[2 * symbol + 1] = referenceImaginary;
      const syncTone = syncTones[symbol];
      const cellCount = syncTone === UNKNOWN_TONE ? toneCount : 1;
      let cell = symbol * toneCount + (syncTone === UNKNOWN_TONE ? 0 : syncTone);
      let likelihoodSum = 0;
      let sumReal = 0;
      let sumImaginary = 0;
      for (const end = cell + cellCount; cell < end; cell++) {
        const real = values[2 * cell] + referenceReal;
        const imaginary = values[2 * cell + 1] + referenceImaginary;
        const likelihood = exp(
          sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell],
        );
        likelihoodSum += likelihood;
        sumReal += likelihood * real;
        sumImaginary += likelihood * imaginary;
      }
      logLikelihood +=
        log(likelihoodSum / cellCount) -
        sqrt(
          referenceReal * referenceReal + referenceImaginary * referenceImaginary + BESSEL_OFFSET,
        );
      const decay =
        1 / (likelihoodSum + phaseVariance * sqrt(sumReal * sumReal + sumImaginary * sumImaginary));
      referenceReal = decay * sumReal;
      referenceImaginary = decay * sumImaginary;
    }
    return logLikelihood;
  }
}
const FREQUENCY_LAG = 5;
const REFERENCE_DELAY = 4;
