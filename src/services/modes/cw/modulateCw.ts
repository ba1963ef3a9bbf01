import { getHannWeight } from '../../dsp/ComplexFir';
import type { Waveform } from '../text/modem';
import { getDitSeconds, getMorseCode, splitMorseSymbols } from './morse';

const { floor, PI, sin } = Math;

/** Raised-cosine edges of this length avoid key clicks. */
const EDGE_SECONDS = 0.005;

export interface CwWaveform extends Waveform {
  /** Returns the amplitude, from 0 to 1. */
  getEnvelope(timeSeconds: number): number;
}

/** Returns the key state for each dit length of symbol, including the gap that follows it. */
function encodeKeyStates(symbol: string): number[] {
  const elements = Array.from(getMorseCode(symbol), (element) => (element === '.' ? '10' : '1110'));
  return Array.from(symbol === ' ' ? '0000' : `${elements.join('')}00`, Number);
}

/** Every symbol of text must satisfy isMorseSymbol. */
export function modulateCw(
  text: string,
  { frequencyHz, speedWpm }: { frequencyHz: number; speedWpm: number },
): CwWaveform {
  const ditSeconds = getDitSeconds(speedWpm);
  const keyStates: number[] = [];
  const characterEndSeconds = splitMorseSymbols(text).flatMap((symbol) => {
    keyStates.push(...encodeKeyStates(symbol));
    return Array.from(symbol, () => keyStates.length * ditSeconds);
  });

  const getEnvelope = (timeSeconds: number): number => {
    const index = floor(timeSeconds / ditSeconds);
    if (index < 0 || index >= keyStates.length) return 0;
    const state = keyStates[index];
    const previousState = index === 0 ? 0 : keyStates[index - 1];
    const edgeFraction = (timeSeconds - index * ditSeconds) / EDGE_SECONDS;
    return edgeFraction < 1 ? state + (previousState - state) * getHannWeight(edgeFraction) : state;
  };

  return {
    durationSeconds: keyStates.length * ditSeconds,
    characterEndSeconds,
    getEnvelope,
    getSample: (timeSeconds) => getEnvelope(timeSeconds) * sin(2 * PI * frequencyHz * timeSeconds),
  };
}
