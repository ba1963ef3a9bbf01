import { encodeTones } from '../../src/services/modes/ftx/coding/channelCoding';
import {
  FTX_SAMPLE_RATE_HZ,
  type FtxMode,
  SNR_BANDWIDTH_HZ,
} from '../../src/services/modes/ftx/ftxModes';
import { GfskModulator } from '../../src/services/modes/ftx/GfskModulator';
import {
  formatReport,
  GRID_COUNT,
  unpackGrid,
} from '../../src/services/modes/ftx/message/exchangeField';
import { packMessage } from '../../src/services/modes/ftx/message/messageCodec';
import type { SeededRandom } from './SeededRandom';

const { floor, round, sqrt } = Math;

const NOISE_DEVIATION = 0.02;
const LETTERS = 'ABCDEFGHIJKLMNOPRSTUVWXYZ';

export interface SyntheticSignal {
  message: string;
  frequencyHz: number;
  snrDb: number;
  timeOffsetSeconds?: number;
}

/** Returns one slot of audio. Without random it has no noise, and snrDb only sets the levels. */
export function synthesizeFtxSlot(
  mode: FtxMode,
  signals: SyntheticSignal[],
  random?: SeededRandom,
): Float32Array {
  const samples = new Float32Array((FTX_SAMPLE_RATE_HZ * mode.slotMs) / 1000);
  for (let index = 0; random && index < samples.length; index++)
    samples[index] = NOISE_DEVIATION * random.getGaussian();
  const noiseShare = SNR_BANDWIDTH_HZ / (FTX_SAMPLE_RATE_HZ / 2);
  for (const { message, frequencyHz, snrDb, timeOffsetSeconds = 0 } of signals) {
    const payload = packMessage(message);
    if (!payload) throw new Error(`message "${message}" fits no format`);
    const amplitude = NOISE_DEVIATION * sqrt(2 * noiseShare * 10 ** (snrDb / 10));
    const startIndex = round(
      FTX_SAMPLE_RATE_HZ * (mode.waveformStartMs / 1000 + timeOffsetSeconds),
    );
    new GfskModulator(mode, encodeTones(mode, payload), frequencyHz).addTo(
      samples,
      -startIndex,
      amplitude,
    );
  }
  return samples;
}

/** Returns one of the six messages of a QSO between two random callsigns. */
export function createRandomMessage(random: SeededRandom): string {
  const pickIndex = (count: number): number => floor(count * random.getFraction());
  const pickLetters = (length: number): string =>
    Array.from({ length }, () => LETTERS[pickIndex(LETTERS.length)]).join('');
  const pickCallsign = (): string =>
    `${pickLetters(1 + pickIndex(2))}${pickIndex(10)}${pickLetters(2 + pickIndex(2))}`;
  // The last field, RR, is left out because RR73 is no locator.
  const grid = unpackGrid(pickIndex(GRID_COUNT - 100));
  const report = formatReport(pickIndex(35) - 24);
  const exchange = [undefined, grid, report, `R${report}`, 'RR73', '73'][pickIndex(6)];
  return exchange
    ? `${pickCallsign()} ${pickCallsign()} ${exchange}`
    : `CQ ${pickCallsign()} ${grid}`;
}
