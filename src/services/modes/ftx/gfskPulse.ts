import type { FtxMode } from './ftxModes';

const { abs, cos, exp, LN2, min, PI, sign, sqrt } = Math;

/** Abramowitz and Stegun 7.1.26, highest power first. The error is below 1.5e-7. */
const ERF_COEFFICIENTS = [1.061405429, -1.453152027, 1.421413741, -0.284496736, 0.254829592];
const ERF_SCALE = 0.3275911;

function computeErf(input: number): number {
  const base = 1 / (1 + ERF_SCALE * abs(input));
  let polynomial = 0;
  for (let index = 0; index < ERF_COEFFICIENTS.length; index++) {
    polynomial = (polynomial + ERF_COEFFICIENTS[index]) * base;
  }
  return sign(input) * (1 - polynomial * exp(-input * input));
}

/**
 * Returns the share of the previous tone in the frequency at position, from 0 to 1 within a symbol.
 * By symmetry, the share of the next tone is the value at 1 - position.
 */
export function getPreviousToneWeight(mode: FtxMode, position: number): number {
  return (1 - computeErf(PI * sqrt(2 / LN2) * mode.bandwidthTimeProduct * position)) / 2;
}

/** Returns the amplitude, from 0 to 1, at a time in symbols from the start of the waveform. */
export function getEnvelope(mode: FtxMode, timeSymbols: number): number {
  const edgeDistance = min(timeSymbols, mode.symbolCount - timeSymbols);
  if (edgeDistance >= mode.rampSymbols) return 1;
  return edgeDistance <= 0 ? 0 : (1 - cos((PI * edgeDistance) / mode.rampSymbols)) / 2;
}
