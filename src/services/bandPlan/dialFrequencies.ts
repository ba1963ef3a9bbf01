import { findBand } from './bands';
import type { Region } from './region';

export type DialMode = 'FT8' | 'FT4' | 'PSK31' | 'RTTY' | 'CW';

export interface DialFrequency {
  /** The ADIF name, such as "20m". */
  band: string;
  /**
   * FT8, FT4 and PSK31: the dial frequency in USB data mode, with the signals above it.
   * RTTY: the mark frequency. CW: the carrier frequency.
   */
  frequencyHz: number;
}

/** FT8 and FT4 are the defaults of WSJT-X. The others are customary centres of activity. */
// prettier-ignore
const FREQUENCIES_KHZ: Record<DialMode, readonly (number | Record<Region, number>)[]> = {
  FT8: [1840, 3573, 5357, 7074, 10136, 14074, 18100, 21074, 24915, 28074, 50313, 70154, 144174, 222174, 432174, 1296174],
  FT4: [3575, 7047.5, 10140, 14080, 18104, 21140, 24919, 28180, 50318, 144170],
  PSK31: [1838, 3580, { 1: 7040, 2: 7070, 3: 7040 }, 10141, 14070, 18097, 21070, 24920, 28120, 50290],
  RTTY: [3590, { 1: 7045, 2: 7080, 3: 7045 }, 10142, 14083, 18105, 21083, 24920, 28083],
  CW: [1825, 3530, 7020, 10116, 14030, 18080, 21030, 24900, 28030, 50090, 144050, 432050],
};

/** Returns one frequency per band on which the mode is in use, in ascending order. */
export function getDialFrequencies(mode: DialMode, region: Region): DialFrequency[] {
  return FREQUENCIES_KHZ[mode].flatMap((entry) => {
    const frequencyHz = 1000 * (typeof entry === 'number' ? entry : entry[region]);
    const band = findBand(frequencyHz);
    return band ? [{ band: band.name, frequencyHz }] : [];
  });
}

/** Returns the candidate that is closest to frequencyHz, or undefined if candidates is empty. */
export function findNearestDialFrequency(
  candidates: readonly DialFrequency[],
  frequencyHz: number,
): DialFrequency | undefined {
  const getDistance = (candidate: DialFrequency): number =>
    Math.abs(Math.log(candidate.frequencyHz / frequencyHz));
  return [...candidates].sort((first, second) => getDistance(first) - getDistance(second))[0];
}
