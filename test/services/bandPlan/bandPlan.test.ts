import { findBand } from '../../../src/services/bandPlan/bands';
import { findSegment, getOutOfBandRanges } from '../../../src/services/bandPlan/segments';
import { getRegion } from '../../../src/services/settings/settings';

it.each([
  [14_000_000, '20m'],
  [14_350_000, '20m'],
  [14_350_001, undefined],
  [136_000, '2190m'],
])('puts %i Hz in the band %s', (frequencyHz, expected) => {
  expect(findBand(frequencyHz)?.name).toBe(expected);
});

it.each([
  [1, 14_070_000, 'DIGI'],
  [1, 7_250_000, undefined],
  [2, 7_250_000, 'PHONE'],
  [3, 3_550_000, 'PHONE'],
])('in region %i puts %i Hz in the segment %s', (region, frequencyHz, expected) => {
  expect(findSegment(region, frequencyHz)?.type).toBe(expected);
});

it('finds both limits of a band', () => {
  expect(getOutOfBandRanges(1, { lowerHz: 13_900_000, upperHz: 14_400_000 })).toEqual([
    { lowerHz: 13_900_000, upperHz: 14_000_000 },
    { lowerHz: 14_350_000, upperHz: 14_400_000 },
  ]);
});

it.each([
  ['JO62', 1],
  ['KG44', 1],
  ['NO14', 1],
  ['FN42', 2],
  ['GG66', 2],
  ['BL11', 2],
  ['PM95', 3],
  ['QF56', 3],
  ['ML88', 3],
])('defaults the locator %s to region %i', (locator, expected) => {
  expect(getRegion({ locator })).toBe(expected);
});
