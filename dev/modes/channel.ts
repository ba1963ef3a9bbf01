import { DECODER_SAMPLE_RATE_HZ } from '../../src/services/audio/DecoderAudio';
import type { Waveform } from '../../src/services/modes/text/modem';

const { abs, ceil, cos, imul, log, max, PI, sqrt } = Math;

/** Of a carrier with a peak of 0.5. */
export const KEY_DOWN_POWER = 0.125;
const NOISE_DEVIATION = 0.1;
const SNR_BANDWIDTH_HZ = 2_500;
const LEAD_SECONDS = 1;
const TAIL_SECONDS = 3;

/** Returns the samples of waveform at DECODER_SAMPLE_RATE_HZ, with a peak of 0.5. */
export function renderWaveform({ durationSeconds, getSample }: Waveform): Float32Array {
  return new Float32Array(ceil(durationSeconds * DECODER_SAMPLE_RATE_HZ)).map(
    (_, index) => 0.5 * getSample(index / DECODER_SAMPLE_RATE_HZ),
  );
}

/** Returns white Gaussian noise, from the mulberry32 generator and the Box-Muller transform. */
export function createNoise(durationSeconds: number, seed: number): Float32Array {
  let state = seed;
  const getFraction = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + imul(hash ^ (hash >>> 7), hash | 61);
    return (((hash ^ (hash >>> 14)) >>> 0) + 0.5) / 2 ** 32;
  };
  return new Float32Array(ceil(durationSeconds * DECODER_SAMPLE_RATE_HZ)).map(
    () => NOISE_DEVIATION * sqrt(-2 * log(getFraction())) * cos(2 * PI * getFraction()),
  );
}

/** Returns the mean square from the first to the last sample above 1% of the peak. */
export function measureMeanPower(samples: Float32Array): number {
  const threshold = 0.01 * samples.reduce((peak, sample) => max(peak, sample));
  const isAudible = (sample: number): boolean => abs(sample) > threshold;
  const endIndex = samples.length - samples.slice().reverse().findIndex(isAudible);
  const signal = samples.subarray(samples.findIndex(isAudible), endIndex);
  return signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;
}

interface NoiseOptions {
  /** In 2,500 Hz. */
  snrDb: number;
  seed?: number;
  /** The power that snrDb refers to. For CW it is the key-down power. */
  signalPower?: number;
}

/** Returns samples in noise that starts earlier and ends later. */
export function addNoise(
  samples: Float32Array,
  { snrDb, seed = 1, signalPower = measureMeanPower(samples) }: NoiseOptions,
): Float32Array {
  const noisePower = (NOISE_DEVIATION ** 2 * SNR_BANDWIDTH_HZ) / (DECODER_SAMPLE_RATE_HZ / 2);
  const gain = sqrt((10 ** (snrDb / 10) * noisePower) / signalPower);
  const durationSeconds = LEAD_SECONDS + samples.length / DECODER_SAMPLE_RATE_HZ + TAIL_SECONDS;
  const output = createNoise(durationSeconds, seed);
  const offset = LEAD_SECONDS * DECODER_SAMPLE_RATE_HZ;
  for (let index = 0; index < samples.length; index++)
    output[offset + index] += gain * samples[index];
  return output;
}
