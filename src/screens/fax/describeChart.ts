import { formatCount, formatFrequency } from '../../components/format';
import type { FaxImage } from '../../services/modes/fax/FaxGallery';
import { findFaxStation } from '../../services/modes/fax/faxStations';

export function getChartTitle({ freqHz }: FaxImage): string {
  return findFaxStation(freqHz)?.name ?? formatFrequency(freqHz);
}

/** Returns text such as "08 Jan 2027 14:32 UTC · 120 LPM · 1,200 lines". */
export function describeChart({ startedAt, lpm, lineCount }: FaxImage): string {
  const dateAndTime = new Date(startedAt).toUTCString().slice(5, 22);
  return `${dateAndTime} UTC · ${lpm} LPM · ${formatCount(lineCount, 'line')}`;
}
