import type { FrequencyRange } from '../../../common/numbers';
import type { Task } from '../../../scheduling/TaskRunner';
import { BINS_PER_TONE, FRAMES_PER_SYMBOL, type Spectrogram } from './Spectrogram';
import type { SignalPosition, SubBands } from './SubBands';

const { ceil, floor, max, min, round, sqrt } = Math;

const MIN_SYNC_SCORE = 3;
/** With a smaller share of its symbols received, a signal cannot be decoded. */
const MIN_RECEIVED_SHARE = 0.68;
/** With this share of its symbols received, waiting for the rest gains nothing. */
const COMPLETE_SHARE = 0.96;
const BINS_PER_STEP = 16;

export interface Candidate extends SignalPosition {
  /** The match with the sync arrays, in standard deviations of noise. */
  score: number;
  /** False if a later search will offer the candidate again, with more of its symbols. */
  isComplete: boolean;
}

/**
 * Finds the sync arrays in the spectrogram. A lag is the start of a signal, in frames after the
 * earliest start. A position is searched again only when its audio has grown or changed.
 */
export class CoarseSync {
  private readonly earliestFrame: number;
  private readonly lagCount: number;
  /** One row of lagCount scores for each bin. */
  private readonly scores: Float32Array;
  /** For each bin, the number of lags that need no further search. */
  private readonly finishedLagCounts: Int32Array;
  /** For even and odd bins: the power of all tones in each frame, and the bin of their tone 0. */
  private readonly toneSums: { bin: number; sums: Float64Array }[];
  /** For each sync array, each symbol's distance in the spectrogram from the row of tone 0. */
  private readonly rowOffsets: Int32Array[];

  constructor(
    private readonly subBands: SubBands,
    private readonly spectrogram: Spectrogram,
    maxTimeOffsetMs: number,
  ) {
    const { mode } = subBands;
    const { binRange, frameCapacity } = spectrogram;
    const frameMs = 1000 / (mode.toneSpacingHz * FRAMES_PER_SYMBOL);
    this.earliestFrame = floor((mode.waveformStartMs - maxTimeOffsetMs) / frameMs);
    this.lagCount = ceil((2 * maxTimeOffsetMs) / frameMs) + 2;
    this.scores = new Float32Array((binRange.end + 1) * this.lagCount);
    this.finishedLagCounts = new Int32Array(binRange.end);
    this.toneSums = Array.from({ length: BINS_PER_TONE }, () => ({
      bin: -Infinity,
      sums: new Float64Array(frameCapacity),
    }));
    this.rowOffsets = mode.syncArrays.map(({ tones }) =>
      Int32Array.from(tones, (tone) => tone * BINS_PER_TONE * frameCapacity),
    );
  }

  /** Has every position that overlaps a signal at frequencyHz searched again. */
  reopenAround(frequencyHz: number): void {
    const bin = round(frequencyHz / this.spectrogram.binWidthHz);
    const reach = BINS_PER_TONE * (this.subBands.mode.toneCount + REOPEN_MARGIN_TONES);
    this.finishedLagCounts.fill(0, max(bin - reach, 0), bin + reach + 1);
  }

  /** Has the positions that lack symbols so far searched again. Call it before audio is added. */
  reopenIncomplete(): void {
    const { finishedLagCounts } = this;
    const completeLagCount = this.countLags(COMPLETE_SHARE);
    for (let bin = 0; bin < finishedLagCounts.length; bin++) {
      if (finishedLagCounts[bin] > completeLagCount) finishedLagCounts[bin] = completeLagCount;
    }
  }

  /** Returns the candidates with tone 0 in range, best first. */
  *findCandidates(range: FrequencyRange, isLastSearch: boolean): Task<Candidate[]> {
    const { spectrogram, finishedLagCounts } = this;
    const { binRange, binWidthHz } = spectrogram;
    const signalBinCount = BINS_PER_TONE * (this.subBands.mode.toneCount - 1);
    const endBin = min(round(range.upperHz / binWidthHz) + 1, binRange.end - signalBinCount);
    const endLag = this.countLags(MIN_RECEIVED_SHARE);
    const bins: number[] = [];
    for (const toneSum of this.toneSums) toneSum.bin = -Infinity;
    for (let bin = max(round(range.lowerHz / binWidthHz), binRange.first); bin < endBin; bin++) {
      if (finishedLagCounts[bin] >= endLag) continue;
      if (!spectrogram.isValid(bin)) yield* spectrogram.updateRows(bin);
      this.scoreBin(bin, endLag);
      if (bins.push(bin) % BINS_PER_STEP === 0) yield;
    }
    yield;

    const completeLagCount = isLastSearch ? endLag : this.countLags(COMPLETE_SHARE);
    const candidates: Candidate[] = [];
    for (const bin of bins) {
      this.collectPeaks(bin, endLag, completeLagCount, candidates);
      finishedLagCounts[bin] = endLag;
      if (bin % (BINS_PER_STEP * BINS_PER_STEP) === 0) yield;
    }
    return candidates.sort((first, second) => second.score - first.score);
  }

  /** Returns the number of lags at which receivedShare of a signal has arrived. */
  private countLags(receivedShare: number): number {
    const signalFrameCount = receivedShare * FRAMES_PER_SYMBOL * this.subBands.mode.symbolCount;
    const latestFrame = floor(this.spectrogram.frameCount + 1 - signalFrameCount);
    return max(min(latestFrame - this.earliestFrame + 1, this.lagCount), 0);
  }

  private sumTones(bin: number): Float64Array {
    const { powers, frameCapacity, frameCount } = this.spectrogram;
    const { toneCount } = this.subBands.mode;
    const toneSum = this.toneSums[bin % BINS_PER_TONE];
    const { sums } = toneSum;
    const toneStride = BINS_PER_TONE * frameCapacity;
    if (toneSum.bin === bin - BINS_PER_TONE) {
      const removedRow = toneSum.bin * frameCapacity;
      const addedRow = removedRow + toneCount * toneStride;
      for (let frame = 0; frame < frameCount; frame++) {
        sums[frame] += powers[addedRow + frame] - powers[removedRow + frame];
      }
    } else {
      sums.fill(0);
      for (let tone = 0, row = bin * frameCapacity; tone < toneCount; tone++, row += toneStride) {
        for (let frame = 0; frame < frameCount; frame++) sums[frame] += powers[row + frame];
      }
    }
    toneSum.bin = bin;
    return sums;
  }

  /** A symbol counts by its expected tone's share of the power, which resists interference. */
  private scoreBin(bin: number, endLag: number): void {
    const { scores, earliestFrame } = this;
    const { powers, frameCapacity, frameCount } = this.spectrogram;
    const { syncArrays, toneCount } = this.subBands.mode;
    const sums = this.sumTones(bin);
    const row = bin * frameCapacity;
    const arrayCount = syncArrays.length;
    const arrayLength = syncArrays[0].tones.length;
    const shareVariance = (toneCount - 1) / (toneCount * toneCount * (toneCount + 1));
    for (let lag = this.finishedLagCounts[bin]; lag < endLag; lag++) {
      let shareSum = 0;
      let symbolCount = 0;
      for (let arrayIndex = 0; arrayIndex < arrayCount; arrayIndex++) {
        const rowOffsets = this.rowOffsets[arrayIndex];
        const start =
          earliestFrame + lag + FRAMES_PER_SYMBOL * syncArrays[arrayIndex].firstSymbolIndex;
        const first = start < 0 ? (1 - start) >> 1 : 0;
        const receivedCount = (frameCount + 1 - start) >> 1;
        const end = receivedCount < arrayLength ? receivedCount : arrayLength;
        for (let index = first, frame = start + 2 * first; index < end; index++, frame += 2) {
          shareSum += powers[row + rowOffsets[index] + frame] / sums[frame];
        }
        if (end > first) symbolCount += end - first;
      }
      scores[bin * this.lagCount + lag] =
        (shareSum - symbolCount / toneCount) / sqrt(symbolCount * shareVariance);
    }
  }

  private collectPeaks(
    bin: number,
    endLag: number,
    completeLagCount: number,
    candidates: Candidate[],
  ): void {
    const { scores, lagCount, spectrogram } = this;
    for (let lag = this.finishedLagCounts[bin]; lag < endLag; lag++) {
      const index = bin * lagCount + lag;
      const score = scores[index];
      if (score < MIN_SYNC_SCORE) continue;
      const isPeak =
        score >= max(scores[index - lagCount], scores[index + lagCount]) &&
        (lag === this.finishedLagCounts[bin] || score >= scores[index - 1]) &&
        (lag === endLag - 1 || score >= scores[index + 1]);
      if (!isPeak) continue;
      candidates.push({
        frequencyHz: bin * spectrogram.binWidthHz,
        startSample: (this.earliestFrame + lag) * spectrogram.hopLength,
        score,
        isComplete: lag < completeLagCount,
      });
    }
  }
}
const REOPEN_MARGIN_TONES = 1;
