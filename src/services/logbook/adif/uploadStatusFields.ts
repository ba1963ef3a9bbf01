import type { AdifFields, QsoRecord, UploadStatus } from '../Qso';

// ADIF tells only whether a QSO was sent, so an APP_FARDIAL field holds the exact status where
// the standard fields would suggest another.

function isYes(value: string | undefined): boolean {
  return value === 'Y' || value === 'y' || value === 'V' || value === 'v';
}

function isUploaded(status: string | undefined): status is 'sent' | 'accepted' {
  return status === 'sent' || status === 'accepted';
}

/** Ignores exactStatus where another program has since changed the standard field. */
function readExactStatus(
  exactStatus: string | undefined,
  sentValue: string | undefined,
): UploadStatus | undefined {
  if (isYes(sentValue)) return isUploaded(exactStatus) ? exactStatus : undefined;
  return exactStatus === 'notSent' || exactStatus === 'rejected' ? exactStatus : undefined;
}

export function readLotwStatus(fields: AdifFields, exactStatus?: string): UploadStatus {
  const { LOTW_QSL_SENT: sentValue } = fields;
  const status = exactStatus && readExactStatus(exactStatus, sentValue);
  if (status) return status;
  if (isYes(fields.LOTW_QSL_RCVD)) return 'accepted';
  if (isYes(sentValue)) return 'sent';
  // "Ignore or invalid", which must not be uploaded.
  return sentValue === 'I' || sentValue === 'i' ? 'rejected' : 'notSent';
}

export function readQrzStatus(fields: AdifFields, exactStatus?: string): UploadStatus {
  const { QRZCOM_QSO_UPLOAD_STATUS: sentValue } = fields;
  const status = exactStatus && readExactStatus(exactStatus, sentValue);
  return status || (isYes(sentValue) ? 'accepted' : 'notSent');
}

/** Returns the fields that override the imported ones where a status has changed since. */
export function createStatusFields(qso: QsoRecord): Partial<AdifFields> {
  const { confirmUploadStatus, dbLogUploadStatus, extraFields } = qso;
  const fields: Partial<AdifFields> = {};
  if (readLotwStatus(extraFields) !== confirmUploadStatus) {
    fields.LOTW_QSL_SENT = isUploaded(confirmUploadStatus) ? 'Y' : 'N';
    fields.APP_FARDIAL_LOTW_STATUS = confirmUploadStatus;
  }
  if (readQrzStatus(extraFields) !== dbLogUploadStatus) {
    // Not "N", which tells other loggers never to upload.
    fields.QRZCOM_QSO_UPLOAD_STATUS = isUploaded(dbLogUploadStatus) ? 'Y' : undefined;
    fields.APP_FARDIAL_QRZ_STATUS = dbLogUploadStatus;
  }
  return fields;
}
