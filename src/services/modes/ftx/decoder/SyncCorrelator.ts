import type { FtxMode } from '../ftxModes';
import { BINS_PER_TONE, FRAMES_PER_SYMBOL, type Spectrogram } from './Spectrogram';

const { ceil, max, min, sqrt } = Math;

/**
 * Correlates the spectrogram with the sync arrays. A symbol counts by its expected tone's share of
 * the power of all tones, less the share that noise would have; that resists interference.
 *
 * This is the decoder's hottest loop, and an array access costs as much as four additions on
 * Hermes. So each array is a transposed FIR filter: every power is read once, and the partial sums
 * of the starts in progress stay in local variables.
 */
export class SyncCorrelator {
  private readonly sums: Float32Array;

  constructor(
    private readonly mode: FtxMode,
    private readonly spectrogram: Spectrogram,
  ) {
    this.sums = new Float32Array(spectrogram.frameCapacity);
  }

  /** Returns the factor that turns the sum for startFrame into standard deviations of noise. */
  getScale(startFrame: number): number {
    const { syncArrays, toneCount } = this.mode;
    const firstSymbol = ceil(-startFrame / FRAMES_PER_SYMBOL);
    const endSymbol = ceil((this.spectrogram.frameCount - startFrame) / FRAMES_PER_SYMBOL);
    const receivedCount = syncArrays.reduce(
      (count, { firstSymbolIndex, tones }) =>
        count +
        max(
          min(firstSymbolIndex + tones.length, endSymbol) - max(firstSymbolIndex, firstSymbol),
          0,
        ),
      0,
    );
    const shareVariance = (toneCount - 1) / (toneCount * toneCount * (toneCount + 1));
    return 1 / sqrt(receivedCount * shareVariance);
  }

  /**
   * Returns a sum for each of startCount signals that have tone 0 in bin and start in consecutive
   * frames. The result is valid until the next call.
   */
  correlateBin(bin: number, firstStartFrame: number, startCount: number): Float32Array {
    this.sums.fill(0, 0, startCount);
    for (const { firstSymbolIndex, tones } of this.mode.syncArrays) {
      const arrayFrame = firstStartFrame + FRAMES_PER_SYMBOL * firstSymbolIndex;
      // Starts whose array lies wholly outside the audio are skipped.
      const first = max(-arrayFrame - FRAMES_PER_SYMBOL * (tones.length - 1), 0);
      const end = min(this.spectrogram.frameCount - arrayFrame, startCount);
      for (let index = first; index < min(first + FRAMES_PER_SYMBOL, end); index++) {
        if (tones.length === 4) this.addFourToneArray(bin, tones, arrayFrame + index, index, end);
        else this.addSevenToneArray(bin, tones, arrayFrame + index, index, end);
      }
    }
    return this.sums;
  }

  private addFourToneArray(
    bin: number,
    tones: readonly number[],
    firstFrame: number,
    firstIndex: number,
    endIndex: number,
  ): void {
    const { sums } = this;
    const { powers, frameCapacity, frameCount } = this.spectrogram;
    const row0 = (bin + BINS_PER_TONE * tones[0]) * frameCapacity;
    const row1 = (bin + BINS_PER_TONE * tones[1]) * frameCapacity;
    const row2 = (bin + BINS_PER_TONE * tones[2]) * frameCapacity;
    const row3 = (bin + BINS_PER_TONE * tones[3]) * frameCapacity;
    let partial0 = 0;
    let partial1 = 0;
    let partial2 = 0;
    let index = firstIndex - 3 * FRAMES_PER_SYMBOL;
    for (
      let frame = firstFrame;
      index < endIndex;
      frame += FRAMES_PER_SYMBOL, index += FRAMES_PER_SYMBOL
    ) {
      const source = frame >= 0 && frame < frameCount ? frame : 0;
      const power0 = powers[row0 + source];
      const power1 = powers[row1 + source];
      const power2 = powers[row2 + source];
      const power3 = powers[row3 + source];
      const total = power0 + power1 + power2 + power3;
      const mean = total / 4;
      const scale = source === frame ? 1 / total : 0;
      if (index >= firstIndex) sums[index] += partial2 + scale * (power3 - mean);
      partial2 = partial1 + scale * (power2 - mean);
      partial1 = partial0 + scale * (power1 - mean);
      partial0 = scale * (power0 - mean);
    }
  }

  private addSevenToneArray(
    bin: number,
    tones: readonly number[],
    firstFrame: number,
    firstIndex: number,
    endIndex: number,
  ): void {
    const { sums } = this;
    const { powers, frameCapacity, frameCount } = this.spectrogram;
    const row0 = (bin + BINS_PER_TONE * tones[0]) * frameCapacity;
    const row1 = (bin + BINS_PER_TONE * tones[1]) * frameCapacity;
    const row2 = (bin + BINS_PER_TONE * tones[2]) * frameCapacity;
    const row3 = (bin + BINS_PER_TONE * tones[3]) * frameCapacity;
    const row4 = (bin + BINS_PER_TONE * tones[4]) * frameCapacity;
    const row5 = (bin + BINS_PER_TONE * tones[5]) * frameCapacity;
    const row6 = (bin + BINS_PER_TONE * tones[6]) * frameCapacity;
    const unusedToneRow = (bin + BINS_PER_TONE * 7) * frameCapacity;
    let partial0 = 0;
    let partial1 = 0;
    let partial2 = 0;
    let partial3 = 0;
    let partial4 = 0;
    let partial5 = 0;
    let index = firstIndex - 6 * FRAMES_PER_SYMBOL;
    for (
      let frame = firstFrame;
      index < endIndex;
      frame += FRAMES_PER_SYMBOL, index += FRAMES_PER_SYMBOL
    ) {
      const source = frame >= 0 && frame < frameCount ? frame : 0;
      const power0 = powers[row0 + source];
      const power1 = powers[row1 + source];
      const power2 = powers[row2 + source];
      const power3 = powers[row3 + source];
      const power4 = powers[row4 + source];
      const power5 = powers[row5 + source];
      const power6 = powers[row6 + source];
      const total =
        power0 +
        power1 +
        power2 +
        power3 +
        power4 +
        power5 +
        power6 +
        powers[unusedToneRow + source];
      const mean = total / 8;
      const scale = source === frame ? 1 / total : 0;
      if (index >= firstIndex) sums[index] += partial5 + scale * (power6 - mean);
      partial5 = partial4 + scale * (power5 - mean);
      partial4 = partial3 + scale * (power4 - mean);
      partial3 = partial2 + scale * (power3 - mean);
      partial2 = partial1 + scale * (power2 - mean);
      partial1 = partial0 + scale * (power1 - mean);
      partial0 = scale * (power0 - mean);
    }
  }
}
