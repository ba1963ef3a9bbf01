import type { Task } from '../../../scheduling/TaskRunner';
import type { Candidate } from './CoarseSync';
import { demodulateTones } from './demodulateTones';
import { type MeasuredSignal, measureSignal } from './measureSignal';
import type { FoundMessage, MessageSearch } from './MessageSearch';
import { PhaseTracker } from './PhaseTracker';
import type { SubBands } from './SubBands';
import { ToneWeighting } from './ToneWeighting';

// How far the phase wanders per symbol on three kinds of path, in square radians.
const STABLE_PHASE_VARIANCE = 0.015;
const FADING_PHASE_VARIANCE = 0.15;
const FLUTTER_PHASE_VARIANCE = 1.5;

/** A candidate is noise unless its log-likelihood, plus a credit for its sync score, reaches this. */
const MIN_LOG_LIKELIHOOD = 15;
const LOG_LIKELIHOOD_PER_SYNC_SCORE = 3;
const MIN_FLUTTER_SYNC_SCORE = 6;
/** Operators can replace their message while sending. This much of a strong signal is then ignored. */
const REPLACED_SHARE = 0.3;
const MIN_REPLACED_SYNC_SCORE = 10;

export interface DecodedSignal extends FoundMessage, MeasuredSignal {}

/** Demodulates one candidate and tries the kinds of path that could explain it. */
export class CandidateDecoder {
  private readonly toneValues: Float32Array;
  private readonly weighting: ToneWeighting;
  private readonly stableTracker: PhaseTracker;
  private readonly fadingTracker: PhaseTracker;
  private readonly flutterTracker: PhaseTracker;

  constructor(
    private readonly subBands: SubBands,
    private readonly messageSearch: MessageSearch,
  ) {
    const { mode } = subBands;
    this.toneValues = new Float32Array(2 * mode.symbolCount * mode.toneCount);
    this.weighting = new ToneWeighting(mode);
    this.stableTracker = new PhaseTracker(mode, this.weighting, STABLE_PHASE_VARIANCE);
    this.fadingTracker = new PhaseTracker(mode, this.weighting, FADING_PHASE_VARIANCE);
    this.flutterTracker = new PhaseTracker(mode, this.weighting, FLUTTER_PHASE_VARIANCE);
  }

  /** candidate has been through fine sync. */
  *decodeCandidate(candidate: Candidate): Task<DecodedSignal | undefined> {
    const { subBands, toneValues } = this;
    demodulateTones(subBands, candidate, toneValues);
    this.weighting.weighTones(toneValues);
    yield;
    for (const tracker of this.selectTrackers(candidate)) {
      const found = yield* this.messageSearch.findMessage(tracker, candidate);
      if (found)
        return { ...found, ...measureSignal(subBands, candidate, toneValues, found.tones) };
    }
    return undefined;
  }

  /** Yields each tracker worth trying, after its forward pass. Each follows a failure of the last. */
  private *selectTrackers({ score, isComplete }: Candidate): Generator<PhaseTracker> {
    const { weighting, stableTracker, fadingTracker, flutterTracker } = this;
    const logLikelihood = fadingTracker.trackForward();
    if (logLikelihood + LOG_LIKELIHOOD_PER_SYNC_SCORE * score < MIN_LOG_LIKELIHOOD) return;
    yield fadingTracker;

    if (score >= MIN_FLUTTER_SYNC_SCORE) {
      flutterTracker.trackForward();
      yield flutterTracker;
    }
    if (!isComplete) return;

    weighting.removePhaseAdvance(fadingTracker.measurePhaseAdvance());
    if (stableTracker.trackForward() > logLikelihood) yield stableTracker;

    if (score >= MIN_REPLACED_SYNC_SCORE) {
      weighting.eraseSymbols(Math.round(REPLACED_SHARE * this.subBands.mode.symbolCount));
      fadingTracker.trackForward();
      yield fadingTracker;
    }
  }
}
