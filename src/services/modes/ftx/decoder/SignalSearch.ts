import type { FrequencyRange } from '../../../common/numbers';
import type { Task } from '../../../scheduling/TaskRunner';
import type { CandidateDecoder, DecodedSignal } from './CandidateDecoder';
import { type Candidate, CoarseSync } from './CoarseSync';
import { FineSync } from './FineSync';
import { Spectrogram } from './Spectrogram';
import type { SubBands } from './SubBands';
import { FILTER_REACH, Subtractor } from './Subtractor';

const { max } = Math;

const MAX_PASS_COUNT = 6;
const MAX_CANDIDATES_PER_PASS = 200;
/** A candidate that will be offered again is tried now only from this sync score. */
const MIN_EARLY_SYNC_SCORE = 5.2;
/** Below this, a score from before a nearby subtraction is probably due to the subtracted signal. */
const MIN_STALE_SYNC_SCORE = 7;
/** Sync quality is the coarse score plus this multiple of the coherence from fine sync. */
const COHERENCE_WEIGHT = 8;
const MIN_SYNC_QUALITY = 7.5;
const MIN_EARLY_SYNC_QUALITY = 9.5;

interface Subtraction {
  signal: DecodedSignal;
  /** The symbols before this one have been subtracted. */
  endSymbol: number;
}

/** Decodes and subtracts signals in passes, until a pass uncovers nothing new. */
export class SignalSearch {
  readonly coarseSync: CoarseSync;

  private readonly spectrogram: Spectrogram;
  private readonly fineSync: FineSync;
  private readonly subtractor: Subtractor;
  private readonly subtractions: Subtraction[] = [];

  constructor(
    private readonly subBands: SubBands,
    private readonly candidateDecoder: CandidateDecoder,
    maxTimeOffsetMs: number,
    private readonly onSignal: (signal: DecodedSignal) => void,
  ) {
    this.spectrogram = new Spectrogram(subBands);
    this.coarseSync = new CoarseSync(subBands, this.spectrogram, maxTimeOffsetMs);
    this.fineSync = new FineSync(subBands);
    this.subtractor = new Subtractor(subBands);
  }

  *searchRange(range: FrequencyRange, isLastSearch: boolean): Task<void> {
    const { subtractions } = this;
    for (const subtraction of subtractions) yield* this.extendSubtraction(subtraction);
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
      const candidates = yield* this.coarseSync.findCandidates(range, isLastSearch);
      const earlierCount = subtractions.length;
      for (const candidate of candidates.slice(0, MAX_CANDIDATES_PER_PASS)) {
        yield;
        if (!this.coarseSync.isReopened(candidate)) {
          yield* this.tryCandidate(candidate);
        } else if (candidate.score >= MIN_STALE_SYNC_SCORE) {
          // The next pass offers it again, so it gets the least effort now.
          yield* this.tryCandidate({
            ...candidate,
            score: MIN_EARLY_SYNC_SCORE,
            isComplete: false,
          });
        }
      }
      if (subtractions.length === earlierCount) return;
    }
  }

  private *tryCandidate(candidate: Candidate): Task<void> {
    const { score, isComplete } = candidate;
    if (!isComplete && score < MIN_EARLY_SYNC_SCORE) return;
    const { position, coherence } = this.fineSync.refinePosition(candidate);
    const quality = score + COHERENCE_WEIGHT * coherence;
    // In digital silence the quality is NaN.
    if (!(quality >= (isComplete ? MIN_SYNC_QUALITY : MIN_EARLY_SYNC_QUALITY))) return;

    const signal = yield* this.candidateDecoder.decodeCandidate({ ...candidate, ...position });
    if (!signal || this.isDuplicate(signal)) return;
    const subtraction = { signal, endSymbol: 0 };
    this.subtractions.push(subtraction);
    this.onSignal(signal);
    yield;
    yield* this.extendSubtraction(subtraction);
    this.coarseSync.reopenAround(signal.frequencyHz);
  }

  /** Compares tones, because a hash in the text may have been resolved in the meantime. */
  private isDuplicate({ tones }: DecodedSignal): boolean {
    return this.subtractions.some(({ signal }) =>
      signal.tones.every((tone, index) => tone === tones[index]),
    );
  }

  /** Subtracts the symbols that have arrived since the last call. */
  private *extendSubtraction(subtraction: Subtraction): Task<void> {
    const { subBands } = this;
    const { signal } = subtraction;
    const received = subBands.getReceivedSymbols(signal.startSample, FILTER_REACH);
    const first = max(received.first, subtraction.endSymbol);
    if (first >= received.end) return;
    yield* this.subtractor.subtractSymbols(signal, { first, end: received.end });
    subtraction.endSymbol = received.end;
    const firstSample = signal.startSample + first * subBands.samplesPerSymbol;
    this.spectrogram.invalidateSignal(signal.frequencyHz, firstSample);
  }
}
