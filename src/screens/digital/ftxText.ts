import type { SlotParity } from '../../services/modes/digital/slots';

export const PARITY_LABELS: Record<SlotParity, string> = { even: 'Even', odd: 'Odd' };

/** Returns a DT or a clock correction, such as "+0.2" or "−1.4". */
export function formatSignedSeconds(seconds: number): string {
  return `${seconds <= -0.05 ? '−' : '+'}${Math.abs(seconds).toFixed(1)}`;
}
