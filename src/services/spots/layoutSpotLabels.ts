import { clamp, containsFrequency, type FrequencyRange } from '../common/numbers';
import type { Spot } from './Spot';

const LABEL_GAP = 4;

export interface LabelArea extends FrequencyRange {
  width: number;
  rowCount: number;
}

export interface SpotLabel {
  spot: Spot;
  /** The position of the spot's frequency. */
  signalX: number;
  left: number;
  width: number;
  rowIndex: number;
}

/**
 * Gives each call in area one label, in the first row where it overlaps no other. Alerts take
 * priority, then the order of spots. A label that fits in no row is omitted.
 */
export function layoutSpotLabels(
  spots: readonly Spot[],
  area: LabelArea,
  getLabelWidth: (spot: Spot) => number,
): SpotLabel[] {
  const visibleSpots = spots.filter(({ freqHz }) => containsFrequency(area, freqHz));
  const spotsByPriority = visibleSpots
    .filter(({ alertPattern }) => alertPattern)
    .concat(visibleSpots.filter(({ alertPattern }) => !alertPattern));
  const rows = Array.from({ length: area.rowCount }, (): SpotLabel[] => []);
  const labelledCalls = new Set<string>();

  for (const spot of spotsByPriority) {
    if (labelledCalls.has(spot.call)) continue;
    const width = getLabelWidth(spot);
    const signalX = (area.width * (spot.freqHz - area.lowerHz)) / (area.upperHz - area.lowerHz);
    const left = clamp(signalX - width / 2, 0, area.width - width);
    const isOverlapping = (other: SpotLabel): boolean =>
      left < other.left + other.width + LABEL_GAP && other.left < left + width + LABEL_GAP;
    const rowIndex = rows.findIndex((row) => !row.some(isOverlapping));
    if (rowIndex < 0) continue;
    rows[rowIndex].push({ spot, signalX, left, width, rowIndex });
    labelledCalls.add(spot.call);
  }
  return rows.flat();
}
