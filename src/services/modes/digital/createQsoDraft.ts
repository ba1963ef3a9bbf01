import { z } from 'zod';
import type { QsoDraft } from '../../logbook/Qso';
import { formatReport } from '../ftx/message/exchangeField';
import type { FtxChannel } from './DigitalTuning';
import type { Partner } from './sequencer';

/** The fields of createQsoDraft, as they are stored until the QSO is logged. */
export const qsoDraftSchema: z.ZodType<QsoDraft> = z
  .object({
    grid: z.string(),
    freqHz: z.int(),
    startAt: z.int(),
    endAt: z.int(),
    rstSent: z.string(),
    rstRcvd: z.string(),
    stationCallsign: z.string(),
    stationLocator: z.string(),
  })
  .partial()
  .extend({ call: z.string(), mode: z.string() });

export interface QsoCircumstances {
  channel: FtxChannel;
  /** Recorded here because the QSO may be logged later, under another radio profile. */
  station: { callsign: string; locator: string };
  startEpochMs: number;
  endEpochMs: number;
  txOffsetHz: number;
}

export function createQsoDraft(
  { callsign, grid, reportSentDb, reportReceivedDb }: Partner,
  { channel, station, startEpochMs, endEpochMs, txOffsetHz }: QsoCircumstances,
): QsoDraft {
  return {
    call: callsign,
    grid,
    mode: channel.mode.name,
    freqHz: channel.dialHz + txOffsetHz,
    startAt: Math.round(startEpochMs),
    endAt: Math.round(endEpochMs),
    rstSent: formatReport(reportSentDb),
    rstRcvd: reportReceivedDb === undefined ? undefined : formatReport(reportReceivedDb),
    stationCallsign: station.callsign,
    stationLocator: station.locator || undefined,
  };
}
