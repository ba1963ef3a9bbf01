import type { AdifFields } from '../Qso';

/** The ADIF fields that become properties of a QsoRecord. An absent field is an empty string. */
export type QsoFields = Record<QsoFieldName, string>;

export type EssentialFieldName = 'CALL' | 'QSO_DATE' | 'TIME_ON' | 'MODE' | 'BAND' | 'FREQ';

export type QsoFieldName =
  | EssentialFieldName
  | ('QSO_DATE_OFF' | 'TIME_OFF' | 'SUBMODE' | 'RST_SENT' | 'RST_RCVD')
  | ('NAME' | 'GRIDSQUARE' | 'STATE' | 'COUNTRY' | 'COMMENT')
  | ('STATION_CALLSIGN' | 'MY_GRIDSQUARE' | 'APP_FARDIAL_LOTW_STATUS' | 'APP_FARDIAL_QRZ_STATUS');

export interface AdifRecord {
  fields: QsoFields;
  /** Every other field that has a value. */
  extraFields: AdifFields;
  /** The fields whose declared length cuts a word, overruns the next tag or is no number. */
  wrongLengthNames?: string[];
  /** A field whose declared length exceeds MAX_VALUE_LENGTH. */
  oversizedName?: string;
  /** Whether the record is closed by <EOR>. */
  hasEnd: boolean;
}

/** All records share one shape, because Hermes adds a property far more slowly than it sets one. */
export function createAdifRecord(): AdifRecord {
  return {
    fields: {
      CALL: '',
      QSO_DATE: '',
      TIME_ON: '',
      MODE: '',
      BAND: '',
      FREQ: '',
      QSO_DATE_OFF: '',
      TIME_OFF: '',
      SUBMODE: '',
      RST_SENT: '',
      RST_RCVD: '',
      NAME: '',
      GRIDSQUARE: '',
      STATE: '',
      COUNTRY: '',
      COMMENT: '',
      STATION_CALLSIGN: '',
      MY_GRIDSQUARE: '',
      APP_FARDIAL_LOTW_STATUS: '',
      APP_FARDIAL_QRZ_STATUS: '',
    },
    extraFields: Object.create(null),
    wrongLengthNames: undefined,
    oversizedName: undefined,
    hasEnd: false,
  };
}

export function hasQsoFields({ fields }: AdifRecord): boolean {
  return Object.values(fields).some(Boolean);
}
