import { geoContains, geoOrthographic } from 'd3-geo';
import { feature } from 'topojson-client';
import topology from 'world-atlas/countries-110m.json';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { getLocatorCenter } from '../../../src/services/geo/locator';
import { Globe } from '../../../src/services/map/Globe';
import { getSubsolarPoint } from '../../../src/services/map/mapGeometry';
import { projectVector, toUnitVector } from '../../../src/services/map/projection';
import { createSpotMarkers, findNearestMarker } from '../../../src/services/map/spotMarkers';
import { TaskRunner } from '../../../src/services/scheduling/TaskRunner';

const COARSE_FRAME_DELAY_MS = 20;
const JO62 = getLocatorCenter('JO62');
const clock = new VirtualClock();
const globe = new Globe(clock, new TaskRunner(clock), () => Promise.resolve());

function projectCoordinates(coordinates) {
  return projectVector(globe.getFrame().projection, toUnitVector(coordinates));
}

function isInsidePolygon(polygon, x, y) {
  const crossings = polygon.filter((start, index) => {
    const end = polygon.at(index - 1);
    if (start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  });
  return crossings.length % 2 === 1;
}

beforeAll(async () => {
  globe.setViewport({
    width: 400,
    height: 700,
    insets: { top: 100, bottom: 200, left: 0, right: 0 },
  });
  await clock.advanceTimeMs(1_000);
});

it.each([
  [52, 13],
  [-45, -100],
  [0, -150],
  [20, 100],
  [-90, 0],
])(
  'draws land where d3-geo has it, seen from latitude %d, longitude %d',
  async (latitude, longitude) => {
    globe.showHemisphere({ latitude, longitude });
    await clock.advanceTimeMs(COARSE_FRAME_DELAY_MS);

    const { landPolygons, projection } = globe.getFrame();
    const land = feature(topology, topology.objects.land);
    const reference = geoOrthographic()
      .rotate([-longitude, -latitude])
      .scale(projection.radius)
      .translate([200, 300]);
    const samples = Array.from({ length: 100 }, (_, index) => {
      const distance = projection.radius * Math.sqrt(index / 100);
      return [200 + distance * Math.cos(index * 2.4), 300 + distance * Math.sin(index * 2.4)];
    });
    const mismatches = samples.filter(
      ([x, y]) =>
        landPolygons.some((polygon) => isInsidePolygon(polygon, x, y)) !==
        geoContains(land, reference.invert([x, y])),
    );
    // A sample within the vertex spacing of a coast can fall on either side.
    expect(mismatches.length).toBeLessThanOrEqual(2);
  },
);

it.each(['FN42', 'JO63', 'KG44', 'RE78', 'AC60'])(
  'leaves space for the labels at the ends of the path from JO62 to %s',
  async (grid) => {
    globe.showPath(JO62, getLocatorCenter(grid));
    await clock.advanceTimeMs(COARSE_FRAME_DELAY_MS);

    for (const { x, y } of [JO62, getLocatorCenter(grid)].map(projectCoordinates)) {
      expect(Math.max(Math.abs(x - 200), Math.abs(y - 300))).toBeLessThan(165);
    }
  },
);

it('centres a path whose ends coincide', async () => {
  globe.showPath(JO62, JO62);
  await clock.advanceTimeMs(COARSE_FRAME_DELAY_MS);

  expect(projectCoordinates(JO62)).toEqual({ x: expect.closeTo(200), y: expect.closeTo(300) });
});

it('moves the surface with the finger', async () => {
  globe.showHemisphere(JO62);

  globe.panBy({ x: 6, y: -4 });
  await clock.advanceTimeMs(COARSE_FRAME_DELAY_MS);

  expect(projectCoordinates(JO62)).toEqual({
    x: expect.closeTo(206, 0),
    y: expect.closeTo(296, 0),
  });
});

it.each([
  ['Tenerife', { latitude: 28.27, longitude: -16.6 }],
  ['Antarctica', { latitude: -80, longitude: 40 }],
])('draws %s once the globe is at rest', async (_name, position) => {
  globe.showPath(position, position);

  await clock.advanceTimeMs(1_000);

  const { landPolygons } = globe.getFrame();
  expect(landPolygons.some((polygon) => isInsidePolygon(polygon, 200, 300))).toBe(true);
});

it('finds the spot marker under a tap', async () => {
  const markers = createSpotMarkers([{ call: 'F5XMM' }, { call: 'DL1XYZ', grid: 'JO62' }]);
  globe.showHemisphere(JO62);
  await clock.advanceTimeMs(COARSE_FRAME_DELAY_MS);

  const marker = findNearestMarker(markers, globe.getFrame().projection, { x: 195, y: 300 }, 40);

  expect(marker.spot.call).toBe('DL1XYZ');
});

it.each([
  ['2027-06-21T12:00Z', 23.4, 0.4],
  ['2026-11-03T00:00Z', -15, 175.9],
])('places the Sun at %s over latitude %d, longitude %d', (time, latitude, longitude) => {
  expect(getSubsolarPoint(Date.parse(time))).toEqual({
    latitude: expect.closeTo(latitude, 0),
    longitude: expect.closeTo(longitude, 0),
  });
});
