import { hasValidCrc } from '../coding/crc';
import { CHECK_COUNT, CODEWORD_BIT_COUNT, PARITY_CHECKS } from '../coding/ldpcCode';
import { decideBits, demapSymbols } from './bitMetrics';

const { abs, min } = Math;

/** Corrects the overconfidence of the min-sum approximation. */
const MIN_SUM_SCALE = 0.75;
const MAX_ITERATION_COUNT = 12;
const MAX_STALLED_ITERATION_COUNT = 3;
/** The beliefs of this many first iterations are summed for ordered-statistics decoding. */
const SUMMED_ITERATION_COUNT = 3;
/** A summed belief of this magnitude counts as decided. */
const CERTAIN_BELIEF = 16;
/** With more failed checks than this after the summed iterations, convergence is unlikely. */
const ABORT_FAILED_COUNT = 22;

/** Layered min-sum decoding of the LDPC code, with the symbols demapped again in each iteration. */
export class BeliefPropagation {
  /** After a failure, an LLR for each bit that is more reliable than the channel's alone. */
  readonly summedBeliefs = new Float32Array(CODEWORD_BIT_COUNT);

  private readonly edgeBits = new Uint8Array(PARITY_CHECKS.flat());
  private readonly checkDegrees = new Uint8Array(PARITY_CHECKS.map((bits) => bits.length));
  private readonly messages = new Float32Array(this.edgeBits.length);
  private readonly channelLlrs = new Float32Array(CODEWORD_BIT_COUNT);
  private readonly beliefs = new Float32Array(CODEWORD_BIT_COUNT);

  constructor(private readonly bitsPerSymbol: number) {}

  /** Returns a codeword with a valid CRC. priorLlrs is what is assumed about each bit. */
  findCodeword(symbolMetrics: Float32Array, priorLlrs: Float32Array): Uint8Array | undefined {
    const { beliefs, summedBeliefs, channelLlrs, bitsPerSymbol } = this;
    this.messages.fill(0);
    beliefs.set(priorLlrs);
    demapSymbols(bitsPerSymbol, symbolMetrics, beliefs, channelLlrs.fill(0));
    summedBeliefs.set(beliefs);

    let fewestFailedCount = CHECK_COUNT;
    for (let iteration = 1, bestIteration = 0; iteration <= MAX_ITERATION_COUNT; iteration++) {
      const failedCount = this.updateChecks();
      if (failedCount === 0) return this.getCodeword();
      demapSymbols(bitsPerSymbol, symbolMetrics, beliefs, channelLlrs);
      if (iteration <= SUMMED_ITERATION_COUNT) {
        for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++) summedBeliefs[bit] += beliefs[bit];
      }
      if (failedCount < fewestFailedCount) {
        fewestFailedCount = failedCount;
        bestIteration = iteration;
      }
      if (iteration - bestIteration >= MAX_STALLED_ITERATION_COUNT) break;
      if (iteration >= SUMMED_ITERATION_COUNT && fewestFailedCount > ABORT_FAILED_COUNT) break;
    }
    return undefined;
  }

  /** Returns how decided summedBeliefs is, from 0 to 1. */
  measureCertainty(): number {
    const { summedBeliefs } = this;
    let sum = 0;
    for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++)
      sum += min(abs(summedBeliefs[bit]) / CERTAIN_BELIEF, 1);
    return sum / CODEWORD_BIT_COUNT;
  }

  /** Returns the number of checks that the beliefs failed when their turn came. */
  private updateChecks(): number {
    const { edgeBits, checkDegrees, messages, beliefs } = this;
    let failedCount = 0;
    for (let check = 0, firstEdge = 0; check < CHECK_COUNT; check++) {
      const endEdge = firstEdge + checkDegrees[check];
      let smallest = Infinity;
      let secondSmallest = Infinity;
      let smallestEdge = 0;
      let scale = MIN_SUM_SCALE;
      let hasFailed = false;
      for (let edge = firstEdge; edge < endEdge; edge++) {
        const belief = beliefs[edgeBits[edge]];
        if (belief < 0) hasFailed = !hasFailed;
        let magnitude = belief - messages[edge];
        if (magnitude < 0) {
          magnitude = -magnitude;
          scale = -scale;
        }
        if (magnitude >= secondSmallest) continue;
        if (magnitude < smallest) {
          secondSmallest = smallest;
          smallest = magnitude;
          smallestEdge = edge;
        } else {
          secondSmallest = magnitude;
        }
      }
      smallest *= scale;
      secondSmallest *= scale;
      for (let edge = firstEdge; edge < endEdge; edge++) {
        const bit = edgeBits[edge];
        const input = beliefs[bit] - messages[edge];
        let message = edge === smallestEdge ? secondSmallest : smallest;
        if (input < 0) message = -message;
        messages[edge] = message;
        beliefs[bit] = input + message;
      }
      if (hasFailed) failedCount++;
      firstEdge = endEdge;
    }
    return failedCount;
  }

  private getCodeword(): Uint8Array | undefined {
    const codeword = decideBits(this.beliefs);
    return hasValidCrc(codeword) ? codeword : undefined;
  }
}
