import { FAX_CENTER_HZ } from './faxFormat';

/** Fine tuning by less than this stays on the same broadcast. */
const CHANNEL_TOLERANCE_HZ = 300;

export interface FaxStation {
  name: string;
  area: string;
  /** As published: the centre of the signal. */
  frequenciesKhz: readonly number[];
}

/** From NOAA's Worldwide Marine Radiofacsimile Broadcast Schedules, January 2019. */
// prettier-ignore
export const FAX_STATIONS: readonly FaxStation[] = [
  { name: 'DDK Pinneberg', area: 'Germany', frequenciesKhz: [3855, 7880, 13882.5] },
  { name: 'GYA Northwood', area: 'United Kingdom', frequenciesKhz: [2618.5, 4610, 8040] },
  { name: 'NMF Boston', area: 'North Atlantic', frequenciesKhz: [4235, 6340.5, 9110, 12750] },
  { name: 'NMG New Orleans', area: 'Gulf and Caribbean', frequenciesKhz: [4317.9, 8503.9, 12789.9, 17146.4] },
  { name: 'NMC Point Reyes', area: 'North Pacific', frequenciesKhz: [4346, 8682, 12786, 17151.2, 22527] },
  { name: 'NOJ Kodiak', area: 'Alaska', frequenciesKhz: [2054, 4298, 8459, 12412.5] },
  { name: 'KVM70 Honolulu', area: 'Central Pacific', frequenciesKhz: [9982.5, 11090, 16135] },
  { name: 'JMH Tokyo', area: 'Japan', frequenciesKhz: [3622.5, 7795, 13988.5] },
  { name: 'VMC Charleville', area: 'Eastern Australia', frequenciesKhz: [2628, 5100, 11030, 13920, 20469] },
  { name: 'VMW Wiluna', area: 'Western Australia', frequenciesKhz: [5755, 7535, 10555, 15615, 18060] },
];

/** Returns the dial frequency in USB for a published frequency. */
export function getFaxDialHz(frequencyKhz: number): number {
  return Math.round(frequencyKhz * 1000) - FAX_CENTER_HZ;
}

export function isSameFaxChannel(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) <= CHANNEL_TOLERANCE_HZ;
}

export function findFaxStation(dialHz: number): FaxStation | undefined {
  return FAX_STATIONS.find(({ frequenciesKhz }) =>
    frequenciesKhz.some((frequencyKhz) => isSameFaxChannel(getFaxDialHz(frequencyKhz), dialHz)),
  );
}
