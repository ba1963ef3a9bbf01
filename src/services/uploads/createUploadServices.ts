import { checkLotwReport, type ReportSummary } from './lotw/checkLotwReport';
import { LotwAccount } from './lotw/LotwAccount';
import { LotwProvider } from './lotw/LotwProvider';
import { QrzLogbook } from './QrzLogbook';
import type { UploadService } from './UploadProvider';
import { type UploadDependencies, UploadQueue } from './UploadQueue';

export interface UploadServices {
  checkLotwReport(): Promise<ReportSummary>;
  lotwAccount: LotwAccount;
  qrzLogbook: QrzLogbook;
  uploadQueues: Record<UploadService, UploadQueue>;
}

export function createUploadServices(dependencies: UploadDependencies): UploadServices {
  const lotwAccount = new LotwAccount(dependencies);
  const qrzLogbook = new QrzLogbook(dependencies);
  return {
    checkLotwReport: () => checkLotwReport(dependencies, lotwAccount),
    lotwAccount,
    qrzLogbook,
    uploadQueues: {
      lotw: new UploadQueue(dependencies, 'lotw', new LotwProvider(dependencies, lotwAccount)),
      qrz: new UploadQueue(dependencies, 'qrz', qrzLogbook),
    },
  };
}
