import { clamp } from '../common/numbers';
import { SpectrumAnalyzer } from './SpectrumAnalyzer';

const { floor, log10, max, min, round } = Math;

const FFT_SIZE = 4_096;
const HOP_LENGTH = FFT_SIZE / 2;
const MAX_FREQUENCY_HZ = 4_000;
/** The noise bandwidth of a Hann window, in bins. */
const WINDOW_BANDWIDTH = 1.5;
const EARLIER_SMOOTHING = 0.15;
const SNR_BANDWIDTH_HZ = 2_500;
/** About the quantization noise of 16-bit audio. It keeps ratios finite in digital silence. */
const MIN_BIN_POWER = 1e-12;

/** The power spectrum of the latest seconds, for finding a signal and measuring its SNR. */
export class AveragedSpectrum {
  readonly binWidthHz: number;
  private readonly analyzer = new SpectrumAnalyzer(FFT_SIZE, HOP_LENGTH);
  /** The sum of spectra. */
  private readonly powers: Float64Array;
  private readonly earlierPowers: Float32Array;
  private readonly spectra: Float32Array[];
  private spectrumCount = 0;
  private isUpdatePending = false;

  constructor(sampleRateHz: number, durationSeconds: number) {
    this.binWidthHz = sampleRateHz / FFT_SIZE;
    this.powers = new Float64Array(this.getBin(MAX_FREQUENCY_HZ));
    this.earlierPowers = new Float32Array(this.powers.length);
    this.spectra = Array.from(
      { length: round((durationSeconds * sampleRateHz) / HOP_LENGTH) },
      () => new Float32Array(this.powers.length),
    );
  }

  /** Rises to 1 as the average fills. Until then, noise has higher peaks. */
  get fillFraction(): number {
    return min(1, this.spectrumCount / this.spectra.length);
  }

  /** onUpdate follows a spectrum by one call, so that no step holds both the FFT and its analysis. */
  addSamples(samples: Float32Array, onUpdate: () => void): void {
    if (this.isUpdatePending) onUpdate();
    this.isUpdatePending = false;
    this.analyzer.addSamples(samples, (newest) => {
      if (this.isUpdatePending) onUpdate();
      this.addSpectrum(newest);
      this.isUpdatePending = true;
    });
  }

  getBin(frequencyHz: number): number {
    return round(frequencyHz / this.binWidthHz);
  }

  /** A bin outside the spectrum is silent. */
  getPower(bin: number): number {
    return this.getMean(this.powers[bin]);
  }

  /** Returns the power of bin in the seconds before the average; Infinity until they have passed. */
  getEarlierPower(bin: number): number {
    return this.spectrumCount > 1.5 * this.spectra.length ? this.earlierPowers[bin] : Infinity;
  }

  /** Returns the power below which the given fraction of the bins around centerHz lie. */
  getQuantile(centerHz: number, halfWidthHz: number, fraction: number): number {
    const sorted = this.powers
      .slice(max(0, this.getBin(centerHz - halfWidthHz)), this.getBin(centerHz + halfWidthHz) + 1)
      .sort();
    return this.getMean(sorted[floor(fraction * sorted.length)]);
  }

  /** Measures what exceeds noisePower, the power of a bin without a signal, around centerHz. */
  measureSignal(
    centerHz: number,
    halfWidthHz: number,
    noisePower: number,
  ): { centroidHz: number; snrDb: number } {
    const centerBin = this.getBin(centerHz);
    const halfWidth = this.getBin(halfWidthHz);
    let power = 0;
    let moment = 0;
    for (let offset = -halfWidth; offset <= halfWidth; offset++) {
      const excessPower = this.getPower(centerBin + offset) - noisePower;
      power += excessPower;
      moment += offset * excessPower;
    }
    power = max(power, noisePower);
    return {
      centroidHz: (centerBin + clamp(moment / power, -halfWidth, halfWidth)) * this.binWidthHz,
      snrDb: 10 * log10((power * this.binWidthHz) / (noisePower * SNR_BANDWIDTH_HZ)),
    };
  }

  /** Converts the power of a bin to the two-sided spectral density of the input, per hertz. */
  getDensity(binPower: number): number {
    return binPower / (4 * WINDOW_BANDWIDTH * this.binWidthHz);
  }

  /** Returns the frequency of the highest local maximum of getScore around centerHz. */
  findPeakHz(
    centerHz: number,
    halfWidthHz: number,
    getScore: (bin: number) => number,
  ): number | undefined {
    const firstBin = this.getBin(centerHz - halfWidthHz);
    const lastBin = this.getBin(centerHz + halfWidthHz);
    let peakHz: number | undefined;
    let peakScore = 0;
    let lower = getScore(firstBin - 1);
    let score = getScore(firstBin);
    for (let bin = firstBin; bin <= lastBin; bin++) {
      const upper = getScore(bin + 1);
      if (score > peakScore && score > lower && score >= upper) {
        const vertexOffset = (upper - lower) / (2 * (2 * score - lower - upper));
        peakHz = (bin + vertexOffset) * this.binWidthHz;
        peakScore = score;
      }
      lower = score;
      score = upper;
    }
    return peakHz;
  }

  private addSpectrum(newest: Float32Array): void {
    const { powers, earlierPowers, spectra } = this;
    const binCount = powers.length;
    const oldest = spectra[this.spectrumCount++ % spectra.length];
    const earlierGain = max(EARLIER_SMOOTHING, 1 / max(1, this.spectrumCount - spectra.length));
    for (let bin = 0; bin < binCount; bin++) {
      powers[bin] += newest[bin] - oldest[bin];
      earlierPowers[bin] += earlierGain * (oldest[bin] - earlierPowers[bin]);
    }
    oldest.set(newest.subarray(0, binCount));
  }

  private getMean(powerSum = 0): number {
    return max(MIN_BIN_POWER, powerSum / min(this.spectrumCount, this.spectra.length));
  }
}
