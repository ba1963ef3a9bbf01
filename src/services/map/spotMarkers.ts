import { getLocatorCenter } from '../geo/locator';
import { findCountry } from '../lookup/countries';
import type { Spot } from '../spots/Spot';
import {
  type Point,
  type Projection,
  projectVector,
  toUnitVector,
  type Vector,
} from './projection';

const MAX_MAPPED_SPOT_COUNT = 150;

export interface SpotMarker {
  spot: Spot;
  vector: Vector;
}

/** Marks the newest spots at their grid, or else at the centre of their country, one per position. */
export function createSpotMarkers(spots: readonly Spot[]): SpotMarker[] {
  const markersByPosition = new Map<string, SpotMarker>();
  for (const spot of spots.slice(0, MAX_MAPPED_SPOT_COUNT)) {
    const position = getLocatorCenter(spot.grid ?? '') ?? findCountry(spot.call);
    if (!position) continue;
    const key = `${position.latitude} ${position.longitude}`;
    const newerSpot = markersByPosition.get(key)?.spot;
    if (!newerSpot || (spot.alertPattern && !newerSpot.alertPattern)) {
      markersByPosition.set(key, { spot, vector: toUnitVector(position) });
    }
  }
  return Array.from(markersByPosition.values());
}

export function findNearestMarker(
  markers: readonly SpotMarker[],
  projection: Projection,
  { x, y }: Point,
  maxDistance: number,
): SpotMarker | undefined {
  let nearestMarker: SpotMarker | undefined;
  let nearestDistance = maxDistance;
  for (const marker of markers) {
    const point = projectVector(projection, marker.vector);
    const distance = point ? Math.hypot(point.x - x, point.y - y) : Infinity;
    if (distance >= nearestDistance) continue;
    nearestMarker = marker;
    nearestDistance = distance;
  }
  return nearestMarker;
}
