import { CodedError } from '../common/CodedError';
import { APP_NAME, APP_VERSION } from '../logbook/appIdentity';
import type { Qso, UploadStatus, UploadStatusField } from '../logbook/Qso';
import type { TaskOptions } from '../scheduling/TaskRunner';
import type { Station } from '../settings/settings';

export const UPLOAD_SERVICES = ['lotw', 'qrz'] as const;
export type UploadService = (typeof UPLOAD_SERVICES)[number];

export const STATUS_FIELDS: Record<UploadService, UploadStatusField> = {
  lotw: 'confirmUploadStatus',
  qrz: 'dbLogUploadStatus',
};

export const USER_AGENT_HEADER = { 'User-Agent': `${APP_NAME}/${APP_VERSION}` };

export const UPLOAD_FAILURES = [
  'credentialsMissing',
  'credentialsRefused',
  'certificateExpired',
  'stationChanged',
  'serviceUnavailable',
  'unreachable',
  'timeout',
  'storageFailed',
] as const;
export type UploadFailure = (typeof UPLOAD_FAILURES)[number];

export class UploadError extends CodedError<UploadFailure> {}

/** The station that an account uploads for. */
export interface UploadTarget extends Station {
  /** The range of QSO times that the account covers, where that is known. */
  fromMs?: number;
  untilMs?: number;
}

export interface QueuedQso extends Qso {
  /** The operator set it back to notSent after an upload. */
  isReupload: boolean;
}

export interface UploadResult {
  status: UploadStatus;
  /** Why the QSO was not taken, for the operator to read. */
  reason?: string;
}

export interface UploadProvider {
  /** The most QSOs that one call of send may get. */
  readonly batchSize: number;
  /** Returns undefined until the account is set up. */
  getTarget(): UploadTarget | undefined;
  /** Resolves to a result for each of qsos, in order. Rejects with UploadError or HttpError. */
  send(qsos: QueuedQso[], signal?: TaskOptions['signal']): Promise<UploadResult[]>;
}
