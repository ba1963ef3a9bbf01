import Papa from 'papaparse';
import { formatDtcsCode } from '../controls/tones';
import type { Task } from '../scheduling/TaskRunner';
import { groupChannels, type MemoryChannel } from './MemoryChannel';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** It includes leading apostrophes, so that text which only looks escaped survives too. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const DUPLEX_TEXTS = { simplex: 'OFF', minus: 'DUP-', plus: 'DUP+' };

/** The headers are Icom's, except the last. */
const COLUMNS: Record<string, (channel: MemoryChannel) => string | number | undefined> = {
  'CH No': ({ number }) => number,
  'Group Name': ({ group }) => group,
  Name: ({ name }) => name,
  Frequency: ({ freqHz }) => (freqHz / 1e6).toFixed(6),
  Dup: ({ duplex }) => DUPLEX_TEXTS[duplex],
  Offset: ({ offsetHz }) => (offsetHz / 1e6).toFixed(6),
  Mode: ({ mode }) => mode,
  DATA: ({ isData }) => (isData ? 'ON' : 'OFF'),
  Filter: ({ filterNumber }) => filterNumber,
  TONE: ({ toneMode }) => toneMode.toUpperCase(),
  'Repeater Tone': ({ toneHz }) => toneHz && `${toneHz.toFixed(1)}Hz`,
  'DTCS Code': ({ dtcs }) => dtcs && formatDtcsCode(dtcs.code),
  'DTCS Polarity': ({ dtcs }) => dtcs?.polarity,
  'Receive Only': ({ isReceiveOnly }) => (isReceiveOnly ? 'ON' : 'OFF'),
};

/** Removes the apostrophe that the export puts before text which a spreadsheet would evaluate. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Passes the file to appendText, one group per step. */
export function* exportMemoryCsv(
  channels: readonly MemoryChannel[],
  appendText: (text: string) => void,
): Task<void> {
  const formatters = Object.values(COLUMNS);
  appendText(BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]));
  for (const members of groupChannels(channels).values()) {
    yield;
    appendText(
      formatRows(members.map((channel) => formatters.map((formatCell) => formatCell(channel)))),
    );
  }
}
