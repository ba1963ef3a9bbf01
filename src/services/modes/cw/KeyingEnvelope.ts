import { SampleHistory } from '../../dsp/SampleHistory';

const { ceil, max, round, sqrt } = Math;

/** The rate of the baseband samples. Times and durations in the CW decoder count these ticks. */
export const TICK_RATE_HZ = 250;
const HISTORY_LENGTH = 2 * TICK_RATE_HZ;
/** A longer mark is integrated in parts, which tolerates a pitch error of 3 Hz. */
const MAX_COHERENT_TICKS = 25;
/** Edges are sought at three scales: for fast or strong, for average and for slow keying. */
const EDGE_WINDOWS = [5, 13, 28];
const EDGE_DELAY = max(...EDGE_WINDOWS);
/** The least energy on the key-down side of an edge, relative to the noise. */
const MIN_EDGE_SNR = 3;
const MIN_EDGE_RATIO = 1.5;

export interface Edge {
  type: 'rising' | 'falling';
  tick: number;
}

/** A possible key-down interval. */
export interface Mark {
  amplitude: number;
  /** The variance that the noise gives amplitude. */
  variance: number;
}

/** Integrates the baseband signal over any recent interval, and proposes where the key moved. */
export class KeyingEnvelope {
  // Running totals, so that the sum over an interval is one subtraction.
  private readonly realTotals = new SampleHistory(HISTORY_LENGTH);
  private readonly imaginaryTotals = new SampleHistory(HISTORY_LENGTH);
  private readonly noiseTotals = new SampleHistory(HISTORY_LENGTH);
  private readonly scales = EDGE_WINDOWS.map((windowLength) => ({
    windowLength,
    magnitudes: new SampleHistory(2 * EDGE_DELAY),
    steps: new SampleHistory(3),
  }));

  constructor(private readonly onEdge: (edge: Edge) => void) {}

  /** The tick up to which edges have been reported. */
  get tick(): number {
    return this.realTotals.lastIndex - EDGE_DELAY - 1;
  }

  /** noisePower is the variance that white noise of the present density would give one sample. */
  addSample(real: number, imaginary: number, noisePower: number): void {
    const { realTotals, imaginaryTotals, noiseTotals, scales } = this;
    realTotals.addValue(realTotals.getDelayedValue(0) + real);
    imaginaryTotals.addValue(imaginaryTotals.getDelayedValue(0) + imaginary);
    noiseTotals.addValue(noiseTotals.getDelayedValue(0) + noisePower);

    const { tick } = this;
    const { lastIndex } = realTotals;
    let isRising = false;
    let isFalling = false;
    for (let index = 0; index < scales.length; index++) {
      const { windowLength, magnitudes, steps } = scales[index];
      magnitudes.addValue(sqrt(this.getSumPower(lastIndex - windowLength, lastIndex)));
      steps.addValue(magnitudes.getValue(tick + 1 + windowLength) - magnitudes.getValue(tick + 1));
      const before = magnitudes.getValue(tick);
      const after = magnitudes.getValue(tick + windowLength);
      if (max(before, after) ** 2 < MIN_EDGE_SNR * windowLength * noisePower) continue;
      const step = after - before;
      const earlierStep = steps.getDelayedValue(2);
      const laterStep = steps.getDelayedValue(0);
      isRising ||= after > MIN_EDGE_RATIO * before && step > earlierStep && step >= laterStep;
      isFalling ||= before > MIN_EDGE_RATIO * after && step <= earlierStep && step < laterStep;
    }
    if (isFalling) this.onEdge({ type: 'falling', tick });
    if (isRising) this.onEdge({ type: 'rising', tick });
  }

  measureMark(startTick: number, endTick: number): Mark {
    const length = endTick - startTick;
    const noiseSum = this.noiseTotals.getValue(endTick) - this.noiseTotals.getValue(startTick);
    const partCount = ceil(length / MAX_COHERENT_TICKS);
    let magnitudeSum = 0;
    for (let part = 0; part < partCount; part++) {
      const power = this.getSumPower(
        startTick + round((part * length) / partCount),
        startTick + round(((part + 1) * length) / partCount),
      );
      // The half of the noise that is in quadrature with the signal only biases the magnitude.
      magnitudeSum += sqrt(max(0, power - noiseSum / partCount / 2));
    }
    return {
      amplitude: magnitudeSum / length,
      variance: noiseSum / (2 * length * length) + Number.EPSILON,
    };
  }

  private getSumPower(startTick: number, endTick: number): number {
    const { realTotals, imaginaryTotals } = this;
    const real = realTotals.getValue(endTick) - realTotals.getValue(startTick);
    const imaginary = imaginaryTotals.getValue(endTick) - imaginaryTotals.getValue(startTick);
    return real * real + imaginary * imaginary;
  }
}
