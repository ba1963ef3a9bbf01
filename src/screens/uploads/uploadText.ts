import type { Option } from '../../../components';
import { UPLOAD_STATUSES, type UploadStatus } from '../../services/logbook/Qso';
import type { UploadFailure, UploadService } from '../../services/uploads/UploadProvider';
import { WRITE_FAILURE_TEXT } from '../logbook/qsoText';

export const SERVICE_NAMES: Record<UploadService, string> = { lotw: 'LoTW', qrz: 'QRZ' };

export const STATUS_NAMES: Record<UploadStatus, string> = {
  notSent: 'Not sent',
  sent: 'Sent',
  accepted: 'Accepted',
  rejected: 'Rejected',
};

export const STATUS_OPTIONS: Option<UploadStatus>[] = UPLOAD_STATUSES.map((value) => ({
  value,
  label: STATUS_NAMES[value],
}));

/** Returns "LoTW not sent". */
export function describeStatus(service: UploadService, status: UploadStatus): string {
  return `${SERVICE_NAMES[service]} ${STATUS_NAMES[status].toLowerCase()}`;
}

export function describeUploadFailure(service: UploadService, failure: UploadFailure): string {
  const name = SERVICE_NAMES[service];
  return {
    credentialsMissing: `This phone doesn’t have your ${name} credentials. Enter them again in Settings.`,
    credentialsRefused:
      service === 'lotw'
        ? 'Wrong LoTW user name or password.'
        : 'QRZ didn’t accept your API key. Check it in Settings.',
    certificateExpired:
      'Your certificate has expired. Renew it in TQSL, then import it in Settings.',
    stationChanged: `Your ${name} callsign or location has changed since you confirmed this upload. Start a new one.`,
    serviceUnavailable: `${name} is busy or down for maintenance. Try again later.`,
    unreachable: `${name} can’t be reached. You seem to be offline.`,
    timeout: `${name} didn’t answer in time. Try again later.`,
    storageFailed: WRITE_FAILURE_TEXT,
  }[failure];
}
