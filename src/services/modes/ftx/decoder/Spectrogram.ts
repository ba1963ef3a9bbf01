import FFT from 'fft.js';
import type { Task } from '../../../scheduling/TaskRunner';
import type { IndexRange, SubBands } from './SubBands';

const { floor, max, min, round } = Math;

export const BINS_PER_TONE = 2;
export const FRAMES_PER_SYMBOL = 2;
/** Below the quantization noise of 16-bit audio. It keeps ratios defined in digital silence. */
export const SILENCE_POWER = 1e-13;
const FRAMES_PER_STEP = 100;

/** The power of one-symbol windows of the sub-bands, computed when a search needs it. */
export class Spectrogram {
  readonly binWidthHz: number;
  readonly binRange: IndexRange;
  /** In sub-band samples. */
  readonly hopLength: number;
  readonly frameCapacity: number;
  /** One row of frameCapacity frames for each bin, from 0 Hz. */
  readonly powers: Float32Array;

  private readonly binsPerBand: number;
  /** For each sub-band, the number of frames that are up to date. */
  private readonly validFrameCounts: Int32Array;
  private readonly fft: FFT;
  private readonly window: Float32Array;
  private readonly spectrum: Float32Array;

  constructor(private readonly subBands: SubBands) {
    const { mode, samplesPerSymbol, bandRange } = subBands;
    this.binWidthHz = mode.toneSpacingHz / BINS_PER_TONE;
    this.binsPerBand = (BINS_PER_TONE * samplesPerSymbol) / 2;
    this.binRange = {
      first: (bandRange.first - 0.5) * this.binsPerBand,
      end: (bandRange.end - 0.5) * this.binsPerBand,
    };
    this.hopLength = samplesPerSymbol / FRAMES_PER_SYMBOL;
    this.frameCapacity = floor(subBands.sampleCapacity / this.hopLength);
    this.powers = new Float32Array(this.binRange.end * this.frameCapacity);
    this.validFrameCounts = new Int32Array(bandRange.end);
    this.fft = new FFT(samplesPerSymbol);
    this.window = new Float32Array(2 * subBands.sampleCapacity);
    this.spectrum = new Float32Array(2 * samplesPerSymbol);
  }

  get frameCount(): number {
    return max(floor(this.subBands.sampleCount / this.hopLength) - FRAMES_PER_SYMBOL + 1, 0);
  }

  /** Marks the tones of a signal at frequencyHz as changed from firstSample on. */
  invalidateSignal(frequencyHz: number, firstSample: number): void {
    const frame = max(floor(firstSample / this.hopLength) - FRAMES_PER_SYMBOL + 1, 0);
    const { first, end } = this.getSignalBands(round(frequencyHz / this.binWidthHz));
    for (let index = first; index < end; index++) {
      this.validFrameCounts[index] = min(this.validFrameCounts[index], frame);
    }
  }

  /** Whether the rows of all tones of a signal with tone 0 in bin are up to date. */
  isValid(bin: number): boolean {
    const { first, end } = this.getSignalBands(bin);
    return min(this.validFrameCounts[first], this.validFrameCounts[end - 1]) === this.frameCount;
  }

  /** Updates the rows of all tones of a signal with tone 0 in bin. */
  *updateRows(bin: number): Task<void> {
    const { validFrameCounts, frameCount } = this;
    const { first, end } = this.getSignalBands(bin);
    for (let index = first; index < end; index++) {
      while (validFrameCounts[index] < frameCount) {
        const endFrame = min(validFrameCounts[index] + FRAMES_PER_STEP, frameCount);
        this.computeFrames(index, validFrameCounts[index], endFrame);
        validFrameCounts[index] = endFrame;
        yield;
      }
    }
  }

  private getSignalBands(bin: number): IndexRange {
    const lastBin = bin + BINS_PER_TONE * (this.subBands.mode.toneCount - 1);
    return { first: round(bin / this.binsPerBand), end: round(lastBin / this.binsPerBand) + 1 };
  }

  /**
   * The transform gives one bin per tone. The bin halfway to the next is interpolated from the
   * nearest four, which keeps 90% of its energy at half the cost of a zero-padded transform.
   */
  private computeFrames(bandIndex: number, firstFrame: number, endFrame: number): void {
    const { powers, window, spectrum, binsPerBand, frameCapacity, hopLength } = this;
    // fft.js reads the start of its input. Moving each frame there within a copy allocates nothing.
    window.set(this.subBands.samples[bandIndex]);
    const spectrumLength = spectrum.length;
    // Offsets count array elements, two a tone, from 0 Hz. The output lags two tones behind.
    const firstOffset = -binsPerBand / 2 + 4;
    const endOffset = firstOffset + binsPerBand;
    for (let frame = firstFrame; frame < endFrame; frame++) {
      const start = 2 * frame * hopLength;
      this.fft.transform(spectrum, window.copyWithin(0, start, start + spectrumLength));
      let target = (bandIndex - 0.5) * binsPerBand * frameCapacity + frame;
      // The transform's values 1, 2 and 3 tones below offset.
      let real1 = 0;
      let imaginary1 = 0;
      let real2 = 0;
      let imaginary2 = 0;
      let real3 = 0;
      let imaginary3 = 0;
      for (let offset = firstOffset - 6; offset < endOffset; offset += 2) {
        const source = offset < 0 ? offset + spectrumLength : offset;
        const real = spectrum[source];
        const imaginary = spectrum[source + 1];
        if (offset >= firstOffset) {
          const halfwayReal = real2 - real1 + (real3 - real) / 3;
          const halfwayImaginary = imaginary2 - imaginary1 + (imaginary3 - imaginary) / 3;
          powers[target] = real2 * real2 + imaginary2 * imaginary2 + SILENCE_POWER;
          target += frameCapacity;
          powers[target] =
            halfwayReal * halfwayReal + halfwayImaginary * halfwayImaginary + SILENCE_POWER;
          target += frameCapacity;
        }
        real3 = real2;
        imaginary3 = imaginary2;
        real2 = real1;
        imaginary2 = imaginary1;
        real1 = real;
        imaginary1 = imaginary;
      }
    }
  }
}
