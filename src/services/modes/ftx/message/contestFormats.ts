import { packFields } from './bitFields';
import { getBracketedCallsign, packCallsign, unpackCallsign } from './callsignField';
import { hashCallsign } from './CallsignHashTable';
import { getLetter, getLetterIndex, GRID_COUNT, packGrid, unpackGrid } from './exchangeField';
import { joinWords, type MessageFormat } from './MessageFormat';

/** ARRL and RAC sections. Messages carry a one-based index. */
const SECTIONS = `AB AK AL AR AZ BC CO CT DE EB EMA ENY EPA EWA GA GH IA ID IL IN KS KY LA LAX NS MB
  MDC ME MI MN MO MS MT NC ND NE NFL NH NL NLI NM NNJ NNY TER NTX NV OH OK ONE ONN ONS OR ORG PAC PR
  QC RI SB SC SCV SD SDG SF SFL SJV SK SNJ STX SV TN UT VA VI VT WCF WI WMA WNY WPA WTX WV WWA WY DX
  PE NB`.split(/\s+/);
/** States and provinces. Their values follow the serial numbers, and X01 to X99 follow them. */
const STATES = `AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV
  NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY NB NS QC ON MB SK AB BC NWT NF
  LB NU YT PEI DC DR FR GD GR OV ZH ZL`.split(/\s+/);
const MAX_ROUNDUP_SERIAL = 7_999;
const FIRST_STATE = 8_001;
const LAST_STATE = FIRST_STATE + STATES.length - 1;
const MAX_NUMBERED_REGION = 99;

const TRANSMITTERS_PER_SUBTYPE = 16;
const MIN_STRENGTH = 2;
const MAX_VHF_SERIAL = 2_047;
const SUBSQUARES_PER_AXIS = 24;
const SUBSQUARE_COUNT = SUBSQUARES_PER_AXIS * SUBSQUARES_PER_AXIS;

function packRoundupExchange(word: string): number | undefined {
  if (/^\d{4}$/.test(word)) return Number(word) <= MAX_ROUNDUP_SERIAL ? Number(word) : undefined;
  if (/^X\d\d$/.test(word)) return LAST_STATE + Number(word.slice(1));
  return STATES.includes(word) ? FIRST_STATE + STATES.indexOf(word) : undefined;
}

function unpackRoundupExchange(value: number): string | undefined {
  if (value === 0 || value > LAST_STATE + MAX_NUMBERED_REGION) return undefined;
  if (value <= MAX_ROUNDUP_SERIAL) return String(value).padStart(4, '0');
  if (value <= LAST_STATE) return STATES[value - FIRST_STATE];
  return `X${String(value - LAST_STATE).padStart(2, '0')}`;
}

/** `W9XYZ K1ABC R 17B EMA`. Subtype 4 continues the transmitter count of subtype 3. */
export const FIELD_DAY_FORMAT: MessageFormat = {
  types: ['0.3', '0.4'],
  pack(text) {
    const match = /^(\S+) (\S+) (R )?([1-9]\d?)([A-H]) ([A-Z]+)$/.exec(text);
    if (!match) return undefined;
    const [, firstWord, secondWord, roger, transmitterCount, stationClass, section] = match;
    const addressee = packCallsign(firstWord);
    const sender = packCallsign(secondWord);
    const transmitterIndex = Number(transmitterCount) - 1;
    if (!addressee || !sender || !SECTIONS.includes(section)) return undefined;
    return packFields(
      [addressee, 28],
      [sender, 28],
      [Boolean(roger), 1],
      [transmitterIndex % TRANSMITTERS_PER_SUBTYPE, 4],
      [getLetterIndex(stationClass), 3],
      [SECTIONS.indexOf(section) + 1, 7],
      [transmitterIndex < TRANSMITTERS_PER_SUBTYPE ? 3 : 4, 3],
      [0, 3],
    );
  },
  unpack(reader, hashTable, type) {
    const firstCount = type === '0.3' ? 1 : TRANSMITTERS_PER_SUBTYPE + 1;
    return joinWords(
      unpackCallsign(reader.readNumber(28), hashTable, 'addressee'),
      unpackCallsign(reader.readNumber(28), hashTable, 'sender'),
      reader.readFlag() ? 'R' : '',
      `${firstCount + reader.readNumber(4)}${getLetter(reader.readNumber(3))}`,
      SECTIONS[reader.readNumber(7) - 1],
    );
  },
};

/** `TU; KA0DEF K1ABC R 569 MA`, with a state or a serial number. */
export const RTTY_ROUNDUP_FORMAT: MessageFormat = {
  types: ['3'],
  pack(text) {
    const match = /^(TU; )?(\S+) (\S+) (R )?5([2-9])9 (\S+)$/.exec(text);
    if (!match) return undefined;
    const [, thanks, firstWord, secondWord, roger, strength, lastWord] = match;
    const addressee = packCallsign(firstWord);
    const sender = packCallsign(secondWord);
    const exchange = packRoundupExchange(lastWord);
    if (!addressee || !sender || !exchange) return undefined;
    return packFields(
      [Boolean(thanks), 1],
      [addressee, 28],
      [sender, 28],
      [Boolean(roger), 1],
      [Number(strength) - MIN_STRENGTH, 3],
      [exchange, 13],
      [3, 3],
    );
  },
  unpack: (reader, hashTable) =>
    joinWords(
      reader.readFlag() ? 'TU;' : '',
      unpackCallsign(reader.readNumber(28), hashTable, 'addressee'),
      unpackCallsign(reader.readNumber(28), hashTable, 'sender'),
      reader.readFlag() ? 'R' : '',
      `5${MIN_STRENGTH + reader.readNumber(3)}9`,
      unpackRoundupExchange(reader.readNumber(13)),
    ),
};

function packLocator(locator: string): number {
  const subsquare = SUBSQUARES_PER_AXIS * getLetterIndex(locator[4]) + getLetterIndex(locator[5]);
  return SUBSQUARE_COUNT * packGrid(locator) + subsquare;
}

function unpackLocator(value: number): string | undefined {
  if (value >= GRID_COUNT * SUBSQUARE_COUNT) return undefined;
  return (
    unpackGrid(Math.floor(value / SUBSQUARE_COUNT)) +
    getLetter(Math.floor(value / SUBSQUARES_PER_AXIS) % SUBSQUARES_PER_AXIS) +
    getLetter(value % SUBSQUARES_PER_AXIS)
  );
}

/** `<G4ABC/P> <PA9XYZ> R 570007 JO22DB`: a report, a serial number and a six-character locator. */
export const VHF_CONTEST_FORMAT: MessageFormat = {
  types: ['5'],
  pack(text) {
    const match = /^(\S+) (\S+) (R )?5([2-9])(\d{4}) ([A-R]{2}\d\d[A-X]{2})$/.exec(text);
    if (!match) return undefined;
    const [, firstWord, secondWord, roger, strength, serial, locator] = match;
    const addressee = getBracketedCallsign(firstWord);
    const sender = getBracketedCallsign(secondWord);
    if (!addressee || !sender || Number(serial) > MAX_VHF_SERIAL) return undefined;
    return packFields(
      [hashCallsign(addressee, 12), 12],
      [hashCallsign(sender, 22), 22],
      [Boolean(roger), 1],
      [Number(strength) - MIN_STRENGTH, 3],
      [Number(serial), 11],
      [packLocator(locator), 25],
      [5, 3],
    );
  },
  unpack: (reader, hashTable) =>
    joinWords(
      hashTable.formatHash(reader.readNumber(12), 12, 'addressee'),
      hashTable.formatHash(reader.readNumber(22), 22, 'sender'),
      reader.readFlag() ? 'R' : '',
      `5${MIN_STRENGTH + reader.readNumber(3)}${String(reader.readNumber(11)).padStart(4, '0')}`,
      unpackLocator(reader.readNumber(25)),
    ),
};
