import { QUARTER_TURN_COSINES, QUARTER_TURN_SINES } from './pskFormats';
import { POSTCURSOR_GAIN } from './SymbolSampler';

const FIT_SMOOTHING = 1 / 40;

interface Survivor {
  /** The sum of squared errors, relative to the best survivor of the previous symbol. */
  metric: number;
  /** The latest 32 bits; the newest is bit 0. */
  bits: number;
  /** The estimate of the latest symbol without noise, which is the phase reference of the next. */
  real: number;
  imaginary: number;
  /** The sine of the phase by which the latest symbol led its prediction, times both magnitudes. */
  crossProduct: number;
}

function createSurvivors(stateCount: number): Survivor[] {
  return Array.from({ length: stateCount }, () => ({
    metric: 0,
    bits: 0,
    real: 0,
    imaginary: 0,
    crossProduct: 0,
  }));
}

/** A Viterbi detector in which every survivor tracks its own carrier phase and amplitude. */
export class SequenceDetector {
  /** How well the best path explains the latest symbol, from -1 to 1. It is near 0 in noise. */
  fit = 0;
  meanFit = 0;
  /** The correction of the carrier phase at the latest symbol. Its mean is the frequency error. */
  phaseCorrectionRadians = 0;
  private survivors: Survivor[];
  private successors: Survivor[];
  private bestBits = 0;

  constructor(
    private readonly phaseSteps: readonly number[],
    /** Near 0 the detection is coherent; at 1 it is differential. */
    private readonly trackingGain: number,
  ) {
    this.survivors = createSurvivors(phaseSteps.length / 2);
    this.successors = createSurvivors(phaseSteps.length / 2);
  }

  /** Returns the bit of the best path, delay symbols ago. */
  getBit(delay: number): number {
    return (this.bestBits >> delay) & 1;
  }

  addSymbol(real: number, imaginary: number): void {
    const { survivors, successors } = this;
    const stateCount = survivors.length;
    for (let state = 0; state < stateCount; state++) successors[state].metric = Infinity;
    for (let register = 0; register < 2 * stateCount; register++) {
      this.extendPath(register, real, imaginary);
    }
    let best = successors[0];
    for (let state = 1; state < stateCount; state++) {
      if (successors[state].metric < best.metric) best = successors[state];
    }
    const errorPower = best.metric;
    for (let state = 0; state < stateCount; state++) successors[state].metric -= errorPower;
    this.survivors = successors;
    this.successors = survivors;
    this.bestBits = best.bits;

    const power = real * real + imaginary * imaginary;
    const carrierPower = best.real * best.real + best.imaginary * best.imaginary;
    this.fit = (power - errorPower) / (power + errorPower + Number.EPSILON);
    this.meanFit += FIT_SMOOTHING * (this.fit - this.meanFit);
    this.phaseCorrectionRadians = Math.atan2(this.trackingGain * best.crossProduct, carrierPower);
  }

  /** register holds the bits of the old state, followed by the new bit. */
  private extendPath(register: number, real: number, imaginary: number): void {
    const { survivors, successors, phaseSteps, trackingGain } = this;
    const survivor = survivors[register >> 1];
    const successor = successors[register % successors.length];
    const cosine = QUARTER_TURN_COSINES[phaseSteps[register]];
    const sine = QUARTER_TURN_SINES[phaseSteps[register]];
    const symbolReal = survivor.real * cosine - survivor.imaginary * sine;
    const symbolImaginary = survivor.real * sine + survivor.imaginary * cosine;
    const expectedReal = symbolReal + POSTCURSOR_GAIN * survivor.real;
    const expectedImaginary = symbolImaginary + POSTCURSOR_GAIN * survivor.imaginary;
    const errorReal = real - expectedReal;
    const errorImaginary = imaginary - expectedImaginary;
    const metric = survivor.metric + errorReal * errorReal + errorImaginary * errorImaginary;
    if (metric >= successor.metric) return;

    successor.metric = metric;
    successor.bits = (survivor.bits << 1) | (register & 1);
    successor.real = symbolReal + trackingGain * errorReal;
    successor.imaginary = symbolImaginary + trackingGain * errorImaginary;
    successor.crossProduct = imaginary * expectedReal - real * expectedImaginary;
  }
}
