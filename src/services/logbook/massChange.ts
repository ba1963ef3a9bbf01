import { z } from 'zod';
import type { QsoRecord } from './Qso';
import { QSO_FIELD_SCHEMAS } from './qsoForm';
import { resolveMode } from './qsoModes';

export const MASS_CHANGE_FIELDS = [
  'confirmUploadStatus',
  'dbLogUploadStatus',
  'stationCallsign',
  'stationLocator',
  'band',
  'mode',
  'rstSent',
  'rstRcvd',
  'name',
  'grid',
  'state',
  'country',
  'comment',
] as const;

export type MassChangeField = (typeof MASS_CHANGE_FIELDS)[number];

/** The schema turns the typed value into the changes for Logbook.changeQsos. No value clears the field. */
export function createMassChangeSchema(
  field: MassChangeField,
): z.ZodType<Partial<QsoRecord>, { value: string }> {
  return z
    .object({ value: QSO_FIELD_SCHEMAS[field] })
    .transform(({ value }) =>
      field === 'mode' ? resolveMode(value) : { [field]: value || undefined },
    );
}
