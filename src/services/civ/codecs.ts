import { applyCalibration, type Calibration, roundToStep } from '../common/numbers';
import { decodeBcd, encodeBcd } from './bcd';

const FREQUENCY_BYTE_COUNT = 5;
const MAX_LEVEL = 255;

/** Converts between a value and the data bytes of a command. */
export interface Codec<TValue> {
  encode(value: TValue): number[];
  /** Returns undefined for malformed data. */
  decode(data: Uint8Array): TValue | undefined;
}

export const FREQUENCY_CODEC: Codec<number> = {
  encode: (frequencyHz) => encodeBcd(frequencyHz, FREQUENCY_BYTE_COUNT).reverse(),
  decode: (data) =>
    data.length === FREQUENCY_BYTE_COUNT ? decodeBcd(Array.from(data).reverse()) : undefined,
};

/** Maps each value to a one-byte code. Of several codes for one value, encode uses the first. */
export function createChoiceCodec<TValue>(
  choices: readonly (readonly [value: TValue, code: number])[],
): Codec<TValue> {
  return {
    encode: (value) => {
      const choice = choices.find(([candidate]) => candidate === value);
      if (!choice) throw new RangeError(`value ${String(value)} has no CI-V code`);
      return [choice[1]];
    },
    decode: (data) => choices.find(([, code]) => data.length === 1 && code === data[0])?.[0],
  };
}

/** Maps a level of 0 to 255, in two BCD bytes, through an ascending calibration. */
export function createLevelCodec(calibration: Calibration): Codec<number> {
  const inverse: Calibration = calibration.map(([level, value]) => [value, level]);
  return {
    encode: (value) => encodeBcd(Math.round(applyCalibration(inverse, value)), 2),
    decode: (data) => {
      const level = data.length === 2 ? decodeBcd(data) : undefined;
      return level === undefined ? undefined : applyCalibration(calibration, level);
    },
  };
}

/** Maps a level linearly to the multiples of step from minimum to maximum. */
export function createRangeCodec(minimum: number, maximum: number, step = 1): Codec<number> {
  const levelCodec = createLevelCodec([
    [0, minimum],
    [MAX_LEVEL, maximum],
  ]);
  return {
    encode: levelCodec.encode,
    decode: (data) => {
      const value = levelCodec.decode(data);
      return value === undefined ? undefined : roundToStep(value, step);
    },
  };
}

export const PERCENT_CODEC = createRangeCodec(0, 100);

export const SWITCH_CODEC = createChoiceCodec<boolean>([
  [false, 0x00],
  [true, 0x01],
]);

export const BCD_BYTE_CODEC: Codec<number> = {
  encode: (value) => encodeBcd(value, 1),
  decode: (data) => (data.length === 1 ? decodeBcd(data) : undefined),
};
