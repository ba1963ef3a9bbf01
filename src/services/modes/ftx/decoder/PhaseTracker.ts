import { getDataSymbolIndices } from '../coding/channelCoding';
import type { FtxMode } from '../ftxModes';
import { ADDRESSEE_BITS, SENDER_BITS } from './Hypotheses';
import type { FieldNats } from './measureSurprisal';
import type { ToneWeighting } from './ToneWeighting';

const { atan2, exp, log, sqrt } = Math;

/** sqrt(x² + BESSEL_OFFSET) approximates ln I0(x), apart from a constant. */
const BESSEL_OFFSET = 4;
const UNKNOWN_TONE = -1;
/** A frequency error is measured between references this many symbols apart. */
const ADVANCE_LAG = 5;
/** On a fading path, a reference is centred this many symbols from the symbol that it predicts. */
const REFERENCE_AGE = 2;

/**
 * Follows the carrier phase through a signal, so that tones can be detected coherently. A phase
 * reference is a complex number: its angle is the expected phase and its length the certainty. A
 * tone's metric, or log-likelihood, is the length of the reference plus its value, less its penalty.
 */
export class PhaseTracker {
  /** The tone of each sync symbol, and UNKNOWN_TONE for the others. */
  private readonly syncTones: Int8Array;
  private readonly dataSymbols: number[];
  /** For each symbol, the reference from the symbols before it. */
  private readonly forwardReferences: Float32Array;
  /** For each symbol, the reference from the symbols after it. */
  private readonly backwardReferences: Float32Array;
  private readonly knownToneReferences: Float32Array;
  private readonly metrics: Float32Array;

  constructor(
    private readonly mode: FtxMode,
    private readonly weighting: ToneWeighting,
    /** How far the phase wanders per symbol, in square radians. */
    private readonly phaseVariance: number,
  ) {
    this.syncTones = new Int8Array(mode.symbolCount).fill(UNKNOWN_TONE);
    for (const { firstSymbolIndex, tones } of mode.syncArrays)
      this.syncTones.set(tones, firstSymbolIndex);
    this.dataSymbols = getDataSymbolIndices(mode);
    this.forwardReferences = new Float32Array(2 * mode.symbolCount);
    this.backwardReferences = new Float32Array(2 * mode.symbolCount);
    this.knownToneReferences = new Float32Array(2 * mode.symbolCount);
    this.metrics = new Float32Array(this.dataSymbols.length * mode.toneCount);
  }

  /** Returns the log-likelihood ratio of a signal with any data to noise alone. */
  trackForward(): number {
    return this.trackPhase(this.syncTones, 1, this.forwardReferences);
  }

  /** Returns, for each data symbol, the metric of each value of its bits. It follows trackForward. */
  computeSymbolMetrics(): Float32Array {
    const { metrics, dataSymbols, forwardReferences, backwardReferences } = this;
    const { values, penalties } = this.weighting;
    const { toneCount, grayCode } = this.mode;
    this.trackPhase(this.syncTones, -1, backwardReferences);
    for (let index = 0, target = 0; index < dataSymbols.length; index++) {
      const symbol = dataSymbols[index];
      const referenceReal = forwardReferences[2 * symbol] + backwardReferences[2 * symbol];
      const referenceImaginary =
        forwardReferences[2 * symbol + 1] + backwardReferences[2 * symbol + 1];
      for (let value = 0; value < toneCount; value++) {
        const cell = symbol * toneCount + grayCode[value];
        const real = values[2 * cell] + referenceReal;
        const imaginary = values[2 * cell + 1] + referenceImaginary;
        metrics[target++] =
          sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell];
      }
    }
    return metrics;
  }

  /** Returns the remaining frequency error in radians per symbol. It follows computeSymbolMetrics. */
  measurePhaseAdvance(): number {
    const { forwardReferences, backwardReferences } = this;
    let sumReal = 0;
    let sumImaginary = 0;
    for (let later = 2 * ADVANCE_LAG; later < backwardReferences.length; later += 2) {
      const earlierReal = forwardReferences[later - 2 * ADVANCE_LAG];
      const earlierImaginary = forwardReferences[later - 2 * ADVANCE_LAG + 1];
      const laterReal = backwardReferences[later];
      const laterImaginary = backwardReferences[later + 1];
      sumReal += laterReal * earlierReal + laterImaginary * earlierImaginary;
      sumImaginary += laterImaginary * earlierReal - laterReal * earlierImaginary;
    }
    return atan2(sumImaginary, sumReal) / (ADVANCE_LAG + 2 * REFERENCE_AGE);
  }

  /**
   * Returns the log-likelihood ratio of tones to random data. Each symbol is predicted from earlier
   * ones only, so a wrong codeword exceeds x nats with a probability below exp(-x).
   */
  measureEvidence(tones: Uint8Array): FieldNats {
    const { dataSymbols, knownToneReferences } = this;
    const { values, penalties } = this.weighting;
    const { toneCount, bitsPerSymbol } = this.mode;
    this.trackPhase(tones, 1, knownToneReferences);
    const evidence = { addressee: 0, sender: 0, remainder: 0 };
    for (let index = 0; index < dataSymbols.length; index++) {
      const symbol = dataSymbols[index];
      const referenceReal = knownToneReferences[2 * symbol];
      const referenceImaginary = knownToneReferences[2 * symbol + 1];
      const sentCell = symbol * toneCount + tones[symbol];
      let sentMetric = 0;
      let likelihoodSum = 0;
      for (let cell = symbol * toneCount, end = cell + toneCount; cell < end; cell++) {
        const real = values[2 * cell] + referenceReal;
        const imaginary = values[2 * cell + 1] + referenceImaginary;
        const metric = sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell];
        likelihoodSum += exp(metric);
        if (cell === sentCell) sentMetric = metric;
      }
      evidence[getFieldOfBit(index * bitsPerSymbol)] += sentMetric - log(likelihoodSum / toneCount);
    }
    return evidence;
  }

  /** Adds each symbol's possible tones to the reference in proportion to their likelihood. */
  private trackPhase(
    tones: ArrayLike<number>,
    direction: number,
    references: Float32Array,
  ): number {
    const { phaseVariance } = this;
    const { values, penalties } = this.weighting;
    const { symbolCount, toneCount, syncArrays } = this.mode;
    // This leaves out the ramp symbols of FT4.
    const firstSymbol = syncArrays[0].firstSymbolIndex;
    const lastSymbol = symbolCount - 1 - firstSymbol;
    let logLikelihood = 0;
    let referenceReal = 0;
    let referenceImaginary = 0;
    let symbol = direction > 0 ? firstSymbol : lastSymbol;
    for (; symbol >= firstSymbol && symbol <= lastSymbol; symbol += direction) {
      references[2 * symbol] = referenceReal;
      references[2 * symbol + 1] = referenceImaginary;
      const tone = tones[symbol];
      const cellCount = tone === UNKNOWN_TONE ? toneCount : 1;
      let cell = symbol * toneCount + (tone === UNKNOWN_TONE ? 0 : tone);
      let likelihoodSum = 0;
      let sumReal = 0;
      let sumImaginary = 0;
      for (const end = cell + cellCount; cell < end; cell++) {
        const real = values[2 * cell] + referenceReal;
        const imaginary = values[2 * cell + 1] + referenceImaginary;
        const metric = sqrt(real * real + imaginary * imaginary + BESSEL_OFFSET) - penalties[cell];
        const likelihood = exp(metric);
        likelihoodSum += likelihood;
        sumReal += likelihood * real;
        sumImaginary += likelihood * imaginary;
      }
      const referencePower =
        referenceReal * referenceReal + referenceImaginary * referenceImaginary;
      logLikelihood += log(likelihoodSum / cellCount) - sqrt(referencePower + BESSEL_OFFSET);
      const sumLength = sqrt(sumReal * sumReal + sumImaginary * sumImaginary);
      const decay = 1 / (likelihoodSum + phaseVariance * sumLength);
      referenceReal = decay * sumReal;
      referenceImaginary = decay * sumImaginary;
    }
    return logLikelihood;
  }
}

function getFieldOfBit(bit: number): keyof FieldNats {
  if (bit < ADDRESSEE_BITS.end) return 'addressee';
  return bit < SENDER_BITS.end ? 'sender' : 'remainder';
}
