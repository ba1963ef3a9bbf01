import { clamp } from '../../common/numbers';
import type { Exchange } from '../ftx/message/parseMessage';
import { isCq, type ReceivedMessage } from './activity';
import { getSlotParity, type SlotParity } from './slots';

// The FT8 and FT4 QSO as a pure state machine. A sequence covers one QSO and never starts another.

/** The messages of a QSO. One station sends every second one, and a sequence only moves forward. */
const STEPS = ['cq', 'call', 'report', 'rogerReport', 'RR73', '73'] as const;
export type QsoStep = (typeof STEPS)[number];

const MIN_REPORT_DB = -30;
const MAX_REPORT_DB = 49;
/** Two signals that are closer than this interfere. */
const SAME_FREQUENCY_HZ = 60;

export interface Partner {
  callsign: string;
  grid?: string;
  /** Its audio frequency when it was last heard. */
  frequencyHz: number;
  reportSentDb: number;
  reportReceivedDb?: number;
  /** It has sent the combined message of a DXpedition. */
  isDxpedition?: boolean;
}

export interface SequenceSettings {
  ownCallsign: string;
  /** Four characters, or empty. */
  ownGrid: string;
  cqModifier: string;
  maxAttemptCount: number;
}

export interface Sequence extends SequenceSettings {
  /** "listening" follows RR73 for one slot, in which the partner can ask for it again. */
  status: 'sending' | 'listening' | 'finished' | 'stopped' | 'unanswered' | 'frequencyInUse';
  step: QsoStep;
  /** How often the message of step has been sent. */
  attemptCount: number;
  parity: SlotParity;
  partner?: Partner;
  /** The QSO counts and can be logged, whether or not a last message remains. */
  isConfirmed: boolean;
}

export function isRunning(sequence: Sequence | undefined): boolean {
  return sequence?.status === 'sending' || sequence?.status === 'listening';
}

function hasReachedStep({ step }: Sequence, otherStep: QsoStep): boolean {
  return STEPS.indexOf(step) >= STEPS.indexOf(otherStep);
}

export function shouldTransmit({ status, attemptCount, maxAttemptCount }: Sequence): boolean {
  return status === 'sending' && attemptCount < maxAttemptCount;
}

/** A DXpedition listens for the answer to its report on the frequency on which it sent that report. */
export function getTxOffsetHz(sequence: Sequence | undefined, selectedOffsetHz: number): number {
  const isAnsweringReport = sequence?.status === 'sending' && sequence.step === 'rogerReport';
  return isAnsweringReport && sequence.partner?.isDxpedition
    ? sequence.partner.frequencyHz
    : selectedOffsetHz;
}

/** Whether message asks the operator for a QSO: with a locator, or at once with a report. */
export function isOpeningCall(ownCallsign: string, message: ReceivedMessage): boolean {
  const exchange = findOwnExchange(ownCallsign, message);
  const isOpening =
    (exchange?.type === 'call' || exchange?.type === 'report') && !exchange.hasRoger;
  return isOpening && message.sender !== undefined && !message.isLowConfidence;
}

/** A station with a compound callsign, above all a DXpedition, also signs with its base callsign. */
export function isFromPartner({ partner }: Sequence, { sender }: ReceivedMessage): boolean {
  if (!partner || sender === undefined) return false;
  const { callsign } = partner;
  return (
    sender === callsign ||
    callsign.split('/').includes(sender) ||
    sender.split('/').includes(callsign)
  );
}

/** Whether message belongs to the QSO. After confirmation, only a request for a repeat does. */
export function isQsoContinuation(sequence: Sequence, message: ReceivedMessage): boolean {
  const exchange = findOwnExchange(sequence.ownCallsign, message);
  if (!exchange || !isFromPartner(sequence, message)) return false;
  const isRepeatRequest = exchange.type === 'RRR' || ('hasRoger' in exchange && exchange.hasRoger);
  return !sequence.isConfirmed || isRepeatRequest;
}

export function startCq(settings: SequenceSettings, parity: SlotParity): Sequence {
  return {
    ...settings,
    status: 'sending',
    step: 'cq',
    attemptCount: 0,
    parity,
    isConfirmed: false,
  };
}

/** Calls sender, or answers it if message is addressed to the operator. */
export function startReply(
  settings: SequenceSettings,
  sender: string,
  message: ReceivedMessage,
): Sequence {
  const partner = {
    callsign: sender,
    grid: message.grid,
    frequencyHz: message.frequencyHz,
    reportSentDb: getReportDb(message),
  };
  const sequence = startCq(settings, getSlotParity(message.slotIndex + 1));
  return answerPartner({ ...sequence, step: 'call', partner }, partner, message);
}

/** The operator continues an ended sequence at the step that it had reached. */
export function resumeSequence(sequence: Sequence): Sequence {
  return { ...sequence, status: 'sending', attemptCount: 0 };
}

export function stopSequence(sequence: Sequence): Sequence {
  return endSequence(sequence, 'stopped');
}

export function receiveMessage(
  sequence: Sequence,
  message: ReceivedMessage,
  txOffsetHz: number,
): Sequence {
  const { partner } = sequence;
  const { sender } = message;
  if (!isRunning(sequence) || sender === undefined) return sequence;
  if (!partner)
    return isOpeningCall(sequence.ownCallsign, message)
      ? startReply(sequence, sender, message)
      : sequence;
  if (!isFromPartner(sequence, message)) return sequence;
  // The station that the partner answers instead is likely to reply on this frequency.
  const isFrequencyInUse =
    sequence.step === 'call' &&
    !message.isForOperator &&
    !isCq(message) &&
    Math.abs(message.frequencyHz - txOffsetHz) < SAME_FREQUENCY_HZ;
  return isFrequencyInUse
    ? endSequence(sequence, 'frequencyInUse')
    : answerPartner(sequence, partner, message);
}

/** RR73 confirms the QSO as it starts, because the partner can decode one that is cut short. */
export function startTransmission(sequence: Sequence): Sequence {
  return sequence.step === 'RR73' ? { ...sequence, isConfirmed: true } : sequence;
}

/** The message of sentStep has been transmitted to its end. */
export function completeTransmission(sequence: Sequence, sentStep: QsoStep): Sequence {
  if (sequence.status !== 'sending' || sentStep !== sequence.step) return sequence;
  const counted = { ...sequence, attemptCount: sequence.attemptCount + 1 };
  if (sentStep === 'RR73') return { ...counted, status: 'listening' };
  return sentStep === '73' ? { ...counted, status: 'finished' } : counted;
}

/** An own slot has passed without a transmission, and it is too late for an answer to change that. */
export function skipSlot(sequence: Sequence): Sequence {
  return shouldTransmit(sequence) ? sequence : endSequence(sequence, 'unanswered');
}

function endSequence(sequence: Sequence, status: Sequence['status']): Sequence {
  if (!isRunning(sequence)) return sequence;
  return { ...sequence, status: sequence.isConfirmed ? 'finished' : status };
}

function getReportDb({ snrDb }: ReceivedMessage): number {
  return clamp(snrDb, MIN_REPORT_DB, MAX_REPORT_DB);
}

function findOwnExchange(ownCallsign: string, { parts }: ReceivedMessage): Exchange | undefined {
  return parts.find(({ addressee }) => addressee === ownCallsign)?.exchange;
}

function advanceToStep(sequence: Sequence, step: QsoStep): Sequence {
  return hasReachedStep(sequence, step) ? sequence : { ...sequence, step, attemptCount: 0 };
}

function answerPartner(sequence: Sequence, partner: Partner, message: ReceivedMessage): Sequence {
  const exchange = findOwnExchange(sequence.ownCallsign, message);
  const { sender = '', isLowConfidence } = message;
  const reportDb = exchange?.type === 'report' ? exchange.reportDb : undefined;
  // A low-confidence decode may supply a missing value, but does not replace a known one.
  const mergeValue = <TValue>(known?: TValue, decoded?: TValue): TValue | undefined =>
    isLowConfidence ? (known ?? decoded) : (decoded ?? known);
  const updated: Sequence = {
    ...sequence,
    parity: getSlotParity(message.slotIndex + 1),
    partner: {
      callsign: sender.length > partner.callsign.length ? sender : partner.callsign,
      grid: mergeValue(partner.grid, message.grid),
      frequencyHz: message.frequencyHz,
      // Once a report may have gone out it stays fixed, so that both logs agree.
      reportSentDb: hasReachedStep(sequence, 'report')
        ? partner.reportSentDb
        : getReportDb(message),
      reportReceivedDb: mergeValue(partner.reportReceivedDb, reportDb),
      isDxpedition: partner.isDxpedition || message.parts.length > 1,
    },
  };
  return exchange ? applyExchange(updated, exchange) : updated;
}

function applyExchange(sequence: Sequence, exchange: Exchange): Sequence {
  if (exchange.type === 'contest') return sequence;
  if (exchange.type === 'call' || exchange.type === 'report') {
    // A roger can only acknowledge a report that has been sent.
    if (exchange.hasRoger && hasReachedStep(sequence, 'report')) {
      return { ...advanceToStep(sequence, 'RR73'), status: 'sending' };
    }
    return advanceToStep(sequence, exchange.type === 'call' ? 'report' : 'rogerReport');
  }
  if (sequence.partner?.reportReceivedDb === undefined) return sequence;
  const confirmed = { ...sequence, isConfirmed: true };
  const expectsAnswer =
    exchange.type !== '73' && sequence.step !== 'RR73' && !sequence.partner.isDxpedition;
  return expectsAnswer ? advanceToStep(confirmed, '73') : { ...confirmed, status: 'finished' };
}
