import { formatInAlphabet, packFields, parseInAlphabet } from './bitFields';
import {
  getBracketedCallsign,
  isCallsign,
  packCallsign,
  packGeneralCall,
  unpackCallsign,
  unpackGeneralCall,
} from './callsignField';
import { CALLSIGN_ALPHABET, hashCallsign, MAX_CALLSIGN_LENGTH } from './CallsignHashTable';
import {
  ACKNOWLEDGEMENTS,
  formatReport,
  isGrid,
  packExchange,
  unpackExchange,
} from './exchangeField';
import { joinWords, type MessageFormat } from './MessageFormat';

const STANDARD_PATTERN = /^(CQ (?:\d{3}|[A-Z]{1,4})|\S+?)(\/[PR])? (\S+?)(\/[PR])?(?: (.+))?$/;
const MIN_DXPEDITION_REPORT_DB = -30;

/** `K1ABC W9XYZ R-09`. The callsigns may end in /R (type 1) or /P (type 2). */
export const STANDARD_FORMAT: MessageFormat = {
  types: ['1', '2'],
  pack(text) {
    const match = STANDARD_PATTERN.exec(text);
    if (!match) return undefined;
    const [, firstWord, addresseeSuffix, secondWord, senderSuffix, exchangeText = ''] = match;
    const addressee = packGeneralCall(firstWord) ?? packCallsign(firstWord);
    const sender = packCallsign(secondWord);
    const exchange = packExchange(exchangeText);
    if (addressee === undefined || sender === undefined || !exchange) return undefined;
    return packFields(
      [addressee, 28],
      [Boolean(addresseeSuffix), 1],
      [sender, 28],
      [Boolean(senderSuffix), 1],
      [exchange.hasRoger, 1],
      [exchange.value, 15],
      [addresseeSuffix === '/P' || senderSuffix === '/P' ? 2 : 1, 3],
    );
  },
  unpack(reader, hashTable, type) {
    const suffix = type === '1' ? '/R' : '/P';
    const readSuffix = (callsign?: string): string | undefined =>
      reader.readFlag() && callsign && isCallsign(callsign) ? callsign + suffix : callsign;

    const firstValue = reader.readNumber(28);
    const addressee = readSuffix(unpackCallsign(firstValue, hashTable, 'addressee'));
    const sender = readSuffix(unpackCallsign(reader.readNumber(28), hashTable, 'sender'));
    const exchange = unpackExchange({ hasRoger: reader.readFlag(), value: reader.readNumber(15) });
    if (addressee) return joinWords(addressee, sender, exchange);
    if (sender?.startsWith('<') || (exchange && !isGrid(exchange))) return undefined;
    return joinWords(unpackGeneralCall(firstValue), sender, exchange);
  },
};

/** `<W9XYZ> PJ4/K1ABC RRR` or `CQ PJ4/K1ABC`: one callsign of any form, and one hash. */
export const NONSTANDARD_FORMAT: MessageFormat = {
  types: ['4'],
  pack(text) {
    const match = /^(\S+) (\S+)(?: (RRR|RR73|73))?$/.exec(text);
    if (!match) return undefined;
    const [, firstWord, secondWord, acknowledgement = ''] = match;
    const isCq = firstWord === 'CQ';
    const isSenderHashed = secondWord.startsWith('<');
    const [hashedWord, callsign] = isSenderHashed
      ? [secondWord, firstWord]
      : [firstWord, secondWord];
    const hashedCallsign = isCq ? callsign : getBracketedCallsign(hashedWord);
    if (!hashedCallsign || !isCallsign(callsign)) return undefined;
    return packFields(
      [hashCallsign(hashedCallsign, 12), 12],
      [parseInAlphabet(callsign, CALLSIGN_ALPHABET), 58],
      [isSenderHashed, 1],
      [ACKNOWLEDGEMENTS.indexOf(acknowledgement), 2],
      [isCq, 1],
      [4, 3],
    );
  },
  unpack(reader, hashTable) {
    const hash = reader.readNumber(12);
    const characters = reader.readBigInt(58);
    const isSenderHashed = reader.readFlag();
    const acknowledgement = ACKNOWLEDGEMENTS[reader.readNumber(2)];
    const isCq = reader.readFlag();
    const callsign = formatInAlphabet(characters, CALLSIGN_ALPHABET, MAX_CALLSIGN_LENGTH)?.trim();
    if (!callsign || !isCallsign(callsign)) return undefined;
    if (isCq) return `CQ ${callsign}`;
    return isSenderHashed
      ? joinWords(callsign, hashTable.formatHash(hash, 12, 'sender'), acknowledgement)
      : joinWords(hashTable.formatHash(hash, 12, 'addressee'), callsign, acknowledgement);
  },
};

/** `K1ABC RR73; W9XYZ <KH1/KH7Z> -08`: a DXpedition ends one QSO and starts the next. */
export const DXPEDITION_FORMAT: MessageFormat = {
  types: ['0.1'],
  pack(text) {
    const match = /^(\S+) RR73; (\S+) (\S+) ([+-]\d\d)$/.exec(text);
    if (!match) return undefined;
    const firstAddressee = packCallsign(match[1]);
    const secondAddressee = packCallsign(match[2]);
    const sender = getBracketedCallsign(match[3]);
    const reportIndex = Math.floor((Number(match[4]) - MIN_DXPEDITION_REPORT_DB) / 2);
    if (!firstAddressee || !secondAddressee || !sender) return undefined;
    if (reportIndex < 0 || reportIndex > 31) return undefined;
    return packFields(
      [firstAddressee, 28],
      [secondAddressee, 28],
      [hashCallsign(sender, 10), 10],
      [reportIndex, 5],
      [1, 3],
      [0, 3],
    );
  },
  unpack: (reader, hashTable) =>
    joinWords(
      unpackCallsign(reader.readNumber(28), hashTable, 'addressee'),
      'RR73;',
      unpackCallsign(reader.readNumber(28), hashTable, 'addressee'),
      hashTable.formatHash(reader.readNumber(10), 10, 'sender'),
      formatReport(MIN_DXPEDITION_REPORT_DB + 2 * reader.readNumber(5)),
    ),
};
