import type { FtxMode } from '../ftxModes';
import { SILENCE_POWER } from './Spectrogram';
import { selectQuantile } from './statistics';

const { cos, max, sin, sqrt } = Math;

/** Leaving out the strongest tone of each symbol understates the noise by about this factor. */
const NOISE_CORRECTION = 1.15;
/** The strongest tone holds about this multiple of the noise besides the signal. */
const PEAK_NOISE_RATIO = 1.5;
/** The weight of each further symbol in the average that follows fading. */
const FADING_DECAY = 0.75;
// The limits of the assumed ratio of signal to noise in one tone. The upper limit keeps a few
// symbols of another station from outvoting the code.
const MIN_SIGNAL_TO_NOISE = 1.6;
const MAX_SIGNAL_TO_NOISE = 6;
/** Of a tone's power above this multiple of the expected power, a share counts as noise. */
const OUTLIER_POWER_RATIO = 1.5;
const OUTLIER_NOISE_SHARE = 0.2;

/**
 * Weights each tone value by the signal and the noise around it. The log-likelihood that a tone was
 * sent with the phase of a unit vector u is then Re(value × conj(u)) - penalty.
 */
export class ToneWeighting {
  /** Interleaved real and imaginary parts, for each tone of each symbol. */
  readonly values: Float32Array;
  readonly penalties: Float32Array;

  /** For each symbol, the mean power of all tones but the strongest; 0 if it was not received. */
  private readonly noisePowers: Float32Array;
  /** For each symbol, the amplitude of the strongest tone. */
  private readonly peaks: Float32Array;
  private readonly peakSums: Float32Array;
  private readonly peakWeights: Float32Array;

  constructor(private readonly mode: FtxMode) {
    const { symbolCount, toneCount } = mode;
    this.values = new Float32Array(2 * symbolCount * toneCount);
    this.penalties = new Float32Array(symbolCount * toneCount);
    this.noisePowers = new Float32Array(symbolCount);
    this.peaks = new Float32Array(symbolCount);
    this.peakSums = new Float32Array(symbolCount);
    this.peakWeights = new Float32Array(symbolCount);
  }

  weighTones(toneValues: Float32Array): void {
    const { values, penalties, noisePowers, peakSums, peakWeights } = this;
    const { symbolCount, toneCount } = this.mode;
    this.measureSymbols(toneValues);
    peakSums.fill(0);
    peakWeights.fill(0);
    this.accumulatePeaks(0, 1);
    this.accumulatePeaks(symbolCount - 1, -1);
    const noise = NOISE_CORRECTION * selectQuantile(noisePowers.filter(Boolean), 0.5);

    this.eraseSymbols(symbolCount);
    for (let symbol = 0; symbol < symbolCount; symbol++) {
      if (noisePowers[symbol] === 0) continue;
      const peak = peakSums[symbol] / peakWeights[symbol];
      const signal = max(peak * peak - PEAK_NOISE_RATIO * noise, MIN_SIGNAL_TO_NOISE * noise);
      const symbolNoise = max(noisePowers[symbol], noise, signal / MAX_SIGNAL_TO_NOISE);
      const outlierPower = OUTLIER_POWER_RATIO * (signal + noise);
      const doubleAmplitude = 2 * sqrt(signal);
      for (let cell = symbol * toneCount, end = cell + toneCount; cell < end; cell++) {
        const real = toneValues[2 * cell];
        const imaginary = toneValues[2 * cell + 1];
        const excess = real * real + imaginary * imaginary - outlierPower;
        const cellNoise = excess > 0 ? symbolNoise + OUTLIER_NOISE_SHARE * excess : symbolNoise;
        values[2 * cell] = (doubleAmplitude * real) / cellNoise;
        values[2 * cell + 1] = (doubleAmplitude * imaginary) / cellNoise;
        penalties[cell] = signal / cellNoise;
      }
    }
  }

  /** Makes all tones of the first symbolCount symbols equally likely. */
  eraseSymbols(symbolCount: number): void {
    this.values.fill(0, 0, 2 * symbolCount * this.mode.toneCount);
    this.penalties.fill(0, 0, symbolCount * this.mode.toneCount);
  }

  /** Removes a frequency error that advances the phase by advanceRadians per symbol. */
  removePhaseAdvance(advanceRadians: number): void {
    const { values } = this;
    const { symbolCount, toneCount } = this.mode;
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

  private measureSymbols(toneValues: Float32Array): void {
    const { symbolCount, toneCount } = this.mode;
    for (let symbol = 0, index = 0; symbol < symbolCount; symbol++) {
      let total = 0;
      let strongest = 0;
      for (const end = index + 2 * toneCount; index < end; index += 2) {
        const real = toneValues[index];
        const imaginary = toneValues[index + 1];
        const power = real * real + imaginary * imaginary;
        total += power;
        if (power > strongest) strongest = power;
      }
      this.peaks[symbol] = sqrt(strongest);
      this.noisePowers[symbol] =
        total > SILENCE_POWER ? (total - strongest + SILENCE_POWER) / (toneCount - 1) : 0;
    }
  }

  /** Adds one side of a two-sided exponential average. */
  private accumulatePeaks(startSymbol: number, direction: number): void {
    const { peaks, peakSums, peakWeights, noisePowers } = this;
    const { symbolCount } = this.mode;
    let sum = 0;
    let weight = 0;
    for (let symbol = startSymbol; symbol >= 0 && symbol < symbolCount; symbol += direction) {
      const ownWeight = noisePowers[symbol] > 0 ? 1 : 0;
      peakSums[symbol] += sum + peaks[symbol] / 2;
      peakWeights[symbol] += weight + ownWeight / 2;
      sum = FADING_DECAY * (sum + peaks[symbol]);
      weight = FADING_DECAY * (weight + ownWeight);
    }
  }
}
