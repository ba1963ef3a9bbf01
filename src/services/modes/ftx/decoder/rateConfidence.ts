import type { FieldNats } from './measureSurprisal';

const { min } = Math;

// A margin is the evidence minus the surprisal. Noise reaches a margin of x nats, with any message,
// less than once in exp(x) candidates.
const MIN_MARGIN = 9;
/** Belief propagation rarely converges on noise, and the CRC then tests its result independently. */
const MIN_CONVERGED_MARGIN = -10;
/**
 * Clearly received callsigns say nothing about the rest of a message, so the margin must reach this
 * without their surplus.
 */
const MIN_REMAINDER_MARGIN = 4;
/** A decode has low confidence unless both margins exceed their limits by this much. */
const CONFIDENT_SURPLUS = 3;

export type Confidence = 'high' | 'low' | 'rejected';

export function sumFields({ addressee, sender, remainder }: FieldNats): number {
  return addressee + sender + remainder;
}

/** hasConverged means that belief propagation found the codeword without any assumed bits. */
export function rateConfidence(
  evidence: FieldNats,
  surprisal: FieldNats,
  hasConverged: boolean,
): Confidence {
  const margin = sumFields(evidence) - sumFields(surprisal);
  if (hasConverged) return margin >= MIN_CONVERGED_MARGIN ? 'high' : 'rejected';
  const remainderMargin =
    min(evidence.addressee - surprisal.addressee, 0) +
    min(evidence.sender - surprisal.sender, 0) +
    (evidence.remainder - surprisal.remainder);
  const surplus = min(margin - MIN_MARGIN, remainderMargin - MIN_REMAINDER_MARGIN);
  if (surplus >= CONFIDENT_SURPLUS) return 'high';
  return surplus >= 0 ? 'low' : 'rejected';
}
