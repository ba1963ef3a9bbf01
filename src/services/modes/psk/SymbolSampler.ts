import { ComplexFir, getHannWeight } from '../../dsp/ComplexFir';
import { Oscillator } from '../../dsp/Oscillator';
import { SampleHistory } from '../../dsp/SampleHistory';

const { atan2, min, PI, round } = Math;
const { EPSILON } = Number;

export const SAMPLES_PER_SYMBOL = 16;
/**
 * The matched filter leaves 1/6 of both neighbours in each symbol. After noise whitening, only this
 * fraction of the previous symbol remains: the root of x / (1 + x²) = 1/6.
 */
export const POSTCURSOR_GAIN = 3 - 2 * Math.SQRT2;

const POWER_SMOOTHING = 1 / (8 * SAMPLES_PER_SYMBOL);
const TIMING_SMOOTHING = 1 / (96 * SAMPLES_PER_SYMBOL);

/** A whitened matched filter that recovers the symbol clock and delivers one sample a symbol. */
export class SymbolSampler {
  private readonly matchedFilter = new ComplexFir(2 * SAMPLES_PER_SYMBOL, getHannWeight);
  private readonly symbolClock = new Oscillator(SAMPLES_PER_SYMBOL, 1);
  private readonly realSymbols = new SampleHistory(3);
  private readonly imaginarySymbols = new SampleHistory(3);
  private meanPower = EPSILON;
  /** The component of the power at the symbol rate. Its phase is that of the symbol centres. */
  private timingReal = 0;
  private timingImaginary = 0;
  private samplesUntilSymbol = SAMPLES_PER_SYMBOL;

  constructor(private readonly onSymbol: (real: number, imaginary: number) => void) {}

  addSample(real: number, imaginary: number): void {
    const { matchedFilter, symbolClock } = this;
    matchedFilter.addSample(real, imaginary);
    matchedFilter.computeOutput();
    symbolClock.advanceSample();

    const power =
      matchedFilter.real * matchedFilter.real + matchedFilter.imaginary * matchedFilter.imaginary;
    this.meanPower += POWER_SMOOTHING * (power + EPSILON - this.meanPower);
    // The limit keeps the onset of a signal from outweighing the symbols that follow it.
    const ripple = min(power / this.meanPower, 4) - 1;
    this.timingReal += ripple * symbolClock.real - TIMING_SMOOTHING * this.timingReal;
    this.timingImaginary +=
      ripple * symbolClock.imaginary - TIMING_SMOOTHING * this.timingImaginary;
    if (--this.samplesUntilSymbol > 0) return;

    this.samplesUntilSymbol = SAMPLES_PER_SYMBOL + this.getTimingError();
    this.realSymbols.addValue(matchedFilter.real);
    this.imaginarySymbols.addValue(matchedFilter.imaginary);
    this.onSymbol(whitenNoise(this.realSymbols), whitenNoise(this.imaginarySymbols));
  }

  /** Returns the number of samples from now to the nearest symbol centre. */
  private getTimingError(): number {
    const { timingReal, timingImaginary, symbolClock } = this;
    const radians = atan2(
      timingImaginary * symbolClock.real - timingReal * symbolClock.imaginary,
      timingReal * symbolClock.real + timingImaginary * symbolClock.imaginary,
    );
    return round((radians * SAMPLES_PER_SYMBOL) / (2 * PI));
  }
}

function whitenNoise(symbols: SampleHistory): number {
  const next = symbols.getDelayedValue(1) - POSTCURSOR_GAIN * symbols.getDelayedValue(0);
  return symbols.getDelayedValue(2) - POSTCURSOR_GAIN * next;
}
