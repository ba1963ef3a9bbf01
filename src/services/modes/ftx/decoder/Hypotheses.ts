import { applyScrambling } from '../coding/channelCoding';
import { CODEWORD_BIT_COUNT, PAYLOAD_BIT_COUNT } from '../coding/ldpcCode';
import type { FtxMode } from '../ftxModes';
import { isStandardCallsign } from '../message/callsignField';
import { parseMessage } from '../message/parseMessage';
import { STANDARD_FORMAT } from '../message/qsoFormats';
import type { FtxDecode, QsoContext } from './decoderTypes';
import type { IndexRange } from './SubBands';

const { abs, sqrt } = Math;

// Bits of a standard message. A callsign ends with its flag for /R or /P.
export const ADDRESSEE_BITS = { first: 0, end: 29 };
export const SENDER_BITS = { first: 29, end: 58 };
const ADDRESSEE_FLAG_BIT = { first: 28, end: 29 };
const SENDER_FLAG_BIT = { first: 57, end: 58 };
const TYPE_BITS = { first: 74, end: 77 };

/** Stands in for a callsign whose bits a hypothesis leaves open. */
const ANY_CALLSIGN = 'A1A';
const CERTAIN_LLR = 100;
/** About 95% of messages are of the standard type, without /R or /P. */
const LIKELY_LLR = 3;

function formatCallsign(callsign = ANY_CALLSIGN): string {
  return callsign === 'CQ' || isStandardCallsign(callsign) ? callsign : `<${callsign}>`;
}

/**
 * What a signal is likely to say, for a-priori decoding. A hypothesis is an LLR for each bit of the
 * codeword, which is 0 where it assumes nothing.
 */
export class Hypotheses {
  /** Favours the standard message type without excluding any other. */
  readonly defaultPriorLlrs: Float32Array;
  context: QsoContext = {};

  /** By the two callsigns. */
  private readonly cache = new Map<string, Float32Array>();

  constructor(
    private readonly mode: FtxMode,
    private readonly earlierDecodes: readonly FtxDecode[],
  ) {
    this.defaultPriorLlrs = this.createPriorLlrs(LIKELY_LLR);
  }

  /** Returns the hypotheses for a signal at frequencyHz, the most specific first. */
  listPriorLlrs(frequencyHz: number): Set<Float32Array> {
    const { ownCallsign, partnerCallsign } = this.context;
    const hypotheses = new Set<Float32Array>();
    if (ownCallsign && partnerCallsign)
      hypotheses.add(this.assumeCallsigns(ownCallsign, partnerCallsign));
    for (const decode of this.earlierDecodes) {
      if (abs(decode.frequencyHz - frequencyHz) > this.mode.toneSpacingHz) continue;
      for (const { addressee = 'CQ', sender } of parseMessage(decode.message)) {
        if (!sender) continue;
        hypotheses.add(this.assumeCallsigns(addressee, sender));
        hypotheses.add(this.assumeCallsigns(undefined, sender));
      }
    }
    if (ownCallsign) hypotheses.add(this.assumeCallsigns(ownCallsign));
    return hypotheses.add(this.assumeCallsigns('CQ'));
  }

  private assumeCallsigns(addressee?: string, sender?: string): Float32Array {
    const key = `${addressee} ${sender}`;
    const priorLlrs = this.cache.get(key) ?? this.createPriorLlrs(CERTAIN_LLR, addressee, sender);
    this.cache.set(key, priorLlrs);
    return priorLlrs;
  }

  /** Assumes nothing if a callsign cannot be sent. */
  private createPriorLlrs(llr: number, addressee?: string, sender?: string): Float32Array {
    const priorLlrs = new Float32Array(CODEWORD_BIT_COUNT);
    const payload = STANDARD_FORMAT.pack(`${formatCallsign(addressee)} ${formatCallsign(sender)}`);
    if (!payload) return priorLlrs;
    const bits = applyScrambling(this.mode, payload);
    const assumedRanges: IndexRange[] = [
      addressee ? ADDRESSEE_BITS : ADDRESSEE_FLAG_BIT,
      sender ? SENDER_BITS : SENDER_FLAG_BIT,
      TYPE_BITS,
    ];
    for (const { first, end } of assumedRanges) {
      for (let bit = first; bit < end; bit++) priorLlrs[bit] = bits[bit] ? -llr : llr;
    }
    return priorLlrs;
  }
}

/** Returns the correlation of a hypothesis with the received bits, in standard deviations. */
export function measureAgreement(priorLlrs: Float32Array, channelLlrs: Float32Array): number {
  let sum = 0;
  let squareSum = 0;
  for (let bit = 0; bit < PAYLOAD_BIT_COUNT; bit++) {
    const product = priorLlrs[bit] * channelLlrs[bit];
    sum += product;
    squareSum += product * product;
  }
  return squareSum > 0 ? sum / sqrt(squareSum) : 0;
}
