import {
  getDistanceKm,
  getHeadingDegrees,
  getLongPathHeadingDegrees,
} from '../../../src/services/geo/greatCircle';
import { getLocatorCenter } from '../../../src/services/geo/locator';

const JO62 = getLocatorCenter('JO62');
const FN42 = getLocatorCenter('FN42');

it('measures 6,043 km from JO62 to FN42', () => {
  expect(Math.round(getDistanceKm(JO62, FN42))).toBe(6043);
});

it('heads 296 degrees from JO62 to FN42, and 116 on the long path', () => {
  expect([getHeadingDegrees(JO62, FN42), getLongPathHeadingDegrees(JO62, FN42)]).toEqual([
    296, 116,
  ]);
});

it('rounds a heading just west of north to 0', () => {
  expect(getHeadingDegrees(JO62, { latitude: 80, longitude: 12.9 })).toBe(0);
});

it('measures half the circumference to the antipode', () => {
  expect(Math.round(getDistanceKm(JO62, { latitude: -52.5, longitude: -167 }))).toBe(20_015);
});
