import type { SqlValue } from '../platform/Database';
import type { UploadStatus } from './Qso';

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
  excludedIds?: readonly number[];
}

/** The list's index holds an upload status as this number. */
const STATUS_RANK = `instr('notSent rejected sent accepted', ?)`;

const SORT_COLUMNS = {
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

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** SQLite folds only ASCII letters. A character class covers the others, and escapes wildcards. */
function createSearchPattern(word: string): string {
  const pattern = word
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(
      /[*?[\u00c0-\u052f]/g,
      (character) => `[${character.toLowerCase()}${character.toUpperCase()}]`,
    );
  return `*${pattern}*`;
}

export function createCondition(filter: QsoFilter): SqlCondition {
  const searchWords = filter.searchText?.match(/\S+/g) ?? [];
  const criteria: [sql: string, value: SqlValue | readonly SqlValue[] | undefined][] = [
    ['startAt >= ?', filter.fromMs],
    ['startAt < ?', filter.untilMs],
    ['band IN (SELECT value FROM json_each(?))', filter.bands],
    ['modeName IN (SELECT value FROM json_each(?))', filter.modeNames],
    [`confirmUploadRank = ${STATUS_RANK}`, filter.confirmUploadStatus],
    [`dbLogUploadRank = ${STATUS_RANK}`, filter.dbLogUploadStatus],
    ['id IN (SELECT value FROM json_each(?))', filter.ids],
    ['id NOT IN (SELECT value FROM json_each(?))', filter.excludedIds],
  ];
  for (const word of searchWords) criteria.push(['searchText GLOB ?', createSearchPattern(word)]);

  const condition: SqlCondition = { sql: 'TRUE', parameters: [] };
  for (const [sql, value] of criteria) {
    if (value === undefined) continue;
    condition.sql += ` AND ${sql}`;
    condition.parameters.push(typeof value === 'object' ? JSON.stringify(value) : value);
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
