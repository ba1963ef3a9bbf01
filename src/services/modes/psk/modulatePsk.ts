import { getHannWeight } from '../../dsp/ComplexFir';
import type { PskMode, Waveform } from '../text/modem';
import { mirrorPhaseSteps, PSK_FORMATS } from './pskFormats';
import { encodeVaricode } from './varicode';

const { cos, floor, PI, round } = Math;

/** The length of the preamble and of the postamble: 32 symbols at 31.25 Bd. */
const IDLE_SECONDS = 1.024;

interface PskSignal {
  mode: PskMode;
  frequencyHz: number;
  isLowerSideband?: boolean;
}

/** Every character of text must satisfy isPskCharacter. */
export function modulatePsk(
  text: string,
  { mode, frequencyHz, isLowerSideband }: PskSignal,
): Waveform {
  const { baud, phaseSteps, postambleBit } = PSK_FORMATS[mode];
  const idleLength = round(IDLE_SECONDS * baud);
  const bits = new Array<number>(idleLength).fill(0);
  const characterEndSeconds = Array.from(text, (character) => {
    bits.push(...encodeVaricode(character));
    return bits.length / baud;
  });
  // A receiver's Viterbi decoder needs further symbols to decide the last bits of the text.
  const postambleLength = mode === 'QPSK31' ? 2 * idleLength : idleLength;
  bits.push(...new Array<number>(postambleLength).fill(postambleBit));
  const phases = encodePhases(bits, isLowerSideband ? mirrorPhaseSteps(phaseSteps) : phaseSteps);

  const getCarrier = (symbolIndex: number, radians: number): number =>
    symbolIndex >= 0 && symbolIndex < phases.length ? cos(radians + phases[symbolIndex]) : 0;

  return {
    durationSeconds: (phases.length + 1) / baud,
    characterEndSeconds,
    getSample(timeSeconds) {
      const symbolIndex = floor(timeSeconds * baud);
      const previousWeight = getHannWeight(timeSeconds * baud - symbolIndex);
      const radians = 2 * PI * frequencyHz * timeSeconds;
      return (
        previousWeight * getCarrier(symbolIndex - 1, radians) +
        (1 - previousWeight) * getCarrier(symbolIndex, radians)
      );
    },
  };
}

/** Returns the carrier phase of each symbol, in radians. */
function encodePhases(bits: readonly number[], phaseSteps: readonly number[]): number[] {
  let register = 0;
  let quarterTurns = 0;
  return bits.map((bit) => {
    register = (2 * register + bit) % phaseSteps.length;
    quarterTurns = (quarterTurns + phaseSteps[register]) % 4;
    return (quarterTurns * PI) / 2;
  });
}
