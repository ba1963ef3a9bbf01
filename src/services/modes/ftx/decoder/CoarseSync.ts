import type { FrequencyRange } from '../../../common/numbers';
import type { Task } from '../../../scheduling/TaskRunner';
import type { FtxModeName } from '../ftxModes';
import { BINS_PER_TONE, FRAMES_PER_SYMBOL, type Spectrogram } from './Spectrogram';
import type { SignalPosition, SubBands } from './SubBands';
import { SyncCorrelator } from './SyncCorrelator';

const { ceil, floor, max, min, round } = Math;

const MIN_SYNC_SCORE = 3.3;
/** FT4 has fewer positions at which noise can peak, so it can afford to try lower scores. */
const BASE_BONUSES: Record<FtxModeName, number> = { FT8: 0, FT4: 0.5 };
/** Added to the score where a station is due, so that weaker signals are tried there. */
const EXPECTED_SIGNAL_BONUS = 2;
/** With a smaller share of its symbols received, a signal cannot be decoded. */
const MIN_RECEIVED_SHARE = 0.68;
/** With this share of its symbols received, waiting for the rest gains nothing. */
const COMPLETE_SHARE = 0.96;
const SCORED_BINS_PER_STEP = 16;
const SCANNED_BINS_PER_STEP = 256;

export interface Candidate extends SignalPosition {
  /** The match with the sync arrays, in standard deviations of noise, plus any bonus. */
  score: number;
  /** False if a later search will offer the candidate again, with more of its symbols. */
  isComplete: boolean;
}

/**
 * Finds the sync arrays in the spectrogram. A lag is the start of a signal, in frames after the
 * earliest start. A position is searched again only when its audio has grown or changed.
 */
export class CoarseSync {
  private readonly frameMs: number;
  private readonly earliestFrame: number;
  private readonly lagCount: number;
  /** One row of lagCount scores for each bin. */
  private readonly scores: Float32Array;
  private readonly bonuses: Float32Array;
  /** For each bin, the number of lags that need no further search. */
  private readonly finishedLagCounts: Int32Array;
  private readonly correlator: SyncCorrelator;

  constructor(
    private readonly subBands: SubBands,
    private readonly spectrogram: Spectrogram,
    maxTimeOffsetMs: number,
  ) {
    const { mode } = subBands;
    const { binRange } = spectrogram;
    this.frameMs = 1000 / (mode.toneSpacingHz * FRAMES_PER_SYMBOL);
    this.earliestFrame = floor((mode.waveformStartMs - maxTimeOffsetMs) / this.frameMs);
    this.lagCount = ceil((2 * maxTimeOffsetMs) / this.frameMs) + 2;
    this.scores = new Float32Array((binRange.end + 1) * this.lagCount);
    this.bonuses = new Float32Array(this.scores.length).fill(BASE_BONUSES[mode.name]);
    this.finishedLagCounts = new Int32Array(binRange.end);
    this.correlator = new SyncCorrelator(mode, spectrogram);
  }

  /** Favours the positions next to frequencyHz and, if it is known, timeOffsetMs. */
  expectSignal(frequencyHz: number, timeOffsetMs?: number): void {
    const { lagCount } = this;
    let [firstLag, endLag] = [0, lagCount];
    if (timeOffsetMs !== undefined) {
      const lag =
        round((this.subBands.mode.waveformStartMs + timeOffsetMs) / this.frameMs) -
        this.earliestFrame;
      [firstLag, endLag] = [max(lag - 1, 0), min(lag + 2, lagCount)];
    }
    const centerBin = round(frequencyHz / this.spectrogram.binWidthHz);
    for (let bin = max(centerBin - 1, 1); bin <= centerBin + 1; bin++) {
      this.bonuses.fill(EXPECTED_SIGNAL_BONUS, bin * lagCount + firstLag, bin * lagCount + endLag);
    }
  }

  /** Whether a subtraction has changed the audio of candidate since it was found. */
  isReopened({ frequencyHz }: Candidate): boolean {
    return this.finishedLagCounts[round(frequencyHz / this.spectrogram.binWidthHz)] === 0;
  }

  /** Marks every position that overlaps a signal at frequencyHz for another search. */
  reopenAround(frequencyHz: number): void {
    const bin = round(frequencyHz / this.spectrogram.binWidthHz);
    const reach = BINS_PER_TONE * this.subBands.mode.toneCount;
    this.finishedLagCounts.fill(0, max(bin - reach, 0), bin + reach + 1);
  }

  /** Marks the positions that still lack symbols for another search. Call it before adding audio. */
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
    const lagScales = new Float32Array(endLag).map((_, lag) =>
      this.correlator.getScale(this.earliestFrame + lag),
    );
    for (let bin = max(round(range.lowerHz / binWidthHz), binRange.first); bin < endBin; bin++) {
      if (finishedLagCounts[bin] >= endLag) continue;
      if (!spectrogram.isValid(bin)) yield* spectrogram.updateRows(bin);
      this.scoreBin(bin, lagScales);
      if (bins.push(bin) % SCORED_BINS_PER_STEP === 0) yield;
    }

    const completeLagCount = isLastSearch ? endLag : this.countLags(COMPLETE_SHARE);
    const candidates: Candidate[] = [];
    for (let index = 0; index < bins.length; index++) {
      if (index % SCANNED_BINS_PER_STEP === 0) yield;
      this.collectPeaks(bins[index], endLag, completeLagCount, candidates);
      finishedLagCounts[bins[index]] = endLag;
    }
    yield;
    return candidates.sort((first, second) => second.score - first.score);
  }

  /** Returns the number of lags at which receivedShare of a signal has arrived. */
  private countLags(receivedShare: number): number {
    const signalFrameCount = receivedShare * FRAMES_PER_SYMBOL * this.subBands.mode.symbolCount;
    const latestFrame = floor(this.spectrogram.frameCount + 1 - signalFrameCount);
    return max(min(latestFrame - this.earliestFrame + 1, this.lagCount), 0);
  }

  private scoreBin(bin: number, lagScales: Float32Array): void {
    const { scores, bonuses, earliestFrame } = this;
    const firstLag = this.finishedLagCounts[bin];
    const endLag = lagScales.length;
    const sums = this.correlator.correlateBin(bin, earliestFrame + firstLag, endLag - firstLag);
    const row = bin * this.lagCount;
    for (let lag = firstLag; lag < endLag; lag++)
      scores[row + lag] = lagScales[lag] * sums[lag - firstLag] + bonuses[row + lag];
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
