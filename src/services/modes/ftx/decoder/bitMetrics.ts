import { CODEWORD_BIT_COUNT } from '../coding/ldpcCode';

const { max } = Math;

// A log-likelihood ratio (LLR) is positive when a bit is more likely 0. Each bit's LLR compares the
// best symbol value in which it is 0 with the best in which it is 1, given what beliefs say about
// the other bits of the symbol. A metric's name holds the bits of its symbol value.

function demapTwoBits(metrics: Float32Array, beliefs: Float32Array, llrs: Float32Array): void {
  for (let bit = 0, source = 0; bit < CODEWORD_BIT_COUNT; bit += 2, source += 4) {
    const metric00 = metrics[source];
    const metric01 = metrics[source + 1];
    const metric10 = metrics[source + 2];
    const metric11 = metrics[source + 3];
    const first = beliefs[bit] - llrs[bit];
    const second = beliefs[bit + 1] - llrs[bit + 1];
    const firstLlr = max(metric00, metric01 - second) - max(metric10, metric11 - second);
    const secondLlr = max(metric00, metric10 - first) - max(metric01, metric11 - first);
    llrs[bit] = firstLlr;
    llrs[bit + 1] = secondLlr;
    beliefs[bit] = first + firstLlr;
    beliefs[bit + 1] = second + secondLlr;
  }
}

function demapThreeBits(metrics: Float32Array, beliefs: Float32Array, llrs: Float32Array): void {
  for (let bit = 0, source = 0; bit < CODEWORD_BIT_COUNT; bit += 3, source += 8) {
    const first = beliefs[bit] - llrs[bit];
    const second = beliefs[bit + 1] - llrs[bit + 1];
    const third = beliefs[bit + 2] - llrs[bit + 2];
    const metric000 = metrics[source];
    const metric001 = metrics[source + 1] - third;
    const metric010 = metrics[source + 2] - second;
    const metric011 = metrics[source + 3] - second - third;
    const metric100 = metrics[source + 4] - first;
    const metric101 = metrics[source + 5] - first - third;
    const metric110 = metrics[source + 6] - first - second;
    const metric111 = metrics[source + 7] - first - second - third;
    beliefs[bit] =
      max(metric000, metric001, metric010, metric011) -
      max(metric100, metric101, metric110, metric111);
    beliefs[bit + 1] =
      max(metric000, metric001, metric100, metric101) -
      max(metric010, metric011, metric110, metric111);
    beliefs[bit + 2] =
      max(metric000, metric010, metric100, metric110) -
      max(metric001, metric011, metric101, metric111);
    llrs[bit] = beliefs[bit] - first;
    llrs[bit + 1] = beliefs[bit + 1] - second;
    llrs[bit + 2] = beliefs[bit + 2] - third;
  }
}

/**
 * Turns symbol metrics into bit LLRs. beliefs holds everything known about each bit, of which llrs
 * is the channel's part; both are updated.
 */
export function demapSymbols(
  bitsPerSymbol: number,
  metrics: Float32Array,
  beliefs: Float32Array,
  llrs: Float32Array,
): void {
  (bitsPerSymbol === 2 ? demapTwoBits : demapThreeBits)(metrics, beliefs, llrs);
}

/** Returns the bit LLRs from the symbol metrics alone. */
export function computeChannelLlrs(bitsPerSymbol: number, metrics: Float32Array): Float32Array {
  const llrs = new Float32Array(CODEWORD_BIT_COUNT);
  demapSymbols(bitsPerSymbol, metrics, new Float32Array(CODEWORD_BIT_COUNT), llrs);
  return llrs;
}

export function decideBits(llrs: Float32Array): Uint8Array {
  const bits = new Uint8Array(CODEWORD_BIT_COUNT);
  for (let bit = 0; bit < CODEWORD_BIT_COUNT; bit++) if (llrs[bit] < 0) bits[bit] = 1;
  return bits;
}
