/** Points of a piecewise-linear function, in ascending order of input. */
export type Calibration = readonly (readonly [input: number, output: number])[];

/** Both edges are inclusive. */
export interface FrequencyRange {
  lowerHz: number;
  upperHz: number;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function containsFrequency(range: FrequencyRange, frequencyHz: number): boolean {
  return frequencyHz >= range.lowerHz && frequencyHz <= range.upperHz;
}

/** An input outside the calibration gives the output of the nearest point. */
export function applyCalibration(calibration: Calibration, input: number): number {
  const upperIndex = calibration.findIndex(([pointInput]) => pointInput >= input);
  if (upperIndex === 0) return calibration[0][1];
  if (upperIndex === -1) return calibration[calibration.length - 1][1];
  const [lowerInput, lowerOutput] = calibration[upperIndex - 1];
  const [upperInput, upperOutput] = calibration[upperIndex];
  const fraction = (input - lowerInput) / (upperInput - lowerInput);
  return lowerOutput + fraction * (upperOutput - lowerOutput);
}
