import { getVoiceSideband } from '../../../src/services/bandPlan/bands';
import { hashToFraction } from '../../simulation/SeededRandom';
import type { Band, BandSignal } from './BandSignal';
import { createFaxSignals } from './createFaxSignal';
import { createTextSignals } from './createTextSignals';
import { createVoiceSignal } from './createVoiceSignal';

const PHONE_CENTERS_KHZ = [
  1_900, 3_700, 7_150, 14_225, 18_150, 21_300, 24_970, 28_500, 50_150, 144_250, 432_250, 1_296_250,
];
const PHONE_OFFSETS_KHZ = [-42, -33, -18, -9, 0, 8, 13, 21, 36];
const AM_FREQUENCIES_KHZ = [648, 5_955, 6_070, 9_410, 9_670, 11_780, 118_100, 121_900];
const FM_FREQUENCIES_KHZ = [29_600, 145_500, 145_650, 146_520, 156_800, 433_500, 438_900];

/** Returns a band with noise, and voice stations in every phone segment. */
export function createBusyBand(): Band {
  const sidebandSignals = PHONE_CENTERS_KHZ.flatMap((centerKhz) =>
    PHONE_OFFSETS_KHZ.map((offsetKhz): BandSignal => {
      const frequencyHz = (centerKhz + offsetKhz) * 1000;
      const snrDb = offsetKhz === 0 ? 47 : 26 + 16 * hashToFraction(centerKhz, offsetKhz);
      return createVoiceSignal(
        frequencyHz,
        getVoiceSideband(frequencyHz) === 'LSB' ? 'lsb' : 'usb',
        snrDb,
      );
    }),
  );
  return {
    hasNoise: true,
    signals: [
      ...sidebandSignals,
      ...createFaxSignals(),
      ...createTextSignals(),
      ...AM_FREQUENCIES_KHZ.map((frequencyKhz) => createVoiceSignal(frequencyKhz * 1000, 'am', 45)),
      ...FM_FREQUENCIES_KHZ.map((frequencyKhz) => createVoiceSignal(frequencyKhz * 1000, 'fm', 42)),
    ],
  };
}
