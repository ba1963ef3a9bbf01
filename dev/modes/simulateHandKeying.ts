import { DECODER_SAMPLE_RATE_HZ } from '../../src/services/audio/DecoderAudio';
import { getDitSeconds, getMorseCode, splitMorseSymbols } from '../../src/services/modes/cw/morse';
import { SeededRandom } from '../simulation/SeededRandom';

const { exp, PI, round, sin } = Math;

/** Rounds the edges over about 4 ms. */
const ENVELOPE_SMOOTHING = 0.05;

interface Fist {
  frequencyHz: number;
  speedWpm: number;
  /** Lengths in dits. */
  dahLength?: number;
  characterGapLength?: number;
  /** The standard deviation of the logarithm of every length. */
  jitter?: number;
  seed?: number;
}

/** Returns Morse with an uneven rhythm at DECODER_SAMPLE_RATE_HZ, with a peak of 0.5. */
export function simulateHandKeying(
  text: string,
  { frequencyHz, speedWpm, dahLength = 3, characterGapLength = 3, jitter = 0, seed = 1 }: Fist,
): Float32Array {
  const random = new SeededRandom(seed);
  const samples: number[] = [];
  let envelope = 0;
  const addInterval = (amplitude: number, length: number): void => {
    const seconds = length * getDitSeconds(speedWpm) * exp(jitter * random.getGaussian());
    for (let count = round(seconds * DECODER_SAMPLE_RATE_HZ); count > 0; count--) {
      envelope += ENVELOPE_SMOOTHING * (amplitude - envelope);
      samples.push(
        envelope * sin((2 * PI * frequencyHz * samples.length) / DECODER_SAMPLE_RATE_HZ),
      );
    }
  };

  for (const symbol of splitMorseSymbols(text)) {
    Array.from(getMorseCode(symbol)).forEach((element, index) => {
      if (index > 0) addInterval(0, 1);
      addInterval(0.5, element === '.' ? 1 : dahLength);
    });
    addInterval(0, symbol === ' ' ? (4 / 3) * characterGapLength : characterGapLength);
  }
  return Float32Array.from(samples);
}
