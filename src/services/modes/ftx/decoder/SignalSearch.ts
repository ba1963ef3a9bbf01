import type { FrequencyRange } from '../../../common/numbers';
import type { Task } from '../../../scheduling/TaskRunner';
import type { CandidateDecoder, DecodedSignal } from './CandidateDecoder';
import { CoarseSync } from './CoarseSync';
import type { QsoContext } from './decoderTypes';
import { Spectrogram } from './Spectrogram';
import type { SubBands } from './SubBands';
import { FILTER_REACH, Subtractor } from './Subtractor';

const { abs, max } = Math;

const MAX_PASS_COUNT = 6;
const MAX_CANDIDATES_PER_PASS = 200;
const MIN_OVERLAPPED_SCORE = 7;
const MIN_INCOMPLETE_SCORE = 4.5;

interface Subtraction {
  signal: DecodedSignal;
  /** The symbols before this one have been subtracted. */
  endSymbol: number;
}

/** Decodes and subtracts signals in passes, until a pass uncovers nothing new. */
export class SignalSearch {
  private readonly spectrogram: Spectrogram;
  private readonly coarseSync: CoarseSync;
  private readonly subtractor: Subtractor;
  /** By the signal's tones. */
  private readonly subtractions = new Map<string, Subtraction>();

  constructor(
    private readonly subBands: SubBands,
    private readonly candidateDecoder: CandidateDecoder,
    maxTimeOffsetMs: number,
    private readonly onSignal: (signal: DecodedSignal) => void,
  ) {
    this.spectrogram = new Spectrogram(subBands);
    this.coarseSync = new CoarseSync(subBands, this.spectrogram, maxTimeOffsetMs);
    this.subtractor = new Subtractor(subBands);
  }

  prepareForAudio(): void {
    this.coarseSync.reopenIncomplete();
  }

  *searchRange(range: FrequencyRange, context: QsoContext, isLastSearch: boolean): Task<void> {
    for (const subtraction of this.subtractions.values())
      yield* this.extendSubtraction(subtraction);
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
      const candidates = yield* this.coarseSync.findCandidates(range, isLastSearch);
      const subtractedHz: number[] = [];
      for (const candidate of candidates.slice(0, MAX_CANDIDATES_PER_PASS)) {
        if (!candidate.isComplete && candidate.score < MIN_INCOMPLETE_SCORE) continue;
        const isOverlapped = subtractedHz.some(
          (frequencyHz) =>
            abs(frequencyHz - candidate.frequencyHz) < this.subBands.mode.bandwidthHz,
        );
        if (isOverlapped && candidate.score < MIN_OVERLAPPED_SCORE) continue;
        yield;
        const signal = yield* this.candidateDecoder.decodeCandidate(
          isOverlapped ? { ...candidate, score: 3, isComplete: false } : candidate,
          context,
        );
        if (!signal || this.subtractions.has(signal.tones.join(''))) continue;
        const subtraction = { signal, endSymbol: 0 };
        this.subtractions.set(signal.tones.join(''), subtraction);
        this.onSignal(signal);
        yield;
        yield* this.extendSubtraction(subtraction);
        this.coarseSync.reopenAround(signal.frequencyHz);
        subtractedHz.push(signal.frequencyHz);
      }
      if (subtractedHz.length === 0) return;
    }
  }

  /** Subtracts the symbols that have arrived since the last call. */
  private *extendSubtraction(subtraction: Subtraction): Task<void> {
    const { signal } = subtraction;
    const received = this.subBands.getReceivedSymbols(signal.startSample, FILTER_REACH);
    const first = max(received.first, subtraction.endSymbol);
    if (first >= received.end) return;
    yield* this.subtractor.subtractSymbols(signal, { first, end: received.end });
    subtraction.endSymbol = received.end;
    this.spectrogram.invalidateSignal(
      signal.frequencyHz,
      signal.startSample + first * this.subBands.samplesPerSymbol,
    );
  }
}
