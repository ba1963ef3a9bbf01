import { clamp } from '../../../common/numbers';
import { SNR_BANDWIDTH_HZ } from '../ftxModes';
import { selectQuantile } from './statistics';
import type { IndexRange } from './SubBands';

const { floor, log10, max, round, sqrt } = Math;

/** Only every BIN_STEP-th bin is measured. */
const BIN_STEP = 4;
/**
 * The noise at a signal is the median of three segments of this width around it, so that neither
 * the receiver's stopband nor a pile-up on one side decides it.
 */
const SEGMENT_WIDTH_HZ = 400;
/** Even a crowded band has this share of its frequencies free of signals. */
const NOISE_QUANTILE = 0.1;
/** The standard normal deviate of NOISE_QUANTILE. */
const NOISE_QUANTILE_DEVIATE = -1.28;
const HANN_BANDWIDTH_BINS = 1.5;
// The range of a signal report.
const MIN_SNR_DB = -26;
const MAX_SNR_DB = 49;

/** Finds the noise between the signals in the average spectrum of a slot. */
export class NoiseFloor {
  private readonly powerSums: Float32Array;
  private spectrumCount = 0;

  constructor(
    private readonly binWidthHz: number,
    private readonly binRange: IndexRange,
  ) {
    this.powerSums = new Float32Array(floor((binRange.end - binRange.first) / BIN_STEP));
  }

  addSpectrum(spectrum: Float32Array): void {
    const { powerSums } = this;
    let source = 2 * (this.binRange.first + 1);
    for (let index = 0; index < powerSums.length; index++, source += 2 * BIN_STEP) {
      // A Hann window, applied to the spectrum, keeps strong signals out of the gaps.
      const real = spectrum[source] - (spectrum[source - 2] + spectrum[source + 2]) / 2;
      const imaginary = spectrum[source + 1] - (spectrum[source - 1] + spectrum[source + 3]) / 2;
      powerSums[index] += real * real + imaginary * imaginary;
    }
    this.spectrumCount++;
  }

  /** tonePower is the signal plus the noise in toneBandwidthHz; a full-scale sine has 1. */
  getSnrDb(frequencyHz: number, tonePower: number, toneBandwidthHz: number): number {
    const densities = Float32Array.of(-1, 0, 1).map((offset) =>
      this.getNoiseDensity(frequencyHz + offset * SEGMENT_WIDTH_HZ),
    );
    // A segment outside the spectrum has a density of NaN.
    const density = selectQuantile(densities.filter(Number.isFinite), 0.5);
    const ratio = max(tonePower / density - toneBandwidthHz, 0) / SNR_BANDWIDTH_HZ;
    // Adding 0 turns -0 into 0.
    return clamp(round(10 * log10(ratio)), MIN_SNR_DB, MAX_SNR_DB) + 0;
  }

  private getNoiseDensity(centerHz: number): number {
    const { binWidthHz, spectrumCount } = this;
    const [first, end] = [centerHz - SEGMENT_WIDTH_HZ / 2, centerHz + SEGMENT_WIDTH_HZ / 2].map(
      (edgeHz) => max(round((edgeHz / binWidthHz - this.binRange.first) / BIN_STEP), 0),
    );
    const powerSum = selectQuantile(this.powerSums.slice(first, end), NOISE_QUANTILE);
    // The Wilson-Hilferty approximation of the quantile's ratio to the mean.
    const bias =
      (1 - 1 / (9 * spectrumCount) + NOISE_QUANTILE_DEVIATE / sqrt(9 * spectrumCount)) ** 3;
    return powerSum / (bias * spectrumCount * HANN_BANDWIDTH_BINS * binWidthHz);
  }
}
