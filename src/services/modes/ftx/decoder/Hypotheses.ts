import { applyScrambling } from '../coding/channelCoding';
import { CODEWORD_BIT_COUNT } from '../coding/ldpcCode';
import type { FtxMode } from '../ftxModes';
import { isStandardCallsign } from '../message/callsignField';
import { getMessageType, packMessage } from '../message/messageCodec';
import { parseMessage } from '../message/parseMessage';
import type { FtxDecode, QsoContext } from './decoderTypes';
import type { IndexRange } from './SubBands';

const { abs } = Math;

// Bits of a standard message. A callsign includes the flag for /R or /P.
const ADDRESSEE_BITS = { first: 0, end: 29 };
const SENDER_BITS = { first: 29, end: 58 };
const ADDRESSEE_FLAG_BIT = { first: 28, end: 29 };
const SENDER_FLAG_BIT = { first: 57, end: 58 };
const ROGER_BIT = { first: 58, end: 59 };
const TYPE_BITS = { first: 74, end: 77 };

/** Stands in for a callsign whose bits a hypothesis leaves open. */
const ANY_CALLSIGN = 'A1A';
const CERTAIN_LLR = 100;
/** About 95% of messages are of the standard type, without /R or /P. */
const LIKELY_LLR = 3;
/** A station is expected within this many tone spacings of its last frequency. */
const MAX_DRIFT_TONES = 1;

/** An assumption about some bits of a message, for a-priori decoding. */
export interface Hypothesis {
  priorLlrs: Float32Array;
  assumedBits: IndexRange[];
}

function formatCallsign(callsign: string): string {
  return isStandardCallsign(callsign) ? callsign : `<${callsign}>`;
}

/** Lists what a signal is likely to say, given the operator's QSO and the slot before last. */
export class Hypotheses {
  /** Favours the standard message type without excluding any other. */
  readonly defaultPriorLlrs: Float32Array;

  private readonly cache = new Map<string, Hypothesis[]>();

  constructor(
    private readonly mode: FtxMode,
    private readonly earlierDecodes: readonly FtxDecode[],
  ) {
    const likelyBits = [ADDRESSEE_FLAG_BIT, SENDER_FLAG_BIT, TYPE_BITS];
    const [{ priorLlrs }] = this.assumeBits(
      `${ANY_CALLSIGN} ${ANY_CALLSIGN}`,
      likelyBits,
      LIKELY_LLR,
    );
    this.defaultPriorLlrs = priorLlrs;
  }

  /** Whether the partner or a station of the slot before last is due at frequencyHz. */
  isStationExpected(frequencyHz: number, { priorityFrequencyHz }: QsoContext): boolean {
    return (
      this.isNear(frequencyHz, priorityFrequencyHz) ||
      this.earlierDecodes.some((decode) => this.isNear(frequencyHz, decode.frequencyHz))
    );
  }

  /** Returns the hypotheses for a signal at frequencyHz, the most specific first. */
  listHypotheses(frequencyHz: number, context: QsoContext): Hypothesis[] {
    const { ownCallsign, partnerCallsign } = context;
    const earlierParts = this.earlierDecodes
      .filter((decode) => this.isNear(frequencyHz, decode.frequencyHz))
      .flatMap(({ message }) => parseMessage(message));
    const hypotheses = [
      ...(ownCallsign && partnerCallsign ? this.assumeCallsigns(ownCallsign, partnerCallsign) : []),
      ...earlierParts.flatMap(({ addressee = 'CQ', sender }) =>
        sender
          ? [...this.assumeCallsigns(addressee, sender), ...this.assumeCallsigns(undefined, sender)]
          : [],
      ),
      ...(ownCallsign ? this.assumeCallsigns(ownCallsign) : []),
      ...this.assumeCallsigns('CQ'),
    ];
    return [...new Set(hypotheses)];
  }

  private isNear(frequencyHz: number, expectedHz = Infinity): boolean {
    return abs(frequencyHz - expectedHz) <= MAX_DRIFT_TONES * this.mode.toneSpacingHz;
  }

  private assumeCallsigns(addressee?: string, sender?: string): Hypothesis[] {
    const firstWord = addressee === 'CQ' ? addressee : formatCallsign(addressee ?? ANY_CALLSIGN);
    const text = `${firstWord} ${formatCallsign(sender ?? ANY_CALLSIGN)}`;
    const assumedBits = [
      addressee ? ADDRESSEE_BITS : ADDRESSEE_FLAG_BIT,
      sender ? SENDER_BITS : SENDER_FLAG_BIT,
      ...(addressee === 'CQ' ? [ROGER_BIT] : []),
      TYPE_BITS,
    ];
    const hypotheses = this.cache.get(text) ?? this.assumeBits(text, assumedBits, CERTAIN_LLR);
    this.cache.set(text, hypotheses);
    return hypotheses;
  }

  /** Returns no hypothesis if text is not a standard message. */
  private assumeBits(text: string, assumedBits: IndexRange[], llr: number): Hypothesis[] {
    const payload = packMessage(text);
    if (!payload || !['1', '2'].includes(getMessageType(payload))) return [];
    const bits = applyScrambling(this.mode, payload);
    const priorLlrs = new Float32Array(CODEWORD_BIT_COUNT);
    for (const { first, end } of assumedBits) {
      for (let bit = first; bit < end; bit++) priorLlrs[bit] = bits[bit] ? -llr : llr;
    }
    return [{ priorLlrs, assumedBits }];
  }
}

/** Returns the share of the assumed bits' LLR magnitude that contradicts hypothesis. */
export function measureDisagreement(
  { priorLlrs, assumedBits }: Hypothesis,
  llrs: Float32Array,
): number {
  let total = 0;
  let contradicting = 0;
  for (const { first, end } of assumedBits) {
    for (let bit = first; bit < end; bit++) {
      total += abs(llrs[bit]);
      if (llrs[bit] * priorLlrs[bit] < 0) contradicting += abs(llrs[bit]);
    }
  }
  return total > 0 ? contradicting / total : 0;
}
