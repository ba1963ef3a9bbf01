import type { SignalPosition, SubBands } from './SubBands';

const { atan2, min, PI } = Math;

export interface MeasuredSignal extends SignalPosition {
  /** The mean power in the transmitted tones, noise included. A full-scale sine has 1. */
  tonePower: number;
}

/**
 * Measures a signal whose tones are known. From symbol to symbol, a frequency error adds a constant
 * phase and a timing error adds a phase proportional to the tone step; a line fit gives both.
 */
export function measureSignal(
  subBands: SubBands,
  position: SignalPosition,
  toneValues: Float32Array,
  tones: Uint8Array,
): MeasuredSignal {
  const { toneCount, toneSpacingHz } = subBands.mode;
  let powerSum = 0;
  let receivedCount = 0;
  let weightSum = 0;
  let stepSum = 0;
  let stepSquareSum = 0;
  let phaseSum = 0;
  let productSum = 0;
  for (let symbol = 1; symbol < tones.length; symbol++) {
    const index = 2 * (symbol * toneCount + tones[symbol]);
    const previousIndex = 2 * ((symbol - 1) * toneCount + tones[symbol - 1]);
    const real = toneValues[index];
    const imaginary = toneValues[index + 1];
    const previousReal = toneValues[previousIndex];
    const previousImaginary = toneValues[previousIndex + 1];
    const power = real * real + imaginary * imaginary;
    const weight = min(power, previousReal * previousReal + previousImaginary * previousImaginary);
    const step = tones[symbol] - tones[symbol - 1];
    const phase = atan2(
      imaginary * previousReal - real * previousImaginary,
      real * previousReal + imaginary * previousImaginary,
    );
    powerSum += power;
    if (power > 0) receivedCount++;
    weightSum += weight;
    stepSum += weight * step;
    stepSquareSum += weight * step * step;
    phaseSum += weight * phase;
    productSum += weight * step * phase;
  }
  const slope =
    (weightSum * productSum - stepSum * phaseSum) / (weightSum * stepSquareSum - stepSum * stepSum);
  const intercept = (phaseSum - slope * stepSum) / weightSum;
  return {
    frequencyHz: position.frequencyHz + (toneSpacingHz * intercept) / (2 * PI),
    startSample: position.startSample - (subBands.samplesPerSymbol * slope) / (2 * PI),
    tonePower: powerSum / receivedCount,
  };
}
