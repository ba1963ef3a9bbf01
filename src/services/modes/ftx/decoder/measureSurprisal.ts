import type { CallsignHashTable } from '../message/CallsignHashTable';
import { type Exchange, parseMessage } from '../message/parseMessage';
import { NONSTANDARD_FORMAT, STANDARD_FORMAT } from '../message/qsoFormats';
import type { QsoContext } from './decoderTypes';

const { abs, LN2 } = Math;

// How improbable each part of a message is, in bits.
const QSO_CALLSIGN_BITS = 4;
const HEARD_CALLSIGN_BITS = 12;
const NEW_CALLSIGN_BITS = 28;
const CQ_BITS = 3;
const CQ_MODIFIER_BITS_PER_CHARACTER = 4;
const GRID_BITS = 16;
const REPORT_BITS = 8;
const ACKNOWLEDGEMENT_BITS = 4;
/** For /R or /P, a missing locator, a locator after R, or a report beyond COMMON_REPORT_DB. */
const RARITY_BITS = 7;
const COMMON_REPORT_DB = 26;
// Other formats count as two new callsigns and this much more.
const NONSTANDARD_FORMAT_BITS = 22;
const RARE_FORMAT_BITS = 28;

/** A log-probability in nats, split by the part of the codeword that it concerns. */
export interface FieldNats {
  addressee: number;
  sender: number;
  remainder: number;
}

function getExchangeBits(exchange: Exchange): number {
  switch (exchange.type) {
    case 'cq':
      return (
        CQ_MODIFIER_BITS_PER_CHARACTER * (exchange.modifier?.length ?? 0) +
        (exchange.grid ? GRID_BITS : RARITY_BITS)
      );
    case 'call':
      return (exchange.grid ? GRID_BITS : RARITY_BITS) + (exchange.hasRoger ? RARITY_BITS : 0);
    case 'report':
      return REPORT_BITS + (abs(exchange.reportDb) > COMMON_REPORT_DB ? RARITY_BITS : 0);
    default:
      return ACKNOWLEDGEMENT_BITS;
  }
}

/**
 * Returns minus the logarithm of the probability that a station sends message. The evidence for a
 * decode has to exceed it, so an expected message needs less than an unusual one.
 */
export function measureSurprisal(
  message: string,
  messageType: string,
  hashTable: CallsignHashTable,
  { ownCallsign, partnerCallsign }: QsoContext,
): FieldNats {
  const getCallsignNats = (callsign?: string, qsoCallsign?: string): number => {
    if (!callsign) return LN2 * NEW_CALLSIGN_BITS;
    if (callsign === qsoCallsign) return LN2 * QSO_CALLSIGN_BITS;
    if (hashTable.hasCallsign(callsign)) return LN2 * HEARD_CALLSIGN_BITS;
    return LN2 * (NEW_CALLSIGN_BITS + (callsign.includes('/') ? RARITY_BITS : 0));
  };

  const [part] = STANDARD_FORMAT.types.includes(messageType) ? parseMessage(message) : [];
  if (!part) {
    const formatBits = NONSTANDARD_FORMAT.types.includes(messageType)
      ? NONSTANDARD_FORMAT_BITS
      : RARE_FORMAT_BITS;
    return { addressee: getCallsignNats(), sender: getCallsignNats(), remainder: LN2 * formatBits };
  }
  return {
    addressee:
      part.exchange.type === 'cq' ? LN2 * CQ_BITS : getCallsignNats(part.addressee, ownCallsign),
    sender: getCallsignNats(part.sender, partnerCallsign),
    remainder: LN2 * getExchangeBits(part.exchange),
  };
}
