import { strToU8 } from 'fflate';
import { APP_NAME, APP_VERSION } from '../appIdentity';
import type { AdifFields, QsoRecord } from '../Qso';
import { formatMegahertz } from '../qsoValues';
import { createStatusFields } from './uploadStatusFields';

const ADIF_VERSION = '3.1.6';
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Lengths count UTF-8 bytes. The separator keeps a reader that counts characters in step. */
export function formatFields(fields: Partial<AdifFields>, separator = ' '): string {
  let text = '';
  for (const name in fields) {
    const value = fields[name];
    if (!value) continue;
    const byteCount = NON_ASCII_PATTERN.test(value) ? strToU8(value).length : value.length;
    text += `<${name}:${byteCount}>${value}${separator.repeat(1 + byteCount - value.length)}`;
  }
  return text;
}

/** Returns YYYYMMDD and HHMMSS. */
function formatTimestamp(epochMs: number): [date: string, time: string] {
  const digits = new Date(epochMs).toISOString().replace(/\D/g, '');
  return [digits.slice(0, 8), digits.slice(8, 14)];
}

export function formatAdifHeader(epochMs: number): string {
  const fields = {
    ADIF_VER: ADIF_VERSION,
    PROGRAMID: APP_NAME,
    PROGRAMVERSION: APP_VERSION,
    CREATED_TIMESTAMP: formatTimestamp(epochMs).join(' '),
  };
  return `${APP_NAME} log\n${formatFields(fields, '\n')}<EOH>\n`;
}

export function formatAdifRecord(qso: QsoRecord): string {
  const [startDate, startTime] = formatTimestamp(qso.startAt);
  const [endDate, endTime] = formatTimestamp(qso.endAt);
  const { FREQ: unparsedFrequency, ...extraFields } = qso.extraFields;
  const fields = {
    CALL: qso.call,
    QSO_DATE: startDate,
    TIME_ON: startTime,
    QSO_DATE_OFF: endDate,
    TIME_OFF: endTime,
    BAND: qso.band,
    FREQ: qso.freqHz ? formatMegahertz(qso.freqHz) : unparsedFrequency,
    MODE: qso.mode,
    SUBMODE: qso.submode,
    RST_SENT: qso.rstSent,
    RST_RCVD: qso.rstRcvd,
    NAME: qso.name,
    GRIDSQUARE: qso.grid,
    STATE: qso.state,
    COUNTRY: qso.country,
    COMMENT: qso.comment,
    STATION_CALLSIGN: qso.stationCallsign,
    MY_GRIDSQUARE: qso.stationLocator,
    ...extraFields,
    ...createStatusFields(qso),
  };
  return `${formatFields(fields)}<EOR>`;
}
