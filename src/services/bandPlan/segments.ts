import type { FrequencyRange } from '../common/numbers';
import type { Region } from './region';

export type SegmentType = 'CW' | 'DIGI' | 'PHONE' | 'FM' | 'ALL' | 'BCN' | 'SAT' | 'GUARD';

export interface Segment extends FrequencyRange {
  type: SegmentType;
}

/**
 * The IARU band plans: the regions of a row, then its edges in kHz alternating with segment types.
 * They are voluntary, so they only shade the waterfall and never block a transmission.
 */
// prettier-ignore
const PLANS: readonly (readonly [regions: Region[], plan: string])[] = [
  [[1, 2, 3], '135.7 DIGI 137.8'],
  [[1, 2, 3], '472 CW 475 DIGI 479'],
  [[1], '1810 CW 1838 DIGI 1840 PHONE 2000'],
  [[2], '1800 DIGI 1810 CW 1839 DIGI 1840 PHONE 2000'],
  [[3], '1800 CW 1830 DIGI 1840 PHONE 2000'],
  [[1], '3500 CW 3570 DIGI 3600 PHONE 3800'],
  [[2], '3500 CW 3570 DIGI 3600 PHONE 4000'],
  [[3], '3500 CW 3535 PHONE 3900'],
  [[1, 2, 3], '5351.5 DIGI 5354 PHONE 5366 DIGI 5366.5'],
  [[1], '7000 CW 7040 DIGI 7050 PHONE 7200'],
  [[2], '7000 CW 7040 DIGI 7050 PHONE 7300'],
  [[3], '7000 CW 7030 PHONE 7200'],
  [[1, 2, 3], '10100 CW 10130 DIGI 10150'],
  [[1, 2, 3], '14000 CW 14070 DIGI 14099 BCN 14101 PHONE 14350'],
  [[1, 2, 3], '18068 CW 18095 DIGI 18109 BCN 18111 PHONE 18168'],
  [[1, 2, 3], '21000 CW 21070 DIGI 21149 BCN 21151 PHONE 21450'],
  [[1, 2, 3], '24890 CW 24915 DIGI 24929 BCN 24931 PHONE 24990'],
  [[1], '28000 CW 28070 DIGI 28190 BCN 28225 PHONE 29100 FM 29200 PHONE 29300 SAT 29510 GUARD 29520 FM 29700'],
  [[2], '28000 CW 28070 DIGI 28190 BCN 28225 PHONE 29300 SAT 29510 GUARD 29520 FM 29700'],
  [[3], '28000 CW 28070 DIGI 28190 BCN 28225 PHONE 29300 SAT 29510 FM 29700'],
  [[1], '50000 BCN 50030 CW 50100 PHONE 50300 DIGI 50400 BCN 50500 ALL 50700 FM 50900 ALL 51200 FM 51400 ALL 52000'],
  [[2], '50000 CW 50100 PHONE 50400 BCN 50500 ALL 51000 PHONE 51110 FM 52100 ALL 54000'],
  [[3], '50000 CW 50020 BCN 50080 CW 50100 PHONE 50500 ALL 54000'],
  [[1], '70000 BCN 70100 PHONE 70250 ALL 70294 FM 70500'],
  [[1], '144000 SAT 144025 CW 144100 DIGI 144150 PHONE 144400 BCN 144500 ALL 144794 DIGI 144975 FM 145806 SAT 146000'],
  [[2], '144000 SAT 144025 CW 144110 DIGI 144150 PHONE 144275 BCN 144300 PHONE 144360 DIGI 144400 BCN 144500 ALL 144600 FM 145000 ALL 145200 FM 145500 ALL 145790 GUARD 145800 SAT 146000 FM 148000'],
  [[3], '144000 DIGI 144035 ALL 145800 SAT 146000 ALL 148000'],
  [[2], '222000 CW 222100 PHONE 222150 ALL 223400 FM 223520 DIGI 223640 ALL 223850 FM 225000'],
  [[1], '430000 ALL 432000 PHONE 432400 BCN 432500 ALL 433000 FM 433600 ALL 435000 SAT 438000 ALL 440000'],
  [[2], '420000 ALL 432000 CW 432025 DIGI 432100 PHONE 432300 BCN 432420 PHONE 433000 DIGI 433050 ALL 435000 SAT 438000 ALL 450000'],
  [[3], '430000 ALL 431900 PHONE 432240 ALL 435000 SAT 438000 ALL 440000'],
  [[2], '902000 ALL 902075 PHONE 902125 ALL 903000 PHONE 903400 ALL 927000 FM 928000'],
  [[1], '1240000 ALL 1260000 SAT 1270000 ALL 1290994 FM 1291494 ALL 1296000 DIGI 1296150 PHONE 1296800 BCN 1296994 FM 1298000 ALL 1300000'],
  [[2], '1240000 ALL 1260000 SAT 1270000 FM 1276000 ALL 1282000 FM 1288000 ALL 1294000 FM 1295000 ALL 1295800 PHONE 1296200 BCN 1296400 PHONE 1297000 DIGI 1300000'],
  [[3], '1240000 ALL 1260000 SAT 1270000 ALL 1296000 PHONE 1297000 ALL 1300000'],
  [[1, 2, 3], '2300000 ALL 2450000'],
];

function parsePlan(plan: string): Segment[] {
  const tokens = plan.split(' ');
  return Array.from({ length: (tokens.length - 1) / 2 }, (_, index) => ({
    lowerHz: Math.round(Number(tokens[2 * index]) * 1000),
    type: tokens[2 * index + 1] as SegmentType,
    upperHz: Math.round(Number(tokens[2 * index + 2]) * 1000),
  }));
}

function createSegments(region: Region): Segment[] {
  return PLANS.flatMap(([regions, plan]) => (regions.includes(region) ? parsePlan(plan) : []));
}

const SEGMENTS = { 1: createSegments(1), 2: createSegments(2), 3: createSegments(3) };

/** At a shared edge, returns the upper segment. */
export function findSegment(region: Region, frequencyHz: number): Segment | undefined {
  return SEGMENTS[region].find(
    ({ lowerHz, upperHz }) => frequencyHz >= lowerHz && frequencyHz < upperHz,
  );
}

/** Returns the segments that overlap range, clipped to it, in ascending order. */
export function getSegmentsInRange(region: Region, range: FrequencyRange): Segment[] {
  return SEGMENTS[region]
    .filter(({ lowerHz, upperHz }) => upperHz > range.lowerHz && lowerHz < range.upperHz)
    .map(({ type, lowerHz, upperHz }) => ({
      type,
      lowerHz: Math.max(lowerHz, range.lowerHz),
      upperHz: Math.min(upperHz, range.upperHz),
    }));
}

/** Returns the parts of range that lie outside every amateur band of the region. */
export function getOutOfBandRanges(region: Region, range: FrequencyRange): FrequencyRange[] {
  const segments = getSegmentsInRange(region, range);
  const upperEdgesHz = [...segments.map(({ lowerHz }) => lowerHz), range.upperHz];
  return [range.lowerHz, ...segments.map(({ upperHz }) => upperHz)]
    .map((lowerHz, index) => ({ lowerHz, upperHz: upperEdgesHz[index] }))
    .filter(({ lowerHz, upperHz }) => upperHz > lowerHz);
}
