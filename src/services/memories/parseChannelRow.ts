import { containsFrequency } from '../common/numbers';
import { createDuplexSetting, type DuplexSetting } from '../controls/Repeater';
import { CTCSS_TONES_HZ, DTCS_CODES, type ToneMode, type ToneSetting } from '../controls/tones';
import { parseFrequencyHz } from '../radio/parseFrequency';
import { isDataCapableMode, RADIO_MODES, type RadioMode } from '../radio/radioModes';
import {
  DTCS_POLARITIES,
  type DtcsSetting,
  type Duplex,
  getDuplexShiftHz,
} from '../radio/RadioState';
import { CHANNEL_RANGE, type ChannelDraft } from './MemoryChannel';

/** The headers of each column in CHIRP's and Icom's files, in lower case and without spaces. */
export const COLUMN_HEADERS = {
  group: ['groupname', 'group'],
  groupNumber: ['groupno'],
  number: ['chno', 'location', 'number'],
  name: ['name'],
  frequency: ['frequency', 'frequency(mhz)'],
  duplex: ['dup'],
  chirpDuplex: ['duplex'],
  receiveOnly: ['receiveonly'],
  offset: ['offset', 'offset(mhz)'],
  split: ['split'],
  splitFrequency: ['frequency(2)'],
  mode: ['mode'],
  data: ['data'],
  filter: ['filter'],
  toneMode: ['tone'],
  crossMode: ['crossmode'],
  tone: ['repeatertone', 'rtonefreq'],
  squelchTone: ['tsqlfrequency', 'ctonefreq'],
  dtcsCode: ['dtcscode'],
  dtcsPolarity: ['dtcspolarity'],
};

export type Column = keyof typeof COLUMN_HEADERS;
/** Returns the trimmed text of a cell; empty when the file lacks the column. */
export type GetCell = (column: Column) => string;

export interface RowProblem {
  reason:
    | 'malformedRow'
    | 'invalidFrequency'
    | 'unknownMode'
    | 'invalidFilter'
    | 'unknownDuplex'
    | 'invalidOffset'
    | 'unknownToneMode'
    | 'invalidTone'
    | 'invalidDtcs';
  /** The text of the cell at fault. */
  value: string;
}

type ChannelMode = Pick<ChannelDraft, 'mode' | 'isData' | 'filterNumber'>;
type ChannelSettings = Omit<ChannelDraft, 'group' | 'number' | 'name'>;

const MODES = new Map<string, { mode: RadioMode; filterNumber?: number }>([
  ...RADIO_MODES.map((mode) => [mode.toUpperCase(), { mode }] as const),
  ['FM', { mode: 'FM', filterNumber: 1 }],
  ['NFM', { mode: 'FM', filterNumber: 2 }],
  ['FM-N', { mode: 'FM', filterNumber: 2 }],
  ['NAM', { mode: 'AM', filterNumber: 2 }],
  ['AM-N', { mode: 'AM', filterNumber: 2 }],
  ['CWR', { mode: 'CW-R' }],
  ['RTTYR', { mode: 'RTTY-R' }],
  ['FSK', { mode: 'RTTY' }],
  ['FSK-R', { mode: 'RTTY-R' }],
  ['D-STAR', { mode: 'DV' }],
]);

const DUPLEXES = new Map<string, Duplex>([
  ...['', 'OFF', 'SIMPLEX'].map((text) => [text, 'simplex'] as const),
  ...['-', '−', '–', 'DUP-', 'DUP−'].map((text) => [text, 'minus'] as const),
  ...['+', 'DUP+'].map((text) => [text, 'plus'] as const),
]);

/** A mixed setting keeps what it transmits, and leaves the squelch open to every signal. */
const TONE_MODES = new Map<string, ToneMode>([
  ...['', 'OFF', 'TSQL-R', 'DTCS-R', '->TONE', '->DTCS'].map((text) => [text, 'off'] as const),
  ...['TONE', 'TONE->', 'TONE->TONE', 'TONE->DTCS', 'TONE(T)/TSQL(R)', 'TONE(T)/DTCS(R)'].map(
    (text) => [text, 'tone'] as const,
  ),
  ['TSQL', 'tsql'],
  ['DTCS', 'dtcs'],
]);

const POLARITIES = new Map<string, DtcsSetting['polarity']>([
  ...DTCS_POLARITIES.map((polarity) => [polarity, polarity] as const),
  ['', 'NN'],
  ['BOTH N', 'NN'],
  ['TN-RR', 'NR'],
  ['TR-RN', 'RN'],
  ['BOTH R', 'RR'],
]);

function parseMegahertz(text: string): number | undefined {
  return parseFrequencyHz(text.replace(/mhz$/i, ''));
}

function parseMode(getCell: GetCell): ChannelMode | RowProblem {
  const match = MODES.get(getCell('mode').toUpperCase());
  if (!match) return { reason: 'unknownMode', value: getCell('mode') };
  const filterText = getCell('filter');
  const filterNumber = Number(filterText.replace(/^fil/i, ''));
  if (![0, 1, 2, 3].includes(filterNumber)) return { reason: 'invalidFilter', value: filterText };
  return {
    mode: match.mode,
    isData: /^(on|d[1-3])$/i.test(getCell('data')) && isDataCapableMode(match.mode),
    filterNumber: filterNumber || match.filterNumber,
  };
}

function parseSplit(text: string, freqHz: number): DuplexSetting | RowProblem {
  const transmitHz = parseMegahertz(text) ?? 0;
  return containsFrequency(CHANNEL_RANGE, transmitHz)
    ? createDuplexSetting(transmitHz - freqHz)
    : { reason: 'invalidOffset', value: text };
}

function parseDuplex(getCell: GetCell, freqHz: number): DuplexSetting | RowProblem {
  const duplexCell = getCell('duplex') || getCell('chirpDuplex');
  const text = duplexCell.toUpperCase();
  if (text === 'SPLIT') return parseSplit(getCell('offset'), freqHz);
  if (getCell('split').toUpperCase() === 'ON') return parseSplit(getCell('splitFrequency'), freqHz);
  const duplex = DUPLEXES.get(text);
  if (!duplex) return { reason: 'unknownDuplex', value: duplexCell };
  if (duplex === 'simplex') return { duplex, offsetHz: 0 };
  const offsetHz = parseMegahertz(getCell('offset')) ?? Infinity;
  return containsFrequency(CHANNEL_RANGE, freqHz + getDuplexShiftHz(duplex, offsetHz))
    ? { duplex, offsetHz }
    : { reason: 'invalidOffset', value: getCell('offset') };
}

/** "Off" forbids transmitting in CHIRP's Duplex column, but means simplex in Icom's Dup column. */
function isReceiveOnlyRow(getCell: GetCell): boolean {
  return (
    getCell('chirpDuplex').toUpperCase() === 'OFF' || getCell('receiveOnly').toUpperCase() === 'ON'
  );
}

function parseTone(getCell: GetCell): ToneSetting | RowProblem {
  const modeText = getCell(
    getCell('toneMode').toUpperCase() === 'CROSS' ? 'crossMode' : 'toneMode',
  );
  const toneMode = TONE_MODES.get(modeText.toUpperCase());
  if (!toneMode) return { reason: 'unknownToneMode', value: modeText };
  if (toneMode === 'off') return { toneMode };
  if (toneMode === 'dtcs') {
    const code = Number(getCell('dtcsCode'));
    const polarity = POLARITIES.get(getCell('dtcsPolarity').toUpperCase());
    if (!DTCS_CODES.includes(code)) return { reason: 'invalidDtcs', value: getCell('dtcsCode') };
    if (!polarity) return { reason: 'invalidDtcs', value: getCell('dtcsPolarity') };
    return { toneMode, dtcs: { code, polarity } };
  }
  const toneText = (toneMode === 'tsql' && getCell('squelchTone')) || getCell('tone');
  const toneHz = Number(toneText.replace(/hz$/i, '').replace(',', '.'));
  // Published lists mark a repeater that needs no tone as TONE without a frequency.
  if (toneHz === 0) return { toneMode: 'off' };
  return CTCSS_TONES_HZ.includes(toneHz)
    ? { toneMode, toneHz }
    : { reason: 'invalidTone', value: toneText };
}

/** Parses what a row says about the radio's settings, or returns its first problem. */
export function parseChannelRow(getCell: GetCell): ChannelSettings | RowProblem {
  const freqHz = parseMegahertz(getCell('frequency')) ?? 0;
  if (!containsFrequency(CHANNEL_RANGE, freqHz)) {
    return { reason: 'invalidFrequency', value: getCell('frequency') };
  }
  const mode = parseMode(getCell);
  if ('reason' in mode) return mode;
  const duplex = parseDuplex(getCell, freqHz);
  if ('reason' in duplex) return duplex;
  const tone = parseTone(getCell);
  if ('reason' in tone) return tone;
  return {
    freqHz,
    ...mode,
    ...duplex,
    ...tone,
    isReceiveOnly: isReceiveOnlyRow(getCell) || undefined,
  };
}
