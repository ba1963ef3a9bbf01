import { Emitter } from '../common/Emitter';
import type { Clock } from '../platform/Clock';
import type { Station } from '../settings/settings';
import { addCountry } from './addCountry';
import type { LogDatabase } from './LogDatabase';
import { createPageQuery, type PageRequest } from './pageQuery';
import type { Qso, QsoDraft, QsoRecord } from './Qso';
import { findBandName } from './qsoBands';
import { getModeName, resolveMode } from './qsoModes';
import { createCondition, createOrdering, NEWEST_FIRST, type QsoFilter } from './qsoQuery';
import { QSO_COLUMNS, readQsos, SELECT_FROM_JSON } from './qsoRows';

const DUPLICATE_WINDOW_MS = 120_000;
export const PAGE_SIZE = 50;

export interface CallHistory {
  qsoCount: number;
  /** The latest few, newest first. */
  recentQsos: Qso[];
}

/** "added" is one new contact, and "uploadStatus" leaves every other field as it was. */
export type LogChange = 'added' | 'uploadStatus' | 'contents';

/** The stored contacts. Every method rejects with LogbookError, and a failed write changes nothing. */
export class Logbook {
  private readonly loggedEmitter = new Emitter<Qso>();
  private readonly changeEmitter = new Emitter<LogChange>();
  /** Fires for each new contact, and never for an imported one. */
  readonly onQsoLogged = this.loggedEmitter.subscribe;
  readonly onChange = this.changeEmitter.subscribe;
  /** For the services that write to the database themselves. */
  readonly reportChange = this.changeEmitter.emit;

  constructor(
    private readonly database: LogDatabase,
    private readonly clock: Clock,
    private readonly getStation: () => Station,
  ) {}

  /**
   * Stores a new contact. With shouldSkipDuplicate, it resolves to undefined and stores nothing
   * when the log has the same call, band and mode within 2 minutes.
   */
  async logQso(draft: QsoDraft, { shouldSkipDuplicate = false } = {}): Promise<Qso | undefined> {
    const record = this.completeDraft(draft);
    const { changeCount, lastInsertId } = await this.database.writeRows(
      `INSERT INTO qsos (${QSO_COLUMNS.join()}) ${SELECT_FROM_JSON}
       WHERE NOT (? AND EXISTS (
         SELECT 1 FROM qsos
         WHERE call = ? AND band = ? AND modeName = ? AND endAt >= ? AND startAt <= ?
       ))`,
      [
        JSON.stringify([record]),
        Number(shouldSkipDuplicate),
        record.call,
        record.band,
        getModeName(record),
        record.startAt - DUPLICATE_WINDOW_MS,
        record.endAt + DUPLICATE_WINDOW_MS,
      ],
    );
    if (changeCount === 0) return undefined;
    const qso = { ...record, id: lastInsertId };
    this.loggedEmitter.emit(qso);
    this.reportChange('added');
    return qso;
  }

  /** Changes every match in one transaction, and resolves to their count. undefined clears a field. */
  async changeQsos(filter: QsoFilter, changes: Partial<QsoRecord>): Promise<number> {
    const columns = QSO_COLUMNS.filter((column) => column in changes);
    if (columns.length === 0) return 0;
    const assignments = columns.map((column) => `${column} = ?1 ->> '${column}'`);
    const { sql, parameters } = createCondition(filter);
    const { changeCount } = await this.database.writeRows(
      `UPDATE qsos SET ${assignments.join()} WHERE ${sql}`,
      [JSON.stringify(changes), ...parameters],
    );
    const isStatusChange = columns.every((column) => /UploadStatus|udpForwarded/.test(column));
    this.reportChange(isStatusChange ? 'uploadStatus' : 'contents');
    return changeCount;
  }

  async deleteQsos(filter: QsoFilter): Promise<number> {
    const { sql, parameters } = createCondition(filter);
    const { changeCount } = await this.database.writeRows(
      `DELETE FROM qsos WHERE ${sql}`,
      parameters,
    );
    this.reportChange('contents');
    return changeCount;
  }

  async countQsos(filter: QsoFilter = {}): Promise<number> {
    const { sql, parameters } = createCondition(filter);
    const [{ qsoCount }] = await this.database.readRows<{ qsoCount: number }>(
      `SELECT count(*) AS qsoCount FROM qsos INDEXED BY qsosForList WHERE ${sql}`,
      parameters,
    );
    return qsoCount;
  }

  listQsos({
    filter = {},
    sort = NEWEST_FIRST,
    offset = 0,
    limit = PAGE_SIZE,
  }: Partial<PageRequest> = {}): Promise<Qso[]> {
    const { sql, parameters } = createPageQuery({ filter, sort, offset, limit });
    return readQsos(
      this.database,
      `WHERE id IN (${sql}) ORDER BY ${createOrdering(sort)}`,
      parameters,
    );
  }

  /** Ids only rise, so every QSO that enters the log later has a greater one. */
  async getLastId(): Promise<number> {
    const [{ lastId }] = await this.database.readRows<{ lastId: number }>(
      'SELECT coalesce(max(id), 0) AS lastId FROM qsos',
    );
    return lastId;
  }

  async findQso(id: number): Promise<Qso | undefined> {
    return (await readQsos(this.database, 'WHERE id = ?', [id]))[0];
  }

  async getCallHistory(call: string): Promise<CallHistory> {
    const [{ qsoCount }] = await this.database.readRows<{ qsoCount: number }>(
      'SELECT count(*) AS qsoCount FROM qsos WHERE call = ?',
      [call],
    );
    const recentQsos = await readQsos(
      this.database,
      'WHERE call = ? ORDER BY startAt DESC LIMIT 3',
      [call],
    );
    return { qsoCount, recentQsos };
  }

  /** Lists the values in the log: bands by rising frequency, modes by falling count. */
  async listValues(column: 'band' | 'modeName'): Promise<string[]> {
    const rows = await this.database.readRows<{ value: string }>(
      `SELECT ${column} AS value FROM qsos INDEXED BY qsosForList WHERE value != ''
       GROUP BY value ORDER BY ${column === 'band' ? 'wavelengthMm' : 'count(*)'} DESC`,
    );
    return rows.map(({ value }) => value);
  }

  private completeDraft(draft: QsoDraft): QsoRecord {
    const { callsign, locator } = this.getStation();
    const { mode, submode } = resolveMode(draft.mode);
    const startAt = draft.startAt ?? this.clock.getEpochMs();
    const record: QsoRecord = {
      confirmUploadStatus: 'notSent',
      dbLogUploadStatus: 'notSent',
      udpForwarded: false,
      extraFields: {},
      ...draft,
      call: draft.call.trim().toUpperCase(),
      startAt: truncateToSecond(startAt),
      endAt: truncateToSecond(draft.endAt ?? startAt),
      band: draft.band ?? findBandName(draft.freqHz ?? 0) ?? '',
      freqHz: draft.freqHz && Math.round(draft.freqHz),
      mode,
      submode: draft.submode ?? submode,
      stationCallsign: draft.stationCallsign ?? (callsign || undefined),
      stationLocator: draft.stationLocator ?? (locator || undefined),
    };
    addCountry(record);
    return record;
  }
}

/** ADIF has no milliseconds, and an exported QSO must match itself when it is imported again. */
function truncateToSecond(epochMs: number): number {
  return Math.floor(epochMs / 1000) * 1000;
}
