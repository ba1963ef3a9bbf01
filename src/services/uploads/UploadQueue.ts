import { z } from 'zod';
import type { CoreServices } from '../createCoreServices';
import type { Logbook } from '../logbook/Logbook';
import type { LogDatabase } from '../logbook/LogDatabase';
import type { QsoFilter } from '../logbook/qsoQuery';
import type { CancelTimer } from '../platform/Clock';
import { HttpError } from '../platform/HttpClient';
import type { PreferenceStore } from '../storage/Storage';
import {
  UPLOAD_FAILURES,
  UploadError,
  type UploadFailure,
  type UploadProvider,
  type UploadService,
} from './UploadProvider';
import { type UploadPlan, type UploadProblem, UploadTable } from './UploadTable';

const OFFLINE_RETRY_DELAY_MS = 60_000;
const MAX_LISTED_PROBLEM_COUNT = 20;

const jobSchema = z.object({
  /** A "failed" job keeps its queue, and continues only when the operator asks. */
  phase: z.enum(['sending', 'offline', 'failed', 'finished']),
  failure: z.enum(UPLOAD_FAILURES).optional(),
  /** The station that the operator confirmed. */
  callsign: z.string(),
  locator: z.string(),
  totalCount: z.int(),
  uploadedCount: z.int(),
  rejectedCount: z.int(),
});

export type UploadJob = z.infer<typeof jobSchema>;

export interface UploadDependencies extends Pick<
  CoreServices,
  'platform' | 'storage' | 'taskRunner' | 'transmit'
> {
  database: LogDatabase;
  logbook: Logbook;
}

export function getUploadFailure(error: unknown): UploadFailure {
  return error instanceof UploadError || error instanceof HttpError ? error.code : 'storageFailed';
}

/** Sends the QSOs that the operator has confirmed to one service, and never any others. */
export class UploadQueue {
  readonly store: PreferenceStore<{ job?: UploadJob }>;
  private readonly table: UploadTable;
  /** Runs follow one another, so no QSO is in two requests at once. */
  private lastRun = Promise.resolve();
  /** Tells a run that its job has been cancelled or replaced. */
  private signal = { aborted: false };
  private cancelRetry?: CancelTimer;

  constructor(
    private readonly dependencies: UploadDependencies,
    service: UploadService,
    private readonly provider: UploadProvider,
  ) {
    this.table = new UploadTable(dependencies.database, service);
    this.store = dependencies.storage.openPreferences({
      key: `uploadJob.${service}`,
      schema: z.object({ job: jobSchema.optional() }),
      defaults: {},
    });
    dependencies.platform.networkStatus.subscribe(({ isOnline }) => {
      if (isOnline && this.job?.phase === 'offline') this.resumeUpload();
    });
    if (this.job?.phase === 'sending' || this.job?.phase === 'offline') this.resumeUpload();
  }

  /** Rejects with credentialsMissing until the account is set up. */
  async planUpload(filter: QsoFilter): Promise<UploadPlan> {
    const target = this.provider.getTarget();
    if (!target) throw new UploadError('credentialsMissing', 'The account is not set up');
    return this.table.createPlan(filter, target);
  }

  /** Replaces any earlier job, and resolves once the queue is stored. */
  async startUpload(plan: UploadPlan): Promise<void> {
    this.dismissJob();
    const totalCount = await this.table.enqueuePlan(plan);
    const { callsign, locator } = plan.target;
    this.signal = { aborted: false };
    this.store.save({
      job: { phase: 'sending', callsign, locator, totalCount, uploadedCount: 0, rejectedCount: 0 },
    });
    this.resumeUpload();
  }

  resumeUpload(): void {
    const { signal } = this;
    this.cancelRetry?.();
    this.updateJob({ phase: 'sending', failure: undefined });
    this.lastRun = this.lastRun.then(async () => {
      try {
        while (!signal.aborted && this.job?.phase === 'sending')
          await this.sendBatch(this.job, signal);
      } catch (error) {
        if (!signal.aborted) this.handleFailure(getUploadFailure(error));
      }
    });
  }

  /** Ends the job. QSOs that have not gone stay notSent; a request under way still gets its result. */
  dismissJob(): void {
    this.signal.aborted = true;
    this.cancelRetry?.();
    this.store.update({ job: undefined });
  }

  listProblems(filter: QsoFilter = {}): Promise<UploadProblem[]> {
    return this.table.listProblems(filter, MAX_LISTED_PROBLEM_COUNT);
  }

  private get job(): UploadJob | undefined {
    return this.store.getState().job;
  }

  private async sendBatch(job: UploadJob, signal: { aborted: boolean }): Promise<void> {
    const target = this.provider.getTarget();
    if (target?.callsign !== job.callsign || target.locator !== job.locator) {
      throw new UploadError(
        'stationChanged',
        `The account is no longer for ${job.callsign} ${job.locator}`,
      );
    }
    const qsos = await this.table.readBatch(target, this.provider.batchSize);
    if (signal.aborted) return;
    if (qsos.length === 0) return this.updateJob({ phase: 'finished' });
    if (!this.dependencies.platform.networkStatus.getState().isOnline)
      return this.updateJob({ phase: 'offline' });

    const results = await this.provider.send(qsos, signal);
    await this.table.saveResults(qsos, results);
    this.dependencies.logbook.reportChange('uploadStatus');
    if (signal.aborted) return;
    const countResults = (...statuses: string[]): number =>
      results.filter(({ status }) => statuses.includes(status)).length;
    this.updateJob({
      uploadedCount: job.uploadedCount + countResults('sent', 'accepted'),
      rejectedCount: job.rejectedCount + countResults('rejected'),
    });
  }

  private handleFailure(failure: UploadFailure): void {
    if (failure !== 'unreachable') return this.updateJob({ phase: 'failed', failure });
    // The phone can be on a network without Internet, such as the radio's own access point.
    this.updateJob({ phase: 'offline' });
    this.cancelRetry = this.dependencies.platform.clock.setTimeout(
      () => this.resumeUpload(),
      OFFLINE_RETRY_DELAY_MS,
    );
  }

  private updateJob(changes: Partial<UploadJob>): void {
    if (this.job) this.store.update({ job: { ...this.job, ...changes } });
  }
}
