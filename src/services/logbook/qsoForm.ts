import { z } from 'zod';
import { optionalCallsignField } from '../common/formFields';
import { parseFrequencyHz } from '../radio/parseFrequency';
import { addCountry } from './addCountry';
import { type Qso, type QsoDraft, type QsoRecord, UPLOAD_STATUSES } from './Qso';
import { findBandName } from './qsoBands';
import { getDefaultReport, resolveMode } from './qsoModes';
import { formatMegahertz, isLoggableCall, normalizeLocator } from './qsoValues';
import { formatUtcDate, formatUtcTime, parseUtcDate, parseUtcTime } from './utcTime';

const textField = z.string().trim();
const locatorField = textField
  .regex(/^([A-R]{2}(\d\d([A-X]{2}(\d\d)?)?)?)?$/i, 'Use a locator like FN42.')
  .overwrite(normalizeLocator);

/** The rules of each field, shared by the editor, the quick log and the mass change. */
export const QSO_FIELD_SCHEMAS = {
  call: textField.toUpperCase().refine(isLoggableCall, 'Enter a callsign, like K1ABC.'),
  date: textField.refine((text) => !Number.isNaN(parseUtcDate(text)), 'Choose a date.'),
  time: textField.refine((text) => !Number.isNaN(parseUtcTime(text)), 'Use a time like 14:32.'),
  frequency: textField.refine(
    (text) => text === '' || Boolean(parseFrequencyHz(text)),
    'Use MHz, like 14.225.',
  ),
  /** Applies while frequency is in no amateur band. */
  band: textField,
  mode: textField.toUpperCase().min(1, 'Choose a mode.'),
  rstSent: textField,
  rstRcvd: textField,
  name: textField,
  grid: locatorField,
  state: textField.toUpperCase(),
  country: textField,
  comment: textField,
  stationCallsign: optionalCallsignField,
  stationLocator: locatorField,
  confirmUploadStatus: z.enum(UPLOAD_STATUSES),
  dbLogUploadStatus: z.enum(UPLOAD_STATUSES),
};

export const qsoFormSchema = z
  .object(QSO_FIELD_SCHEMAS)
  .refine(({ frequency, band }) => frequency !== '' || band !== '', {
    path: ['frequency'],
    message: 'Enter the frequency.',
  });

export type QsoForm = z.infer<typeof qsoFormSchema>;

/** Operators also type kHz, as in 14225, which is taken as such when only that is in a band. */
export function parseQsoFrequencyHz(text: string): number | undefined {
  const frequencyHz = parseFrequencyHz(text);
  if (!frequencyHz || !findBandName(frequencyHz / 1000)) return frequencyHz;
  return frequencyHz / 1000;
}

/** Returns the form for a stored QSO or, with default reports, for a draft. */
export function createQsoForm(qso: Partial<Qso> & Pick<Qso, 'startAt'>): QsoForm {
  const { mode, submode = qso.submode } = resolveMode(qso.mode ?? 'SSB');
  const defaultReport = qso.id === undefined ? getDefaultReport(submode ?? mode) : '';
  return {
    call: qso.call ?? '',
    date: formatUtcDate(qso.startAt),
    time: formatUtcTime(qso.startAt),
    frequency: qso.freqHz ? formatMegahertz(qso.freqHz) : '',
    band: qso.band ?? '',
    mode: submode ?? mode,
    rstSent: qso.rstSent ?? defaultReport,
    rstRcvd: qso.rstRcvd ?? defaultReport,
    name: qso.name ?? '',
    grid: qso.grid ?? '',
    state: qso.state ?? '',
    country: qso.country ?? '',
    comment: qso.comment ?? '',
    stationCallsign: qso.stationCallsign ?? '',
    stationLocator: qso.stationLocator ?? '',
    confirmUploadStatus: qso.confirmUploadStatus ?? 'notSent',
    dbLogUploadStatus: qso.dbLogUploadStatus ?? 'notSent',
  };
}

export function createQsoDraft(form: QsoForm): QsoDraft & Pick<QsoRecord, 'startAt'> {
  const freqHz = parseQsoFrequencyHz(form.frequency);
  return {
    call: form.call,
    startAt: parseUtcDate(form.date) + parseUtcTime(form.time),
    freqHz,
    band: findBandName(freqHz ?? 0) ?? form.band,
    ...resolveMode(form.mode),
    rstSent: form.rstSent || undefined,
    rstRcvd: form.rstRcvd || undefined,
    name: form.name || undefined,
    grid: form.grid || undefined,
    state: form.state || undefined,
    country: form.country || undefined,
    comment: form.comment || undefined,
    stationCallsign: form.stationCallsign || undefined,
    stationLocator: form.stationLocator || undefined,
    confirmUploadStatus: form.confirmUploadStatus,
    dbLogUploadStatus: form.dbLogUploadStatus,
  };
}

/** Returns only what form changes in qso, so an upload that finishes during the edit keeps its result. */
export function createQsoChanges(qso: Qso, form: QsoForm): Partial<QsoRecord> {
  const initialDraft = createQsoDraft(createQsoForm(qso));
  const changes: Partial<QsoRecord> = Object.fromEntries(
    Object.entries(createQsoDraft(form)).filter(
      ([name, value]) => value !== initialDraft[name as keyof QsoDraft],
    ),
  );
  if ('mode' in changes || 'submode' in changes) Object.assign(changes, resolveMode(form.mode));
  if (changes.startAt !== undefined) changes.endAt = changes.startAt + qso.endAt - qso.startAt;
  if (changes.call === undefined) return changes;

  const { DXCC, ...extraFields } = qso.extraFields;
  const record = { ...qso, country: undefined, ...changes, extraFields };
  addCountry(record);
  return { ...changes, country: record.country, dxccId: record.dxccId, extraFields };
}
