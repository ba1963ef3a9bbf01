import { containsFrequency, type FrequencyRange } from '../common/numbers';
import type { RadioMode } from '../radio/radioModes';

export interface Band extends FrequencyRange {
  /** The ADIF name, such as "20m". */
  name: string;
  /** Where the band picker tunes to at first. Absent for a band that it does not offer. */
  defaultHz?: number;
}

function createBand(name: string, lowerMhz: number, upperMhz: number, defaultMhz?: number): Band {
  return {
    name,
    lowerHz: Math.round(lowerMhz * 1e6),
    upperHz: Math.round(upperMhz * 1e6),
    defaultHz: defaultMhz && Math.round(defaultMhz * 1e6),
  };
}

/** The ADIF bands, which do not depend on the region. */
export const BANDS: readonly Band[] = [
  createBand('2190m', 0.1357, 0.1378),
  createBand('630m', 0.472, 0.479),
  createBand('560m', 0.501, 0.504),
  createBand('160m', 1.8, 2, 1.85),
  createBand('80m', 3.5, 4, 3.7),
  createBand('60m', 5.06, 5.45, 5.357),
  createBand('40m', 7, 7.3, 7.15),
  createBand('30m', 10.1, 10.15, 10.12),
  createBand('20m', 14, 14.35, 14.225),
  createBand('17m', 18.068, 18.168, 18.13),
  createBand('15m', 21, 21.45, 21.3),
  createBand('12m', 24.89, 24.99, 24.95),
  createBand('10m', 28, 29.7, 28.5),
  createBand('8m', 40, 45),
  createBand('6m', 50, 54, 50.15),
  createBand('5m', 54.000001, 69.9),
  createBand('4m', 70, 71, 70.2),
  createBand('2m', 144, 148, 144.25),
  createBand('1.25m', 222, 225, 222.1),
  createBand('70cm', 420, 450, 432.2),
  createBand('33cm', 902, 928, 902.1),
  createBand('23cm', 1240, 1300, 1296.17),
  createBand('13cm', 2300, 2450, 2320.2),
];

export function findBand(frequencyHz: number): Band | undefined {
  return BANDS.find((band) => containsFrequency(band, frequencyHz));
}

/** By convention, voice uses LSB below 10 MHz, except on 60 m. */
export function getVoiceSideband(frequencyHz: number): RadioMode {
  return frequencyHz < 10_000_000 && findBand(frequencyHz)?.name !== '60m' ? 'LSB' : 'USB';
}
