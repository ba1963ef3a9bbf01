const LETTER_A_CODE = 'A'.charCodeAt(0);
const GRID_PATTERN = /^[A-R]{2}\d{2}$/;

// The ranges of the 15-bit field, in ascending order.
export const GRID_COUNT = 32_400;
const FIRST_ACKNOWLEDGEMENT = 32_401;
const ZERO_REPORT = 32_435;

const MIN_REPORT_DB = -50;
const MAX_REPORT_DB = 50;
/** A report below this is stored above MAX_REPORT_DB, by adding REPORT_WRAP_DB. */
const MIN_UNWRAPPED_REPORT_DB = -30;
const REPORT_WRAP_DB = 101;

export const ACKNOWLEDGEMENTS = ['', 'RRR', 'RR73', '73'];

/** What follows the callsigns of a standard message. */
export interface ExchangeField {
  hasRoger: boolean;
  value: number;
}

/** Returns a report as messages carry it, such as `-09` or `+12`. reportDb is an integer. */
export function formatReport(reportDb: number): string {
  return `${reportDb < 0 ? '-' : '+'}${String(Math.abs(reportDb)).padStart(2, '0')}`;
}

/** RR73 has the form of a locator, but never means one. */
export function isGrid(word: string): boolean {
  return GRID_PATTERN.test(word) && word !== 'RR73';
}

export function getLetterIndex(letter: string): number {
  return letter.charCodeAt(0) - LETTER_A_CODE;
}

export function getLetter(index: number): string {
  return String.fromCharCode(LETTER_A_CODE + index);
}

export function packGrid(grid: string): number {
  return 1800 * getLetterIndex(grid[0]) + 100 * getLetterIndex(grid[1]) + Number(grid.slice(2, 4));
}

export function unpackGrid(value: number): string {
  const field = getLetter(Math.floor(value / 1800)) + getLetter(Math.floor(value / 100) % 18);
  return field + String(value % 100).padStart(2, '0');
}

export function packExchange(text: string): ExchangeField | undefined {
  // Like WSJT-X, this sends RR73 as a locator.
  const grid = text.replace(/^R /, '');
  if (GRID_PATTERN.test(grid)) return { hasRoger: grid !== text, value: packGrid(grid) };
  if (ACKNOWLEDGEMENTS.includes(text)) {
    return { hasRoger: false, value: FIRST_ACKNOWLEDGEMENT + ACKNOWLEDGEMENTS.indexOf(text) };
  }
  const match = /^(R?)([+-]\d\d)$/.exec(text);
  if (!match) return undefined;
  const reportDb = Number(match[2]);
  if (reportDb < MIN_REPORT_DB || reportDb >= MAX_REPORT_DB) return undefined;
  const wrapDb = reportDb < MIN_UNWRAPPED_REPORT_DB ? REPORT_WRAP_DB : 0;
  return { hasRoger: match[1] === 'R', value: ZERO_REPORT + reportDb + wrapDb };
}

export function unpackExchange({ hasRoger, value }: ExchangeField): string | undefined {
  if (value < GRID_COUNT) return `${hasRoger ? 'R ' : ''}${unpackGrid(value)}`;
  const storedDb = value - ZERO_REPORT;
  if (storedDb < MIN_UNWRAPPED_REPORT_DB) return ACKNOWLEDGEMENTS[value - FIRST_ACKNOWLEDGEMENT];
  if (storedDb >= MIN_UNWRAPPED_REPORT_DB + REPORT_WRAP_DB) return undefined;
  const reportDb = storedDb > MAX_REPORT_DB ? storedDb - REPORT_WRAP_DB : storedDb;
  return `${hasRoger ? 'R' : ''}${formatReport(reportDb)}`;
}
