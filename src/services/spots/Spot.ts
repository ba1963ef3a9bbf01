import { z } from 'zod';

export const spotReportSchema = z.object({
  source: z.enum(['cluster', 'ft8', 'psk']),
  call: z.string(),
  /** The frequency of the signal. */
  freqHz: z.number(),
  /** Epoch time in milliseconds. */
  at: z.number(),
  spotter: z.string().optional(),
  comment: z.string().optional(),
  snr: z.number().optional(),
  grid: z.string().optional(),
  /** Such as "FT4" or "BPSK31". When absent, it follows from the comment and the frequency. */
  mode: z.string().optional(),
  /** The dial frequency on which a decoder heard the signal. */
  dialHz: z.number().optional(),
});

/** One sighting of a station, by a cluster node or a decoder. */
export type SpotReport = z.infer<typeof spotReportSchema>;

/** The latest report from one source of one station, on one band and in one mode group. */
export interface Spot extends SpotReport {
  id: string;
  mode: string;
  /** The ADIF name; undefined outside the amateur bands. */
  band: string | undefined;
  /** The pattern of the enabled alert that call matches. */
  alertPattern?: string;
}

export function createSpotId(
  { call, source }: SpotReport,
  band: string | undefined,
  modeGroup: string,
): string {
  return `${call} ${band} ${modeGroup} ${source}`;
}

export function getCallOfSpotId(id: string): string {
  return id.split(' ')[0];
}

/** 14237050 becomes "14.237.1": spots are no more precise than 100 Hz. */
export function formatSpotFrequency(frequencyHz: number): string {
  const digits = String(Math.round(frequencyHz / 100)).padStart(5, '0');
  return `${digits.slice(0, -4)}.${digits.slice(-4, -1)}.${digits.slice(-1)}`;
}
