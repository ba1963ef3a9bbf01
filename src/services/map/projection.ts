import { RADIANS_PER_DEGREE } from '../geo/greatCircle';
import type { Coordinates } from '../geo/locator';

const { cos, sin } = Math;

export interface Point {
  x: number;
  y: number;
}

export interface Vector extends Point {
  z: number;
}

/** An orthographic view of the globe with north up. Screen lengths are in points. */
export interface Projection {
  /** The screen position of the globe's centre. */
  origin: Point;
  radius: number;
  /** The screen's axes as unit vectors in Earth-fixed coordinates; front points at the viewer. */
  right: Vector;
  down: Vector;
  front: Vector;
}

/** Returns the Earth-fixed unit vector; z points at the North Pole. */
export function toUnitVector({ latitude, longitude }: Coordinates): Vector {
  const equatorialLength = cos(latitude * RADIANS_PER_DEGREE);
  return {
    x: equatorialLength * cos(longitude * RADIANS_PER_DEGREE),
    y: equatorialLength * sin(longitude * RADIANS_PER_DEGREE),
    z: sin(latitude * RADIANS_PER_DEGREE),
  };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function createProjection(center: Coordinates, origin: Point, radius: number): Projection {
  const { latitude, longitude } = center;
  return {
    origin,
    radius,
    right: toUnitVector({ latitude: 0, longitude: longitude + 90 }),
    down: toUnitVector({ latitude: latitude - 90, longitude }),
    front: toUnitVector(center),
  };
}

/** Returns vector in the screen's axes. */
export function rotateVector({ right, down, front }: Projection, vector: Vector): Vector {
  return {
    x: getDotProduct(right, vector),
    y: getDotProduct(down, vector),
    z: getDotProduct(front, vector),
  };
}

/** Returns the screen position of a unit vector; undefined on the far side of the globe. */
export function projectVector(projection: Projection, vector: Vector): Point | undefined {
  const { origin, radius, right, down, front } = projection;
  if (getDotProduct(front, vector) < 0) return undefined;
  return {
    x: origin.x + radius * getDotProduct(right, vector),
    y: origin.y + radius * getDotProduct(down, vector),
  };
}

/** Returns the visible parts of a polyline. */
export function projectPolyline(projection: Projection, vectors: readonly Vector[]): Point[][] {
  const parts: Point[][] = [];
  let currentPart: Point[] = [];
  vectors.forEach((vector) => {
    const point = projectVector(projection, vector);
    if (!point) currentPart = [];
    else if (currentPart.push(point) === 2) parts.push(currentPart);
  });
  return parts;
}
