import type { SqlValue } from '../platform/Database';
import type { UploadStatus } from './Qso';

/** Every QSO up to lastId and none after it, with the opposite for each of toggledIds. */
export interface QsoSelection {
  lastId: number;
  toggledIds: readonly number[];
}

/** A QSO matches when it meets every criterion that is set. */
export interface QsoFilter {
  /** Each word must occur in the call, name, locator, state, country or comment. */
  searchText?: string;
  /** Inclusive, in epoch milliseconds. */
  fromMs?: number;
  /** Exclusive, in epoch milliseconds. */
  untilMs?: number;
  bands?: readonly string[];
  modeNames?: readonly string[];
  confirmUploadStatus?: UploadStatus;
  dbLogUploadStatus?: UploadStatus;
  ids?: readonly number[];
  selection?: QsoSelection;
}

/** The list's index holds an upload status as this number. */
const STATUS_RANK = `instr('notSent rejected sent accepted', ?)`;

export const SORT_COLUMNS = {
  date: 'startAt',
  call: 'call',
  band: 'wavelengthMm',
  mode: 'modeName',
  rst: 'rstSentValue',
  state: 'state',
  confirmUploadStatus: 'confirmUploadRank',
  dbLogUploadStatus: 'dbLogUploadRank',
};

export type SortKey = keyof typeof SORT_COLUMNS;
export const SORT_KEYS = Object.keys(SORT_COLUMNS) as SortKey[];

export interface QsoSort {
  key: SortKey;
  isDescending: boolean;
}

export const NEWEST_FIRST: QsoSort = { key: 'date', isDescending: true };

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** A criterion with an undefined value is omitted. */
type Criterion = [sql: string, ...values: (SqlValue | readonly SqlValue[] | undefined)[]];

/** The letters with two cases that SQLite's upper() does not fold. */
const NON_ASCII_LETTER_PATTERN = /[\u00c0-\u052f]/;
/** A search of bytes takes half the time of a search of text. */
const CONTAINS_TEXT = 'instr(searchBytes, CAST(upper(?) AS BLOB))';

/** A character class matches both cases of a non-ASCII letter, and escapes a wildcard. */
function createGlobPattern(word: string): string {
  const pattern = word.replace(
    /[*?[\u00c0-\u052f]/g,
    (character) => `[${character.toLowerCase()}${character.toUpperCase()}]`,
  );
  return `*${pattern}*`;
}

function createSearchCriteria(word: string): Criterion[] {
  const letter = NON_ASCII_LETTER_PATTERN.exec(word)?.[0];
  if (!letter) return [[CONTAINS_TEXT, word]];
  // GLOB decides. It is slow, so the first two criteria keep most rows from it.
  const [longestAsciiPart] = word
    .split(NON_ASCII_LETTER_PATTERN)
    .sort((a, b) => b.length - a.length);
  return [
    [CONTAINS_TEXT, longestAsciiPart || undefined],
    [`(${CONTAINS_TEXT} OR ${CONTAINS_TEXT})`, letter.toLowerCase(), letter.toUpperCase()],
    ['CAST(searchBytes AS TEXT) GLOB upper(?)', createGlobPattern(word)],
  ];
}

export function createCondition(filter: QsoFilter): SqlFragment {
  const { selection } = filter;
  const searchWords = filter.searchText?.match(/\S+/g) ?? [];
  const criteria: Criterion[] = [
    ['startAt >= ?', filter.fromMs],
    ['startAt < ?', filter.untilMs],
    ['band IN (SELECT value FROM json_each(?))', filter.bands],
    ['modeName IN (SELECT value FROM json_each(?))', filter.modeNames],
    [`confirmUploadRank = ${STATUS_RANK}`, filter.confirmUploadStatus],
    [`dbLogUploadRank = ${STATUS_RANK}`, filter.dbLogUploadStatus],
    ['id IN (SELECT value FROM json_each(?))', filter.ids],
    [
      '(id <= ?) != (id IN (SELECT value FROM json_each(?)))',
      selection?.lastId,
      selection?.toggledIds,
    ],
    ...searchWords.flatMap(createSearchCriteria),
  ];

  const condition: SqlFragment = { sql: 'TRUE', parameters: [] };
  for (const [sql, ...values] of criteria) {
    if (values.includes(undefined)) continue;
    condition.sql += ` AND ${sql}`;
    condition.parameters.push(
      ...values.map((value) =>
        typeof value === 'object' ? JSON.stringify(value) : (value ?? null),
      ),
    );
  }
  return condition;
}

/** Ties are listed newest first, and QSOs without the value come last in both directions. */
export function createOrdering({ key, isDescending }: QsoSort): string {
  const direction = isDescending ? 'DESC' : 'ASC';
  return key === 'date'
    ? `startAt ${direction}, id ${direction}`
    : `${SORT_COLUMNS[key]} ${direction} NULLS LAST, startAt DESC, id DESC`;
}
