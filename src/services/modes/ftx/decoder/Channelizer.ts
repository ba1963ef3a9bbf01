import FFT from 'fft.js';
import type { Task } from '../../../scheduling/TaskRunner';
import { FTX_SAMPLE_RATE_HZ } from '../ftxModes';
import { BlockTransform } from './BlockTransform';
import { NoiseFloor } from './NoiseFloor';
import { getSubBandGain, STOPBAND_OFFSET, type SubBands } from './SubBands';

const { floor, max, min } = Math;

// Lengths in sub-band samples.
const BLOCK_LENGTH = 128;
/** The reach of the sub-band filter; this much is discarded at each end of a block. */
const MARGIN_LENGTH = 6;
const HOP_LENGTH = BLOCK_LENGTH - 2 * MARGIN_LENGTH;

const BINS_PER_BAND = BLOCK_LENGTH / 2;
const BANDS_PER_STEP = 12;
const MAX_BIN_OFFSET = floor(STOPBAND_OFFSET * BLOCK_LENGTH);

/** Splits audio into sub-bands by overlap-save: one large transform, and a small inverse for each. */
export class Channelizer {
  readonly noiseFloor: NoiseFloor;

  private readonly decimation: number;
  private readonly audioBlock: Float32Array;
  private readonly blockTransform: BlockTransform;
  private readonly fft = new FFT(BLOCK_LENGTH);
  private readonly bandSpectrum = new Float32Array(2 * BLOCK_LENGTH);
  private readonly bandBlock = new Float32Array(2 * BLOCK_LENGTH);
  private readonly gains = Float32Array.from({ length: 2 * MAX_BIN_OFFSET + 1 }, (_, index) =>
    getSubBandGain((index - MAX_BIN_OFFSET) / BLOCK_LENGTH),
  );

  constructor(private readonly subBands: SubBands) {
    const { mode, bandRange } = subBands;
    this.decimation = mode.samplesPerSymbol / subBands.samplesPerSymbol;
    this.audioBlock = new Float32Array(this.decimation * BLOCK_LENGTH);
    const binRange = {
      first: max(bandRange.first * BINS_PER_BAND - MAX_BIN_OFFSET, 0),
      end: (bandRange.end - 1) * BINS_PER_BAND + MAX_BIN_OFFSET + 1,
    };
    this.blockTransform = new BlockTransform(this.audioBlock.length, binRange);
    this.noiseFloor = new NoiseFloor(FTX_SAMPLE_RATE_HZ / this.audioBlock.length, binRange);
  }

  /** The number of audio samples that the sub-bands cover. */
  get processedLength(): number {
    return this.decimation * this.subBands.sampleCount;
  }

  /** The number of audio samples that complete the next block. */
  get requiredLength(): number {
    return this.processedLength + this.decimation * (HOP_LENGTH + MARGIN_LENGTH);
  }

  /** audio starts with the slot. Whatever lies outside it is silence. */
  *processNextBlock(audio: Float32Array): Task<void> {
    const { subBands, audioBlock } = this;
    const startIndex = this.requiredLength - audioBlock.length;
    const samples = audio.subarray(max(startIndex, 0), this.requiredLength);
    const outputLength = min(HOP_LENGTH, subBands.sampleCapacity - subBands.sampleCount);
    if (samples.some(Boolean)) {
      audioBlock.fill(0).set(samples, max(-startIndex, 0));
      yield* this.blockTransform.transformBlock(audioBlock);
      this.noiseFloor.addSpectrum(this.blockTransform.spectrum);
      const output = this.bandBlock.subarray(2 * MARGIN_LENGTH, 2 * (MARGIN_LENGTH + outputLength));
      for (let index = subBands.bandRange.first; index < subBands.bandRange.end; index++) {
        this.synthesizeBand(index);
        subBands.samples[index].set(output, 2 * subBands.sampleCount);
        if (index % BANDS_PER_STEP === 0) yield;
      }
    }
    subBands.sampleCount += outputLength;
    yield;
  }

  /** The bins are stored in reverse order, which makes the forward transform an inverse one. */
  private synthesizeBand(bandIndex: number): void {
    const { gains } = this;
    const { spectrum } = this.blockTransform;
    const bandSpectrum = this.bandSpectrum.fill(0);
    const indexMask = 2 * BLOCK_LENGTH - 1;
    const center = 2 * bandIndex * BINS_PER_BAND;
    const lowest = max(center - 2 * MAX_BIN_OFFSET, 0);
    for (let source = center + 2 * MAX_BIN_OFFSET, index = 0; source >= lowest; source -= 2) {
      const gain = gains[index++];
      const target = (center - source) & indexMask;
      bandSpectrum[target] += gain * spectrum[source];
      bandSpectrum[target + 1] += gain * spectrum[source + 1];
    }
    this.fft.transform(this.bandBlock, bandSpectrum);
  }
}
