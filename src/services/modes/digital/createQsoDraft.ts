import type { QsoDraft } from '../../logbook/Qso';
import { formatReport } from '../ftx/message/exchangeField';
import type { FtxChannel } from './DigitalTuning';
import type { Partner } from './sequencer';

export interface QsoCircumstances {
  channel: FtxChannel;
  startEpochMs: number;
  endEpochMs: number;
  txOffsetHz: number;
}

export function createQsoDraft(
  { callsign, grid, reportSentDb, reportReceivedDb }: Partner,
  { channel, startEpochMs, endEpochMs, txOffsetHz }: QsoCircumstances,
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
  };
}
