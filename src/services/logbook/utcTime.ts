export const DAY_MS = 86_400_000;

const FIRST_QSO_YEAR = 1900;
const DATE_PATTERN = /^(\d{4})(?:(\d\d)(\d\d)|[-/.](\d\d?)[-/.](\d\d?))$/;
const ZERO_CODE = '0'.charCodeAt(0);
const SEPARATED_TIME_PATTERN = /^\d\d?([:.]?\d\d){1,2}Z?$/;

/** Parses 20240102 or 2024-01-02 to the epoch time of its UTC midnight. Otherwise returns NaN. */
export function parseUtcDate(text: string): number {
  const match = DATE_PATTERN.exec(text);
  if (!match) return NaN;
  const year = Number(match[1]);
  const monthIndex = Number(match[2] ?? match[4]) - 1;
  const epochMs = Date.UTC(year, monthIndex, Number(match[3] ?? match[5]));
  return year >= FIRST_QSO_YEAR && new Date(epochMs).getUTCMonth() === monthIndex ? epochMs : NaN;
}

/** Parses 1432, 143205, 14:32 or 14:32:05 to milliseconds after midnight. Otherwise returns NaN. */
export function parseUtcTime(text: string): number {
  // A loop, because an import calls this twice a record and Hermes runs patterns slowly.
  let value = 0;
  let digitCount = 0;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit < 0 || digit > 9) continue;
    value = 10 * value + digit;
    digitCount++;
  }
  if (digitCount < 3 || digitCount > 6) return NaN;
  if (digitCount < text.length && !SEPARATED_TIME_PATTERN.test(text)) return NaN;
  if (digitCount <= 4) value *= 100;

  const hours = Math.floor(value / 10_000);
  const minutes = Math.floor(value / 100) % 100;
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
