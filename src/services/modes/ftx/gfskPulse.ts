import type { FtxMode } from './ftxModes';

const { cos, exp, LN2, min, PI, sqrt } = Math;

/** Abramowitz and Stegun 7.1.26, highest power first. The error is below 1.5e-7. */
const ERF_COEFFICIENTS = [1.061405429, -1.453152027, 1.421413741, -0.284496736, 0.254829592];
const ERF_SCALE = 0.3275911;

/** The complementary error function. input is not negative. */
function computeErfc(input: number): number {
  const base = 1 / (1 + ERF_SCALE * input);
  let polynomial = 0;
  for (let index = 0; index < ERF_COEFFICIENTS.length; index++) {
    polynomial = (polynomial + ERF_COEFFICIENTS[index]) * base;
  }
  return polynomial * exp(-input * input);
}

/**
 * Returns how far the Gaussian filter advances the phase, in cycles, at distanceSymbols before or
 * after a step up by one tone. It is the integral of the filtered step minus the abrupt one.
 */
export function getTransitionCycles(mode: FtxMode, distanceSymbols: number): number {
  const steepness = PI * sqrt(2 / LN2) * mode.bandwidthTimeProduct;
  const scaled = steepness * distanceSymbols;
  return (exp(-scaled * scaled) / sqrt(PI) - scaled * computeErfc(scaled)) / (2 * steepness);
}

/** Returns the amplitude, from 0 to 1, at a time in symbols from the start of the waveform. */
export function getEnvelope(mode: FtxMode, timeSymbols: number): number {
  const edgeDistance = min(timeSymbols, mode.symbolCount - timeSymbols);
  if (edgeDistance >= mode.rampSymbols) return 1;
  return edgeDistance <= 0 ? 0 : (1 - cos((PI * edgeDistance) / mode.rampSymbols)) / 2;
}
