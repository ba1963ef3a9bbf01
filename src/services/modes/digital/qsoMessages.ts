import { isStandardCallsign } from '../ftx/message/callsignField';
import { formatReport } from '../ftx/message/exchangeField';
import type { QsoStep, Sequence, SequenceSettings } from './sequencer';

function hashIfNonstandard(callsign: string): string {
  return isStandardCallsign(callsign) ? callsign : `<${callsign}>`;
}

/** A nonstandard callsign leaves no room for the modifier or the locator. */
function composeCq({ ownCallsign, ownGrid, cqModifier }: SequenceSettings): string {
  const words = isStandardCallsign(ownCallsign)
    ? [cqModifier, ownCallsign, ownGrid]
    : [ownCallsign];
  return ['CQ', ...words].filter(Boolean).join(' ');
}

/**
 * Returns the text for a step. A nonstandard callsign is hashed beside a locator or report, and
 * sent in full in the other messages, where the other callsign is hashed instead.
 */
export function composeMessage(sequence: Sequence, step: QsoStep = sequence.step): string {
  const { ownCallsign, ownGrid, partner } = sequence;
  if (!partner || step === 'cq') return composeCq(sequence);
  const shortCallsigns = `${hashIfNonstandard(partner.callsign)} ${hashIfNonstandard(ownCallsign)}`;
  const report = formatReport(partner.reportSentDb);
  if (step === 'report') return `${shortCallsigns} ${report}`;
  if (step === 'rogerReport') return `${shortCallsigns} R${report}`;

  const isOwnStandard = isStandardCallsign(ownCallsign);
  const ownInFull = `<${partner.callsign}> ${ownCallsign}`;
  if (step === 'call') return isOwnStandard ? `${shortCallsigns} ${ownGrid}`.trim() : ownInFull;
  if (!isOwnStandard) return `${ownInFull} ${step}`;
  if (isStandardCallsign(partner.callsign)) return `${shortCallsigns} ${step}`;
  return `${partner.callsign} <${ownCallsign}> ${step}`;
}
