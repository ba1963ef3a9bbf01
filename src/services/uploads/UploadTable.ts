import type { LogDatabase } from '../logbook/LogDatabase';
import type { Qso } from '../logbook/Qso';
import { createCondition, type QsoFilter, type SqlFragment } from '../logbook/qsoQuery';
import { readQsos } from '../logbook/qsoRows';
import {
  type QueuedQso,
  STATUS_FIELDS,
  type UploadResult,
  type UploadService,
  type UploadTarget,
} from './UploadProvider';

export type ExclusionReason =
  'alreadySent' | 'rejectedBefore' | 'otherCallsign' | 'otherLocator' | 'outsideDates';

export interface Exclusion {
  reason: ExclusionReason;
  qsoCount: number;
  /** The distinct stations of these QSOs, separated by commas. */
  callsigns: string | null;
  locators: string | null;
}

/** What an upload would send, for the operator to confirm. */
export interface UploadPlan {
  target: UploadTarget;
  filter: QsoFilter;
  qsoCount: number;
  /** Keeps out the QSOs that enter the log after the count was shown. */
  lastId: number;
  /** How many of qsoCount were logged without a station, and so go as the target's. */
  unknownStationCount: number;
  exclusions: Exclusion[];
}

export interface UploadProblem {
  qsoId: number;
  call: string;
  reason: string;
}

/** The stored queue of one service, and the reason for each QSO that the service did not take. */
export class UploadTable {
  private readonly statusColumn: string;

  constructor(
    private readonly database: LogDatabase,
    private readonly service: UploadService,
  ) {
    this.statusColumn = STATUS_FIELDS[service];
  }

  async createPlan(filter: QsoFilter, target: UploadTarget): Promise<UploadPlan> {
    const exclusion = this.createExclusionExpression(target);
    const condition = createCondition(filter);
    const groups = await this.database.readRows<
      Exclusion & Pick<UploadPlan, 'lastId' | 'unknownStationCount'>
    >(
      `SELECT ${exclusion.sql} AS reason, count(*) AS qsoCount, max(id) AS lastId,
         sum(stationCallsign IS NULL OR stationLocator IS NULL) AS unknownStationCount,
         group_concat(DISTINCT stationCallsign) AS callsigns, group_concat(DISTINCT stationLocator) AS locators
       FROM qsos WHERE ${condition.sql} GROUP BY reason`,
      [...exclusion.parameters, ...condition.parameters],
    );
    const {
      qsoCount = 0,
      lastId = 0,
      unknownStationCount = 0,
    } = groups.find(({ reason }) => !reason) ?? {};
    return {
      target,
      filter,
      qsoCount,
      lastId,
      unknownStationCount,
      exclusions: groups.filter(({ reason }) => reason),
    };
  }

  /** Replaces the queue with the QSOs of plan, and resolves to their count. */
  async enqueuePlan({ filter, target, lastId }: UploadPlan): Promise<number> {
    const exclusion = this.createExclusionExpression(target);
    const condition = createCondition(filter);
    await this.database.writeRows(
      'UPDATE uploads SET isQueued = FALSE WHERE service = ? AND isQueued',
      [this.service],
    );
    const { changeCount } = await this.database.writeRows(
      `INSERT INTO uploads (qsoId, service, isQueued)
       SELECT id, ?, TRUE FROM qsos WHERE id <= ? AND ${exclusion.sql} IS NULL AND ${condition.sql}
       ON CONFLICT DO UPDATE SET isQueued = TRUE, reason = NULL`,
      [this.service, lastId, ...exclusion.parameters, ...condition.parameters],
    );
    return changeCount;
  }

  /** Passes over QSOs that an edit has excluded since they were queued. */
  async readBatch(target: UploadTarget, batchSize: number): Promise<QueuedQso[]> {
    const exclusion = this.createExclusionExpression(target);
    const rows = await this.database.readRows<{ id: number; isReupload: number }>(
      `SELECT id, isReupload FROM uploads INDEXED BY queuedUploads JOIN qsos ON id = qsoId
       WHERE service = ? AND isQueued AND ${exclusion.sql} IS NULL ORDER BY qsoId LIMIT ?`,
      [this.service, ...exclusion.parameters, batchSize],
    );
    const reuploadIds = new Set(rows.filter((row) => row.isReupload).map(({ id }) => id));
    const { sql, parameters } = createCondition({ ids: rows.map(({ id }) => id) });
    const qsos = await readQsos(this.database, `WHERE ${sql}`, parameters);
    return qsos.map((qso) => ({ ...qso, isReupload: reuploadIds.has(qso.id) }));
  }

  saveResults(qsos: Qso[], results: UploadResult[]): Promise<void> {
    const resultsJson = JSON.stringify(qsos.map(({ id }, index) => ({ id, ...results[index] })));
    return this.database.runTransaction(async (transaction) => {
      await transaction.writeRows(
        `UPDATE qsos SET ${this.statusColumn} = value ->> 'status'
         FROM json_each(?) WHERE qsos.id = value ->> 'id'`,
        [resultsJson],
      );
      await transaction.writeRows(
        `INSERT INTO uploads (qsoId, service, reason)
         SELECT qsos.id, ?, value ->> 'reason' FROM json_each(?) JOIN qsos ON qsos.id = value ->> 'id'
         WHERE TRUE ON CONFLICT DO UPDATE SET isQueued = FALSE, reason = excluded.reason`,
        [this.service, resultsJson],
      );
    });
  }

  /** Lists the newest QSOs of filter that the service did not take at their last upload. */
  listProblems(filter: QsoFilter, limit: number): Promise<UploadProblem[]> {
    const { sql, parameters } = createCondition(filter);
    return this.database.readRows(
      `SELECT qsoId, call, reason FROM uploads JOIN qsos ON id = qsoId
       WHERE service = ? AND reason IS NOT NULL AND ${this.statusColumn} IN ('notSent', 'rejected') AND ${sql}
       ORDER BY qsoId DESC LIMIT ?`,
      [this.service, ...parameters, limit],
    );
  }

  /** The expression gives an ExclusionReason, or NULL for a QSO that may go. JO62 matches JO62qm. */
  private createExclusionExpression({
    callsign,
    locator,
    fromMs,
    untilMs,
  }: UploadTarget): SqlFragment {
    return {
      sql: `CASE
        WHEN ${this.statusColumn} = 'rejected' THEN 'rejectedBefore'
        WHEN ${this.statusColumn} != 'notSent' THEN 'alreadySent'
        WHEN stationCallsign != ? THEN 'otherCallsign'
        WHEN instr(stationLocator, ?) != 1 AND instr(?, stationLocator) != 1 THEN 'otherLocator'
        WHEN startAt < ? OR startAt >= ? THEN 'outsideDates'
      END`,
      parameters: [callsign, locator, locator, fromMs ?? null, untilMs ?? null],
    };
  }
}
