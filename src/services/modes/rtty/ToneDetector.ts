import { DECODER_SAMPLE_RATE_HZ } from '../../audio/DecoderAudio';
import { Downconverter } from '../../dsp/Downconverter';
import { MovingSum } from '../../dsp/MovingSum';
import { SampleHistory } from '../../dsp/SampleHistory';

const { round, sqrt } = Math;

/** Longer than the delay of all later stages together. */
export const HISTORY_LENGTH = 2_048;

/** The magnitude of one tone through a filter that is matched to a bit. */
export class ToneDetector {
  readonly magnitudes = new SampleHistory(HISTORY_LENGTH);
  readonly downconverter: Downconverter;

  constructor(baud: number, decimation: number) {
    const bitLength = round(DECODER_SAMPLE_RATE_HZ / decimation / baud);
    const realSum = new MovingSum(bitLength);
    const imaginarySum = new MovingSum(bitLength);
    this.downconverter = new Downconverter({
      sampleRateHz: DECODER_SAMPLE_RATE_HZ,
      decimation,
      cutoffHz: 2 * baud,
      onSample: (real, imaginary) => {
        const bitReal = realSum.addValue(real);
        const bitImaginary = imaginarySum.addValue(imaginary);
        this.magnitudes.addValue(sqrt(bitReal * bitReal + bitImaginary * bitImaginary));
      },
    });
  }
}
