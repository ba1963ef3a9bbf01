import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { FileError, readFileBytes } from '../files/readTextFile';
import type { PickedFile } from '../platform/Files';
import { type Task, TaskCancelledError } from '../scheduling/TaskRunner';
import { addCountry } from './addCountry';
import { decodeInChunks, isUtf16 } from './adif/decodeInChunks';
import {
  type AdifBatch,
  AdifError,
  MAX_ADIF_SIZE_BYTES,
  parseAdif,
  type SkippedRecord,
} from './adif/parseAdif';
import type { Logbook } from './Logbook';
import type { LogDatabase } from './LogDatabase';
import { QSO_COLUMNS, SELECT_FROM_JSON } from './qsoRows';

/** The length of JSON after which parsed records go to SQLite in one call. */
const WRITE_THRESHOLD_LENGTH = 100_000;
const RECORDS_PER_STEP = 16;
const MAX_EXPLAINED_RECORD_COUNT = 50;

const STAGED_MODE_NAME = `iif(staged.mode = 'SSB', staged.mode, coalesce(staged.submode, staged.mode))`;

/** A time without seconds, as some programs export it, matches any time in that minute. */
const ADD_STAGED_QSOS = `
  INSERT INTO qsos (${QSO_COLUMNS.join()})
  SELECT * FROM staged
  WHERE rowid IN (SELECT min(rowid) FROM staged GROUP BY startAt, call, band, ${STAGED_MODE_NAME})
    AND NOT EXISTS (
      SELECT 1 FROM qsos INDEXED BY qsosByCall
      WHERE call = staged.call AND band = staged.band AND modeName = ${STAGED_MODE_NAME}
        AND startAt BETWEEN staged.startAt - 59000 AND staged.startAt + 59000
        AND (startAt = staged.startAt OR min(startAt, staged.startAt) % 60000 = 0)
    )`;

export interface ImportSummary {
  addedCount: number;
  duplicateCount: number;
  skippedCount: number;
  /** The first of the skipped records. */
  skippedRecords: SkippedRecord[];
}

export type ImportFailure = FileError['code'] | AdifError['code'] | 'writeFailed';

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'running'; fileName: string; fraction: number; recordCount: number }
  | { phase: 'finished'; fileName: string; summary: ImportSummary }
  | { phase: 'failed'; fileName?: string; failure: ImportFailure };

interface ImportJob extends Pick<ImportSummary, 'skippedCount' | 'skippedRecords'> {
  batches: Iterator<AdifBatch, void>;
  validCount: number;
  characterCount: number;
}

/** Returns the next records as the members of a JSON array, or none at the end of the file. */
function* parseNextRecords(job: ImportJob): Task<string[]> {
  const members: string[] = [];
  for (let length = 0; length < WRITE_THRESHOLD_LENGTH;) {
    const { value: batch } = job.batches.next();
    if (!batch) break;
    job.characterCount = batch.characterCount;
    job.skippedCount += batch.skippedRecords.length;
    job.skippedRecords = job.skippedRecords
      .concat(batch.skippedRecords)
      .slice(0, MAX_EXPLAINED_RECORD_COUNT);
    yield;
    for (const record of batch.records) {
      addCountry(record);
      const member = JSON.stringify(record);
      members.push(member);
      length += member.length;
      if (++job.validCount % RECORDS_PER_STEP === 0) yield;
    }
  }
  return members;
}

/**
 * Imports an ADIF file. Records collect in a temporary table and enter the log in one statement
 * at the end, so the log can be read and written meanwhile, and a cancelled import leaves no trace.
 */
export class LogImporter {
  readonly store = createStore<ImportState>(() => ({ phase: 'idle' }));
  private signal = { aborted: false };

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'taskRunner' | 'transmit'>,
    private readonly database: LogDatabase,
    private readonly logbook: Logbook,
  ) {}

  /** Lets the operator pick a file, and imports it. The outcome is in store. */
  async importFile(): Promise<void> {
    let file: PickedFile | undefined;
    try {
      file = await this.core.platform.files.pickFile();
      if (!file || this.store.getState().phase === 'running') return;
      this.signal = { aborted: false };
      this.store.setState(
        { phase: 'running', fileName: file.name, fraction: 0, recordCount: 0 },
        true,
      );
      const summary = await this.importRecords(file);
      this.store.setState({ phase: 'finished', fileName: file.name, summary }, true);
    } catch (error) {
      if (file && this.signal.aborted) return this.dismissResult();
      const isFileProblem = error instanceof FileError || error instanceof AdifError;
      const otherFailure = file ? 'writeFailed' : 'fileUnreadable';
      this.store.setState(
        {
          phase: 'failed',
          fileName: file?.name,
          failure: isFileProblem ? error.code : otherFailure,
        },
        true,
      );
    }
  }

  cancelImport(): void {
    this.signal.aborted = true;
  }

  dismissResult(): void {
    this.store.setState({ phase: 'idle' }, true);
  }

  private async importRecords(file: PickedFile): Promise<ImportSummary> {
    const bytes = await readFileBytes(file, MAX_ADIF_SIZE_BYTES, this.core.transmit.store);
    const job: ImportJob = {
      batches: parseAdif(decodeInChunks(bytes)),
      validCount: 0,
      characterCount: 0,
      skippedCount: 0,
      skippedRecords: [],
    };
    await this.database.runTransaction((transaction) =>
      transaction.runScript(`
        DROP TABLE IF EXISTS staged;
        CREATE TEMP TABLE staged AS SELECT ${QSO_COLUMNS.join()} FROM qsos LIMIT 0`),
    );
    try {
      await this.stageRecords(job, bytes.length / (isUtf16(bytes) ? 2 : 1));
      const addedCount = await this.addStagedRecords();
      const { validCount, skippedCount, skippedRecords } = job;
      return { addedCount, duplicateCount: validCount - addedCount, skippedCount, skippedRecords };
    } finally {
      // This only frees memory, so its failure must not change the outcome.
      await this.database.writeRows('DROP TABLE staged').catch(() => undefined);
    }
  }

  private async stageRecords(job: ImportJob, maxCharacterCount: number): Promise<void> {
    for (;;) {
      const members = await this.core.taskRunner.runTask(parseNextRecords(job), {
        signal: this.signal,
      });
      if (members.length === 0) return;
      await this.database.writeRows(`INSERT INTO staged ${SELECT_FROM_JSON}`, [
        `[${members.join()}]`,
      ]);
      this.store.setState({
        fraction: job.characterCount / maxCharacterCount,
        recordCount: job.validCount + job.skippedCount,
      });
    }
  }

  private async addStagedRecords(): Promise<number> {
    const addedCount = await this.database.runTransaction(async (transaction) => {
      const { changeCount } = await transaction.writeRows(ADD_STAGED_QSOS);
      if (this.signal.aborted)
        throw new TaskCancelledError('cancelled', 'The import was cancelled');
      return changeCount;
    });
    this.logbook.reportChange('contents');
    return addedCount;
  }
}
