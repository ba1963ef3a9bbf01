import type { Task } from '../../../scheduling/TaskRunner';
import { applyScrambling, mapCodewordToTones } from '../coding/channelCoding';
import { PAYLOAD_BIT_COUNT } from '../coding/ldpcCode';
import type { FtxMode } from '../ftxModes';
import type { CallsignHashTable } from '../message/CallsignHashTable';
import { getMessageType, unpackMessage } from '../message/messageCodec';
import { BeliefPropagation } from './BeliefPropagation';
import { computeChannelLlrs } from './bitMetrics';
import type { Candidate } from './CoarseSync';
import { type Hypotheses, measureAgreement } from './Hypotheses';
import { measureSurprisal } from './measureSurprisal';
import { OrderedStatistics } from './OrderedStatistics';
import type { PhaseTracker } from './PhaseTracker';
import { rateConfidence, sumFields } from './rateConfidence';

/** Below this certainty after belief propagation, ordered statistics rarely succeed. */
const MIN_CERTAINTY = 0.45;
/** In standard deviations. Unrelated bits reach it in 2% of candidates. */
const MIN_AGREEMENT = 2;
/** In nats. No message is accepted on less, however likely it is. */
const MIN_EVIDENCE = 20;

export interface FoundMessage {
  message: string;
  tones: Uint8Array;
  isLowConfidence: boolean;
}

/** Turns the symbol metrics of a phase tracker into a message that the evidence supports. */
export class MessageSearch {
  private readonly beliefPropagation: BeliefPropagation;
  private readonly orderedStatistics = new OrderedStatistics();

  constructor(
    private readonly mode: FtxMode,
    private readonly hashTable: CallsignHashTable,
    private readonly hypotheses: Hypotheses,
  ) {
    this.beliefPropagation = new BeliefPropagation(mode.bitsPerSymbol);
  }

  /** A candidate that is not complete gets belief propagation only. */
  *findMessage(tracker: PhaseTracker, candidate: Candidate): Task<FoundMessage | undefined> {
    const { hypotheses } = this;
    const metrics = tracker.computeSymbolMetrics();
    let found = yield* this.searchCodewords(
      tracker,
      metrics,
      hypotheses.defaultPriorLlrs,
      candidate,
    );
    if (found || !candidate.isComplete) return found;

    const channelLlrs = computeChannelLlrs(this.mode.bitsPerSymbol, metrics);
    for (const priorLlrs of hypotheses.listPriorLlrs(candidate.frequencyHz)) {
      if (measureAgreement(priorLlrs, channelLlrs) < MIN_AGREEMENT) continue;
      yield;
      found = yield* this.searchCodewords(tracker, metrics, priorLlrs, candidate);
      if (found) break;
    }
    return found;
  }

  private *searchCodewords(
    tracker: PhaseTracker,
    metrics: Float32Array,
    priorLlrs: Float32Array,
    { isComplete }: Candidate,
  ): Task<FoundMessage | undefined> {
    const { beliefPropagation } = this;
    const converged = beliefPropagation.findCodeword(metrics, priorLlrs);
    yield;
    if (converged)
      return this.verifyCodeword(
        tracker,
        converged,
        priorLlrs === this.hypotheses.defaultPriorLlrs,
      );
    if (!isComplete || beliefPropagation.measureCertainty() < MIN_CERTAINTY) return undefined;
    const codewords = this.orderedStatistics.findCodewords(beliefPropagation.summedBeliefs);
    yield;
    for (const codeword of codewords) {
      const found = this.verifyCodeword(tracker, codeword, false);
      if (found) return found;
    }
    return undefined;
  }

  private verifyCodeword(
    tracker: PhaseTracker,
    codeword: Uint8Array,
    hasConverged: boolean,
  ): FoundMessage | undefined {
    const { mode, hashTable } = this;
    const tones = mapCodewordToTones(mode, codeword);
    const evidence = tracker.measureEvidence(tones);
    if (sumFields(evidence) < MIN_EVIDENCE) return undefined;
    const payload = applyScrambling(mode, codeword.slice(0, PAYLOAD_BIT_COUNT));
    const message = unpackMessage(payload, hashTable);
    if (!message) return undefined;
    const surprisal = measureSurprisal(
      message,
      getMessageType(payload),
      hashTable,
      this.hypotheses.context,
    );
    const confidence = rateConfidence(evidence, surprisal, hasConverged);
    return confidence === 'rejected'
      ? undefined
      : { message, tones, isLowConfidence: confidence === 'low' };
  }
}
