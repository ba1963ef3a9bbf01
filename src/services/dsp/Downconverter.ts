import { ComplexFir, getHannWeight } from './ComplexFir';
import { Oscillator } from './Oscillator';

const { PI, sin } = Math;

/** The length of the low-pass filter, in output samples. */
const KERNEL_LENGTH = 8;

interface DownconverterOptions {
  sampleRateHz: number;
  /** The number of input samples for each output sample. */
  decimation: number;
  cutoffHz: number;
  onSample: (real: number, imaginary: number) => void;
}

/** Shifts one frequency of a real signal to 0 Hz, then filters and decimates it. */
export class Downconverter {
  private readonly oscillator: Oscillator;
  private readonly lowpass: ComplexFir;
  private pendingCount = 0;

  constructor(private readonly options: DownconverterOptions) {
    const { sampleRateHz, decimation, cutoffHz } = options;
    const tapCount = KERNEL_LENGTH * decimation;
    this.oscillator = new Oscillator(sampleRateHz);
    this.lowpass = new ComplexFir(tapCount, (position) => {
      const radians = (PI * position * tapCount * cutoffHz) / sampleRateHz;
      return (getHannWeight(position) * sin(radians)) / radians;
    });
  }

  /** Keeps the phase continuous. A sine of amplitude 1 at frequencyHz gives a magnitude of 0.5. */
  setFrequency(frequencyHz: number): void {
    this.oscillator.setFrequency(-frequencyHz);
  }

  addSamples(samples: Float32Array): void {
    const { oscillator, lowpass } = this;
    const { decimation, onSample } = this.options;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index];
      oscillator.advanceSample();
      lowpass.addSample(sample * oscillator.real, sample * oscillator.imaginary);
      if (++this.pendingCount < decimation) continue;
      this.pendingCount = 0;
      lowpass.computeOutput();
      onSample(lowpass.real, lowpass.imaginary);
    }
  }
}
