import { z } from 'zod';
import { CONTROL_ENCODINGS } from './controlEncodings';
import { MIDI_ACTION_IDS } from './midiActions';
import { MESSAGE_TYPES } from './MidiParser';

const midiControlSchema = z.object({
  /** So that the same note from another device, such as a keyboard, cannot key the radio. */
  deviceName: z.string(),
  type: z.enum(MESSAGE_TYPES),
  channel: z.int(),
  number: z.int(),
});

/** The stored record. A control has at most one binding; an action may have several. */
export const midiBindingSchema = z.object({
  control: midiControlSchema,
  actionId: z.enum(MIDI_ACTION_IDS),
  encoding: z.enum(CONTROL_ENCODINGS),
  /** A button then steps down, and a knob or fader works in the opposite direction. */
  isReversed: z.boolean(),
});

export type MidiControl = z.infer<typeof midiControlSchema>;
export type MidiBinding = z.infer<typeof midiBindingSchema>;
