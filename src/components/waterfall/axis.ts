import type { FrequencyRange } from '../../services/common/numbers';

export const AXIS_HEIGHT = 22;

/** Maps a frequency range onto a width in points. */
export interface Axis extends FrequencyRange {
  width: number;
}

export function getHzPerPoint(axis: Axis): number {
  return (axis.upperHz - axis.lowerHz) / axis.width;
}

export function getAxisX(axis: Axis, frequencyHz: number): number {
  return (frequencyHz - axis.lowerHz) / getHzPerPoint(axis);
}

export function getAxisFrequencyHz(axis: Axis, x: number): number {
  return axis.lowerHz + x * getHzPerPoint(axis);
}

/** Returns the horizontal position and size of range, for an absolutely positioned view. */
export function getAxisExtent(axis: Axis, range: FrequencyRange): { left: number; width: number } {
  return {
    left: getAxisX(axis, range.lowerHz),
    width: (range.upperHz - range.lowerHz) / getHzPerPoint(axis),
  };
}

/** Returns round frequencies at least minSpacing points apart, whose labels fit inside the axis. */
export function getTicksHz(axis: Axis, minSpacing: number): number[] {
  const minStepHz = minSpacing * getHzPerPoint(axis);
  const decadeHz = 10 ** Math.floor(Math.log10(minStepHz));
  const stepHz = decadeHz * ([1, 2, 5].find((factor) => factor * decadeHz >= minStepHz) ?? 10);
  const marginHz = 0.36 * minStepHz;
  const firstIndex = Math.ceil(Math.max(0, axis.lowerHz + marginHz) / stepHz);
  const lastIndex = Math.floor((axis.upperHz - marginHz) / stepHz);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * stepHz,
  );
}
