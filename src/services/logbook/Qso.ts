export const UPLOAD_STATUSES = ['notSent', 'sent', 'accepted', 'rejected'] as const;
export type UploadStatus = (typeof UPLOAD_STATUSES)[number];
export type UploadStatusField = 'confirmUploadStatus' | 'dbLogUploadStatus';

/** ADIF values by upper-case field name. */
export type AdifFields = Record<string, string>;

/** A contact that has no row in the database yet. Times are epoch milliseconds. */
export interface QsoRecord {
  call: string;
  startAt: number;
  endAt: number;
  freqHz?: number;
  /** The ADIF name, such as "20m". Empty when freqHz is outside every amateur band. */
  band: string;
  /** The ADIF mode and submode, such as "MFSK" and "FT4". */
  mode: string;
  submode?: string;
  rstSent?: string;
  rstRcvd?: string;
  name?: string;
  grid?: string;
  state?: string;
  country?: string;
  dxccId?: number;
  comment?: string;
  stationCallsign?: string;
  stationLocator?: string;
  /** The status at Logbook of The World. */
  confirmUploadStatus: UploadStatus;
  /** The status at QRZ Logbook. */
  dbLogUploadStatus: UploadStatus;
  udpForwarded: boolean;
  /** Every imported field that the properties above do not hold. */
  extraFields: AdifFields;
}

export interface Qso extends QsoRecord {
  id: number;
}

/** A new contact. The logbook fills in the time, band, country and station where they are absent. */
export interface QsoDraft extends Partial<QsoRecord> {
  call: string;
  /** Any usual name, such as "FT8", "FT4", "BPSK31", "USB" or "CW-R". */
  mode: string;
}
