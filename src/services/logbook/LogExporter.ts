import { strToU8 } from 'fflate';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import type { ExportFile } from '../platform/Files';
import type { Task } from '../scheduling/TaskRunner';
import type { PreferenceStore } from '../storage/Storage';
import { formatAdifHeader, formatAdifRecord } from './adif/formatAdif';
import type { Logbook } from './Logbook';
import type { LogDatabase } from './LogDatabase';
import type { Qso } from './Qso';
import { createCondition, type QsoFilter } from './qsoQuery';
import { readQsos } from './qsoRows';
import { formatUtcDate } from './utcTime';

const READ_BATCH_SIZE = 200;
const RECORDS_PER_STEP = 20;

export interface ExportProgress {
  writtenCount: number;
  totalCount: number;
}

function* appendRecords(file: ExportFile, qsos: Qso[]): Task<void> {
  const lines: string[] = [];
  for (const qso of qsos) {
    if (lines.push(`${formatAdifRecord(qso)}\n`) % RECORDS_PER_STEP === 0) yield;
  }
  file.appendBytes(strToU8(lines.join('')));
}

/** Writes QSOs to an ADIF file, oldest first, and opens the share sheet for it. */
export class LogExporter {
  /** progress is set while an export runs. */
  readonly store = createStore<{ progress?: ExportProgress }>(() => ({}));
  /** lastExportAt is the last export of the whole log, since only that is a backup. */
  readonly history: PreferenceStore<{ lastExportAt?: number }>;
  private signal = { aborted: false };

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'storage' | 'taskRunner'>,
    private readonly database: LogDatabase,
    private readonly logbook: Logbook,
  ) {
    this.history = core.storage.openPreferences({
      key: 'logExport',
      schema: z.object({ lastExportAt: z.number().optional() }),
      defaults: {},
    });
  }

  /** Rejects when the log cannot be read or the file cannot be written. */
  async exportQsos(filter: QsoFilter = {}): Promise<void> {
    const { clock, files } = this.core.platform;
    // Two exports would write to the same file.
    this.cancelExport();
    const signal = (this.signal = { aborted: false });
    try {
      const totalCount = await this.logbook.countQsos(filter);
      const isWholeLog = totalCount === (await this.logbook.countQsos());
      const file = files.createExport(
        `fardial-${formatUtcDate(clock.getEpochMs())}.adi`,
        'application/octet-stream',
      );
      file.appendBytes(strToU8(formatAdifHeader(clock.getEpochMs())));

      let writtenCount = 0;
      let qsos = await this.readBatch(filter);
      while (qsos.length > 0) {
        await this.core.taskRunner.runTask(appendRecords(file, qsos), { signal });
        writtenCount += qsos.length;
        if (writtenCount < totalCount)
          this.store.setState({ progress: { writtenCount, totalCount } });
        qsos = await this.readBatch(filter, qsos[qsos.length - 1]);
      }
      this.store.setState({ progress: undefined });
      await file.share();
      if (isWholeLog) this.history.update({ lastExportAt: clock.getEpochMs() });
    } catch (error) {
      this.store.setState({ progress: undefined });
      if (!signal.aborted) throw error;
    }
  }

  cancelExport(): void {
    this.signal.aborted = true;
  }

  private readBatch(filter: QsoFilter, previousQso?: Qso): Promise<Qso[]> {
    const { sql, parameters } = createCondition({
      ...filter,
      fromMs: previousQso?.startAt ?? filter.fromMs,
    });
    return readQsos(
      this.database,
      `INDEXED BY qsosForList WHERE ${sql} AND NOT (startAt = ? AND id <= ?) ORDER BY startAt, id LIMIT ?`,
      [...parameters, previousQso?.startAt ?? 0, previousQso?.id ?? 0, READ_BATCH_SIZE],
    );
  }
}
