import Papa from 'papaparse';
import { CodedError } from '../common/CodedError';
import type { Task } from '../scheduling/TaskRunner';
import { unescapeFormula } from './exportMemoryCsv';
import {
  type ChannelDraft,
  MAX_GROUP_LENGTH,
  MAX_NAME_LENGTH,
  truncateText,
} from './MemoryChannel';
import {
  type Column,
  COLUMN_HEADERS,
  type GetCell,
  parseChannelRow,
  type RowProblem,
} from './parseChannelRow';
import { type CsvDialect, type CsvRow, readCsvRows } from './readCsvRows';
import { SlotAllocator } from './SlotAllocator';

export const MAX_MEMORY_FILE_BYTES = 5_000_000;
const DELIMITERS = [',', ';', '\t', '|'];
/** The header must start within this many characters, which leaves room for title rows. */
const HEADER_SEARCH_LENGTH = 8_192;
const ROWS_PER_STEP = 20;

export class MemoryFileError extends CodedError<'missingHeader'> {}

export interface SkippedRecord extends RowProblem {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  name: string;
}

export interface MemoryImport {
  records: ChannelDraft[];
  skippedRecords: SkippedRecord[];
  /** Rows that equal a saved channel, and so are not in records. */
  duplicateCount: number;
  shortenedNameCount: number;
  renumberedCount: number;
}

interface Header extends CsvDialect {
  cellCount: number;
  columnIndexes: Partial<Record<Column, number>>;
}

const COLUMNS_BY_HEADER = new Map(
  Object.entries(COLUMN_HEADERS).flatMap(([column, headers]) =>
    headers.map((header) => [header, column as Column] as const),
  ),
);

function findColumn(headerText: string): Column | undefined {
  return COLUMNS_BY_HEADER.get(headerText.toLowerCase().replace(/[\s_."-]/g, ''));
}

function findHeader(text: string): Header {
  const head = text.slice(0, HEADER_SEARCH_LENGTH);
  const newline = head.includes('\n') ? '\n' : '\r';
  for (const line of head.split(newline).filter((item) => /frequency/i.test(item))) {
    for (const delimiter of DELIMITERS) {
      const [cells] = Papa.parse<string[]>(line.trimEnd(), { delimiter }).data;
      const columnIndexes: Header['columnIndexes'] = {};
      cells.map(findColumn).forEach((column, index) => {
        if (column) columnIndexes[column] ??= index;
      });
      if (columnIndexes.frequency !== undefined && columnIndexes.mode !== undefined) {
        return { delimiter, newline, cellCount: cells.length, columnIndexes };
      }
    }
  }
  throw new MemoryFileError(
    'missingHeader',
    'The file has no header row with the columns Frequency and Mode',
  );
}

/** An unquoted separator inside a cell would shift the values into the wrong columns. */
function isMisaligned({ cells, isMalformed }: CsvRow, header: Header): boolean {
  return isMalformed || cells.slice(header.cellCount).some((cell) => cell.trim() !== '');
}

function getGroupName(getCell: GetCell, defaultGroup: string): string {
  const groupNumber = getCell('groupNumber');
  const group =
    unescapeFormula(getCell('group')) || (groupNumber ? `Group ${groupNumber}` : defaultGroup);
  return truncateText(group, MAX_GROUP_LENGTH);
}

/** An accent that is stored apart from its letter must not count against the name's length. */
function getChannelName(getCell: GetCell): string {
  const name = unescapeFormula(getCell('name'));
  return name.length > MAX_NAME_LENGTH ? name.normalize() : name;
}

function getContentKey(channel: ChannelDraft): string {
  const { name, freqHz, mode, isData, duplex, offsetHz, toneMode, toneHz, dtcs } = channel;
  return [
    freqHz,
    mode,
    isData,
    duplex,
    offsetHz,
    toneMode,
    toneHz,
    dtcs?.code,
    dtcs?.polarity,
    channel.isReceiveOnly,
    name,
  ].join();
}

/**
 * Reads the channels of a CSV file and numbers them around savedChannels. A row keeps its own
 * number when that is valid and free. Throws MemoryFileError.
 */
export function* importMemoryCsv(
  text: string,
  defaultGroup: string,
  savedChannels: readonly ChannelDraft[] = [],
): Task<MemoryImport> {
  const header = findHeader(text);
  const allocator = new SlotAllocator();
  const savedKeys = new Set<string>();
  for (const [index, channel] of savedChannels.entries()) {
    allocator.reserveSlot(channel);
    savedKeys.add(getContentKey(channel));
    if (index % ROWS_PER_STEP === 0) yield;
  }

  const result: MemoryImport = {
    records: [],
    skippedRecords: [],
    duplicateCount: 0,
    shortenedNameCount: 0,
    renumberedCount: 0,
  };
  const unnumberedRecords: ChannelDraft[] = [];
  let rowNumber = 0;
  let isBelowHeader = false;
  for (const row of readCsvRows(text, header)) {
    if (++rowNumber % ROWS_PER_STEP === 0) yield;
    const getCell: GetCell = (column) => {
      const index = header.columnIndexes[column];
      return index === undefined ? '' : (row.cells[index] ?? '').trim();
    };
    const name = getChannelName(getCell);
    const isHeader = findColumn(getCell('frequency')) === 'frequency';
    // Icom writes an unused channel as its number alone.
    const isBlank = !row.isMalformed && !name && !getCell('frequency') && !getCell('mode');
    const isComment =
      row.cells[0].startsWith('#') && (header.columnIndexes.number === 0 || !getCell('frequency'));
    isBelowHeader ||= isHeader;
    if (!isBelowHeader || isHeader || isBlank || isComment) continue;

    const settings = isMisaligned(row, header)
      ? { reason: 'malformedRow' as const, value: '' }
      : parseChannelRow(getCell);
    if ('reason' in settings) {
      result.skippedRecords.push({ rowNumber, name, ...settings });
      continue;
    }
    const record = {
      group: getGroupName(getCell, defaultGroup),
      number: Number(getCell('number')),
      name: truncateText(name, MAX_NAME_LENGTH),
      ...settings,
    };
    if (savedKeys.size > 0 && savedKeys.has(getContentKey(record))) {
      result.duplicateCount++;
      continue;
    }
    result.records.push(record);
    if (record.name !== name) result.shortenedNameCount++;
    if (allocator.reserveSlot(record)) continue;
    unnumberedRecords.push(record);
    if (getCell('number')) result.renumberedCount++;
  }

  for (const [index, record] of unnumberedRecords.entries()) {
    Object.assign(record, allocator.allocateSlot(record.group));
    if (index % ROWS_PER_STEP === 0) yield;
  }
  return result;
}
