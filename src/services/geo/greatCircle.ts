import type { Coordinates } from './locator';

const { asin, atan2, cos, min, PI, round, sin, sqrt } = Math;

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = PI / 180;

/** Returns the short-path distance by the haversine formula. */
export function getDistanceKm(origin: Coordinates, target: Coordinates): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const targetLatitude = target.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (target.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    sin((targetLatitude - originLatitude) / 2) ** 2 +
    cos(originLatitude) * cos(targetLatitude) * sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)));
}

/** Returns the initial bearing of the short path, in whole degrees from 0 to 359. */
export function getHeadingDegrees(origin: Coordinates, target: Coordinates): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const targetLatitude = target.latitude * RADIANS_PER_DEGREE;
  const longitudeDifference = (target.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const bearing = atan2(
    sin(longitudeDifference) * cos(targetLatitude),
    cos(originLatitude) * sin(targetLatitude) -
      sin(originLatitude) * cos(targetLatitude) * cos(longitudeDifference),
  );
  return (round(bearing / RADIANS_PER_DEGREE) + 360) % 360;
}

export function getLongPathHeadingDegrees(origin: Coordinates, target: Coordinates): number {
  return (getHeadingDegrees(origin, target) + 180) % 360;
}
