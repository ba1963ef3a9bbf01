import type { FtxDecode } from '../ftx/decoder/decoderTypes';
import type { MessagePart } from '../ftx/message/parseMessage';
import type { DigitalPreferences } from './digitalPreferences';

export interface ReceivedMessage extends FtxDecode {
  direction: 'received';
  slotIndex: number;
  /** Empty for free text. */
  parts: readonly MessagePart[];
  sender?: string;
  /** The sender's, from this message or an earlier one. */
  grid?: string;
  isForOperator: boolean;
}

export interface SentMessage {
  direction: 'sent';
  slotIndex: number;
  message: string;
  frequencyHz: number;
}

export type ActivityEntry = ReceivedMessage | SentMessage;

const MAX_ENTRY_COUNT = 500;

export function isCq({ parts }: ReceivedMessage): boolean {
  return parts[0]?.exchange.type === 'cq';
}

/** Whether the sender is waiting for an answer that the operator can give. */
export function invitesReply(entry: ReceivedMessage): boolean {
  const isSignOff = entry.parts.every(
    ({ exchange }) => exchange.type === '73' || exchange.type === 'RR73',
  );
  return entry.sender !== undefined && (isCq(entry) || (entry.isForOperator && !isSignOff));
}

function isOwnTraffic(entry: ActivityEntry): boolean {
  return entry.direction === 'sent' || entry.isForOperator;
}

/** The operator's own traffic passes every filter. */
export function filterEntries(
  entries: readonly ActivityEntry[],
  filter: DigitalPreferences['decodeFilter'],
  isNew: (entry: ReceivedMessage) => boolean,
): ActivityEntry[] {
  const isMatch = { all: () => true, cq: isCq, new: isNew, own: () => false }[filter];
  return entries.filter(
    (entry) => entry.direction === 'sent' || entry.isForOperator || isMatch(entry),
  );
}

/**
 * Orders entries by slot, newest first. Within a slot the operator's own traffic leads and the rest
 * is appended, so that rows do not move under a finger. A sent message replaces its slot's previous.
 */
export function insertEntry(
  entries: readonly ActivityEntry[],
  entry: ActivityEntry,
): ActivityEntry[] {
  const isReplaced = (other: ActivityEntry): boolean =>
    other.slotIndex === entry.slotIndex &&
    other.direction === entry.direction &&
    (entry.direction === 'sent' || other.message === entry.message);
  const kept = entries.filter((other) => !isReplaced(other));
  const index = kept.findIndex(({ slotIndex }) =>
    isOwnTraffic(entry) ? slotIndex <= entry.slotIndex : slotIndex < entry.slotIndex,
  );
  kept.splice(index < 0 ? kept.length : index, 0, entry);
  return kept.slice(0, MAX_ENTRY_COUNT);
}
