import { Biquad } from '../../../src/services/dsp/Biquad';
import { Oscillator } from '../../../src/services/dsp/Oscillator';
import { BAND_SAMPLE_RATE_HZ } from './BandSignal';

/** The sections of an eighth-order Butterworth filter. */
const QUALITY_FACTORS = [0.5098, 0.6013, 0.9, 2.5629];

export interface Translation {
  inputCenterHz: number;
  /** A negative frequency inverts the spectrum, as the opposite sideband does. */
  outputCenterHz: number;
  widthHz: number;
}

/** Selects a part of the audio spectrum and moves it, by Weaver's method. */
export class FrequencyTranslator {
  private readonly inputOscillator = new Oscillator(BAND_SAMPLE_RATE_HZ);
  private readonly outputOscillator = new Oscillator(BAND_SAMPLE_RATE_HZ);
  private readonly sections = QUALITY_FACTORS.map((qualityFactor) => ({
    qualityFactor,
    realFilter: new Biquad(BAND_SAMPLE_RATE_HZ),
    imaginaryFilter: new Biquad(BAND_SAMPLE_RATE_HZ),
  }));

  /** Replaces samples with their translation. */
  translate(samples: Float32Array, { inputCenterHz, outputCenterHz, widthHz }: Translation): void {
    const { inputOscillator, outputOscillator, sections } = this;
    inputOscillator.setFrequency(-inputCenterHz);
    outputOscillator.setFrequency(outputCenterHz);
    for (const { qualityFactor, realFilter, imaginaryFilter } of sections) {
      realFilter.setResponse('lowpass', widthHz / 2, qualityFactor);
      imaginaryFilter.setResponse('lowpass', widthHz / 2, qualityFactor);
    }
    for (let index = 0; index < samples.length; index++) {
      let real = samples[index] * inputOscillator.real;
      let imaginary = samples[index] * inputOscillator.imaginary;
      for (const { realFilter, imaginaryFilter } of sections) {
        real = realFilter.processSample(real);
        imaginary = imaginaryFilter.processSample(imaginary);
      }
      samples[index] = 2 * (real * outputOscillator.real - imaginary * outputOscillator.imaginary);
      inputOscillator.advanceSample();
      outputOscillator.advanceSample();
    }
  }
}
