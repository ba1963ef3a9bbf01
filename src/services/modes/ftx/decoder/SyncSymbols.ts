import { selectQuantile } from './statistics';
import type { SignalPosition, SubBands } from './SubBands';

const { cos, min, PI, round, sin, sqrt } = Math;

/** How far the start is shifted to each side, in symbols. */
const MAX_SHIFT_SYMBOLS = 5 / 16;
/** A symbol is limited to this multiple of the median power. */
const POWER_LIMIT_RATIO = 1.5;

/** The complex value of each sync symbol's expected tone, for every start near a candidate's. */
export class SyncSymbols {
  /** In samples. The candidate's own start has this index among the shifts. */
  readonly maxShift: number;
  readonly shiftCount: number;
  /** Interleaved real and imaginary parts, for each shift of each sync symbol. */
  readonly values: Float32Array;
  /** The factor for each symbol's values; 0 if it was not received. */
  readonly weights: Float32Array;

  private readonly prefixSums: Float64Array;
  private readonly powers: Float32Array;

  constructor(private readonly subBands: SubBands) {
    const { samplesPerSymbol, mode } = subBands;
    const symbolCount = mode.syncArrays.length * mode.syncArrays[0].tones.length;
    this.maxShift = round(MAX_SHIFT_SYMBOLS * samplesPerSymbol);
    this.shiftCount = 2 * this.maxShift + 1;
    this.values = new Float32Array(2 * symbolCount * this.shiftCount);
    this.weights = new Float32Array(symbolCount);
    this.prefixSums = new Float64Array(2 * (samplesPerSymbol + this.shiftCount));
    this.powers = new Float32Array(symbolCount);
  }

  /** startSample is an integer. */
  measureSymbols({ frequencyHz, startSample }: SignalPosition): void {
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
    this.limitSymbolPowers();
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
    const limit = POWER_LIMIT_RATIO * selectQuantile(powers.filter(Boolean), 0.5);
    for (let index = 0; index < powers.length; index++) {
      weights[index] = powers[index] > 0 ? sqrt(min(limit / powers[index], 1)) : 0;
    }
  }
}
