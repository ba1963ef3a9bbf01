import FFT from 'fft.js';
import type { Task } from '../../../scheduling/TaskRunner';
import type { IndexRange } from './SubBands';

const { cos, PI, sin } = Math;

const FFT_SIZE = 512;
const SEQUENCES_PER_STEP = 5;

/**
 * The spectrum of a block of audio whose length is a multiple of FFT_SIZE. fft.js needs a power of
 * two, so the block is split into interleaved sequences whose transforms are then combined.
 */
export class BlockTransform {
  /** Interleaved real and imaginary parts. A full-scale sine has a magnitude of 1. */
  readonly spectrum: Float32Array;

  private readonly fft = new FFT(FFT_SIZE);
  private readonly sequence = new Float32Array(FFT_SIZE);
  private readonly sequenceSpectrum = new Float32Array(2 * FFT_SIZE);
  private readonly sequenceCount: number;
  private readonly sequenceSpectra: Float32Array;

  constructor(
    private readonly blockLength: number,
    private readonly binRange: IndexRange,
  ) {
    this.spectrum = new Float32Array(2 * binRange.end);
    this.sequenceCount = blockLength / FFT_SIZE;
    this.sequenceSpectra = new Float32Array(2 * blockLength);
  }

  *transformBlock(block: Float32Array): Task<void> {
    for (let index = 0; index < this.sequenceCount; index++) {
      this.transformSequence(block, index);
      if (index % SEQUENCES_PER_STEP === SEQUENCES_PER_STEP - 1) yield;
    }
    this.combineSpectra();
    yield;
  }

  private transformSequence(block: Float32Array, sequenceIndex: number): void {
    const { sequence, sequenceSpectrum, sequenceCount } = this;
    for (
      let index = 0, source = sequenceIndex;
      index < FFT_SIZE;
      index++, source += sequenceCount
    ) {
      sequence[index] = block[source];
    }
    this.fft.realTransform(sequenceSpectrum, sequence);
    this.sequenceSpectra.set(sequenceSpectrum, sequenceSpectrum.length * sequenceIndex);
  }

  /** Each sequence is one sample later than the previous, so Horner's rule sums them. */
  private combineSpectra(): void {
    const { spectrum, sequenceSpectra, blockLength } = this;
    const stride = 2 * FFT_SIZE;
    const lastOffset = stride * (this.sequenceCount - 1);
    const scale = 2 / blockLength;
    for (let bin = this.binRange.first, { end } = this.binRange; bin < end; bin++) {
      // The upper half of a real sequence's spectrum is the conjugate of the lower half.
      const aliasBin = bin % FFT_SIZE;
      const sign = aliasBin > FFT_SIZE / 2 ? -1 : 1;
      const radians = (-2 * PI * sign * bin) / blockLength;
      const delayReal = cos(radians);
      const delayImaginary = sin(radians);
      let index = lastOffset + 2 * (sign < 0 ? FFT_SIZE - aliasBin : aliasBin);
      let real = sequenceSpectra[index];
      let imaginary = sequenceSpectra[index + 1];
      for (index -= stride; index >= 0; index -= stride) {
        const crossTerm = real * delayImaginary;
        real = real * delayReal - imaginary * delayImaginary + sequenceSpectra[index];
        imaginary = imaginary * delayReal + crossTerm + sequenceSpectra[index + 1];
      }
      spectrum[2 * bin] = scale * real;
      spectrum[2 * bin + 1] = scale * sign * imaginary;
    }
  }
}
