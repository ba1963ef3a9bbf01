import { feature } from 'topojson-client';
import { RADIANS_PER_DEGREE } from '../geo/greatCircle';
import type { Task } from '../scheduling/TaskRunner';
import { type Point, type Projection, rotateVector, type Vector } from './projection';

const { cos, sin, sqrt } = Math;

type Topology = Parameters<typeof feature>[0];

export type OutlineDetail = 'coarse' | 'fine';

/** One closed border or coastline. */
export interface Outline {
  /** Earth-fixed unit vectors, as consecutive x, y and z values. */
  vertices: Float32Array;
  /** The centre and radius of a sphere that contains every vertex. */
  center: Vector;
  boundingRadius: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

function loadTopology(detail: OutlineDetail): Topology {
  // Metro evaluates an import at start-up, and a require at its first call.
  return detail === 'coarse'
    ? require('world-atlas/countries-110m.json')
    : require('world-atlas/countries-50m.json');
}

/** positions holds a longitude and a latitude per vertex. */
function createOutline(positions: readonly number[][]): Outline {
  const vertices = new Float32Array(3 * positions.length);
  const center = { x: 0, y: 0, z: 0 };
  for (let index = 0; index < positions.length; index++) {
    const longitude = positions[index][0] * RADIANS_PER_DEGREE;
    const latitude = positions[index][1] * RADIANS_PER_DEGREE;
    const equatorialLength = cos(latitude);
    vertices[3 * index] = equatorialLength * cos(longitude);
    vertices[3 * index + 1] = equatorialLength * sin(longitude);
    vertices[3 * index + 2] = sin(latitude);
    center.x += vertices[3 * index] / positions.length;
    center.y += vertices[3 * index + 1] / positions.length;
    center.z += vertices[3 * index + 2] / positions.length;
  }
  let maxSquaredDistance = 0;
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const x = vertices[offset] - center.x;
    const y = vertices[offset + 1] - center.y;
    const z = vertices[offset + 2] - center.z;
    const squaredDistance = x * x + y * y + z * z;
    if (squaredDistance > maxSquaredDistance) maxSquaredDistance = squaredDistance;
  }
  return { vertices, center, boundingRadius: sqrt(maxSquaredDistance) };
}

export function* loadOutlines(detail: OutlineDetail): Task<Outline[]> {
  const topology = loadTopology(detail);
  const { countries } = topology.objects;
  const outlines: Outline[] = [];
  for (const country of 'geometries' in countries ? countries.geometries : []) {
    if (country.type !== 'Polygon' && country.type !== 'MultiPolygon') continue;
    // Inner rings count too: the first ring of Antarctica is the pole, and the second is its coast.
    for (const ring of country.type === 'Polygon' ? country.arcs : country.arcs.flat()) {
      yield;
      const { geometry } = feature(topology, { type: 'LineString', arcs: ring });
      yield;
      outlines.push(createOutline(geometry.coordinates));
    }
  }
  return outlines;
}

function isOutlineVisible(projection: Projection, size: ViewportSize, outline: Outline): boolean {
  const { origin, radius } = projection;
  const { boundingRadius } = outline;
  const { x, y, z } = rotateVector(projection, outline.center);
  return (
    z + boundingRadius > 0 &&
    origin.x + radius * (x + boundingRadius) > 0 &&
    origin.x + radius * (x - boundingRadius) < size.width &&
    origin.y + radius * (y + boundingRadius) > 0 &&
    origin.y + radius * (y - boundingRadius) < size.height
  );
}

/**
 * Returns the screen polygon of outline, without vertices closer than minSpacing to the previous
 * one; undefined when it is out of view.
 *
 * A vertex on the far side moves out to the horizon. That clips a polygon correctly as long as it
 * spans less than 90 degrees of arc, which holds for every country.
 */
export function projectOutline(
  projection: Projection,
  size: ViewportSize,
  outline: Outline,
  minSpacing: number,
): Point[] | undefined {
  if (!isOutlineVisible(projection, size, outline)) return undefined;
  const { origin, radius } = projection;
  const { x: rightX, y: rightY } = projection.right;
  const { x: downX, y: downY, z: downZ } = projection.down;
  const { x: frontX, y: frontY, z: frontZ } = projection.front;
  const { vertices } = outline;
  const valueCount = vertices.length;
  const minSquaredSpacing = (minSpacing / radius) ** 2;
  const points: Point[] = [];
  let hasVisibleVertex = false;
  let previousX = Infinity;
  let previousY = Infinity;

  for (let offset = 0; offset < valueCount; offset += 3) {
    const vertexX = vertices[offset];
    const vertexY = vertices[offset + 1];
    const vertexZ = vertices[offset + 2];
    let x = rightX * vertexX + rightY * vertexY;
    let y = downX * vertexX + downY * vertexY + downZ * vertexZ;
    if (frontX * vertexX + frontY * vertexY + frontZ * vertexZ >= 0) hasVisibleVertex = true;
    else {
      const length = sqrt(x * x + y * y);
      x /= length;
      y /= length;
    }
    const stepX = x - previousX;
    const stepY = y - previousY;
    if (stepX * stepX + stepY * stepY < minSquaredSpacing) continue;
    points.push({ x: origin.x + radius * x, y: origin.y + radius * y });
    previousX = x;
    previousY = y;
  }
  return hasVisibleVertex && points.length >= 3 ? points : undefined;
}
