export const DAY_MS = 86_400_000;

const FIRST_QSO_YEAR = 1900;
const SHORTEST_MONTH_DAY_COUNT = 28;
const NON_DIGIT_PATTERN = /\D/;
const SEPARATED_DATE_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const SEPARATED_TIME_PATTERN = /^\d\d?([:.]?\d\d){1,2}Z?$/;

function getDateMs(year: number, month: number, day: number): number {
  if (year < FIRST_QSO_YEAR || month < 1 || month > 12 || day < 1) return NaN;
  const epochMs = Date.UTC(year, month - 1, day);
  return day <= SHORTEST_MONTH_DAY_COUNT || epochMs < Date.UTC(year, month, 1) ? epochMs : NaN;
}

/** Parses 20240102 or 2024-01-02 to the epoch time of its UTC midnight. Otherwise returns NaN. */
export function parseUtcDate(text: string): number {
  if (text.length === 8 && !NON_DIGIT_PATTERN.test(text)) {
    const value = parseInt(text, 10);
    return getDateMs((value / 10_000) | 0, ((value / 100) | 0) % 100, value % 100);
  }
  const match = SEPARATED_DATE_PATTERN.exec(text);
  return match ? getDateMs(Number(match[1]), Number(match[2]), Number(match[3])) : NaN;
}

/** Parses 1432, 143205, 14:32 or 14:32:05 to milliseconds after midnight. Otherwise returns NaN. */
export function parseUtcTime(text: string): number {
  if (NON_DIGIT_PATTERN.test(text))
    return SEPARATED_TIME_PATTERN.test(text) ? parseUtcTime(text.replace(/\D/g, '')) : NaN;
  if (text.length < 3 || text.length > 6) return NaN;
  const value = parseInt(text, 10) * (text.length <= 4 ? 100 : 1);
  const hours = (value / 10_000) | 0;
  const minutes = ((value / 100) | 0) % 100;
  const seconds = value % 100;
  return hours < 24 && minutes < 60 && seconds < 60
    ? ((hours * 60 + minutes) * 60 + seconds) * 1000
    : NaN;
}

/** Returns YYYY-MM-DD. */
export function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns HH:MM:SS. */
export function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(11, 19);
}

export function getUtcDayStart(epochMs: number): number {
  return Math.floor(epochMs / DAY_MS) * DAY_MS;
}
