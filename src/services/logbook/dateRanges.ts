import type { QsoFilter } from './qsoQuery';
import { DAY_MS } from './utcTime';

export type DateRange = Pick<QsoFilter, 'fromMs' | 'untilMs'>;

/** Returns the preset ranges by the names that the operator sees. todayMs is a UTC midnight. */
export function getDatePresets(todayMs: number): Record<string, DateRange> {
  const year = new Date(todayMs).getUTCFullYear();
  const createRange = (fromMs?: number, untilMs?: number): DateRange => ({ fromMs, untilMs });
  return {
    'Any date': createRange(),
    Today: createRange(todayMs),
    'Last 7 days': createRange(todayMs - 7 * DAY_MS),
    'Last 30 days': createRange(todayMs - 30 * DAY_MS),
    'This year': createRange(Date.UTC(year, 0)),
    'Last year': createRange(Date.UTC(year - 1, 0), Date.UTC(year, 0)),
  };
}

export function findPresetName(
  { fromMs, untilMs }: DateRange,
  todayMs: number,
): string | undefined {
  const presets = Object.entries(getDatePresets(todayMs));
  return presets.find(([, range]) => range.fromMs === fromMs && range.untilMs === untilMs)?.[0];
}

/** Covers both days and all between them, in whichever order they are given. */
export function createDayRange(firstDayMs: number, lastDayMs: number): DateRange {
  return {
    fromMs: Math.min(firstDayMs, lastDayMs),
    untilMs: Math.max(firstDayMs, lastDayMs) + DAY_MS,
  };
}
