import { geoInterpolate } from 'd3-geo';
import { RADIANS_PER_DEGREE } from '../geo/greatCircle';
import type { Coordinates } from '../geo/locator';
import { toUnitVector, type Vector } from './projection';

const { asin, atan2, cos, sin } = Math;

const PATH_SEGMENT_COUNT = 96;
const GRATICULE_STEP_DEGREES = 20;
const GRATICULE_SAMPLE_DEGREES = 5;
const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);

/** Returns the point at fraction, from 0 to 1, of the short path. */
export function interpolatePath(
  origin: Coordinates,
  target: Coordinates,
  fraction: number,
): Coordinates {
  const [longitude, latitude] = geoInterpolate(
    [origin.longitude, origin.latitude],
    [target.longitude, target.latitude],
  )(fraction);
  return { latitude, longitude };
}

export function createGreatCirclePath(origin: Coordinates, target: Coordinates): Vector[] {
  return Array.from({ length: PATH_SEGMENT_COUNT + 1 }, (_, index) =>
    toUnitVector(interpolatePath(origin, target, index / PATH_SEGMENT_COUNT)),
  );
}

/** Returns the values from -limit to limit. */
function createSymmetricRange(limit: number, step: number): number[] {
  return Array.from({ length: (2 * limit) / step + 1 }, (_, index) => index * step - limit);
}

export function createGraticule(): Vector[][] {
  const meridians = createSymmetricRange(180, GRATICULE_STEP_DEGREES)
    .slice(1)
    .map((longitude) =>
      createSymmetricRange(80, GRATICULE_SAMPLE_DEGREES).map((latitude) =>
        toUnitVector({ latitude, longitude }),
      ),
    );
  const parallels = createSymmetricRange(80, GRATICULE_STEP_DEGREES).map((latitude) =>
    createSymmetricRange(180, GRATICULE_SAMPLE_DEGREES).map((longitude) =>
      toUnitVector({ latitude, longitude }),
    ),
  );
  return [...meridians, ...parallels];
}

/** Returns the point with the Sun at its zenith, by the usual low-precision solar formulas. */
export function getSubsolarPoint(epochMs: number): Coordinates {
  const dayCount = (epochMs - J2000_EPOCH_MS) / 86_400_000;
  const meanAnomaly = (357.529 + 0.98560028 * dayCount) * RADIANS_PER_DEGREE;
  const eclipticLongitude =
    (280.459 + 0.98564736 * dayCount + 1.915 * sin(meanAnomaly)) * RADIANS_PER_DEGREE;
  const obliquity = 23.437 * RADIANS_PER_DEGREE;
  const rightAscension = atan2(cos(obliquity) * sin(eclipticLongitude), cos(eclipticLongitude));
  const siderealAngle = (280.4606 + 360.98564737 * dayCount) * RADIANS_PER_DEGREE;
  const longitude = rightAscension - siderealAngle;
  return {
    latitude: asin(sin(obliquity) * sin(eclipticLongitude)) / RADIANS_PER_DEGREE,
    longitude: atan2(sin(longitude), cos(longitude)) / RADIANS_PER_DEGREE,
  };
}
