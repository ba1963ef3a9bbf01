import type { PskMode } from '../text/modem';

export interface PskFormat {
  baud: number;
  /** The phase step in quarter turns for each value of the latest bits; the newest is bit 0. */
  phaseSteps: readonly number[];
  /** The number of symbols after which the detector decides a bit. */
  decisionDelay: number;
  /** The bit that is repeated after the text. */
  postambleBit: number;
}

/** Only the newest bit counts. The two older ones give the detector four phase hypotheses. */
const BPSK_STEPS = [2, 0, 2, 0, 2, 0, 2, 0];
/** The rate-1/2 convolutional code with polynomials 0x19 and 0x17, as sent on the upper sideband. */
const QPSK_STEPS = Array.from('21303021031212031203031230212130', Number);

export const PSK_FORMATS: Record<PskMode, PskFormat> = {
  BPSK31: { baud: 31.25, phaseSteps: BPSK_STEPS, decisionDelay: 8, postambleBit: 1 },
  BPSK63: { baud: 62.5, phaseSteps: BPSK_STEPS, decisionDelay: 8, postambleBit: 1 },
  QPSK31: { baud: 31.25, phaseSteps: QPSK_STEPS, decisionDelay: 24, postambleBit: 0 },
};

export const QUARTER_TURN_COSINES = [1, 0, -1, 0];
export const QUARTER_TURN_SINES = [0, 1, 0, -1];

/** Returns the steps as they appear on the other sideband. */
export function mirrorPhaseSteps(phaseSteps: readonly number[]): number[] {
  return phaseSteps.map((step) => (4 - step) % 4);
}
