import FFT from 'fft.js';

const { cos, min, PI } = Math;

/** Computes Hann-windowed power spectra of a stream. A full-scale sine has a peak power of 1. */
export class SpectrumAnalyzer {
  private readonly fft: FFT;
  private readonly taper: Float32Array;
  private readonly history: Float32Array;
  private readonly input: Float64Array;
  private readonly output: Float64Array;
  private readonly powers: Float32Array;
  private pendingCount = 0;

  constructor(
    private readonly size: number,
    /** The number of samples between spectra, at most size. */
    private readonly hopLength: number,
  ) {
    this.fft = new FFT(size);
    this.taper = new Float32Array(size);
    // The window is symmetric about size / 2, and 0 at index 0.
    for (let index = 1; index <= size / 2; index++) {
      this.taper[index] = (2 / size) * (1 - cos((2 * PI * index) / size));
      this.taper[size - index] = this.taper[index];
    }
    this.history = new Float32Array(size);
    this.input = new Float64Array(size);
    this.output = new Float64Array(2 * size);
    this.powers = new Float32Array(size / 2);
  }

  /** onSpectrum receives size / 2 bins, valid only during the call. */
  addSamples(samples: Float32Array, onSpectrum: (powers: Float32Array) => void): void {
    const { size, hopLength, history } = this;
    for (let offset = 0; offset < samples.length;) {
      const count = min(hopLength - this.pendingCount, samples.length - offset);
      history.set(samples.subarray(offset, offset + count), size - hopLength + this.pendingCount);
      offset += count;
      this.pendingCount += count;
      if (this.pendingCount < hopLength) return;
      onSpectrum(this.computePowers());
      history.copyWithin(0, hopLength);
      this.pendingCount = 0;
    }
  }

  private computePowers(): Float32Array {
    const { size, taper, history, input, output, powers } = this;
    for (let index = 0; index < size; index++) input[index] = history[index] * taper[index];
    this.fft.realTransform(output, input);
    for (let bin = 0; bin < size / 2; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
    return powers;
  }
}
