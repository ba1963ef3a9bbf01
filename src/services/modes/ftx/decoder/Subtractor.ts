import type { Task } from '../../../scheduling/TaskRunner';
import { getEnvelope, getTransitionCycles } from '../gfskPulse';
import { EDGE_FILTER_TAPS, type IndexRange, type SignalPosition, type SubBands } from './SubBands';

const { ceil, cos, max, min, PI, sin } = Math;

/** The complex gain of the path is measured this often. */
const BLOCKS_PER_SYMBOL = 2;
/** The reach of the edge filter, in samples. */
export const FILTER_REACH = 5;
/** The zeros on each side of the waveform, in array elements. */
const PADDING = 4 * FILTER_REACH;
const SMOOTHING_PASS_COUNT = 2;

export interface KnownSignal extends SignalPosition {
  tones: Uint8Array;
}

/** Removes a decoded signal from the sub-bands, which uncovers the weaker signals beneath it. */
export class Subtractor {
  /** The part being removed, as interleaved real and imaginary parts between PADDING zeros. */
  private readonly waveform: Float32Array;
  private readonly gains: Float32Array;

  constructor(private readonly subBands: SubBands) {
    const { mode, samplesPerSymbol } = subBands;
    this.waveform = new Float32Array(2 * (mode.symbolCount * samplesPerSymbol + PADDING));
    this.gains = new Float32Array(2 * BLOCKS_PER_SYMBOL * mode.symbolCount);
  }

  /** symbols must lie at least FILTER_REACH samples inside the received audio. */
  *subtractSymbols(signal: KnownSignal, symbols: IndexRange): Task<void> {
    const { subBands } = this;
    const { bandIndex, carrierRadians } = subBands.locateSignal(signal.frequencyHz);
    const firstSample = ceil(signal.startSample) + symbols.first * subBands.samplesPerSymbol;
    const symbolCount = symbols.end - symbols.first;
    const blockCount = BLOCKS_PER_SYMBOL * symbolCount;
    const samples = subBands.samples[bandIndex];
    // Added to an index in waveform, it gives the index in samples.
    const offset = 2 * firstSample - PADDING;
    this.synthesizeWaveform(signal, symbols, carrierRadians);
    this.measureGains(samples, offset, blockCount);
    for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) this.smoothGains(blockCount);
    this.subtractScaledWaveform(samples, offset, blockCount);
    yield;
    this.subtractFromNeighbors(bandIndex, firstSample, symbolCount * subBands.samplesPerSymbol);
    yield;
  }

  private synthesizeWaveform(
    { tones, startSample }: KnownSignal,
    symbols: IndexRange,
    carrierRadians: number,
  ): void {
    const { mode, samplesPerSymbol } = this.subBands;
    const waveform = this.waveform.fill(0);
    const delay = ceil(startSample) - startSample;
    const positions = new Float32Array(samplesPerSymbol).map(
      (_, index) => (index + delay) / samplesPerSymbol,
    );
    const previousPhases = positions.map(
      (position) => -2 * PI * getTransitionCycles(mode, position),
    );
    const nextPhases = positions.map(
      (position) => 2 * PI * getTransitionCycles(mode, 1 - position),
    );
    for (let symbol = symbols.first, target = PADDING; symbol < symbols.end; symbol++) {
      const tone = tones[symbol];
      const previousStep = tones[max(symbol - 1, 0)] - tone;
      const nextStep = tones[min(symbol + 1, tones.length - 1)] - tone;
      const hasRamp = symbol === 0 || symbol === tones.length - 1;
      const toneRadians = (2 * PI * tone) / samplesPerSymbol;
      const stepRadians = carrierRadians + toneRadians;
      const startPhase = carrierRadians * symbol * samplesPerSymbol + toneRadians * delay;
      for (let index = 0; index < samplesPerSymbol; index++) {
        const phase =
          startPhase +
          stepRadians * index +
          previousStep * previousPhases[index] +
          nextStep * nextPhases[index];
        const envelope = hasRamp ? getEnvelope(mode, symbol + positions[index]) : 1;
        waveform[target++] = envelope * cos(phase);
        waveform[target++] = envelope * sin(phase);
      }
    }
  }

  private measureGains(samples: Float32Array, offset: number, blockCount: number): void {
    const { gains, waveform } = this;
    const blockLength = this.subBands.samplesPerSymbol / BLOCKS_PER_SYMBOL;
    for (let block = 0, index = PADDING; block < blockCount; block++) {
      let sumReal = 0;
      let sumImaginary = 0;
      for (const end = index + 2 * blockLength; index < end; index += 2) {
        const real = samples[offset + index];
        const imaginary = samples[offset + index + 1];
        const waveformReal = waveform[index];
        const waveformImaginary = waveform[index + 1];
        sumReal += real * waveformReal + imaginary * waveformImaginary;
        sumImaginary += imaginary * waveformReal - real * waveformImaginary;
      }
      gains[2 * block] = sumReal / blockLength;
      gains[2 * block + 1] = sumImaginary / blockLength;
    }
  }

  /** Applies the kernel 1/4, 1/2, 1/4 to the real parts, then to the imaginary parts. */
  private smoothGains(blockCount: number): void {
    const { gains } = this;
    const end = 2 * blockCount;
    for (let part = 0; part < 2; part++) {
      let previous = gains[part];
      let current = previous;
      for (let index = part; index < end; index += 2) {
        const next = index + 2 < end ? gains[index + 2] : current;
        gains[index] = (previous + 2 * current + next) / 4;
        previous = current;
        current = next;
      }
    }
  }

  /** Scales the waveform in place, by gains interpolated between the centres of the blocks. */
  private subtractScaledWaveform(samples: Float32Array, offset: number, blockCount: number): void {
    const { gains, waveform } = this;
    const blockLength = this.subBands.samplesPerSymbol / BLOCKS_PER_SYMBOL;
    for (let block = 0, index = PADDING; block <= blockCount; block++) {
      const from = 2 * max(block - 1, 0);
      const to = 2 * min(block, blockCount - 1);
      const slopeReal = (gains[to] - gains[from]) / blockLength;
      const slopeImaginary = (gains[to + 1] - gains[from + 1]) / blockLength;
      let gainReal = gains[from] + slopeReal / 2;
      let gainImaginary = gains[from + 1] + slopeImaginary / 2;
      for (
        const end = PADDING + 2 * blockLength * min(block + 0.5, blockCount);
        index < end;
        index += 2
      ) {
        const real = waveform[index];
        const imaginary = waveform[index + 1];
        samples[offset + index] -= waveform[index] = real * gainReal - imaginary * gainImaginary;
        samples[offset + index + 1] -= waveform[index + 1] =
          real * gainImaginary + imaginary * gainReal;
        gainReal += slopeReal;
        gainImaginary += slopeImaginary;
      }
    }
  }

  /**
   * The sub-band above holds the waveform's positive frequencies and the one below its negative
   * frequencies. Both are shifted by half the sample rate, which negates every other sample.
   */
  private subtractFromNeighbors(bandIndex: number, firstSample: number, sampleCount: number): void {
    const { waveform } = this;
    const lower: Float32Array | undefined = this.subBands.samples[bandIndex - 1];
    const upper: Float32Array | undefined = this.subBands.samples[bandIndex + 1];
    const [tap1, tap3, tap5] = EDGE_FILTER_TAPS;
    let sign = (firstSample - FILTER_REACH) % 2 === 0 ? 1 : -1;
    let target = 2 * (firstSample - FILTER_REACH);
    const end = PADDING + 2 * (sampleCount + FILTER_REACH);
    for (
      let index = PADDING - 2 * FILTER_REACH;
      index < end;
      index += 2, target += 2, sign = -sign
    ) {
      const halfReal = waveform[index] / 2;
      const halfImaginary = waveform[index + 1] / 2;
      const oddReal =
        (tap1 * (waveform[index + 3] - waveform[index - 1]) +
          tap3 * (waveform[index + 7] - waveform[index - 5]) +
          tap5 * (waveform[index + 11] - waveform[index - 9])) /
        2;
      const oddImaginary =
        (tap1 * (waveform[index - 2] - waveform[index + 2]) +
          tap3 * (waveform[index - 6] - waveform[index + 6]) +
          tap5 * (waveform[index - 10] - waveform[index + 10])) /
        2;
      if (upper) {
        upper[target] -= sign * (halfReal + oddReal);
        upper[target + 1] -= sign * (halfImaginary + oddImaginary);
      }
      if (lower) {
        lower[target] -= sign * (halfReal - oddReal);
        lower[target + 1] -= sign * (halfImaginary - oddImaginary);
      }
    }
  }
}
