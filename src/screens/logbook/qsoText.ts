import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatBandName, formatCount } from '../../components/format';
import type { Qso } from '../../services/logbook/Qso';
import { getModeName } from '../../services/logbook/qsoModes';
import { formatUtcDate } from '../../services/logbook/utcTime';

export const WRITE_FAILURE_TEXT =
  'Couldn’t save. The phone’s storage may be full. Free some space and try again.';

export const READ_FAILURE_TEXT =
  'The log couldn’t be read. The phone’s storage may be full. Free some space and try again.';
export const DELETION_TEXT = 'This can’t be undone. What you’ve uploaded stays at LoTW and QRZ.';

/** Formats the UTC day of epochMs with a date-fns pattern. */
export function formatDay(epochMs: number, pattern = 'd MMM yyyy'): string {
  return format(parseISO(formatUtcDate(epochMs)), pattern);
}

/** Returns "20 m FT8". */
export function formatBandAndMode(qso: Qso): string {
  return `${formatBandName(qso.band)} ${getModeName(qso)}`.trim();
}

export function formatQsoCount(qsoCount: number): string {
  return formatCount(qsoCount, 'QSO');
}
