import { clamp, type FrequencyRange } from '../../../common/numbers';
import type { FtxMode } from '../ftxModes';

const { abs, ceil, floor, max, min, PI, round, sin } = Math;

/** A sub-band is sampled at this multiple of a signal's bandwidth. */
const OVERSAMPLING = 4;

/**
 * The taps at distances 1, 3 and 5 of a half-band Hilbert filter with a ripple of -50 dB. It is the
 * edge of every sub-band, so it also tells how much of a signal the adjacent sub-bands hold.
 */
export const EDGE_FILTER_TAPS = [0.606, 0.1335, 0.03] as const;
/** Beyond this offset, in cycles per sample, the gain of a sub-band is 0. */
export const STOPBAND_OFFSET = 0.61;

/** Returns the gain at an offset from a sub-band's centre, in cycles per sample. */
export function getSubBandGain(offset: number): number {
  const radians = 2 * PI * min(0.5 - abs(offset), 0.25);
  return EDGE_FILTER_TAPS.reduce(
    (gain, tap, index) => gain + tap * sin((2 * index + 1) * radians),
    0.5,
  );
}

export interface SignalPosition {
  /** The audio frequency of tone 0. */
  frequencyHz: number;
  /** The start of the first symbol, in sub-band samples. It can be fractional and negative. */
  startSample: number;
}

/** Indices from first up to, but excluding, end. */
export interface IndexRange {
  first: number;
  end: number;
}

/**
 * One slot of audio as narrow complex signals. They are centred half their sample rate apart, so
 * every signal lies in the flat part of one, and no later stage touches the full-rate audio.
 */
export class SubBands {
  readonly samplesPerSymbol: number;
  readonly sampleRateHz: number;
  /** Sub-band i is centred on i times this. */
  readonly spacingHz: number;
  readonly bandRange: IndexRange;
  readonly sampleCapacity: number;
  /** Interleaved real and imaginary parts, for each index in bandRange. */
  readonly samples: Float32Array[] = [];
  sampleCount = 0;

  constructor(
    readonly mode: FtxMode,
    frequencyRange: FrequencyRange,
  ) {
    this.samplesPerSymbol = OVERSAMPLING * mode.toneCount;
    this.sampleRateHz = this.samplesPerSymbol * mode.toneSpacingHz;
    this.spacingHz = this.sampleRateHz / 2;
    this.sampleCapacity = round((this.sampleRateHz * mode.slotMs) / 1000);
    this.bandRange = {
      first: max(round(frequencyRange.lowerHz / this.spacingHz), 1),
      end: round((frequencyRange.upperHz + mode.bandwidthHz) / this.spacingHz) + 1,
    };
    for (let index = this.bandRange.first; index < this.bandRange.end; index++) {
      this.samples[index] = new Float32Array(2 * this.sampleCapacity);
    }
  }

  /** Returns the sub-band that holds a signal, and tone 0 within it in radians per sample. */
  locateSignal(frequencyHz: number): { bandIndex: number; carrierRadians: number } {
    const { mode, spacingHz, bandRange } = this;
    const centerHz = frequencyHz + (mode.bandwidthHz - mode.toneSpacingHz) / 2;
    const bandIndex = clamp(round(centerHz / spacingHz), bandRange.first, bandRange.end - 1);
    const offsetHz = frequencyHz - bandIndex * spacingHz;
    return { bandIndex, carrierRadians: (2 * PI * offsetHz) / this.sampleRateHz };
  }

  /** Returns the symbols that lie at least marginSamples inside the received audio. */
  getReceivedSymbols(startSample: number, marginSamples = 0): IndexRange {
    const firstSample = ceil(startSample);
    const receivedLength = this.sampleCount - marginSamples - firstSample;
    return {
      first: max(ceil((marginSamples - firstSample) / this.samplesPerSymbol), 0),
      end: min(floor(receivedLength / this.samplesPerSymbol), this.mode.symbolCount),
    };
  }
}
