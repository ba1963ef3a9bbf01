import { isCallsign } from '../../common/formFields';
import { containsFrequency, type FrequencyRange } from '../../common/numbers';
import type { QsoRecord } from '../Qso';
import { findBandName, QSO_BANDS } from '../qsoBands';
import { resolveMode } from '../qsoModes';
import { isLoggableCall, normalizeLocator } from '../qsoValues';
import { DAY_MS, parseUtcDate, parseUtcTime } from '../utcTime';
import type { AdifRecord, EssentialFieldName, QsoFields } from './AdifRecord';
import { readLotwStatus, readQrzStatus } from './uploadStatusFields';

const ESSENTIAL_FIELD_NAMES = ['CALL', 'QSO_DATE', 'TIME_ON', 'MODE', 'BAND', 'FREQ'] as const;
/** FREQ should be in MHz, but some programs write kHz or Hz. */
const FREQUENCY_UNITS_HZ = [1e6, 1e3, 1];
const BANDS_BY_NAME = new Map(QSO_BANDS.map((band) => [band.name, band]));
const MAX_MEMOIZED_COUNT = 200;

/** For a field with few distinct values in any log. */
function memoizeCalls<TResult extends object>(
  parseText: (text: string) => TResult,
): typeof parseText {
  const results = new Map<string, TResult>();
  return (text) => {
    let result = results.get(text);
    if (!result) {
      if (results.size >= MAX_MEMOIZED_COUNT) results.clear();
      results.set(text, (result = parseText(text)));
    }
    return result;
  };
}

/** For a field that adjacent records mostly share. */
function memoizeLastCall<TResult>(parseText: (text: string) => TResult): typeof parseText {
  let lastText = '';
  let lastResult = parseText('');
  return (text) => {
    if (text !== lastText) lastResult = parseText((lastText = text));
    return lastResult;
  };
}

const parseMode = memoizeCalls(resolveMode);
const parseBand = memoizeCalls((text) => {
  const name = parseBandName(text);
  return { name, range: BANDS_BY_NAME.get(name ?? '') };
});
const parseStartDate = memoizeLastCall(parseUtcDate);
const parseStationCallsign = memoizeLastCall((text) => text.toUpperCase());
const parseStationLocator = memoizeLastCall(normalizeLocator);
/** By ADIF's rule OPERATOR stands in for the station's call, but some programs put a name there. */
const parseOperator = memoizeLastCall((text) =>
  isCallsign(text.toUpperCase()) ? text.toUpperCase() : undefined,
);

export type RecordProblem =
  | { reason: 'missingEnd' }
  | { reason: 'valueTooLong'; fieldName: string }
  | { reason: 'missingField' | 'wrongLength'; fieldName: EssentialFieldName }
  | { reason: 'invalidValue'; fieldName: EssentialFieldName; value: string };

function describeField(fields: QsoFields, fieldName: EssentialFieldName): RecordProblem {
  const value = fields[fieldName];
  return value
    ? { reason: 'invalidValue', fieldName, value }
    : { reason: 'missingField', fieldName };
}

/** Accepts "20M", "20 m" and "20", and a wavelength that ADIF does not list, such as "11m". */
function parseBandName(text: string): string | undefined {
  const name = text.toLowerCase();
  if (BANDS_BY_NAME.has(name)) return name;
  if (BANDS_BY_NAME.has(`${name}m`)) return `${name}m`;
  return /^\d+(\.\d+)? ?[cm]?m$/.test(name) ? name.replace(' ', '') : undefined;
}

/** Takes the first unit that puts the frequency in bandRange or, without that, in any band. */
function parseFrequencyField(text: string, bandRange?: FrequencyRange): number | undefined {
  const value = Number(text) || Number(text.replace(',', '.'));
  if (!(value > 0 && value < Infinity)) return undefined;
  for (const unitHz of FREQUENCY_UNITS_HZ) {
    const frequencyHz = Math.round(value * unitHz);
    if (bandRange ? containsFrequency(bandRange, frequencyHz) : findBandName(frequencyHz))
      return frequencyHz;
  }
  return Math.round(value * 1e6);
}

function parseEndTime(fields: QsoFields, startDayMs: number, startAt: number): number {
  const { QSO_DATE_OFF: dateText, TIME_OFF: timeText } = fields;
  const isSameDate = !dateText || dateText === fields.QSO_DATE;
  if (!timeText || (isSameDate && timeText === fields.TIME_ON)) return startAt;
  const endAt = (isSameDate ? startDayMs : parseUtcDate(dateText)) + parseUtcTime(timeText);
  if (Number.isNaN(endAt)) return startAt;
  const isPastMidnight = !dateText && startAt - endAt >= 60_000;
  return isPastMidnight ? endAt + DAY_MS : endAt;
}

function findSyntaxProblem({
  hasEnd,
  oversizedName,
  wrongLengthNames,
}: AdifRecord): RecordProblem | undefined {
  if (!hasEnd) return { reason: 'missingEnd' };
  if (!wrongLengthNames) return undefined;
  const fieldName = ESSENTIAL_FIELD_NAMES.find((name) => wrongLengthNames.includes(name));
  if (fieldName) return { reason: 'wrongLength', fieldName };
  return oversizedName ? { reason: 'valueTooLong', fieldName: oversizedName } : undefined;
}

/** Returns the QSO that record describes, or why it describes none. */
export function readQsoRecord(record: AdifRecord): QsoRecord | RecordProblem {
  const syntaxProblem = findSyntaxProblem(record);
  if (syntaxProblem) return syntaxProblem;

  const { fields, extraFields } = record;
  const call = fields.CALL.toUpperCase();
  if (!isLoggableCall(call)) return describeField(fields, 'CALL');
  const startDayMs = parseStartDate(fields.QSO_DATE);
  const startAt = startDayMs + parseUtcTime(fields.TIME_ON);
  if (Number.isNaN(startAt))
    return describeField(fields, Number.isNaN(startDayMs) ? 'QSO_DATE' : 'TIME_ON');
  if (!fields.MODE) return describeField(fields, 'MODE');
  const band = parseBand(fields.BAND);
  const freqHz = fields.FREQ ? parseFrequencyField(fields.FREQ, band.range) : undefined;
  if (!band.name && !freqHz) return describeField(fields, fields.FREQ ? 'FREQ' : 'BAND');
  if (fields.FREQ && !freqHz) extraFields.FREQ = fields.FREQ;

  const { mode, submode } = parseMode(fields.MODE);
  return {
    call,
    startAt,
    endAt: parseEndTime(fields, startDayMs, startAt),
    freqHz,
    band: band.name ?? findBandName(freqHz ?? 0) ?? '',
    mode,
    submode: fields.SUBMODE ? fields.SUBMODE.toUpperCase() : submode,
    rstSent: fields.RST_SENT || undefined,
    rstRcvd: fields.RST_RCVD || undefined,
    name: fields.NAME || undefined,
    grid: fields.GRIDSQUARE ? normalizeLocator(fields.GRIDSQUARE) : undefined,
    state: fields.STATE ? fields.STATE.toUpperCase() : undefined,
    country: fields.COUNTRY || undefined,
    comment: fields.COMMENT || undefined,
    stationCallsign:
      parseStationCallsign(fields.STATION_CALLSIGN) || parseOperator(extraFields.OPERATOR ?? ''),
    stationLocator: parseStationLocator(fields.MY_GRIDSQUARE) || undefined,
    confirmUploadStatus: readLotwStatus(extraFields, fields.APP_FARDIAL_LOTW_STATUS),
    dbLogUploadStatus: readQrzStatus(extraFields, fields.APP_FARDIAL_QRZ_STATUS),
    udpForwarded: false,
    extraFields,
  };
}
