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
  /** The ADIF name; absent outside the amateur bands. */
  band?: string;
  /** The pattern of the enabled alert that call matches. */
  alertPattern?: string;
}
