import type { Task } from '../../../scheduling/TaskRunner';
import { applyScrambling, mapCodewordToTones } from '../coding/channelCoding';
import { CODEWORD_BIT_COUNT, PAYLOAD_BIT_COUNT } from '../coding/ldpcCode';
import type { CallsignHashTable } from '../message/CallsignHashTable';
import { getMessageType, unpackMessage } from '../message/messageCodec';
import { BeliefPropagation } from './BeliefPropagation';
import { demapSymbols } from './bitMetrics';
import type { Candidate } from './CoarseSync';
import type { QsoContext } from './decoderTypes';
import { demodulateTones } from './demodulateTones';
import { FineSync } from './FineSync';
import { type Hypotheses, measureDisagreement } from './Hypotheses';
import { measureSignal, type MeasuredSignal } from './measureSignal';
import { measureSurprisal } from './measureSurprisal';
import { OrderedStatistics } from './OrderedStatistics';
import { PhaseTracker } from './PhaseTracker';
import type { SubBands } from './SubBands';
import { ToneWeighting } from './ToneWeighting';

// How far the phase wanders per symbol on three kinds of path, in square radians.
const STABLE_PHASE_VARIANCE = 0.006;
const FADING_PHASE_VARIANCE = 0.1;
const FLUTTER_PHASE_VARIANCE = 1.5;

const COHERENCE_WEIGHT = 4;
const MIN_SYNC_QUALITY = 5.6;
const MIN_LIKELIHOOD = -20;
const MAX_OSD_FAILED_COUNT = 30;
const MAX_DISAGREEMENT = 0.2;

// By how many nats the evidence for a message must exceed its surprisal.
const MIN_MARGIN = 9;
const MIN_CONVERGED_MARGIN = -10;
const CONFIDENT_MARGIN = 13;
const MIN_EVIDENCE = 15;

interface Verdict {
  message: string;
  tones: Uint8Array;
  isLowConfidence: boolean;
}

export interface DecodedSignal extends Verdict, MeasuredSignal {}

/** Takes one candidate from fine sync to a message, giving up as early as it can. */
export class CandidateDecoder {
  private readonly fineSync: FineSync;
  private readonly toneValues: Float32Array;
  private readonly weighting: ToneWeighting;
  private readonly tracker: PhaseTracker;
  private readonly beliefPropagation: BeliefPropagation;
  private readonly orderedStatistics = new OrderedStatistics();

  constructor(
    private readonly subBands: SubBands,
    private readonly hashTable: CallsignHashTable,
    private readonly hypotheses: Hypotheses,
  ) {
    const { mode } = subBands;
    this.fineSync = new FineSync(subBands);
    this.toneValues = new Float32Array(2 * mode.symbolCount * mode.toneCount);
    this.weighting = new ToneWeighting(mode);
    this.tracker = new PhaseTracker(mode, this.weighting);
    this.beliefPropagation = new BeliefPropagation(mode.bitsPerSymbol);
  }

  *decodeCandidate(candidate: Candidate, context: QsoContext): Task<DecodedSignal | undefined> {
    const position = this.fineSync.refinePosition(candidate);
    if (!(candidate.score + COHERENCE_WEIGHT * position.coherence >= MIN_SYNC_QUALITY))
      return undefined;
    demodulateTones(this.subBands, position, this.toneValues);
    this.weighting.weighTones(this.toneValues);
    yield;
    const verdict = yield* this.findMessage({ ...candidate, ...position }, context);
    return (
      verdict && {
        ...verdict,
        ...measureSignal(this.subBands, position, this.toneValues, verdict.tones),
      }
    );
  }

  private *findMessage(candidate: Candidate, context: QsoContext): Task<Verdict | undefined> {
    const { tracker, hypotheses } = this;
    for (const phaseVariance of [
      FADING_PHASE_VARIANCE,
      STABLE_PHASE_VARIANCE,
      FLUTTER_PHASE_VARIANCE,
    ]) {
      if (phaseVariance === STABLE_PHASE_VARIANCE) tracker.removeFrequencyError();
      const likelihood = tracker.trackForward(phaseVariance);
      if (phaseVariance === FADING_PHASE_VARIANCE && !(likelihood >= MIN_LIKELIHOOD))
        return undefined;
      tracker.computeSymbolMetrics(phaseVariance);
      const verdict = yield* this.searchCodewords(
        hypotheses.defaultPriorLlrs,
        phaseVariance,
        candidate,
        context,
      );
      if (verdict) return verdict;
      if (!candidate.isComplete) continue;
      const llrs = new Float32Array(CODEWORD_BIT_COUNT);
      demapSymbols(this.subBands.mode.bitsPerSymbol, tracker.symbolMetrics, llrs.slice(), llrs);
      for (const hypothesis of hypotheses.listHypotheses(candidate.frequencyHz, context)) {
        if (measureDisagreement(hypothesis, llrs) > MAX_DISAGREEMENT) continue;
        const assumedVerdict = yield* this.searchCodewords(
          hypothesis.priorLlrs,
          phaseVariance,
          candidate,
          context,
        );
        if (assumedVerdict) return assumedVerdict;
      }
    }
    return undefined;
  }

  private *searchCodewords(
    priorLlrs: Float32Array,
    phaseVariance: number,
    candidate: Candidate,
    context: QsoContext,
  ): Task<Verdict | undefined> {
    const { beliefPropagation } = this;
    const converged = beliefPropagation.findCodeword(this.tracker.symbolMetrics, priorLlrs);
    yield;
    if (converged)
      return this.judgeCodeword(
        converged,
        phaseVariance,
        context,
        priorLlrs === this.hypotheses.defaultPriorLlrs,
      );
    if (!candidate.isComplete || beliefPropagation.fewestFailedCount > MAX_OSD_FAILED_COUNT)
      return undefined;
    const codewords = this.orderedStatistics.findCodewords(beliefPropagation.summedBeliefs);
    yield;
    for (const codeword of codewords) {
      const verdict = this.judgeCodeword(codeword, phaseVariance, context, false);
      if (verdict) return verdict;
    }
    return undefined;
  }

  private judgeCodeword(
    codeword: Uint8Array,
    phaseVariance: number,
    context: QsoContext,
    hasConverged: boolean,
  ): Verdict | undefined {
    const { mode } = this.subBands;
    const tones = mapCodewordToTones(mode, codeword);
    const evidence = this.tracker.measureEvidence(tones, phaseVariance);
    if (evidence < MIN_EVIDENCE) return undefined;
    const payload = applyScrambling(mode, codeword.subarray(0, PAYLOAD_BIT_COUNT));
    const message = unpackMessage(payload, this.hashTable);
    if (!message) return undefined;
    const margin =
      evidence - measureSurprisal(message, getMessageType(payload), this.hashTable, context);
    if (margin < (hasConverged ? MIN_CONVERGED_MARGIN : MIN_MARGIN)) return undefined;
    return { message, tones, isLowConfidence: !hasConverged && margin < CONFIDENT_MARGIN };
  }
}
