import type { SpotReport } from '../../spots/Spot';
import type { ReceivedMessage } from './activity';
import type { FtxChannel } from './DigitalTuning';

/** Returns undefined unless the sender is known with confidence. */
export function createSpotReport(
  { sender, grid, message, frequencyHz, snrDb, isLowConfidence }: ReceivedMessage,
  { mode, dialHz }: FtxChannel,
  epochMs: number,
): SpotReport | undefined {
  if (sender === undefined || isLowConfidence) return undefined;
  return {
    source: 'ft8',
    call: sender,
    freqHz: dialHz + frequencyHz,
    dialHz,
    mode: mode.name,
    at: epochMs,
    snr: snrDb,
    grid,
    comment: message,
  };
}
