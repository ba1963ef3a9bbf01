import type { SpotReport } from '../Spot';

const DAY_MS = 86_400_000;
const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');

// Columns differ between nodes, so neither pattern depends on positions.
/** Groups: spotter, kilohertz, call, comment, hours, minutes. */
const LIVE_SPOT_PATTERN =
  /^DX de ([^\s:]{1,20})[:\s]\s*(\d{1,9}(?:\.\d+)?)\s+(\S{1,20})\s(.*)([01]\d|2[0-3])([0-5]\d)Z(?:\s.*)?$/i;
/** A row of sh/dx. Groups: kilohertz, call, day, month, year, hours, minutes, comment, spotter. */
const HISTORY_SPOT_PATTERN =
  /^(\d{1,9}\.\d+)\s+(\S{1,20})\s+(\d{1,2})-([A-Z]{3})-(\d{4})\s+([01]\d|2[0-3])([0-5]\d)Z(.*)<([^<>\s]{1,20})>$/i;
const SPOT_START_PATTERN = /^(DX de |\d{3,9}\.\d+\s+\S+\s+\d{1,2}-)/i;
const SNR_PATTERN = /(?:^|\s)([-+]?\d{1,3}) ?dB\b/i;
/** Only a skimmer's comment is regular enough to tell the station's grid from the spotter's. */
const SKIMMER_GRID_PATTERN = / dB ([A-R]{2}\d{2}) CQ\b/i;

export interface ClusterSpot {
  report: SpotReport;
  /** Whether it is a row of sh/dx rather than a live spot. */
  isHistory: boolean;
}

function createReport(
  fields: Record<'spotter' | 'kilohertz' | 'call' | 'comment', string>,
  at: number,
): SpotReport {
  const comment = fields.comment.trim().replace(/\s{2,}/g, ' ');
  const snrText = SNR_PATTERN.exec(comment)?.[1];
  return {
    source: 'cluster',
    call: fields.call.toUpperCase(),
    freqHz: Math.round(Number(fields.kilohertz) * 1000),
    spotter: fields.spotter.toUpperCase(),
    comment: comment || undefined,
    snr: snrText === undefined ? undefined : Number(snrText),
    grid: SKIMMER_GRID_PATTERN.exec(comment)?.[1],
    at,
  };
}

function parseLiveSpot(line: string, nowMs: number): ClusterSpot | undefined {
  const match = LIVE_SPOT_PATTERN.exec(line);
  if (!match) return undefined;
  const [, spotter, kilohertz, call, comment, hours, minutes] = match;
  const timeOfDayMs = (Number(hours) * 60 + Number(minutes)) * 60_000;
  const at = Math.round((nowMs - timeOfDayMs) / DAY_MS) * DAY_MS + timeOfDayMs;
  return { report: createReport({ spotter, kilohertz, call, comment }, at), isHistory: false };
}

function parseHistorySpot(line: string): ClusterSpot | undefined {
  const match = HISTORY_SPOT_PATTERN.exec(line);
  if (!match) return undefined;
  const [, kilohertz, call, day, month, year, hours, minutes, comment, spotter] = match;
  const monthIndex = MONTH_NAMES.indexOf(month.toUpperCase());
  if (monthIndex < 0) return undefined;
  const at = Date.UTC(Number(year), monthIndex, Number(day), Number(hours), Number(minutes));
  return { report: createReport({ spotter, kilohertz, call, comment }, at), isHistory: true };
}

/** line is trimmed. A live spot has no date, and takes the one nearest to the epoch time nowMs. */
export function parseSpotLine(line: string, nowMs: number): ClusterSpot | undefined {
  return parseLiveSpot(line, nowMs) ?? parseHistorySpot(line);
}

/** Tells a malformed spot from a banner, a prompt or an announcement. */
export function startsLikeSpot(line: string): boolean {
  return SPOT_START_PATTERN.test(line);
}
