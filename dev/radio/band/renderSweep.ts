import { clamp, type FrequencyRange } from '../../../src/services/common/numbers';
import type { RadioModel } from '../../../src/services/radio/models';
import { SeededRandom } from '../../simulation/SeededRandom';
import { type Band, type BandSignal, getOccupiedRange } from './BandSignal';

const { abs, floor, log10, max, min, round } = Math;

const NOISE_FLOOR_AMPLITUDE = 22;
const AMPLITUDE_STEPS_PER_DB = 2;

function getSignalAmplitude(
  signal: BandSignal,
  offsetHz: number,
  pointWidthHz: number,
  epochMs: number,
): number {
  const { lowerHz, upperHz } = signal.audioRange;
  const hasCarrier = signal.modulation === 'am' || signal.modulation === 'fm';
  if (hasCarrier && offsetHz < pointWidthHz) return 1;
  const audioFrequencyHz = signal.modulation === 'fm' ? offsetHz / 2 : offsetHz;
  return signal.getAmplitude(clamp(audioFrequencyHz, lowerHz, upperHz), epochMs);
}

/** Returns the scope's points for range at epochMs. */
export function renderSweep(
  band: Band,
  range: FrequencyRange,
  scope: RadioModel['scope'],
  epochMs: number,
): Uint8Array {
  const { pointCount, maxAmplitude } = scope;
  const pointWidthHz = (range.upperHz - range.lowerHz) / pointCount;
  const powers = new Float64Array(pointCount).fill(1);
  for (const signal of band.signals) {
    const { lowerHz, upperHz } = getOccupiedRange(signal);
    const lastIndex = min(pointCount - 1, floor((upperHz - range.lowerHz) / pointWidthHz));
    for (
      let index = max(0, floor((lowerHz - range.lowerHz) / pointWidthHz));
      index <= lastIndex;
      index++
    ) {
      const offsetHz = abs(range.lowerHz + (index + 0.5) * pointWidthHz - signal.frequencyHz);
      const amplitude = getSignalAmplitude(signal, offsetHz, pointWidthHz, epochMs);
      powers[index] += amplitude ** 2 * 10 ** (signal.snrDb / 10);
    }
  }

  const random = new SeededRandom(round(epochMs));
  const points = new Uint8Array(pointCount);
  for (let index = 0; index < pointCount; index++) {
    const levelDb = 10 * log10(powers[index]) + (band.hasNoise ? 2.4 * random.getGaussian() : 0);
    points[index] = clamp(
      NOISE_FLOOR_AMPLITUDE + AMPLITUDE_STEPS_PER_DB * levelDb,
      0,
      maxAmplitude,
    );
  }
  return points;
}
