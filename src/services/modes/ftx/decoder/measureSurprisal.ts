import type { CallsignHashTable } from '../message/CallsignHashTable';
import { type Exchange, parseMessage } from '../message/parseMessage';
import type { QsoContext } from './decoderTypes';

// How improbable each part of a message is, in bits.
const QSO_CALLSIGN_BITS = 4;
const HEARD_CALLSIGN_BITS = 12;
const NEW_CALLSIGN_BITS = 28;
const SUFFIX_BITS = 7;
const CQ_BITS = 5;
const CQ_MODIFIER_BITS_PER_CHARACTER = 5;
const GRID_BITS = 16;
const REPORT_BITS = 8;
const ACKNOWLEDGEMENT_BITS = 4;
/** A locator after R, or a report outside COMMON_REPORT_LIMIT_DB. */
const RARE_EXCHANGE_BITS = 7;
const COMMON_REPORT_LIMIT_DB = 26;
const NONSTANDARD_MESSAGE_BITS = 78;
const RARE_MESSAGE_BITS = 84;

function getExchangeBits(exchange: Exchange): number {
  switch (exchange.type) {
    case 'cq':
      return (
        CQ_MODIFIER_BITS_PER_CHARACTER * (exchange.modifier?.length ?? 0) +
        (exchange.grid ? GRID_BITS : RARE_EXCHANGE_BITS)
      );
    case 'call':
      return (
        (exchange.grid ? GRID_BITS : RARE_EXCHANGE_BITS) +
        (exchange.hasRoger ? RARE_EXCHANGE_BITS : 0)
      );
    case 'report':
      return (
        REPORT_BITS +
        (Math.abs(exchange.reportDb) > COMMON_REPORT_LIMIT_DB ? RARE_EXCHANGE_BITS : 0)
      );
    default:
      return ACKNOWLEDGEMENT_BITS;
  }
}

/**
 * Returns minus the logarithm of the probability that a station sends message, in nats. The
 * evidence for a decode has to exceed it: an expected message needs less than an unusual one.
 */
export function measureSurprisal(
  message: string,
  messageType: string,
  hashTable: CallsignHashTable,
  { ownCallsign, partnerCallsign }: QsoContext,
): number {
  const [part] = parseMessage(message);
  if (messageType === '4') return Math.LN2 * NONSTANDARD_MESSAGE_BITS;
  if (!part || (messageType !== '1' && messageType !== '2')) return Math.LN2 * RARE_MESSAGE_BITS;

  const getCallsignBits = (callsign?: string, qsoCallsign?: string): number => {
    if (!callsign) return NEW_CALLSIGN_BITS;
    if (callsign === qsoCallsign) return QSO_CALLSIGN_BITS;
    if (hashTable.hasCallsign(callsign)) return HEARD_CALLSIGN_BITS;
    return NEW_CALLSIGN_BITS + (callsign.includes('/') ? SUFFIX_BITS : 0);
  };
  const addresseeBits =
    part.exchange.type === 'cq' ? CQ_BITS : getCallsignBits(part.addressee, ownCallsign);
  return (
    Math.LN2 *
    (addresseeBits + getCallsignBits(part.sender, partnerCallsign) + getExchangeBits(part.exchange))
  );
}
