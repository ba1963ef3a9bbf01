import { FieldReader } from './bitFields';
import { getBracketedCallsign } from './callsignField';
import { CallsignHashTable } from './CallsignHashTable';
import { FIELD_DAY_FORMAT, RTTY_ROUNDUP_FORMAT, VHF_CONTEST_FORMAT } from './contestFormats';
import { DXPEDITION_FORMAT, NONSTANDARD_FORMAT, STANDARD_FORMAT } from './qsoFormats';
import { FREE_TEXT_FORMAT, TELEMETRY_FORMAT } from './textFormats';

const SUBTYPE_BIT_INDEX = 71;
/** A text is sent in the first format that carries it unchanged. */
const FORMATS = [
  STANDARD_FORMAT,
  DXPEDITION_FORMAT,
  FIELD_DAY_FORMAT,
  TELEMETRY_FORMAT,
  RTTY_ROUNDUP_FORMAT,
  NONSTANDARD_FORMAT,
  VHF_CONTEST_FORMAT,
  FREE_TEXT_FORMAT,
];

/** Returns the protocol's name for the layout of payload, such as "1" or "0.5". */
export function getMessageType(payload: Uint8Array): string {
  const reader = new FieldReader(payload, SUBTYPE_BIT_INDEX);
  const subtype = reader.readNumber(3);
  const type = reader.readNumber(3);
  return type === 0 ? `0.${subtype}` : String(type);
}

/** Returns the text of a payload, or undefined if no station would send these bits. */
export function unpackMessage(
  payload: Uint8Array,
  hashTable: CallsignHashTable,
): string | undefined {
  const type = getMessageType(payload);
  const format = FORMATS.find(({ types }) => types.includes(type));
  return format?.unpack(new FieldReader(payload), hashTable, type);
}

/**
 * Returns the 77-bit payload of text, or undefined if no format carries it unchanged apart from
 * case and spacing. A callsign in angle brackets is sent as its hash.
 */
export function packMessage(text: string): Uint8Array | undefined {
  const words = text.trim().toUpperCase().split(/\s+/);
  const normalizedText = words.join(' ');
  const hashTable = new CallsignHashTable();
  for (const callsign of words.map(getBracketedCallsign)) {
    if (callsign) hashTable.addCallsign(callsign);
  }
  for (const format of FORMATS) {
    const payload = format.pack(normalizedText);
    if (payload && unpackMessage(payload, hashTable) === normalizedText) return payload;
  }
  return undefined;
}
