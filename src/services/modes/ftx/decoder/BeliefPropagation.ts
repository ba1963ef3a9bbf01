import { hasValidCrc } from '../coding/crc';
import { CHECK_COUNT, CODEWORD_BIT_COUNT, PARITY_CHECKS } from '../coding/ldpcCode';
import { demapSymbols } from './bitMetrics';

/** Corrects the overconfidence of the min-sum approximation. */
const MIN_SUM_SCALE = 0.75;
const MAX_ITERATION_COUNT = 20;
const MAX_STALLED_ITERATION_COUNT = 4;
/** The beliefs after this many iterations are summed for ordered-statistics decoding. */
const SUMMED_ITERATION_COUNT = 3;
const ABORT_FAILED_COUNT = 26;

/** Layered min-sum decoding of the LDPC code, with the symbols demapped again in each iteration. */
export class BeliefPropagation {
  /** After a failure, an LLR for each bit that is more reliable than the channel's alone. */
  readonly summedBeliefs = new Float32Array(CODEWORD_BIT_COUNT);

  private readonly edgeBits = new Uint8Array(PARITY_CHECKS.flat());
  private readonly checkDegrees = new Uint8Array(PARITY_CHECKS.map((bits) => bits.length));
  private readonly messages = new Float32Array(this.edgeBits.length);
  private readonly channelLlrs = new Float32Array(CODEWORD_BIT_COUNT);
  private readonly beliefs = new Float32Array(CODEWORD_BIT_COUNT);
  fewestFailedCount = 0;

  constructor(private readonly bitsPerSymbol: number) {}

  /** Returns a codeword with a valid CRC. priorLlrs is what is assumed about each bit. */
  findCodeword(symbolMetrics: Float32Array, priorLlrs: Float32Array): Uint8Array | undefined {
    const { beliefs, summedBeliefs, channelLlrs, bitsPerSymbol } = this;
    this.messages.fill(0);
    beliefs.set(priorLlrs);
    demapSymbols(bitsPerSymbol, symbolMetrics, beliefs, channelLlrs.fill(0));
    summedBeliefs.set(beliefs);

    this.fewestFailedCount = CHECK_COUNT;
    for (let iteration = 1, bestIteration = 0; iteration <= MAX_ITERATION_COUNT; iteration++) {
      const failedCount = this.updateChecks();
      if (failedCount === 0) return this.getCodeword();
      demapSymbols(bitsPerSymbol, symbolMetrics, beliefs, channelLlrs);
      if (iteration <= SUMMED_ITERATION_COUNT) {
        for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++) summedBeliefs[bit] += beliefs[bit];
      }
      if (failedCount < this.fewestFailedCount) {
        this.fewestFailedCount = failedCount;
        bestIteration = iteration;
      }
      if (iteration - bestIteration >= MAX_STALLED_ITERATION_COUNT) break;
      if (iteration >= SUMMED_ITERATION_COUNT && this.fewestFailedCount > ABORT_FAILED_COUNT) break;
    }
    return undefined;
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
    const codeword = new Uint8Array(CODEWORD_BIT_COUNT);
    for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++)
      codeword[bit] = this.beliefs[bit] < 0 ? 1 : 0;
    return hasValidCrc(codeword) ? codeword : undefined;
  }
}
