import { clamp } from '../../../src/services/common/numbers';
import { FAX_WIDTH, WHITE_LEVEL } from '../../../src/services/modes/fax/faxFormat';
import { hashToFraction } from '../../simulation/SeededRandom';

const { abs, atan2, exp, hypot, max, min, round, sin } = Math;

const BAR_HALF_WIDTH = 38;
const FRAME_INSET = 70;
const FRAME_TOP = 8;
const POLE_DISTANCE = 1_500;
const PRESSURE_SYSTEM_COUNT = 6;
const LAND_INK = 0.16;

/** A function of the pixel position, with a contour at every integer value. */
type Field = (x: number, y: number) => number;

const getMeridian: Field = (x, y) => 7 * atan2(x - FAX_WIDTH / 2, y + POLE_DISTANCE);
const getParallel: Field = (x, y) => hypot(x - FAX_WIDTH / 2, y + POLE_DISTANCE) / 240;
const getElevation: Field = (x, y) =>
  0.16 * sin(x / 260 + 1.5 * sin(y / 170)) +
  0.09 * sin(y / 95 + 2 * sin(x / 130)) +
  0.025 * sin(x / 23 + 2 * sin(y / 31)) -
  0.06;

function createPressureField(seed: number, height: number): Field {
  const systems = Array.from({ length: PRESSURE_SYSTEM_COUNT }, (_, index) => ({
    centerX: (FAX_WIDTH * (index + hashToFraction(seed, index))) / PRESSURE_SYSTEM_COUNT,
    centerY: height * hashToFraction(seed + 1, index),
    radius: 200 + 200 * hashToFraction(seed + 2, index),
    depth: index % 2 === 0 ? -8 : 6,
  }));
  return (x, y) =>
    systems.reduce(
      (sum, { centerX, centerY, radius, depth }) =>
        sum + depth * exp(-((x - centerX) ** 2 + (y - centerY) ** 2) / radius ** 2),
      y / 200,
    );
}

/** Returns how much of a pixel the nearest contour of field covers, from 0 to 1. */
function getContourInk(field: Field, x: number, y: number, strokeWidth: number): number {
  const value = field(x, y);
  const slope = hypot(field(x + 1, y) - value, field(x, y + 1) - value);
  return clamp(strokeWidth / 2 + 0.5 - abs(value - round(value)) / slope, 0, 1);
}

/** Returns one row of an invented surface analysis: isobars over coasts and a graticule. */
export function drawWeatherChartRow(seed: number, height: number, y: number): Uint8Array {
  const getPressure = createPressureField(seed, height);
  const getInk = (x: number): number => {
    const edgeDistance = min(x, FAX_WIDTH - 1 - x);
    const frameDistance = min(edgeDistance - FRAME_INSET, y - FRAME_TOP, height - FRAME_TOP - y);
    if (frameDistance < 0) return edgeDistance < BAR_HALF_WIDTH ? 1 : 0;
    if (frameDistance < 4) return 1;
    return max(
      getContourInk(getPressure, x, y, 4),
      getContourInk(getElevation, x, y, 2),
      getContourInk(getMeridian, x, y, 1),
      getContourInk(getParallel, x, y, 1),
      getElevation(x, y) > 0 ? LAND_INK : 0,
    );
  };
  return Uint8Array.from({ length: FAX_WIDTH }, (_, x) => WHITE_LEVEL * (1 - getInk(x)));
}
