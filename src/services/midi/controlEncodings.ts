import { MAX_MIDI_VALUE, type MidiMessage } from './MidiParser';

const CENTER_VALUE = 64;
/** An encoder reports at most this many steps in one message when it is turned slowly. */
const MAX_SLOW_STEP_COUNT = 15;

/** For each way in which endless encoders report a turn, the signed number of steps in a value. */
const RELATIVE_DECODERS = {
  /** 1 is one step right and 127 is one step left. */
  twosComplement: (value: number) => (value < CENTER_VALUE ? value : value - MAX_MIDI_VALUE - 1),
  /** 65 and 63. */
  binaryOffset: (value: number) => value - CENTER_VALUE,
  /** 1 and 65. */
  signMagnitude: (value: number) => (value < CENTER_VALUE ? value : CENTER_VALUE - value),
};

export type RelativeEncoding = keyof typeof RELATIVE_DECODERS;
const RELATIVE_ENCODINGS = Object.keys(RELATIVE_DECODERS) as RelativeEncoding[];

/** "absolute" is a fader, or a knob with end stops. */
export const CONTROL_ENCODINGS = ['button', 'absolute', ...RELATIVE_ENCODINGS] as const;
export type ControlEncoding = (typeof CONTROL_ENCODINGS)[number];

export function decodeStepCount(encoding: RelativeEncoding, value: number): number {
  // Some encoders send 0 between their steps, whatever their encoding.
  return value === 0 ? 0 : RELATIVE_DECODERS[encoding](value);
}

/** A button alternates between one value and 0. */
function isButtonSequence(values: readonly number[]): boolean {
  if (values.length === 1) return values[0] === MAX_MIDI_VALUE;
  return values.every((value, index) => value === (index % 2 === 0 ? values[0] : 0));
}

/** Infers the kind of a control from the values that it has sent. More values give a better answer. */
export function detectEncoding(
  type: MidiMessage['type'],
  values: readonly number[],
): ControlEncoding {
  if (type === 'pitchBend') return 'absolute';
  if (type !== 'controlChange' || isButtonSequence(values)) return 'button';
  // A fader sends each value once in each direction, while an encoder repeats a few.
  if (2 * new Set(values).size >= values.length) return 'absolute';
  const encoding = RELATIVE_ENCODINGS.find((candidate) =>
    values.every((value) => Math.abs(decodeStepCount(candidate, value)) <= MAX_SLOW_STEP_COUNT),
  );
  return encoding ?? 'absolute';
}
