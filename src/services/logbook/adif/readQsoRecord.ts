import { isCallsign } from '../../common/formFields';
import { containsFrequency } from '../../common/numbers';
import type { QsoRecord } from '../Qso';
import { findBandName, QSO_BANDS } from '../qsoBands';
import { resolveMode } from '../qsoModes';
import { isLoggableCall, normalizeLocator } from '../qsoValues';
import { DAY_MS, parseUtcDate, parseUtcTime } from '../utcTime';
import type { AdifRecord } from './AdifReader';
import {
  LOTW_STATUS_FIELD,
  QRZ_STATUS_FIELD,
  readLotwStatus,
  readQrzStatus,
} from './uploadStatusFields';

const ESSENTIAL_FIELD_NAMES = ['CALL', 'QSO_DATE', 'TIME_ON', 'MODE', 'BAND', 'FREQ'] as const;
export type EssentialFieldName = (typeof ESSENTIAL_FIELD_NAMES)[number];

/** The ADIF fields that become properties of a QsoRecord. */
export const QSO_FIELD_NAMES: readonly string[] = [
  ...ESSENTIAL_FIELD_NAMES,
  ...'QSO_DATE_OFF TIME_OFF SUBMODE RST_SENT RST_RCVD NAME GRIDSQUARE STATE COUNTRY'.split(' '),
  ...['COMMENT', 'STATION_CALLSIGN', 'MY_GRIDSQUARE', LOTW_STATUS_FIELD, QRZ_STATUS_FIELD],
];

/** FREQ should be in MHz, but some programs write kHz or Hz. */
const FREQUENCY_UNITS_HZ = [1e6, 1e3, 1];
const BANDS_BY_NAME = new Map(QSO_BANDS.map((band) => [band.name, band]));

/** Neighbouring records mostly share their date, mode and station. */
function memoizeLastCall<TResult>(parseText: (text: string) => TResult): typeof parseText {
  let lastText = '';
  let lastResult = parseText('');
  return (text) => {
    if (text !== lastText) lastResult = parseText((lastText = text));
    return lastResult;
  };
}

const parseStartDate = memoizeLastCall(parseUtcDate);
const parseTime = memoizeLastCall(parseUtcTime);
const parseMode = memoizeLastCall(resolveMode);
const parseBand = memoizeLastCall(parseBandName);
const parseStationLocator = memoizeLastCall(normalizeLocator);
/** By ADIF's rule OPERATOR stands in for the station's call, but some programs put a name there. */
const parseOperator = memoizeLastCall((text) =>
  isCallsign(text.toUpperCase()) ? text.toUpperCase() : undefined,
);

export type RecordProblem =
  | { reason: 'missingEnd' }
  | { reason: 'missingField' | 'wrongLength'; fieldName: EssentialFieldName }
  | { reason: 'invalidValue'; fieldName: EssentialFieldName; value: string };

function describeField({ fields }: AdifRecord, fieldName: EssentialFieldName): RecordProblem {
  const value = fields[fieldName];
  return value === undefined
    ? { reason: 'missingField', fieldName }
    : { reason: 'invalidValue', fieldName, value };
}

/** Accepts "20M", "20 m" and "20", and a wavelength that ADIF does not list, such as "11m". */
function parseBandName(text: string): string | undefined {
  const name = text.toLowerCase();
  if (BANDS_BY_NAME.has(name)) return name;
  if (BANDS_BY_NAME.has(`${name}m`)) return `${name}m`;
  return /^\d+(\.\d+)? ?[cm]?m$/.test(name) ? name.replace(' ', '') : undefined;
}

/** Takes the first unit that puts the frequency in bandName or, without that, in any band. */
function parseFrequencyField(text: string, bandName = ''): number | undefined {
  const value = Number(text) || Number(text.replace(',', '.'));
  if (!(value > 0 && value < Infinity)) return undefined;
  const band = BANDS_BY_NAME.get(bandName);
  for (const unitHz of FREQUENCY_UNITS_HZ) {
    const frequencyHz = Math.round(value * unitHz);
    if (band ? containsFrequency(band, frequencyHz) : findBandName(frequencyHz)) return frequencyHz;
  }
  return Math.round(value * 1e6);
}

function parseEndTime({ fields }: AdifRecord, startDayMs: number, startAt: number): number {
  if (fields.TIME_OFF === undefined) return startAt;
  const isSameDate = fields.QSO_DATE_OFF === undefined || fields.QSO_DATE_OFF === fields.QSO_DATE;
  const endAt =
    (isSameDate ? startDayMs : parseUtcDate(fields.QSO_DATE_OFF ?? '')) +
    parseTime(fields.TIME_OFF);
  if (Number.isNaN(endAt)) return startAt;
  const isPastMidnight = fields.QSO_DATE_OFF === undefined && startAt - endAt >= 60_000;
  return isPastMidnight ? endAt + DAY_MS : endAt;
}

/** Returns the QSO that record describes, or why it describes none. */
export function readQsoRecord(record: AdifRecord): QsoRecord | RecordProblem {
  const { fields, extraFields, damagedNames } = record;
  if (!record.hasEnd) return { reason: 'missingEnd' };
  const damagedName =
    damagedNames.length > 0 && ESSENTIAL_FIELD_NAMES.find((name) => damagedNames.includes(name));
  if (damagedName) return { reason: 'wrongLength', fieldName: damagedName };

  const call = fields.CALL?.toUpperCase() ?? '';
  if (!isLoggableCall(call)) return describeField(record, 'CALL');
  const startDayMs = parseStartDate(fields.QSO_DATE ?? '');
  if (Number.isNaN(startDayMs)) return describeField(record, 'QSO_DATE');
  const startAt = startDayMs + parseTime(fields.TIME_ON ?? '');
  if (Number.isNaN(startAt)) return describeField(record, 'TIME_ON');
  if (fields.MODE === undefined) return describeField(record, 'MODE');
  const bandName = fields.BAND && parseBand(fields.BAND);
  const freqHz = fields.FREQ === undefined ? undefined : parseFrequencyField(fields.FREQ, bandName);
  if (!bandName && !freqHz) return describeField(record, fields.FREQ ? 'FREQ' : 'BAND');
  if (fields.FREQ && !freqHz) extraFields.FREQ = fields.FREQ;

  const { mode, submode } = parseMode(fields.MODE);
  return {
    call,
    startAt,
    endAt: parseEndTime(record, startDayMs, startAt),
    freqHz,
    band: bandName ?? findBandName(freqHz ?? 0) ?? '',
    mode,
    submode: fields.SUBMODE?.toUpperCase() ?? submode,
    rstSent: fields.RST_SENT,
    rstRcvd: fields.RST_RCVD,
    name: fields.NAME,
    grid: fields.GRIDSQUARE && normalizeLocator(fields.GRIDSQUARE),
    state: fields.STATE?.toUpperCase(),
    country: fields.COUNTRY,
    comment: fields.COMMENT,
    stationCallsign:
      fields.STATION_CALLSIGN?.toUpperCase() ?? parseOperator(extraFields.OPERATOR ?? ''),
    stationLocator: fields.MY_GRIDSQUARE && parseStationLocator(fields.MY_GRIDSQUARE),
    confirmUploadStatus: readLotwStatus(extraFields, fields[LOTW_STATUS_FIELD]),
    dbLogUploadStatus: readQrzStatus(extraFields, fields[QRZ_STATUS_FIELD]),
    udpForwarded: false,
    extraFields,
  };
}
