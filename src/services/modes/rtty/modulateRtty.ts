import { getHannWeight } from '../../dsp/ComplexFir';
import type { Waveform } from '../text/modem';
import { BaudotEncoder, LETTERS_CODE } from './baudot';
import { DATA_BIT_COUNT, getMarkOffsetHz, type RttyFormat } from './rttyFormat';

const { floor, min, PI, sin } = Math;

// The signal is a sequence of half bits, because the stop element is 1.5 bits long.
const MARK = 1;
const SPACE = -1;
const LEAD_IN = new Array<number>(20).fill(MARK);
const LEAD_OUT = new Array<number>(8).fill(MARK);
/** The part of a half bit over which the frequency moves, which narrows the keying sidebands. */
const TRANSITION_LENGTH = 0.4;
const RAMP_SECONDS = 0.005;

function encodeFrame(code: number): number[] {
  const dataBits = Array.from({ length: DATA_BIT_COUNT }, (_, index) =>
    (code >> index) & 1 ? MARK : SPACE,
  );
  return [...[SPACE, ...dataBits, MARK].flatMap((level) => [level, level]), MARK];
}

/** Returns the integral of the level over the first fraction of a half bit. */
function integrateLevel(levels: readonly number[], index: number, fraction: number): number {
  const levelChange = index === 0 ? 0 : levels[index] - levels[index - 1];
  const elapsed = min(fraction, TRANSITION_LENGTH);
  return levels[index] * fraction - levelChange * elapsed * (1 - elapsed / (2 * TRANSITION_LENGTH));
}

/** Continuous-phase FSK around frequencyHz. Every character must satisfy isRttyCharacter. */
export function modulateRtty(text: string, signal: RttyFormat & { frequencyHz: number }): Waveform {
  const halfBitRateHz = 2 * signal.baud;
  const cyclesPerHalfBit = getMarkOffsetHz(signal) / halfBitRateHz;
  const encoder = new BaudotEncoder();
  const levels = [...LEAD_IN, ...encodeFrame(LETTERS_CODE), ...encodeFrame(LETTERS_CODE)];
  const characterEndSeconds = Array.from(text, (character) => {
    levels.push(...encoder.encodeCharacter(character).flatMap(encodeFrame));
    return levels.length / halfBitRateHz;
  });
  levels.push(...LEAD_OUT);
  const integrals = [0];
  levels.forEach((_, index) => integrals.push(integrals[index] + integrateLevel(levels, index, 1)));
  const durationSeconds = levels.length / halfBitRateHz;

  return {
    durationSeconds,
    characterEndSeconds,
    getSample(timeSeconds) {
      const position = timeSeconds * halfBitRateHz;
      const index = floor(position);
      if (index < 0 || index >= levels.length) return 0;
      const integral = integrals[index] + integrateLevel(levels, index, position - index);
      const sample = sin(2 * PI * (signal.frequencyHz * timeSeconds + cyclesPerHalfBit * integral));
      const rampFraction = min(timeSeconds, durationSeconds - timeSeconds) / RAMP_SECONDS;
      return rampFraction < 1 ? sample * getHannWeight(1 - rampFraction) : sample;
    },
  };
}
